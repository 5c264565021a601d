import { newsRoutes } from '@citylife/contract/newsRoutes';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { PagedList } from '../../../../components/PagedList';
import { newsText as t, renderItemCard, useStoredList } from '../../../../features/news';
import { useRouteList } from '../../../../hooks/useRoute';
import { Screen } from '../../../../layout/Screen';

export default function SavedNewsScreen() {
  const list = useStoredList(useRouteList(newsRoutes.saved));
  return (
    <Screen title={t('savedItems')}>
      <PagedList
        list={list}
        renderItem={renderItemCard}
        empty={{ icon: faBookmark, title: t('noSaved'), hint: t('noSavedHint') }}
      />
    </Screen>
  );
}
