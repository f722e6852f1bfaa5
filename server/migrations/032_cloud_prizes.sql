-- Up Migration
-- A row means that the lists of all four tiers are loaded: they are written in one transaction.
create table cloud_prize_lists (
  period_id text collate "C" primary key references draws on delete cascade,
  urls_by_tier jsonb not null
);

-- Numbers of one page that share their first 5 characters are one row, which stores millions in thousands of rows.
create table cloud_prize_numbers (
  period_id text collate "C" not null references cloud_prize_lists on delete cascade,
  prefix text collate "C" not null,
  tier text not null,
  numbers text[] collate "C" not null
);
create index on cloud_prize_numbers (period_id, prefix);

create index on invoices (period_id) where cloud_prize_tier is not null;
