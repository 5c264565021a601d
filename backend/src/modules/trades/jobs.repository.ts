import type { PageQuery } from '@citylife/contract/fields';
import { toIso } from '@citylife/contract/time';
import type { JobStatus, TradeJob } from '@citylife/contract/trades';
import { seqBelow, toPage, type Store, type Tx, type Viewer } from '../../platform';
import {
  notBlockedBy,
  PUBLIC_USER_COLUMNS,
  toPublicUser,
  type PublicUserColumns,
} from '../accounts';
import type { JobRow } from './tables';

const jobRows = ({ query }: Store) =>
  query
    .selectFrom('tradeJobs')
    .innerJoin('tradespeople', 'tradespeople.id', 'tradeJobs.tradespersonId')
    .leftJoin('users', 'users.id', 'tradeJobs.customerId')
    .selectAll('tradeJobs')
    .select(PUBLIC_USER_COLUMNS)
    .orderBy('tradeJobs.seq', 'desc');

const toJob = (row: JobRow & PublicUserColumns): TradeJob => ({
  id: row.id,
  tradespersonId: row.tradespersonId,
  customer: toPublicUser(row),
  status: row.status,
  createdAt: toIso(row.createdAt),
});

export async function findJob(store: Store, id: string) {
  const row = await jobRows(store).where('tradeJobs.id', '=', id).executeTakeFirst();
  return row && toJob(row);
}

export async function findLatestJob(store: Store, customerId: string, tradespersonId: string) {
  const row = await jobRows(store)
    .where('customerId', '=', customerId)
    .where('tradespersonId', '=', tradespersonId)
    .limit(1)
    .executeTakeFirst();
  return row && toJob(row);
}

export async function pageOwnJobs(
  store: Store,
  tradesperson: Viewer,
  { status, cursor, limit }: PageQuery & { status: JobStatus },
) {
  // As one value, not through the join, so that the index gives the order on both engines.
  const profileId = store.query
    .selectFrom('tradespeople')
    .select('id')
    .where('userId', '=', tradesperson.id);
  const rows = await jobRows(store)
    .where('tradespersonId', '=', profileId)
    .where('status', '=', status)
    .where('tradeJobs.seq', '<', seqBelow(cursor))
    .where(notBlockedBy(tradesperson, 'tradeJobs.customerId'))
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toJob, (row) => row.seq);
}

export const listJobsOf = async (
  store: Store,
  side: 'customerId' | 'tradespeople.userId',
  userId: string,
) => (await jobRows(store).where(side, '=', userId).execute()).map(toJob);

export const insertJob = ({ query }: Tx, job: JobRow) =>
  query.insertInto('tradeJobs').values(job).execute();

export const setJobStatus = ({ query }: Tx, id: string, status: JobStatus) =>
  query.updateTable('tradeJobs').set({ status }).where('id', '=', id).execute();

/** Completed work stays on the tradesperson's record, without its customer. */
export async function forgetCustomer({ query }: Tx, customerId: string) {
  await query
    .updateTable('tradeJobs')
    .set({ customerId: null })
    .where('customerId', '=', customerId)
    .where('status', '=', 'completed')
    .execute();
  await query.deleteFrom('tradeJobs').where('customerId', '=', customerId).execute();
}
