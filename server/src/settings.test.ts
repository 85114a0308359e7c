import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgresql://db.tidewren.test/tidewren',
  SMTP_URL: 'smtps://mail.tidewren.test',
  MAIL_FROM: 'hello@tidewren.test',
  PUBLIC_URL: 'https://tidewren.test',
};
const read = changes => readSettings({ ...REQUIRED, ...changes });

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(read()).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxies: [] });
});

test.each(Object.keys(REQUIRED))('a missing %s is named', name => {
  expect(() => read({ [name]: undefined })).toThrow(new Error(`${name} is missing`));
});

test('an empty setting counts as missing', () => {
  expect(() => read({ MAIL_FROM: '' })).toThrow('MAIL_FROM is missing');
});

test.each([
  ['DATABASE_URL', 'tidewren'],
  ['SMTP_URL', 'mail.tidewren.test:465'],
  ['PUBLIC_URL', 'tidewren.test'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must `);
});

test('a slash at the end of PUBLIC_URL is dropped', () => {
  expect(read({ PUBLIC_URL: 'https://tidewren.test/' }).publicUrl).toBe('https://tidewren.test');
});

test('a list is split at its commas', () => {
  expect(read({ TRUSTED_PROXIES: '::1, 10.0.0.0/8' }).trustedProxies).toEqual([
    '::1',
    '10.0.0.0/8',
  ]);
});

test('half an Apple key names the parts that it lacks', () => {
  expect(() => read({ APPLE_KEY_ID: 'KEY' })).toThrow(
    'APPLE_TEAM_ID is missing; APPLE_PRIVATE_KEY is missing',
  );
});
