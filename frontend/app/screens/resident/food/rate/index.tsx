import { orderRoutes, type Order } from '@citylife/contract/orders';
import { restaurantRoutes } from '@citylife/contract/restaurants';
import { reviewInputSchema, reviewRoutes, type Review } from '@citylife/contract/reviews';
import { Text } from '../../../../components/Text';
import { foodText as t, ORDER_READS } from '../../../../features/food';
import { ReviewFields } from '../../../../features/reviews';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';

const REFRESHES = [
  ...ORDER_READS,
  orderRoutes.review,
  reviewRoutes.list,
  restaurantRoutes.list,
  restaurantRoutes.one,
];

function RatingForm({ order, earlier }: { order: Order; earlier: Review | null }) {
  const form = useSchemaForm(reviewInputSchema, {
    stars: order.rating ?? 0,
    text: earlier?.text ?? '',
  });
  const save = form.submit(async (body) => {
    await write(orderRoutes.rate, { params: { id: order.id }, body }, REFRESHES);
    toast(t('thanks'));
    goBack();
  });
  return (
    <FormScreen
      title={t('rateTitle')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
    >
      <Text variant="headline">{order.restaurantName}</Text>
      {earlier && <Text colour="secondary">{t('replacesReview')}</Text>}
      <ReviewFields form={form} />
    </FormScreen>
  );
}

export default function RateScreen({ route: { params } }: ScreenProps<'RateOrder'>) {
  const order = useRoute(orderRoutes.one, { params });
  // Never a kept copy: the form starts from it, and saving would bring back the old words.
  const earlier = useRoute(orderRoutes.review, { params }, { keep: 'never' });
  if (!order.data || !earlier.data) {
    return <PendingScreen title={t('rateTitle')} of={order.data ? earlier : order} />;
  }
  return <RatingForm order={order.data} earlier={earlier.data.review} />;
}
