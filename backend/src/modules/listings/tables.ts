import type { ListingSection } from '@citylife/contract/listingAttrs';
import type { Flag } from '../../platform';

export interface ListingRow {
  seq: number;
  id: string;
  ownerId: string;
  section: ListingSection;
  /** The section whose lists show it. Null once it is sold, hidden or expired. */
  shelf: ListingSection | null;
  /** When its photos must stop being served. Null once they have. */
  publicUntil: number | null;
  category: string;
  price: number | null;
  neighbourhoodId: string | null;
  // Copies of `attrs`, in the form that filters compare.
  condition: string | null;
  dealType: string | null;
  rooms: number | null;
  livingRooms: number | null;
  m2: number | null;
  makeKey: string | null;
  year: number | null;
  km: number | null;
  isSold: Flag;
  hiddenReason: string | null;
  createdAt: number;
  postedAt: number;
  expiresAt: number;
  /** JSON: what is only ever shown. */
  content: string;
  searchText: string;
}

declare module '../../platform/database/types' {
  interface Tables {
    listings: ListingRow;
  }
}
