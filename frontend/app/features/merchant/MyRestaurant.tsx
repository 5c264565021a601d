import { restaurantRoutes, type Restaurant } from '@citylife/contract/restaurants';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/States';
import { useRoute } from '../../hooks/useRoute';
import { Page, PendingScreen, Screen } from '../../layout/Screen';
import { replaceWith } from '../../services/navigation';
import { merchantText as t } from './texts';

export const RESTAURANT_READS = [
  restaurantRoutes.mine,
  restaurantRoutes.one,
  restaurantRoutes.list,
];

/** Draws a screen from the user's restaurant, or one that says why there is none. */
export function MyRestaurant({ children }: { children(restaurant: Restaurant): ReactNode }) {
  const mine = useRoute(restaurantRoutes.mine);
  if (!mine.data) return <PendingScreen title={t('title')} of={mine} />;
  if (mine.data.restaurant) return children(mine.data.restaurant);
  const action = { label: t('apply'), onPress: () => replaceWith('Merchant') };
  return (
    <Screen title={t('title')}>
      <Page>
        <EmptyState icon={faUtensils} title={t('noRestaurant')} action={action} />
      </Page>
    </Screen>
  );
}
