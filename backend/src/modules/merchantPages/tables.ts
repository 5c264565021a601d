import type { OwnMerchantPage } from '@citylife/contract/merchantPages';

export interface MerchantPageRow {
  seq: number;
  id: string;
  ownerId: string;
  name: string;
  /** The start of the name's Turkish sort key in hex, which sorts alike and fits in a cursor. */
  nameKey: string;
  phone: string;
  verification: OwnMerchantPage['verification'];
  /** When it last joined the verification queue. */
  appliedAt: number;
  hiddenReason: string | null;
  createdAt: number;
  /** JSON list. */
  photos: string;
  about: string;
  searchText: string;
}

declare module '../../platform/database/types' {
  interface Tables {
    merchantPages: MerchantPageRow;
  }
}
