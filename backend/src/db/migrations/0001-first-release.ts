import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table kitchen_lock (
    id integer primary key check (id = 1),
    last_seq bigint not null,
    setup_code text
  )`,
  `insert into kitchen_lock (id, last_seq) values (1, 0)`,

  `create table kitchens (
    id text primary key,
    name text not null,
    currency text not null,
    time_zone text not null,
    created_at bigint not null
  )`,

  `create table staff (
    id text primary key,
    kitchen_id text not null references kitchens (id),
    position integer not null,
    name text not null,
    name_key text not null,
    role text not null check (role in ('counter', 'station', 'pickup', 'admin')),
    pin_hash text not null,
    active integer not null,
    failed_attempts integer not null,
    locked_until bigint,
    created_at bigint not null
  )`,
  `create unique index staff_active_name on staff (name_key) where active = 1`,

  `create table sessions (
    id text primary key,
    staff_id text not null references staff (id),
    token_hash text not null unique,
    device_key_hash text not null unique,
    device_label text not null,
    started_at bigint not null,
    revoked integer not null,
    revoked_seq bigint
  )`,
  `create index sessions_revoked_seq on sessions (revoked_seq)`,

  `create table stranger_guesses (
    staff_id text not null references staff (id),
    at bigint not null
  )`,

  `create table stations (
    id text primary key,
    kitchen_id text not null references kitchens (id),
    position integer not null,
    name text not null,
    sort integer not null,
    archived integer not null
  )`,

  `create table menu_items (
    id text primary key,
    kitchen_id text not null references kitchens (id),
    position integer not null,
    name text not null,
    price_cents bigint not null check (price_cents >= 0),
    station_id text not null references stations (id),
    archived integer not null
  )`,

  `create table days (
    id text primary key,
    kitchen_id text not null references kitchens (id),
    position integer not null,
    business_date text not null,
    status text not null check (status in ('open', 'closed')),
    opened_at bigint not null,
    closed_at bigint,
    opened_by text not null references staff (id),
    orders integer not null,
    items_sold bigint not null,
    paid_cents bigint not null,
    owed_cents bigint not null
  )`,
  `create unique index days_one_open on days (kitchen_id) where status = 'open'`,

  `create table day_items (
    id text primary key,
    day_id text not null references days (id),
    menu_item_id text not null references menu_items (id),
    position integer not null,
    name text not null,
    price_cents bigint not null,
    station_id text not null references stations (id),
    start_qty bigint not null,
    restocked bigint not null,
    wasted bigint not null,
    sold bigint not null check (sold >= 0),
    sold_out integer not null,
    unique (day_id, menu_item_id),
    constraint left_is_not_negative check (start_qty + restocked - wasted - sold >= 0)
  )`,

  // Only restocks and waste are ever looked up by id, so a sale pays for no index here.
  `create table stock_events (
    id text not null,
    day_item_id text not null references day_items (id),
    kind text not null check (
      kind = 'sale' or kind = 'return' or kind = 'start' or kind = 'restock' or kind = 'waste'
    ),
    qty integer not null check (qty >= 0),
    reason text,
    staff_id text not null references staff (id),
    at bigint not null
  )`,
  `create unique index stock_events_by_hand on stock_events (id)
    where kind in ('restock', 'waste')`,

  `create table orders (
    id text primary key,
    day_id text not null references days (id),
    number integer not null,
    track_token text not null unique,
    label text,
    status text not null,
    payment text not null check (payment in ('paid', 'to_be_paid')),
    total_cents bigint not null,
    created_by text not null references staff (id),
    created_at bigint not null,
    first_pickup_at bigint,
    completed_at bigint,
    version integer not null,
    request_digest text not null,
    unique (day_id, number)
  )`,

  `create table order_lines (
    id text not null,
    order_id text not null references orders (id),
    day_id text not null,
    order_number integer not null,
    position integer not null,
    day_item_id text not null references day_items (id),
    qty integer not null check (qty between 1 and 50),
    unit_cents bigint not null,
    station_id text not null references stations (id),
    primary key (day_id, order_number, position)
  )`,

  `create table order_parts (
    id text not null,
    order_id text not null references orders (id),
    day_id text not null,
    order_number integer not null,
    position integer not null,
    station_id text not null references stations (id),
    collected_at bigint,
    collected_by text references staff (id),
    lines_version integer not null,
    primary key (day_id, order_number, position)
  )`,

  `create table live_events (
    seq bigint primary key,
    type text not null,
    order_id text,
    json text not null
  )`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
