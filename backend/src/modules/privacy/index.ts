import { privacyRoutes as routes } from '@citylife/contract/privacy';
import { HOUR, toIso } from '@citylife/contract/time';
import { endpoint, found, OK, type Limit, type Module, type Platform } from '../../platform';
import { deleteUser, findUser, updateUser, type SignIn } from '../accounts';
import {
  deleteServedSuspensions,
  holdSuspension,
  readAccount,
  takeHeldSuspension,
} from './repository';

const DOWNLOADS: Limit = { name: 'data-downloads', most: 10, per: HOUR };

export function createPrivacy(
  { db, now, limits }: Platform,
  { signIn, modules }: { signIn: SignIn; modules: Module[] },
): Module {
  const holders = modules.flatMap((module) => module.personalData ?? []);

  // Anyone may delete their account at any time, but not shed a suspension by it.
  signIn.onSignIn(async (tx, user) => {
    const held = await takeHeldSuspension(tx, user.phone);
    if (held) await updateUser(tx, user.id, { suspendedUntil: held.until });
  });

  return {
    endpoints: [
      endpoint(routes.download, async ({ viewer }) => {
        await db.write((tx) => limits.take(tx, DOWNLOADS, viewer.id));
        const data = { exportedAt: toIso(now()), account: await readAccount(db, viewer.id) };
        for (const holder of holders) Object.assign(data, await holder.export(db, viewer.id));
        return data;
      }),

      endpoint(routes.deleteAccount, ({ viewer, query: { posts = false } }) =>
        db.write(async (tx) => {
          const { id, phone, suspendedUntil } = found(await findUser(tx, viewer.id));
          for (const holder of holders) await holder.erase(tx, id, { posts });
          if (suspendedUntil && suspendedUntil > now()) {
            await holdSuspension(tx, phone, suspendedUntil);
          }
          await signIn.revoke(tx, 'userId', id);
          await deleteUser(tx, id);
          return OK;
        }),
      ),
    ],
    jobs: [(tx) => deleteServedSuspensions(tx, now())],
  };
}
