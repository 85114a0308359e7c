import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { ApiError } from '../apiError';
import { MINUTE } from '../time';
import { replyWithError } from './errorReply';
import { loggingOptions, logRequests, type LogOutput } from './logging';

const BODY_BYTES = 1024 * 1024;

/** Fastify with what every route shares: zod schemas, error replies, headers and logging. */
export function createApi(trustedProxies: string[], log?: LogOutput) {
  const api = Fastify({
    ...loggingOptions(log),
    trustProxy: trustedProxies,
    bodyLimit: BODY_BYTES,
    requestTimeout: MINUTE,
    frameworkErrors: replyWithError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  api.register(rateLimit, { global: false });
  api.setValidatorCompiler(validatorCompiler);
  api.removeContentTypeParser('text/plain');
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
  logRequests(api);

  api.addHook('onRequest', async ({ headers }, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    // HTTP clients name a content type even when they send no body, which Fastify would refuse.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });
  api.addHook('onSend', async (_request, reply) => {
    // A connection that is kept alive would hold a shutdown up for over a minute.
    if (!api.server.listening) {
      reply.header('connection', 'close');
    }
  });
  return api;
}

export type Api = ReturnType<typeof createApi>;
