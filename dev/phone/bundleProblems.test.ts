import { resolve } from 'node:path';
import { bundleProblems } from './bundleProblems';

const GOOD_CODE = 'create({baseURL:"https://tidewren.example"});';

const problemsOf = ({ code = GOOD_CODE, files = ['index.js', 'core/src/days.ts'] }) =>
  bundleProblems({ code, sources: files.map(file => resolve(file)) }, 'tidewren.example');

test('accepts a small bundle of the app and core', () => {
  expect(problemsOf({})).toEqual([]);
});

test('names a file from dev/', () => {
  expect(problemsOf({ files: ['dev/logins/testLogins.ts'] })).toEqual([
    'it includes dev/logins/testLogins.ts',
  ]);
});

test("accepts a library's own dev folder", () => {
  expect(problemsOf({ files: ['node_modules/library/dev/index.js'] })).toEqual([]);
});

test('refuses more than 5 MB', () => {
  expect(problemsOf({ code: GOOD_CODE.padEnd(5_010_000) })).toEqual([
    'it is 5.01 MB, over the limit of 5.00 MB',
  ]);
});

test('refuses a bundle made for another server', () => {
  expect(problemsOf({ code: '"https://other.example"' })).toEqual([
    "it lacks the server's address",
  ]);
});

test("refuses the dev server's address", () => {
  expect(problemsOf({ code: `${GOOD_CODE}"http://10.0.2.2:3000"` })).toEqual([
    "it holds the dev server's address",
  ]);
});
