import { z } from 'zod';
import { publicUserSchema } from './accounts';
import { done, id, idParams, instant, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const STORIES_ROOM = 'stories:all';

export const storySchema = z.object({
  id,
  authorId: id,
  author: publicUserSchema,
  photoKey: id,
  width: z.int(),
  height: z.int(),
  blurhash: z.string(),
  /** Set only for its author, while it is hidden from everyone else. */
  hiddenReason: z.string().nullable(),
  createdAt: instant,
  expiresAt: instant,
});
export type Story = z.infer<typeof storySchema>;

export const storyRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/stories',
    summary: 'The last 24 hours’ stories, newest first',
    access: 'guest',
    query: pageQuery.extend({ neighbourhoodId: id.optional() }),
    response: pageOf(storySchema),
  },
  add: {
    method: 'POST',
    path: '/stories',
    summary: 'Posts one photo as a story',
    access: 'resident',
    body: z.object({ photoKey: id }),
    response: storySchema,
    creates: true,
  },
  remove: {
    method: 'DELETE',
    path: '/stories/:id',
    summary: 'Deletes my story',
    access: 'account',
    params: idParams,
    response: done,
  },
});

declare module './events' {
  interface ServerEvents {
    'story:new': Story;
    'story:removed': { id: string };
  }
}
