import { screen, waitFor } from '@testing-library/react-native';
import { aPeriod, periodsUpTo } from '../../../dev/testing/factories';
import { tap } from '../../../dev/testing/gestures';
import { launchSignedIn } from '../../../dev/testing/renderApp';

async function openCalendar(periods = [aPeriod('2027-03-01')]) {
  const phone = await launchSignedIn({ periods });
  await tap('Calendar');
  return phone;
}

it.each([
  / 5 March, period$/,
  /10 March, estimated fertile window$/,
  /29 March, predicted period$/,
])('says what a day is: %s', async label => {
  await openCalendar();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('returns to this month', async () => {
  await openCalendar();
  await tap('Previous month');
  await tap('Back to today');
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

it('logs the day tapped after paging, not the one opened before', async () => {
  const phone = await openCalendar();
  await tap(/ 5 March/);
  await tap('Close');
  await tap('Previous month');
  await tap(/ 5 February/);
  await tap('Calm');
  await tap('Save');
  await waitFor(() => expect(phone.onServer().logs).toMatchObject([{ date: '2027-02-05' }]));
});

it("corrects a period's end", async () => {
  const phone = await openCalendar();
  await tap(/^1–5 Mar/);
  await tap('Ended 5 Mar');
  await tap(/ 7 March/);
  await tap('Save');
  await waitFor(() =>
    expect(phone.onServer().periods).toMatchObject([
      { startDate: '2027-03-01', endDate: '2027-03-07' },
    ]),
  );
});

it('lets no period start in the future', async () => {
  await openCalendar();
  await tap('Add a period');
  expect(screen.getByLabelText(/23 March/)).toBeDisabled();
});

it('deletes a period', async () => {
  const phone = await openCalendar();
  await tap(/^1–5 Mar/);
  await tap('Delete period');
  await waitFor(() => expect(phone.onServer().periods).toEqual([]));
});

it('brings a deleted period back on Undo', async () => {
  const phone = await openCalendar();
  await tap(/^1–5 Mar/);
  await tap('Delete period');
  await waitFor(() => expect(phone.onServer().periods).toEqual([]));
  await tap('Undo');
  await waitFor(() =>
    expect(phone.onServer().periods).toMatchObject([{ startDate: '2027-03-01' }]),
  );
});

it('lists older periods on request', async () => {
  await openCalendar(periodsUpTo('2027-03-01', Array(14).fill(28)));
  await tap('Show older periods');
  expect(screen.getAllByText('28-day cycle')).toHaveLength(14);
});

it('keeps an end date that arrives from another phone while the editor is open', async () => {
  const period = aPeriod('2027-03-18', { endDate: null });
  const phone = await openCalendar([period]);
  await tap(/^Since 18 Mar/);
  phone.server.seedAccount({ email: phone.email, periods: [{ ...period, endDate: '2027-03-21' }] });
  await phone.returnAt('2027-03-22T10:01');
  expect(await screen.findByLabelText('Ended 21 Mar')).toBeOnTheScreen();
});
