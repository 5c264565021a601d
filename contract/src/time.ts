import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Turkey has kept UTC+3 all year since 2016, so phones need no time zone database.
const TOWN_OFFSET = 3 * HOUR;

export type Instant = string | number;

export const toMillis = (instant: Instant) => new Date(instant).getTime();
export const toIso = (instant: Instant) => new Date(instant).toISOString();

/** What the town's clocks show at an instant. For reading and formatting only. */
export const townClock = (instant: Instant) => dayjs.utc(toMillis(instant) + TOWN_OFFSET);

export const townDate = (instant: Instant) => townClock(instant).format('YYYY-MM-DD');
export const townTime = (instant: Instant) => townClock(instant).format('HH:mm');

/** The instant at which the town's clocks show `date` (YYYY-MM-DD) and `time` (HH:mm). */
export const townInstant = (date: string, time = '00:00') =>
  Date.parse(`${date}T${time}:00Z`) - TOWN_OFFSET;

export const addDays = (date: string, days: number) => townDate(townInstant(date) + days * DAY);
