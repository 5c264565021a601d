import { orderRoutes, type Order } from '@citylife/contract/orders';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useState } from 'react';
import { Chips } from '../../../../components/Chips';
import { PagedList } from '../../../../components/PagedList';
import { Text } from '../../../../components/Text';
import { browseRestaurants, canRate, foodText as t, OrderCard } from '../../../../features/food';
import { useFreshOnOrders } from '../../../../features/orderAlerts';
import { Stars } from '../../../../features/reviews';
import { useRouteList } from '../../../../hooks/useRoute';
import { common } from '../../../../i18n/common';
import { Screen } from '../../../../layout/Screen';
import { goTo } from '../../../../services/navigation';

const renderOrder = (order: Order) => (
  <OrderCard
    order={order}
    title={order.restaurantName}
    onPress={() => goTo('Order', { id: order.id })}
  >
    {order.rating !== null && <Stars stars={order.rating} />}
    {order.rating === null && canRate(order) && (
      <Text variant="label" colour="brandStrong">
        {t('rate')}
      </Text>
    )}
  </OrderCard>
);

export default function OrdersScreen() {
  const [show, setShow] = useState<'all' | 'active' | 'past'>('all');
  const list = useRouteList(orderRoutes.mine, { query: { show } });
  useFreshOnOrders(orderRoutes.mine);
  return (
    <Screen title={t('orders')}>
      <Chips<typeof show>
        layout="bar"
        label={t('orders')}
        value={show}
        onChange={setShow}
        options={[
          { value: 'all', label: common('all') },
          { value: 'active', label: t('active') },
          { value: 'past', label: t('past') },
        ]}
      />
      <PagedList
        list={list}
        renderItem={renderOrder}
        empty={{
          icon: faReceipt,
          title: t('noOrders'),
          hint: t('noOrdersHint'),
          action: browseRestaurants(),
        }}
      />
    </Screen>
  );
}
