import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { portOf } from '../portOf';

interface ReceivedRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Stands where a model or speech server would, on a free port, and keeps what it is sent. */
export async function startLoopbackEngine() {
  const requests: ReceivedRequest[] = [];
  let respond: (response: ServerResponse) => void = response => response.writeHead(503).end();

  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await buffer(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${portOf(server)}`,
    requests,
    respondBy(handler: typeof respond) {
      respond = handler;
    },
    respondWith(json: unknown) {
      respond = response => response.end(JSON.stringify(json));
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
