import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useOneShot } from '@/hooks/useOneShot';

interface Props extends ViewProps {
  delay?: number;
}

/** Pops its children into view. */
export function Arrive({ delay, style, ...rest }: Props): ReactElement {
  const progress = useOneShot({ duration: 420, delay });
  const pop = useAnimatedStyle(() => {
    const time = progress.get();
    const overshoot = 0.22 * Math.sin(time * Math.PI);
    return { opacity: Math.min(1, time * 3), transform: [{ scale: 0.6 + 0.4 * time + overshoot }] };
  });
  return <Animated.View style={[style, pop]} {...rest} />;
}
