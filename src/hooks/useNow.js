import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** Returns the current time in epoch milliseconds, and renders again as it advances. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
