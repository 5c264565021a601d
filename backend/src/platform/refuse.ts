import {
  commonRefusals,
  refusalOf,
  type Refusal,
  type RefusalKind,
  type RefusalValues,
} from '@citylife/contract/refusals';

/** A request that is turned down. Thrown inside a write, it rolls that write back. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
  ) {
    super(refusal.error);
  }
}

export const refused = (kind: RefusalKind, field: string | null = null, values?: RefusalValues) =>
  new Refused(kind.status, refusalOf(kind, field, values));

export function found<Value>(value: Value | null | undefined | false): Value {
  if (!value) throw refused(commonRefusals.not_found);
  return value;
}

export function allowIf(allowed: boolean): asserts allowed {
  if (!allowed) throw refused(commonRefusals.forbidden);
}
