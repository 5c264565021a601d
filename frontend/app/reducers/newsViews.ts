import type { Me } from '@citylife/contract/accounts';
import { matchesFilter, type NewsCard, type NewsFilter } from '@citylife/contract/news';
import { timelineKey, type NewsState } from './news';

type Reader = Pick<Me, 'id' | 'blockedUserIds'> | null;

const newestFirst = (cards: NewsCard[]) => cards.sort((a, b) => b.seq - a.seq);

/** One filter's feed, as ids, newest first. */
export function viewOfFeed(
  { cards, timelines }: Pick<NewsState, 'cards' | 'timelines'>,
  filter: NewsFilter,
  reader: Reader,
) {
  const timeline = timelines[timelineKey(filter)];
  const view = {
    listed: [] as string[],
    pinned: [] as string[],
    waiting: [] as string[],
    latest: [] as string[],
    breaking: [] as string[],
  };
  if (!timeline) return view;
  const readable = (card: NewsCard) =>
    card.status === 'published' &&
    matchesFilter(card, filter) &&
    !reader?.blockedUserIds.includes(card.authorId ?? '');
  for (const card of newestFirst(Object.values(cards).filter(readable))) {
    if (card.breakingUntil) view.breaking.push(card.id);
    if (card.seq < timeline.floor && !card.pinnedUntil) continue;
    view.latest.push(card.id);
    const isWaiting = card.seq > timeline.ceiling && card.authorId !== reader?.id;
    view[isWaiting ? 'waiting' : card.pinnedUntil ? 'pinned' : 'listed'].push(card.id);
  }
  return view;
}

export type FeedView = ReturnType<typeof viewOfFeed>;

const KEPT_CARDS = 120;
// Other kept lists, such as the saved items, may still hold a copy of what was removed.
const KEPT_REMOVALS = 300;

/** What is kept on the phone: the newest cards, and timelines cut to match. */
export function recentNews(state: NewsState): NewsState {
  const all = newestFirst(Object.values(state.cards));
  const cut = all[KEPT_CARDS - 1]?.seq ?? 0;
  const kept = all.filter((card) => card.seq >= cut || card.pinnedUntil);
  const timelines = Object.entries(state.timelines).map(([key, timeline]) => [
    key,
    timeline.floor >= cut ? timeline : { ...timeline, floor: cut, nextCursor: String(cut) },
  ]);
  return {
    position: state.position,
    removedAt: Object.fromEntries(Object.entries(state.removedAt).slice(-KEPT_REMOVALS)),
    cards: Object.fromEntries(kept.map((card) => [card.id, card])),
    marks: Object.fromEntries(
      kept.flatMap(({ id }) => (state.marks[id] ? [[id, state.marks[id]]] : [])),
    ),
    timelines: Object.fromEntries(timelines) as NewsState['timelines'],
  };
}
