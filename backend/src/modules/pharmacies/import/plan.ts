import type { Duty } from '@citylife/contract/duty';
import { formatPhone } from '@citylife/contract/phone';
import { refusalOf } from '@citylife/contract/refusals';
import {
  ROTA_LIMITS,
  rotaRefusals,
  type ClosingTimes,
  type Pharmacy,
} from '@citylife/contract/rota';
import { importRefusals, type ImportedRow, type Remark } from '@citylife/contract/tableImport';
import type { Neighbourhood, Town } from '@citylife/contract/town';
import { newId, type Store } from '../../../platform';
import { outcomeOf, refusedRow, type ImportPlan } from '../../tableImport';
import { listNeighbourhoods, readTown } from '../../town';
import { listDuties, listPharmacies, saveDuties, savePharmacies, toDutyRow } from '../repository';
import { assertRoomFor } from '../rules';
import type { DutyRow } from '../tables';
import { formatDate, timesIn } from './cells';
import { createDirectory } from './directory';
import { readRota, type RotaEntry, type RotaRow } from './rows';

/** One date's duties as the import would leave them, by pharmacy. `row` marks those in the list. */
type Day = Map<string, { duty: DutyRow; name: string; row?: number }>;

function groupByDay(duties: Duty[]) {
  const days = new Map<string, Day>();
  const dayOf = (date: string) => days.get(date) ?? (days.set(date, new Map()).get(date) as Day);
  for (const duty of duties) {
    dayOf(duty.date).set(duty.pharmacyId, { duty: toDutyRow(duty), name: duty.name });
  }
  return dayOf;
}

/** An empty cell changes nothing in a stored duty, and gives a new one the town's usual hours. */
const dutyFor = (
  entry: RotaEntry,
  pharmacyId: string,
  before: DutyRow | undefined,
  town: Town,
) => ({
  id: before?.id ?? newId(),
  date: entry.date,
  pharmacyId,
  opensAt: entry.opensAt ?? before?.opensAt ?? town.dutyOpensAt,
  closesAt: entry.closesAt ?? before?.closesAt ?? town.dutyClosesAt,
  note: entry.note ?? before?.note ?? '',
});

/** Asks about a note such as "23:00’e kadar", unless the row or an earlier import has settled it. */
function questionOf({ note = '', closesAt }: RotaEntry, duty: DutyRow, before?: DutyRow) {
  const times = timesIn(note);
  const time = times.at(-1);
  const wasSettled = before?.note === note && before.closesAt === duty.closesAt;
  if (!time || wasSettled || (closesAt && times.includes(closesAt))) return undefined;
  return { ...refusalOf(rotaRefusals.closing_unconfirmed, 'note', { time }), cell: note };
}

const describe = (duty: DutyRow, pharmacy: Pharmacy, neighbourhoods: Neighbourhood[]) =>
  [
    formatDate(duty.date),
    `${duty.opensAt}–${duty.closesAt}`,
    neighbourhoods.find(({ id }) => id === pharmacy.neighbourhoodId)?.name ?? '',
    pharmacy.address,
    formatPhone(pharmacy.phone),
    duty.note,
  ].filter(Boolean);

/** A corrected list does not remove the pharmacy that it replaces, so the editor must hear of it. */
function keptOn(day: Day): Remark[] {
  const names = [...day.values()].flatMap(({ row, name }) => (row ? [] : name)).join(', ');
  return names ? [refusalOf(rotaRefusals.duty_kept, null, { names })] : [];
}

/** Adds and updates duties by date and pharmacy, and pharmacies by name. Nothing is deleted. */
export async function planRota(
  store: Store,
  text: string,
  closingTimes: ClosingTimes = [],
): Promise<ImportPlan> {
  const [town, neighbourhoods] = [await readTown(store), await listNeighbourhoods(store)];
  const { rows, ignoredColumns } = readRota(text, neighbourhoods);
  const known = await listPharmacies(store);
  const directory = createDirectory(rows, known);
  assertRoomFor(new Set([...known, ...directory.pharmacies].map(({ id }) => id)).size);
  const dates = rows.flatMap(({ entry }) => entry?.date ?? []).sort();
  const dayOf = groupByDay(await listDuties(store, dates[0] ?? '', dates.at(-1)));
  const confirmed = new Map(closingTimes.map(({ row, closesAt }) => [row, closesAt]));
  const changed: DutyRow[] = [];

  function planRow({ row, name, entry, problems: unread }: RotaRow): ImportedRow {
    if (!entry) return refusedRow(row, name, unread);
    const { pharmacy, stored, problems } = directory.match(name, entry.details);
    if (!pharmacy) return refusedRow(row, name, problems);

    const day = dayOf(entry.date);
    const before = day.get(pharmacy.id);
    const closesAt = confirmed.get(row) ?? entry.closesAt;
    const duty = dutyFor({ ...entry, closesAt }, pharmacy.id, before?.duty, town);
    const change = outcomeOf(before?.duty, duty);
    const details = describe(duty, pharmacy, neighbourhoods);
    const refuse = (problem: Remark) => ({ ...refusedRow(row, pharmacy.name, [problem]), details });
    if (before?.row && change !== 'unchanged') {
      return refuse(refusalOf(importRefusals.row_repeated, null, { row: before.row }));
    }
    if (!before && day.size >= ROTA_LIMITS.dutiesADay) {
      const limit = ROTA_LIMITS.dutiesADay;
      return refuse(refusalOf(rotaRefusals.too_many_duties, null, { limit }));
    }
    day.set(pharmacy.id, { duty, name: pharmacy.name, row: before?.row ?? row });
    const question = !confirmed.has(row) && questionOf(entry, duty, before?.duty);
    if (question) return refuse(question);

    if (change !== 'unchanged') changed.push(duty);
    const hasMoved = outcomeOf(stored, pharmacy) === 'updated';
    const outcome = change === 'unchanged' && hasMoved ? 'updated' : change;
    return { row, name: pharmacy.name, details, outcome, problems: [], notices: [] };
  }

  const reported = rows.map(planRow).map((planned, index) => {
    const date = rows[index]?.entry?.date;
    return date && planned.outcome === 'added'
      ? { ...planned, notices: keptOn(dayOf(date)) }
      : planned;
  });
  return {
    report: { rows: reported, ignoredColumns },
    async save(tx) {
      await savePharmacies(tx, directory.pharmacies);
      await saveDuties(tx, changed);
    },
  };
}
