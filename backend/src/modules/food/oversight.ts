import { isListed } from '@citylife/contract/restaurants';
import { found, type Module, type Platform, type Store, type Tx } from '../../platform';
import type { Profiles } from '../accounts';
import { releasePhotos, setPhotosPublic } from '../media';
import { deleteReviewsOfTarget } from '../reviews';
import { listMenu } from './menu.repository';
import { forgetCustomer, listActive, listOrdersOf } from './orders.repository';
import type { Progress } from './progress';
import {
  deleteFavouritesOf,
  deleteRestaurant,
  findRestaurant,
  findStanding,
  listApplications,
  listFavouritesOf,
  updateRestaurant,
} from './restaurants.repository';
import type { RestaurantRow } from './tables';

async function changeStanding(tx: Tx, id: string, changes: Partial<RestaurantRow>) {
  const restaurant = await updateRestaurant(tx, id, changes);
  await setPhotosPublic(tx, id, isListed(restaurant));
  return restaurant;
}

/** What editors and account deletion do to restaurants and orders. */
export function createOversight(
  { now }: Platform,
  profiles: Profiles,
  progress: Progress,
): Pick<Module, 'verifiable' | 'reportable' | 'personalData'> {
  const find = (store: Store, by: 'id' | 'ownerId', value: string) =>
    findRestaurant(store, by, value, { viewerId: '', now: now() });

  async function remove(tx: Tx, id: string) {
    await progress.cancel(tx, await listActive(tx, 'restaurantId', id), 'restaurant_gone');
    await deleteReviewsOfTarget(tx, id);
    await releasePhotos(tx, id);
    await deleteRestaurant(tx, id);
  }

  return {
    verifiable: [
      {
        subjectType: 'restaurant',
        pending: async (store, limit) =>
          (await listApplications(store, limit)).map((row) => ({
            id: row.id,
            ownerId: row.ownerId,
            name: row.name,
            details: [row.neighbourhood, row.about].filter(Boolean),
            phone: row.phone,
            createdAt: row.appliedAt,
          })),
        async decide(tx, id, approved) {
          found((await findStanding(tx, id))?.status === 'pending');
          const status = approved ? 'verified' : 'rejected';
          const { ownerId, name } = await changeStanding(tx, id, { status });
          if (approved) await profiles.grant(tx, ownerId, 'merchant');
          return { ownerId, name, link: '/merchant' };
        },
      },
    ],

    reportable: [
      {
        targetType: 'restaurant',
        async describe(store, id) {
          const restaurant = await find(store, 'id', id);
          if (restaurant?.status !== 'verified') return undefined;
          return {
            authorId: restaurant.ownerId,
            title: restaurant.name,
            text: restaurant.about,
            photoKeys: restaurant.photos.map(({ key }) => key),
            link: `/restaurants/${id}`,
            hidden: restaurant.hiddenReason !== null,
          };
        },
        async setVisibility(tx, id, visibility) {
          found(await findStanding(tx, id));
          if (visibility.to === 'removed') return remove(tx, id);
          const hiddenReason = visibility.to === 'hidden' ? visibility.reason : null;
          await changeStanding(tx, id, { hiddenReason });
        },
      },
    ],

    personalData: {
      // Not the orders that their restaurant received: those are its customers' data.
      async export(store, userId) {
        const restaurant = await find(store, 'ownerId', userId);
        return {
          orders: await listOrdersOf(store, userId),
          favouriteRestaurants: await listFavouritesOf(store, userId),
          restaurant: restaurant
            ? { ...restaurant, menu: await listMenu(store, restaurant.id) }
            : null,
        };
      },
      async erase(tx, userId) {
        const restaurant = await find(tx, 'ownerId', userId);
        if (restaurant) await remove(tx, restaurant.id);
        await progress.cancel(tx, await listActive(tx, 'userId', userId), 'customer_gone');
        await forgetCustomer(tx, userId);
        await deleteFavouritesOf(tx, userId);
      },
    },
  };
}
