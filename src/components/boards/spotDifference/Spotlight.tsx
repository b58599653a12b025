import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/config/spacing';
import type { Place } from '@/puzzles/spotDifference/round';

import { emphasisStyles } from '../Cell';

interface Props {
  places: readonly Place[];
  scale: number;
}

/** One patch of light over all of a hint's places. Lit alone, an empty one would give itself away. */
export function Spotlight({ places, scale }: Props): ReactElement {
  const left = scale * Math.min(...places.map(({ x, reach }) => x - reach / 2));
  const right = scale * Math.max(...places.map(({ x, reach }) => x + reach / 2));
  const top = scale * Math.min(...places.map(({ y, reach }) => y - reach / 2));
  const bottom = scale * Math.max(...places.map(({ y, reach }) => y + reach / 2));
  const patch = [
    styles.patch,
    emphasisStyles.hint,
    { borderWidth: emphasisStyles.hint.borderWidth * scale },
    { left, top, width: right - left, height: bottom - top, borderRadius: radius.md * scale },
  ];
  return (
    <>
      <View style={[patch, styles.glow]} />
      <View style={[patch, styles.edge]} />
    </>
  );
}

const styles = StyleSheet.create({
  patch: { position: 'absolute', pointerEvents: 'none' },
  glow: { opacity: 0.5 },
  edge: { backgroundColor: 'transparent' },
});
