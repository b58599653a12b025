import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { squareAround } from '@/components/grid';
import { colors } from '@/config/colors';
import type { Side } from '@/games/contract';
import { useOneShot } from '@/hooks/useOneShot';

import { Drawing } from '../Drawing';
import { GLOW } from '../lastMove';
import { SIDE_TONES, SideShape } from '../SideMark';

interface ShapeProps {
  side: Side;
  /** The centre and side of the disc's cell. */
  x: number;
  y: number;
  size: number;
}

export function DiscShape({ side, x, y, size }: ShapeProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={size * 0.4} fill={SIDE_TONES[side].ink} />
      <SideShape side={side} x={x} y={y} size={size * 0.46} color={colors.onInk} />
    </>
  );
}

export const Disc = memo(function Disc({
  side,
  x,
  y,
  size,
  isLast,
}: ShapeProps & { isLast: boolean }): ReactElement {
  const progress = useOneShot({ duration: isLast ? 480 : 0, easing: Easing.bounce });
  const falling = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * y }],
  }));
  return (
    <Animated.View style={[styles.disc, squareAround({ x, y }, size), falling]}>
      <Drawing width={size} viewBox="-50 -50 100 100">
        {isLast && <Circle r={48.5} fill={GLOW} stroke={colors.starEdge} strokeWidth={3} />}
        <DiscShape side={side} x={0} y={0} size={100} />
      </Drawing>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  disc: { pointerEvents: 'none' },
});
