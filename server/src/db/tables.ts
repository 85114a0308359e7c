import type { ChatMessage, DailyLog, Day, Period, Profile } from '@tidewren/core';
import type { Generated } from 'kysely';

interface Synced {
  user_id: string;
  /** The user's cursor at the write that last changed this row. */
  cursor: number;
}

/** Records are stored as the JSON that the API speaks. A null record is a tombstone. */
export interface Tables {
  users: {
    id: Generated<string>;
    email: string | null;
    profile: Profile | null;
    cursor: Generated<number>;
    signed_in_at: Generated<Date>;
  };
  sessions: {
    token_hash: string;
    /** Null once the account is erased. */
    user_id: string | null;
    used_at: Generated<Date>;
  };
  sign_in_codes: {
    id: Generated<string>;
    email_hash: string;
    code_hash: string;
    sent_at: Generated<Date>;
    wrong_tries: Generated<number>;
    used: Generated<boolean>;
  };
  apple_identities: { subject: string; user_id: string; refresh_token: string };
  used_apple_nonces: { nonce_hash: string; expires_at: Date };
  logs: Synced & { day: Day; id: string; record: DailyLog };
  periods: Synced & {
    id: string;
    start_day: Day | null;
    last_held_day: Day | null;
    record: Period | null;
  };
  messages: Synced & { id: string; record: ChatMessage | null };
  applied_writes: { user_id: string; key_hash: string; applied_at: Generated<Date> };
}
