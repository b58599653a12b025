import { palette } from '@/config/palette';
import { at, sum } from '@/lib/lists';

import { fill, type Layer, line, wash } from './drawing';
import { box, oval, stamp } from './shapes';

/** How a sleeping colour is mixed. The three shares add up to one. */
const SHARES = { colour: 0.38, grey: 0.1, mist: 0.52 };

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
  const billow = oval(0, 0, 30, 9) + oval(-10, -6, 13, 10) + oval(8, -7, 15, 12);
  const wisp = box(-24, -7, 36, 7, 3.5) + box(-12, -2, 38, 7, 3.5);
  const bank = stamp(billow, [32, 155], [70, 165, 1.1], [120, 169], [170, 165, 1.1], [208, 155]);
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
    wash(
      'white',
      0.6,
      stamp(wisp, [29, 108], [211, 114]),
      stamp(billow, [56, 151, 1.1], [186, 151, 1.1]),
    ),
    fill('snowShade', stamp(bank, [1, 1.8]), oval(120, 169, 70, 9)),
    fill('mist', bank),
    line('white', 8.5, snores),
    line('nightLight', 3.8, snores),
  ];
}
