import { createFakeBackend } from '../../dev/fakeBackend';
import { MINUTE } from '../../dev/simulation/headlessPhone';
import { launchedPhone } from '../../dev/simulation/signedInPhone';

const HOUR = 60 * MINUTE;

let phone;
const device = () => phone.stores().device.getState();
beforeEach(async () => {
  phone = await launchedPhone(createFakeBackend());
});

test('today rolls over at each midnight', async () => {
  await phone.pass(12 * HOUR - 1);
  expect(device().today).toBe('2026-05-10');

  await phone.pass(1);
  expect(device().today).toBe('2026-05-11');

  await phone.pass(24 * HOUR);
  expect(device().today).toBe('2026-05-12');
});

test('today rolls over on return to the foreground', async () => {
  phone.setClock('2026-05-13T08:00:00');

  await phone.returnToForeground();

  expect(device().today).toBe('2026-05-13');
});

test('online follows the network', async () => {
  await phone.setOnline(false);

  expect(device().online).toBe(false);
});
