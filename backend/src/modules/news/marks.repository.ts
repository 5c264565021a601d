import type { NewsMarks } from '@citylife/contract/news';
import { prepared, type Store, type Tables, type Tx } from '../../platform';
import type { Audience } from '../notifications';
import type { Mark } from './tables';

const readMarks = prepared<{ userId: string; from: number; to: number }>()(({ query }, slot) =>
  query
    .selectFrom('newsMarks')
    .select(['seq', 'mark', 'optionId'])
    .where('userId', '=', slot('userId'))
    .where('seq', '>=', slot('from'))
    .where('seq', '<=', slot('to')),
);

/** One user's marks on these items, and perhaps on some between them, by `seq`. */
export async function findMarks(
  store: Store,
  userId: string | undefined,
  items: { seq: number }[],
) {
  const bySeq = new Map<number, NewsMarks>();
  if (!userId || items.length === 0) return bySeq;
  const seqs = items.map(({ seq }) => seq);
  for (const { seq, mark, optionId } of await readMarks(store, {
    userId,
    from: Math.min(...seqs),
    to: Math.max(...seqs),
  })) {
    bySeq.set(seq, { ...bySeq.get(seq), [mark]: optionId ?? true });
  }
  return bySeq;
}

const insert = prepared<Record<string, unknown> & Tables['newsMarks']>()(({ query }, slot) =>
  query
    .insertInto('newsMarks')
    .values({
      userId: slot('userId'),
      seq: slot('seq'),
      mark: slot('mark'),
      optionId: slot('optionId'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq'),
);

/** False if the user has left this mark already: the primary key decides, not a prior read. */
export const addMark = async (
  tx: Tx,
  userId: string,
  seq: number,
  mark: Mark,
  optionId: string | null = null,
) => (await insert(tx, { userId, seq, mark, optionId })).length > 0;

export async function removeMark({ query }: Tx, userId: string, seq: number, mark: Mark) {
  const { numDeletedRows } = await query
    .deleteFrom('newsMarks')
    .where((eb) => eb.and({ userId, seq, mark }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** An item's author, and those who left a mark on it. */
export const authorAndMarkers =
  ({ seq, authorId }: { seq: number; authorId: string | null }, mark: Mark): Audience =>
  (eb) =>
    eb('users.id', '=', authorId ?? '').or(
      'users.id',
      'in',
      eb.selectFrom('newsMarks').select('userId').where('seq', '=', seq).where('mark', '=', mark),
    );

export const listMarksOf = ({ query }: Store, userId: string) =>
  query
    .selectFrom('newsMarks')
    .innerJoin('news', 'news.seq', 'newsMarks.seq')
    .select(['news.id as newsId', 'mark', 'optionId'])
    .where('userId', '=', userId)
    .execute();

export const deleteMarksOf = ({ query }: Tx, userId: string) =>
  query.deleteFrom('newsMarks').where('userId', '=', userId).execute();
