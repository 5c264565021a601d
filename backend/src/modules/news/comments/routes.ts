import { commentRoutes as routes } from '@citylife/contract/comments';
import { allowIf, endpoint, found, OK } from '../../../platform';
import type { NewsContext } from '../context';
import { loadVisibleCard } from '../reading';
import { findComment, listComments } from './repository';
import { addComment, setCommentVisibility } from './service';

export function commentEndpoints(context: NewsContext) {
  const { db } = context;
  return [
    endpoint(routes.list, async ({ viewer, params, query }) => {
      await loadVisibleCard(db, params.id, viewer);
      return listComments(db, viewer, params.id, query);
    }),
    endpoint(routes.add, async ({ viewer, params, body, writeOnce }) => {
      const id = await writeOnce((tx) => addComment(context, tx, viewer, params.id, body));
      return found(await findComment(db, id));
    }),
    endpoint(routes.remove, ({ viewer, params }) =>
      db.write(async (tx) => {
        allowIf(found(await findComment(tx, params.id)).authorId === viewer.id);
        await setCommentVisibility(context, tx, params.id, { to: 'removed' });
        return OK;
      }),
    ),
  ];
}
