import { fill, type Layer, line, wash } from '../farm/drawing';
import { dots, row, stamp } from '../farm/shapes';
import { below, ripples, sky, stones } from './scenery';

const WEED = 'M-2 0C-12 -14 2 -22 -5 -34Q-8 -44 0 -54C-1 -42 8 -38 4 -26C0 -16 9 -10 2 0Z';
const SUNBEAM = 'M0 42L18 42L62 170L22 170Z';

export function reef(): Layer[] {
  const surface = `M0 39${stamp('Q7 36 14 39Q21 42 28 39', ...row(0, 0, 28, 12))}`;
  return [
    ...sky('apricot', 'skyGlow', 48),
    fill('waterLight', below(surface)),
    line('white', 2, surface),
    ...[58, 84, 112].map((depth) =>
      wash('water', 0.24, below(stamp('M0 0Q80 14 168 2Q256 -10 336 4', [0, depth]))),
    ),
    wash('white', 0.14, stamp(SUNBEAM, [20, 0], [116, 0], [216, 0])),
    wash(
      'deepWater',
      0.25,
      below('M0 128Q20 116 40 140Q70 134 90 152L230 152Q250 128 276 138Q310 118 336 130'),
    ),
    wash(
      'moonlitGrassShade',
      0.5,
      stamp(
        WEED,
        [8, 162, 1.2],
        [20, 160, 0.8, 8],
        [90, 160, 0.7],
        [254, 160, 0.7, -6],
        [264, 160, 0.5, 12],
        [328, 160, 1.2],
      ),
    ),
    fill('sand', below('M0 160Q60 150 120 157Q170 162 220 153Q280 150 336 160')),
    fill('sandLight', below('M0 186Q70 170 150 180Q250 168 336 186')),
    wash(
      'white',
      0.5,
      dots(
        2.2,
        [68, 76],
        [72, 66, 0.7],
        [200, 108],
        [204, 98, 0.7],
        [199, 90, 0.5],
        [136, 126, 0.8],
      ),
    ),
    ripples('sandShade', [122, 188], [216, 186], [24, 192], [304, 192]),
    ...stones([184, 162, 0.7], [62, 160, 0.6]),
  ];
}
