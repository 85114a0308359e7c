import type { Phone } from './phone';

export async function askForLink(phone: Phone, email: string) {
  await phone.type('Email address', email);
  await phone.tap('Email me a sign-in link');
  await phone.shows('Check your mail');
}

export async function giveAgeAndRegion(phone: Phone, birthYear: number, country: string) {
  await phone.type('Year of birth', String(birthYear));
  await phone.tap('Choose your country');
  await phone.type('Search countries', country);
  await phone.tap(country);
  await phone.tap('Continue');
}
