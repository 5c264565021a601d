import { restaurantRoutes } from '@citylife/contract/restaurants';
import { merchantText as t } from '../../../features/merchant';
import { useServerEvent } from '../../../hooks/useLive';
import { useRefreshOnTopic } from '../../../hooks/useRefreshOnTopic';
import { useRoute } from '../../../hooks/useRoute';
import { PendingScreen } from '../../../layout/Screen';
import { Application } from './components/Application';
import { Awaiting } from './components/Awaiting';
import { OrderDesk } from './components/OrderDesk';

export default function MerchantScreen() {
  const mine = useRoute(restaurantRoutes.mine);
  // An editor's decision comes as a notification, and an approval as a new role too.
  useRefreshOnTopic(['account'], [restaurantRoutes.mine]);
  useServerEvent('me:update', mine.reload);
  if (!mine.data) return <PendingScreen title={t('title')} of={mine} />;
  const { restaurant } = mine.data;
  if (!restaurant) return <Application />;
  if (restaurant.status === 'verified') return <OrderDesk restaurant={restaurant} />;
  return <Awaiting status={restaurant.status} onRefresh={mine.reload} />;
}
