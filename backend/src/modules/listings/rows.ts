import { parseRooms } from '@citylife/contract/listingAttrs';
import type { Listing } from '@citylife/contract/listings';
import { toIso, toMillis } from '@citylife/contract/time';
import { searchWords } from '@citylife/contract/turkish';
import { searchTextOf } from '../../platform';
import { toPublicUser, type PublicUserColumns } from '../accounts';
import type { ListingRow } from './tables';

type Content = Pick<
  Listing,
  'title' | 'description' | 'photos' | 'place' | 'lat' | 'lng' | 'attrs'
>;

/** A listing as it is saved: without what is joined in or follows from the rest. */
export type SavedListing = Omit<Listing, 'owner' | 'currency' | 'photoKeys'>;

export const SHOWN_COLUMNS = [
  'listings.seq',
  'listings.id',
  'listings.ownerId',
  'listings.section',
  'listings.category',
  'listings.price',
  'listings.neighbourhoodId',
  'listings.isSold',
  'listings.hiddenReason',
  'listings.createdAt',
  'listings.postedAt',
  'listings.expiresAt',
  'listings.content',
] as const;

type Unqualified<Column> = Column extends `listings.${infer Name}` ? Name : never;
export type ShownRow = Pick<ListingRow, Unqualified<(typeof SHOWN_COLUMNS)[number]>> &
  PublicUserColumns;

/** "TOFAŞ" and "tofas" are one make, as are "Mercedes-Benz" and "mercedes benz". */
export const makeKeyOf = (make: string) => searchWords(make).join('');

export const hasExpired = (listing: SavedListing, now: number) =>
  toMillis(listing.expiresAt) <= now;

/** Whether others may open it. A sold listing leaves the lists, but its link lasts out its days. */
export const isPublic = (listing: SavedListing, now: number) =>
  listing.hiddenReason === null && !hasExpired(listing, now);

export function toListing(row: ShownRow, now: number): Listing {
  const content = JSON.parse(row.content) as Content;
  return {
    id: row.id,
    ownerId: row.ownerId,
    owner: toPublicUser(row),
    section: row.section,
    category: row.category,
    price: row.price,
    currency: 'TRY',
    neighbourhoodId: row.neighbourhoodId,
    photoKeys: content.photos.map(({ key }) => key),
    status: row.isSold ? 'sold' : row.expiresAt <= now ? 'expired' : 'active',
    hiddenReason: row.hiddenReason,
    createdAt: toIso(row.createdAt),
    postedAt: toIso(row.postedAt),
    expiresAt: toIso(row.expiresAt),
    ...content,
  };
}

export function toRow(listing: SavedListing, now: number): Omit<ListingRow, 'seq'> {
  const { title, description, photos, place, lat, lng, attrs } = listing;
  const content: Content = { title, description, photos, place, lat, lng, attrs };
  const rooms = attrs.rooms === undefined ? null : parseRooms(attrs.rooms);
  const [isSold, isOpen] = [listing.status === 'sold', isPublic(listing, now)];
  return {
    id: listing.id,
    ownerId: listing.ownerId,
    section: listing.section,
    shelf: isOpen && !isSold ? listing.section : null,
    publicUntil: isOpen ? toMillis(listing.expiresAt) : null,
    category: listing.category,
    price: listing.price,
    neighbourhoodId: listing.neighbourhoodId,
    condition: attrs.condition ?? null,
    dealType: attrs.dealType ?? null,
    rooms: rooms?.rooms ?? null,
    // A bare "3" is what people call a 3+1.
    livingRooms: rooms && (rooms.livingRooms ?? 1),
    m2: attrs.m2 ?? null,
    makeKey: attrs.make === undefined ? null : makeKeyOf(attrs.make),
    year: attrs.year ?? null,
    km: attrs.km ?? null,
    isSold: isSold ? 1 : 0,
    hiddenReason: listing.hiddenReason,
    createdAt: toMillis(listing.createdAt),
    postedAt: toMillis(listing.postedAt),
    expiresAt: toMillis(listing.expiresAt),
    content: JSON.stringify(content),
    searchText: searchTextOf(title, description, place ?? '', attrs.make ?? ''),
  };
}
