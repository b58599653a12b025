import { fill, type Layer, line, wash } from '../farm/drawing';
import { dots, oval } from '../farm/shapes';
import { below, firs, reeds, ripples, sky, stones, tufts } from './scenery';

export function camp(): Layer[] {
  return [
    ...sky('night', 'dusk', 76),
    wash(
      'cream',
      0.55,
      dots(
        0.8,
        [56, 12],
        [108, 10],
        [112, 50],
        [164, 12],
        [210, 14],
        [264, 50],
        [326, 12],
        [10, 52],
        [54, 52],
        [216, 54],
        [268, 8],
      ),
    ),
    fill(
      'dusk',
      below(
        'M0 72Q30 52 62 68Q84 76 120 60Q138 52 164 68Q200 80 244 62Q266 54 290 66Q316 72 336 60',
      ),
    ),
    firs(
      'nightLight',
      [66, 90],
      [78, 88, 0.8],
      [142, 88, 0.9],
      [154, 88, 0.7],
      [212, 86, 0.6],
      [268, 88, 0.9],
      [6, 90],
      [332, 88],
    ),
    fill('moonlitGrassShade', below('M0 88Q80 84 168 87Q260 82 336 87')),
    fill('blueLight', oval(210, 104, 66, 15)),
    wash('skyLight', 0.3, oval(216, 106, 52, 10)),
    ripples('skyLight', [212, 112], [158, 104, 0.7]),
    fill('moonlitGrass', below('M0 112Q70 102 140 116Q220 126 336 110')),
    ...reeds('moonlitGrass', [146, 118, 0.8], [274, 118, 0.8]),
    wash('yellowLight', 0.22, oval(150, 166, 108, 34)),
    wash('sand', 0.6, oval(154, 168, 80, 24)),
    wash('yellowLight', 0.6, oval(160, 169, 36, 13)),
    line('woodShade', 4.5, 'M147 169L173 164M147 164L173 169'),
    ...stones([141, 174, 0.7], [153, 178, 0.75], [167, 178, 0.75], [179, 174, 0.7]),
    tufts('moonlitGrassShade', [60, 190], [222, 194], [278, 166], [326, 168], [8, 160]),
  ];
}
