import { z } from 'zod';
import { line } from './fields';
import { defineRefusals, failsWith } from './refusals';

export const LISTING_SECTIONS = ['secondhand', 'job', 'realestate', 'vehicle'] as const;
export type ListingSection = (typeof LISTING_SECTIONS)[number];

export const LISTING_CATEGORIES = {
  secondhand: [
    'electronics',
    'furniture',
    'clothing',
    'appliances',
    'children',
    'garden',
    'hobby',
    'other',
  ],
  job: ['full_time', 'part_time', 'seasonal', 'daily'],
  realestate: ['flat', 'house', 'land', 'commercial'],
  vehicle: ['car', 'motorcycle', 'van', 'tractor', 'other'],
} as const satisfies Record<ListingSection, readonly string[]>;

/** Kinds of work and of vehicle are open-ended, so those sections also take other words. */
export const takesCategory = (section: ListingSection, category: string) =>
  section === 'job' ||
  section === 'vehicle' ||
  LISTING_CATEGORIES[section].some((known) => known === category);

export const CONDITIONS = ['new', 'like_new', 'good', 'used', 'for_parts'] as const;
export const DEAL_TYPES = ['sale', 'rent'] as const;
export const MODEL_YEARS = { first: 1900, last: 2100 };
export const MAX_M2 = 100_000_000;
export const MAX_KM = 5_000_000;

export const attrRefusals = defineRefusals({
  bad_rooms: [400, 'Write the rooms like 3+1'],
});

/** "3+1" is three rooms and a living room. A URL turns an unescaped "+" into a space. */
export function parseRooms(written: string | number) {
  const [, rooms, livingRooms] =
    /^([1-9]\d?)(?:(?: ?\+ ?| )(\d))?$/.exec(String(written).trim()) ?? [];
  if (!rooms) return null;
  return { rooms: Number(rooms), livingRooms: livingRooms ? Number(livingRooms) : null };
}

export const roomsField = z
  .union([z.number(), z.string().overwrite((text) => text.trim().replace(/ ?\+ ?| /, '+'))])
  .refine(parseRooms, failsWith(attrRefusals.bad_rooms));

export const modelYear = z.int().min(MODEL_YEARS.first).max(MODEL_YEARS.last);
export const makeField = line(1, 40);

export const attrsSchema = z
  .object({
    dealType: z.enum(DEAL_TYPES),
    rooms: roomsField,
    m2: z.number().min(1).max(MAX_M2),
    make: makeField,
    year: modelYear,
    km: z.int().min(0).max(MAX_KM),
    condition: z.enum(CONDITIONS),
  })
  .partial();
export type ListingAttrs = z.infer<typeof attrsSchema>;
export type AttrName = keyof ListingAttrs;

const SECTION_ATTRS: Record<ListingSection, AttrName[]> = {
  secondhand: ['condition'],
  job: [],
  realestate: ['dealType', 'rooms', 'm2'],
  vehicle: ['dealType', 'make', 'year', 'km', 'condition'],
};

/** The attributes that forms ask for and filters offer. */
export const attrsFor = (section: ListingSection, category?: string | null) =>
  SECTION_ATTRS[section].filter((name) => name !== 'rooms' || category !== 'land');
