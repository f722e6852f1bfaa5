-- Up Migration
create table media_files (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  mime_type text not null,
  content bytea not null,
  content_hash bytea not null,
  expires_at timestamptz not null,
  unique (user_id, content_hash)
);
create index on media_files (expires_at);
-- PNG and XLSX files are already compressed.
alter table media_files alter content set storage external;
