-- Up Migration
-- The registry omits closed businesses. Their rows stay here, because members still hold their invoices.
create table sellers (
  seller_id text collate "C" primary key,
  headquarters_id text collate "C",
  brand text not null,
  branch_name text,
  category text not null,
  district_code text
);

-- One row, written by each successful import.
create table seller_directory (
  is_singleton boolean primary key default true check (is_singleton),
  imported_at timestamptz not null default now(),
  chain_stores_gzip bytea not null
);

create index on invoices (user_id)
  where seller_id is not null and (store_name is null or category is null or district_code is null);

-- A QR code can hold only the first items of a long invoice.
create function has_missing_items(items jsonb, amount numeric) returns boolean language sql immutable as $$
  select count(*) = 0 or coalesce(sum((item ->> 'amount')::numeric) < amount, false)
  from jsonb_array_elements(items) as item
$$;

create index on invoices (user_id)
  where random_code is not null and source <> 'carrier' and has_missing_items(items, amount);

-- Requests to the platform for the items of a paper invoice. No further attempt follows when next_attempt_at is null.
create table item_lookups (
  user_id uuid not null references users on delete cascade,
  invoice_id text collate "C" not null,
  attempt_count integer not null,
  next_attempt_at timestamptz,
  primary key (user_id, invoice_id)
);
