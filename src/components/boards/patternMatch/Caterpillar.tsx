import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/art/farm/Illustration';
import { squareAround } from '@/components/grid';
import type { Frame } from '@/components/Measured';
import { palette } from '@/config/palette';
import { radius } from '@/config/spacing';

import { archOf, caterpillarScene } from './caterpillarScene';

interface SceneProps extends Frame {
  /** How many segments follow the head. */
  length: number;
}

const Scene = memo(function Scene({ length, ...frame }: SceneProps): ReactElement {
  return (
    <Illustration
      {...frame}
      layers={caterpillarScene(frame, length)}
      viewBox={`0 0 ${frame.width} ${frame.height}`}
    />
  );
});

interface Props extends SceneProps {
  drawSlot: (index: number, side: number) => ReactNode;
}

const SLOT_SHARE = 0.94;

/** A line of slots on an arching caterpillar: the head shows the start, and the arch adds room. */
export function Caterpillar({ length, drawSlot, ...frame }: Props): ReactElement {
  const { joints, girth } = archOf(frame, length);
  const side = girth * SLOT_SHARE;
  return (
    <View style={[styles.sky, frame]}>
      <Scene {...frame} length={length} />
      {joints.slice(1).map((joint, index) => (
        <View key={index} style={squareAround(joint, side)}>
          {drawSlot(index, side)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: palette.skyLight },
});
