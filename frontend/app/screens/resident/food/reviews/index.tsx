import { reviewRoutes } from '@citylife/contract/reviews';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { PagedList } from '../../../../components/PagedList';
import { ReviewCard, reviewText as t } from '../../../../features/reviews';
import { useRouteList } from '../../../../hooks/useRoute';
import { Screen } from '../../../../layout/Screen';
import type { ScreenProps } from '../../../../services/navigation';

export default function ReviewsScreen({ route }: ScreenProps<'Reviews'>) {
  const list = useRouteList(reviewRoutes.list, { query: { targetId: route.params.id } });
  return (
    <Screen title={t('title')}>
      <PagedList
        list={list}
        renderItem={(review) => <ReviewCard review={review} />}
        empty={{ icon: faStar, title: t('none') }}
      />
    </Screen>
  );
}
