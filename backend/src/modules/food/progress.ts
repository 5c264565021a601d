import { userRoom } from '@citylife/contract/events';
import { formatMoney } from '@citylife/contract/money';
import type { Notification } from '@citylife/contract/notifications';
import {
  orderRoom,
  stageOf,
  type CancelCause,
  type Order,
  type OrderStatus,
} from '@citylife/contract/orders';
import { toIso } from '@citylife/contract/time';
import type { Platform, Tx } from '../../platform';
import type { Notify } from '../notifications';
import { toOrder, updateOrder, type StoredOrder } from './orders.repository';

type Heading = Notification['heading'];
type Headings = { customer?: Heading; owner?: Heading };

const NEW_ORDER = { tr: 'Yeni sipariş', en: 'New order' };
const CANCELLED = { tr: 'Siparişiniz iptal edildi', en: 'Your order was cancelled' };
const WITHDRAWN = { tr: 'Müşteri siparişi iptal etti', en: 'The customer cancelled an order' };

const ON_STEP: Partial<Record<OrderStatus, Headings>> = {
  accepted: { customer: { tr: 'Siparişiniz onaylandı', en: 'Your order was accepted' } },
  on_the_way: { customer: { tr: 'Siparişiniz yola çıktı', en: 'Your order is on its way' } },
  delivered: { customer: { tr: 'Afiyet olsun! Puan verir misiniz?', en: 'Enjoy! How was it?' } },
};

const ON_CANCEL: Record<CancelCause, Headings> = {
  customer: { owner: WITHDRAWN },
  customer_gone: { owner: WITHDRAWN },
  restaurant: { customer: CANCELLED },
  restaurant_gone: { customer: CANCELLED },
  unanswered: {
    customer: CANCELLED,
    owner: { tr: 'Yanıtlanmayan sipariş iptal edildi', en: 'An unanswered order was cancelled' },
  },
};

/** Writes an order's steps and tells both sides. The caller has checked that the step is allowed. */
export function createProgress({ now, realtime }: Platform, notify: Notify) {
  // With no actor: that would name the customer in an inbox, and a block would silence the message.
  async function tell(tx: Tx, stored: StoredOrder, { customer, owner }: Headings) {
    const { id, userId, restaurantName, number, total } = toOrder(stored);
    const about = { topic: 'order', recordId: id } as const;
    if (customer && userId) {
      const message = { heading: customer, body: restaurantName, link: `/orders/${id}` };
      await notify(tx, [userId], { ...about, ...message });
    }
    if (owner && stored.ownerId) {
      const body = `#${number} · ${formatMoney(total)}`;
      const message = { heading: owner, body, link: `/merchant/orders/${id}` };
      await notify(tx, [stored.ownerId], { ...about, ...message });
    }
    const rooms = [userId, stored.ownerId].flatMap((side) => (side ? userRoom(side) : []));
    tx.afterCommit(() => realtime.emit(rooms, 'orders:changed', null));
  }

  async function record(tx: Tx, stored: StoredOrder, status: OrderStatus) {
    const { id } = stored;
    const steps: Order['steps'] = [...toOrder(stored).steps, { status, at: toIso(now()) }];
    await updateOrder(tx, id, { status, stage: stageOf(status), steps: JSON.stringify(steps) });
    tx.afterCommit(() => realtime.emit([orderRoom(id)], 'order:status', { id, status }));
  }

  return {
    async announce(tx: Tx, stored: StoredOrder, ownerId: string) {
      const { id, restaurantId, total } = toOrder(stored);
      tx.afterCommit(() =>
        realtime.emit([userRoom(ownerId)], 'order:new', { id, restaurantId, total }),
      );
      await tell(tx, stored, { owner: NEW_ORDER });
    },

    async advance(tx: Tx, stored: StoredOrder, status: OrderStatus) {
      await record(tx, stored, status);
      await tell(tx, stored, ON_STEP[status] ?? {});
    },

    async cancel(tx: Tx, orders: StoredOrder[], cancelCause: CancelCause, cancelReason = '') {
      for (const stored of orders) {
        await updateOrder(tx, stored.id, { cancelCause, cancelReason });
        await record(tx, stored, 'cancelled');
        await tell(tx, stored, ON_CANCEL[cancelCause]);
      }
    },
  };
}

export type Progress = ReturnType<typeof createProgress>;
