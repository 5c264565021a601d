import { z } from 'zod';
import { publicUserSchema } from './accounts';
import { done, id, idParams, instant, pageOf, pageQuery, prose } from './fields';
import { defineRefusals } from './refusals';
import { defineRoutes } from './route';

export const MAX_COMMENT_LENGTH = 1000;

export const commentRefusals = defineRefusals({
  comments_closed: [409, 'Comments are closed'],
  cannot_reply: [403, 'You cannot reply to this person'],
});

export const commentSchema = z.object({
  id,
  newsId: id,
  seq: z.int(),
  /** The `seq` of the comment that began its thread; its own if it began one. */
  threadSeq: z.int(),
  parentId: id.nullable(),
  authorId: id.nullable(),
  author: publicUserSchema,
  text: z.string(),
  /** Set only for its author, while it is hidden from everyone else. */
  hiddenReason: z.string().nullable(),
  createdAt: instant,
});
export type Comment = z.infer<typeof commentSchema>;

/** Newest thread first, and each thread in the order that it was written. */
export const byThread = (a: Comment, b: Comment) => b.threadSeq - a.threadSeq || a.seq - b.seq;

export const commentInputSchema = z.object({
  text: prose(1, MAX_COMMENT_LENGTH),
  /** A reply to a reply joins the same thread. */
  parentId: id.nullish(),
});

export const commentRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/news/:id/comments',
    summary: 'An item’s comments: newest thread first, each followed by its replies',
    access: 'guest',
    params: idParams,
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  add: {
    method: 'POST',
    path: '/news/:id/comments',
    summary: 'Comments on an item, or replies to a comment',
    access: 'resident',
    params: idParams,
    body: commentInputSchema,
    response: commentSchema,
    creates: true,
  },
  remove: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Deletes my comment. Replies to it stay',
    access: 'account',
    params: idParams,
    response: done,
  },
});

declare module './events' {
  interface ServerEvents {
    'comment:new': Comment;
    'comment:removed': { id: string; newsId: string };
  }
}
