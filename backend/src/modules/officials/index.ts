import type { Office } from '@citylife/contract/accounts';
import { officialRoutes as routes } from '@citylife/contract/officials';
import { endpoint, found, type Module, type Platform } from '../../platform';
import { findPublicUser, type Profiles } from '../accounts';
import { logEditorAction } from '../editorLog';
import { assertNeighbourhoods } from '../town';

export function createOfficials({ db, now }: Platform, profiles: Profiles): Module {
  const setOffice = (editorId: string, userId: string, office: Office | null) =>
    db.write(async (tx) => {
      await assertNeighbourhoods(tx, office?.neighbourhoodIds ?? [], 'neighbourhoodIds');
      await profiles.change(tx, userId, {
        officialTitle: office?.title ?? null,
        officialNeighbourhoodIds: office && JSON.stringify(office.neighbourhoodIds),
      });
      const action = office ? 'official.appoint' : 'official.dismiss';
      await logEditorAction(tx, {
        editorId,
        action,
        targetId: userId,
        note: office?.title,
        createdAt: now(),
      });
      return found(await findPublicUser(tx, userId));
    });

  return {
    endpoints: [
      endpoint(routes.appoint, ({ viewer, params, body }) => setOffice(viewer.id, params.id, body)),
      endpoint(routes.dismiss, ({ viewer, params }) => setOffice(viewer.id, params.id, null)),
    ],
  };
}
