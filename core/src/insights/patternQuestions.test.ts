import { beforePeriodQuestion, symptomQuestion } from './patternQuestions';

it('asks what helps with a complaint', () => {
  expect(symptomQuestion('bloating')).toBe('What helps with bloating?');
});

it('seeks no remedy for a good day', () => {
  expect(symptomQuestion('happy')).toBe('When do I usually log feeling happy?');
});

it.each([
  ['headache', 'Why do I get headaches before my period?'],
  ['sad', 'Why am I feeling sad before my period?'],
  ['pain_relief', 'When do I usually log taking pain relief?'],
])('words a question about %s before a period', (id, question) => {
  expect(beforePeriodQuestion(id)).toBe(question);
});
