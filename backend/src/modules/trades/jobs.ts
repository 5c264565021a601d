import type { ReviewInput } from '@citylife/contract/reviews';
import { DAY, HOUR } from '@citylife/contract/time';
import {
  MY_TRADE_PATH,
  tradeRefusals,
  tradespersonPath,
  type JobStatus,
} from '@citylife/contract/trades';
import {
  allowIf,
  found,
  newId,
  nextSeq,
  refused,
  type Limit,
  type Platform,
  type Tx,
} from '../../platform';
import { hasBlocked } from '../accounts';
import type { Notify } from '../notifications';
import { findMyReview, saveReview } from '../reviews';
import { findJob, findLatestJob, insertJob, setJobStatus } from './jobs.repository';
import { isPublic } from './tradespeople';
import { findProfile, updateProfile } from './tradespeople.repository';

const HIRES: Limit = { name: 'hires', most: 10, per: DAY };
// So that one friend cannot run up a count of completed jobs.
const HIRES_OF_ONE: Limit = { name: 'hires-of-one', most: 1, per: 7 * DAY };
const REVIEWS: Limit = { name: 'trade-reviews', most: 20, per: HOUR };

const HEADINGS = {
  hired: { tr: 'Bir müşteri sizinle çalıştığını bildirdi', en: 'A customer says they hired you' },
  completed: { tr: 'Usta işinizi tamamlandı olarak işaretledi', en: 'Your job is completed' },
  reviewed: { tr: 'Yeni bir değerlendirmeniz var', en: 'You have a new review' },
};

async function findSomeoneElse(tx: Tx, id: string, customerId: string) {
  const profile = found(await findProfile(tx, 'id', id));
  if (profile.userId === customerId) throw refused(tradeRefusals.own_trade_profile);
  found(isPublic(profile));
  return profile;
}

export const createJobService = ({ db, now, limits }: Platform, notify: Notify) => ({
  async hire(tx: Tx, customerId: string, tradespersonId: string) {
    const { userId } = await findSomeoneElse(tx, tradespersonId, customerId);
    if (await hasBlocked(tx, userId, customerId)) throw refused(tradeRefusals.cannot_hire);
    const latest = await findLatestJob(tx, customerId, tradespersonId);
    if (latest?.status === 'open') throw refused(tradeRefusals.job_already_open);
    await limits.take(tx, HIRES, customerId);
    await limits.take(tx, HIRES_OF_ONE, `${customerId} ${tradespersonId}`);
    const id = newId();
    await insertJob(tx, {
      seq: await nextSeq(tx, 'tradeJobs'),
      id,
      tradespersonId,
      customerId,
      status: 'open',
      createdAt: now(),
    });
    await notify(tx, [userId], {
      topic: 'job',
      heading: HEADINGS.hired,
      body: found(await findJob(tx, id)).customer.displayName,
      link: MY_TRADE_PATH,
      recordId: tradespersonId,
      actorId: customerId,
    });
    return id;
  },

  close: (userId: string, id: string, status: JobStatus) =>
    db.write(async (tx) => {
      const job = found(await findJob(tx, id));
      const profile = found(await findProfile(tx, 'id', job.tradespersonId));
      allowIf(profile.userId === userId);
      // A retry after a lost answer counts nothing twice.
      if (job.status === status) return job;
      if (job.status !== 'open') throw refused(tradeRefusals.job_settled);
      await setJobStatus(tx, id, status);
      if (status === 'completed') {
        await updateProfile(tx, profile.id, { completedJobs: profile.completedJobs + 1 });
        await notify(tx, job.customer.id ? [job.customer.id] : [], {
          topic: 'job',
          heading: HEADINGS.completed,
          body: profile.name,
          link: tradespersonPath(profile.id),
          recordId: profile.id,
          actorId: userId,
        });
      }
      return { ...job, status };
    }),

  /** Neither dismissing the job nor blocking the customer stops it, or bad work could be hushed up. */
  review: (authorId: string, targetId: string, input: ReviewInput) =>
    db.write(async (tx) => {
      const { userId } = await findSomeoneElse(tx, targetId, authorId);
      if (!(await findLatestJob(tx, authorId, targetId))) throw refused(tradeRefusals.hire_first);
      await limits.take(tx, REVIEWS, authorId);
      const isFirst = !(await findMyReview(tx, authorId, targetId));
      await saveReview(tx, {
        ...input,
        targetType: 'trades',
        targetId,
        authorId,
        createdAt: now(),
      });
      const review = found(await findMyReview(tx, authorId, targetId));
      await notify(tx, isFirst ? [userId] : [], {
        topic: 'job',
        heading: HEADINGS.reviewed,
        body: review.author.displayName,
        link: tradespersonPath(targetId),
        recordId: targetId,
        actorId: authorId,
      });
      return review;
    }),
});
