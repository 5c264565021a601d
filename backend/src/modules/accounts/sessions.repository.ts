import { prepared, type Store, type Tables, type Tx } from '../../platform';

export const findSessionUser = prepared<{ tokenHash: string }>()(({ query }, slot) =>
  query
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select((eb) => [
      'users.id',
      'displayName',
      'neighbourhoodId',
      'roles',
      'officialTitle',
      'officialNeighbourhoodIds',
      'termsAcceptedAt',
      'suspendedUntil',
      eb
        .exists(
          eb.selectFrom('blocks').select('blockedId').whereRef('blocks.userId', '=', 'users.id'),
        )
        .as('hasBlocks'),
    ])
    .where('tokenHash', '=', slot('tokenHash')),
);

export const insertSession = ({ query }: Tx, session: Tables['sessions']) =>
  query.insertInto('sessions').values(session).execute();

export const deleteSessions = ({ query }: Tx, by: 'tokenHash' | 'userId', value: string) =>
  query.deleteFrom('sessions').where(by, '=', value).returning('tokenHash').execute();

export const findCode = ({ query }: Store, phone: string) =>
  query.selectFrom('signInCodes').selectAll().where('phone', '=', phone).executeTakeFirst();

export const saveCode = ({ query }: Tx, code: Tables['signInCodes']) =>
  query
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(code))
    .execute();

export const deleteCode = ({ query }: Tx, phone: string) =>
  query.deleteFrom('signInCodes').where('phone', '=', phone).execute();

export async function deleteExpiredCodes({ query }: Tx, now: number) {
  await query.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
