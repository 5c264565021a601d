import { deskRoutes } from '@citylife/contract/desk';
import { reportRoutes as routes } from '@citylife/contract/reports';
import { openShop } from '../../listings';
import { postNews } from '../../news';
import { reportByMany } from '../../reports';
import { about, after, changing, EDITOR, route, SIGNED_IN, type Scene } from '../table';

async function reported({ town, owner }: Scene) {
  const { id } = await postNews(owner);
  await reportByMany(town, 'news', id, 1);
  return id;
}

const suspended = ({ owner, editor }: Scene) =>
  editor.call(routes.suspend, { params: owner, body: { days: 1 } });

export const moderation = [
  route(routes.report, { ...SIGNED_IN, owner: 'cannot_report_own' }, async (scene) => ({
    body: { targetType: 'news', targetId: await reported(scene), reason: 'spam' },
  })),
  route(routes.queue, EDITOR, after(reported)),
  route(routes.decide, EDITOR, async (scene) => ({
    params: { targetType: 'news', id: await reported(scene) },
    body: { decision: 'restore' as const },
  })),
  route(routes.suspensions, EDITOR, after(suspended)),
  route(
    routes.suspend,
    EDITOR,
    changing(async ({ owner }) => owner, { days: 1 }),
  ),
  route(routes.lift, EDITOR, about(suspended)),
  route(deskRoutes.waiting, EDITOR),
  route(deskRoutes.applications, EDITOR),
  route(deskRoutes.verify, EDITOR, async ({ owner }) => ({
    params: { subjectType: 'merchant_page', id: (await openShop(owner)).id },
    body: { approved: true },
  })),
  route(deskRoutes.log, EDITOR, after(suspended)),
];
