import { sql, type Migration } from 'kysely';

export const accounts: Migration = {
  async up(db) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text unique,
        profile jsonb,
        cursor integer not null default 0,
        signed_in_at timestamptz not null default now()
      );

      create table sessions (
        token_hash text primary key,
        user_id uuid references users on delete set null,
        used_at timestamptz not null default now()
      );
      create index on sessions (user_id);

      create table sign_in_codes (
        id bigint primary key generated always as identity,
        email_hash text not null,
        code_hash text not null,
        sent_at timestamptz not null default now(),
        wrong_tries integer not null default 0,
        used boolean not null default false
      );
      create index on sign_in_codes (email_hash);

      create table apple_identities (
        subject text primary key,
        user_id uuid not null references users on delete cascade,
        refresh_token text not null
      );
      create index on apple_identities (user_id);

      create table used_apple_nonces (
        nonce_hash text primary key,
        expires_at timestamptz not null
      );
    `.execute(db);
  },
};
