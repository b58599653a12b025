import { fill, type Layer, wash } from '../farm/drawing';
import { oval, stamp } from '../farm/shapes';
import { below, reeds, ripples, sky, stones, tufts } from './scenery';

const WATERHOLE =
  'M-56 -2C-56 -20 -16 -20 6 -17C40 -18 60 -8 56 5C50 20 10 19 -12 16C-36 16 -56 12 -56 -2Z';

function acacia(): Layer[] {
  return [
    wash('soil', 0.15, oval(304, 105, 26, 3.5)),
    fill(
      'wood',
      'M298 105Q306 70 298 48L278 24L284 22L304 42L318 20L324 22L310 50Q312 80 316 105Q306 108 298 105Z',
      'M212 67L270 71Q292 71 306 76L306 84Q290 77 270 76L212 70Z',
    ),
    fill('grassShade', oval(296, 22, 52, 9), oval(254, 20, 26, 6)),
    fill('grassDeep', oval(298, 13, 40, 9), oval(262, 16, 26, 5)),
  ];
}

export function safari(): Layer[] {
  return [
    ...sky('sky', 'skyGlow', 56),
    wash('apricot', 0.7, below('M0 56Q80 46 168 54Q256 60 336 50')),
    wash(
      'dusk',
      0.35,
      'M96 82Q140 66 166 48Q180 43 194 48Q222 70 270 82Z',
      'M0 82L0 70Q40 56 96 82Z',
    ),
    fill('snow', 'M156 55L166 48Q180 43 194 48L203 55L192 53L186 58L178 53L169 58L165 53Z'),
    fill('sandShade', below('M0 80Q90 76 170 81Q260 76 336 80')),
    fill('sand', below('M0 88Q80 80 170 87Q260 92 336 84')),
    wash('grassLight', 0.55, below('M0 130Q70 112 160 130Q250 146 336 120')),
    wash('grass', 0.45, below('M0 172Q90 184 180 174Q270 160 336 168')),
    fill('sandLight', stamp(WATERHOLE, [118, 155, 1.12])),
    fill('water', stamp(WATERHOLE, [118, 153])),
    fill('shallows', stamp(WATERHOLE, [119, 155, 0.88])),
    ripples('waterLight', [108, 163]),
    ...acacia(),
    ...reeds('grassShade', [60, 154, 0.8], [178, 154, 0.8]),
    ...stones([132, 180, 0.8], [143, 180, 0.5]),
    tufts('sandShade', [120, 118], [148, 120, 0.8], [222, 96, 0.8], [50, 106, 0.8], [288, 112]),
    tufts('grassShade', [108, 192], [202, 146], [226, 194], [268, 150], [46, 192]),
  ];
}
