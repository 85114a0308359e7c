import { act, screen } from '@testing-library/react-native';
import { daysFromTo, ESTIMATE_REMINDER, findArticle } from '@tidewren/core';
import { say } from '../../../dev/testing/chatScreen';
import { aLog, periodsUpTo } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { aPhone, launchSignedIn } from '../../../dev/testing/renderApp';
import { bodiesSentTo, failOn } from '../../../dev/testing/routeControls';

const cyclesOf = lengths => ({ periods: periodsUpTo('2027-03-01', lengths) });

/** Bloated on 10 of 24 luteal days. Estimates skip the 90-day cycle. */
const BLOATED = {
  ...cyclesOf([27, 90, 30]),
  logs: daysFromTo('2027-02-19', '2027-02-28').map(day => aLog(day, { symptomIds: ['bloating'] })),
};

async function openInsights(seed, phone?) {
  const launched = await launchSignedIn(seed, phone);
  await tap('Insights');
  return launched;
}

const spokenChart = () => screen.getByLabelText(/^Chart of cycle lengths/);

describe('Today, Chat and Insights', () => {
  async function contextSentByChat(phone) {
    await tap('Chat');
    await say('Hello');
    return bodiesSentTo('/chat', phone)[0].context;
  }

  it('give the same average cycle', async () => {
    const phone = await openInsights(BLOATED);
    expect(screen.getByLabelText('Average cycle: 29 days')).toBeOnTheScreen();

    expect((await contextSentByChat(phone)).estimate.cycleLength).toBe(29);

    await tap('Today');
    await tap(/^Next period/);
    expect(screen.getByText('Your last 2 cycles average 29 days.')).toBeOnTheScreen();
  });

  it('give the same symptom counts', async () => {
    const phone = await launchSignedIn(BLOATED);
    expect(screen.getByText(/bloating on 10 of 24 luteal days/)).toBeOnTheScreen();

    expect((await contextSentByChat(phone)).counts).toMatchObject({
      phaseDays: { luteal: 24 },
      symptoms: [{ id: 'bloating', days: { luteal: 10 } }],
    });

    await tap('Insights');
    await tap(/^Bloating, Luteal/);
    expect(screen.getByText('10 of 24 days')).toBeOnTheScreen();
  });
});

describe('before two complete cycles', () => {
  it.each([
    ['2 more cycles to go', {}],
    ['1 more cycle to go', cyclesOf([28])],
  ])('says "%s" in place of the chart', async (words, seed) => {
    await openInsights(seed);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Chart of cycle lengths/)).toBeNull();
  });

  it('counts nothing on a new phone until the history arrives', async () => {
    const phone = aPhone();
    failOn('/sync', phone, 'unreachable');
    await openInsights(BLOATED, phone);
    expect(screen.getByText('Getting your history')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  it('says which cycles are not in the average', async () => {
    await openInsights(cyclesOf([27, 90, 30]));
    expect(spokenChart()).toHaveAccessibleName(/90-day cycle, 5-day period\. Not in the average/);
  });

  it('pages back to older cycles', async () => {
    await openInsights(cyclesOf([33, 28, 28, 28, 28, 28, 28]));
    await tap('Older cycles');
    expect(spokenChart()).toHaveAccessibleName(/33-day cycle/);
  });

  it('shows even when every cycle is an outlier', async () => {
    await openInsights(cyclesOf([70, 75]));
    expect(spokenChart()).toHaveAccessibleName(/70-day cycle.*75-day cycle/);
  });
});

describe('the heatmap', () => {
  it('has a spoken summary', async () => {
    await openInsights(BLOATED);
    expect(
      screen.getByLabelText(/Period: nothing typical.*Luteal: typically bloating/),
    ).toBeOnTheScreen();
  });

  it('keeps the reminder with the counts', async () => {
    await openInsights(BLOATED);
    await tap(/^Bloating, Luteal/);
    expect(screen.getByText(ESTIMATE_REMINDER)).toBeOnTheScreen();
  });

  it('leads to Chat with the question ready', async () => {
    await openInsights(BLOATED);
    await tap(/^Bloating, Luteal/);
    await tap('What helps with bloating?');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('What helps with bloating?');
  });

  it('gives way to an invitation when no symptoms are logged', async () => {
    await openInsights(cyclesOf([28, 28]));
    expect(screen.getByText('No symptoms in these cycles')).toBeOnTheScreen();
  });
});

it('claims no pattern from what came before only one of two periods', async () => {
  await openInsights(BLOATED);
  expect(screen.getByText(/^Nothing stands out in the days before/)).toBeOnTheScreen();
});

it('never mentions ovulation while the fertile window is hidden', async () => {
  await openInsights({ ...BLOATED, profile: { hideFertileWindow: true } });
  await tap('Mid-cycle');
  expect(screen.queryByText(/ovulat/i)).toBeNull();
});

describe('tips', () => {
  it('open their article with no connection', async () => {
    const phone = await openInsights(BLOATED);
    await act(async () => phone.network.setOnline(false));
    await tap(/Because you often log bloating/);
    expect(screen.getByText(findArticle('bloating').summary)).toBeOnTheScreen();
  });

  it('are put away while estimates are paused', async () => {
    await openInsights({ ...BLOATED, profile: { pauseReason: 'pregnancy' } });
    expect(screen.queryByText('Tips for each phase')).toBeNull();
  });
});

describe('the note about seeing someone', () => {
  it('names what the logs show', async () => {
    await openInsights(cyclesOf([70, 75]));
    expect(screen.getByText(/Your logs show a cycle as long as 75 days\./)).toBeOnTheScreen();
  });

  it('stays away from usual cycles', async () => {
    await openInsights(cyclesOf([28, 30]));
    expect(screen.queryByText('Worth mentioning to someone')).toBeNull();
  });
});
