import { sql, type Kysely } from 'kysely';
import { RELAY_TABLE } from '../relay';
import type { Store, Tx } from './types';

// Copying every table, whichever there are. Search indexes are left out: inserts rebuild them.

export type Row = Record<string, string | number | null>;

const ROWS_A_CHUNK = 500;
// Both engines take at least this many parameters in a statement.
const MAX_PARAMETERS = 30_000;

const TABLES_WITH_PARENTS = {
  sqlite: `select t.name, k."table" as parent
    from pragma_table_list t left join pragma_foreign_key_list(t.name) k
    where t.schema = 'main' and t.type = 'table' order by t.name`,
  postgres: `select t.relname as name, p.relname as parent
    from pg_class t
    left join pg_constraint k on k.conrelid = t.oid and k.contype = 'f'
    left join pg_class p on p.oid = k.confrelid
    where t.relkind = 'r' and t.relnamespace = to_regnamespace(quote_ident(current_schema()))
    order by t.relname`,
};

const anyTable = ({ query }: Store) => query as unknown as Kysely<Record<string, Row>>;

/** The town's tables, each after those that it refers to. */
export async function listTables({ engine, query }: Store) {
  const { rows } = await sql
    .raw<{ name: string; parent: string | null }>(TABLES_WITH_PARENTS[engine])
    .execute(query);
  const ordered = new Set<string>();
  function add(table: string, children: string[]) {
    if (ordered.has(table)) return;
    if (children.includes(table)) throw new Error(`Foreign keys lead from ${table} back to it`);
    for (const { name, parent } of rows) {
      if (name === table && parent) add(parent, [...children, table]);
    }
    ordered.add(table);
  }
  for (const { name } of rows) {
    if (!/^(sqlite|kysely)_/.test(name) && name !== RELAY_TABLE) add(name, []);
  }
  return [...ordered];
}

export async function hasRows(store: Store) {
  for (const table of await listTables(store)) {
    const row = await anyTable(store).selectFrom(table).selectAll().limit(1).executeTakeFirst();
    if (row) return true;
  }
  return false;
}

/** Lets this transaction wait on slow files for as long as they take. */
export async function allowPauses({ engine, query }: Store) {
  if (engine === 'postgres') {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(query);
  }
}

/** Everything that `read` sees is from one moment. It does not hold up writers. */
export function inSnapshot<Result>(
  { engine, query }: Store,
  read: (snapshot: Store) => Promise<Result>,
) {
  const transaction =
    engine === 'postgres'
      ? query.transaction().setIsolationLevel('repeatable read')
      : query.transaction();
  return transaction.execute(async (connection) => {
    const snapshot = { engine, query: connection };
    await allowPauses(snapshot);
    return read(snapshot);
  });
}

/** A table's rows in chunks. Read one table at a time, inside `inSnapshot`. */
export async function* readTable(snapshot: Store, table: string): AsyncGenerator<Row[]> {
  const all = anyTable(snapshot).selectFrom(table).selectAll();
  if (snapshot.engine === 'sqlite') {
    const chunk: Row[] = [];
    for await (const row of all.stream())
      if (chunk.push(row) === ROWS_A_CHUNK) yield chunk.splice(0);
    if (chunk.length > 0) yield chunk;
    return;
  }
  const { query } = snapshot;
  await sql`declare copied no scroll cursor for select * from ${sql.table(table)}`.execute(query);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_A_CHUNK)} from copied`.execute(query);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(query);
}

export async function insertRows(tx: Tx, table: string, rows: Row[]) {
  const atOnce = Math.floor(MAX_PARAMETERS / Object.keys(rows[0] ?? {}).length);
  for (let from = 0; from < rows.length; from += atOnce) {
    await anyTable(tx)
      .insertInto(table)
      .values(rows.slice(from, from + atOnce))
      .execute();
  }
}

/** Without statistics, the first queries on freshly filled tables are planned blindly. */
export async function analyse(store: Store) {
  if (store.engine !== 'postgres') return;
  for (const table of await listTables(store)) {
    await sql`analyze ${sql.table(table)}`.execute(store.query);
  }
}
