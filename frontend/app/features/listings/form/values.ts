import {
  attrsFor,
  LISTING_SECTIONS,
  parseRooms,
  type ListingSection,
} from '@citylife/contract/listingAttrs';
import type { Listing } from '@citylife/contract/listings';
import { z } from 'zod';

const choice = z.string().nullable();
/** A number, or the text that was typed while it is not yet one. */
const typedNumber = z.union([z.number(), z.string()]).nullable();

/** What the form holds, right or wrong: a draft keeps half-typed values too. */
export const listingValuesSchema = z.object({
  section: z.enum(LISTING_SECTIONS),
  category: choice,
  title: z.string(),
  description: z.string(),
  price: typedNumber,
  neighbourhoodId: choice,
  place: z.string(),
  photoKeys: z.array(z.string()),
  attrs: z.object({
    dealType: choice,
    rooms: choice,
    m2: typedNumber,
    make: z.string(),
    year: typedNumber,
    km: typedNumber,
    condition: choice,
  }),
});
export type ListingValues = z.infer<typeof listingValuesSchema>;

export const blankValues = (
  section: ListingSection,
  neighbourhoodId: string | null,
): ListingValues => ({
  section,
  category: null,
  title: '',
  description: '',
  price: null,
  neighbourhoodId,
  place: '',
  photoKeys: [],
  attrs: {
    dealType: 'sale',
    rooms: null,
    m2: null,
    make: '',
    year: null,
    km: null,
    condition: null,
  },
});

export const isBlank = ({ category, title, description, photoKeys }: ListingValues) =>
  !category && !title && !description && photoKeys.length === 0;

export function valuesOf(listing: Listing): ListingValues {
  const { section, category, title, description, price, neighbourhoodId, photoKeys } = listing;
  const rooms = parseRooms(listing.attrs.rooms ?? '');
  return {
    ...{ section, category, title, description, price, neighbourhoodId, photoKeys },
    place: listing.place ?? '',
    attrs: {
      ...blankValues(section, null).attrs,
      ...listing.attrs,
      rooms: rooms && `${rooms.rooms}+${rooms.livingRooms ?? 1}`,
    },
  };
}

/** The request for these values, with only the attributes that the form shows. */
export function toInput({ attrs, place, ...values }: ListingValues) {
  const filledIn = attrsFor(values.section, values.category).filter((name) =>
    `${attrs[name] ?? ''}`.trim(),
  );
  return {
    ...values,
    place: values.neighbourhoodId ? null : place,
    attrs: Object.fromEntries(filledIn.map((name) => [name, attrs[name]])),
  };
}
