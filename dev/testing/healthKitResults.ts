import type {
  CategoryValueMenstrualFlow,
  CategoryValueSleepAnalysis,
  QueryStatisticsResponse,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import type {
  FlowResult,
  SleepResult,
  WorkoutResult,
} from '../../src/services/phone/healthSamples';

// Tests are not type-checked, so their HealthKit values are built here, where the wrapper's types apply.

const at = (time: string) => new Date(`2027-03-02T${time}`);
const spanning = (from: string, to: string) => ({
  uuid: `${from}-${to}`,
  startDate: at(from),
  endDate: at(to),
});

export const sleepResult = (
  value: CategoryValueSleepAnalysis,
  from: string,
  to: string,
): SleepResult => ({ ...spanning(from, to), value });

export const flowResult = (
  value: CategoryValueMenstrualFlow,
  HKMenstrualCycleStart = false,
): FlowResult => ({
  ...spanning('23:30', '23:30'),
  value,
  metadata: { HKMenstrualCycleStart },
});

export const workoutResult = (
  workoutActivityType: WorkoutActivityType,
  seconds: number,
): WorkoutResult => ({
  ...spanning('07:00', '08:00'),
  workoutActivityType,
  duration: { unit: 's', quantity: seconds },
});

export const stepsResult = (quantity?: number): QueryStatisticsResponse => ({
  ...spanning('00:00', '24:00'),
  sources: [],
  sumQuantity: quantity === undefined ? undefined : { unit: 'count', quantity },
});
