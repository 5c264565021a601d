import { newsRoutes } from '@citylife/contract/newsRoutes';
import { PagedList } from '../../../../components/PagedList';
import { emptyFeed, newsText as t, renderItemCard, useStoredList } from '../../../../features/news';
import { useRouteList } from '../../../../hooks/useRoute';
import { Screen } from '../../../../layout/Screen';

export default function MyPostsScreen() {
  const list = useStoredList(useRouteList(newsRoutes.mine));
  return (
    <Screen title={t('myPosts')}>
      <PagedList
        list={list}
        renderItem={renderItemCard}
        empty={{ ...emptyFeed(), title: t('noPosts') }}
      />
    </Screen>
  );
}
