import { addDays } from '@tidewren/core';
import { aContext, ask, contextOf, TODAY } from '../../../../dev/testing/chat';
import { aLog, aPeriod, periodsUpTo } from '../../../../dev/testing/factories';

const steady = contextOf('steady');
const late = contextOf('irregular');
const YESTERDAY = addDays(TODAY, -1);

const answer = async (message, context?) => (await ask(message, { context })).text;
const withLog = (day, entries) => aContext({ logs: [aLog(day, entries)] });

describe('dates', () => {
  test("the next period has Today's date and range, called an estimate", async () => {
    expect(await answer('When is my next period?', steady)).toContain(
      'estimated for **Monday 29 March**, in 7 days. The likely range is 27 to 31 March.',
    );
  });

  test('a late period is counted from its estimate', async () => {
    expect(await answer('When is my next period?', late)).toContain('**6 days late**');
  });

  test('period symptoms get a lead-in while the period is late', async () => {
    expect(await answer('What should I expect?', late)).toMatch(/Once it starts, .* cramps on 16/);
  });

  test('someone who says that they are late is not first told that they are not', async () => {
    expect(await answer('My period is a week late', steady)).toMatch(/^Periods can be late/);
  });

  test("someone else's late period gets none of the user's dates", async () => {
    expect(await answer("My girlfriend's period is late", late)).not.toMatch(/March|6 days/);
  });

  test('a period is not taken as proof against pregnancy', async () => {
    expect(await answer('i got my period so im not pregnant right', steady)).toMatch(
      /^Only a pregnancy test can tell/,
    );
  });

  test("the average period leaves out the running cycle's, as Insights does", async () => {
    const latest = aPeriod('2027-03-01', { endDate: '2027-03-02' });
    const context = aContext({ periods: [aPeriod('2027-01-04'), aPeriod('2027-02-01'), latest] });

    expect(await answer('How long do my periods last?', context)).toContain('average **5 days**');
  });

  test('an out-of-date history gives no date', async () => {
    const context = aContext({ periods: [aPeriod('2026-10-01')] });

    expect(await answer('When is my next period?', context)).toMatch(
      /^The last period you logged started 172 days ago/,
    );
  });

  test.each([
    ['27 April', 'You may well have your period'],
    ['24 April', 'You might have your period'],
    ['18 April', "You probably won't have your period"],
  ])('a period on %s: "%s", less sure so far ahead', async (day, verdict) => {
    expect(await answer(`Will I be on my period on ${day}?`, steady)).toMatch(
      new RegExp(`^${verdict}.*less sure`),
    );
  });

  test('nothing further ahead is estimated while late', async () => {
    expect(await answer('Will I be on my period on 20 April?', late)).toMatch(/^I can't estimate/);
  });

  test('an open period gets an estimated last day', async () => {
    const context = aContext({ periods: [aPeriod(YESTERDAY, { endDate: null })] });

    expect(await answer('When will my period end?', context)).toContain('**Thursday 25 March**');
  });

  test('the week ahead names the coming phase and its day', async () => {
    expect(await answer('What should I expect this week?', steady)).toContain(
      'Next comes your **period**, from about **Monday 29 March**.',
    );
  });

  test('the fertile window never clears the other days', async () => {
    expect(await answer('Am I fertile today?', steady)).toMatch(
      /10 to 16 March.*possible on any day/s,
    );
  });

  test('a pregnancy worry is not told that the period is within its range', async () => {
    expect(await answer("I'm late. Am I pregnant?", late)).not.toContain('range');
  });
});

describe('lengths', () => {
  const fortyDayCyclesAt = age =>
    aContext({ periods: periodsUpTo('2027-03-01', [40, 40]), profile: { birthYear: 2027 - age } });

  test("a teenager's 40-day cycles are within the usual range", async () => {
    expect(await answer('Is my cycle normal?', fortyDayCyclesAt(15))).toMatch(
      /21 to 45 days.*Nothing in your dates stands out/s,
    );
  });

  test("an adult's 40-day cycles are worth telling a clinician", async () => {
    expect(await answer('Is my cycle normal?', fortyDayCyclesAt(30))).toMatch(
      /21 to 35 days.*doctor.*a cycle of 40 days/s,
    );
  });
});

describe('patterns', () => {
  test('two users who ask the same get their own counts', async () => {
    const question = 'Do I usually get headaches before my period?';

    expect(await answer(question, steady)).toContain('before 4 of your last 6 periods');
    expect(await answer(question, late)).toContain("You didn't log headaches");
  });

  test('one cycle is too little history', async () => {
    const context = aContext({ periods: periodsUpTo('2027-03-01', [28]) });

    expect(await answer('Do I usually get cramps?', context)).toContain('too little history');
  });

  test('with too little history, a phase is described in general', async () => {
    const context = aContext({ periods: [aPeriod('2027-03-01')] });

    expect(await answer('What phase am I in?', context)).toContain(
      'the stretch before your period',
    );
  });

  test('a question about now gets the counts for this phase first', async () => {
    expect(await answer('Why am I so tired this week?', steady)).toMatch(
      /^You're on \*\*day 22.*\*\*40 of 72\*\* luteal days/,
    );
  });
});

describe('logs', () => {
  test('a logged pill is reported', async () => {
    const context = withLog(YESTERDAY, { contraception: 'Pill' });

    expect(await answer('Did I take my pill yesterday?', context)).toMatch(
      /^You logged your pill \*\*yesterday/,
    );
  });

  test('a missed pill is not taken for a pill', async () => {
    const context = withLog(YESTERDAY, { contraception: 'Missed pill' });

    expect(await answer('Did I take my pill yesterday?', context)).toMatch(
      /^You logged a \*\*missed pill/,
    );
  });

  test('a pill that was not logged is not called missed', async () => {
    expect(await answer('Did I take my pill yesterday?', steady)).toContain(
      "isn't the same as not taken",
    );
  });

  test('the last day with a symptom is found', async () => {
    const context = withLog('2027-03-18', { symptomIds: ['headache'] });

    expect(await answer('When did I last have a headache?', context)).toContain(
      'Thursday 18 March',
    );
  });

  test('a day before the shared two weeks is not called empty', async () => {
    expect(await answer('What did I log on 1 March?', steady)).toMatch(
      /^I can only see the last 14 days/,
    );
  });

  test('a meal that looks like Markdown stays text', async () => {
    const context = withLog(YESTERDAY, { meals: ['![pie](https://example.com)\n# <b>'] });

    expect(await answer('What did I log yesterday?', context)).toContain(
      '- Meals: !\\[pie\\](https://example.com) \\# \\<b\\>',
    );
  });
});

describe('with no estimate to give', () => {
  test.each([
    ['no context', undefined, "I can't see your history"],
    ['no periods', aContext(), "You haven't logged a period yet"],
    [
      'unconfirmed Health periods',
      aContext({ periods: [aPeriod('2027-03-01', { source: 'health' })] }),
      'Apple Health',
    ],
    [
      'a cycle that is left out',
      aContext({ periods: [aPeriod('2026-05-01'), aPeriod('2026-05-29', { cycleLeftOut: true })] }),
      'This cycle is left out of estimates',
    ],
    ['a pause', contextOf('steady', { pauseReason: 'afterBirth' }), 'Estimates are paused'],
  ])('%s is named as the reason', async (_, context, reason) => {
    expect(await answer('When is my next period?', context)).toContain(reason);
  });

  test('a paused user is never called late', async () => {
    const context = contextOf('irregular', { pauseReason: 'hormonalContraception' });

    expect(await answer('Am I late?', context)).not.toMatch(/\blate\b/);
  });

  test('a hidden fertile window gets no dates', async () => {
    const context = contextOf('steady', { hideFertileWindow: true });

    expect(await answer('When do I ovulate?', context)).not.toMatch(/\d/);
  });

  test('a hidden fertile window keeps ovulation out of other answers', async () => {
    const context = contextOf('steady', { hideFertileWindow: true });

    expect(await answer('What phase will I be in on 12 April?', context)).toContain(
      'mid-cycle phase',
    );
  });
});
