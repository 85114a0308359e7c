import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import { MINUTE } from '../time';

const KEYS = {
  client: (request: FastifyRequest) => normalizeIP(request.ip),
  user: (request: FastifyRequest) => request.session.userId,
};

/**
 * An `onRequest` hook with a count of its own, kept by each server copy. The plugin's own hooks
 * allow a request only one limit, and some routes have two.
 */
export function limitPerMinute(server: FastifyInstance, per: keyof typeof KEYS, max: number) {
  const count = server.createRateLimit({ max, timeWindow: MINUTE, keyGenerator: KEYS[per] });
  return async (request: FastifyRequest): Promise<void> => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new ApiError('rate_limited', { retryAfterSeconds: usage.ttlInSeconds });
    }
  };
}
