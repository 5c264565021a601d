import { z } from 'zod';
import { publicUserSchema } from './accounts';
import {
  id,
  idParams,
  instant,
  isDistinct,
  line,
  pageOf,
  pageQuery,
  phoneNumber,
  prose,
} from './fields';
import { commonRefusals, defineRefusals, failsWith } from './refusals';
import { reviewInputSchema, reviewSchema } from './reviews';
import { defineRoutes } from './route';

/** In Turkish and English. The server needs them too, for the editors' queue. */
export const TRADE_NAMES = {
  electrician: ['Elektrikçi', 'Electrician'],
  plumber: ['Su tesisatçısı', 'Plumber'],
  painter: ['Boyacı', 'Painter'],
  carpenter: ['Marangoz', 'Carpenter'],
  locksmith: ['Çilingir', 'Locksmith'],
  heating: ['Kombi ve klima', 'Heating and cooling'],
  appliances: ['Beyaz eşya tamiri', 'Appliance repair'],
  builder: ['İnşaat ve tadilat', 'Builder'],
  welder: ['Kaynakçı', 'Welder'],
  glazier: ['Camcı', 'Glazier'],
  mechanic: ['Oto tamircisi', 'Car mechanic'],
  mover: ['Nakliyeci', 'Mover'],
  cleaner: ['Temizlik', 'Cleaner'],
  gardener: ['Bahçıvan', 'Gardener'],
  other: ['Diğer', 'Other'],
} as const;
export type Trade = keyof typeof TRADE_NAMES;
export const TRADES = Object.keys(TRADE_NAMES) as Trade[];

export const TRADE_SORTS = ['rating', 'completedJobs'] as const;
export type TradeSort = (typeof TRADE_SORTS)[number];

export const VERIFICATIONS = ['pending', 'verified', 'declined'] as const;
export type Verification = (typeof VERIFICATIONS)[number];

export const JOB_STATUSES = ['open', 'completed', 'dismissed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const TRADE_LIMITS = { name: 60, bio: 1000, trades: 5, neighbourhoods: 100 };

export const tradeRefusals = defineRefusals({
  own_trade_profile: [403, 'You cannot hire or review yourself'],
  cannot_hire: [403, 'You cannot hire this person here'],
  hire_first: [403, 'Mark “I hired them” before writing a review'],
  trade_profile_exists: [409, 'You already have a tradesperson’s profile'],
  job_already_open: [409, 'You already have an open job with this tradesperson'],
  job_settled: [409, 'This job is already closed'],
});

export const tradespersonPath = (tradespersonId: string) => `/trades/${tradespersonId}`;
export const MY_TRADE_PATH = '/my-trade';

export const tradespersonSchema = z.object({
  id,
  userId: id,
  user: publicUserSchema,
  name: z.string(),
  trades: z.array(z.enum(TRADES)),
  /** Empty for the whole town. */
  neighbourhoodIds: z.array(id),
  /** The number that they entered for this profile. Everyone sees it. */
  phone: z.string(),
  bio: z.string(),
  verified: z.boolean(),
  ratingAvg: z.number(),
  reviewCount: z.int(),
  completedJobs: z.int(),
});
export type Tradesperson = z.infer<typeof tradespersonSchema>;

const ownProfileSchema = tradespersonSchema.extend({
  verification: z.enum(VERIFICATIONS),
  isListed: z.boolean(),
  hiddenReason: z.string().nullable(),
  createdAt: instant,
});
export type OwnTradeProfile = z.infer<typeof ownProfileSchema>;

export const jobSchema = z.object({
  id,
  tradespersonId: id,
  customer: publicUserSchema,
  status: z.enum(JOB_STATUSES),
  createdAt: instant,
});
export type TradeJob = z.infer<typeof jobSchema>;

const tradespersonDetailSchema = tradespersonSchema.extend({
  /** The viewer's latest job with them. Any job allows a review. */
  myJob: jobSchema.nullable(),
  myReview: reviewSchema.nullable(),
});
export type TradespersonDetail = z.infer<typeof tradespersonDetailSchema>;

const distinct = failsWith(commonRefusals.repeated);

export const tradeProfileSchema = z.object({
  name: line(2, TRADE_LIMITS.name),
  trades: z.array(z.enum(TRADES)).min(1).max(TRADE_LIMITS.trades).refine(isDistinct, distinct),
  neighbourhoodIds: z.array(id).max(TRADE_LIMITS.neighbourhoods).refine(isDistinct, distinct),
  phone: phoneNumber,
  bio: prose(0, TRADE_LIMITS.bio).optional(),
  /** Off takes the profile and its number out of view, and keeps its reviews. */
  isListed: z.boolean().optional(),
});
export type TradeProfileInput = z.output<typeof tradeProfileSchema>;

const tradeSearchSchema = pageQuery.extend({
  trade: z.enum(TRADES).optional(),
  neighbourhoodId: id.optional(),
  sort: z.enum(TRADE_SORTS).default('rating'),
});
export type TradeSearch = z.output<typeof tradeSearchSchema>;

export const tradeRoutes = defineRoutes({
  search: {
    method: 'GET',
    path: '/tradespeople',
    summary: 'Tradespeople by trade and neighbourhood, best first',
    access: 'guest',
    query: tradeSearchSchema,
    response: pageOf(tradespersonSchema),
  },
  detail: {
    method: 'GET',
    path: '/tradespeople/:id',
    summary: 'A tradesperson, with my latest job with them and my review',
    access: 'guest',
    params: idParams,
    response: tradespersonDetailSchema,
  },
  create: {
    method: 'POST',
    path: '/tradespeople',
    summary: 'Creates my profile, which an editor is then asked to verify',
    access: 'resident',
    body: tradeProfileSchema,
    response: ownProfileSchema,
    creates: true,
  },
  edit: {
    method: 'PATCH',
    path: '/tradespeople/:id',
    summary: 'Changes my profile. A new name, phone or trade has to be verified again',
    access: 'resident',
    params: idParams,
    body: tradeProfileSchema.partial(),
    response: ownProfileSchema,
  },
  mine: {
    method: 'GET',
    path: '/me/trade',
    summary: 'My tradesperson’s profile, or null',
    access: 'account',
    response: z.object({ profile: ownProfileSchema.nullable() }),
  },
  myJobs: {
    method: 'GET',
    path: '/me/trade/jobs',
    summary: 'The jobs that I was hired for, newest first',
    access: 'account',
    query: pageQuery.extend({ status: z.enum(JOB_STATUSES).default('open') }),
    response: pageOf(jobSchema),
  },
  hire: {
    method: 'POST',
    path: '/tradespeople/:id/jobs',
    summary: '“I hired them”: opens a job, and allows a review',
    access: 'resident',
    params: idParams,
    response: jobSchema,
    creates: true,
  },
  closeJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'The tradesperson marks a job completed, or dismisses it. Only completed ones count',
    access: 'resident',
    params: idParams,
    body: z.object({ status: z.enum(JOB_STATUSES).exclude(['open']) }),
    response: jobSchema,
  },
  review: {
    method: 'PUT',
    path: '/tradespeople/:id/review',
    summary: 'Writes or changes my one review of someone whom I hired',
    access: 'resident',
    params: idParams,
    body: reviewInputSchema,
    response: reviewSchema,
  },
});
