import { transformFileSync } from '@babel/core';

afterEach(() => jest.restoreAllMocks());

/** Compiles the app's HTTP client as Metro does, and gives the address that ends up in it. */
function addressIn(envName, { platform = 'ios', ...settings } = {}) {
  jest.replaceProperty(process, 'env', settings);
  const caller = { name: 'metro', platform };
  const { code } = transformFileSync('src/services/phone/backend.ts', { envName, caller });
  return code.match(/baseURL: ?"(.*?)"/)[1];
}

test('a release calls TIDEWREN_HOST over https', () => {
  expect(addressIn('production', { TIDEWREN_HOST: 'tidewren.example' })).toBe(
    'https://tidewren.example',
  );
});

test.each([undefined, 'localhost', '10.0.2.2', 'http://tidewren.example', 'tidewren.example:8443'])(
  'a release with the host %s fails with the name of the setting',
  host => {
    expect(() => addressIn('production', { TIDEWREN_HOST: host })).toThrow('Set TIDEWREN_HOST');
  },
);

test.each([
  ['ios', 'http://localhost:3000'],
  ['android', 'http://10.0.2.2:3000'],
])('a debug build for %s calls the dev server at %s', (platform, address) => {
  expect(addressIn('development', { platform })).toBe(address);
});

test('a debug build does not call the release server', () => {
  expect(addressIn('development', { TIDEWREN_HOST: 'tidewren.example' })).toBe(
    'http://localhost:3000',
  );
});

test('a debug build calls TIDEWREN_DEV_URL when it is set', () => {
  expect(addressIn('development', { TIDEWREN_DEV_URL: 'http://laptop.local:3000' })).toBe(
    'http://laptop.local:3000',
  );
});
