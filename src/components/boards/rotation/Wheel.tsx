import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fill, line, plump, put } from '@/components/art/farm/drawing';
import { Illustration } from '@/components/art/farm/Illustration';
import { oval, wheel } from '@/components/art/farm/shapes';
import { arrange } from '@/components/Row';
import type { Colour } from '@/puzzles/rotation/round';
import { widthOf, type Shape } from '@/puzzles/rotation/shape';

import { Piece } from './Piece';

const ARROW = [
  line('white', 2.2, 'M-11 -43.6Q-3 -45.6 5 -44.7'),
  plump('white', 1, 'M5.3 -47.7L10.5 -43.8L4.4 -41.8Z'),
];

/** How much of the wheel's width the shape may sweep as it turns. */
const SWEEP = 0.76;

export interface WheelProps {
  shape: Shape;
  colour: Colour;
  size: number;
}

/** A shape on a wooden wheel, whose arrows show the way that it turns. */
export const Wheel = memo(function Wheel({ shape, colour, size }: WheelProps): ReactElement {
  const layers = [
    fill('wood', oval(0, 0, 50)),
    fill('white', oval(0, 0, 40)),
    ...put(ARROW, ...wheel(0, 0, 4)),
  ];
  const unit = (size * SWEEP) / Math.hypot(widthOf(shape), shape.length);
  return (
    <View style={[arrange.centre, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Illustration layers={layers} width={size} height={size} viewBox="-50 -50 100 100" />
      </View>
      <Piece shape={shape} colour={colour} unit={unit} />
    </View>
  );
});
