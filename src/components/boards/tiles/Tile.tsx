import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors, tones, type Tone } from '@/config/colors';
import { softShadow } from '@/config/layout';
import { radius } from '@/config/spacing';
import type { Point } from '@/hooks/useDrag';
import { useOneShot } from '@/hooks/useOneShot';

import { placedAt, type Rect } from './rects';

const SHAPE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderWidth: 1.5,
  borderRadius: radius.sm,
} as const;

/** A tile has a thick lower edge, so that it looks like something to pick up. */
export function tileLook(tone: Tone): ViewStyle {
  return {
    ...SHAPE,
    borderColor: tone.ink,
    backgroundColor: colors.card,
    boxShadow: `0 3px 0 ${tone.ink}`,
  };
}

export function cornersFor({ width, height }: Rect): ViewStyle {
  return { borderRadius: Math.max(radius.sm, Math.min(width, height) / 5) };
}

export const spotStyles = StyleSheet.create({
  slot: { ...SHAPE, borderColor: colors.strongBorder, backgroundColor: tones.quiet.tint },
  home: { ...SHAPE, borderColor: colors.border, backgroundColor: 'transparent' },
  clue: { borderColor: colors.card, borderRadius: radius.md, ...softShadow },
});

/** Lets a tile's face settle as it is put down. */
export function Landing({ children }: { children: ReactNode }): ReactElement {
  const progress = useOneShot({ duration: 220 });
  const settle = useAnimatedStyle(() => ({ transform: [{ scale: 1.2 - 0.2 * progress.get() }] }));
  return <Animated.View style={[styles.untouchable, settle]}>{children}</Animated.View>;
}

interface CarriedProps {
  from: Rect;
  travel: SharedValue<Point>;
  tone: Tone;
  children: ReactNode;
}

export function CarriedTile({ from, travel, tone, children }: CarriedProps): ReactElement {
  const follow = useAnimatedStyle(() => {
    const { x, y } = travel.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: 1.1 }, { rotate: '-3deg' }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      testID="board-carried"
      style={[placedAt(from), tileLook(tone), cornersFor(from), styles.untouchable, follow]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // A browser loses a drag if the element that it began on goes, so faces take no touches.
  untouchable: { pointerEvents: 'none' },
});
