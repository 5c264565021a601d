import { useEffect, useState } from 'react';

/** `value`, once it has stopped changing: for searching as someone types. */
export function useDebounced<Value>(value: Value, delayMs = 300) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
