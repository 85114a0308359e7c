import { lastHeldDay, type Period } from '@tidewren/core';
import { ApiError } from '../apiError';
import type { Write } from './writeOnce';

async function findPeriods({ trx, userId }: Write, periods: Period[]): Promise<Period[]> {
  const ids = periods.map(period => period.id);
  const rows = await trx
    .selectFrom('periods')
    .select('record')
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .orderBy('start_day')
    .execute();
  return rows.flatMap(row => row.record ?? []);
}

/**
 * Skips a period whose id is taken, or that the overlap constraint refuses. Letting the constraint
 * raise its error would write the dates to PostgreSQL's log. Resolves with how many went in.
 */
async function insertPeriods({ trx, userId, cursor }: Write, periods: Period[]): Promise<number> {
  const rows = periods.map(period => ({
    user_id: userId,
    id: period.id,
    start_day: period.startDate,
    last_held_day: lastHeldDay(period),
    record: period,
    cursor,
  }));
  const inserted = await trx
    .insertInto('periods')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length;
}

/** Resolves with null for a deleted period, which stays deleted. */
export async function putPeriod(write: Write, period: Period): Promise<Period | null> {
  const { trx, userId, isReplay } = write;
  const stored = await trx
    .selectFrom('periods')
    .select('record')
    .where('user_id', '=', userId)
    .where('id', '=', period.id)
    .executeTakeFirst();
  if (stored && (isReplay || stored.record === null)) {
    return stored.record;
  }
  await trx
    .deleteFrom('periods')
    .where('user_id', '=', userId)
    .where('id', '=', period.id)
    .execute();
  if ((await insertPeriods(write, [period])) === 0) {
    // The rollback brings the earlier dates back.
    throw new ApiError('period_overlap');
  }
  return period;
}

export async function addPeriods(write: Write, periods: Period[]): Promise<Period[]> {
  if (periods.length === 0) {
    return [];
  }
  if (!write.isReplay) {
    await insertPeriods(write, periods);
  }
  return findPeriods(write, periods);
}

/** Leaves a tombstone even for an unknown id, since its PUT may still be on the way. */
export async function deletePeriod({ trx, userId, cursor }: Write, id: string): Promise<void> {
  const tombstone = { record: null, start_day: null, last_held_day: null, cursor };
  await trx
    .insertInto('periods')
    .values({ user_id: userId, id, ...tombstone })
    .onConflict(conflict =>
      conflict
        .columns(['user_id', 'id'])
        .doUpdateSet(tombstone)
        .where('periods.record', 'is not', null),
    )
    .execute();
}
