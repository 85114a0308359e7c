import { randomUUID } from 'node:crypto';
import { openDatabase } from '../server/src/db/database';
import { dropDatabase, prepareDatabase } from './database';
import { startDatabaseProxy } from './testing/databaseProxy';

const name = `tidewren_test_${randomUUID()}`;

afterEach(() => jest.restoreAllMocks());
afterAll(() => dropDatabase(name));

test('preparing a database again keeps what it holds', async () => {
  const db = openDatabase(await prepareDatabase(name));
  await db.insertInto('users').values({ email: 'kept@tidewren.test' }).execute();

  await prepareDatabase(name);

  const users = await db.selectFrom('users').select('email').execute();
  await db.destroy();
  expect(users).toEqual([{ email: 'kept@tidewren.test' }]);
});

test('with no PostgreSQL, the error is one line that says what to do', async () => {
  const proxy = await startDatabaseProxy(await prepareDatabase(name));
  proxy.goDown();
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: proxy.url });

  await expect(prepareDatabase(name).finally(proxy.close)).rejects.toThrow(
    /^Cannot use PostgreSQL \(.+\)\. Start it, or set DATABASE_URL\.$/,
  );
});
