import { memo, type ReactElement } from 'react';

import { fill, plump, type Paint } from '@/components/art/farm/drawing';
import { Illustration } from '@/components/art/farm/Illustration';
import { box, stamp, type Spot } from '@/components/art/farm/shapes';
import type { Colour } from '@/puzzles/rotation/round';
import { SQUARE, widthOf, type Shape } from '@/puzzles/rotation/shape';

const PAINTS: Record<Colour, { face: Paint; edge: Paint }> = {
  red: { face: 'redLight', edge: 'redShade' },
  blue: { face: 'blueLight', edge: 'blueShade' },
  green: { face: 'leafLight', edge: 'leafShade' },
  pink: { face: 'pinkLight', edge: 'pinkShade' },
  yellow: { face: 'yellow', edge: 'woodShade' },
};

// No light and shade: a square must look the same whichever way up it is.
const EDGE = 0.04;
const BACK = box(0, 0, 1, 1, 0.08);
const FACE = box(EDGE, EDGE, 1 - 2 * EDGE, 1 - 2 * EDGE, 0.12);

interface Props {
  shape: Shape;
  colour: Colour;
  /** The side of one square. */
  unit: number;
}

export const Piece = memo(function Piece({ shape, colour, unit }: Props): ReactElement {
  const spots = shape.flatMap((row, y) =>
    row.split('').flatMap((mark, x): Spot[] => (mark === SQUARE ? [[x, y]] : [])),
  );
  const { face, edge } = PAINTS[colour];
  const width = widthOf(shape) + 2 * EDGE;
  const height = shape.length + 2 * EDGE;
  return (
    <Illustration
      layers={[plump(edge, 2 * EDGE, stamp(BACK, ...spots)), fill(face, stamp(FACE, ...spots))]}
      width={width * unit}
      height={height * unit}
      viewBox={`${-EDGE} ${-EDGE} ${width} ${height}`}
    />
  );
});
