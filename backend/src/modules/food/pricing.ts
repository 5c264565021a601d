import { formatMoney } from '@citylife/contract/money';
import {
  orderRefusals as refusals,
  priceLines,
  type OrderInput,
  type OrderLine,
} from '@citylife/contract/orders';
import type { Restaurant } from '@citylife/contract/restaurants';
import { refused } from '../../platform';
import type { MenuItemRow } from './tables';

/** The order's lines at the menu's prices. Refuses, naming the cause, if it cannot be taken as seen. */
export function priceOrder(
  { isOpen, minOrder, deliveryFee }: Restaurant,
  dishes: MenuItemRow[],
  seen: OrderInput,
): OrderLine[] {
  if (!isOpen) throw refused(refusals.restaurant_closed, 'restaurantId');

  const ordered = seen.lines.map(({ menuItemId, qty }, index) => {
    const [dish, field] = [dishes.find(({ id }) => id === menuItemId), `lines.${index}`];
    if (!dish) throw refused(refusals.dish_unknown, field, { menuItemId });
    const { name, price, formerPrice } = dish;
    if (!dish.available) throw refused(refusals.dish_withdrawn, field, { menuItemId, name });
    return { line: { menuItemId, name, price, qty }, field, rise: (price - formerPrice) * qty };
  });
  const lines = ordered.map(({ line }) => line);
  const { subtotal, total } = priceLines(lines, deliveryFee);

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
  if (subtotal < minOrder) {
    throw refused(refusals.below_min_order, 'lines', {
      minimum: formatMoney(minOrder),
      missing: formatMoney(minOrder - subtotal),
    });
  }
  return lines;
}
