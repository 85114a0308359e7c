import { act, screen, waitFor } from '@testing-library/react-native';
import { ESTIMATE_REMINDER } from '@tidewren/core';
import { sampleHistory, steadyHabits } from '../../../dev/logins/sampleHistory';
import { aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { launchSignedIn, restartApp } from '../../../dev/testing/renderApp';
import { TODAY } from '../../../dev/testing/today';

const launchWithLastStart = (day, lengths = [28, 28, 28]) =>
  launchSignedIn({ periods: periodsUpTo(day, lengths) });

describe('the estimate', () => {
  it('flags a day in the fertile window, with the reminder', async () => {
    await launchWithLastStart('2027-03-10');
    expect(screen.getByText('In your fertile window (estimate)')).toBeOnTheScreen();
    expect(screen.getByText(ESTIMATE_REMINDER)).toBeOnTheScreen();
  });

  it('is not yet late on the estimated day', async () => {
    await launchWithLastStart('2027-02-22');
    expect(screen.getByText('Period expected today (estimate)')).toBeOnTheScreen();
  });

  it('counts the days late', async () => {
    await launchWithLastStart('2027-02-19');
    expect(screen.getByText('Period late by 3 days (estimate)')).toBeOnTheScreen();
  });

  it('gives way to a prompt when the history is out of date', async () => {
    await launchWithLastStart('2026-10-01');
    expect(screen.getByText('Your history looks out of date')).toBeOnTheScreen();
    expect(screen.queryByText(/29 Oct/)).toBeNull();
  });

  it('shows at once after a restart with no connection', async () => {
    const phone = await launchWithLastStart('2027-03-10');
    await act(async () => phone.network.setOnline(false));
    await restartApp(phone);
    expect(screen.getByLabelText('Cycle day 13')).toBeOnTheScreen();
  });

  it('moves on a day when the app returns after midnight', async () => {
    const phone = await launchWithLastStart('2027-03-10');
    await phone.returnAt('2027-03-23T00:05');
    expect(screen.getByLabelText('Cycle day 14')).toBeOnTheScreen();
  });

  it("explains itself from the user's own cycles", async () => {
    await launchWithLastStart('2027-03-10', [28, 30]);
    await tap(/^Next period/);
    expect(screen.getByText('Your last 2 cycles average 29 days.')).toBeOnTheScreen();
  });

  it('owns up to how far off it was before', async () => {
    await launchWithLastStart('2027-03-10', [28, 30]);
    await tap(/^Next period/);
    expect(screen.getByText('2 days later')).toBeOnTheScreen();
  });
});

it('explains the reminder on a tap', async () => {
  await launchSignedIn();
  await tap(ESTIMATE_REMINDER);
  expect(screen.getByText('Pregnancy is possible on any day')).toBeOnTheScreen();
});

it('says what is typical for this user in this phase', async () => {
  await launchSignedIn(sampleHistory(TODAY, steadyHabits(3)));
  expect(screen.getByText(/bloating on \d+ of \d+ luteal days/)).toBeOnTheScreen();
});

describe('a period left open', () => {
  const launchOnDay12 = () =>
    launchSignedIn({ periods: [aPeriod('2027-03-11', { endDate: null })] });

  it('is asked about, and not changed unasked', async () => {
    const phone = await launchOnDay12();
    expect(screen.getByText(/guessed that it ended on 15 Mar/)).toBeOnTheScreen();
    expect(phone.onServer().periods).toMatchObject([{ endDate: null }]);
  });

  it('takes the guessed end once the user agrees', async () => {
    const phone = await launchOnDay12();
    await tap("That's right");
    await waitFor(() =>
      expect(phone.onServer().periods).toMatchObject([{ endDate: '2027-03-15' }]),
    );
  });

  it('cannot be called still going months later', async () => {
    await launchSignedIn({ periods: [aPeriod('2026-10-01', { endDate: null })] });
    expect(screen.getByText('When did this period end?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Still bleeding')).toBeNull();
  });

  it('stays open when the user is still bleeding', async () => {
    await launchOnDay12();
    await tap('Still bleeding');
    expect(screen.getByLabelText('Period ended')).toBeOnTheScreen();
  });
});

describe('a cycle twice the usual length', () => {
  it('opens the editor at its midpoint', async () => {
    await launchWithLastStart('2027-03-15', [28, 28, 56]);
    await tap('Add it');
    expect(screen.getByLabelText('Started 15 Feb')).toBeOnTheScreen();
  });

  it('is asked about only once', async () => {
    const phone = await launchWithLastStart('2027-03-15', [28, 28, 56]);
    await tap('No, it was a long cycle');
    await restartApp(phone);
    expect(screen.queryByText('Did you miss logging a period?')).toBeNull();
  });
});

describe('a pregnancy that is left out on resuming', () => {
  async function resumeAfterAYear() {
    await launchSignedIn({
      periods: periodsUpTo('2026-03-01', [28, 28]),
      profile: { pauseReason: 'afterBirth' },
    });
    await tap('Resume estimates');
    await tap('Leave it out');
  }

  it('is not called a late period', async () => {
    await resumeAfterAYear();
    expect(screen.getByText('Your estimates will return with your next period.')).toBeOnTheScreen();
  });

  it('raises no concern once periods return', async () => {
    await resumeAfterAYear();
    await tap('Period started');
    expect(screen.queryByText('Did you miss logging a period?')).toBeNull();
    await tap('Insights');
    expect(screen.queryByText('Worth mentioning to someone')).toBeNull();
  });
});
