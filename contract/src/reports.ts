import { z } from 'zod';
import { publicUserSchema } from './accounts';
import { done, id, idParams, instant, line, pageOf, pageQuery, prose } from './fields';
import { defineRefusals } from './refusals';
import { defineRoutes } from './route';

export const REPORT_REASONS = [
  'spam',
  'abuse',
  'false',
  'privacy',
  'indecent',
  'fraud',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORTS_TO_HIDE = 5;
export const MAX_REPORT_LENGTH = 1000;
export const MAX_EDITOR_NOTE = 300;
export const MAX_SUSPENSION_DAYS = 365;
/** How long a report is kept once it is resolved. */
export const REPORT_KEPT_DAYS = 365;
/** The one target that is not content: reports on it hide nothing. */
export const USER_TARGET = 'user';

/** The API takes a reason in any words. Those that are not one of the usual ones are `other`. */
export const usualReason = (reason: string): ReportReason =>
  REPORT_REASONS.find((usual) => usual === reason.toLowerCase()) ?? 'other';

/** The reason that an author is given: the commonest usual one, and never a reporter's words. */
export function commonestReason(reasons: string[]): ReportReason {
  const votes = (usual: ReportReason) =>
    reasons.filter((reason) => usualReason(reason) === usual).length;
  return REPORT_REASONS.reduce<ReportReason>(
    (best, usual) => (votes(usual) > votes(best) ? usual : best),
    'other',
  );
}

export const reportRefusals = defineRefusals({
  already_reported: [409, 'You have already reported this'],
  cannot_report_own: [409, 'You cannot report yourself, or what you posted'],
  cannot_remove_user: [400, 'A user cannot be removed. Suspend the account instead'],
  cannot_suspend_editor: [409, 'An editor cannot be suspended'],
});

export const reportInputSchema = z.object({
  targetType: id,
  targetId: id,
  reason: prose(1, MAX_REPORT_LENGTH),
  note: prose(0, MAX_REPORT_LENGTH).default(''),
});

export const reportSchema = z.object({
  id,
  targetType: z.string(),
  targetId: id,
  reporterId: id.nullable(),
  reason: z.string(),
  note: z.string(),
  status: z.enum(['open', 'resolved']),
  createdAt: instant,
});
export type Report = z.infer<typeof reportSchema>;

/** One reported thing with its open reports. It does not say who made them. */
export const reportCaseSchema = z.object({
  id,
  targetType: z.string(),
  targetId: id,
  author: publicUserSchema,
  authorSuspendedUntil: instant.nullable(),
  title: z.string(),
  text: z.string(),
  photoKeys: z.array(id),
  /** The app path that shows it. A user has none. */
  link: z.string().nullable(),
  hidden: z.boolean(),
  reportCount: z.int(),
  reasons: z.array(z.object({ reason: z.enum(REPORT_REASONS), count: z.int() })),
  /** What the latest reporters wrote in their own words. */
  notes: z.array(z.string()),
  openedAt: instant,
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

/** The editor's words, for the log and for the user concerned. */
export const editorNote = line(0, MAX_EDITOR_NOTE).default('');

export const decisionSchema = z.object({
  decision: z.enum(['restore', 'remove']),
  note: editorNote,
});

export const suspensionInputSchema = z.object({
  days: z.int().min(1).max(MAX_SUSPENSION_DAYS),
  note: editorNote,
});

const suspensionSchema = z.object({ id, user: publicUserSchema, until: instant });
export type Suspension = z.infer<typeof suspensionSchema>;

export const reportRoutes = defineRoutes({
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Reports content or a user, once. Five open reports hide content pending review',
    access: 'resident',
    body: reportInputSchema,
    response: reportSchema,
    creates: true,
  },
  queue: {
    method: 'GET',
    path: '/reports',
    summary: 'Open reports, grouped by target: what is hidden first, then the oldest',
    access: 'editor',
    query: pageQuery,
    response: pageOf(reportCaseSchema),
  },
  decide: {
    method: 'POST',
    path: '/reports/:targetType/:id/decision',
    summary: 'Restores or removes a target, and resolves its open reports',
    access: 'editor',
    params: idParams.extend({ targetType: id }),
    body: decisionSchema,
    response: done,
  },
  suspensions: {
    method: 'GET',
    path: '/suspensions',
    summary: 'Suspended users, the soonest to end first',
    access: 'editor',
    query: pageQuery,
    response: pageOf(suspensionSchema),
  },
  suspend: {
    method: 'PUT',
    path: '/suspensions/:id',
    summary: 'Suspends a user for some days, which ends their writes and sockets at once',
    access: 'editor',
    params: idParams,
    body: suspensionInputSchema,
    response: suspensionSchema,
  },
  lift: {
    method: 'DELETE',
    path: '/suspensions/:id',
    summary: 'Lifts a user’s suspension',
    access: 'editor',
    params: idParams,
    response: done,
  },
});
