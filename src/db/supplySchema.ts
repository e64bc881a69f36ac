/** Deletes the checkpoints that include a day on or after `dateColumn` of a changed row. */
const createInvalidationTriggers = (table: string, dateColumn: string) =>
  Object.entries({
    insert: `new.${dateColumn}`,
    update: `min(old.${dateColumn}, new.${dateColumn})`,
    delete: `old.${dateColumn}`,
  }).map(
    ([event, firstDate]) => `create trigger ${table}_${event}_stock after ${event} on ${table}
      begin delete from stockCheckpoints where untilDate > ${firstDate}; end`,
  );

export const SUPPLY_STATEMENTS = [
  `create table combinations (
    id text primary key,
    amount integer not null check (amount > 0),
    parts text not null check (json_array_length(parts) > 0),
    startDate text not null,
    endDate text check (endDate >= date(startDate, '-1 day')),
    createdAt text not null
  ) strict`,
  `create index combinationsByEnd on combinations (coalesce(endDate, '9999'))`,

  `create table stockEntries (
    id text primary key,
    kind text not null check (kind in ('count', 'refill')),
    strength integer check (strength > 0),
    tabletCount integer not null check (tabletCount >= 0),
    doseTiming text check ((doseTiming is null) = (kind = 'refill')),
    createdAt text not null
  ) strict`,
  `create index stockEntriesByKind on stockEntries (kind, strength, tabletCount)`,
  `create index stockEntriesByStrength on stockEntries (strength)`,

  `create table pillBoxDays (
    date text primary key,
    amount integer not null check (amount >= 0),
    drug text not null,
    unit text not null check (unit in ('tablet', 'mg')),
    strength integer check (strength > 0),
    parts text
  ) strict, without rowid`,

  // A cache of the use since each count. `saveChange` and the triggers below keep it current.
  `create table stockCheckpoints (
    untilDate text not null,
    countId text not null,
    medicineKey text not null,
    usedCount integer not null,
    unknownDate text,
    primary key (untilDate, countId)
  ) strict, without rowid`,
  ...createInvalidationTriggers('overrides', 'date'),
  ...createInvalidationTriggers('pauses', 'startDate'),
  ...createInvalidationTriggers('schedules', 'startDate'),
  // A combination also applies to days before its `startDate`.
  ...['insert', 'update', 'delete'].map(
    (event) => `create trigger combinations_${event}_stock after ${event} on combinations
      begin delete from stockCheckpoints; end`,
  ),
  `create trigger stockEntries_delete_stock after delete on stockEntries when old.kind = 'count'
    begin delete from stockCheckpoints where countId = old.id; end`,
];
