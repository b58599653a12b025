import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/config/palette';
import { at } from '@/lib/lists';
import type { Line } from '@/puzzles/wordSearch/grid';

import { emphasisStyles, spokenLabel, type Emphasis } from '../Cell';
import { centreOf, type GridScale } from './layout';

/** In cells. Any thicker, and bands on neighbouring diagonals would overlap. */
const THICKNESS = Math.SQRT1_2;
/** A hex opacity that lets one band show through another. */
const SEE_THROUGH = '59';

/** One pen for each slope, so lines that cross differ, and a colour says nothing of being right. */
const PENS = [
  { fill: palette.pink, edge: palette.pinkShade },
  { fill: palette.leafLight, edge: palette.leafShade },
  { fill: palette.water, edge: palette.deepWater },
  { fill: palette.blueLight, edge: palette.blue },
];

interface Props {
  line: Line;
  scale: GridScale;
  /** Without it a screen reader passes over the band. */
  label?: string;
  emphasis?: Emphasis;
}

/** A stroke of highlighter under a line of letters. */
export function Band({ line, scale, label, emphasis }: Props): ReactElement {
  const start = centreOf(scale, Math.min(...line));
  const end = centreOf(scale, Math.max(...line));
  const height = scale.cellSize * THICKNESS;
  const width = Math.hypot(end.x - start.x, end.y - start.y) + height;
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const pen = at(PENS, Math.round((angle / Math.PI) * PENS.length));
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': spokenLabel(label, emphasis) })}
      style={[
        styles.band,
        {
          width,
          height,
          left: (start.x + end.x - width) / 2,
          top: (start.y + end.y - height) / 2,
          borderRadius: height / 2,
          borderColor: pen.edge,
          backgroundColor: pen.fill + SEE_THROUGH,
          transform: [{ rotate: `${angle}rad` }],
        },
        emphasis && emphasisStyles[emphasis],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', borderWidth: 1.5, borderStyle: 'solid' },
});
