import { CANNED } from '../dev/fakeBackend';
import { historyOf } from './scenes/scene';
import { holdToTalk, say } from './support/chat';
import { setUpStage } from './support/setUpStage';
import { eventually } from './support/stage';

const stage = setUpStage();

async function openChat(seed?) {
  const phone = await stage.signedInPhone(seed);
  await phone.tap('Chat');
  return { ...phone, textBox: phone.page.getByRole('textbox', { name: 'Message' }) };
}

it('logs what is typed once its card is confirmed', async () => {
  const phone = await openChat();
  await say(phone, 'headache and tired today');
  await phone.tap('Confirm');
  await phone.tap('Today');

  expect(await phone.offers('Headache')).toBe(true);
  expect(await phone.offers('Tired')).toBe(true);
});

it('disables the input while offline', async () => {
  const phone = await openChat();
  await phone.setSwitch('offline', true);
  await phone.shows('Assistant needs a connection.');
  expect(await phone.textBox.isEditable()).toBe(false);
  expect(await phone.control('Talk').isEnabled()).toBe(false);

  await phone.setSwitch('offline', false);
  await phone.shows('Answers may be wrong');
  expect(await phone.textBox.isEditable()).toBe(true);
});

it("answers with counts from the user's own logs", async () => {
  const phone = await openChat(historyOf(8));
  await phone.shows(/You logged bloating/);
  await say(phone, 'Why am I so tired this week?');

  expect(await phone.shows(/day 22.*You logged tiredness on \d+ of \d+ luteal days/)).toBe(true);
});

it("offers the region's number in an emergency, even while the server is failing", async () => {
  const phone = await openChat({ profile: { region: 'AU' } });
  await phone.setSwitch('failing', true);
  await say(phone, "I'm bleeding heavily and I just fainted");
  await phone.tap('Call 000');

  expect(await phone.page.evaluate(() => window.phone.links.opened)).toEqual(['tel:000']);
});

it('logs what is said while the microphone is held', async () => {
  const phone = await openChat();
  await holdToTalk(phone);
  await phone.page.mouse.up();
  expect(await phone.textBox.inputValue()).toBe(CANNED.transcript);

  await phone.tap('Send');
  await phone.tap('Confirm');
  await eventually(async () =>
    expect((await stage.stored(phone.email)).logs).toMatchObject([
      { symptomIds: ['headache', 'tired'], source: 'voice' },
    ]),
  );
});

it('drops a recording when the finger slides away', async () => {
  const phone = await openChat();
  await holdToTalk(phone);
  await phone.control('Cancel recording').hover();
  await phone.shows('Let go to cancel');
  await phone.page.mouse.up();

  expect(await phone.textBox.inputValue()).toBe('');
});
