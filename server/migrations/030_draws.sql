-- Up Migration
create table draws (
  id text collate "C" primary key,
  draw_date date not null,
  special text not null,
  grand text not null,
  first text[] not null,
  extra_sixth text[] not null,
  claim_start date not null,
  claim_end date not null
);
