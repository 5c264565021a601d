import type { Office } from '@citylife/contract/accounts';
import {
  MAX_OFFICIALS,
  officialRefusals,
  officialRoutes as routes,
} from '@citylife/contract/officials';
import { commonRefusals } from '@citylife/contract/refusals';
import { DAY } from '@citylife/contract/time';
import {
  endpoint,
  found,
  newId,
  refused,
  type Limit,
  type Module,
  type Platform,
  type Tx,
  type Verifiable,
} from '../../platform';
import { findPublicUser, findUserByPhone, type Profiles } from '../accounts';
import { logEditorAction } from '../editorLog';
import { assertNeighbourhoods, listNeighbourhoods } from '../town';
import {
  declineApplication,
  deleteApplicationOf,
  findApplicationOf,
  insertApplication,
  listOfficials,
  listPending,
} from './repository';

const APPLICATIONS: Limit = { name: 'office-applications', most: 5, per: DAY };

export function createOfficials({ db, now, limits }: Platform, profiles: Profiles): Module {
  async function setOffice(tx: Tx, userId: string, office: Office | null) {
    await assertNeighbourhoods(tx, office?.neighbourhoodIds ?? [], 'neighbourhoodIds');
    await profiles.change(tx, userId, {
      officialTitle: office?.title ?? null,
      officialNeighbourhoodIds: office && JSON.stringify(office.neighbourhoodIds),
    });
    if ((await listOfficials(tx)).length > MAX_OFFICIALS) {
      throw refused(commonRefusals.too_many, null, { limit: MAX_OFFICIALS });
    }
    await deleteApplicationOf(tx, userId);
  }

  const appoint = (editorId: string, userId: string, office: Office | null) =>
    db.write(async (tx) => {
      await setOffice(tx, userId, office);
      await logEditorAction(tx, {
        editorId,
        action: office ? 'official.appoint' : 'official.dismiss',
        targetId: userId,
        note: office?.title,
        createdAt: now(),
      });
      return found(await findPublicUser(tx, userId));
    });

  const applications: Verifiable = {
    subjectType: 'official',
    async pending(store, limit) {
      const places = await listNeighbourhoods(store);
      return (await listPending(store, limit)).map((application) => {
        const { id, userId, title, note, phone, createdAt, neighbourhoodIds } = application;
        const names = places.filter((place) => neighbourhoodIds.includes(place.id));
        const details = [names.map(({ name }) => name).join(', '), note].filter(Boolean);
        return { id, ownerId: userId, name: title, details, phone, createdAt };
      });
    },
    async decide(tx, id, approved) {
      const application = found((await listPending(tx, 1, id))[0]);
      if (approved) await setOffice(tx, application.userId, application);
      else await declineApplication(tx, id);
      return { ownerId: application.userId, name: application.title, link: '/my-office' };
    },
  };

  return {
    endpoints: [
      endpoint(routes.myApplication, async ({ viewer }) => ({
        application: await findApplicationOf(db, viewer.id),
      })),
      endpoint(routes.apply, ({ viewer, body }) =>
        db.write(async (tx) => {
          await limits.take(tx, APPLICATIONS, viewer.id);
          await assertNeighbourhoods(tx, body.neighbourhoodIds, 'neighbourhoodIds');
          await deleteApplicationOf(tx, viewer.id);
          await insertApplication(tx, {
            ...body,
            // A new id each time, so that an editor approves only the words that they read.
            id: newId(),
            userId: viewer.id,
            neighbourhoodIds: JSON.stringify(body.neighbourhoodIds),
            status: 'pending',
            createdAt: now(),
          });
          return { application: await findApplicationOf(tx, viewer.id) };
        }),
      ),
      endpoint(routes.withdraw, async ({ viewer }) => {
        await db.write((tx) => deleteApplicationOf(tx, viewer.id));
        return { application: null };
      }),

      endpoint(routes.list, async () => ({ items: await listOfficials(db), nextCursor: null })),
      endpoint(routes.appointByPhone, async ({ viewer, body: { phone, ...office } }) => {
        const user = await findUserByPhone(db, phone);
        if (!user?.displayName) throw refused(officialRefusals.no_such_account, 'phone');
        return appoint(viewer.id, user.id, office);
      }),
      endpoint(routes.appoint, ({ viewer, params, body }) => appoint(viewer.id, params.id, body)),
      endpoint(routes.dismiss, ({ viewer, params }) => appoint(viewer.id, params.id, null)),
    ],
    verifiable: [applications],
    personalData: {
      export: async (store, userId) => ({
        officeApplication: await findApplicationOf(store, userId),
      }),
      erase: deleteApplicationOf,
    },
  };
}
