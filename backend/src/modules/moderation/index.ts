import { deskRoutes } from '@citylife/contract/desk';
import { REPORT_KEPT_DAYS, reportRoutes as routes } from '@citylife/contract/reports';
import { DAY } from '@citylife/contract/time';
import { endpoint, found, OK, type Module, type Platform } from '../../platform';
import { listActionsOf } from '../editorLog';
import type { ModerationContext } from './context';
import { readLog } from './log';
import { createQueue } from './queue';
import { createReports } from './reports';
import {
  countCases,
  deleteReportsResolvedBefore,
  disownReports,
  listReportsBy,
} from './reports.repository';
import { createSuspensions } from './suspensions';
import { listSuspensions } from './suspensions.repository';
import { createTargets } from './targets';
import { createVerification } from './verification';

export function createModeration(
  platform: Platform,
  { modules, ...uses }: Pick<ModerationContext, 'notify' | 'profiles'> & { modules: Module[] },
): Module {
  const { db, now } = platform;
  const context = { ...platform, ...uses };
  const targets = createTargets(modules);
  const reports = createReports(context, targets);
  const queue = createQueue(platform, targets);
  const suspensions = createSuspensions(context);
  const verification = createVerification(context, modules);

  return {
    endpoints: [
      endpoint(routes.report, async ({ viewer, body, writeOnce }) => {
        const id = await writeOnce((tx) => reports.report(tx, viewer.id, body));
        return found((await listReportsBy(db, 'id', id))[0]);
      }),
      endpoint(routes.queue, ({ query }) => queue.read(query)),
      endpoint(routes.decide, async ({ viewer, params: { targetType, id }, body }) => {
        await db.write((tx) => reports.decide(tx, viewer.id, { targetType, targetId: id }, body));
        return OK;
      }),

      endpoint(routes.suspensions, ({ query }) => listSuspensions(db, query, now())),
      endpoint(routes.suspend, ({ viewer, params, body }) =>
        db.write((tx) => suspensions.suspend(tx, viewer.id, params.id, body)),
      ),
      endpoint(routes.lift, async ({ viewer, params }) => {
        await db.write((tx) => suspensions.lift(tx, viewer.id, params.id));
        return OK;
      }),

      endpoint(deskRoutes.waiting, async () => ({
        reports: await countCases(db),
        verifications: await verification.count(),
      })),
      endpoint(deskRoutes.applications, verification.list),
      endpoint(deskRoutes.verify, ({ viewer, params, body }) =>
        verification.decide(viewer.id, params, body),
      ),
      endpoint(deskRoutes.verifyRestaurant, ({ viewer, params: { id } }) =>
        verification.decide(
          viewer.id,
          { subjectType: 'restaurant', id },
          { approved: true, note: '' },
        ),
      ),
      endpoint(deskRoutes.log, ({ query }) => readLog(db, targets, query)),
    ],

    jobs: [
      queue.sweep,
      suspensions.endServed,
      (tx) => deleteReportsResolvedBefore(tx, now() - REPORT_KEPT_DAYS * DAY),
    ],

    personalData: {
      export: async (store, userId) => ({
        reports: await listReportsBy(store, 'reporterId', userId),
        editorActions: await listActionsOf(store, userId),
      }),
      erase: disownReports,
    },
  };
}
