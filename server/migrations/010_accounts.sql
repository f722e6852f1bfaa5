-- Up Migration
create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null from a deletion request until the row is deleted, so that the address can register again at once.
  email text unique,
  password_hash text not null,
  display_name text not null,
  push_enabled boolean not null default true,
  coins integer not null default 0 check (coins >= 0),
  theme_id text not null default 'default',
  titles text[] not null default '{}',
  selected_title text,
  referral_code text not null unique default upper(right(gen_random_uuid()::text, 10)),
  created_at timestamptz not null default now(),
  deletion_requested_at timestamptz
);
create index on users (deletion_requested_at) where deletion_requested_at is not null;

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null default now()
);
create index on sessions (user_id);

create table password_reset_codes (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  expires_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  request_hash bytea not null,
  response json,
  created_at timestamptz not null default now(),
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);

-- Unlogged: counting a request writes no WAL, and a database crash only resets the counters.
create unlogged table rate_limits (
  key_hash bytea primary key,
  request_count integer not null,
  expires_at timestamptz not null
);

create table notifications (
  id bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  type text not null check (type in ('carrierImport', 'win', 'drawUpdate')),
  dedupe_key text not null,
  payload jsonb not null,
  read boolean not null default false,
  created_at timestamptz not null default now(),
  primary key (user_id, id),
  unique (user_id, type, dedupe_key)
);
create index on notifications (created_at);
