-- Up Migration
create table mobile_barcodes (
  user_id uuid primary key references users on delete cascade,
  code text not null,
  encrypted_verify_code bytea,
  import_status text not null default 'off'
    check (import_status in ('off', 'rejected', 'importing', 'fetchingItems', 'idle', 'failed')),
  -- When the last complete import began to list invoices.
  last_imported_at timestamptz,
  -- The same for the last import that listed the platform's whole history.
  last_fully_imported_at timestamptz,
  -- Invoices added since the last notification. It lets an import that needed retries notify once.
  unannounced_count integer not null default 0,
  check ((encrypted_verify_code is null) = (import_status in ('off', 'rejected')))
);

create table carriers (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The mobile barcode that the carrier is linked to. A member who returns to a barcode gets its labels back.
  barcode text not null,
  kind text not null,
  label text not null,
  card_type text,
  -- For a credit card, never more than the last 4 digits of its number.
  external_id text not null,
  nfc_tag_id text,
  -- Null until the platform has listed the carrier.
  platform_key text,
  sort_order integer not null,
  status text not null check (status in ('linking', 'linked', 'failed', 'removed')),
  failure_reason text,
  link_started_at timestamptz not null default now(),
  linked_at timestamptz,
  unique (user_id, barcode, platform_key)
);

-- Imported invoices whose items have not been fetched.
create table pending_invoice_details (
  user_id uuid not null references mobile_barcodes on delete cascade,
  number text not null,
  date date not null,
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null default now(),
  primary key (user_id, number, date)
);
