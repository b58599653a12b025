import { fill, type Layer, line, type Paint, plump, put } from '../drawing';
import { flower, LEAF, tree, turf } from '../motifs';
import { dots, oval, row, type Spot, stamp, wheel } from '../shapes';

const ROSES: Spot[] = [
  [90, 104, 0.8],
  [88, 80],
  [91, 55, 1.1],
  [104, 35],
  [125, 29, 1.2],
  [144, 42],
  [151, 64, 1.1],
  [151, 90, 0.9],
];

function fence(): Layer[] {
  const picket = 'M-4 0L-4 -32Q0 -41 4 -32L4 0Z';
  const pickets = stamp(picket, ...row(18, 134, 12, 6), ...row(162, 134, 12, 6));
  return [
    line('creamShade', 4, 'M16 110L88 110M16 124L88 124M152 110L224 110M152 124L224 124'),
    fill('sandShade', stamp(pickets, [1.4, 0])),
    fill('cream', pickets),
  ];
}

function roseArch(): Layer[] {
  const rose = [
    fill('pinkShade', dots(5, [-4, 3], [4, 3], [5, -2], [0, 5])),
    fill('pink', dots(5, [-4.5, -2], [0, -4.5], [3, -1.5], [-1.5, 1.5])),
    line('pinkLight', 1.5, 'M0 0C-3 0 -2 -4 1 -3.5C5 -2 3 4 -1 3.5Q-5 3 -5.5 -1'),
  ];
  const leaves = (turn: number): string =>
    stamp(
      stamp(LEAF, ...wheel(0, 0, 3)),
      ...ROSES.map(([x, y]): Spot => [x, y, 0.82, turn + x * y]),
    );
  return [
    line('wood', 8, 'M90 134L90 66C90 20 150 20 150 66L150 134'),
    line('woodLight', 4.5, 'M89 134L89 66C89 19 149 19 149 66L149 134'),
    fill('leafShade', leaves(0)),
    fill('leaf', leaves(60)),
    ...put(rose, ...ROSES),
  ];
}

function gate(): Layer[] {
  return [
    line('pinkShade', 3.5, 'M96 110L144 110M96 125L144 125'),
    line(
      'pink',
      6.5,
      'M101 130L101 105M110.5 130L110.5 99M120 130L120 97M129.5 130L129.5 99M139 130L139 105',
    ),
  ];
}

function tulip(petal: Paint, shade: Paint): Layer[] {
  return [
    line('leaf', 2.2, 'M0 0L0 -20'),
    fill('leafLight', stamp(LEAF, [0, 0, 0.85, -38], [0, 0, 0.85, 38])),
    plump(shade, 1.5, 'M-4 -28L0 -35L4 -28ZM0 -18Q-3 -28 7 -33C9 -24 7 -18 0 -18Z'),
    plump(petal, 1.5, 'M0 -18C-7 -18 -9 -24 -7 -33Q4 -28 3 -19Z'),
  ];
}

function sunflower(): Layer[] {
  const petals = stamp(LEAF, ...wheel(0, 0, 10));
  return [
    line('leafShade', 3, 'M0 0Q3 -36 0 -70'),
    fill('leaf', stamp(LEAF, [1, -36, 1.1, -60], [1, -42, 1, 62])),
    fill('yellowShade', stamp(petals, [0, -72, 1, 18])),
    fill('yellow', stamp(petals, [0, -72])),
    fill('soilShade', oval(0, -72, 8)),
    fill('soil', oval(-1, -73, 5.5)),
  ];
}

function wateringCan(): Layer[] {
  return [
    line('deepWater', 3, 'M8 -17C21 -20 21 -3 9 -5M-8 -5L-19 -17'),
    plump('water', 3, 'M-8 -20L8 -20L10 -1L-10 -1ZM-24 -17L-18 -22L-18 -16Z'),
    line('waterLight', 2, 'M-4 -16L-5 -6'),
  ];
}

function butterfly(): Layer[] {
  return [
    fill('purpleShade', dots(3.8, [-4, 4], [4, 4])),
    fill('purple', dots(5.2, [-5.5, -3], [5.5, -3])),
    fill('white', dots(1.6, [-6.5, -3.5], [6.5, -3.5])),
    line('night', 2, 'M0 -5L0 5'),
    line('night', 0.8, 'M-3 -11Q0 -10 0 -5Q0 -10 3 -11'),
  ];
}

export function garden(asleep: boolean): Layer[] {
  const beds = stamp(oval(0, 0, 40, 12), [55, 146], [185, 146]);
  return [
    ...turf(),
    ...put(tree('pinkShade', 'pink', 'pinkLight'), [40, 106, 1.02]),
    ...put(flower('white', 'yellow'), [24, 60, 0.6], [50, 27, 0.65], [33, 39, 0.6], [58, 52, 0.65]),
    fill(
      'leafShade',
      dots(19, [27, 113], [50, 108], [72, 111], [168, 110], [190, 106], [213, 113]),
    ),
    ...fence(),
    fill(
      'sand',
      'M98 126L106 113L134 113L142 126Q140 152 156 171.6Q120 174.6 84 171.6Q100 152 98 126Z',
    ),
    fill('sandShade', oval(116, 141, 8, 2.6), oval(125, 151, 9, 3), oval(114, 162, 10, 3.4)),
    ...gate(),
    ...roseArch(),
    fill('soilShade', stamp(beds, [0, 3])),
    fill('soil', beds),
    ...put(sunflower(), [186, 142, 1.12, 2], [211, 146, 0.82, 7]),
    ...put(tulip('pink', 'pinkShade'), [29, 149, 1.05, -8], [52, 152, 1.2], [75, 149, 1, 4]),
    ...put(tulip('purple', 'purpleShade'), [161, 150, 1, -5]),
    ...put(flower('white', 'yellow'), [38, 154, 0.7], [67, 155, 0.7], [173, 153, 0.7]),
    ...put(wateringCan(), [207, 160, 0.9]),
    ...(asleep ? [] : put(butterfly(), [178, 22, 1.1, 20])),
  ];
}
