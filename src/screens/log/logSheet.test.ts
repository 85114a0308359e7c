import { screen, waitFor } from '@testing-library/react-native';
import { aLog, aPeriod } from '../../../dev/testing/factories';
import { tap, type } from '../../../dev/testing/gestures';
import { launchSignedIn } from '../../../dev/testing/renderApp';
import { TODAY } from '../../../dev/testing/today';

async function openLog(seed) {
  const phone = await launchSignedIn(seed);
  await tap('Log');
  return phone;
}

/** Saves, and gives what the server then holds. */
async function save(phone) {
  await tap('Save');
  await waitFor(() =>
    expect(phone.server.requests.some(({ path }) => path.startsWith('/logs'))).toBe(true),
  );
  return phone.onServer();
}

it('logs a usual symptom in three taps', async () => {
  const phone = await openLog({ logs: [aLog('2027-03-20', { symptomIds: ['joint_pain'] })] });
  await tap('Joint pain');
  expect((await save(phone)).logs[1]).toMatchObject({ date: TODAY, symptomIds: ['joint_pain'] });
});

it('finds a symptom by search', async () => {
  const phone = await openLog();
  await type('Search symptoms', 'libido');
  await tap('Low sex drive');
  expect((await save(phone)).logs).toMatchObject([{ symptomIds: ['low_libido'] }]);
});

it('shows the rest of a category on request', async () => {
  await openLog();
  await tap('Show all 10: Mood');
  expect(screen.getByLabelText('Mood swings')).toBeOnTheScreen();
});

it('saves every lifestyle field', async () => {
  const phone = await openLog();
  for (const label of ['Pill', 'Condom', 'Run', 'Increase: minutes of Run', 'High', 'Travel']) {
    await tap(label);
  }
  await type('Meal 1', ' Soup ');
  await type('Note', 'Long day');
  expect((await save(phone)).logs[0]).toMatchObject({
    contraception: 'Pill, Condom',
    exercise: [{ type: 'Run', minutes: 35 }],
    meals: ['Soup'],
    stress: 3,
    travel: true,
    note: 'Long day',
  });
});

it('keeps one log for a day that is saved twice', async () => {
  const phone = await openLog({ logs: [aLog(TODAY, { symptomIds: ['cramps'] })] });
  await tap('Happy');
  expect((await save(phone)).logs).toMatchObject([{ symptomIds: ['cramps', 'happy'] }]);
});

it('keeps its date when midnight passes', async () => {
  const phone = await openLog();
  await tap('Cramps');
  await phone.returnAt('2027-03-23T00:01');
  expect((await save(phone)).logs).toMatchObject([{ date: TODAY }]);
});

it('takes only a note for a future day', async () => {
  await openLog();
  await tap('Next day');
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cramps')).toBeNull();
});

it('refuses a note that is too long, and keeps its text', async () => {
  await openLog();
  await type('Note', 'a'.repeat(1001));
  expect(screen.getByLabelText('Save')).toBeDisabled();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(1001));
});

it.each(['Close', 'Previous day'])('asks before "%s" drops a change', async label => {
  await openLog();
  await tap('Calm');
  await tap(label);
  await tap('Keep editing');
  expect(screen.getByLabelText('Calm')).toBeChecked();
});

it('renders no other chip when one is toggled', async () => {
  await openLog();
  const otherChips = () => ['Sad', 'Pill', 'Run'].map(label => screen.getByLabelText(label).props);
  const before = otherChips();
  await tap('Calm');
  expect(otherChips().filter(props => !before.includes(props))).toEqual([]);
});

describe('flow outside a period', () => {
  it('makes no period by itself', async () => {
    const phone = await openLog();
    await tap('Heavy');
    expect((await save(phone)).periods).toEqual([]);
  });

  it('offers to start one', async () => {
    await openLog();
    await tap('Light');
    await tap('Save');
    await tap('Start a period');
    expect(screen.getByLabelText('Period ended')).toBeOnTheScreen();
  });

  it('offers to extend one that has just ended', async () => {
    const phone = await openLog({ periods: [aPeriod('2027-03-16')] });
    await tap('Light');
    await tap('Save');
    await tap('Extend it');
    await waitFor(() => expect(phone.onServer().periods).toMatchObject([{ endDate: TODAY }]));
  });

  it('offers nothing for spotting', async () => {
    await openLog();
    await tap('Spotting');
    await tap('Save');
    expect(screen.queryByText('Is this a period?')).toBeNull();
  });
});
