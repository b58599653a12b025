import { fill, line, plump, put, type Layer, type Paint } from '@/components/art/farm/drawing';
import { dots, oval, stamp, wheel, type Spot } from '@/components/art/farm/shapes';
import type { Feature, Figure } from '@/puzzles/figures';

// Drawn facing up, round the origin of a box 100 across.

const STAR = 'M0 -7L2 -2.5L6.8 -2L3.2 1.2L4.2 6L0 3.6L-4.2 6L-3.2 1.2L-6.8 -2L-2 -2.5Z';
export const HEART = 'M0 6C-11 -1 -4 -10 0 -3C4 -10 11 -1 0 6Z';
const LEAF = 'M42 -42C54 10 30 56 -38 38C-56 -30 -10 -54 42 -42Z';
const ARROW = 'M0 -10L14 8L5 8L5 27L-5 27L-5 8L-14 8Z';

/** The shells differ in lightness and in shape as well as in hue. */
const SHELLS: Record<Figure['shell'], { coat: Paint; shade: Paint; ink: Paint; shape: string }> = {
  spots: { coat: 'redLight', shade: 'red', ink: 'charcoal', shape: oval(0, 0, 5.2) },
  stars: { coat: 'blue', shade: 'blueShade', ink: 'white', shape: STAR },
  hearts: { coat: 'yellow', shade: 'yellowShade', ink: 'redShade', shape: HEART },
};

// prettier-ignore
const SHAPE_SPOTS: Record<Figure['count'], Spot[]> = {
  1: [[0, 11, 1.6]],
  2: [[-12, 10, 1.25], [12, 10, 1.25]],
  3: [[0, 0, 1.15], [-12, 18, 1.15], [12, 18, 1.15]],
  4: [[-11, 1, 1.1], [11, 1, 1.1], [-11, 20, 1.1], [11, 20, 1.1]],
  5: [[-13, -1], [13, -1], [0, 10], [-12, 22], [12, 22]],
  6: [[-9, -3], [9, -3], [-16, 10], [16, 10], [-9, 24], [9, 24]],
};

// Each leg is drawn pointing right from the middle of the shell, and turned into place.
const LEG = 'M20 0L37 0';
const BOOT = 'M30 -1.8L38 -1.8L38.5 -7Q41.5 -10 41.5 -5L41.5 1.8L30 1.8Z';
const MIRRORED_BOOT = 'M30 -1.8L41.5 -1.8L41.5 5Q41.5 10 38.5 7L38 1.8L30 1.8Z';
const RIGHT_LEGS = [-30, 8, 46].map((turn): Spot => [0, 7, 1, turn]);
const LEFT_LEGS = [134, 172, 210].map((turn): Spot => [0, 7, 1, turn]);

const LEFT_EYE: Spot = [-7.5, -23];
const RIGHT_EYE: Spot = [7.5, -23];

function perchOf({ perch }: Figure): Layer[] {
  switch (perch) {
    case 'leaf':
      return [fill('grassLight', LEAF), line('grassShade', 2.5, 'M-43 43L34 -34')];
    case 'flower':
      return [fill('pinkLight', oval(0, 0, 36), stamp(oval(0, -33, 12.5, 17), ...wheel(0, 0, 9)))];
    case 'log':
      return [
        fill('sand', oval(0, 0, 47)),
        line('wood', 4, oval(0, 0, 47.5)),
        line('sandShade', 1.5, oval(0, 0, 40), oval(0, 0, 33)),
      ];
  }
}

function feetOf({ feet }: Figure): Layer[] {
  const legs = line('charcoal', 3, stamp(LEG, ...RIGHT_LEGS, ...LEFT_LEGS));
  if (feet === 'bare') return [legs];
  const shod = feet === 'boots' ? LEFT_LEGS : [];
  return [legs, plump('purpleShade', 2, stamp(BOOT, ...RIGHT_LEGS), stamp(MIRRORED_BOOT, ...shod))];
}

function feelersOf({ feelers }: Figure): Layer[] {
  if (feelers === 'straight') {
    return [
      plump('charcoal', 2.5, 'M-6 -32L-13 -41M6 -32L13 -41', dots(1.6, [-13, -41], [13, -41])),
    ];
  }
  const left = 'M-5 -32C-5 -47 -22 -46 -21 -37C-20 -32 -13 -34 -15 -38';
  const right = 'M5 -32C5 -47 22 -46 21 -37C20 -32 13 -34 15 -38';
  return [line('charcoal', 2.5, left, right)];
}

function shellOf({ shell, count }: Figure): Layer[] {
  const { coat, shade, ink, shape } = SHELLS[shell];
  return [
    fill(coat, oval(0, 9, 28)),
    line(shade, 1.8, oval(0, 9, 28), 'M0 -19L0 37'),
    plump(ink, 1.2, stamp(shape, ...SHAPE_SPOTS[count])),
  ];
}

function headOf({ eyes }: Figure): Layer[] {
  const both = [LEFT_EYE, RIGHT_EYE];
  const open = { open: 2, winking: 1, shut: 0 }[eyes];
  const eye = [fill('white', oval(0, 0, 5.4)), fill('charcoal', oval(0, -0.8, 2.7))];
  const lids = stamp('M-4 -1Q0 3.5 4 -1', ...both.slice(open));
  return [
    fill('charcoal', oval(0, -22, 18, 12)),
    ...put(eye, ...both.slice(0, open)),
    line('white', 1.6, 'M-3.5 -15.5Q0 -12.5 3.5 -15.5', lids),
  ];
}

function turned(layers: Layer[], { facing }: Figure): Layer[] {
  if (facing === 'up') return layers;
  return put(layers, [0, 0, 1, { right: 90, down: 180, left: 270 }[facing]]);
}

export function wholeLadybird(figure: Figure): Layer[] {
  const body = [feetOf, feelersOf, shellOf, headOf].flatMap((part) => part(figure));
  return [...perchOf(figure), ...turned(body, figure)];
}

const FEATURE_PARTS: Record<Exclude<Feature, 'perch'>, (figure: Figure) => Layer[]> = {
  shell: shellOf,
  count: shellOf,
  facing: (figure) => [...headOf(figure), plump('purpleShade', 3, stamp(ARROW, [0, 4]))],
  feet: feetOf,
  eyes: headOf,
  feelers: feelersOf,
};

/** Only the part of the ladybird that shows one feature. */
export function featureAlone(figure: Figure, feature: Feature): Layer[] {
  return feature === 'perch' ? perchOf(figure) : turned(FEATURE_PARTS[feature](figure), figure);
}
