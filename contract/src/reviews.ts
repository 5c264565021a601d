import { z } from 'zod';
import { publicUserSchema } from './accounts';
import { done, id, idParams, instant, pageOf, pageQuery, prose } from './fields';
import { defineRefusals, failsWith } from './refusals';
import { defineRoutes } from './route';

export const MAX_STARS = 5;
export const MAX_REVIEW_LENGTH = 1000;

export const reviewRefusals = defineRefusals({
  stars_required: [400, 'Choose 1 to 5 stars'],
});

export const reviewSchema = z.object({
  id,
  targetType: z.enum(['trades', 'restaurant']),
  targetId: id,
  authorId: id,
  author: publicUserSchema,
  stars: z.int(),
  text: z.string(),
  /** Set only for its author, while it is hidden from everyone else. */
  hiddenReason: z.string().nullable(),
  createdAt: instant,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewInputSchema = z.object({
  stars: z
    .int()
    .refine((stars) => stars >= 1 && stars <= MAX_STARS, failsWith(reviewRefusals.stars_required)),
  text: prose(0, MAX_REVIEW_LENGTH).default(''),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const reviewRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/reviews',
    summary: 'The reviews of a restaurant or a tradesperson, newest first',
    access: 'guest',
    query: pageQuery.extend({ targetId: id }),
    response: pageOf(reviewSchema),
  },
  remove: {
    method: 'DELETE',
    path: '/reviews/:id',
    summary: 'Deletes my review',
    access: 'account',
    params: idParams,
    response: done,
  },
});
