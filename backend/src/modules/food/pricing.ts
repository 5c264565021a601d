import { formatMoney } from '@citylife/contract/money';
import {
  obstacleToOrder,
  orderRefusals as refusals,
  priceLines,
  type OrderInput,
  type OrderLine,
} from '@citylife/contract/orders';
import type { Restaurant } from '@citylife/contract/restaurants';
import { refused, Refused } from '../../platform';
import type { MenuItemRow } from './tables';

const CONFLICT = 409;

/** The order's lines at the menu's prices. Refuses, naming the cause, if it cannot be taken as seen. */
export function priceOrder(
  restaurant: Restaurant,
  dishes: MenuItemRow[],
  seen: OrderInput,
): OrderLine[] {
  const ordered = seen.lines.map(({ menuItemId, qty }, index) => {
    const [dish, field] = [dishes.find(({ id }) => id === menuItemId), `lines.${index}`];
    if (!dish) throw refused(refusals.dish_unknown, field, { menuItemId });
    const { name, price, formerPrice } = dish;
    if (!dish.available) throw refused(refusals.dish_withdrawn, field, { menuItemId, name });
    return { line: { menuItemId, name, price, qty }, field, rise: (price - formerPrice) * qty };
  });
  const lines = ordered.map(({ line }) => line);
  const { subtotal, total } = priceLines(lines, restaurant.deliveryFee);

  if (total !== seen.total) {
    // A request carries only a total, so a dish is named when its last change explains the gap.
    const cause = ordered.find(({ rise }) => rise === total - seen.total);
    if (!cause) throw refused(refusals.order_total_changed, 'total', { total: formatMoney(total) });
    const { menuItemId, name, price } = cause.line;
    throw refused(refusals.dish_repriced, cause.field, {
      menuItemId,
      name,
      price: formatMoney(price),
    });
  }
  const obstacle = obstacleToOrder(restaurant, subtotal);
  if (obstacle) throw new Refused(CONFLICT, obstacle);
  return lines;
}
