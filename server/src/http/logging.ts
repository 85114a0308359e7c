import { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';

export interface LogOutput {
  write(line: string): void;
}

/** Leaves the message out: PostgreSQL, SMTP servers and parsers all quote their input in it. */
const describeError = (error: Error & { code?: string }) => ({
  type: error.constructor.name,
  message: error.code ?? '',
  stack: (error.stack?.match(/^ {4}at .*/gm) ?? []).join('\n'),
});

export const loggingOptions = (output?: LogOutput): FastifyServerOptions => ({
  logger: output ? { stream: output, serializers: { err: describeError } } : false,
  // Fastify's own lines hold the URL and the client's address.
  logController: new LogController({ disableRequestLogging: true }),
});

/** One line a request, with the route's pattern and nothing that the client sent. */
export function logRequests(server: FastifyInstance): void {
  server.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  });
}
