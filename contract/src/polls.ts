import { z } from 'zod';
import { id, instant, isDistinct, line } from './fields';
import { commonRefusals, failsWith } from './refusals';
import { toMillis } from './time';
import { lowerTurkish } from './turkish';

export const POLL_LIMITS = { fewestOptions: 2, mostOptions: 6, optionLength: 80, mostDays: 7 };

export const pollSchema = z.object({
  options: z.array(z.object({ id, text: z.string(), votes: z.int() })),
  closesAt: instant,
  closed: z.boolean(),
  /** Counts travel apart from their item, so they carry a revision of their own. */
  revision: z.int(),
});
export type Poll = z.infer<typeof pollSchema>;

export const pollOptionsSchema = z
  .array(line(1, POLL_LIMITS.optionLength))
  .min(POLL_LIMITS.fewestOptions)
  .max(POLL_LIMITS.mostOptions)
  .refine(
    (options) => isDistinct(options.filter(Boolean).map(lowerTurkish)),
    failsWith(commonRefusals.repeated),
  );

export const pollInputSchema = z.object({
  options: pollOptionsSchema,
  closesInDays: z.int().min(1).max(POLL_LIMITS.mostDays),
});

export const totalVotes = (poll: Poll) =>
  poll.options.reduce((total, option) => total + option.votes, 0);

export const isPollOpen = (poll: Poll, now: number) =>
  !poll.closed && toMillis(poll.closesAt) > now;

/** A share to one decimal, each rounded on its own so that equal counts read equal. */
export const votePercent = (votes: number, total: number) =>
  total === 0 ? 0 : Math.round((votes * 1000) / total) / 10;
