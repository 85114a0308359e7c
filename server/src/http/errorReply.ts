import type { ErrorReply } from '@tidewren/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, invalidField } from '../apiError';
import { isDatabaseOutage } from '../db/database';

function toApiError(error: FastifyError): ApiError {
  const [issue] = error.validation ?? [];
  if (issue) {
    return invalidField(issue.instancePath.split('/').slice(1), issue.message);
  }
  if (error.statusCode === 413) {
    return new ApiError('too_large');
  }
  if (error.statusCode === 415) {
    return new ApiError('unsupported_media');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_input', { message: error.message });
  }
  return new ApiError(isDatabaseOutage(error) ? 'unavailable' : 'internal', { cause: error });
}

export function replyWithError(thrown: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const error = thrown instanceof ApiError ? thrown : toApiError(thrown);
  if (error.status >= 500) {
    request.log.error({ err: error.cause ?? error }, error.code);
  }
  if (error.retryAfterSeconds) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  const body: ErrorReply = { code: error.code, message: error.message };
  reply.status(error.status).send(body);
}
