import { useEffect, useEffectEvent } from 'react';

/** Runs the action once after the delay. Null cancels it, and a new `restartOn` begins again. */
export function useAfter(delay: number | null, action: () => void, restartOn?: unknown): void {
  const act = useEffectEvent(action);
  useEffect(() => {
    if (delay === null) return;
    const timer = setTimeout(() => act(), delay);
    return () => clearTimeout(timer);
  }, [delay, restartOn]);
}

/** Runs the action again and again. Null stops it. */
export function useEvery(period: number | null, action: () => void): void {
  const act = useEffectEvent(action);
  useEffect(() => {
    if (period === null) return;
    const timer = setInterval(() => act(), period);
    return () => clearInterval(timer);
  }, [period]);
}
