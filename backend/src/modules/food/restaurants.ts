import {
  isListed,
  restaurantRefusals,
  restaurantRoutes as routes,
  type Restaurant,
  type RestaurantChanges,
  type RestaurantInput,
} from '@citylife/contract/restaurants';
import { HOUR } from '@citylife/contract/time';
import { sortKey } from '@citylife/contract/turkish';
import {
  allowIf,
  endpoint,
  found,
  isEditor,
  newId,
  nextSeq,
  RawAnswer,
  refused,
  type Limit,
  type Platform,
  type Store,
  type Tx,
  type Viewer,
} from '../../platform';
import { attachPhotos } from '../media';
import { assertNeighbourhoods } from '../town';
import {
  findRestaurant,
  findStanding,
  insertRestaurant,
  listRestaurants,
  setFavourite,
  updateRestaurant,
} from './restaurants.repository';

const RESTAURANT_EDITS: Limit = { name: 'restaurant-edits', most: 120, per: HOUR };
const FAVOURITES: Limit = { name: 'favourites', most: 300, per: HOUR };

/** Refuses with 404 unless it is listed, or the viewer is its owner or an editor. */
export function seenBy<Seen extends Pick<Restaurant, 'ownerId' | 'status' | 'hiddenReason'>>(
  viewer: Viewer | null,
  restaurant: Seen | undefined,
) {
  const seen = found(restaurant);
  found(isListed(seen) || seen.ownerId === viewer?.id || isEditor(viewer));
  return seen;
}

export async function ownedBy(store: Store, viewer: Viewer, id: string) {
  const standing = seenBy(viewer, await findStanding(store, id));
  allowIf(standing.ownerId === viewer.id);
  return standing;
}

export function restaurantEndpoints({ db, now, limits }: Platform) {
  const sight = (viewer: Viewer | null) => ({ viewerId: viewer?.id ?? '', now: now() });

  const read = async (store: Store, viewer: Viewer | null, id: string) =>
    seenBy(viewer, await findRestaurant(store, 'id', id, sight(viewer)));

  async function apply(tx: Tx, viewer: Viewer, input: RestaurantInput) {
    const { photoKeys: keys = [], about = '', ...details } = input;
    if (await findRestaurant(tx, 'ownerId', viewer.id, sight(viewer))) {
      throw refused(restaurantRefusals.has_restaurant);
    }
    await limits.take(tx, RESTAURANT_EDITS, viewer.id);
    await assertNeighbourhoods(tx, [details.neighbourhoodId]);
    const id = newId();
    const photos = await attachPhotos(tx, {
      recordId: id,
      userId: viewer.id,
      keys,
      isPublic: false,
    });
    await insertRestaurant(tx, {
      ...details,
      seq: await nextSeq(tx, 'restaurants'),
      id,
      ownerId: viewer.id,
      nameKey: sortKey(details.name),
      about,
      photos: JSON.stringify(photos),
      isOpen: 0,
      status: 'pending',
      hiddenReason: null,
      menuRevision: 0,
      lastOrderNumber: 0,
      appliedAt: now(),
    });
    return id;
  }

  async function change(tx: Tx, viewer: Viewer, id: string, changes: RestaurantChanges) {
    const { photoKeys: keys, isOpen, ...details } = changes;
    const standing = await ownedBy(tx, viewer, id);
    // Closing is never held up by a limit: orders would keep coming.
    const isEdit = keys !== undefined || Object.keys(details).length > 0;
    if (isEdit) await limits.take(tx, RESTAURANT_EDITS, viewer.id);
    if (details.neighbourhoodId) await assertNeighbourhoods(tx, [details.neighbourhoodId]);
    const attachment = { recordId: id, userId: viewer.id, isPublic: isListed(standing) };
    await updateRestaurant(tx, id, {
      ...details,
      nameKey: details.name && sortKey(details.name),
      photos: keys && JSON.stringify(await attachPhotos(tx, { ...attachment, keys })),
      ...(isOpen !== undefined && { isOpen: isOpen ? 1 : 0 }),
      ...(isEdit && standing.status === 'rejected' && { status: 'pending', appliedAt: now() }),
    });
    return read(tx, viewer, id);
  }

  return [
    endpoint(
      routes.list,
      async ({ viewer, query }) =>
        new RawAnswer(JSON.stringify(await listRestaurants(db, query, sight(viewer)))),
    ),

    endpoint(routes.one, ({ viewer, params }) => read(db, viewer, params.id)),

    endpoint(routes.mine, async ({ viewer }) => ({
      restaurant: (await findRestaurant(db, 'ownerId', viewer.id, sight(viewer))) ?? null,
    })),

    endpoint(routes.apply, async ({ viewer, body, writeOnce }) =>
      read(db, viewer, await writeOnce((tx) => apply(tx, viewer, body))),
    ),

    endpoint(routes.change, ({ viewer, params, body }) =>
      db.write((tx) => change(tx, viewer, params.id, body)),
    ),

    endpoint(routes.favourite, ({ viewer, params, body: { isFavourite } }) =>
      db.write(async (tx) => {
        const restaurant = await read(tx, viewer, params.id);
        await limits.take(tx, FAVOURITES, viewer.id);
        await setFavourite(tx, { userId: viewer.id, restaurantId: restaurant.id }, isFavourite);
        return { ...restaurant, isFavourite };
      }),
    ),
  ];
}
