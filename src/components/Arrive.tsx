import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 once. Under reduce-motion it is 1 from the start. */
export function useOneShot(duration: number, delay = 0): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(delay, withTiming(1, { duration, easing: Easing.out(Easing.quad) })));
  }, [delay, duration, progress]);
  return progress;
}

interface Props extends ViewProps {
  delay?: number;
}

/** Pops its children into view. */
export function Arrive({ delay, style, ...rest }: Props): ReactElement {
  const progress = useOneShot(420, delay);
  const pop = useAnimatedStyle(() => {
    const time = progress.get();
    const overshoot = 0.22 * Math.sin(time * Math.PI);
    return { opacity: Math.min(1, time * 3), transform: [{ scale: 0.6 + 0.4 * time + overshoot }] };
  });
  return <Animated.View style={[style, pop]} {...rest} />;
}
