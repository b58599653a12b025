import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { squareAt } from '@/components/grid';
import type { Frame } from '@/components/Measured';
import { arrange } from '@/components/Row';
import { palette } from '@/config/palette';
import { radius } from '@/config/spacing';
import { range } from '@/lib/lists';
import { SIDE } from '@/puzzles/patternMatch/round';

interface Props extends Frame {
  drawSlot: (index: number, side: number) => ReactNode;
}

/** A square of slots on a patch of grass, which sets it apart from the cards to choose from. */
export function Patch({ drawSlot, ...frame }: Props): ReactElement {
  const side = Math.min(frame.width, frame.height);
  const gap = side * 0.014;
  const margin = gap * 1.5;
  const square = (side - 2 * margin - (SIDE - 1) * gap) / SIDE;
  return (
    <View style={[styles.grass, arrange.centre, frame]}>
      <View style={{ width: side, height: side }}>
        {range(SIDE * SIDE).map((index) => (
          <View key={index} style={squareAt(index, { columns: SIDE, square, gap, margin })}>
            {drawSlot(index, square)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grass: { borderRadius: radius.md, backgroundColor: palette.grassPale },
});
