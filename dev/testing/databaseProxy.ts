import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { portOf } from '../portOf';

/** A loopback TCP proxy to a database, so that a test can take it away without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clients = new Set<Socket>();
  let isDown = false;

  const proxy = createServer(client => {
    if (isDown) {
      client.destroy();
      return;
    }
    clients.add(client);
    pipeline(client, connect(target), client, () => clients.delete(client));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(portOf(proxy)));

  function goDown() {
    isDown = true;
    clients.forEach(client => client.destroy());
  }

  return {
    url: url.href,
    goDown,
    comeBack() {
      isDown = false;
    },
    async close() {
      goDown();
      await once(proxy.close(), 'close');
    },
  };
}
