-- Up Migration
create table bank_accounts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  bank_code text not null,
  account_masked text not null,
  gateway_token text not null,
  last_used_at timestamptz not null default now(),
  unique (user_id, bank_code, account_masked)
);

-- Tokens that the gateway has yet to revoke. A row names no member, and must outlive a member's deletion.
create table gateway_revocations (gateway_token text primary key);

create function queue_gateway_revocation() returns trigger language plpgsql as $$
begin
  insert into gateway_revocations values (old.gateway_token) on conflict do nothing;
  return null;
end;
$$;

create trigger queue_gateway_revocation after delete on bank_accounts
for each row execute function queue_gateway_revocation();

create table bill_payments (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  bank_account_id uuid references bank_accounts on delete set null,
  -- Copied from the account, so that the receipt outlives it.
  bank_code text not null,
  account_masked text not null,
  bill_type text not null,
  reference text not null,
  due_date date,
  amount integer not null check (amount > 0),
  details jsonb not null,
  status text not null default 'submitted' check (status in ('submitted', 'paid', 'failed')),
  failure_code text,
  receipt_number text,
  -- The carrier whose link sets invoice_linked.
  carrier_id uuid references carriers on delete set null,
  invoice_linked boolean not null default false,
  created_at timestamptz not null default now(),
  -- When the first gateway request started.
  sent_at timestamptz,
  settled_at timestamptz
);
create index on bill_payments (user_id, created_at, id);
create index on bill_payments (user_id, ltrim(reference, '0'));
create index on bill_payments (bank_account_id);
create index on bill_payments (carrier_id) where carrier_id is not null;
create index on bill_payments (created_at) where status = 'submitted';
