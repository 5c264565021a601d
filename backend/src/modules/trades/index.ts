import { tradeRoutes as routes } from '@citylife/contract/trades';
import { endpoint, found, type Module, type Platform } from '../../platform';
import type { Profiles } from '../accounts';
import type { Notify } from '../notifications';
import { createJobService } from './jobs';
import { findJob, forgetCustomer, listJobsOf, pageOwnJobs } from './jobs.repository';
import { tradespersonReportable, tradespersonVerifiable } from './moderation';
import { createProfileService, removeProfile } from './tradespeople';
import { findProfile, searchProfiles } from './tradespeople.repository';

export function createTrades(
  platform: Platform,
  { notify, profiles }: { notify: Notify; profiles: Profiles },
): Module {
  const { db } = platform;
  const tradespeople = createProfileService(platform);
  const jobs = createJobService(platform, notify);

  return {
    endpoints: [
      endpoint(routes.search, ({ viewer, query }) => searchProfiles(db, viewer, query)),
      endpoint(routes.detail, ({ viewer, params }) => tradespeople.detail(viewer, params.id)),
      endpoint(routes.create, async ({ viewer, body, writeOnce }) => {
        const id = await writeOnce((tx) => tradespeople.create(tx, viewer.id, body));
        return found(await findProfile(db, 'id', id));
      }),
      endpoint(routes.edit, ({ viewer, params, body }) =>
        tradespeople.edit(viewer, params.id, body),
      ),
      endpoint(routes.mine, async ({ viewer }) => ({
        profile: (await findProfile(db, 'userId', viewer.id)) ?? null,
      })),
      endpoint(routes.myJobs, ({ viewer, query }) => pageOwnJobs(db, viewer, query)),
      endpoint(routes.hire, async ({ viewer, params, writeOnce }) => {
        const id = await writeOnce((tx) => jobs.hire(tx, viewer.id, params.id));
        return found(await findJob(db, id));
      }),
      endpoint(routes.closeJob, ({ viewer, params, body }) =>
        jobs.close(viewer.id, params.id, body.status),
      ),
      endpoint(routes.review, ({ viewer, params, body }) =>
        jobs.review(viewer.id, params.id, body),
      ),
    ],

    reportable: [tradespersonReportable],
    verifiable: [tradespersonVerifiable(profiles)],

    personalData: {
      export: async (store, userId) => ({
        tradesperson: (await findProfile(store, 'userId', userId)) ?? null,
        jobsAsTradesperson: await listJobsOf(store, 'tradespeople.userId', userId),
        jobsAsCustomer: await listJobsOf(store, 'customerId', userId),
      }),
      async erase(tx, userId) {
        const profile = await findProfile(tx, 'userId', userId);
        if (profile) await removeProfile(tx, profile);
        await forgetCustomer(tx, userId);
      },
    },
  };
}
