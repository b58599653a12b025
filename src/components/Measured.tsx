import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export interface Frame {
  width: number;
  height: number;
}

interface Props extends Omit<ViewProps, 'children'> {
  children: (frame: Frame) => ReactNode;
}

/** Takes the space that is left, and centres a drawing that sizes itself to it. */
export function Measured({ children, style, ...rest }: Props): ReactElement {
  const [frame, setFrame] = useState<Frame>();

  function measure(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen measures nothing in a browser; it keeps its drawing for when it returns.
    if (width > 0 && (width !== frame?.width || height !== frame.height)) {
      setFrame({ width, height });
    }
  }

  return (
    <View style={[styles.space, style]} onLayout={measure} {...rest}>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{frame && children(frame)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
