import {
  matchesFilter,
  type NewsCard,
  type NewsDetail,
  type NewsFilter,
  type NewsItem,
  type NewsMarks,
  type NewsRemoval,
  type PollUpdate,
} from '@citylife/contract/news';
import type { NewsChanges, NewsPage } from '@citylife/contract/newsRoutes';
import type { Poll } from '@citylife/contract/polls';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/**
 * The stretch of one filter's feed that has been loaded. It holds no ids: its list is every
 * stored card that matches the filter and lies between these two marks, so an item cannot be
 * listed twice or out of order, however it arrived.
 */
export interface Timeline {
  /** The `seq` of the oldest item loaded, or 0 at the end of the feed. */
  floor: number;
  /** Newer items wait behind the pill. */
  ceiling: number;
  nextCursor: string | null;
}

export interface NewsState {
  cards: Record<string, NewsCard>;
  /** Apart from the cards, so that a broadcast cannot erase them. */
  marks: Record<string, NewsMarks>;
  /** The revision at which an item was removed, so that a late copy cannot bring it back. */
  removedAt: Record<string, number>;
  timelines: Record<string, Timeline>;
  /** Everything up to here is known. Events never move it: one may follow some that were lost. */
  position: number | null;
}

export const emptyNews: NewsState = {
  cards: {},
  marks: {},
  removedAt: {},
  timelines: {},
  position: null,
};

export const timelineKey = ({ kind, neighbourhoodId }: NewsFilter) =>
  `${kind ?? ''} ${neighbourhoodId ?? ''}`;

const laterPoll = (held: Poll | null, heard: Poll | null) =>
  held && heard && held.revision >= heard.revision ? held : heard;

function storeCard(state: NewsState, card: NewsCard) {
  const held = state.cards[card.id];
  const removedAt = state.removedAt[card.id] ?? 0;
  if (removedAt > card.revision || (held && held.revision > card.revision)) return;
  const isSameAuthor =
    held?.author.displayName === card.author.displayName &&
    held.author.officialTitle === card.author.officialTitle;
  // Keeping the same object keeps its row from being drawn again.
  if (held?.revision === card.revision && isSameAuthor) return;
  state.cards[card.id] = { ...card, poll: laterPoll(held?.poll ?? null, card.poll) };
}

function storeItem(state: NewsState, item: NewsItem) {
  const {
    mine,
    body: _body,
    timeline: _timeline,
    hiddenReason: _reason,
    ...card
  } = item as NewsDetail;
  storeCard(state, card);
  const held = state.marks[card.id];
  // A vote is never taken back, so an answer from before it must not hide it.
  const marks = { ...mine, vote: mine?.vote ?? held?.vote };
  if (held?.vote !== marks.vote || held?.saved !== marks.saved || held?.meToo !== marks.meToo)
    state.marks[card.id] = marks;
}

function remove(state: NewsState, { id, revision }: NewsRemoval) {
  state.removedAt[id] = Math.max(revision, state.removedAt[id] ?? 0);
  const held = state.cards[id];
  if (held && held.revision < revision) delete state.cards[id];
}

/** A page is the whole truth about its stretch: a stored card that it lacks has left that feed. */
function dropAbsent(
  state: NewsState,
  filter: NewsFilter,
  page: NewsPage,
  floor: number,
  below: number,
) {
  const present = new Set([...page.items, ...page.pinned, ...page.breaking].map(({ id }) => id));
  const isFirst = below === Infinity;
  for (const card of Object.values(state.cards)) {
    const isCovered = card.pinnedUntil
      ? isFirst
      : (card.seq >= floor && card.seq < below) || (isFirst && card.breakingUntil);
    const isExpected =
      card.status === 'published' && card.revision <= page.position && matchesFilter(card, filter);
    if (isCovered && isExpected && !present.has(card.id)) delete state.cards[card.id];
  }
}

export const newsSlice = createSlice({
  name: 'news',
  initialState: emptyNews,
  reducers: {
    pageLoaded(
      state,
      {
        payload: { filter, cursor, page },
      }: PayloadAction<{ filter: NewsFilter; cursor?: string; page: NewsPage }>,
    ) {
      const key = timelineKey(filter);
      const continued = cursor ? state.timelines[key] : undefined;
      // The list was reloaded while this page was on its way.
      if (cursor && continued?.nextCursor !== cursor) return;
      const floor = page.nextCursor ? (page.items.at(-1)?.seq ?? 0) : 0;
      dropAbsent(state, filter, page, floor, continued?.floor ?? Infinity);
      for (const item of [...page.items, ...page.pinned, ...page.breaking]) storeItem(state, item);
      state.timelines[key] = {
        floor,
        ceiling: continued?.ceiling ?? page.position,
        nextCursor: page.nextCursor,
      };
      state.position = Math.min(state.position ?? Infinity, page.position);
    },

    changesLoaded(
      state,
      { payload: { since, changes } }: PayloadAction<{ since: number; changes: NewsChanges }>,
    ) {
      // The server went back in time, to a backup: no revision that we hold means anything.
      if (changes.position < since) return emptyNews;
      if (changes.reload) return { ...state, timelines: {}, position: null };
      changes.items.forEach((item) => storeItem(state, item));
      changes.removed.forEach((removal) => remove(state, removal));
      if (state.position !== null && state.position >= since)
        state.position = Math.max(state.position, changes.position);
    },

    newItemsShown(state, { payload: filter }: PayloadAction<NewsFilter>) {
      const timeline = state.timelines[timelineKey(filter)];
      if (timeline)
        timeline.ceiling = Object.values(state.cards).reduce(
          (top, { seq }) => Math.max(top, seq),
          timeline.ceiling,
        );
    },

    itemsLoaded(state, { payload }: PayloadAction<NewsItem[]>) {
      payload.forEach((item) => storeItem(state, item));
    },

    cardHeard: (state, { payload }: PayloadAction<NewsCard>) => storeCard(state, payload),

    removalHeard: (state, { payload }: PayloadAction<NewsRemoval>) => remove(state, payload),

    /** The server says that it is gone, without saying since when. */
    itemMissed(state, { payload: id }: PayloadAction<string>) {
      delete state.cards[id];
    },

    pollHeard(state, { payload: { id, ...poll } }: PayloadAction<PollUpdate>) {
      const card = state.cards[id];
      if (card?.poll) card.poll = laterPoll(card.poll, poll);
    },

    /** A vote was refused by the server's clock. */
    pollEnded(state, { payload: id }: PayloadAction<string>) {
      const poll = state.cards[id]?.poll;
      if (poll) poll.closed = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => ({
      ...state,
      marks: {},
      cards: Object.fromEntries(
        Object.entries(state.cards).filter(([, card]) => card.status === 'published'),
      ),
    })),
});

export const newsActions = newsSlice.actions;
