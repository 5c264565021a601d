import { line, phoneNumber } from '@citylife/contract/fields';
import { HALF_POSITION, isWholePosition } from '@citylife/contract/places';
import { failsWith, refusalOf, type RefusalKind } from '@citylife/contract/refusals';
import {
  dutyDate,
  pharmacyInputSchema,
  ROTA_LIMITS,
  rotaRefusals,
  type Pharmacy,
} from '@citylife/contract/rota';
import type { Remark } from '@citylife/contract/tableImport';
import type { Neighbourhood } from '@citylife/contract/town';
import { z } from 'zod';
import { refused } from '../../../platform';
import {
  POSITION_CELLS,
  POSITION_HEADINGS,
  readCells,
  readTable,
  type TableRow,
} from '../../tableImport';
import { neighbourhoodFinder, splitNeighbourhood } from '../../town';
import { looksMonthFirst, parseDate, parseHours, parseTime } from './cells';

const HEADINGS = {
  date: /^((duty)?date|(nobet)?tarihi?)$/,
  name: /^(name|pharmacy(name)?|ad|adi|isim|(nobetci)?eczane(nin)?(adi|ismi)?)$/,
  neighbourhood: /^(neighbou?rhood|mahalle(si|adi)?)$/,
  address: /^(address|(eczane|acik)?adresi?)$/,
  phone: /^((tele)?phone(number)?|(eczane)?tel(efonu?)?(no|numarasi)?)$/,
  ...POSITION_HEADINGS,
  opensAt: /^(opens(at)?|start|(nobet)?(baslangic|baslama|acilis)i?(saati)?)$/,
  closesAt: /^(closes(at)?|end|(nobet)?(bitis|kapanis)i?(saati)?)$/,
  hours: /^(hours|(nobet|calisma)?saat(i|ler|leri)?)$/,
  note: /^(notes?|not(lar)?|aciklama(lar)?)$/,
};

const parsedCell = <Value>(parse: (cell: string) => Value | undefined, fault: RefusalKind) =>
  z
    .string()
    .refine((cell) => parse(cell) !== undefined, failsWith(fault))
    .transform((cell) => parse(cell) as Value);

const timeCell = parsedCell(parseTime, rotaRefusals.bad_duty_time).optional();

const rowSchema = z
  .object({
    date: parsedCell(parseDate, rotaRefusals.bad_duty_date).pipe(dutyDate),
    name: pharmacyInputSchema.shape.name,
    neighbourhood: z.string().optional(),
    address: pharmacyInputSchema.shape.address.optional(),
    phone: phoneNumber.optional(),
    ...POSITION_CELLS,
    opensAt: timeCell,
    closesAt: timeCell,
    hours: parsedCell(parseHours, rotaRefusals.bad_duty_hours).optional(),
    note: line(0, ROTA_LIMITS.note).optional(),
  })
  .refine(isWholePosition, HALF_POSITION);

export type PharmacyDetails = Partial<Omit<Pharmacy, 'id' | 'name'>>;

/** What one row says. What it leaves empty is undefined. */
export interface RotaEntry {
  date: string;
  details: PharmacyDetails;
  opensAt?: string;
  closesAt?: string;
  note?: string;
}

export interface RotaRow {
  row: number;
  name: string;
  /** Undefined if it could not be read. */
  entry?: RotaEntry;
  problems: Remark[];
}

type FindNeighbourhood = ReturnType<typeof neighbourhoodFinder>;

function readRow(tableRow: TableRow<keyof typeof HEADINGS>, find: FindNeighbourhood): RotaRow {
  const { row, cells } = tableRow;
  const { values, problems } = readCells(rowSchema, tableRow);
  if (!values) return { row, name: cells.name ?? '', problems };
  const { date, name, phone, lat, lng, hours, note } = values;

  // Real lists have no neighbourhood column, but begin each address with "… Mah.".
  const prefix = splitNeighbourhood(values.address ?? '');
  const named = values.neighbourhood ?? prefix?.name;
  const neighbourhoodId = named && find(named)?.id;
  if (named && !neighbourhoodId) {
    const unknown = refusalOf(rotaRefusals.neighbourhood_not_in_town, null, { name: named });
    return { row, name, problems: [unknown] };
  }
  const repeatsIt = prefix?.rest && find(prefix.name)?.id === neighbourhoodId;
  const address = repeatsIt ? prefix.rest : values.address;

  const entry = {
    date,
    details: { neighbourhoodId, address, phone, lat, lng },
    opensAt: values.opensAt ?? hours?.opensAt,
    closesAt: values.closesAt ?? hours?.closesAt,
    note,
  };
  return { row, name, entry, problems };
}

export function readRota(text: string, neighbourhoods: Neighbourhood[]) {
  const { rows, ignoredColumns } = readTable(text, {
    headings: HEADINGS,
    required: ['date', 'name'],
    example: 'Tarih, Eczane, Adres, Telefon, Enlem, Boylam, Başlangıç, Bitiş, Not',
  });
  if (looksMonthFirst(rows.map(({ cells }) => cells.date ?? ''))) {
    throw refused(rotaRefusals.dates_month_first, 'source');
  }
  const find = neighbourhoodFinder(neighbourhoods);
  return { rows: rows.map((row) => readRow(row, find)), ignoredColumns };
}
