import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { range } from '@/lib/lists';

import { Wheel, type WheelProps } from './Wheel';

const TURN_TIME = 900;
const FIRST_PAUSE = 500;
/** Long enough to look over the cards before the next turn. */
const PAUSE = 1400;

export function TurningWheel({
  quarters,
  ...wheel
}: WheelProps & { quarters: number }): ReactElement {
  const degrees = useSharedValue(0);
  useEffect(() => {
    const turns = range(quarters).map((done) =>
      withDelay(
        done === 0 ? FIRST_PAUSE : PAUSE,
        withTiming((done + 1) * 90, { duration: TURN_TIME }),
      ),
    );
    degrees.set(withSequence(...turns));
  }, [degrees, quarters]);
  const spin = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Animated.View testID="board-turning" style={spin}>
      <Wheel {...wheel} />
    </Animated.View>
  );
}
