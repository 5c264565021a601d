import { SECOND } from '@citylife/contract/time';
import { useEffect, useState } from 'react';

/** The time, renewed every so often, for text that ages. */
export function useNow(every = 30 * SECOND) {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), every);
    return () => clearInterval(timer);
  }, [every]);
  // Not kept in state: a recycled row would show its new item against an earlier time.
  return Date.now();
}
