import { MAX_ORDER_LINES, orderLineSchema, type OrderLine } from '@citylife/contract/orders';
import type { Restaurant } from '@citylife/contract/restaurants';
import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { tick } from '../../services/haptics';
import { confirm } from '../../services/prompts';
import { toastProblem } from '../../services/toast';
import { withLine } from './cart';
import { foodText as t } from './texts';

const cartSchema = z.object({
  restaurant: z.object({ id: z.string(), name: z.string() }),
  /** With the names and prices that the customer saw. */
  lines: z.array(orderLineSchema),
  /** New with each change, so one cart makes one order, even across a timeout and a restart. */
  idempotencyKey: z.string(),
});
export type Cart = z.infer<typeof cartSchema>;

type Named = Pick<Restaurant, 'id' | 'name'>;

/** The device's one cart. It is the device's so that a guest's survives signing in. */
export function useCart() {
  const [cart, save] = useDraft('cart', cartSchema, 'device');

  const setLines = ({ id, name }: Named, lines: OrderLine[]) =>
    save(lines.length ? { restaurant: { id, name }, lines, idempotencyKey: nanoid() } : undefined);

  const linesAt = ({ id }: Named) => (cart?.restaurant.id === id ? cart.lines : []);

  function setLine(restaurant: Named, line: OrderLine) {
    const lines = withLine(linesAt(restaurant), line);
    if (lines.length > MAX_ORDER_LINES) {
      return toastProblem(t('cartFull', { limit: MAX_ORDER_LINES }));
    }
    tick();
    if (!cart || cart.restaurant.id === restaurant.id) return setLines(restaurant, lines);
    void confirm({
      title: t('newCartTitle'),
      message: t('newCartMessage', { name: cart.restaurant.name }),
      confirmLabel: t('newCart'),
      destructive: true,
    }).then((agrees) => agrees && setLines(restaurant, lines));
  }

  return { cart, linesAt, setLine, setLines, clear: () => save(undefined) };
}
