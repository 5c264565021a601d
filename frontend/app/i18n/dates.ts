import {
  addDays,
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  toMillis,
  townClock,
  townDate,
  townTime,
  type Instant,
} from '@citylife/contract/time';
import 'dayjs/locale/tr';
import { language } from '.';
import { common } from './common';

// All in the town's time, whatever the device's zone.

/** "Bugün", "Yarın", "Dün", or "12 Ocak", with the year if it is another. */
export function formatDay(instant: Instant, now = Date.now()): string {
  const [date, today] = [townDate(instant), townDate(now)];
  if (date === today) return common('today');
  if (date === addDays(today, 1)) return common('tomorrow');
  if (date === addDays(today, -1)) return common('yesterday');
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return townClock(instant)
    .locale(language())
    .format(sameYear ? 'D MMMM' : 'D MMMM YYYY');
}

export const formatDayTime = (instant: Instant, now = Date.now()) =>
  `${formatDay(instant, now)} ${townTime(instant)}`;

/** "Bugün 09:00–17:00", naming the second day only if it differs. */
export const formatSpan = (from: Instant, to: Instant) =>
  townDate(from) === townDate(to)
    ? `${formatDayTime(from)}–${townTime(to)}`
    : `${formatDayTime(from)} – ${formatDayTime(to)}`;

/** A length of time in its largest unit. */
export function formatDuration(millis: number, round = Math.round): string {
  if (millis < MINUTE) return common('seconds', { count: round(millis / SECOND) });
  if (millis < HOUR) return common('minutes', { count: round(millis / MINUTE) });
  if (millis < DAY) return common('hours', { count: round(millis / HOUR) });
  return common('days', { count: round(millis / DAY) });
}

export function formatAge(instant: Instant, now: number): string {
  const age = now - toMillis(instant);
  if (age < MINUTE) return common('justNow');
  return age < 7 * DAY ? formatDuration(age, Math.floor) : formatDay(instant, now);
}
