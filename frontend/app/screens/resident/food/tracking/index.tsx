import { canCancel, type Order } from '@citylife/contract/orders';
import { Button } from '../../../../components/Button';
import { CallLink } from '../../../../components/CallLink';
import { Card } from '../../../../components/Card';
import { Column } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import {
  ANSWER_MINUTES,
  Bill,
  canRate,
  DeliveryFacts,
  foodText as t,
  moveOrder,
  OrderTimeline,
  statusText,
  useOrder,
} from '../../../../features/food';
import { Stars } from '../../../../features/reviews';
import { Page, PendingScreen, Screen } from '../../../../layout/Screen';
import { goTo, type ScreenProps } from '../../../../services/navigation';
import { confirm } from '../../../../services/prompts';

async function cancel(id: string) {
  const question = { title: t('cancelTitle'), confirmLabel: t('cancelConfirm'), destructive: true };
  if (await confirm(question)) await moveOrder(id, 'cancelled');
}

function actionOn(order: Order) {
  const { id, status, rating } = order;
  if (canCancel('customer', status)) {
    return <Button look="outlined" label={t('cancelOrder')} onPress={() => cancel(id)} />;
  }
  return (
    canRate(order) && (
      <Button
        look={rating ? 'outlined' : 'filled'}
        label={t(rating ? 'changeRating' : 'rate')}
        onPress={() => goTo('RateOrder', { id })}
      />
    )
  );
}

export default function TrackingScreen({ route }: ScreenProps<'Order'>) {
  const loaded = useOrder(route.params.id);
  const order = loaded.data;
  if (!order) return <PendingScreen title={t('order')} of={loaded} />;
  return (
    <Screen title={t('orderNumber', { number: order.number })} footer={actionOn(order)}>
      <Page onRefresh={loaded.reload}>
        <Column gap="xs">
          <Text variant="headline" role="heading" aria-level={2} aria-live="polite">
            {statusText(order.status)}
          </Text>
          {order.status === 'placed' && (
            <Text variant="small" colour="secondary">
              {t('awaitingAnswer', ANSWER_MINUTES)}
            </Text>
          )}
          {order.rating !== null && <Stars stars={order.rating} />}
        </Column>
        <OrderTimeline order={order} />
        <Card>
          <Column gap="none">
            <Text variant="title">{order.restaurantName}</Text>
            {order.restaurantPhone && <CallLink phone={order.restaurantPhone} />}
          </Column>
          <Bill {...order} />
          <DeliveryFacts order={order} />
        </Card>
      </Page>
    </Screen>
  );
}
