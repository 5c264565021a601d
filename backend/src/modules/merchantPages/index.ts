import { merchantPagePath, merchantPageRoutes as routes } from '@citylife/contract/merchantPages';
import { formatPhone } from '@citylife/contract/phone';
import {
  endpoint,
  found,
  OK,
  type Module,
  type Platform,
  type Reportable,
  type Store,
  type Verifiable,
} from '../../platform';
import type { Profiles } from '../accounts';
import {
  browseMerchantPages,
  findMerchantPage,
  listPendingPages,
  updateMerchantPage,
} from './repository';
import { addPage, editPage, openOwnPage, openPage, setPageVisibility } from './service';

const pageOfUser = async (store: Store, userId: string) =>
  (await findMerchantPage(store, 'ownerId', userId)) ?? null;

const reportable: Reportable = {
  targetType: 'merchant_page',
  async describe(store, id) {
    const page = await findMerchantPage(store, 'id', id);
    return (
      page && {
        authorId: page.ownerId,
        title: page.name,
        text: `${page.about}\n${formatPhone(page.phone)}`.trim(),
        photoKeys: page.photoKeys,
        link: merchantPagePath(id),
        hidden: page.hiddenReason !== null,
      }
    );
  },
  setVisibility: setPageVisibility,
};

const verifiable = (profiles: Profiles): Verifiable => ({
  subjectType: 'merchant_page',
  pending: async (store, limit) =>
    (await listPendingPages(store, limit)).map(({ about, appliedAt, ...page }) => ({
      ...page,
      details: about ? [about] : [],
      createdAt: appliedAt,
    })),
  async decide(tx, id, approved) {
    const { ownerId, name, verification } = found(await findMerchantPage(tx, 'id', id));
    found(verification === 'pending');
    await updateMerchantPage(tx, id, { verification: approved ? 'approved' : 'rejected' });
    if (approved) await profiles.grant(tx, ownerId, 'merchant');
    return { ownerId, name, link: '/my-shop' };
  },
});

export function createMerchantPages(
  platform: Platform,
  { profiles }: { profiles: Profiles },
): Module {
  const { db } = platform;
  return {
    endpoints: [
      endpoint(routes.list, ({ viewer, query }) => browseMerchantPages(db, viewer, query)),
      endpoint(routes.mine, async ({ viewer }) => ({ page: await pageOfUser(db, viewer.id) })),
      endpoint(routes.detail, ({ viewer, params }) => openPage(db, viewer, params.id)),
      endpoint(routes.add, async ({ viewer, body, writeOnce }) =>
        openPage(db, viewer, await writeOnce((tx) => addPage(platform, tx, viewer, body))),
      ),
      endpoint(routes.edit, ({ viewer, params, body }) =>
        db.write((tx) => editPage(platform, tx, viewer, params.id, body)),
      ),
      endpoint(routes.remove, ({ viewer, params }) =>
        db.write(async (tx) => {
          await openOwnPage(tx, viewer, params.id);
          await setPageVisibility(tx, params.id, { to: 'removed' });
          return OK;
        }),
      ),
    ],
    reportable: [reportable],
    verifiable: [verifiable(profiles)],
    personalData: {
      export: async (store, userId) => ({ merchantPage: await pageOfUser(store, userId) }),
      async erase(tx, userId) {
        const page = await pageOfUser(tx, userId);
        if (page) await setPageVisibility(tx, page.id, { to: 'removed' });
      },
    },
  };
}
