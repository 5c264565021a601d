import type { Office, Role } from '@citylife/contract/accounts';
import { newId, nextSeq, type Store, type Tx } from '../../platform';
import { PUBLIC_USER_COLUMNS, PUBLIC_USERS_COUNTER, toPublicUser } from './publicUser';
import type { UserRow } from './tables';

export const rolesOf = (user: Pick<UserRow, 'roles'>) => JSON.parse(user.roles) as Role[];

export const officeOf = (
  user: Pick<UserRow, 'officialTitle' | 'officialNeighbourhoodIds'>,
): Office | null =>
  user.officialTitle && user.officialNeighbourhoodIds
    ? {
        title: user.officialTitle,
        neighbourhoodIds: JSON.parse(user.officialNeighbourhoodIds) as string[],
      }
    : null;

export const hasProfile = (
  user: Pick<UserRow, 'displayName' | 'neighbourhoodId' | 'termsAcceptedAt'>,
) => Boolean(user.displayName && user.neighbourhoodId && user.termsAcceptedAt);

export const findUser = ({ query }: Store, id: string) =>
  query.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByPhone = ({ query }: Store, phone: string) =>
  query.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();

export async function findPublicUser({ query }: Store, id: string) {
  const row = await query
    .selectFrom('users')
    .select(PUBLIC_USER_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toPublicUser(row);
}

export async function findOrCreateUser(tx: Tx, phone: string, now: number): Promise<UserRow> {
  return (
    (await findUserByPhone(tx, phone)) ??
    tx.query
      .insertInto('users')
      .values({ id: newId(), phone, displayName: '', roles: '["resident"]', createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

export async function updateUser(tx: Tx, id: string, changes: Partial<UserRow>) {
  await tx.query
    .updateTable('users')
    .set({ id, ...changes })
    .where('id', '=', id)
    .execute();
  await nextSeq(tx, PUBLIC_USERS_COUNTER);
}

export async function setRole(tx: Tx, user: UserRow, role: Role, held: boolean) {
  const others = rolesOf(user).filter((other) => other !== role);
  await updateUser(tx, user.id, { roles: JSON.stringify(held ? [...others, role] : others) });
}

/** Its sign-ins, blocks and inbox go with it. Modules must have let go of it first. */
export async function deleteUser(tx: Tx, id: string) {
  await tx.query.deleteFrom('users').where('id', '=', id).execute();
  await nextSeq(tx, PUBLIC_USERS_COUNTER);
}
