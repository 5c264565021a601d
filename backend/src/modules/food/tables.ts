import type { CancelCause, Order, OrderStage, OrderStatus } from '@citylife/contract/orders';
import type { Restaurant } from '@citylife/contract/restaurants';
import type { Flag } from '../../platform';

export interface RestaurantRow {
  seq: number;
  id: string;
  ownerId: string;
  name: string;
  nameKey: string;
  about: string;
  neighbourhoodId: string;
  phone: string;
  /** JSON list. */
  photos: string;
  isOpen: Flag;
  minOrder: number;
  deliveryFee: number;
  status: Restaurant['status'];
  hiddenReason: string | null;
  /** Rises with each change to the menu. */
  menuRevision: number;
  lastOrderNumber: number;
  appliedAt: number;
}

export interface MenuItemRow {
  seq: number;
  id: string;
  restaurantId: string;
  section: string;
  name: string;
  price: number;
  /** The price before its latest change, by which a stale total is traced to this dish. */
  formerPrice: number;
  available: Flag;
}

export interface OrderRow {
  seq: number;
  id: string;
  number: number;
  userId: string | null;
  /** No foreign key: a customer's history outlives the restaurant. */
  restaurantId: string;
  restaurantName: string;
  status: OrderStatus;
  /** Follows from `status`. Stored so that each of the panel's lists is one range of an index. */
  stage: OrderStage;
  deliveryFee: number;
  payMethod: Order['payMethod'];
  cancelCause: CancelCause | null;
  rating: number | null;
  createdAt: number;
  cancelReason: string;
  address: string;
  note: string;
  /** JSON list. */
  lines: string;
  /** JSON list. */
  steps: string;
}

declare module '../../platform/database/types' {
  interface Tables {
    restaurants: RestaurantRow;
    favourites: { userId: string; restaurantId: string };
    menuItems: MenuItemRow;
    orders: OrderRow;
  }
}
