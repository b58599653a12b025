import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/art/farm/Illustration';
import type { Feature, Figure } from '@/puzzles/figures';

import { featureAlone, wholeLadybird } from './ladybird';

interface Props {
  figure: Figure;
  size: number;
  /** Fades the rest, so that a hint shows what to look at without words. */
  pickOut?: Feature;
}

export const FigurePicture = memo(function FigurePicture({
  figure,
  size,
  pickOut,
}: Props): ReactElement {
  const box = { width: size, height: size, viewBox: '-50 -50 100 100' };
  const whole = <Illustration layers={wholeLadybird(figure)} {...box} />;
  if (!pickOut) return whole;

  const faded = <View style={styles.faded}>{whole}</View>;
  const feature = <Illustration layers={featureAlone(figure, pickOut)} {...box} />;
  const [behind, inFront] = pickOut === 'perch' ? [feature, faded] : [faded, feature];
  return (
    <View>
      {behind}
      <View style={StyleSheet.absoluteFill}>{inFront}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  faded: { opacity: 0.35 },
});
