import { z } from 'zod';
import {
  done,
  id,
  idParams,
  instant,
  line,
  pageOf,
  pageQuery,
  queryInt,
  searchText,
} from './fields';
import {
  NEWS_KINDS,
  NEWS_LIMITS,
  newsDetailSchema,
  newsEditSchema,
  newsInputSchema,
  newsItemSchema,
  PROBLEM_CATEGORIES,
  PROBLEM_STATUSES,
} from './news';
import { defineRoutes } from './route';

/** With more changed items than this, a phone is told to reload. */
export const MAX_CHANGES = 200;

export const newsPageSchema = pageOf(newsItemSchema).extend({
  /** Running official announcements: on a feed's first page, and not among its `items`. */
  pinned: z.array(newsItemSchema),
  /** Breaking press, on a feed's first page. These are among the feed's `items` too. */
  breaking: z.array(newsItemSchema),
  /** Where to catch up from. */
  position: z.int(),
});
export type NewsPage = z.infer<typeof newsPageSchema>;

export const newsChangesSchema = z.object({
  items: z.array(newsItemSchema),
  removed: z.array(z.object({ id, revision: z.int() })),
  position: z.int(),
  reload: z.boolean(),
});
export type NewsChanges = z.infer<typeof newsChangesSchema>;

export const statusInputSchema = z.object({
  status: z.enum(PROBLEM_STATUSES),
  note: line(0, NEWS_LIMITS.statusNote).default(''),
});

const versionSchema = z.object({ id, title: z.string(), body: z.string(), replacedAt: instant });

const onItem = { params: idParams, access: 'resident', response: newsItemSchema } as const;

export const newsRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/news',
    summary:
      'The feed, newest first; with `q`, the items that have words beginning like all of its',
    access: 'guest',
    query: pageQuery.extend({
      kind: z.enum(NEWS_KINDS).optional(),
      neighbourhoodId: id.optional(),
      q: searchText.optional(),
    }),
    response: newsPageSchema,
  },
  changes: {
    method: 'GET',
    path: '/news/changes',
    summary: 'What was posted, changed or removed since a position, in commit order',
    access: 'guest',
    query: z.object({ since: queryInt }),
    response: newsChangesSchema,
  },
  openProblems: {
    method: 'GET',
    path: '/news/open-problems',
    summary: 'Unresolved citizen reports of one category in one neighbourhood',
    access: 'guest',
    query: pageQuery.extend({ category: z.enum(PROBLEM_CATEGORIES), neighbourhoodId: id }),
    response: pageOf(newsItemSchema),
  },
  mine: {
    method: 'GET',
    path: '/me/news',
    summary: 'My posts, hidden ones too',
    access: 'account',
    query: pageQuery,
    response: pageOf(newsItemSchema),
  },
  saved: {
    method: 'GET',
    path: '/me/saved',
    summary: 'The items that I saved',
    access: 'account',
    query: pageQuery,
    response: pageOf(newsItemSchema),
  },
  detail: {
    method: 'GET',
    path: '/news/:id',
    summary: 'One item, with its body',
    access: 'guest',
    params: idParams,
    response: newsDetailSchema,
  },
  publish: {
    method: 'POST',
    path: '/news',
    summary: 'Posts an item',
    access: 'resident',
    body: newsInputSchema,
    response: newsDetailSchema,
    creates: true,
  },
  edit: {
    ...onItem,
    method: 'PATCH',
    path: '/news/:id',
    summary: 'Edits my item. An editor may edit press, and close any item’s comments',
    body: newsEditSchema,
    response: newsDetailSchema,
  },
  remove: {
    ...onItem,
    method: 'DELETE',
    path: '/news/:id',
    summary: 'Deletes my item, with its photos, comments and history. An editor may delete any',
    access: 'account',
    response: done,
  },
  history: {
    method: 'GET',
    path: '/news/:id/versions',
    summary: 'Earlier versions of a press or official item, newest first, on one page',
    access: 'guest',
    params: idParams,
    response: pageOf(versionSchema),
  },
  eraseVersion: {
    method: 'DELETE',
    path: '/news/:id/versions/:versionId',
    summary: 'Erases an earlier version',
    access: 'editor',
    params: idParams.extend({ versionId: id }),
    response: done,
  },
  vote: {
    ...onItem,
    method: 'POST',
    path: '/news/:id/votes',
    summary: 'Casts my one secret vote',
    body: z.object({ optionId: id }),
  },
  closePoll: {
    ...onItem,
    method: 'POST',
    path: '/news/:id/poll/close',
    summary: 'Closes my poll early',
  },
  save: { ...onItem, method: 'PUT', path: '/news/:id/saved', summary: 'Saves an item' },
  unsave: { ...onItem, method: 'DELETE', path: '/news/:id/saved', summary: 'Unsaves an item' },
  meToo: { ...onItem, method: 'PUT', path: '/news/:id/me-too', summary: 'Backs a report' },
  undoMeToo: {
    ...onItem,
    method: 'DELETE',
    path: '/news/:id/me-too',
    summary: 'Takes back my “me too”',
  },
  setStatus: {
    ...onItem,
    method: 'POST',
    path: '/news/:id/status',
    summary: 'Sets a report’s status, as its author, an official there or an editor',
    body: statusInputSchema,
    response: newsDetailSchema,
    creates: true,
  },
});
