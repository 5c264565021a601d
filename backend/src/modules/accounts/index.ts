import { accountRoutes as routes } from '@citylife/contract/accounts';
import {
  assertNotSuspended,
  endpoint,
  OK,
  type Module,
  type Platform,
  type SmsSender,
} from '../../platform';
import { listBlocked } from './blocks.repository';
import { createProfiles } from './profiles';
import { deleteExpiredCodes } from './sessions.repository';
import { createSignIn } from './signIn';

export { hasBlocked, noBlockBetween, notBlockedBy } from './blocks.repository';
export type { Profiles } from './profiles';
export {
  PUBLIC_USER_COLUMNS,
  PUBLIC_USERS_COUNTER,
  toPublicUser,
  type PublicUserColumns,
} from './publicUser';
export type { SignIn } from './signIn';
export {
  deleteUser,
  findOrCreateUser,
  findPublicUser,
  findUser,
  findUserByPhone,
  officeOf,
  setRole,
  updateUser,
} from './users.repository';

export function createAccounts(platform: Platform, sms: SmsSender) {
  const { db, now } = platform;
  const signIn = createSignIn(platform, sms);
  const profiles = createProfiles(platform);

  const module: Module = {
    endpoints: [
      endpoint(routes.requestCode, ({ body, request }) =>
        signIn.requestCode(body.phone, request.ip),
      ),
      endpoint(routes.verifyCode, async ({ body }) => {
        const { token, user } = await signIn.verifyCode(body.phone, body.code);
        const me = await profiles.me(db, user.id);
        return { token, user: me, isNew: !me.hasProfile };
      }),
      endpoint(routes.signOut, async ({ viewer, query }) => {
        await db.write((tx) =>
          query.everywhere
            ? signIn.revoke(tx, 'userId', viewer.id)
            : signIn.revoke(tx, 'tokenHash', viewer.tokenHash),
        );
        return OK;
      }),
      endpoint(routes.me, ({ viewer }) => profiles.me(db, viewer.id)),
      endpoint(routes.updateMe, ({ viewer, body }) => {
        if (viewer.hasProfile) assertNotSuspended(viewer);
        return profiles.edit(viewer.id, body);
      }),
      endpoint(routes.blocks, async ({ viewer }) => ({
        items: await listBlocked(db, viewer.id),
        nextCursor: null,
      })),
      endpoint(routes.block, ({ viewer, params }) => profiles.block(viewer.id, params.id)),
      endpoint(routes.unblock, ({ viewer, params }) => profiles.unblock(viewer.id, params.id)),
    ],
    jobs: [(tx) => deleteExpiredCodes(tx, now())],
  };
  return { ...module, signIn, profiles };
}
