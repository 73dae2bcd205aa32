import type { StoreName } from '@color-grading/contract';
import type { Generated } from 'kysely';

export interface Tables {
  users: {
    id: Generated<string>;
    /** Always a proven address. Null for an anonymous user. */
    email: string | null;
    password_hash: string | null;
    captures_month: Generated<string>;
    capture_count: Generated<number>;
    created_at: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    expires_at: Date;
  };
  /** A mailed code that has not been redeemed. */
  challenges: {
    id: string;
    email: string;
    code_hash: string;
    /** Becomes the account's password when this code is redeemed. */
    password_hash: string | null;
    attempt_count: Generated<number>;
    expires_at: Date;
  };
  /** The last state that a store reported for a subscription. */
  subscriptions: {
    id: Generated<string>;
    store: StoreName;
    purchase_id: string;
    expires_at: Date;
    checked_at: Date;
  };
  /** The users to whom a subscription grants "pro". */
  entitlements: {
    user_id: string;
    subscription_id: string;
    granted_at: Date;
  };
  music_tracks: {
    id: string;
    kind: 'music' | 'sfx';
    title: string;
    artist: string;
    license: string;
    genre: string;
    duration_ms: number;
    /** In `MUSIC_DIRECTORY`. */
    file_name: string;
  };
}
