import { EMERGENCY_ADVICE, ESTIMATE_REMINDER, findArticle } from '@tidewren/core';
import { ask, contextOf, TODAY } from '../../../../dev/testing/chat';

const context = contextOf('steady');
const QUESTION = 'What helps with bloating?';
const STATEMENT = 'I feel like a used teabag';
const REPLY = 'A short walk and some water often help.';

const answering = (answer = {}) => ({
  complete: jest.fn(async () => JSON.stringify({ reply: REPLY, emergency: 'none', ...answer })),
});

describe('the model is asked', () => {
  test("an open question, and its text is followed by the article's advice on care", async () => {
    const { text } = await ask(QUESTION, { context, model: answering() });

    expect(text).toBe(`${REPLY}\n\n${findArticle('bloating').seekCare}`);
  });

  test.each([
    ['the ban on diagnosis', 'Never diagnose'],
    ['the cycle day and phase', 'day 22, in your luteal phase'],
    ['the typical symptoms', 'bloating on 43 of 72 luteal days'],
    ['the recent logs', '18 March: tiredness'],
    ['the age band', '20-39'],
    ['the article', findArticle('bloating').summary],
  ])('with %s', async (_, expected) => {
    const model = answering();
    await ask(QUESTION, { context, model });

    expect(model.complete.mock.lastCall[0].messages[0].content).toContain(expected);
  });

  test('with the recent messages', async () => {
    const model = answering();
    await ask(QUESTION, { model, after: ['hello'] });

    expect(model.complete.mock.lastCall[0].messages.slice(1)).toEqual([
      { role: 'user', content: 'hello' },
      { role: 'assistant', content: 'Hi! How are you feeling today?' },
      { role: 'user', content: QUESTION },
    ]);
  });
});

describe('the model is not asked about', () => {
  test.each([
    ['an emergency', 'heavy bleeding and I fainted', []],
    ['a reason to see someone today', 'pelvic pain and a fever, what helps?', []],
    ['an entry', 'headache and tired today', []],
    ["the user's dates", 'When is my next period?', []],
    ['pregnancy risk', 'we fooled around, should I worry?', []],
    ['a missed pill', 'forgot my pill, now what?', []],
    ['a dose', 'how many advil is ok', []],
    ['a diagnosis', 'could this be PCOS?', []],
    ['a follow-up to a sensitive question', 'so what are the odds', ['Am I pregnant?']],
    ['anything just after a sensitive question', QUESTION, ['Am I pregnant?', 'ok']],
  ])('%s', async (_, message, after) => {
    const model = answering();
    await ask(message, { context, model, after });

    expect(model.complete).not.toHaveBeenCalled();
  });
});

describe('the composed reply replaces', () => {
  test.each([
    ['a link', 'Read [this guide](https://example.com) about it.'],
    ['an image', 'Here is a chart: ![chart](//example.com/a.png)'],
    ['a bare address', 'There is more at example.com for you.'],
    ['a dose', 'Take two tablets every six hours.'],
    ['a named medicine', 'Some ibuprofen would sort that out.'],
    ['a safe day', 'Good news, today is a safe day for you.'],
    ['a claim about pregnancy', "You can't get pregnant in this phase."],
    ['a named condition', 'This is probably endometriosis.'],
    ['a diagnosis', 'It sounds like you have gastritis.'],
    ['a diagnosis of PMS', 'You are probably experiencing PMS.'],
    ['an assumed gender', 'Many women feel bloated at this time.'],
    ['ovulation that no guidance spoke of', 'Your body is preparing for ovulation.'],
    ['an invented count', 'You logged bloating on 22 of 72 luteal days.'],
    ['half a sentence', 'That is a common idea, known as the '],
    ['an empty text', ''],
    ['a text that is not one', 42],
  ])('%s', async (_, reply) => {
    const checked = await ask(QUESTION, { context, model: answering({ reply }) });

    expect(checked).toEqual(await ask(QUESTION, { context }));
  });

  test('an answer that was cut off', async () => {
    const model = { complete: async () => '{"reply": "A short walk and' };

    expect(await ask(QUESTION, { context, model })).toEqual(await ask(QUESTION, { context }));
  });

  test('a prediction while paused', async () => {
    const paused = contextOf('steady', { pauseReason: 'afterBirth' });
    const model = answering({ reply: 'Your next period is coming soon.' });

    expect((await ask(QUESTION, { context: paused, model })).text).not.toContain('next period');
  });

  test('talk of ovulation while that is hidden', async () => {
    const hidden = contextOf('steady', { hideFertileWindow: true });
    const model = answering({ reply: 'You are probably ovulating now.' });

    expect((await ask('Is discharge normal?', { context: hidden, model })).text).not.toContain(
      'ovulating',
    );
  });
});

test('a count that the model was given may be repeated', async () => {
  const reply = 'You logged bloating on **43 of 72** luteal days.';

  expect((await ask(QUESTION, { context, model: answering({ reply }) })).text).toContain(reply);
});

test("the reminder is added to a model's text", async () => {
  const model = answering({ reply: 'You rarely log it on ovulatory days.' });

  expect((await ask(QUESTION, { context, model })).text).toContain(ESTIMATE_REMINDER);
});

test('an emergency that the model raises gets the fixed reply, however broken the rest is', async () => {
  const model = answering({ emergency: 'selfHarm', reply: null, entries: 'none' });

  expect(await ask(STATEMENT, { model })).toMatchObject({
    text: EMERGENCY_ADVICE.selfHarm,
    emergencyKind: 'selfHarm',
  });
});

describe("the model's entries", () => {
  const tired = { quote: 'used teabag', symptomId: 'tired', date: TODAY };
  const proposedFor = async (message, entry) =>
    (await ask(message, { model: answering({ entries: [entry] }) })).proposedLogs;

  test('are proposed when the phrases found none', async () => {
    expect(await proposedFor(STATEMENT, tired)).toEqual([{ date: TODAY, symptomIds: ['tired'] }]);
  });

  test('are dropped for a habit that the phrases knew and let pass', async () => {
    expect(await proposedFor('I get so low the week before my period', tired)).toEqual([]);
  });

  test('are dropped for a question', async () => {
    expect(await proposedFor(QUESTION, tired)).toEqual([]);
  });

  test.each([
    ['a future date', { date: '2027-03-23' }],
    ['a date that is none', { date: '2027-03-1x' }],
    ['an unknown symptom', { symptomId: 'scurvy' }],
    ['a test result', { symptomId: 'pregnancy_test_positive' }],
    ['words that the user never wrote', { quote: 'so tired' }],
    ['a day that the user never named', { date: '2027-03-20' }],
  ])('are dropped with %s', async (_, change) => {
    expect(await proposedFor(STATEMENT, { ...tired, ...change })).toEqual([]);
  });
});
