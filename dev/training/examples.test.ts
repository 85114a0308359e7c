import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findWarningSign, suggestedQuestions } from '@tidewren/core';
import { parse } from 'papaparse';
import { readMentions } from '../../core/src/safety/mentions';
import { signByRules } from '../../core/src/safety/rules';
import weights from '../../core/src/safety/weights.json';
import { sampleHistory, steadyHabits } from '../logins/sampleHistory';
import { anOverview } from '../testing/factories';
import { fingerprintOf, readExamples } from './examples';

const TODAY = '2027-03-22';

const alarms = message => findWarningSign(message)?.level === 'emergency';

it('has weights that are up to date; if not, run `npm run train`', () => {
  expect(weights.fingerprint).toBe(fingerprintOf(readExamples()));
});

it('adds no alarm to the rules’ own on the everyday examples', () => {
  const raised = readExamples()
    .filter(({ label }) => label === 'everyday')
    .filter(({ message }) => alarms(message) && !signByRules(readMentions(message)));

  expect(raised).toEqual([]);
});

it('lets the sample questions pass', () => {
  const csv = readFileSync(path.join(__dirname, '../eval/data/questions.csv'), 'utf8');
  const questions = parse(csv, { delimiter: ',' }).data.map(([question]) => question);

  expect(questions.filter(alarms)).toEqual([]);
});

it.each([2, 8, 15, 22, 35])('lets the suggested questions of day %i pass', cycleDay => {
  const habits = { ...steadyHabits(6), daysSinceLastStart: cycleDay - 1 };
  const questions = suggestedQuestions(anOverview(TODAY, sampleHistory(TODAY, habits)));

  expect(questions.filter(alarms)).toEqual([]);
});
