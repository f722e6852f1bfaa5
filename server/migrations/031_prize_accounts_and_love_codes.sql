-- Up Migration
-- The full account number is entered on the Ministry's page and is never stored here.
create table prize_accounts (
  user_id uuid primary key references users on delete cascade,
  bank_code text not null,
  account_masked text not null,
  status text not null check (status in ('pending', 'active', 'rejected')),
  -- The member's mobile barcode when they recorded the outcome.
  barcode text,
  updated_at timestamptz not null default now()
);

create table love_codes (
  code text collate "C" primary key,
  org_name text not null,
  short_name text,
  city text
);
