import { dutySpan, type DutyState } from '@citylife/contract/duty';
import { townDate } from '@citylife/contract/time';
import { pharmacyText as t } from './texts';
import type { Duties } from './useDuties';

// Turkish "until" takes its ending from the last number that is spoken: otuz’a, üç’e, altı’ya.
const UNIT_ENDINGS = ['', 'e', 'ye', 'e', 'e', 'e', 'ya', 'ye', 'e', 'a'];
const TEN_ENDINGS = ['a', 'a', 'ye', 'a', 'a', 'ye'];

function dativeEnding(time: string) {
  const spoken = Number(time.slice(3)) || Number(time.slice(0, 2));
  return UNIT_ENDINGS[spoken % 10] || (TEN_ENDINGS[spoken / 10] ?? '');
}

/** "Açık · yarın 08:30’a kadar". */
export function statusText(duty: DutyState, now: number) {
  if (!duty.open) return duty.ended ? t('ended') : t('begins', { time: duty.opensAt });
  if (duty.closesAt === '00:00') return t('openUntilMidnight');
  const endsToday = townDate(dutySpan(duty).until) === townDate(now);
  const values = { time: duty.closesAt, ending: dativeEnding(duty.closesAt) };
  return t(endsToday ? 'openUntil' : 'openUntilTomorrow', values);
}

/** Why today has no list. */
export const unpublishedText = ({ isOutOfDate }: Duties) =>
  t(isOutOfDate ? 'notKnown' : 'notPublished');
