import {
  MAX_DISHES,
  menuRoutes as routes,
  restaurantRefusals,
} from '@citylife/contract/restaurants';
import { HOUR } from '@citylife/contract/time';
import { LRUCache } from 'lru-cache';
import {
  endpoint,
  found,
  newId,
  nextSeq,
  OK,
  RawAnswer,
  refused,
  type Limit,
  type Platform,
  type Tx,
  type Viewer,
} from '../../platform';
import {
  countDishes,
  deleteDish,
  findDish,
  listMenu,
  saveDish,
  toMenuItem,
} from './menu.repository';
import { ownedBy, seenBy } from './restaurants';
import { findStanding, raiseCounter } from './restaurants.repository';

const MENU_EDITS: Limit = { name: 'menu-edits', most: 2 * MAX_DISHES, per: HOUR };
const CACHED_MENU_BYTES = 8 * 1024 * 1024;

export function menuEndpoints({ db, limits }: Platform) {
  // By revision, which is read from the database each time: no process can serve a stale menu.
  const menus = new LRUCache<string, Buffer>({
    maxSize: CACHED_MENU_BYTES,
    sizeCalculation: (json) => json.length,
  });

  async function beginEdit(tx: Tx, viewer: Viewer, restaurantId: string) {
    await ownedBy(tx, viewer, restaurantId);
    await limits.take(tx, MENU_EDITS, viewer.id);
    await raiseCounter(tx, restaurantId, 'menuRevision');
  }

  return [
    endpoint(routes.list, async ({ viewer, params }) => {
      const { id, menuRevision } = seenBy(viewer, await findStanding(db, params.id));
      const key = `${id} ${menuRevision}`;
      let json = menus.get(key);
      if (!json) {
        json = Buffer.from(JSON.stringify({ items: await listMenu(db, id), nextCursor: null }));
        menus.set(key, json);
      }
      return new RawAnswer(json);
    }),

    endpoint(routes.add, async ({ viewer, params: { id: restaurantId }, body, writeOnce }) => {
      const dishId = await writeOnce(async (tx) => {
        await beginEdit(tx, viewer, restaurantId);
        if ((await countDishes(tx, restaurantId)) >= MAX_DISHES) {
          throw refused(restaurantRefusals.menu_full, null, { limit: MAX_DISHES });
        }
        const id = newId();
        await saveDish(tx, {
          ...body,
          seq: await nextSeq(tx, 'menuItems'),
          id,
          restaurantId,
          formerPrice: body.price,
          available: body.available === false ? 0 : 1,
        });
        return id;
      });
      return toMenuItem(found(await findDish(db, dishId)));
    }),

    endpoint(routes.change, ({ viewer, params, body: { available, ...details } }) =>
      db.write(async (tx) => {
        const before = found(await findDish(tx, params.id));
        await beginEdit(tx, viewer, before.restaurantId);
        const dish = { ...before, ...details };
        if (dish.price !== before.price) dish.formerPrice = before.price;
        if (available !== undefined) dish.available = available ? 1 : 0;
        await saveDish(tx, dish);
        return toMenuItem(dish);
      }),
    ),

    endpoint(routes.remove, ({ viewer, params }) =>
      db.write(async (tx) => {
        const dish = found(await findDish(tx, params.id));
        await beginEdit(tx, viewer, dish.restaurantId);
        await deleteDish(tx, dish.id);
        return OK;
      }),
    ),
  ];
}
