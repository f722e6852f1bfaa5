-- Up Migration
-- The sync cursor is a value of this sequence. A writer locks the member's row in users before it takes a value and
-- holds the lock until it commits, so one member's changes become visible in sequence order.
create sequence change_sequence;

create table invoices (
  user_id uuid not null references users on delete cascade,
  id text collate "C" not null,
  number text collate "C" not null,
  period_id text collate "C" not null,
  date date,
  amount numeric,
  currency text,
  seller_id text,
  buyer_id text,
  random_code text,
  store_name text,
  category text,
  district_code text,
  source text not null check (source in ('qr', 'ocr', 'manual', 'carrier')),
  carrier_id text,
  carrier_name text,
  items jsonb not null default '[]',
  -- Lets a sync page be limited by size without reading the items.
  items_byte_count integer not null generated always as (octet_length(items::text)) stored,
  note text not null default '',
  claimed_at timestamptz,
  is_void boolean not null default false,
  is_donated boolean not null default false,
  is_cloud_checked boolean not null default false,
  cloud_prize_tier text,
  -- The best result that a writer has reported. A device rechecks without uploading, so this can be outdated.
  prize_status text not null default 'pending',
  prize_tier text,
  prize_amount integer not null default 0,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  deleted_at timestamptz,
  edit_times jsonb not null default '{}',
  -- By the server's clock. A deletion leaves the row as a tombstone, so adding the invoice again does not reset it.
  first_seen_at timestamptz not null default now(),
  change_sequence bigint not null default nextval('change_sequence'),
  primary key (user_id, id)
);
create index on invoices (user_id, change_sequence);
-- Every drawn prize shares its last 3 digits with a winning number.
create index on invoices (period_id, right(number, 3));

create table synced_records (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  id text not null,
  record jsonb not null,
  change_sequence bigint not null default nextval('change_sequence'),
  primary key (user_id, kind, id)
);

create function advance_change_sequence() returns trigger language plpgsql as $$
begin
  perform from users where id = new.user_id for no key update;
  new.change_sequence := nextval('change_sequence');
  return new;
end $$;

create trigger advance_change_sequence before update on invoices
  for each row execute function advance_change_sequence();
create trigger advance_change_sequence before update on synced_records
  for each row execute function advance_change_sequence();
