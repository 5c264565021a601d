import type { PageQuery } from '@citylife/contract/fields';
import type { Review } from '@citylife/contract/reviews';
import { toIso } from '@citylife/contract/time';
import { sql, type InferResult } from 'kysely';
import { newId, nextSeq, seqBelow, toPage, type Store, type Tx, type Viewer } from '../../platform';
import { notBlockedBy, PUBLIC_USER_COLUMNS, toPublicUser } from '../accounts';
import type { ReviewRow } from './tables';

const SCORE_PER_STAR = 100;

/** To select and sort by, after `leftJoin('ratings', 'ratings.targetId', ...)`. 0 with no reviews. */
export const RATING_SCORE = sql<number>`coalesce(ratings.score, 0)`;
export const RATING_COUNT = sql<number>`coalesce(ratings.count, 0)`;

export const ratingAvgOf = (score: number) => score / SCORE_PER_STAR;

const reviewRows = ({ query }: Store) =>
  query
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .selectAll('reviews')
    .select(PUBLIC_USER_COLUMNS);

const toReview = (row: InferResult<ReturnType<typeof reviewRows>>[number]): Review => ({
  id: row.id,
  targetType: row.targetType,
  targetId: row.targetId,
  authorId: row.authorId,
  author: toPublicUser(row),
  stars: row.stars,
  text: row.text,
  hiddenReason: row.hiddenReason,
  createdAt: toIso(row.createdAt),
});

export async function findReview(store: Store, id: string) {
  const row = await reviewRows(store).where('reviews.id', '=', id).executeTakeFirst();
  return row && toReview(row);
}

export async function findMyReview(store: Store, authorId: string, targetId: string) {
  const row = await reviewRows(store)
    .where('authorId', '=', authorId)
    .where('targetId', '=', targetId)
    .executeTakeFirst();
  return row && toReview(row);
}

export async function listReviews(
  store: Store,
  viewer: Viewer | null,
  { targetId, cursor, limit }: PageQuery & { targetId: string },
) {
  const rows = await reviewRows(store)
    .where('targetId', '=', targetId)
    .where('seq', '<', seqBelow(cursor))
    .where((eb) => eb('hiddenReason', 'is', null).or('authorId', '=', viewer?.id ?? ''))
    .where(notBlockedBy(viewer, 'reviews.authorId'))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toReview, (row) => row.seq);
}

export const listReviewsOf = async (store: Store, authorId: string) =>
  (await reviewRows(store).where('authorId', '=', authorId).execute()).map(toReview);

async function recomputeRating({ query }: Tx, targetId: string) {
  const { count, stars } = await query
    .selectFrom('reviews')
    .select((eb) => [eb.fn.countAll<number>().as('count'), eb.fn.sum('stars').as('stars')])
    .where('targetId', '=', targetId)
    .where('hiddenReason', 'is', null)
    .executeTakeFirstOrThrow();
  await query.deleteFrom('ratings').where('targetId', '=', targetId).execute();
  if (count === 0) return;
  const score = Math.round((Number(stars) * SCORE_PER_STAR) / count);
  await query.insertInto('ratings').values({ targetId, score, count }).execute();
}

/**
 * Saves a user's one review of a target, in place of any earlier one. That keeps its id, and stays
 * hidden if it was, so an edit cannot shake off reports. The caller decides who may review.
 */
export async function saveReview(tx: Tx, review: Omit<ReviewRow, 'seq' | 'id' | 'hiddenReason'>) {
  const { stars, text, createdAt, authorId, targetType, targetId } = review;
  const latest = { seq: await nextSeq(tx, 'reviews'), stars, text, createdAt };
  const { id } = await tx.query
    .insertInto('reviews')
    .values({ ...latest, id: newId(), authorId, targetType, targetId, hiddenReason: null })
    .onConflict((conflict) => conflict.columns(['authorId', 'targetId']).doUpdateSet(latest))
    .returning('id')
    .executeTakeFirstOrThrow();
  await recomputeRating(tx, targetId);
  return id;
}

export async function setReviewHidden(tx: Tx, review: Review, hiddenReason: string | null) {
  await tx.query.updateTable('reviews').set({ hiddenReason }).where('id', '=', review.id).execute();
  await recomputeRating(tx, review.targetId);
}

export async function deleteReview(tx: Tx, { id, targetId }: Review) {
  await tx.query.deleteFrom('reviews').where('id', '=', id).execute();
  await recomputeRating(tx, targetId);
}

export async function deleteReviewsOfTarget(tx: Tx, targetId: string) {
  await tx.query.deleteFrom('reviews').where('targetId', '=', targetId).execute();
  await recomputeRating(tx, targetId);
}
