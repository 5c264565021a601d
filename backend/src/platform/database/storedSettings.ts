import type { Store, Tx } from './types';

export async function readSetting({ query }: Store, name: string) {
  const row = await query
    .selectFrom('settings')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeSetting({ query }: Tx, name: string, value: string) {
  await query
    .insertInto('settings')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** The stored value, which is `initial` if there was none. */
export async function settleSetting(tx: Tx, name: string, initial: string) {
  const stored = await readSetting(tx, name);
  if (stored === undefined) await writeSetting(tx, name, initial);
  return stored ?? initial;
}
