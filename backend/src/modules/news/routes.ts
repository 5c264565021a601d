import { newsRoutes as routes } from '@citylife/contract/newsRoutes';
import { endpoint, found, OK, RawAnswer, type Viewer } from '../../platform';
import type { NewsContext } from './context';
import { edit, eraseVersion } from './editing';
import { listVersions } from './history.repository';
import { findPublishedCard } from './items.repository';
import { remove } from './lifecycle';
import { listByAuthor, listOpenProblems, listSaved } from './lists.repository';
import { addMark, removeMark } from './marks.repository';
import type { createPolls } from './polls';
import { publish } from './posting';
import { setMeToo, setProblemStatus } from './problems';
import { createReading, loadVisibleCard, readDetail, withMarks } from './reading';

export function newsEndpoints(context: NewsContext, polls: ReturnType<typeof createPolls>) {
  const { db } = context;
  const reading = createReading(db);

  const setSaved = (viewer: Viewer, id: string, saved: boolean) =>
    db.write(async (tx) => {
      const card = found(await findPublishedCard(tx, id));
      await (saved ? addMark : removeMark)(tx, viewer.id, card.seq, 'saved');
      return withMarks(tx, card, viewer);
    });

  const back = (viewer: Viewer, id: string, backs: boolean) =>
    db.write(async (tx) => withMarks(tx, await setMeToo(context, tx, viewer, id, backs), viewer));

  return [
    endpoint(routes.list, ({ viewer, query }) => reading.feed(query, viewer)),
    endpoint(routes.changes, ({ viewer, query }) => reading.changes(query.since, viewer)),
    endpoint(routes.openProblems, ({ viewer, query }) =>
      reading.list(query, viewer, (slice) => listOpenProblems(db, viewer, query, slice)),
    ),
    endpoint(routes.mine, ({ viewer, query }) =>
      reading.list(query, viewer, (slice) => listByAuthor(db, viewer.id, slice)),
    ),
    endpoint(routes.saved, ({ viewer, query }) =>
      reading.list(query, viewer, (slice) => listSaved(db, viewer, slice)),
    ),
    endpoint(routes.detail, ({ viewer, params }) => readDetail(db, params.id, viewer)),

    endpoint(routes.publish, async ({ viewer, body, writeOnce }) =>
      readDetail(db, await writeOnce((tx) => publish(context, tx, viewer, body)), viewer),
    ),
    endpoint(routes.edit, async ({ viewer, params, body }) => {
      await db.write((tx) => edit(context, tx, viewer, params.id, body));
      return readDetail(db, params.id, viewer);
    }),
    endpoint(routes.remove, async ({ viewer, params }) => {
      await db.write((tx) => remove(context, tx, viewer, params.id));
      return OK;
    }),

    endpoint(routes.history, async ({ viewer, params }) => {
      const { seq } = await loadVisibleCard(db, params.id, viewer);
      return { items: await listVersions(db, seq), nextCursor: null };
    }),
    endpoint(routes.eraseVersion, async ({ viewer, params }) => {
      await db.write((tx) => eraseVersion(context, tx, viewer, params.id, params.versionId));
      return OK;
    }),

    endpoint(routes.vote, async ({ viewer, params, body }) => {
      const card = await polls.vote({
        newsId: params.id,
        userId: viewer.id,
        optionId: body.optionId,
      });
      return new RawAnswer(JSON.stringify(await withMarks(db, card, viewer)));
    }),
    endpoint(routes.closePoll, async ({ viewer, params }) =>
      withMarks(db, await polls.closeEarly(viewer, params.id), viewer),
    ),

    endpoint(routes.save, ({ viewer, params }) => setSaved(viewer, params.id, true)),
    endpoint(routes.unsave, ({ viewer, params }) => setSaved(viewer, params.id, false)),
    endpoint(routes.meToo, ({ viewer, params }) => back(viewer, params.id, true)),
    endpoint(routes.undoMeToo, ({ viewer, params }) => back(viewer, params.id, false)),
    endpoint(routes.setStatus, async ({ viewer, params, body, writeOnce }) => {
      await writeOnce(async (tx) => {
        await setProblemStatus(context, tx, viewer, params.id, body);
        return params.id;
      });
      return readDetail(db, params.id, viewer);
    }),
  ];
}
