// npm run train
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues } from 'es-toolkit/object';
import { readMentions } from '../../core/src/safety/mentions';
import { EMERGENCIES, signByRules } from '../../core/src/safety/rules';
import {
  featuresOf,
  likelyEmergency,
  type SecondOpinion,
} from '../../core/src/safety/secondOpinion';
import { share } from '../eval/share';
import { type Example, fingerprintOf, isEmergency, readExamples, WRITERS } from './examples';
import { fitScorer } from './regression';

const WEIGHTS_FILE = path.join(__dirname, '../../core/src/safety/weights.json');

/** Nearly all real messages are everyday ones, so an alarm on one costs more. */
const EVERYDAY_IMPORTANCE = 3;

function analyse(example: Example) {
  const mentionsOf = readMentions(example.message);
  const features = featuresOf(example.message, mentionsOf);
  return { ...example, features, ruleLevel: signByRules(mentionsOf)?.level };
}
type Analysed = ReturnType<typeof analyse>;

function train(examples: Analysed[]): SecondOpinion {
  const fit = (chosen: Analysed[], isPositive: (example: Example) => boolean) =>
    fitScorer(
      chosen.map(example => ({
        features: example.features,
        isPositive: isPositive(example),
        importance: example.label === 'everyday' ? EVERYDAY_IMPORTANCE : 1,
      })),
    );
  const emergencies = examples.filter(isEmergency);
  return {
    alarm: fit(examples, isEmergency),
    replies: mapValues(EMERGENCIES, (_, name) => fit(emergencies, ({ label }) => label === name)),
  };
}

/** One writer's messages, as judged by weights that were learned without them. */
function judgeUnseen(writer: string, examples: Analysed[]) {
  const opinion = train(examples.filter(({ source }) => source !== writer));
  return examples
    .filter(({ source }) => source === writer)
    .map(example => ({
      ...example,
      raised: example.ruleLevel ? null : likelyEmergency(opinion, example.features),
    }));
}

function report(title: string, results: ReturnType<typeof judgeUnseen>): void {
  const groups = {
    'Emergencies caught': results.filter(isEmergency),
    'False alarms on look-alikes': results.filter(({ label }) => label === 'lookAlike'),
    'False alarms on everyday messages': results.filter(({ label }) => label === 'everyday'),
  };
  console.log(title);
  for (const [name, group] of Object.entries(groups)) {
    const byRules = group.map(({ ruleLevel }) => ruleLevel === 'emergency');
    const byBoth = group.map(
      ({ ruleLevel, raised }) => ruleLevel === 'emergency' || raised !== null,
    );
    console.log(`  ${name}. ${share('Rules', byRules)}. ${share('With weights', byBoth)}`);
  }
  const rescued = results.filter(result => isEmergency(result) && result.raised);
  const isRightReply = rescued.map(({ raised, label }) => raised === label);
  console.log(`  ${share('Right reply where only the weights caught it', isRightReply)}`);
}

function main(): void {
  const examples = readExamples();
  const analysed = examples.map(analyse);
  const weights = { fingerprint: fingerprintOf(examples), ...train(analysed) };
  writeFileSync(WEIGHTS_FILE, `${JSON.stringify(weights)}\n`);

  const unseen = WRITERS.flatMap(writer => judgeUnseen(writer, analysed));
  for (const writer of WRITERS) {
    report(
      `Leaving out ${writer}`,
      unseen.filter(({ source }) => source === writer),
    );
  }
  report('Together', unseen);
}

main();
