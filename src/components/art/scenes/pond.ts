import { fill, type Layer, line, wash } from '../farm/drawing';
import { LEAF } from '../farm/motifs';
import { dots, oval, stamp } from '../farm/shapes';
import { below, reeds, ripples, sky, stones, tufts } from './scenery';

const WATER =
  'M-98 -4C-100 -30 -50 -34 -10 -30C40 -36 92 -28 98 -2C104 24 50 28 10 33C-30 38 -96 26 -98 -4Z';

function oldTree(): Layer[] {
  return [
    wash('leafShade', 0.18, oval(32, 107, 28, 4)),
    fill(
      'wood',
      'M14 107Q26 84 22 36L40 36Q37 84 48 107Q30 111 14 107Z',
      'M36 76Q60 68 92 69L144 64Q147 66 144 68L94 75Q62 76 38 88Z',
    ),
    line('woodLight', 1.4, 'M28 62L28 78M26 88L23 100M34 84L36 98'),
    fill('grassShade', dots(19, [4, 40], [32, 40], [56, 18], [86, 8], [114, 0], [20, 10, 1.6])),
    fill('grassDeep', dots(16, [2, 28], [28, 26, 1.3], [54, 8], [82, 0], [14, 4, 1.5])),
    fill('grassShade', stamp(LEAF, [143, 66, 0.6, 50], [141, 67, 0.55, 125], [100, 74, 0.5, 150])),
    fill('grassLight', stamp(LEAF, [8, 18, 0.4, -40], [58, 14, 0.4, 30], [84, 10, 0.4, 50])),
  ];
}

export function pond(): Layer[] {
  return [
    ...sky('skyDeep', 'skyGlow', 78),
    fill(
      'farHill',
      below('M0 78L336 72'),
      dots(
        14,
        [60, 82],
        [150, 80],
        [170, 76, 1.2],
        [222, 76],
        [284, 72],
        [306, 68, 1.3],
        [332, 68],
      ),
    ),
    fill('grassPale', below('M0 84Q90 92 170 85Q260 76 336 86')),
    fill('grassLight', below('M0 104Q70 96 150 108Q250 116 336 102')),
    fill('grass', below('M0 158Q70 142 160 160Q260 168 336 148')),
    fill('sandLight', stamp(WATER, [196, 138, 1.07])),
    fill('water', stamp(WATER, [196, 136])),
    fill('shallows', stamp(WATER, [197, 139, 0.9])),
    ripples('waterLight', [178, 117], [226, 155], [138, 152], [258, 114]),
    ...oldTree(),
    ...reeds('grassShade', [98, 146], [104, 152, 0.8], [290, 156, 0.9]),
    ...stones([196, 176], [208, 174, 0.6], [152, 105, 0.7]),
    tufts('grassShade', [52, 130], [84, 188], [166, 190], [272, 190], [124, 96, 0.8], [326, 152]),
  ];
}
