import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Layer } from './drawing';

interface Props {
  layers: readonly Layer[];
  width: number;
  height: number;
  viewBox: string;
}

/** Paints layers from back to front, out of the way of touches and screen readers. */
export function Illustration({ layers, width, height, viewBox }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {layers.map(({ fill = 'none', ...layer }, index) => (
          <Path key={index} {...layer} fill={fill} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
