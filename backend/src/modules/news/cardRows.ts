import { audienceOf, keepsHistory, type NewsCard, type NewsFilter } from '@citylife/contract/news';
import { toMillis } from '@citylife/contract/time';
import type { Tables } from '../../platform';
import { toPublicUser, type PublicUserColumns } from '../accounts';

export interface CardRow extends PublicUserColumns {
  seq: number;
  card: string;
}

/** The stored card with its author spliced in: a page is sent without parsing any of it. */
export const cardJson = (row: CardRow) =>
  `${row.card.slice(0, -1)},"authorId":${JSON.stringify(row.publicId)},"author":${JSON.stringify(toPublicUser(row))}}`;

export const toCard = (row: CardRow) => JSON.parse(cardJson(row)) as NewsCard;

export const problemKey = (neighbourhoodId: string | null, category: string) =>
  `${neighbourhoodId}:${category}`;

/** The columns that indexes are built on. */
export function indexedColumns(card: NewsCard) {
  const { problem, poll } = card;
  const published = card.status === 'published';
  const featuredUntil = card.pinnedUntil ?? card.breakingUntil;
  return {
    status: card.status,
    kind: card.kind,
    authorId: card.authorId,
    openProblemKey:
      published && problem && problem.status !== 'resolved'
        ? problemKey(card.neighbourhoodId, problem.category)
        : null,
    featuredUntil: published && featuredUntil ? toMillis(featuredUntil) : null,
    isPinned: card.pinnedUntil ? 1 : 0,
    isSyndicated: published && keepsHistory(card) ? 1 : 0,
    pollClosesAt: published && poll && !poll.closed ? toMillis(poll.closesAt) : null,
  } as const;
}

export const storedJson = (card: NewsCard) =>
  JSON.stringify({ ...card, authorId: undefined, author: undefined });

export function toNewsRow(card: NewsCard): Tables['news'] {
  const { seq, id, revision } = card;
  return { seq, id, revision, ...indexedColumns(card), card: storedJson(card) };
}

const [EVERYWHERE, WHOLE_TOWN] = ['*', '+'];
const feedName = (place: string, kind = '*') => `${place}:${kind}`;

/** The feeds whose merged rows are a filter's list. */
export const feedsFor = ({ kind, neighbourhoodId }: NewsFilter) =>
  (neighbourhoodId ? [neighbourhoodId, WHOLE_TOWN] : [EVERYWHERE]).map((place) =>
    feedName(place, kind),
  );

/** The feeds that list an item. A pinned item is in none until its pin ends. */
export const feedsListing = (card: NewsCard) =>
  card.status !== 'published' || card.pinnedUntil
    ? []
    : [EVERYWHERE, ...(audienceOf(card) ?? [WHOLE_TOWN])].flatMap((place) => [
        feedName(place),
        feedName(place, card.kind),
      ]);
