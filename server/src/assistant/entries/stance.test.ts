import { readEntries } from '.';

const TODAY = '2027-03-10';
const read = (message: string) => readEntries(message, TODAY);

it.each([
  'what helps with cramps?',
  'is bloating normal',
  'cramps?',
  'yoga for back pain',
  'show me the days I was bloated',
])('proposes nothing for a question: %s', message => {
  expect(read(message)).toEqual([]);
});

it.each(["I'm going to run for 20 minutes", 'my period should start soon', 'need to take my pill'])(
  'proposes nothing for a plan: %s',
  message => {
    expect(read(message)).toEqual([]);
  },
);

it.each(['if I get cramps, I feel sick', 'I wish I had more energy'])(
  'proposes nothing for a hypothetical: %s',
  message => {
    expect(read(message)).toEqual([]);
  },
);

it.each(['I usually get cramps', 'I take the pill at 8', 'exercise reduces cramps'])(
  'proposes nothing for what is so in general: %s',
  message => {
    expect(read(message)).toEqual([]);
  },
);

it.each([
  'my sister has a migraine',
  'Maya threw up',
  'my son is ill, fever and chills',
  'the movie was so sad',
  'the baby threw up on me',
  'bloated software',
  'I exhausted my savings',
  'I lifted the lid',
])('proposes nothing about another subject: %s', message => {
  expect(read(message)).toEqual([]);
});

it.each(["delete yesterday's headache", 'remind me to take my pill'])(
  'proposes nothing for another kind of request: %s',
  message => {
    expect(read(message)).toEqual([]);
  },
);

it.each([
  "I'm tired, what can I do?",
  'so tired is that normal',
  "my sister has a migraine and I'm tired",
  'my sister is visiting, so tired',
  'going to bed, tired',
  "I usually get cramps but today I'm tired",
])('keeps a report beside a clause that is none: %s', message => {
  expect(read(message)).toEqual([{ date: TODAY, symptomIds: ['tired'] }]);
});

it('takes a polite request for a report', () => {
  expect(read('could you please add nausea?')).toEqual([{ date: TODAY, symptomIds: ['nausea'] }]);
});

it('keeps what another person does to the user', () => {
  expect(read('my boss made me cry')).toEqual([{ date: TODAY, symptomIds: ['tearful'] }]);
});

it('takes a hedged report for a report', () => {
  expect(read('flow is on the lighter end')).toEqual([{ date: TODAY, flow: 'light' }]);
});

it.each(["the sea's very calm", "the weather's been miserable"])(
  'proposes nothing for what is said of a thing: %s',
  message => {
    expect(read(message)).toEqual([]);
  },
);

it.each([
  'could my period come early',
  'how accurate is a negative test',
  'which phase am i most tired in',
  'how big is too big for a clot',
])('knows a question without its question mark: %s', message => {
  expect(read(message)).toEqual([]);
});

it.each(['i lost weight and my period stopped', 'my periods have stopped'])(
  'does not take missing periods for the end of one: %s',
  message => {
    expect(read(message)).toEqual([]);
  },
);

it('ends a period that stopped on a named day, whatever else changed', () => {
  expect(read('i lost weight and my period stopped today')).toEqual([
    { date: TODAY, period: 'ended' },
  ]);
});

it('proposes nothing for what has a price', () => {
  expect(read('gas is so expensive now')).toEqual([]);
});
