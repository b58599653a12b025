import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';

/** Runs from 0 to 1 as a piece appears. It rests at 1 unless `isNew`, and under reduce-motion. */
export function useEntrance(isNew: boolean, timing: WithTimingConfig): SharedValue<number> {
  const isStill = useReducedMotion() || !isNew;
  const progress = useSharedValue(isStill ? 1 : 0);
  useEffect(() => {
    if (!isStill) progress.set(withTiming(1, timing));
  }, [isStill, progress, timing]);
  return progress;
}
