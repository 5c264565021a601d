import type { Neighbourhood } from '@citylife/contract/town';
import { fold } from '@citylife/contract/turkish';

const NAME_THEN_SUFFIX = /^(.+?)\s+(?:mahalles[iıİ]|mah|mh)(?:$|[\s.,]+)(.*)$/iu;

/** Parts "Fatih Mah. Okul Sok. 3" into "Fatih" and "Okul Sok. 3". Undefined if it has no "Mah.". */
export function splitNeighbourhood(text: string) {
  const [, name, rest = ''] = NAME_THEN_SUFFIX.exec(text) ?? [];
  return name ? { name, rest } : undefined;
}

/** The same for "YAVUZ SELİM MH." and "Yavuzselim". */
export const neighbourhoodKey = (name: string) =>
  fold(name)
    .replace(/\s(mahallesi|mah|mh)\.?$/, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Finds a neighbourhood however its name is typed. */
export function neighbourhoodFinder(neighbourhoods: Neighbourhood[]) {
  const byKey = new Map(neighbourhoods.map((known) => [neighbourhoodKey(known.name), known]));
  return (name: string) => {
    const key = neighbourhoodKey(name);
    // An address has "Yeni Mah." for Yenimahalle.
    return byKey.get(key) ?? byKey.get(`${key}mahalle`);
  };
}
