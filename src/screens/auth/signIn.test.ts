import { act, screen } from '@testing-library/react-native';
import { scriptedAppleSignIn } from '../../../dev/standIns/appleSignIn';
import { tap, type } from '../../../dev/testing/gestures';
import { aPhone, launchApp, launchSignedIn, restartApp } from '../../../dev/testing/renderApp';

const EMAIL = 'sam@example.com';

const linkFor = (phone, email = EMAIL) =>
  `https://tidewren.example/sign-in#email=${encodeURIComponent(email)}&code=${phone.server.mailedCode(email)}`;

async function askForLink(email = EMAIL, phone = aPhone()) {
  phone.server.seedAccount({ email });
  await launchApp(phone);
  await type('Email address', email);
  await tap('Email me a sign-in link');
  return phone;
}

async function enterCode(code) {
  await type('Sign-in code', code);
  await tap('Sign in');
}

async function openLink(phone, email) {
  await act(async () => phone.links.deliver(linkFor(phone, email)));
}

it('asks for a whole address', async () => {
  await askForLink('sam@');
  expect(screen.getByText(/Enter your full email address/)).toBeOnTheScreen();
});

it('takes a returning user to Today', async () => {
  const phone = await askForLink();
  await enterCode(phone.server.mailedCode(EMAIL));
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

it('keeps the token in the keychain, and out of storage', async () => {
  const phone = await launchSignedIn();
  const token = await phone.keychain.readToken();
  expect(token).toBeTruthy();
  expect([...phone.storage.rows.values()].join()).not.toContain(token);
});

it('points to the newest email after a wrong code', async () => {
  await askForLink();
  await enterCode('AAAAAAAA');
  expect(await screen.findByText(/Check it against the newest email/)).toBeOnTheScreen();
});

it('points to a new link after an expired code', async () => {
  const phone = await askForLink();
  phone.setTime('2027-03-22T10:16');
  await enterCode(phone.server.mailedCode(EMAIL));
  expect(await screen.findByText('That code has expired. Send a new link.')).toBeOnTheScreen();
});

it('points to a new link after a used code', async () => {
  const phone = await askForLink();
  const code = phone.server.mailedCode(EMAIL);
  await phone.backend.post('/auth/verify', { email: EMAIL, code });
  await enterCode(code);
  expect(await screen.findByText(/already been used. Send a new link/)).toBeOnTheScreen();
});

it('mails another code on request', async () => {
  const phone = await askForLink();
  const firstCode = phone.server.mailedCode(EMAIL);
  await tap('Send a new link');
  await screen.findByText('A new link is on its way');
  expect(phone.server.mailedCode(EMAIL)).not.toBe(firstCode);
});

it('follows the link that this phone asked for, plus sign and all', async () => {
  const email = 'sam+cycle@example.com';
  const phone = await askForLink(email);
  await openLink(phone, email);
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

it('follows the link that launched the app', async () => {
  const phone = await askForLink();
  await screen.findByText('Check your mail');
  phone.links.initialUrl = async () => linkFor(phone);
  await restartApp(phone);
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

it('asks before following a link that another phone asked for', async () => {
  const phone = aPhone();
  await phone.backend.post('/auth/email', { email: EMAIL });
  await launchApp(phone);
  await openLink(phone);
  expect(screen.getByText(/This link is for sam@example.com/)).toBeOnTheScreen();
  expect(await phone.keychain.readToken()).toBeNull();
});

it("does not switch a signed-in user to another address's account", async () => {
  const phone = await launchSignedIn();
  await phone.backend.post('/auth/email', { email: EMAIL });
  await openLink(phone);
  expect(screen.getByText(/You are already signed in/)).toBeOnTheScreen();
});

it("hands Apple's answer to the server", async () => {
  const answer = { identityToken: 'token', nonce: 'nonce', authorizationCode: 'code' };
  const phone = { ...aPhone(), appleSignIn: scriptedAppleSignIn(answer) };
  await launchApp(phone);
  await tap('Sign in with Apple');
  expect(phone.server.requests).toMatchObject([{ path: '/auth/apple', body: answer }]);
});
