import { formatMoney } from '@citylife/contract/money';
import { obstacleToOrder, priceLines } from '@citylife/contract/orders';
import { menuRoutes, restaurantRoutes } from '@citylife/contract/restaurants';
import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours } from '../../../constants/theme';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useRoute } from '../../hooks/useRoute';
import { refusalText } from '../../i18n/refusals';
import { Page, PendingScreen, Screen } from '../../layout/Screen';
import { goTo } from '../../services/navigation';
import { compareWithMenu, type LineChange } from './cart';
import { foodText as t } from './texts';
import { useCart, type Cart } from './useCart';

export const browseRestaurants = () => ({
  label: t('browse'),
  onPress: () => goTo('Tabs', { screen: 'Food' }),
});

const changeText = ({ line: { name, price: before }, price }: LineChange) =>
  price === null
    ? t('withdrawn', { name })
    : t('repriced', { name, before: formatMoney(before), after: formatMoney(price) });

function MenuChanges({ changes, onAgree }: { changes: LineChange[]; onAgree(): void }) {
  return (
    <Card style={styles.changes}>
      <Column gap="xs" role="alert">
        <Text variant="strong">{t('menuChanged')}</Text>
        {changes.map((change) => (
          <Text key={change.line.menuItemId}>{changeText(change)}</Text>
        ))}
      </Column>
      <Button compact label={t('updateCart')} onPress={onAgree} />
    </Card>
  );
}

export interface Priced {
  cart: Cart;
  sums: ReturnType<typeof priceLines>;
  /** Why it cannot be ordered as it is. */
  blockedBy: string | undefined;
  /** Names each line that the menu has changed, and asks the customer to agree. */
  changeNotice: ReactNode;
}

/** Draws a screen from the cart, checked against today's menu; or one that says why there is none. */
export function PricedCart({
  title,
  children,
}: {
  title: string;
  children(priced: Priced): ReactNode;
}) {
  const { cart, setLines, clear } = useCart();
  const reading = [{ params: { id: cart?.restaurant.id ?? '' } }, { skip: !cart }] as const;
  const restaurant = useRoute(restaurantRoutes.one, ...reading);
  const menu = useRoute(menuRoutes.list, ...reading);

  if (!cart || restaurant.failure?.status === 404) {
    const empty = cart
      ? { title: t('restaurantGone'), action: { label: t('clearCart'), onPress: clear } }
      : { title: t('emptyCart'), hint: t('emptyCartHint'), action: browseRestaurants() };
    return (
      <Screen title={title}>
        <Page>
          <EmptyState icon={faBasketShopping} {...empty} />
        </Page>
      </Screen>
    );
  }
  if (!restaurant.data || !menu.data) {
    return <PendingScreen title={title} of={restaurant.data ? menu : restaurant} />;
  }

  const { changes, updated } = compareWithMenu(cart.lines, menu.data.items);
  const sums = priceLines(cart.lines, restaurant.data.deliveryFee);
  const obstacle = obstacleToOrder(restaurant.data, sums.subtotal);
  const hasChanged = changes.length > 0;
  return children({
    cart,
    sums,
    blockedBy: hasChanged ? t('confirmChanges') : obstacle && refusalText(obstacle),
    changeNotice: hasChanged && (
      <MenuChanges changes={changes} onAgree={() => setLines(cart.restaurant, updated)} />
    ),
  });
}

const styles = StyleSheet.create({ changes: { backgroundColor: colours.noticeCard } });
