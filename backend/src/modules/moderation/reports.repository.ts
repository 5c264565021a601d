import type { PageQuery } from '@citylife/contract/fields';
import { REPORT_REASONS, type Report } from '@citylife/contract/reports';
import { toIso } from '@citylife/contract/time';
import { z } from 'zod';
import { cursorInt, nextSeq, readCursor, toPage, type Store, type Tx } from '../../platform';
import type { Audience } from '../notifications';
import type { ReportRow, Target } from './tables';

const keyOf = ({ targetType, targetId }: Target) => ({ targetType, targetId });

const toReport = ({ resolvedAt, createdAt, ...report }: ReportRow): Report => ({
  ...report,
  status: resolvedAt === null ? 'open' : 'resolved',
  createdAt: toIso(createdAt),
});

/** False if this user has reported the target before: the key decides, not a prior read. */
export async function insertReport(tx: Tx, report: ReportRow) {
  const inserted = await tx.query
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return false;
  const seq = await nextSeq(tx, 'reportCases');
  await tx.query
    .insertInto('reportCases')
    .values({ ...keyOf(report), seq, isHidden: 0, openedAt: report.createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return true;
}

export const listReportsBy = async ({ query }: Store, column: 'id' | 'reporterId', value: string) =>
  (await query.selectFrom('reports').selectAll().where(column, '=', value).execute()).map(toReport);

/** Newest first. */
export const listOpenReports = ({ query }: Store, target: Target) =>
  query
    .selectFrom('reports')
    .select(['reporterId', 'reason', 'note'])
    .where((eb) => eb.and(keyOf(target)))
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();

export const markCaseHidden = ({ query }: Tx, target: Target) =>
  query
    .updateTable('reportCases')
    .set({ isHidden: 1 })
    .where((eb) => eb.and(keyOf(target)))
    .execute();

/** Resolves a target's open reports, and takes it out of the queue. */
export async function closeCase({ query }: Tx, target: Target, resolvedAt: number) {
  await query
    .updateTable('reports')
    .set({ resolvedAt })
    .where((eb) => eb.and(keyOf(target)))
    .where('resolvedAt', 'is', null)
    .execute();
  await query
    .deleteFrom('reportCases')
    .where((eb) => eb.and(keyOf(target)))
    .execute();
}

const caseCursor = z.tuple([cursorInt.pipe(z.literal([0, 1])), cursorInt]);

export async function listCases({ query }: Store, { cursor, limit }: PageQuery) {
  const [isHidden, seq] = readCursor(cursor, caseCursor) ?? ([1, 0] as const);
  const rows = await query
    .selectFrom('reportCases')
    .selectAll()
    .where('isHidden', '<=', isHidden)
    .where((eb) => eb('isHidden', '<', isHidden).or('seq', '>', seq))
    .orderBy('isHidden', 'desc')
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => row,
    (row) => [row.isHidden, row.seq],
  );
}

export async function countCases({ query }: Store) {
  const { count } = await query
    .selectFrom('reportCases')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function deleteReportsResolvedBefore({ query }: Tx, instant: number) {
  await query.deleteFrom('reports').where('resolvedAt', '<', instant).execute();
}

/** An editor still sees that something was reported, but nothing of who did or of their words. */
export async function disownReports({ query }: Tx, reporterId: string) {
  const theirs = query.updateTable('reports').where('reporterId', '=', reporterId);
  await theirs.where('reason', 'not in', REPORT_REASONS).set({ reason: 'other' }).execute();
  await theirs.set({ reporterId: null, note: '' }).execute();
}

export const editors: Audience = (eb) => eb('users.roles', 'like', '%"editor"%');
