import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 60_000;

/** The current time. It updates each minute, on return to the foreground, and right after `deadline`. */
export function useNow(deadline: number | null = null): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const isDeadlineAhead = deadline !== null && deadline >= now;
    const tickAt = Math.min(now + TICK_INTERVAL_MS, isDeadlineAhead ? deadline + 1 : Infinity);
    // A timer may fire a millisecond early.
    const timer = setTimeout(() => setNow(Math.max(Date.now(), tickAt)), tickAt - Date.now());
    const subscription = AppState.addEventListener('change', () => setNow(Date.now()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, deadline]);

  return now;
}
