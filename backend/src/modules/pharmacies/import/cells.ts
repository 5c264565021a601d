import { fold } from '@citylife/contract/turkish';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';

dayjs.extend(customParseFormat);

const MONTHS = [
  /\b(ocak|oca|january|jan)\b/,
  /\b(subat|sub|february|feb)\b/,
  /\b(mart|mar|march)\b/,
  /\b(nisan|nis|april|apr)\b/,
  /\b(mayis|may)\b/,
  /\b(haziran|haz|june|jun)\b/,
  /\b(temmuz|tem|july|jul)\b/,
  /\b(agustos|agu|august|aug)\b/,
  /\b(eylul|eyl|september|sep)\b/,
  /\b(ekim|eki|october|oct)\b/,
  /\b(kasim|kas|november|nov)\b/,
  /\b(aralik|ara|december|dec)\b/,
];
const WEEKDAY =
  /\b(pazartesi|sali|carsamba|persembe|cuma|cumartesi|pazar|pzt|sal|car|per|cum|cmt|paz|[a-z]+day)\b/;
// A spreadsheet's dates carry a time. Any other than midnight says something, and is refused.
const MIDNIGHT = /[t ]0?0:00(:00(\.0+)?)?z?$/;

/** YYYY-MM-DD for a date that has its day or its year first, or undefined. */
export function parseDate(cell: string) {
  const bare = fold(cell).replace(MIDNIGHT, '').replace(WEEKDAY, '');
  // "Feb 3" would otherwise become the second of March.
  if (/^\D*[a-z]/.test(bare)) return undefined;
  const numeric = MONTHS.reduce((text, month, index) => text.replace(month, `${index + 1}`), bare);
  const parts = numeric.split(/[\s.,/()-]+/).filter(Boolean);
  const padded = parts.map((part) => part.padStart(2, '0')).join(' ');
  const date = dayjs(padded, ['DD MM YYYY', 'YYYY MM DD', 'DD MM YY'], true);
  return date.isValid() ? date.format('YYYY-MM-DD') : undefined;
}

/** True of 1/5/2027, 1/6/2027, 1/7/2027: read with the day first, they would be months apart. */
export function looksMonthFirst(cells: string[]) {
  const dates = cells.filter((cell) => /^\d\d?\//.test(cell)).map((cell) => cell.split('/'));
  const distinct = (part: number) => new Set(dates.map((date) => Number(date[part]))).size;
  return distinct(0) === 1 && distinct(1) > 1;
}

export const formatDate = (date: string) => date.split('-').reverse().join('.');

/** HH:mm for "8.30", "08:30:00", "24:00" or "6:00 PM", or undefined. */
export function parseTime(cell: string) {
  const [, hour = '', minute, half] =
    /^(\d\d?)[:.,]([0-5]\d)(?::00)?\s*([ap]m)?$/i.exec(cell) ?? [];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  if (!minute || Number(hour) > (half ? 12 : 24) || (hours === 24 && minute !== '00')) return;
  return `${String(hours % 24).padStart(2, '0')}:${minute}`;
}

/** Reads "08:30-08:30". */
export function parseHours(cell: string) {
  const [opensAt, closesAt, ...more] = cell.split(/\s*[-–—/]\s*/).map(parseTime);
  return opensAt && closesAt && more.length === 0 ? { opensAt, closesAt } : undefined;
}

// "23:00", "23.00", "saat 23" and "23'e kadar", but not a date's "14.01.2027".
const HOUR_IN_TEXT =
  /(?<![\d.:])(?:(\d\d?[:.]\d\d)(?![.:]?\d)|(?<=saat )(\d\d?)\b|(\d\d?)(?=['’]?y?[ae] (?:kadar|dek)))/g;

/** The times of day that a note names, in its order. */
export const timesIn = (note: string) =>
  [
    ...fold(note)
      .replace(/gece ?yarisi|midnight/g, ' 24:00 ')
      .matchAll(HOUR_IN_TEXT),
  ].flatMap(([text, withMinutes]) => parseTime(withMinutes ?? `${text}:00`) ?? []);
