import { HOUR } from '@citylife/contract/time';
import {
  tradeRefusals,
  type OwnTradeProfile,
  type TradeProfileInput,
  type TradespersonDetail,
} from '@citylife/contract/trades';
import {
  allowIf,
  found,
  isEditor,
  newId,
  nextSeq,
  refused,
  type Limit,
  type Platform,
  type Tx,
  type Viewer,
} from '../../platform';
import { findUser, setRole } from '../accounts';
import { withdrawNotifications } from '../notifications';
import { deleteReviewsOfTarget, findMyReview } from '../reviews';
import { assertNeighbourhoods } from '../town';
import { findLatestJob } from './jobs.repository';
import {
  deleteProfile,
  findProfile,
  insertProfile,
  setAreas,
  setTrades,
  updateProfile,
} from './tradespeople.repository';

const SAVES: Limit = { name: 'trade-profile-saves', most: 30, per: HOUR };

export const isPublic = (profile: OwnTradeProfile) =>
  profile.isListed && profile.hiddenReason === null && profile.verification !== 'declined';

/** The badge vouches for a name, a number and some trades, and for no others. */
const outgrowsBadge = (before: OwnTradeProfile, after: TradeProfileInput) =>
  after.name !== before.name ||
  after.phone !== before.phone ||
  after.trades.some((trade) => !before.trades.includes(trade));

export async function removeProfile(tx: Tx, { id, userId }: OwnTradeProfile) {
  await withdrawNotifications(tx, id);
  await deleteReviewsOfTarget(tx, id);
  await deleteProfile(tx, id);
  await setRole(tx, found(await findUser(tx, userId)), 'tradesperson', false);
}

async function setCoverage(tx: Tx, id: string, { trades, neighbourhoodIds }: TradeProfileInput) {
  await assertNeighbourhoods(tx, neighbourhoodIds, 'neighbourhoodIds');
  await setTrades(tx, id, trades);
  await setAreas(tx, id, neighbourhoodIds);
}

export const createProfileService = ({ db, now, limits }: Platform) => ({
  async create(tx: Tx, userId: string, input: TradeProfileInput) {
    if (await findProfile(tx, 'userId', userId)) throw refused(tradeRefusals.trade_profile_exists);
    await limits.take(tx, SAVES, userId);
    const id = newId();
    await insertProfile(tx, {
      seq: await nextSeq(tx, 'tradespeople'),
      id,
      userId,
      name: input.name,
      phone: input.phone,
      bio: input.bio ?? '',
      servesWholeTown: 0,
      verification: 'pending',
      appliedAt: now(),
      isListed: input.isListed === false ? 0 : 1,
      hiddenReason: null,
      completedJobs: 0,
      createdAt: now(),
    });
    await setCoverage(tx, id, input);
    return id;
  },

  edit: (viewer: Viewer, id: string, changes: Partial<TradeProfileInput>) =>
    db.write(async (tx) => {
      const before = found(await findProfile(tx, 'id', id));
      allowIf(before.userId === viewer.id);
      await limits.take(tx, SAVES, viewer.id);
      const after = { ...before, ...changes };
      const appliesAgain = before.verified
        ? outgrowsBadge(before, after)
        : before.verification === 'declined';
      await updateProfile(tx, id, {
        name: after.name,
        phone: after.phone,
        bio: after.bio,
        isListed: after.isListed ? 1 : 0,
        ...(appliesAgain && { verification: 'pending', appliedAt: now() }),
      });
      await setCoverage(tx, id, after);
      return found(await findProfile(tx, 'id', id));
    }),

  async detail(viewer: Viewer | null, id: string): Promise<TradespersonDetail> {
    const profile = found(await findProfile(db, 'id', id));
    found(isPublic(profile) || profile.userId === viewer?.id || isEditor(viewer));
    return {
      ...profile,
      myJob: (viewer && (await findLatestJob(db, viewer.id, id))) ?? null,
      myReview: (viewer && (await findMyReview(db, viewer.id, id))) ?? null,
    };
  },
});
