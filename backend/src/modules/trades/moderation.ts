import { MY_TRADE_PATH, TRADE_NAMES, tradespersonPath } from '@citylife/contract/trades';
import { found, type Reportable, type Verifiable } from '../../platform';
import type { Profiles } from '../accounts';
import { removeProfile } from './tradespeople';
import { findProfile, listPendingProfiles, updateProfile } from './tradespeople.repository';

export const tradespersonReportable: Reportable = {
  targetType: 'tradesperson',
  async describe(store, id) {
    const profile = await findProfile(store, 'id', id);
    return (
      profile && {
        authorId: profile.userId,
        title: profile.name,
        text: profile.bio,
        photoKeys: [],
        link: tradespersonPath(id),
        hidden: profile.hiddenReason !== null,
      }
    );
  },
  async setVisibility(tx, id, visibility) {
    const profile = found(await findProfile(tx, 'id', id));
    if (visibility.to === 'removed') return removeProfile(tx, profile);
    const hiddenReason = visibility.to === 'hidden' ? visibility.reason : null;
    await updateProfile(tx, id, { hiddenReason });
  },
};

export const tradespersonVerifiable = (profiles: Profiles): Verifiable => ({
  subjectType: 'tradesperson',
  pending: async (store, limit) =>
    (await listPendingProfiles(store, limit)).map((profile) => ({
      id: profile.id,
      ownerId: profile.userId,
      name: profile.name,
      details: [
        profile.trades.map((trade) => TRADE_NAMES[trade][0]).join(', '),
        profile.bio,
      ].filter(Boolean),
      phone: profile.phone,
      createdAt: profile.appliedAt,
    })),
  async decide(tx, id, approved) {
    const { userId, name, verification } = found(await findProfile(tx, 'id', id));
    found(verification === 'pending');
    await updateProfile(tx, id, { verification: approved ? 'verified' : 'declined' });
    if (approved) await profiles.grant(tx, userId, 'tradesperson');
    return { ownerId: userId, name, link: MY_TRADE_PATH };
  },
});
