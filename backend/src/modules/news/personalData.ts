import { DELETED_USER_NAME } from '@citylife/contract/accounts';
import type { PersonalData } from '../../platform';
import { releasePhotos } from '../media';
import { disownComments, listCommentsOf } from './comments/repository';
import { setCommentVisibility } from './comments/service';
import type { NewsContext } from './context';
import { disownSteps, listStepsOf } from './history.repository';
import { listItemsOf, reviseCard } from './items.repository';
import { setVisibility } from './lifecycle';
import { deleteMarksOf, listMarksOf } from './marks.repository';

const NOBODY = {
  authorId: null,
  author: { id: null, displayName: DELETED_USER_NAME, officialTitle: null },
};

export const newsPersonalData = (context: NewsContext): PersonalData => ({
  export: async (store, userId) => ({
    news: (await listItemsOf(store, userId)).map(({ card, body }) => ({ ...card, body })),
    comments: await listCommentsOf(store, userId),
    votesAndMarks: await listMarksOf(store, userId),
    statusNotes: await listStepsOf(store, userId),
  }),

  async erase(tx, userId, { posts }) {
    for (const { id } of posts ? await listCommentsOf(tx, userId) : []) {
      await setCommentVisibility(context, tx, id, { to: 'removed' });
    }
    for (const { card } of await listItemsOf(tx, userId)) {
      if (posts) {
        await setVisibility(context, tx, card.id, { to: 'removed' });
        continue;
      }
      await releasePhotos(tx, card.id);
      const kept = await reviseCard(tx, card, { ...NOBODY, photoKeys: [], photos: [] });
      if (kept.status === 'published') await context.broadcasts.edited(tx, kept);
    }
    await disownComments(tx, userId);
    await disownSteps(tx, userId, posts);
    // Totals live on the cards, so they stay as they are.
    await deleteMarksOf(tx, userId);
  },
});
