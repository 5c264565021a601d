import { orderAlertRoutes } from '@citylife/contract/orderAlerts';
import { orderRoom, orderRoutes, type Order, type OrderStatus } from '@citylife/contract/orders';
import { useRoom, useServerEvent } from '../../hooks/useLive';
import { useRoute } from '../../hooks/useRoute';
import { attempt } from '../../hooks/writes';
import { refreshRoutes } from '../../services/api';
import { store } from '../../store';

export const ORDER_READS = [
  orderRoutes.one,
  orderRoutes.mine,
  orderRoutes.received,
  orderAlertRoutes.counts,
];

// Not `reload`, which is dropped while an earlier request, with the older status, is under way.
const refresh = () => store.dispatch(refreshRoutes([orderRoutes.one]));

/** An order, kept up to date, also after a lost connection. */
export function useOrder(id: string) {
  useRoom(orderRoom(id), refresh);
  useServerEvent('order:status', (changed) => changed.id === id && refresh());
  return useRoute(orderRoutes.one, { params: { id } });
}

/** If the other side acted first, a toast says so and the screen catches up. */
export const moveOrder = (id: string, status: OrderStatus) =>
  attempt(orderRoutes.move, { params: { id }, body: { status } }, ORDER_READS);

/** A restaurant that has left the app has no phone, and nothing to rate. */
export const canRate = ({ status, restaurantPhone }: Order) =>
  status === 'delivered' && restaurantPhone !== null;
