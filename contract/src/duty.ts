import { z } from 'zod';
import { calendarDate, id, instant } from './fields';
import { defineRoutes } from './route';
import { addDays, townDate, townInstant, townTime } from './time';
import { clockTime } from './town';
import { byTurkishName } from './turkish';

/** One pharmacy's duty on one date. */
export const dutySchema = z.object({
  id,
  pharmacyId: id,
  date: calendarDate,
  name: z.string(),
  neighbourhoodId: id,
  address: z.string(),
  phone: z.string(),
  lat: z.number(),
  lng: z.number(),
  opensAt: clockTime,
  closesAt: clockTime,
  note: z.string(),
});
export type Duty = z.infer<typeof dutySchema>;

const dutyStateSchema = dutySchema.extend({ open: z.boolean(), ended: z.boolean() });
/** A duty at some instant. One that is neither open nor ended is still to begin. */
export type DutyState = z.infer<typeof dutyStateSchema>;

export const DAYS_AHEAD = 7;

export const dutyRoutes = defineRoutes({
  duty: {
    method: 'GET',
    path: '/pharmacies/duty',
    summary: 'The duty pharmacies at an instant (now by default), the open ones first',
    access: 'guest',
    query: z.object({ at: instant.refine((at) => /^2\d{3}/.test(at)).optional() }),
    response: z.object({ items: z.array(dutyStateSchema), published: z.boolean() }),
  },
  week: {
    method: 'GET',
    path: '/pharmacies/week',
    summary: 'The duties from yesterday to a week ahead, for a phone to keep',
    access: 'guest',
    response: z.object({
      items: z.array(dutySchema),
      /** When one duty day gives way to the next. */
      handover: clockTime,
      /** The duty day on which this was read. */
      today: calendarDate,
    }),
  },
});

/** The date of the duty day that holds an instant: it runs from one handover to the next. */
export const dutyDay = (at: number, handover: string) =>
  townTime(at) < handover ? addDays(townDate(at), -1) : townDate(at);

/** A closing time at or before the opening time is on the next day. */
export const dutySpan = ({
  date,
  opensAt,
  closesAt,
}: Pick<Duty, 'date' | 'opensAt' | 'closesAt'>) => ({
  from: townInstant(date, opensAt),
  until: townInstant(closesAt <= opensAt ? addDays(date, 1) : date, closesAt),
});

/** Open before those still to begin, and ended ones last. */
export const byDutyState = (a: DutyState, b: DutyState) =>
  Number(b.open) - Number(a.open) || Number(a.ended) - Number(b.ended);

/**
 * What to show at an instant: today's duties, and any that is open whatever its date. While today
 * has none, yesterday's stand in. `duties` must cover the duty day and the day on either side.
 */
export function dutiesAt(duties: Duty[], at: number, handover: string) {
  const today = dutyDay(at, handover);
  const published = duties.some(({ date }) => date === today);
  const shownDate = published ? today : addDays(today, -1);
  const items = duties
    .map((duty): DutyState => {
      const { from, until } = dutySpan(duty);
      return { ...duty, open: from <= at && at < until, ended: until <= at };
    })
    .filter(({ open, date }) => open || date === shownDate)
    .sort((a, b) => byDutyState(a, b) || byTurkishName(a, b));
  return { items, published };
}
