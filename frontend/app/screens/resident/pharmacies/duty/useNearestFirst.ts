import { byDutyState, type DutyState } from '@citylife/contract/duty';
import { metresBetween, type Position } from '@citylife/contract/places';
import { SECOND } from '@citylife/contract/time';
import { useEffect, useState } from 'react';
import { currentPosition } from '../../../../services/location';

// A position that came later would reorder the list under a thumb that is about to tap.
const PATIENCE = 4 * SECOND;

export type NearbyDuty = DutyState & { metres?: number };

/** Adds distances and sorts by them, if the position comes. Until then the order is as given. */
export function useNearestFirst(duties: DutyState[]): NearbyDuty[] {
  const [here, setHere] = useState<Position>();
  useEffect(() => void currentPosition(PATIENCE).then(setHere), []);
  if (!here) return duties;
  return duties
    .map((duty) => ({ ...duty, metres: metresBetween(here, duty) }))
    .sort((a, b) => byDutyState(a, b) || a.metres - b.metres);
}
