import { prepared } from './prepared';
import type { Store, Tx } from './types';

const raise = prepared<{ name: string }>()(({ query }, slot) =>
  query
    .insertInto('counters')
    .values({ name: slot('name'), value: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })),
    )
    .returning('value'),
);

const read = prepared<{ name: string }>()(({ query }, slot) =>
  query.selectFrom('counters').select('value').where('name', '=', slot('name')),
);

/** The next number of a named sequence. Its order is commit order, so it makes a stable cursor. */
export const nextSeq = async (tx: Tx, name: string) => (await raise(tx, { name }))[0]?.value ?? 0;

export const lastSeq = async (store: Store, name: string) =>
  (await read(store, { name }))[0]?.value ?? 0;
