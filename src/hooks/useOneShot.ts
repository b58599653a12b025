import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type EasingFunction,
  type SharedValue,
} from 'react-native-reanimated';

const SLOWING = Easing.out(Easing.quad);

interface Timing {
  duration: number;
  delay?: number;
  easing?: EasingFunction;
}

/** Runs from 0 to 1 once, as a view appears. Under reduce-motion it is 1 from the start. */
export function useOneShot({ duration, delay = 0, easing = SLOWING }: Timing): SharedValue<number> {
  const isStill = useReducedMotion() || duration === 0;
  const progress = useSharedValue(isStill ? 1 : 0);
  useEffect(() => {
    if (!isStill) progress.set(withDelay(delay, withTiming(1, { duration, easing })));
  }, [delay, duration, easing, isStill, progress]);
  return progress;
}
