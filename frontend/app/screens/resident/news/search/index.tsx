import type { NewsKind } from '@citylife/contract/news';
import { newsRoutes } from '@citylife/contract/newsRoutes';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../../../components/PagedList';
import { SearchBox } from '../../../../components/SearchBox';
import { EmptyState } from '../../../../components/States';
import { KindBar, newsText as t, renderItemCard, useStoredList } from '../../../../features/news';
import { NeighbourhoodChip, useNeighbourhoodFilter } from '../../../../features/town';
import { useDebounced } from '../../../../hooks/useDebounced';
import { useRouteList } from '../../../../hooks/useRoute';
import { common } from '../../../../i18n/common';
import { Screen } from '../../../../layout/Screen';
import { styles } from './styles';

const SHORTEST_SEARCH = 2;

export default function NewsSearchScreen() {
  const [text, setText] = useState('');
  const [kind, setKind] = useState<NewsKind>();
  const query = { q: useDebounced(text.trim()), kind, neighbourhoodId: useNeighbourhoodFilter() };
  const isSearching = query.q.length >= SHORTEST_SEARCH;
  const list = useStoredList(
    useRouteList(newsRoutes.list, { query }, { skip: !isSearching, keep: 'never' }),
  );
  return (
    <Screen title={common('search')} actions={<NeighbourhoodChip />}>
      <View style={styles.query}>
        <SearchBox autoFocus label={t('search')} value={text} onChange={setText} />
      </View>
      <KindBar kind={kind} onChange={setKind} />
      {isSearching ? (
        <PagedList
          key={JSON.stringify(query)}
          list={list}
          renderItem={renderItemCard}
          empty={{ icon: faMagnifyingGlass, title: common('noMatch'), hint: t('noMatchHint') }}
        />
      ) : (
        <EmptyState icon={faMagnifyingGlass} title={t('search')} hint={t('searchHint')} />
      )}
    </Screen>
  );
}
