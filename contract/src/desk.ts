import { z } from 'zod';
import { publicUserSchema } from './accounts';
import { id, idParams, instant, pageOf, pageQuery } from './fields';
import { editorNote } from './reports';
import { defineRoutes } from './route';

const applicationSchema = z.object({
  id,
  /** `official`, `restaurant`, `tradesperson` or `merchant_page`. */
  subjectType: z.string(),
  owner: publicUserSchema,
  name: z.string(),
  details: z.array(z.string()),
  phone: z.string(),
  createdAt: instant,
});
export type Application = z.infer<typeof applicationSchema>;

export const verdictSchema = z.object({ approved: z.boolean(), note: editorNote });

const verifiedSchema = z.object({ id, ownerId: id, name: z.string(), verified: z.boolean() });

const logEntrySchema = z.object({
  id,
  editor: publicUserSchema,
  /** `subject.verb`, such as `news.remove`. */
  action: z.string(),
  targetId: z.string(),
  /** The target's present name or title. Empty once it is gone, as the log keeps no copy. */
  targetName: z.string(),
  link: z.string().nullable(),
  note: z.string(),
  createdAt: instant,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const deskRoutes = defineRoutes({
  waiting: {
    method: 'GET',
    path: '/desk',
    summary: 'How many reported things and applications wait for an editor',
    access: 'editor',
    response: z.object({ reports: z.int(), verifications: z.int() }),
  },
  applications: {
    method: 'GET',
    path: '/verifications',
    summary: 'The 50 oldest applications of each kind that wait for an editor, on one page',
    access: 'editor',
    response: pageOf(applicationSchema),
  },
  verify: {
    method: 'POST',
    path: '/verifications/:subjectType/:id',
    summary: 'Approves or declines an application, and tells its owner',
    access: 'editor',
    params: idParams.extend({ subjectType: id }),
    body: verdictSchema,
    response: verifiedSchema,
  },
  verifyRestaurant: {
    method: 'POST',
    path: '/restaurants/:id/verify',
    summary: 'Approves a restaurant',
    access: 'editor',
    params: idParams,
    response: verifiedSchema,
  },
  log: {
    method: 'GET',
    path: '/editor-log',
    summary: 'What editors have done, newest first',
    access: 'editor',
    query: pageQuery,
    response: pageOf(logEntrySchema),
  },
});
