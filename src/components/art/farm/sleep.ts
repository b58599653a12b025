import { palette } from '@/config/palette';
import { at, sum } from '@/lib/lists';

import { type Layer, line, wash } from './drawing';
import { box, dots, stamp } from './shapes';

/** How a sleeping colour is mixed. The three shares add up to one. */
const SHARES = { colour: 0.32, grey: 0.22, mist: 0.46 };

function channels(hex: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

function drain(hex: string): string {
  const colour = channels(hex);
  const grey = sum(colour) / colour.length;
  const mixed = channels(palette.mist).map((mist, index) =>
    Math.round(at(colour, index) * SHARES.colour + grey * SHARES.grey + mist * SHARES.mist),
  );
  return `rgb(${mixed.join(',')})`;
}

/** A place with its colours drained, tucked into mist and snoring gently. */
export function putToSleep(layers: readonly Layer[]): Layer[] {
  const drift = box(-46, -8, 92, 16, 8) + dots(12, [-20, -7], [-2, -10, 1.3], [18, -5]);
  const snores = stamp(
    'M-6 -7L6 -7L-6 7L6 7',
    [176, 44, 0.75, -10],
    [196, 31, 1, -4],
    [221, 18, 1.35, 8],
  );
  return [
    ...layers.map((layer) => ({
      ...layer,
      fill: layer.fill && drain(layer.fill),
      stroke: layer.stroke && drain(layer.stroke),
    })),
    wash('mist', 0.75, stamp(drift, [56, 156, 1.2], [186, 152, 1.15], [124, 168, 1.2])),
    wash('white', 0.75, stamp(drift, [48, 160], [192, 158], [34, 66, 0.7], [206, 100, 0.7])),
    line('white', 8.5, snores),
    line('nightLight', 3.8, snores),
  ];
}
