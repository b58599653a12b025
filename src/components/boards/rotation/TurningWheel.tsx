import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Wheel, type WheelProps } from './Wheel';

const QUARTER_TIME = 2000;
/** The share of that time spent at rest before turning, so that a child can look over the cards. */
const REST = 0.55;

export function TurningWheel({
  quarters,
  ...wheel
}: WheelProps & { quarters: number }): ReactElement {
  const clock = useSharedValue(0);
  useEffect(() => {
    clock.set(withTiming(quarters, { duration: quarters * QUARTER_TIME, easing: Easing.linear }));
  }, [clock, quarters]);
  const spin = useAnimatedStyle(() => {
    const done = Math.floor(clock.get());
    const underWay = Math.max(0, clock.get() - done - REST) / (1 - REST);
    const eased = (1 - Math.cos(underWay * Math.PI)) / 2;
    return { transform: [{ rotate: `${((done + eased) * 90).toFixed(2)}deg` }] };
  });
  return (
    <Animated.View testID="board-turning" style={spin}>
      <Wheel {...wheel} />
    </Animated.View>
  );
}
