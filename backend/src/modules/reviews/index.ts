import { reviewRoutes as routes } from '@citylife/contract/reviews';
import { allowIf, endpoint, found, OK, type Module, type Platform } from '../../platform';
import {
  deleteReview,
  findReview,
  listReviews,
  listReviewsOf,
  setReviewHidden,
} from './repository';

export {
  deleteReviewsOfTarget,
  findMyReview,
  RATING_COUNT,
  RATING_SCORE,
  ratingAvgOf,
  saveReview,
} from './repository';

export const createReviews = ({ db }: Platform): Module => ({
  endpoints: [
    endpoint(routes.list, ({ viewer, query }) => listReviews(db, viewer, query)),

    endpoint(routes.remove, ({ viewer, params }) =>
      db.write(async (tx) => {
        const review = found(await findReview(tx, params.id));
        allowIf(review.authorId === viewer.id);
        await deleteReview(tx, review);
        return OK;
      }),
    ),
  ],

  reportable: [
    {
      targetType: 'review',
      async describe(store, id) {
        const review = await findReview(store, id);
        return (
          review && {
            authorId: review.authorId,
            title: '★'.repeat(review.stars),
            text: review.text,
            photoKeys: [],
            link: `/reviews/${review.targetId}`,
            hidden: review.hiddenReason !== null,
          }
        );
      },
      async setVisibility(tx, id, visibility) {
        const review = found(await findReview(tx, id));
        if (visibility.to === 'removed') await deleteReview(tx, review);
        else
          await setReviewHidden(tx, review, visibility.to === 'hidden' ? visibility.reason : null);
      },
    },
  ],

  personalData: {
    export: async (store, userId) => ({ reviews: await listReviewsOf(store, userId) }),
    // Never kept as “Deleted user”: signing up again would then give one person a second review.
    async erase(tx, userId) {
      for (const review of await listReviewsOf(tx, userId)) await deleteReview(tx, review);
    },
  },
});
