import { fill, type Layer, line, wash } from '../farm/drawing';
import { arch, box, dots, oval, row, stamp } from '../farm/shapes';
import { below, reeds, ripples, sky, stones, tufts } from './scenery';

function barn(): Layer[] {
  return [
    wash('soil', 0.16, oval(58, 103, 50, 4)),
    fill('cream', box(84, 62, 19, 40, 1)),
    fill('creamShade', box(96, 62, 7, 40, 1)),
    fill('stone', arch(83, 51, 21, 12)),
    fill('redLight', 'M22 103L22 72L33 55L56 46L79 55L90 72L90 103Z'),
    fill('red', box(42, 78, 28, 25, 0), oval(56, 63, 5.5)),
    line('cream', 2, box(42, 78, 28, 24, 0), 'M42 78L70 102M70 78L42 102', oval(56, 63, 5.5)),
    line('redShade', 5, 'M19 74L32 54L56 45L80 54L93 74'),
  ];
}

export function farm(): Layer[] {
  return [
    ...sky('skyDeep', 'skyGlow', 72),
    fill(
      'farHill',
      below('M0 66Q60 48 130 64Q190 76 240 60Q290 48 336 60'),
      dots(6, [226, 62], [235, 58, 1.3], [245, 58]),
    ),
    fill('grassPale', below('M0 82Q90 66 180 78Q260 88 336 72')),
    line(
      'cream',
      1.8,
      stamp('M0 0L0 -11', ...row(172, 92, 13, 13)),
      'M168 84L336 84M168 89L336 89',
    ),
    fill('grassLight', below('M0 100Q120 84 220 91Q290 94 336 90')),
    fill('grass', below('M0 160Q110 170 190 150Q270 132 336 146')),
    fill(
      'sand',
      'M0 100L100 98Q128 92 126 84Q126 78 146 75L156 76Q144 82 160 92C176 108 146 116 146 134C146 160 112 166 112 200L0 200Z',
    ),
    fill('sandLight', 'M42 103L70 103Q84 124 124 140Q70 162 8 146Q34 126 42 103Z'),
    ...barn(),
    fill('yellowLight', oval(54, 186, 50, 11), oval(32, 180, 26, 8)),
    line('sandShade', 1.1, stamp('M-5 1L3 -2M0 3L8 2', [10, 186], [56, 180], [54, 192], [98, 188])),
    fill('grassPale', oval(242, 181, 57, 19)),
    fill('water', oval(242, 180, 52, 16)),
    fill('shallows', oval(243, 182, 47, 13)),
    ripples('waterLight', [230, 189]),
    ...reeds('grassShade', [190, 184, 0.9]),
    ...stones([198, 194, 0.8], [108, 160, 0.6]),
    tufts(
      'grassShade',
      [214, 128],
      [276, 146],
      [176, 172],
      [124, 190],
      [326, 106, 0.8],
      [172, 106, 0.8],
    ),
  ];
}
