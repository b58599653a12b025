import { fill, type Layer, line, plump, wash } from '../farm/drawing';
import { arch, box, dots, stamp } from '../farm/shapes';
import { below, ripples, sky, stones, tufts } from './scenery';

const SHORE =
  'M0 146C30 148 44 128 80 127C112 126 122 116 160 117C200 118 214 106 254 108Q300 108 336 96';

function lighthouse(): Layer[] {
  return [
    fill('stone', 'M256 72Q260 56 278 53L336 46L336 76Q290 79 256 72Z'),
    fill('grassLight', 'M264 59Q280 44 336 42L336 58Q310 64 294 59Q278 64 264 59Z'),
    fill('white', 'M291 53L294 22L306 22L309 53Q300 56 291 53Z'),
    fill('redLight', 'M293.4 28L306.6 28L307.3 35L292.7 35ZM292 42L308 42L308.6 49L291.4 49Z'),
    fill('yellowLight', box(295, 14, 10, 8, 1)),
    plump('redLight', 1.5, arch(295, 8, 10, 6), 'M292 22L308 22'),
  ];
}

export function seaside(): Layer[] {
  return [
    ...sky('skyDeep', 'skyGlow', 64),
    fill('shallows', below('M0 58L336 58')),
    wash('water', 0.5, box(0, 57, 336, 4, 0)),
    wash('waterLight', 0.5, below(stamp(SHORE, [0, -30]))),
    fill('waterLight', below(stamp(SHORE, [0, -10]))),
    line('white', 6, SHORE),
    fill('sand', below(SHORE)),
    fill('sandLight', below(stamp(SHORE, [0, 14]))),
    wash('sand', 0.7, below('M0 196Q90 180 180 188Q260 160 336 152')),
    ...lighthouse(),
    ripples('waterLight', [18, 70], [104, 65], [142, 68], [222, 63], [18, 90]),
    ...stones([27, 147, 2.7], [49, 150, 1.1]),
    fill(
      'sandShade',
      dots(
        1,
        [64, 166],
        [68, 170],
        [118, 158],
        [186, 180],
        [192, 184],
        [200, 178],
        [272, 152],
        [14, 188],
      ),
    ),
    tufts('farHill', [326, 196, 1.6], [212, 196, 1.2]),
  ];
}
