-- Up Migration
-- The first four tables mirror the catalog file. An entry that leaves the file is unlisted, never deleted, because
-- members' rows refer to it. A jsonb text is { "zh-TW": …, "en": … }.
create table titles (
  id text primary key,
  name jsonb not null,
  sort_order integer not null,
  is_listed boolean not null
);

create table tasks (
  id text primary key,
  kind text not null,
  title jsonb not null,
  target integer not null,
  reward_coins integer not null,
  reward_title text references titles,
  recurrence text not null,
  category text,
  source text,
  start_date date,
  end_date date,
  sort_order integer not null,
  is_listed boolean not null
);

create table offers (
  id text primary key,
  title jsonb not null,
  description jsonb not null,
  merchant_name jsonb not null,
  merchant_category text not null,
  expires_at timestamptz not null,
  code text,
  url text,
  sort_order integer not null,
  is_listed boolean not null
);

create table shop_items (
  id text primary key,
  kind text not null,
  name jsonb not null,
  description jsonb not null,
  price_coins integer not null,
  -- Null is unlimited. The stock is total_supply - sold_count, so loading the catalog again restocks nothing.
  total_supply integer,
  sold_count integer not null default 0,
  ends_at timestamptz,
  theme_id text,
  artwork text,
  growth integer,
  sort_order integer not null,
  is_listed boolean not null
);

create table coin_ledger (
  id bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  amount integer not null,
  reason text not null,
  -- Identifies the event within its reason, so that no event is paid or charged twice.
  reference text not null,
  label jsonb,
  created_at timestamptz not null default now(),
  primary key (user_id, id),
  unique (user_id, reason, reference)
);

create table purchases (
  id bigint generated always as identity (start with 10001) primary key,
  user_id uuid not null references users on delete cascade,
  item_id text not null references shop_items,
  price_coins integer not null,
  -- Null unless the item is goods.
  order_status text check (order_status in ('awaitingAddress', 'processing', 'shipped', 'cancelled')),
  delivery jsonb,
  tracking_number text,
  created_at timestamptz not null default now()
);
create index on purchases (user_id, item_id);
create index on purchases (order_status) where order_status is not null;

create table referrals (
  user_id uuid primary key references users on delete cascade,
  referrer_id uuid references users on delete set null,
  created_at timestamptz not null default now()
);
create index on referrals (referrer_id);

create table offer_uses (
  user_id uuid not null references users on delete cascade,
  offer_id text not null references offers,
  created_at timestamptz not null default now(),
  primary key (user_id, offer_id)
);

create table community_contributions (
  user_id uuid not null references users on delete cascade,
  cycle_id text not null,
  invoice_count integer not null,
  primary key (user_id, cycle_id)
);

create table community_totals (
  cycle_id text primary key,
  invoice_count integer not null
);

create table pets (
  user_id uuid primary key references users on delete cascade,
  growth integer not null check (growth between 0 and 100),
  friendship integer not null,
  last_fed_at timestamptz,
  toy text
);

create table extra_draws (
  month_key text primary key,
  period_id text not null,
  numbers text[] not null,
  prize_coins integer not null,
  drawn_at timestamptz not null default now()
);

create function get_taipei_date(instant timestamptz) returns date language sql immutable as $$
  select (instant at time zone interval '+08:00')::date
$$;

-- A member's invoices with their own store names and categories applied. An invoice without a date is dated by
-- the day of its period that is nearest to the day on which it was saved.
create function get_member_invoices(member_id uuid)
returns table (
  id text, number text, source text, store_name text, category text, date date,
  issue_date date, saved_date date, first_seen_at timestamptz, is_valid boolean
) language sql stable as $$
  select invoices.id, number, source,
    coalesce(preference.record ->> 'storeName', store_name), coalesce(preference.record ->> 'category', category), date,
    coalesce(date, greatest(period_start, least(saved_date, (period_start + interval '2 months')::date - 1))),
    saved_date, first_seen_at, deleted_at is null and not is_void and coalesce(amount > 0, true)
  from invoices
  cross join lateral (
    select get_taipei_date(first_seen_at) as saved_date,
      make_date(left(period_id, 3)::integer + 1911, substr(period_id, 4, 2)::integer, 1) as period_start
  ) as dates
  left join synced_records as preference on preference.user_id = member_id and preference.kind = 'sellerPreferences'
    and preference.id = seller_id and preference.record ->> 'deletedAt' is null
  where invoices.user_id = member_id
$$;
