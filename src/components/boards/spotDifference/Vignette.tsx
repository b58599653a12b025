import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/config/palette';

interface Props {
  width: number;
  height: number;
  edge: string;
  children: ReactNode;
}

/** A tiny framed field under a sky, on which things are pinned. */
export function Vignette({ width, height, edge, children }: Props): ReactElement {
  const frame = { borderRadius: width / 8, borderWidth: 1.5 + width / 100, borderColor: edge };
  return (
    <View style={[styles.vignette, { width, height, borderRadius: frame.borderRadius }]}>
      <View style={styles.grass} />
      <View style={[StyleSheet.absoluteFill, frame]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  vignette: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: palette.sky },
  grass: { height: '45%', backgroundColor: palette.grassLight },
});
