import type { PageQuery } from '@citylife/contract/fields';
import { priceLines, type Order, type OrderLine, type OrderStage } from '@citylife/contract/orders';
import { toIso } from '@citylife/contract/time';
import { sql, type InferResult } from 'kysely';
import { prepared, seqBelow, toPage, type Store, type Tx } from '../../platform';
import type { OrderRow } from './tables';

// Phones are joined in, never copied, so a deleted account leaves none behind.
const orderRows = ({ query }: Store) =>
  query
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.userId')
    .leftJoin('restaurants', 'restaurants.id', 'orders.restaurantId')
    .selectAll('orders')
    .select([
      'users.displayName as customerName',
      'users.phone as customerPhone',
      'restaurants.phone as restaurantPhone',
      'restaurants.ownerId',
    ]);

export type StoredOrder = InferResult<ReturnType<typeof orderRows>>[number];

export function toOrder(row: StoredOrder): Order {
  const lines = JSON.parse(row.lines) as OrderLine[];
  return {
    id: row.id,
    number: row.number,
    userId: row.userId,
    customerName: row.customerName,
    customerPhone: row.customerPhone,
    restaurantId: row.restaurantId,
    restaurantName: row.restaurantName,
    restaurantPhone: row.restaurantPhone,
    lines,
    ...priceLines(lines, row.deliveryFee),
    address: row.address,
    note: row.note,
    payMethod: row.payMethod,
    status: row.status,
    steps: JSON.parse(row.steps) as Order['steps'],
    cancelCause: row.cancelCause,
    cancelReason: row.cancelReason,
    rating: row.rating,
    createdAt: toIso(row.createdAt),
  };
}

const pageOfOrders = (rows: StoredOrder[], limit: number) =>
  toPage(rows, limit, toOrder, (row) => row.seq);

const ACTIVE: OrderStage[] = ['waiting', 'underway'];

export const findOrder = (store: Store, id: string) =>
  orderRows(store).where('orders.id', '=', id).executeTakeFirst();

export async function listPlaced(
  store: Store,
  userId: string,
  { show, cursor, limit }: PageQuery & { show: 'all' | 'active' | 'past' },
) {
  const rows = await orderRows(store)
    .where('userId', '=', userId)
    .where('orders.seq', '<', seqBelow(cursor))
    .$if(show !== 'all', (all) => all.where('stage', show === 'past' ? '=' : '!=', 'past'))
    .orderBy('orders.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOfOrders(rows, limit);
}

const readReceived = (direction: 'asc' | 'desc') =>
  prepared<{ restaurantId: string; stage: OrderStage; from: number; limit: number }>()(
    (store, slot) =>
      orderRows(store)
        .where('restaurantId', '=', slot('restaurantId'))
        .where('stage', '=', slot('stage'))
        .where('orders.seq', direction === 'asc' ? '>' : '<', slot('from'))
        .orderBy('orders.seq', direction)
        .limit(slot('limit')),
  );
const [readOldestFirst, readNewestFirst] = [readReceived('asc'), readReceived('desc')];

export async function listReceived(
  store: Store,
  restaurantId: string,
  { stage, cursor, limit }: PageQuery & { stage: OrderStage },
) {
  const slice = { restaurantId, stage, limit: limit + 1 };
  const rows =
    stage === 'past'
      ? await readNewestFirst(store, { ...slice, from: seqBelow(cursor) })
      : await readOldestFirst(store, { ...slice, from: cursor ? seqBelow(cursor) : 0 });
  return pageOfOrders(rows, limit);
}

const readCounts = prepared<{ ownerId: string }>()(({ query }, slot) =>
  query
    .selectFrom('orders')
    .select((eb) => ['stage', eb.fn.countAll<number>().as('count')])
    .where(
      'restaurantId',
      '=',
      query.selectFrom('restaurants').select('id').where('ownerId', '=', slot('ownerId')),
    )
    .where('stage', 'in', ACTIVE)
    .groupBy('stage'),
);

export async function countReceived(store: Store, ownerId: string) {
  const rows = await readCounts(store, { ownerId });
  const countOf = (stage: OrderStage) => rows.find((row) => row.stage === stage)?.count ?? 0;
  return { waiting: countOf('waiting'), underway: countOf('underway') };
}

export const listActive = (store: Store, by: 'userId' | 'restaurantId', id: string) =>
  orderRows(store).where(by, '=', id).where('stage', 'in', ACTIVE).execute();

export const listUnanswered = (store: Store, placedBy: number) =>
  orderRows(store)
    // A literal, so that the planner can match the partial index.
    .where('stage', '=', sql.lit('waiting'))
    .where('orders.createdAt', '<=', placedBy)
    .execute();

export const listOrdersOf = async (store: Store, userId: string) =>
  (await orderRows(store).where('userId', '=', userId).orderBy('orders.seq').execute()).map(
    toOrder,
  );

export const insertOrder = ({ query }: Tx, order: OrderRow) =>
  query.insertInto('orders').values(order).execute();

export const updateOrder = ({ query }: Tx, id: string, changes: Partial<OrderRow>) =>
  query.updateTable('orders').set(changes).where('id', '=', id).execute();

/** The restaurant keeps what was sold. Free text goes too: it can hold a door code or a name. */
export const forgetCustomer = ({ query }: Tx, userId: string) =>
  query
    .updateTable('orders')
    .set({ userId: null, address: '', note: '', cancelReason: '' })
    .where('userId', '=', userId)
    .execute();
