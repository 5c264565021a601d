import type { NewsKind } from '@citylife/contract/news';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { Fab } from '../../../../components/Fab';
import { PagedList, type ListHandle } from '../../../../components/PagedList';
import {
  emptyFeed,
  FeedFrame,
  ItemCard,
  KindBar,
  newsText,
  PinnedStrip,
  startWriting,
  useFeed,
} from '../../../../features/news';
import { useNeighbourhoodFilter } from '../../../../features/town';
import { store } from '../../../../store';
import { NewItemsPill, UpToDateLine } from './components/Markers';
import { styles } from './styles';
import { useFirstAlreadySeen } from './useLastVisit';

const NEAR_TOP = 40;

/** Rows of one shape are recycled into each other, which saves rebuilding their views. */
function shapeOf(id: string) {
  const card = store.getState().feed.news.cards[id];
  return card?.poll ? 'poll' : Math.min(card?.photos.length ?? 0, 2);
}

function Feed({ kind }: { kind: NewsKind | undefined }) {
  const { list, listed, pinned, waiting, showWaiting } = useFeed(kind);
  const handle = useRef<ListHandle<string>>(null);
  // At the very top, what is added should come into view; anywhere else, nothing may move.
  const [isScrolled, setIsScrolled] = useState(false);
  const firstSeen = useFirstAlreadySeen(listed);
  useScrollToTop(handle);

  const renderItem = useCallback(
    (id: string) => (
      <>
        {id === firstSeen && <UpToDateLine />}
        <ItemCard id={id} />
      </>
    ),
    [firstSeen],
  );

  // With nothing on screen to read, there is nothing that new items could move.
  const isEmpty = listed.length + pinned.length === 0;
  const showAtOnce = useEffectEvent(showWaiting);
  useEffect(() => void (isEmpty && waiting.length > 0 && showAtOnce()), [isEmpty, waiting.length]);

  function showNewItems() {
    setIsScrolled(false);
    showWaiting();
    handle.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={styles.list}>
      <PagedList
        ref={handle}
        testID="feed"
        list={list}
        renderItem={renderItem}
        getItemType={shapeOf}
        header={<PinnedStrip ids={pinned} />}
        empty={pinned.length === 0 ? emptyFeed() : null}
        holdsPosition={isScrolled}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > NEAR_TOP)}
      />
      <NewItemsPill count={waiting.length} onPress={showNewItems} />
      {(!isEmpty || !list.items) && (
        <Fab icon={faPen} label={newsText('write')} onPress={startWriting} />
      )}
    </View>
  );
}

export default function FeedScreen() {
  const [kind, setKind] = useState<NewsKind>();
  const neighbourhoodId = useNeighbourhoodFilter();
  return (
    <FeedFrame>
      <KindBar kind={kind} onChange={setKind} />
      <Feed key={`${kind} ${neighbourhoodId}`} kind={kind} />
    </FeedFrame>
  );
}
