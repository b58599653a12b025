import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/config/colors';
import { radius } from '@/config/spacing';

import { emphasisStyles } from '../Cell';

interface Props {
  size: number;
  thickness: number;
  tone: Tone;
  mistaken?: boolean;
}

/** Edged with white on both sides, so that it shows by day and by night. */
export function Ring({ size, thickness, tone, mistaken }: Props): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <View style={[styles.circle, { borderColor: colors.card, borderWidth: thickness * 2 }]} />
      <View
        style={[
          mistaken ? emphasisStyles.mistake : { borderColor: tone.ink },
          styles.circle,
          { margin: thickness / 2, borderWidth: thickness },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    backgroundColor: 'transparent',
  },
});
