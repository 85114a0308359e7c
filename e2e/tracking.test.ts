import { aPeriod } from '../dev/testing/factories';
import { setUpStage } from './support/setUpStage';
import { eventually } from './support/stage';

const stage = setUpStage();

async function addPeriod(phone, monthsBack, start) {
  await phone.tap('Add a period');
  for (let month = 0; month < monthsBack; month++) {
    await phone.tap('Previous month');
  }
  await phone.tap(start);
  await phone.tap('Save');
}

it('logs a period with one tap', async () => {
  const phone = await stage.signedInPhone();
  await phone.tap('Period started');
  expect(await phone.offers('Period ended')).toBe(true);

  await phone.tap('Calendar');
  expect(await phone.offers(/22 March, today, period$/)).toBe(true);
});

it('estimates from starts 28 and 30 days apart', async () => {
  const phone = await stage.signedInPhone();
  await phone.tap('Calendar');
  await addPeriod(phone, 2, /15 January/);
  await addPeriod(phone, 1, /12 February/);
  await addPeriod(phone, 0, /14 March/);
  await phone.tap('Today');

  expect(await phone.control(/^Next period/).getAttribute('aria-label')).toMatch(
    /Mon 12 Apr.*Fertile window · estimate: 24–30 Mar.*Low confidence/,
  );
});

it('refuses a period that overlaps another', async () => {
  const phone = await stage.signedInPhone({ periods: [aPeriod('2027-03-01')] });
  await phone.tap('Calendar');
  await addPeriod(phone, 0, / 3 March/);

  expect(await phone.shows('Overlaps an existing period.')).toBe(true);
  expect((await stage.stored(phone.email)).periods).toHaveLength(1);
});

it('shows saved symptoms when their day is opened again', async () => {
  const phone = await stage.signedInPhone();
  await phone.tap('Calendar');
  await phone.tap(/18 March/);
  await phone.tap('Cramps');
  await phone.tap('Bloating');
  await phone.tap('Save');
  await phone.tap(/18 March, has a log/);

  expect(await phone.control('Cramps').isChecked()).toBe(true);
  expect(await phone.control('Bloating').isChecked()).toBe(true);
});

it('brings a period and a log to a second phone', async () => {
  const first = await stage.signedInPhone();
  await first.tap('Period started');
  await first.tap('Log');
  await first.tap('Headache');
  await first.tap('Save');
  await eventually(async () => expect((await stage.stored(first.email)).logs).toHaveLength(1));

  const second = await stage.phoneOf(first.email);
  expect(await second.offers('Period ended')).toBe(true);
  expect(await second.offers('Headache')).toBe(true);
});

it('syncs a log that was saved offline once the phone reconnects', async () => {
  const phone = await stage.signedInPhone({}, { switches: 'offline' });
  await phone.tap('Log');
  await phone.tap('Cramps');
  await phone.tap('Save');
  await phone.shows('Saved');
  expect((await stage.stored(phone.email)).logs).toEqual([]);

  await phone.restart();
  await phone.offers('Cramps');
  await phone.setSwitch('offline', false);
  await eventually(async () =>
    expect((await stage.stored(phone.email)).logs).toMatchObject([{ symptomIds: ['cramps'] }]),
  );
});

it('pages the calendar with a swipe', async () => {
  const phone = await stage.signedInPhone();
  await phone.tap('Calendar');
  await phone.drag(phone.control(/20 March/), { x: -200, y: 0 });

  expect(await phone.shows('April 2027')).toBe(true);
});

it('closes a sheet that is dragged down', async () => {
  const phone = await stage.signedInPhone();
  await phone.tap('Add an earlier period');
  await phone.drag(phone.text('Add a period'), { x: 0, y: 250 });

  expect(await phone.offers('Period started')).toBe(true);
});
