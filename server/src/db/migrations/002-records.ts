import { sql, type Migration } from 'kysely';

export const records: Migration = {
  async up(db) {
    await sql`
      create extension if not exists btree_gist;

      create table logs (
        user_id uuid not null references users on delete cascade,
        day date not null,
        id text not null,
        record jsonb not null,
        cursor integer not null,
        primary key (user_id, day),
        unique (user_id, id)
      );
      create index on logs (user_id, cursor);

      create table periods (
        user_id uuid not null references users on delete cascade,
        id text not null,
        start_day date,
        last_held_day date,
        record jsonb,
        cursor integer not null,
        primary key (user_id, id),
        constraint periods_do_not_overlap exclude using gist (
          user_id with =,
          daterange(start_day, last_held_day, '[]') with &&
        ) where (record is not null)
      );
      create index on periods (user_id, cursor);

      create table messages (
        user_id uuid not null references users on delete cascade,
        id text not null,
        record jsonb,
        cursor integer not null,
        primary key (user_id, id)
      );
      create index on messages (user_id, cursor);

      create table applied_writes (
        user_id uuid not null references users on delete cascade,
        key_hash text not null,
        applied_at timestamptz not null default now(),
        primary key (user_id, key_hash)
      );
    `.execute(db);
  },
};
