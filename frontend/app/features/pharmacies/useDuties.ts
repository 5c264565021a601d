import { DAYS_AHEAD, dutiesAt, dutyDay, dutyRoutes } from '@citylife/contract/duty';
import { addDays } from '@citylife/contract/time';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../../hooks/useNow';
import { useRoute } from '../../hooks/useRoute';

/** Who is on duty now, worked out on the phone from the week that it keeps. */
export function useDuties() {
  const now = useNow();
  const { data: week, failure, reload } = useRoute(dutyRoutes.week, {}, { keep: 'always' });
  const today = week && dutyDay(now, week.handover);

  // A screen that is left open still keeps a week ahead.
  const behindOn = today !== week?.today && today;
  const catchUp = useEffectEvent(reload);
  useEffect(() => void (behindOn && catchUp()), [behindOn]);

  if (!week || !today) return { data: undefined, failure, reload };
  const data = {
    ...dutiesAt(week.items, now, week.handover),
    now,
    /** The kept week has run out, so an empty day says nothing about the rota. */
    isOutOfDate: today > addDays(week.today, DAYS_AHEAD),
    hasTomorrow: week.items.some(({ date }) => date === addDays(today, 1)),
  };
  return { data, failure, reload };
}

export type Duties = NonNullable<ReturnType<typeof useDuties>['data']>;
