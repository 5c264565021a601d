import type { OrderLine } from '@citylife/contract/orders';
import type { MenuItem } from '@citylife/contract/restaurants';

/** Sets a line's quantity in its place. Zero takes it out, and a new line goes last. */
export function withLine(lines: OrderLine[], line: OrderLine) {
  const isSame = ({ menuItemId }: OrderLine) => menuItemId === line.menuItemId;
  const all = lines.some(isSame)
    ? lines.map((own) => (isSame(own) ? line : own))
    : [...lines, line];
  return all.filter(({ qty }) => qty > 0);
}

export interface LineChange {
  line: OrderLine;
  /** Null if the dish is withdrawn. */
  price: number | null;
}

/** How the menu now differs from what the customer saw, and the lines once they agree to that. */
export function compareWithMenu(lines: OrderLine[], menu: MenuItem[]) {
  const changes: LineChange[] = [];
  const updated: OrderLine[] = [];
  for (const line of lines) {
    const dish = menu.find(({ id, available }) => available && id === line.menuItemId);
    if (dish?.price !== line.price) changes.push({ line, price: dish?.price ?? null });
    if (dish) updated.push({ ...line, name: dish.name, price: dish.price });
  }
  return { changes, updated };
}
