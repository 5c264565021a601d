import { isDeepStrictEqual } from 'node:util';
import { HALF_POSITION, isWholePosition } from '@citylife/contract/places';
import { failsWith, refusalOf } from '@citylife/contract/refusals';
import { importRefusals, type ImportedRow } from '@citylife/contract/tableImport';
import type { Neighbourhood } from '@citylife/contract/town';
import {
  MAX_NEIGHBOURHOODS,
  neighbourhoodName,
  townSetupRefusals,
} from '@citylife/contract/townSetup';
import { fold } from '@citylife/contract/turkish';
import { z } from 'zod';
import { newId, refused, type Store } from '../../platform';
import {
  outcomeOf,
  POSITION_CELLS,
  POSITION_HEADINGS,
  readCells,
  readTable,
  refusedRow,
  type ImportPlan,
  type TableForm,
} from '../tableImport';
import {
  listNeighbourhoods,
  neighbourhoodFinder,
  neighbourhoodKey,
  saveNeighbourhoods,
  splitNeighbourhood,
} from '../town';

const FORM: TableForm<'name' | 'lat' | 'lng'> = {
  headings: {
    name: /^(name|ad|adi|isim|neighbou?rhood(s|name)?|mahalle(ler)?(koy)?(adi|ismi)?)$/,
    ...POSITION_HEADINGS,
  },
  required: ['name'],
  example: 'Mahalle, Enlem, Boylam',
  bareOrder: ['name', 'lat', 'lng'],
};

// Nothing deletes a neighbourhood, so a list's title or total must not become one.
const TITLE_OR_TOTAL = /\b(mahalleleri?|liste|listesi|toplam|total)\b/;

const rowSchema = z
  .object({
    name: neighbourhoodName
      .refine(
        (name) => !TITLE_OR_TOTAL.test(fold(name)),
        failsWith(townSetupRefusals.not_a_neighbourhood),
      )
      .overwrite((name) => {
        const parts = splitNeighbourhood(name);
        return parts?.rest === '' ? parts.name : name;
      }),
    ...POSITION_CELLS,
  })
  .refine(isWholePosition, HALF_POSITION);

export function assertRoomFor(neighbourhoods: number) {
  if (neighbourhoods <= MAX_NEIGHBOURHOODS) return;
  throw refused(townSetupRefusals.too_many_neighbourhoods, null, { limit: MAX_NEIGHBOURHOODS });
}

/** Adds new names and moves known ones. A known one keeps its spelling, and none is deleted. */
export async function planNeighbourhoods(store: Store, text: string): Promise<ImportPlan> {
  const { rows, ignoredColumns } = readTable(text, FORM);
  const known = await listNeighbourhoods(store);
  const findKnown = neighbourhoodFinder(known);
  const planned = new Map<string, { row: number; neighbourhood: Neighbourhood }>();

  const reported = rows.map((tableRow): ImportedRow => {
    const { row } = tableRow;
    const { values, problems } = readCells(rowSchema, tableRow);
    if (!values) return refusedRow(row, tableRow.cells.name, problems);
    const stored = findKnown(values.name);
    const key = neighbourhoodKey(stored?.name ?? values.name);
    const earlier = planned.get(key);
    const before = earlier?.neighbourhood ?? stored;
    const neighbourhood = {
      id: before?.id ?? newId(),
      name: before?.name ?? values.name,
      lat: values.lat ?? before?.lat ?? null,
      lng: values.lng ?? before?.lng ?? null,
    };
    if (earlier && !isDeepStrictEqual(earlier.neighbourhood, neighbourhood)) {
      const repeated = refusalOf(importRefusals.row_repeated, null, { row: earlier.row });
      return refusedRow(row, values.name, [repeated]);
    }
    planned.set(key, earlier ?? { row, neighbourhood });
    const { name, lat, lng } = neighbourhood;
    const details = lat === null ? [] : [`${lat}, ${lng}`];
    return { row, name, details, outcome: outcomeOf(before, neighbourhood), problems, notices: [] };
  });

  const neighbourhoods = [...planned.values()].map(({ neighbourhood }) => neighbourhood);
  assertRoomFor(new Set([...known, ...neighbourhoods].map(({ id }) => id)).size);
  return {
    report: { rows: reported, ignoredColumns },
    save: (tx) => saveNeighbourhoods(tx, neighbourhoods),
  };
}
