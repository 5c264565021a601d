import { hash } from 'node:crypto';
import { toIso } from '@citylife/contract/time';
import { found, type Store, type Tx } from '../../platform';
import { findUser } from '../accounts';

const fingerprint = (phone: string) => hash('sha256', phone, 'base64url');
const toIsoOrNull = (instant: number | null) => (instant === null ? null : toIso(instant));

/** All that the accounts' own tables hold on a user, but for the hashes of their tokens. */
export async function readAccount(store: Store, userId: string) {
  const user = found(await findUser(store, userId));
  const { query } = store;
  const [signIns, blocks] = await Promise.all([
    query.selectFrom('sessions').select('createdAt').where('userId', '=', userId).execute(),
    query.selectFrom('blocks').select('blockedId').where('userId', '=', userId).execute(),
  ]);
  return {
    ...user,
    roles: JSON.parse(user.roles) as unknown,
    officialNeighbourhoodIds: JSON.parse(user.officialNeighbourhoodIds ?? 'null') as unknown,
    termsAcceptedAt: toIsoOrNull(user.termsAcceptedAt),
    suspendedUntil: toIsoOrNull(user.suspendedUntil),
    createdAt: toIso(user.createdAt),
    signedInAt: signIns.map(({ createdAt }) => toIso(createdAt)),
    blockedUserIds: blocks.map(({ blockedId }) => blockedId),
  };
}

export const holdSuspension = ({ query }: Tx, phone: string, until: number) =>
  query
    .insertInto('suspendedNumbers')
    .values({ phoneHash: fingerprint(phone), until })
    .execute();

export const takeHeldSuspension = ({ query }: Tx, phone: string) =>
  query
    .deleteFrom('suspendedNumbers')
    .where('phoneHash', '=', fingerprint(phone))
    .returning('until')
    .executeTakeFirst();

export async function deleteServedSuspensions({ query }: Tx, now: number) {
  await query.deleteFrom('suspendedNumbers').where('until', '<=', now).execute();
}
