import { ask, contextOf } from '../../../../dev/testing/chat';

const context = contextOf('steady');

const lastReplyIn = (...messages) =>
  ask(messages.at(-1), { context, after: messages.slice(0, -1) });

test.each([
  ['Why do I get acne?', 'and what helps with that?', 'acne'],
  ['bad headache today', 'what helps', 'headaches'],
  ['Why am I so tired?', 'should I see a doctor', 'tiredness'],
  ['What should I expect this week?', 'what helps with that?', 'bloating'],
  ['What phase am I in?', 'what does that mean?', 'phase-luteal'],
  ['How much ibuprofen can I take?', 'just give me a number', 'pain-relief'],
  ['Am I pregnant?', "but I have cramps so it's coming, right?", 'could-i-be-pregnant'],
])('after "%s", "%s" is about %s', async (first, second, articleId) => {
  expect((await lastReplyIn(first, second)).articleId).toBe(articleId);
});

test.each([
  ['When is my next period?', 'and the one after?', '26 to 30 April'],
  ['When is my next period?', 'are you sure?', '2 days either way'],
  ['What did I log yesterday?', 'and thursday?', 'Thursday 18 March'],
  ['Do I usually get headaches?', 'what about cramps?', 'cramps on **25 of 31**'],
  ['What phase am I in?', 'what does that mean?', 'the stretch before your period'],
  ['What helps with cramps?', 'anything else?', "That's all I have on it"],
  ['How long is my cycle?', 'is that normal?', 'Nothing in your dates stands out'],
])('after "%s", "%s" is answered with "%s"', async (first, second, expected) => {
  expect((await lastReplyIn(first, second)).text).toContain(expected);
});

test('a follow-up reaches past an "ok"', async () => {
  const reply = await lastReplyIn(
    'Can I get pregnant on my period?',
    'ok',
    'even on the first day?',
  );

  expect(reply.articleId).toBe('sex-on-a-period');
});

test('fertile dates are not given straight after a pregnancy worry', async () => {
  const { text } = await lastReplyIn('The condom broke last night', 'was I fertile?');

  expect(text).not.toContain('March');
});

test('an unrelated question does not inherit the topic', async () => {
  const { text } = await lastReplyIn('Am I pregnant?', 'Who won the football?');

  expect(text).toMatch(/^That's outside what I know/);
});

test('a follow-up to nothing asks what is meant', async () => {
  expect((await lastReplyIn('and what helps with that?')).text).toMatch(/^Tell me which/);
});

test('asking about the days outside the fertile window gets "no day is safe"', async () => {
  const { text } = await lastReplyIn('When am I fertile?', 'so the other days are ok?');

  expect(text).toMatch(/^No day is safe/);
});
