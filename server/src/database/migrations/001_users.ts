import { sql, type Migration } from 'kysely';

export const usersMigration: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text unique,
        password_hash text,
        captures_month text not null default to_char(now() at time zone 'UTC', 'YYYY-MM'),
        capture_count integer not null default 0,
        created_at timestamptz not null default now()
      );

      create table sessions (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        expires_at timestamptz not null
      );
      create index on sessions (user_id);
      create index on sessions (expires_at);

      create table challenges (
        id uuid primary key,
        email text not null,
        code_hash text not null,
        password_hash text,
        attempt_count integer not null default 0,
        expires_at timestamptz not null
      );
      create index on challenges (email);
      create index on challenges (expires_at);

      create table subscriptions (
        id uuid primary key default gen_random_uuid(),
        store text not null,
        purchase_id text not null,
        expires_at timestamptz not null,
        checked_at timestamptz not null,
        unique (store, purchase_id)
      );

      create table entitlements (
        user_id uuid references users on delete cascade,
        subscription_id uuid references subscriptions on delete cascade,
        granted_at timestamptz not null,
        primary key (user_id, subscription_id)
      );
      create index on entitlements (subscription_id);

      -- rate-limiter-flexible defines these columns and their order.
      create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);
    `.execute(database);
  },
};
