import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Engine, Store } from './types';

class Slot {
  constructor(readonly name: string) {}
}

type Slots<Values> = <Name extends keyof Values & string>(name: Name) => RawBuilder<Values[Name]>;

/** A query for a hot path: Kysely builds its SQL once, and each run only fills in the values. */
export const prepared =
  <Values extends Record<string, unknown>>() =>
  <Row>(build: (store: Store, slot: Slots<Values>) => Compilable<Row>) => {
    const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
    const slot = ((name) => sql.val<unknown>(new Slot(name))) as Slots<Values>;
    return async (store: Store, values: Values) => {
      const template = (compiled[store.engine] ??= build(store, slot).compile());
      const parameters = template.parameters.map((parameter) =>
        parameter instanceof Slot ? values[parameter.name] : parameter,
      );
      const rows = store.runNow?.(template.sql, parameters) as Row[] | undefined;
      return rows ?? (await store.query.executeQuery<Row>({ ...template, parameters })).rows;
    };
  };
