import { screen, waitFor } from '@testing-library/react-native';
import { aPeriod } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { launchSignedIn } from '../../../dev/testing/renderApp';
import { TODAY } from '../../../dev/testing/today';

const openSinceFriday = () => aPeriod('2027-03-19', { endDate: null });

it('starts a period today with one tap', async () => {
  const phone = await launchSignedIn();
  await tap('Period started');
  await waitFor(() =>
    expect(phone.onServer().periods).toMatchObject([{ startDate: TODAY, endDate: null }]),
  );
});

it('confirms the tap with a haptic', async () => {
  const phone = await launchSignedIn();
  await tap('Period started');
  expect(phone.haptics.felt).toEqual(['success']);
});

it('ends the open period today', async () => {
  const phone = await launchSignedIn({ periods: [openSinceFriday()] });
  await tap('Period ended');
  await waitFor(() => expect(phone.onServer().periods).toMatchObject([{ endDate: TODAY }]));
});

it('takes a start back on Undo', async () => {
  await launchSignedIn();
  await tap('Period started');
  await tap('Undo');
  expect(screen.getByText('Log your first period to start estimates.')).toBeOnTheScreen();
});

it('opens the period again when its end is undone', async () => {
  await launchSignedIn({ periods: [openSinceFriday()] });
  await tap('Period ended');
  await tap('Undo');
  expect(screen.getByLabelText('Period ended')).toBeOnTheScreen();
});

it('moves a start that was logged a day late', async () => {
  const phone = await launchSignedIn();
  await tap('Period started');
  await tap('Change date');
  await tap(/21 March/);
  await tap('Save');
  await waitFor(() =>
    expect(phone.onServer().periods).toMatchObject([{ startDate: '2027-03-21', endDate: null }]),
  );
});

it('gives the overlap message for a start on the day that a period ended', async () => {
  await launchSignedIn({ periods: [aPeriod('2027-03-19', { endDate: TODAY })] });
  await tap('Period started');
  expect(screen.getByText('Overlaps an existing period.')).toBeOnTheScreen();
});

it('resumes the period that ended today when asked', async () => {
  const phone = await launchSignedIn({ periods: [aPeriod('2027-03-19', { endDate: TODAY })] });
  await tap('Period started');
  await tap('Resume it');
  await waitFor(() =>
    expect(phone.onServer().periods).toMatchObject([{ startDate: '2027-03-19', endDate: null }]),
  );
});

it('offers to resume a period that ended yesterday instead of starting a five-day cycle', async () => {
  await launchSignedIn({ periods: [aPeriod('2027-03-17')] });
  await tap('Period started');
  await tap('Resume it');
  expect(screen.getByLabelText('Cycle day 6')).toBeOnTheScreen();
});

it('takes a double tap as one', async () => {
  await launchSignedIn();
  await tap('Period started');
  await tap('Period ended');
  expect(screen.getByLabelText('Period ended')).toBeOnTheScreen();
});

it('keeps a new period on day 1 when a flight west turns the date back', async () => {
  const phone = await launchSignedIn();
  await tap('Period started');
  await phone.returnAt('2027-03-21T20:00');
  expect(screen.getByLabelText('Cycle day 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Period ended')).toBeOnTheScreen();
});
