import { refusalOf } from '@citylife/contract/refusals';
import { rotaRefusals, type Pharmacy } from '@citylife/contract/rota';
import { importRefusals, type Remark } from '@citylife/contract/tableImport';
import { newId } from '../../../platform';
import { lettersAndDigits, pharmacyKey } from '../rules';
import type { PharmacyDetails, RotaRow } from './rows';

const DETAILS = ['neighbourhoodId', 'address', 'phone', 'lat', 'lng'] as const;

const columnOf = (detail: string) => (detail === 'neighbourhoodId' ? 'neighbourhood' : detail);

const agree = (a: string | number | undefined, b: string | number | undefined) =>
  a === undefined ||
  b === undefined ||
  a === b ||
  lettersAndDigits(String(a)) === lettersAndDigits(String(b));

interface Mention {
  /** The first row that gives any of its details. */
  row?: number;
  name: string;
  details: PharmacyDetails;
}

function gatherMentions(rows: RotaRow[]) {
  const mentions = new Map<string, Mention>();
  for (const { row, name, entry } of rows) {
    if (!entry) continue;
    const given = Object.entries(entry.details).filter(([, value]) => value !== undefined);
    const earlier = mentions.get(pharmacyKey(name));
    const details = { ...Object.fromEntries(given), ...earlier?.details };
    const first = earlier?.row ? earlier : { name, row: given.length > 0 ? row : undefined };
    mentions.set(pharmacyKey(name), { ...first, details });
  }
  return mentions;
}

function complete({ name, details, row }: Mention, stored: Pharmacy | undefined) {
  if (stored) return { pharmacy: { ...stored, ...details }, problems: [] };
  if (!row) return { problems: [refusalOf(rotaRefusals.pharmacy_unknown)] };
  const problems = DETAILS.filter((detail) => details[detail] === undefined).map((detail) =>
    refusalOf(rotaRefusals.pharmacy_incomplete, columnOf(detail)),
  );
  const pharmacy = { id: newId(), name, ...details } as Pharmacy;
  return problems.length > 0 ? { problems } : { pharmacy, problems };
}

export interface Match {
  /** As it will be saved. Undefined if there are problems. */
  pharmacy?: Pharmacy;
  stored?: Pharmacy;
  problems: Remark[];
}

/** Matches a list's names to the known pharmacies. Any one row may give a pharmacy's details. */
export function createDirectory(rows: RotaRow[], known: Pharmacy[]) {
  const storedByKey = new Map(known.map((pharmacy) => [pharmacyKey(pharmacy.name), pharmacy]));
  const matches = new Map(
    [...gatherMentions(rows)].map(([key, mention]) => {
      const stored = storedByKey.get(key);
      return [key, { mention, stored, ...complete(mention, stored) }];
    }),
  );

  return {
    pharmacies: [...matches.values()].flatMap(({ pharmacy }) => pharmacy ?? []),

    match(name: string, details: PharmacyDetails): Match {
      const match = matches.get(pharmacyKey(name));
      if (!match) return { problems: [refusalOf(rotaRefusals.pharmacy_unknown)] };
      const { row = 0, details: settled } = match.mention;
      const problems = DETAILS.filter((detail) => !agree(details[detail], settled[detail])).map(
        (detail) => refusalOf(importRefusals.row_repeated, columnOf(detail), { row }),
      );
      return problems.length > 0 ? { problems } : match;
    },
  };
}
