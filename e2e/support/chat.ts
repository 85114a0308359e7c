import type { Phone } from './phone';

export async function say(phone: Phone, message: string) {
  await phone.type('Message', message);
  await phone.tap('Send');
}

/** Keeps the microphone button pressed, and returns once a second has been recorded. */
export async function holdToTalk(phone: Phone) {
  await phone.control('Talk').hover();
  await phone.page.mouse.down();
  await phone.shows(/^0:(?!00)\d\d$/);
}
