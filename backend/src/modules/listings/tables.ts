import type { ListingSection } from '@citylife/contract/listingAttrs';

/** `card` is the listing. The columns before it are copies, in the form that lists compare. */
export interface ListingRow {
  seq: number;
  id: string;
  ownerId: string;
  /** The section whose lists show it. Null once it is sold, hidden or expired. */
  shelf: ListingSection | null;
  /** When others stop seeing it and its photos. Null once they have. */
  publicUntil: number | null;
  category: string;
  price: number | null;
  neighbourhoodId: string | null;
  condition: string | null;
  dealType: string | null;
  rooms: number | null;
  livingRooms: number | null;
  m2: number | null;
  makeKey: string | null;
  year: number | null;
  km: number | null;
  postedAt: number;
  /** JSON, without the owner, whose name can change. Lists send it on without parsing it. */
  card: string;
  searchText: string;
}

declare module '../../platform/database/types' {
  interface Tables {
    listings: ListingRow;
  }
}
