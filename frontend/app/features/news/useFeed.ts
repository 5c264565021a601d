import { newsRoom, type NewsFilter, type NewsItem, type NewsKind } from '@citylife/contract/news';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useRoom, useServerEvent } from '../../hooks/useLive';
import type { LoadedList } from '../../hooks/useRoute';
import { selectMe, useAppState } from '../../hooks/useStore';
import { newsActions, timelineKey } from '../../reducers/news';
import { viewOfFeed, type FeedView } from '../../reducers/newsViews';
import { call } from '../../services/http';
import { store, type AppState } from '../../store';
import { resumed } from '../../store/connectivity';
import { asFailure, type Failure } from '../../utils/failure';
import { useNeighbourhoodFilter } from '../town';
import { createFeedSync } from './feedSync';

const selectNews = (state: AppState) => state.feed.news;
const sync = createFeedSync({
  call,
  dispatch: store.dispatch,
  getNews: () => selectNews(store.getState()),
});

// A failure shows as the offline banner, and the next connection catches up again.
const catchUp = () => void sync.catchUp().catch(() => undefined);

/** Runs once, for the whole app: feeds the store from the socket, and fills what it missed. */
export function useLiveNews() {
  useRoom(newsRoom(useNeighbourhoodFilter()), catchUp);
  useEffect(() => resumed.on(catchUp), []);
  useServerEvent('news:new', (card) => store.dispatch(newsActions.cardHeard(card)));
  useServerEvent('news:update', (card) => store.dispatch(newsActions.cardHeard(card)));
  useServerEvent('news:removed', (removal) => store.dispatch(newsActions.removalHeard(removal)));
  useServerEvent('poll:update', (poll) => store.dispatch(newsActions.pollHeard(poll)));
}

export const useCard = (id: string) => useAppState((state) => selectNews(state).cards[id]);
export const useMarks = (id: string) => useAppState((state) => selectNews(state).marks[id]);

const isSameView = (a: FeedView, b: FeedView) =>
  (Object.keys(a) as (keyof FeedView)[]).every((list) => shallowEqual(a[list], b[list]));

/** The live feed of one kind, or of all, in the chosen neighbourhood. A count's change does not redraw it. */
export function useFeed(kind?: NewsKind) {
  const neighbourhoodId = useNeighbourhoodFilter();
  const filter: NewsFilter = useMemo(() => ({ kind, neighbourhoodId }), [kind, neighbourhoodId]);
  const selectView = useMemo(
    () =>
      createSelector(
        [
          (state: AppState) => selectNews(state).cards,
          (state: AppState) => selectNews(state).timelines,
          selectMe,
        ],
        (cards, timelines, me) => viewOfFeed({ cards, timelines }, filter, me),
      ),
    [filter],
  );
  const view = useAppState(selectView, isSameView);
  const nextCursor = useAppState(
    (state) => selectNews(state).timelines[timelineKey(filter)]?.nextCursor,
  );
  const isLoaded = nextCursor !== undefined;

  const [failed, setFailed] = useState<{ filter: NewsFilter; failure: Failure }>();
  const failure = failed?.filter === filter ? failed.failure : undefined;
  const watched = (work: Promise<void>) =>
    work.then(
      () => setFailed(undefined),
      (thrown: unknown) => setFailed({ filter, failure: asFailure(thrown) }),
    );
  const reload = () => watched(sync.loadFirst(filter));

  const load = useEffectEvent(reload);
  useEffect(() => void load(), [filter]);
  // A catch-up that was too far behind has dropped the timeline, or the first try failed.
  useEffect(() => {
    if (isLoaded) return;
    void load();
    return resumed.on(() => void load());
  }, [isLoaded]);

  const reader = useAppState(
    (state) => `${selectMe(state)?.id} ${selectMe(state)?.blockedUserIds.join()}`,
  );
  const lastReader = useRef(reader);
  const reread = useEffectEvent(() => watched(sync.reread(filter)));
  useEffect(() => {
    if (lastReader.current !== reader) void reread();
    lastReader.current = reader;
  }, [reader]);

  const list: LoadedList<string> = {
    items: isLoaded ? view.listed : undefined,
    failure,
    hasMore: Boolean(nextCursor),
    loadMore: () => void watched(sync.loadMore(filter)),
    reload,
  };
  return { ...view, list, showWaiting: () => store.dispatch(newsActions.newItemsShown(filter)) };
}

const alreadyStored = new WeakSet<NewsItem>();

/** Each answer is stored once: read again from a cache, it would undo a later save or "me too". */
export function storeItems(...items: NewsItem[]) {
  const { cards } = selectNews(store.getState());
  const fresh = items.filter((item) => !alreadyStored.has(item) || !cards[item.id]);
  for (const item of fresh) alreadyStored.add(item);
  if (fresh.length > 0) store.dispatch(newsActions.itemsLoaded(fresh));
}

/** Puts any list of items into the store, and gives it as ids, so that its cards are live too. */
export function useStoredList(list: LoadedList<NewsItem>): LoadedList<string> {
  const { items } = list;
  useEffect(() => items && storeItems(...items), [items]);
  const ids = useAppState(
    (state) => items?.map(({ id }) => id).filter((id) => selectNews(state).cards[id]),
    shallowEqual,
  );
  // For one frame after a page arrives, the store does not hold it yet.
  const isStored = useAppState(
    (state) => !items?.[0] || Boolean(ids?.length) || items[0].id in selectNews(state).removedAt,
  );
  return { ...list, items: isStored ? ids : undefined };
}
