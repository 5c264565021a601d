import {
  accountRefusals,
  MAX_BLOCKS,
  type Me,
  type profileSchema,
  type Role,
} from '@citylife/contract/accounts';
import { userRoom } from '@citylife/contract/events';
import { commonRefusals } from '@citylife/contract/refusals';
import { HOUR, toIso } from '@citylife/contract/time';
import type { z } from 'zod';
import { found, refused, type Limit, type Platform, type Store, type Tx } from '../../platform';
import { assertNeighbourhoods } from '../town';
import { deleteBlock, insertBlock, listBlocked } from './blocks.repository';
import type { UserRow } from './tables';
import { findUser, hasProfile, officeOf, rolesOf, setRole, updateUser } from './users.repository';

const PROFILE_EDITS: Limit = { name: 'profile-edits', most: 30, per: HOUR };

export function createProfiles({ db, now, limits, realtime }: Platform) {
  async function me(store: Store, id: string): Promise<Me> {
    const user = found(await findUser(store, id));
    const blocked = await listBlocked(store, id);
    return {
      id,
      phone: user.phone,
      displayName: user.displayName,
      neighbourhoodId: user.neighbourhoodId,
      roles: rolesOf(user),
      office: officeOf(user),
      hasProfile: hasProfile(user),
      suspendedUntil:
        user.suspendedUntil && user.suspendedUntil > now() ? toIso(user.suspendedUntil) : null,
      blockedUserIds: blocked.flatMap((other) => other.id ?? []),
      createdAt: toIso(user.createdAt),
    };
  }

  const tellPhones = (tx: Tx, id: string) =>
    tx.afterCommit(() => realtime.emit([userRoom(id)], 'me:update', null));

  /** Changes an account, and tells its open phones to load it again. */
  async function change(tx: Tx, id: string, changes: Partial<UserRow>) {
    await updateUser(tx, id, changes);
    tellPhones(tx, id);
  }

  return {
    me,
    change,

    async grant(tx: Tx, id: string, role: Role) {
      await setRole(tx, found(await findUser(tx, id)), role, true);
      tellPhones(tx, id);
    },

    edit: (id: string, { acceptsTerms, ...profile }: Partial<z.output<typeof profileSchema>>) =>
      db.write(async (tx) => {
        await limits.take(tx, PROFILE_EDITS, id);
        if (profile.neighbourhoodId) await assertNeighbourhoods(tx, [profile.neighbourhoodId]);
        await change(tx, id, { ...profile, ...(acceptsTerms && { termsAcceptedAt: now() }) });
        return me(tx, id);
      }),

    block: (userId: string, blockedId: string) =>
      db.write(async (tx) => {
        if (userId === blockedId) throw refused(accountRefusals.cannot_block_self);
        found(await findUser(tx, blockedId));
        await insertBlock(tx, { userId, blockedId });
        const account = await me(tx, userId);
        if (account.blockedUserIds.length > MAX_BLOCKS) {
          throw refused(commonRefusals.too_many, null, { limit: MAX_BLOCKS });
        }
        tellPhones(tx, userId);
        return account;
      }),

    unblock: (userId: string, blockedId: string) =>
      db.write(async (tx) => {
        await deleteBlock(tx, { userId, blockedId });
        tellPhones(tx, userId);
        return me(tx, userId);
      }),
  };
}

export type Profiles = ReturnType<typeof createProfiles>;
