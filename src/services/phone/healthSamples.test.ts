import {
  CategoryValueMenstrualFlow as Flow,
  CategoryValueSleepAnalysis as Sleep,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit/types';
import {
  flowResult,
  sleepResult,
  stepsResult,
  workoutResult,
} from '../../../dev/testing/healthKitResults';
import { createClock } from '../clock';
import { toFlowSamples, toSleepSamples, toStepSamples, toWorkoutSamples } from './healthSamples';

const clock = createClock(() => new Date());

it('counts overlapping sleep once', () => {
  const results = [
    sleepResult(Sleep.asleepREM, '05:00', '07:00'),
    sleepResult(Sleep.asleepUnspecified, '01:00', '06:00'),
    sleepResult(Sleep.asleepDeep, '02:00', '03:00'),
  ];
  expect(toSleepSamples(results, clock)).toMatchObject([{ value: 360, unit: 'min' }]);
});

it('does not count time in bed or awake as sleep', () => {
  const results = [
    sleepResult(Sleep.inBed, '00:00', '08:00'),
    sleepResult(Sleep.awake, '03:00', '04:00'),
  ];
  expect(toSleepSamples(results, clock)).toEqual([]);
});

it('takes unspecified flow for bleeding', () => {
  expect(toFlowSamples([flowResult(Flow.unspecified)], clock)).toHaveLength(1);
});

it('drops a flow of none', () => {
  expect(toFlowSamples([flowResult(Flow.none)], clock)).toEqual([]);
});

it("keeps Health's mark of a first day", () => {
  expect(toFlowSamples([flowResult(Flow.heavy, true)], clock)).toMatchObject([
    { isCycleStart: true },
  ]);
});

it("keeps a late-evening sample on the phone's own day", () => {
  expect(toFlowSamples([flowResult(Flow.light)], clock)[0].start).toMatch(/^2027-03-02T23:30/);
});

it('skips a day with no steps instead of counting it as zero', () => {
  expect(toStepSamples([stepsResult(), stepsResult(8120.4)], clock)).toMatchObject([
    { value: 8120 },
  ]);
});

it('gives a workout its name and its minutes without pauses', () => {
  const result = workoutResult(WorkoutActivityType.coreTraining, 1500);
  expect(toWorkoutSamples([result], clock)).toMatchObject([
    { activity: 'Core training', value: 25 },
  ]);
});
