import { z } from 'zod';
import { publicUserSchema, type Me } from './accounts';
import { id, instant, isDistinct, line, prose, webLink } from './fields';
import { photoKeys, photoSchema } from './media';
import { MAX_OFFICE_NEIGHBOURHOODS } from './officials';
import { pollInputSchema, pollOptionsSchema, pollSchema, type Poll } from './polls';
import { commonRefusals, defineRefusals, failsWith } from './refusals';
import { toMillis } from './time';

export const NEWS_KINDS = ['press', 'citizen', 'announcement'] as const;
export const NOTICE_TOPICS = ['water', 'power', 'road', 'funeral', 'event', 'other'] as const;
export const PROBLEM_CATEGORIES = [
  'road',
  'lighting',
  'water',
  'rubbish',
  'park',
  'animals',
  'other',
] as const;
export const PROBLEM_STATUSES = ['open', 'in_progress', 'resolved'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];
export type ProblemCategory = (typeof PROBLEM_CATEGORIES)[number];
export type ProblemStatus = (typeof PROBLEM_STATUSES)[number];

export const NEWS_LIMITS = {
  title: 120,
  body: 5000,
  photos: 6,
  photoDescription: 200,
  statusNote: 300,
  edits: 50,
  statusSteps: 50,
  noticeDays: 30,
};

export const newsRefusals = defineRefusals({
  press_needs_editor: [403, 'Only editors post press news'],
  town_needs_press: [400, 'Choose a neighbourhood: only press news can be for the whole town'],
  wrong_kind: [400, 'This does not apply to this kind of post'],
  not_your_neighbourhood: [
    403,
    'An official announcement can address only your own neighbourhoods',
  ],
  ends_too_early: [400, 'The end must be in the future, and after the start'],
  notice_too_long: [400, 'An announcement must end within {{days}} days'],
  poll_frozen: [409, 'The title and the options cannot change once someone has voted'],
  poll_closed: [409, 'This poll has closed'],
  already_voted: [409, 'You have already voted'],
  too_many_changes: [409, 'This post has been changed {{limit}} times, which is the limit'],
  own_report: [409, 'This is your own report'],
  report_resolved: [409, 'This report is already resolved'],
});

const sourceSchema = z.object({ name: z.string(), url: z.string().nullable() });

const noticeSchema = z.object({
  topic: z.enum(NOTICE_TOPICS),
  neighbourhoodIds: z.array(id),
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
});

/** An item's public form, as lists and events carry it. */
export const newsCardSchema = z.object({
  id,
  /** Its place in the feed: higher is newer, in commit order. */
  seq: z.int(),
  /** The feed's position at the item's last change. Keep the copy with the higher one. */
  revision: z.int(),
  kind: z.enum(NEWS_KINDS),
  status: z.enum(['published', 'hidden']),
  authorId: id.nullable(),
  author: publicUserSchema,
  title: z.string(),
  excerpt: z.string(),
  photoKeys: z.array(id),
  photos: z.array(photoSchema),
  neighbourhoodId: id.nullable(),
  poll: pollSchema.nullable(),
  commentCount: z.int(),
  createdAt: instant,
  editedAt: instant.optional(),
  commentsClosedBy: z.enum(['author', 'editor']).optional(),
  source: sourceSchema.optional(),
  breakingUntil: instant.optional(),
  /** Present on an official's announcement. */
  notice: noticeSchema.optional(),
  pinnedUntil: instant.optional(),
  problem: z
    .object({
      category: z.enum(PROBLEM_CATEGORIES),
      status: z.enum(PROBLEM_STATUSES),
      meTooCount: z.int(),
    })
    .optional(),
});
export type NewsCard = z.infer<typeof newsCardSchema>;

export const newsMarksSchema = z.object({
  vote: id.optional(),
  saved: z.boolean().optional(),
  meToo: z.boolean().optional(),
});
export type NewsMarks = z.infer<typeof newsMarksSchema>;

/** A card as one viewer gets it. `mine` is absent when they have left no mark on it. */
export const newsItemSchema = newsCardSchema.extend({ mine: newsMarksSchema.optional() });
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsDetailSchema = newsItemSchema.extend({
  body: z.string(),
  /** Why it is hidden. Only its author and editors get a hidden item. */
  hiddenReason: z.string().nullable(),
  timeline: z.array(
    z.object({
      status: z.enum(PROBLEM_STATUSES),
      note: z.string(),
      by: publicUserSchema,
      at: instant,
    }),
  ),
});
export type NewsDetail = z.infer<typeof newsDetailSchema>;

const contentSchema = z.object({
  title: line(5, NEWS_LIMITS.title),
  body: prose(0, NEWS_LIMITS.body),
  photoKeys: photoKeys(NEWS_LIMITS.photos),
  /** By photo key. */
  photoDescriptions: z.record(id, line(0, NEWS_LIMITS.photoDescription)),
  source: z.object({ name: line(2, 60), url: webLink.nullish() }).nullable(),
  breaking: z.boolean(),
  notice: z.object({
    topic: z.enum(NOTICE_TOPICS),
    /** Further neighbourhoods, beside the item's own. */
    neighbourhoodIds: z
      .array(id)
      .max(MAX_OFFICE_NEIGHBOURHOODS)
      .refine(isDistinct, failsWith(commonRefusals.repeated))
      .default([]),
    startsAt: instant.nullish(),
    endsAt: instant.nullish(),
  }),
});

export const newsInputSchema = contentSchema.partial().extend({
  kind: z.enum(NEWS_KINDS),
  title: contentSchema.shape.title,
  neighbourhoodId: id.nullable(),
  poll: pollInputSchema.nullish(),
  problemCategory: z.enum(PROBLEM_CATEGORIES).nullish(),
});
export type NewsInput = z.output<typeof newsInputSchema>;

/** An item keeps its kind and its own neighbourhood. */
export const newsEditSchema = contentSchema
  .extend({ poll: z.object({ options: pollOptionsSchema }), commentsClosed: z.boolean() })
  .partial();
export type NewsEdit = z.output<typeof newsEditSchema>;

export interface NewsFilter {
  kind?: NewsKind;
  neighbourhoodId?: string;
}

/** The neighbourhoods that an item addresses, or null for the whole town. */
export const audienceOf = (card: Pick<NewsCard, 'notice' | 'neighbourhoodId'>) =>
  card.notice?.neighbourhoodIds ?? (card.neighbourhoodId ? [card.neighbourhoodId] : null);

export function matchesFilter(card: NewsCard, { kind, neighbourhoodId }: NewsFilter): boolean {
  if (kind && card.kind !== kind) return false;
  return !neighbourhoodId || (audienceOf(card)?.includes(neighbourhoodId) ?? true);
}

export const isBreaking = (card: Pick<NewsCard, 'breakingUntil'>, now: number) =>
  card.breakingUntil !== undefined && toMillis(card.breakingUntil) > now;

/** Press and official items are corrected in the open. */
export const keepsHistory = (card: Pick<NewsCard, 'kind' | 'notice'>) =>
  card.kind === 'press' || card.notice !== undefined;

export const canSetProblemStatus = (
  card: Pick<NewsCard, 'authorId' | 'neighbourhoodId'>,
  user: Pick<Me, 'id' | 'roles' | 'office'>,
) =>
  card.authorId === user.id ||
  user.roles.includes('editor') ||
  (user.office?.neighbourhoodIds.includes(card.neighbourhoodId ?? '') ?? false);

export const newsRoom = (neighbourhoodId?: string | null) => `news:${neighbourhoodId ?? 'all'}`;
export const itemRoom = (newsId: string) => `item:${newsId}`;
export const newsPath = (newsId: string) => `/news/${newsId}`;

export interface NewsRemoval {
  id: string;
  revision: number;
}

export interface PollUpdate extends Poll {
  id: string;
}

declare module './events' {
  interface ServerEvents {
    'news:new': NewsCard;
    'news:update': NewsCard;
    'news:removed': NewsRemoval;
    'poll:update': PollUpdate;
  }
}
