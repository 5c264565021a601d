import { privacyRoutes as routes } from '@citylife/contract/privacy';
import { HOUR, toIso } from '@citylife/contract/time';
import { endpoint, found, OK, type Limit, type Module, type Platform } from '../../platform';
import { deleteUser, findUser, type SignIn } from '../accounts';
import { deleteServedSuspensions, holdSuspension, readAccount } from './repository';

const DOWNLOADS: Limit = { name: 'data-downloads', most: 10, per: HOUR };

export function createPrivacy(
  { db, now, limits }: Platform,
  { signIn, modules }: { signIn: SignIn; modules: Module[] },
): Module {
  const holders = modules.flatMap((module) => module.personalData ?? []);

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
