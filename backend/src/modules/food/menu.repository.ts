import type { MenuItem } from '@citylife/contract/restaurants';
import type { Store, Tx } from '../../platform';
import type { MenuItemRow } from './tables';

export const toMenuItem = (row: MenuItemRow): MenuItem => ({
  id: row.id,
  restaurantId: row.restaurantId,
  section: row.section,
  name: row.name,
  price: row.price,
  available: row.available === 1,
});

const dishesOf = ({ query }: Store, restaurantId: string) =>
  query.selectFrom('menuItems').where('restaurantId', '=', restaurantId);

export const listMenu = async (store: Store, restaurantId: string) =>
  (await dishesOf(store, restaurantId).selectAll().orderBy('seq').execute()).map(toMenuItem);

export const findDishes = (store: Store, restaurantId: string, ids: string[]) =>
  dishesOf(store, restaurantId).selectAll().where('id', 'in', ids).execute();

export async function countDishes(store: Store, restaurantId: string) {
  const { count } = await dishesOf(store, restaurantId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export const findDish = ({ query }: Store, id: string) =>
  query.selectFrom('menuItems').selectAll().where('id', '=', id).executeTakeFirst();

export const saveDish = ({ query }: Tx, dish: MenuItemRow) =>
  query
    .insertInto('menuItems')
    .values(dish)
    .onConflict((conflict) => conflict.column('seq').doUpdateSet(dish))
    .execute();

export const deleteDish = ({ query }: Tx, id: string) =>
  query.deleteFrom('menuItems').where('id', '=', id).execute();
