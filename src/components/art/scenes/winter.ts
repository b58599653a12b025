import { fill, type Layer, line, plump, wash } from '../farm/drawing';
import { dots, oval, stamp } from '../farm/shapes';
import { below, firs, sky } from './scenery';

const PEAK = 'M0 0L58 52L-58 52Z';
const SNOWCAP = 'M0 0L18 16L8 14L2 20L-5 14L-18 16Z';
const ICE =
  'M-80 0C-82 -22 -36 -26 0 -24C44 -30 80 -20 80 -2C82 20 36 28 -4 27C-44 26 -78 18 -80 0Z';

export function winter(): Layer[] {
  const peaks = [
    [58, 56, 0.8],
    [138, 50],
    [212, 54, 0.9],
    [272, 58, 0.8],
  ] as const;
  return [
    ...sky('blueLight', 'pinkLight', 76),
    wash('skyDeep', 0.5, below('M0 0L336 0')),
    plump('frost', 3, stamp(PEAK, ...peaks)),
    plump('snow', 3, stamp(SNOWCAP, ...peaks)),
    firs('moonlitGrass', [126, 92, 0.8], [194, 98, 0.8], [204, 98, 0.6], [264, 96, 0.9]),
    fill('mist', below('M0 86Q70 80 140 92Q220 102 336 86')),
    fill('snowShade', below('M0 122Q60 106 150 120Q240 132 336 114')),
    fill('mist', below('M0 164Q60 152 130 164Q240 176 336 160')),
    fill('snow', stamp(ICE, [248, 166, 1.08])),
    fill('shallows', stamp(ICE, [248, 165])),
    fill('waterLight', stamp(ICE, [249, 167, 0.92])),
    line('snow', 1.4, stamp('M0 0L12 -6M8 2L16 -2', [200, 180], [280, 180], [224, 152])),
    fill(
      'frost',
      stamp(
        oval(0, 0, 2, 1),
        [156, 144],
        [163, 140],
        [162, 134],
        [170, 131],
        [172, 125],
        [180, 123],
      ),
    ),
    wash(
      'snow',
      0.8,
      dots(
        1.3,
        [12, 14],
        [82, 12],
        [84, 42],
        [150, 14],
        [160, 42],
        [218, 12],
        [276, 10],
        [10, 50],
        [326, 56],
        [240, 58],
      ),
    ),
  ];
}
