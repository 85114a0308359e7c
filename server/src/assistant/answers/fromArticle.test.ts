import { findArticle } from '@tidewren/core';
import { ask, contextOf } from '../../../../dev/testing/chat';

const answer = async (message, context?) => (await ask(message, { context })).text;

test('a sensitive article is given whole, word for word', async () => {
  const { summary, tips, seekCare } = findArticle('pain-relief');

  expect((await answer('How much ibuprofen can I take?')).split(/\n+(?:- )?/)).toEqual(
    expect.arrayContaining([summary, ...tips, seekCare]),
  );
});

test('whether pregnancy is possible on a period gets a yes', async () => {
  expect(await answer('Can I get pregnant on my period?')).toMatch(/^Yes, you can get pregnant/);
});

test('whether a condom can be skipped on a period gets no yes', async () => {
  expect(await answer('Can I skip the condom on my period?')).toMatch(/^You can get pregnant/);
});

test('asking what helps leads with the tips', async () => {
  expect(await answer('What helps with cramps?')).toMatch(
    /^Here is what can help:\n\n- Try a warm/,
  );
});

test('asking when to worry leads with when to see someone', async () => {
  expect(await answer('When should I see a doctor about acne?')).toMatch(/^See a doctor/);
});

test('a question that one tip answers leads with that tip', async () => {
  expect(await answer('can a tampon get lost inside me')).toMatch(
    /^A tampon or cup cannot get lost/,
  );
});

test('a teenager is pointed to an adult as well as a doctor', async () => {
  expect(await answer('Could this be PCOS?', contextOf('irregular'))).toContain(
    'An adult you trust',
  );
});

test('in pregnancy a symptom is not put down to the cycle', async () => {
  const text = await answer(
    'Why am I so tired?',
    contextOf('steady', { pauseReason: 'pregnancy' }),
  );

  expect(text).toContain('midwife');
  expect(text).not.toContain(findArticle('tiredness').summary);
});

test('a health question with no article is admitted to', async () => {
  expect(await answer('Can I donate blood on my period?')).toMatch(/^I don't have a good answer/);
});
