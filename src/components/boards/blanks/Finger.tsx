import type { ReactElement } from 'react';

import { fill, line } from '@/components/art/farm/drawing';
import { Illustration } from '@/components/art/farm/Illustration';
import { box, stamp } from '@/components/art/farm/shapes';

/** A hand that points at its own top left corner. */
export function Finger({ size }: { size: number }): ReactElement {
  const pieces = [
    box(-9, -20, 7, 26, 3.5),
    box(-3, -8, 6, 12, 3),
    box(2, -6.5, 6, 12, 3),
    box(7, -4.5, 6, 12, 3),
    box(-9, -2, 22, 17, 7),
    stamp(box(-3, -14, 6, 16, 3), [-5, 11, 1, -40]),
  ].map((piece) => stamp(piece, [21, 20, 1, -25]));
  const layers = [line('charcoal', 3.5, ...pieces), ...pieces.map((piece) => fill('white', piece))];
  return <Illustration layers={layers} width={size} height={size} viewBox="0 0 40 40" />;
}
