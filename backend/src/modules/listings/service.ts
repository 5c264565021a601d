import { takesCategory } from '@citylife/contract/listingAttrs';
import {
  LISTING_DAYS,
  listingRefusals,
  type ListingEdit,
  type ListingInput,
} from '@citylife/contract/listings';
import { DAY, HOUR, toIso } from '@citylife/contract/time';
import {
  allowIf,
  found,
  isEditor,
  newId,
  refused,
  type Limit,
  type Platform,
  type Store,
  type Tx,
  type Viewer,
  type Visibility,
} from '../../platform';
import { findUser, hasBlocked } from '../accounts';
import { attachPhotos, releasePhotos, setPhotosPublic } from '../media';
import { assertNeighbourhoods } from '../town';
import {
  deleteListing,
  findListing,
  insertListing,
  unshelveExpired,
  updateListing,
} from './repository';
import { hasExpired, isPublic, type SavedListing } from './rows';

const NEW_LISTINGS: Limit = { name: 'listings', most: 30, per: DAY };
const EDITS: Limit = { name: 'listing-edits', most: 120, per: HOUR };
// Room for a day of flat hunting, and too little to harvest the town's numbers.
const CONTACTS: Limit[] = [
  { name: 'listing-contacts-hourly', most: 20, per: HOUR },
  { name: 'listing-contacts-daily', most: 60, per: DAY },
];
const EXPIRIES_A_RUN = 500;

export function createListingService({ now, limits }: Pick<Platform, 'now' | 'limits'>) {
  const expiryFrom = (start: number) => toIso(start + LISTING_DAYS * DAY);

  /** The listing, if this viewer may open it. */
  async function open(store: Store, viewer: Viewer | null, id: string) {
    const listing = found(await findListing(store, id, now()));
    if (listing.ownerId === viewer?.id) return listing;
    if (listing.hiddenReason !== null && isEditor(viewer)) return listing;
    found(isPublic(listing, now()));
    found(!viewer?.hasBlocks || !(await hasBlocked(store, viewer.id, listing.ownerId)));
    return listing;
  }

  async function openToChange(tx: Tx, viewer: Viewer, id: string) {
    const listing = await open(tx, viewer, id);
    allowIf(listing.ownerId === viewer.id);
    // The editor must see what was reported.
    if (listing.hiddenReason !== null) throw refused(listingRefusals.listing_hidden);
    await limits.take(tx, EDITS, viewer.id);
    return listing;
  }

  async function save(tx: Tx, listing: SavedListing) {
    await updateListing(tx, listing, now());
    await setPhotosPublic(tx, listing.id, isPublic(listing, now()));
  }

  /** The listing with the changes made and checked. A listing has a neighbourhood or a place. */
  async function changed(tx: Tx, before: SavedListing, { photoKeys, ...changes }: ListingEdit) {
    const listing = { ...before, ...changes };
    if (changes.place && !changes.neighbourhoodId) listing.neighbourhoodId = null;
    if (!takesCategory(listing.section, listing.category)) {
      throw refused(listingRefusals.unknown_listing_category, 'category');
    }
    if (listing.neighbourhoodId) {
      await assertNeighbourhoods(tx, [listing.neighbourhoodId]);
      listing.place = null;
    } else if (!listing.place) {
      throw refused(listingRefusals.listing_place_required, 'neighbourhoodId');
    }
    if (photoKeys) {
      const attachment = { recordId: listing.id, userId: listing.ownerId, keys: photoKeys };
      listing.photos = await attachPhotos(tx, attachment);
    }
    return listing;
  }

  async function setVisibility(tx: Tx, id: string, visibility: Visibility) {
    if (visibility.to === 'removed') {
      await deleteListing(tx, id);
      return releasePhotos(tx, id);
    }
    const hiddenReason = visibility.to === 'hidden' ? visibility.reason : null;
    return save(tx, { ...found(await findListing(tx, id, now())), hiddenReason });
  }

  return {
    open,
    setVisibility,

    async add(tx: Tx, viewer: Viewer, { section, ...content }: ListingInput) {
      await limits.take(tx, NEW_LISTINGS, viewer.id);
      const start = now();
      const blank: SavedListing = {
        id: newId(),
        ownerId: viewer.id,
        section,
        category: content.category,
        title: content.title,
        description: '',
        price: null,
        photos: [],
        neighbourhoodId: null,
        place: null,
        lat: null,
        lng: null,
        attrs: {},
        status: 'active',
        hiddenReason: null,
        createdAt: toIso(start),
        postedAt: toIso(start),
        expiresAt: expiryFrom(start),
      };
      await insertListing(tx, await changed(tx, blank, content), now());
      return blank.id;
    },

    async edit(tx: Tx, viewer: Viewer, id: string, changes: ListingEdit) {
      await save(tx, await changed(tx, await openToChange(tx, viewer, id), changes));
      return open(tx, viewer, id);
    },

    async renew(tx: Tx, viewer: Viewer, id: string) {
      const before = await openToChange(tx, viewer, id);
      const renewed: SavedListing = { ...before, status: 'active', expiresAt: expiryFrom(now()) };
      // Only one that had run out goes back on top, so renewing early is no way to jump the queue.
      if (hasExpired(before, now())) {
        await deleteListing(tx, id);
        await insertListing(tx, { ...renewed, postedAt: toIso(now()) }, now());
        await setPhotosPublic(tx, id, true);
      } else {
        await save(tx, renewed);
      }
      return open(tx, viewer, id);
    },

    async remove(tx: Tx, viewer: Viewer, id: string) {
      allowIf((await open(tx, viewer, id)).ownerId === viewer.id);
      await setVisibility(tx, id, { to: 'removed' });
    },

    async contact(tx: Tx, viewer: Viewer, id: string) {
      const listing = await open(tx, viewer, id);
      found(isPublic(listing, now()));
      if (listing.status === 'sold') throw refused(listingRefusals.listing_sold);
      if (await hasBlocked(tx, listing.ownerId, viewer.id)) {
        throw refused(listingRefusals.seller_unreachable);
      }
      for (const limit of CONTACTS) await limits.take(tx, limit, viewer.id);
      return { phone: found(await findUser(tx, listing.ownerId)).phone };
    },

    async expire(tx: Tx) {
      for (const { id } of await unshelveExpired(tx, now(), EXPIRIES_A_RUN)) {
        await setPhotosPublic(tx, id, false);
      }
    },
  };
}
