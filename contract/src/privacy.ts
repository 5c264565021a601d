import { z } from 'zod';
import { meSchema } from './accounts';
import { done, instant } from './fields';
import { defineRoutes } from './route';

export const privacyRoutes = defineRoutes({
  download: {
    method: 'GET',
    path: '/me/export',
    summary: 'My account and everything that is stored with it, a key for each kind of record',
    access: 'account',
    response: z.looseObject({
      exportedAt: instant,
      account: meSchema.pick({ id: true, phone: true, displayName: true }).loose(),
    }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Deletes my account. Posts and comments stay as “Deleted user”, unless `posts` is set',
    access: 'account',
    query: z.object({ posts: z.stringbool().optional() }),
    response: done,
  },
});
