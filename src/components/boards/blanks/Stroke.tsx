import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/config/colors';
import { radius } from '@/config/spacing';

/** Crosses out whatever its parent centres. */
export function Stroke({ length }: { length: number }): ReactElement {
  return <View style={[styles.stroke, { width: length, height: length * 0.08 }]} />;
}

const styles = StyleSheet.create({
  stroke: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.softText,
    transform: [{ rotate: '-45deg' }],
  },
});
