import { commentRoutes } from '@citylife/contract/comments';
import { notificationRoutes as routes } from '@citylife/contract/notifications';
import { postNews } from '../../news';
import { after, EACH_THEIR_OWN, route, sending, type Scene } from '../table';

/** Leaves a notification that names the owner in a fourth person's inbox. */
const reply = async ({ town, owner }: Scene) =>
  owner.call(commentRoutes.add, {
    params: await postNews(await town.resident()),
    body: { text: 'Geçmiş olsun' },
  });

export const notifications = [
  route(routes.list, EACH_THEIR_OWN, after(reply)),
  route(routes.summary, EACH_THEIR_OWN),
  route(routes.markRead, EACH_THEIR_OWN, sending({ upTo: 1 })),
  route(routes.mute, EACH_THEIR_OWN, async () => ({ body: { mutedTopics: [] } })),
];
