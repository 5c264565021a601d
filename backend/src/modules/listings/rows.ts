import { parseRooms } from '@citylife/contract/listingAttrs';
import type { Listing } from '@citylife/contract/listings';
import { toMillis } from '@citylife/contract/time';
import { searchWords } from '@citylife/contract/turkish';
import { searchTextOf } from '../../platform';
import { toPublicUser, type PublicUserColumns } from '../accounts';
import type { ListingRow } from './tables';

/** A listing as it is saved: without what is joined in or follows from the rest. */
export type SavedListing = Omit<Listing, 'owner' | 'currency' | 'photoKeys'>;

export type ShownRow = Pick<ListingRow, 'seq' | 'price' | 'card'> & PublicUserColumns;

/** "TOFAŞ" and "tofas" are one make, as are "Mercedes-Benz" and "mercedes benz". */
export const makeKeyOf = (make: string) => searchWords(make).join('');

export const hasExpired = (listing: SavedListing, now: number) =>
  toMillis(listing.expiresAt) <= now;

/** Whether others may open it. A sold listing leaves the lists, but its link lasts out its days. */
export const isPublic = (listing: SavedListing, now: number) =>
  listing.hiddenReason === null && !hasExpired(listing, now);

export function toListing(row: ShownRow, now: number): Listing {
  const listing = { ...(JSON.parse(row.card) as Omit<Listing, 'owner'>), owner: toPublicUser(row) };
  return listing.status === 'active' && hasExpired(listing, now)
    ? { ...listing, status: 'expired' }
    : listing;
}

/** `toListing` as JSON, for a listing that is on a shelf and so cannot have expired. */
export const toListingJson = (row: ShownRow) =>
  `{"owner":${JSON.stringify(toPublicUser(row))},${row.card.slice(1)}`;

export function toRow(listing: SavedListing, now: number): Omit<ListingRow, 'seq'> {
  const { title, description, photos, place, attrs } = listing;
  const rooms = attrs.rooms === undefined ? null : parseRooms(attrs.rooms);
  const [isSold, isOpen] = [listing.status === 'sold', isPublic(listing, now)];
  const card = {
    ...listing,
    owner: undefined,
    currency: 'TRY',
    photoKeys: photos.map(({ key }) => key),
    // Whether it has expired is a matter of the clock.
    status: isSold ? 'sold' : 'active',
  };
  return {
    id: listing.id,
    ownerId: listing.ownerId,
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
    postedAt: toMillis(listing.postedAt),
    card: JSON.stringify(card),
    searchText: searchTextOf(title, description, place ?? '', attrs.make ?? ''),
  };
}
