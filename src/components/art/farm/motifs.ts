import { fill, type Layer, line, type Paint, wash } from './drawing';
import { dots, oval, type Spot, stamp } from './shapes';

// Unless it says otherwise, a motif stands on the origin and is lit from the upper left.

export const LEAF = 'M0 0C-6 -5 -5 -13 0 -18C5 -13 6 -5 0 0Z';
export const TUFT = 'M-4 0Q-5 -4 -8 -7Q-3 -6 -2 -3Q-2 -8 0 -11Q2 -7 2 -3Q4 -7 8 -8Q5 -4 4 0Z';
const PETALS =
  'M-1.5 -2C-5 -8 5 -8 1.5 -2C6.1 -7.2 9.2 2.3 2.4 0.8C8.7 3.5 0.7 9.4 0 2.5' +
  'C-0.7 9.4 -8.7 3.5 -2.4 0.8C-9.2 2.3 -6.1 -7.2 -1.5 -2Z';

/** The patch of ground under a place, in the place's own box. */
export function turf(): Layer[] {
  const edge =
    'M3 145C3 124 50 113 120 113C190 113 237 124 237 145C237 164 186 173 120 173C54 173 3 164 3 145Z';
  return [fill('leaf', stamp(edge, [0, 5])), fill('lawn', edge)];
}

/** A flower head, centred on the origin. */
export function flower(petals: Paint, heart: Paint): Layer[] {
  return [fill(petals, PETALS), fill(heart, oval(0, 0, 2.1))];
}

export function bush(): Layer[] {
  return [
    fill(
      'leafShade',
      'M-19 0C-28 -4 -24 -18 -14 -16C-13 -29 7 -30 10 -18C22 -22 29 -4 19 0Q0 3 -19 0Z',
    ),
    fill(
      'leaf',
      'M-22 -5C-26 -10 -21 -18 -14 -16C-13 -29 7 -30 10 -18C13 -11 5 -7 1 -10C-2 -4 -9 -4 -11 -7Q-16 -1 -22 -5Z',
    ),
    line('leafLight', 2, 'M-9 -18Q-7 -22 -2 -22'),
  ];
}

/** A round tree, 90 tall, with its crown in three tones from dark to light. */
export function tree(shade: Paint, body: Paint, light: Paint): Layer[] {
  return [
    wash('leafShade', 0.22, oval(2, 0, 23, 4.5)),
    fill(shade, dots(14, [-20, -45], [-3, -42], [16, -43], [23, -55], [18, -68], [0, -62, 1.6])),
    fill('wood', 'M-8 0Q-3 -12 -4 -30L5 -30Q4 -12 9 0Q0 3 -8 0Z'),
    fill(
      'woodShade',
      'M-4 -22Q-4 -34 -15 -45L-11 -47L0 -37L9 -52L13 -50Q4 -38 5 -24Q5 -10 9 0L3 1.3Q1 -10 1 -19Z',
    ),
    fill(
      body,
      dots(
        12,
        [-23, -54],
        [-20, -68],
        [-7, -78],
        [8, -77],
        [16, -66],
        [7, -56],
        [-8, -52],
        [-5, -65],
      ),
    ),
    fill(
      light,
      stamp(
        LEAF,
        [-19, -66, 0.5, -55],
        [-16, -69, 0.5, 5],
        [-3, -77, 0.45, -20],
        [-23, -52, 0.4, -60],
        [6, -66, 0.45, 40],
        [-6, -55, 0.4, -10],
      ),
    ),
  ];
}

export function oak(): Layer[] {
  return tree('leafShade', 'leaf', 'leafLight');
}

export function eyes(asleep: boolean, ...spots: Spot[]): Layer {
  return asleep
    ? line('charcoal', 1.3, stamp('M-2.4 0Q0 2.6 2.4 0', ...spots))
    : fill('charcoal', stamp(oval(0, 0, 1.6, 1.9), ...spots));
}

/** A round baby bird, facing right. */
export function chick(body: Paint, wing: Paint, asleep: boolean): Layer[] {
  return [
    fill('orange', 'M9 -17L15 -14.5L9 -12Z'),
    fill(body, 'M-12 -13Q-6 -9 0 -11L8 -11C12 -3 6 0 -1 0C-9 0 -12 -6 -12 -13Z', oval(4, -15, 6.4)),
    fill(wing, 'M-7 -7.5L2 -8C4 -2 -5 -1 -7 -7.5Z'),
    eyes(asleep, [6, -16, 0.7]),
  ];
}
