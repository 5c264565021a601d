import { reviewInputSchema } from '@citylife/contract/reviews';
import { tradeRoutes, type TradespersonDetail } from '@citylife/contract/trades';
import { SectionTitle } from '../../../../components/Rows';
import { ReviewFields } from '../../../../features/reviews';
import { tradeText as t, TRADE_VIEWS } from '../../../../features/trades';
import { useRoute } from '../../../../hooks/useRoute';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { write } from '../../../../hooks/writes';
import { common } from '../../../../i18n/common';
import { FormScreen } from '../../../../layout/FormScreen';
import { PendingScreen } from '../../../../layout/Screen';
import { goBack, type ScreenProps } from '../../../../services/navigation';
import { toast } from '../../../../services/toast';

function ReviewForm({ person: { id, name, myReview } }: { person: TradespersonDetail }) {
  const form = useSchemaForm(reviewInputSchema, {
    stars: myReview?.stars ?? 0,
    text: myReview?.text ?? '',
  });
  const save = form.submit(async (body) => {
    await write(tradeRoutes.review, { params: { id }, body }, TRADE_VIEWS);
    toast(common('saved'));
    goBack();
  });
  return (
    <FormScreen
      title={t('yourReview')}
      form={form}
      submit={{ label: common('save'), onPress: save }}
    >
      <SectionTitle title={name} />
      <ReviewFields form={form} />
    </FormScreen>
  );
}

export default function ReviewTradespersonScreen({
  route: { params },
}: ScreenProps<'ReviewTradesperson'>) {
  const loaded = useRoute(tradeRoutes.detail, { params });
  if (!loaded.data) return <PendingScreen title={t('yourReview')} of={loaded} />;
  return <ReviewForm person={loaded.data} />;
}
