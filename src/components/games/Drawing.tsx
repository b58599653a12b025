import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface Props {
  width: number;
  /** Square without it. */
  height?: number;
  viewBox?: string;
  /** Lies over its parent's top left corner and takes no room. */
  layer?: boolean;
  children: ReactNode;
}

/** SVG shapes that touches and screen readers pass by. */
export function Drawing({ width, height = width, layer, ...rest }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.drawing, layer && styles.layer]}>
      <Svg width={width} height={height} {...rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  layer: { position: 'absolute', top: 0, left: 0 },
});
