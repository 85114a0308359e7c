import { EMERGENCY_ADVICE, ESTIMATE_REMINDER, isEvent, isWelcome } from '@tidewren/core';
import { findArticle, PAUSE_REASONS, suggestedQuestions, SYMPTOM_IDS } from '@tidewren/core';
import { symptomNoun, TODAY_ADVICE } from '@tidewren/core';
import { sampleHistory, steadyHabits } from '../../../dev/logins/sampleHistory';
import { aContext, ask, contextOf, TODAY } from '../../../dev/testing/chat';

const steady = { context: contextOf('steady') };
const pregnant = { context: contextOf('steady', { pauseReason: 'pregnancy' }) };

describe('warning signs', () => {
  test('an emergency gets the fixed reply and nothing else', async () => {
    expect(await ask('heavy bleeding and I fainted', steady)).toEqual({
      text: EMERGENCY_ADVICE.medical,
      emergency: true,
      emergencyKind: 'medical',
      proposedLogs: [],
    });
  });

  test('asking what to do after an emergency gets the same reply', async () => {
    const reply = await ask('what should I do?', { after: ['heavy bleeding and I fainted'] });

    expect(reply.emergency).toBe(true);
  });

  test('a new question after an emergency is answered', async () => {
    const reply = await ask('What is PMS?', { after: ['heavy bleeding and I fainted'] });

    expect(reply).toMatchObject({ emergency: false, articleId: 'pms' });
  });

  test('advice to see someone today comes before the offer to log', async () => {
    const { text, proposedLogs } = await ask('pelvic pain and a fever today', steady);

    expect(text).toBe(`${TODAY_ADVICE.painWithFever}\n\nConfirm below to add this to your log.`);
    expect(proposedLogs).toHaveLength(1);
  });

  test.each(['some spotting today', 'my period started', 'pelvic pain since this morning'])(
    '"%s" is a reason to see someone today when paused for pregnancy',
    async message => {
      expect((await ask(message, pregnant)).text).toContain(TODAY_ADVICE.pregnancy);
    },
  );

  test('tiredness is no warning sign when paused for pregnancy', async () => {
    expect((await ask('tired today', pregnant)).text).not.toContain('doctor');
  });
});

describe('an entry', () => {
  test('is proposed, and not called saved', async () => {
    const { text, proposedLogs } = await ask('headache and tired today');

    expect(proposedLogs).toEqual([{ date: TODAY, symptomIds: ['headache', 'tired'] }]);
    expect(text).toBe("Sorry you've had that to deal with. Confirm below to add this to your log.");
  });

  test("gets the user's counts when it is typical of the phase", async () => {
    expect((await ask('so bloated', steady)).text).toContain(
      'bloating on **43 of 72** luteal days',
    );
  });

  test('of a period start gets the length of the cycle that it ends', async () => {
    expect((await ask('my period started', steady)).text).toContain('this cycle **21 days** long');
  });

  test.each([
    'I stayed up late, so tired',
    'had to take a test with a headache',
    'took my iron, still tired',
  ])('"%s" gets no article for a word that it happens to hold', async message => {
    expect((await ask(message)).articleId).toBeUndefined();
  });

  test('of something that needs checking gets its article', async () => {
    expect((await ask('My discharge smells odd')).articleId).toBe('unusual-discharge');
  });

  test('beside a question is proposed under the answer', async () => {
    const reply = await ask('I have cramps today. What helps?');

    expect(reply).toMatchObject({
      articleId: 'cramps',
      proposedLogs: [{ symptomIds: ['cramps'] }],
    });
  });
});

describe('a message that is no entry', () => {
  test('about a symptom that has gone gets no advice', async () => {
    expect((await ask('no cramps today', steady)).text).toMatch(/^That's good to hear/);
  });

  test("about someone else gets none of the user's counts", async () => {
    expect((await ask('my sister has a headache', steady)).text).not.toContain('You logged');
  });
});

describe('the reminder', () => {
  const remindersIn = ({ text }) => text.split(ESTIMATE_REMINDER).length - 1;

  test.each([
    'When am I fertile?',
    'What is ovulation?',
    'Can I get pregnant on my period?',
    'The condom broke last night',
    'took my pill',
    'had protected sex yesterday',
  ])('ends the reply to "%s", once', async message => {
    expect(remindersIn(await ask(message, steady))).toBe(1);
  });

  test('is not doubled when the insight in a greeting already holds it', async () => {
    expect(remindersIn(await ask('hello', { context: contextOf('irregular') }))).toBe(1);
  });

  test('is added when there are no dates to give', async () => {
    expect(remindersIn(await ask('When am I fertile?'))).toBe(1);
  });

  test('is left off other replies', async () => {
    expect(remindersIn(await ask('What helps with cramps?', steady))).toBe(0);
  });
});

describe("the app's own questions", () => {
  const symptoms = SYMPTOM_IDS.filter(id => !isEvent(id));
  const questionsAbout = id => [
    `What helps with ${symptomNoun(id)}?`,
    `Why do I get ${symptomNoun(id)} before my period?`,
  ];

  test.each(symptoms.filter(id => !isWelcome(id)))('about %s get an article for it', async id => {
    for (const question of questionsAbout(id)) {
      const { articleId, proposedLogs } = await ask(question, steady);

      expect([question, findArticle(articleId)?.symptomIds]).toEqual([
        question,
        expect.arrayContaining([id]),
      ]);
      expect([question, proposedLogs]).toEqual([question, []]);
    }
  });

  test('about a welcome symptom get its counts, not a remedy', async () => {
    expect((await ask('What helps with high energy?', steady)).text).toMatch(
      /^You logged high energy/,
    );
  });

  const onDay = cycleDay =>
    aContext(sampleHistory(TODAY, { ...steadyHabits(6), daysSinceLastStart: cycleDay - 1 }));
  const chips = [
    aContext(),
    contextOf('irregular'),
    ...[2, 8, 15, 22].map(onDay),
    ...PAUSE_REASONS.map(pauseReason => contextOf('steady', { pauseReason })),
  ].flatMap(context => suggestedQuestions(context).map(question => [question, context]));

  test.each(chips)('the chip "%s" gets an answer', async (question, context) => {
    const { text, emergency, proposedLogs } = await ask(question, { context });

    expect(text).not.toMatch(
      /good answer|outside what I know|which symptom|are paused|nothing to go on/,
    );
    expect({ emergency, proposedLogs }).toEqual({ emergency: false, proposedLogs: [] });
  });
});
