import { attrsFor, type AttrName, type ListingSection } from '@citylife/contract/listingAttrs';
import type { listingRoutes } from '@citylife/contract/listings';
import type { z } from 'zod';

/** The choice of place that is no neighbourhood. No id has a space. */
export const SURROUNDINGS = 'the surroundings';

const FILTERS_OF_ATTR = {
  dealType: ['dealType'],
  rooms: ['rooms'],
  m2: ['minM2', 'maxM2'],
  make: ['make'],
  year: ['minYear', 'maxYear'],
  km: ['minKm', 'maxKm'],
  condition: ['condition'],
} as const satisfies Record<AttrName, readonly string[]>;

const SHARED_FILTERS = [
  'category',
  'minPrice',
  'maxPrice',
  'neighbourhoodId',
  'postedWithinDays',
] as const;

export type FilterName =
  (typeof SHARED_FILTERS)[number] | (typeof FILTERS_OF_ATTR)[AttrName][number];

/** As the filter sheet's fields hold them. */
export type Filters = Partial<Record<FilterName, string | number | null>>;

/** The filters that are set and apply: rooms, for one, mean nothing for land. */
export function activeFilters(section: ListingSection, filters: Filters) {
  const ownFilters = attrsFor(section, filters.category?.toString()).flatMap(
    (name): readonly FilterName[] => FILTERS_OF_ATTR[name],
  );
  return [...SHARED_FILTERS, ...ownFilters].filter((name) => `${filters[name] ?? ''}`.trim());
}

export function toQuery(section: ListingSection, filters: Filters) {
  const entries = activeFilters(section, filters).map((name) =>
    filters[name] === SURROUNDINGS && name === 'neighbourhoodId'
      ? ['surroundings', 'true']
      : [name, filters[name]],
  );
  return { section, ...Object.fromEntries(entries) } as z.input<typeof listingRoutes.list.query>;
}
