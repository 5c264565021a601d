/** Lower case with no marks, so that "IŞIK", "ışık" and "isik" are one word. */
export const fold = (text: string) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('ı', 'i');

/** The distinct folded words of a text. */
export const searchWords = (text: string) => [...new Set(fold(text).match(/[\p{L}\p{N}]+/gu))];

export const upperTurkish = (text: string) => text.replaceAll('i', 'İ').toUpperCase();

export const lowerTurkish = (text: string) =>
  text.replaceAll('İ', 'i').replaceAll('I', 'ı').toLowerCase();

const AFTER_ITS_LETTER: Record<string, string> = {
  ç: 'c~',
  ğ: 'g~',
  ı: 'h~',
  ö: 'o~',
  ş: 's~',
  ü: 'u~',
};

/** Compared byte by byte, these keys follow the Turkish alphabet on any phone and database. */
export const sortKey = (text: string) =>
  fold(lowerTurkish(text).replace(/[çğıöşü]/g, (letter) => AFTER_ITS_LETTER[letter] ?? letter));

export function byTurkishName(a: { name: string }, b: { name: string }): number {
  const [left, right] = [sortKey(a.name), sortKey(b.name)];
  return Number(left > right) - Number(left < right);
}
