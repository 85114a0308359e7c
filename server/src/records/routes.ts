import {
  batchRequestSchema,
  chatMessageSchema,
  idSchema,
  logWriteSchema,
  periodWriteSchema,
  syncQuerySchema,
  type BatchReply,
} from '@tidewren/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../apiError';
import type { Database } from '../db/database';
import type { Api } from '../http/api';
import { addLogs, putLog } from './logs';
import { clearMessages, putMessage } from './messages';
import { addPeriods, deletePeriod, putPeriod } from './periods';
import { checkIdsAgree } from './rules';
import { readChanges } from './sync';
import { writeOnce, writerOf, type Write } from './writeOnce';

const BATCH_BYTES = 8 * 1024 * 1024;

const params = z.object({ id: idSchema });
const takesRecord = <Body>(body: Body) => ({ schema: { params, body } });

function addWriteRoutes(api: Api, db: Database) {
  const once = <Result>(request: FastifyRequest, apply: (write: Write) => Promise<Result>) =>
    writeOnce(db, writerOf(request), apply);

  api.put('/logs/:id', takesRecord(logWriteSchema), async request => {
    checkIdsAgree(request.params, request.body);
    return putLog(db, writerOf(request), request.body);
  });

  api.put('/periods/:id', takesRecord(periodWriteSchema), async (request, reply) => {
    checkIdsAgree(request.params, request.body);
    const period = await once(request, write => putPeriod(write, request.body));
    return period ?? reply.status(204).send();
  });

  api.delete('/periods/:id', { schema: { params } }, async (request, reply) => {
    await once(request, write => deletePeriod(write, request.params.id));
    reply.status(204);
  });

  api.put('/messages/:id', takesRecord(chatMessageSchema), async (request, reply) => {
    checkIdsAgree(request.params, request.body);
    const message = await once(request, write => putMessage(write, request.body));
    return message ?? reply.status(204).send();
  });

  api.delete('/messages', async (request, reply) => {
    await once(request, clearMessages);
    reply.status(204);
  });

  api.post('/batch', { schema: { body: batchRequestSchema }, bodyLimit: BATCH_BYTES }, request =>
    once<BatchReply>(request, async write => ({
      periods: await addPeriods(write, request.body.periods),
      logs: await addLogs(write, request.body.logs),
    })),
  );
}

export function addRecordRoutes(api: Api, db: Database): void {
  api.get('/sync', { schema: { querystring: syncQuerySchema } }, ({ session, query }) =>
    readChanges(db, session.userId, query.since),
  );

  api.register(async (withProfile: Api) => {
    // No health data is stored before the age rule has been applied.
    withProfile.addHook('onRequest', async ({ session }) => {
      if (!session.hasProfile) {
        throw new ApiError('profile_required');
      }
    });
    addWriteRoutes(withProfile, db);
  });
}
