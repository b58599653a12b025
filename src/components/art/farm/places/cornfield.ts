import { fill, type Layer, line, plump, put, wash } from '../drawing';
import { chick, eyes, LEAF, turf } from '../motifs';
import { box, dots, oval, row, type Spot, stamp } from '../shapes';

function stalk(): Layer[] {
  return [
    line('leafShade', 3.4, 'M0 0L0 -56'),
    fill('leafShade', 'M0 -14C4 -32 18 -34 24 -20C15 -25 7 -20 0 -6Z'),
    fill('leaf', 'M0 -14C-7 -28 -15 -33 -24 -28C-18 -42 -4 -40 0 -23Z'),
    fill('leaf', 'M0 -37C4 -51 16 -53 22 -42C14 -45 7 -41 0 -29Z'),
    fill('yellowShade', 'M0 -50C-13 -54 -9 -90 0 -90C9 -90 13 -54 0 -50Z'),
    fill('yellow', 'M0 -50C-13 -54 -9 -90 0 -90C4 -86 6 -58 0 -50Z'),
    line(
      'yellowLight',
      2.4,
      stamp('M-4 0L-3.4 0M0.4 0L1 0', [0.8, -82, 0.9], [0, -77], [0, -72], [0, -67]),
    ),
    fill('leaf', 'M0 -46C-2 -58 5 -68 14 -72C10 -63 12 -50 0 -46Z'),
    fill('leafLight', 'M1 -46C-12 -49 -10 -62 -14 -70C-5 -67 3 -57 1 -46Z'),
  ];
}

function scarecrow(asleep: boolean): Layer[] {
  const straw = 'M-4 0L-7 -9L-2 -6L0 -11L2 -6L7 -9L4 0Z';
  return [
    wash('soilShade', 0.3, oval(1, 0, 16, 3.5)),
    line('soilShade', 5, 'M0 -1L0 -50'),
    plump(
      'yellowShade',
      1,
      stamp(straw, [-32, -62, 1, -90], [32, -62, 1, 90], [-13, -87, 1, -120], [13, -87, 1, 120]),
    ),
    plump('yellowLight', 1, stamp(straw, [-11, -29, 1, 195], [0, -28, 1, 180], [11, -29, 1, 165])),
    plump('blue', 3, 'M-32 -66L32 -66L32 -57L12 -54L17 -29Q0 -25 -17 -29L-12 -54L-32 -57Z'),
    plump('blueShade', 3, 'M32 -57L12 -54L17 -29L12 -28L9 -55Z'),
    line('blueLight', 3.5, 'M-31 -66L-31 -57M31 -66L31 -57'),
    fill('redLight', box(-13, -39, 8, 8, 1.5)),
    fill('yellow', dots(1.8, [0, -49], [0, -42], [0, -35])),
    plump('red', 2, 'M-11 -67L11 -67Q7 -59 0 -55Q-7 -59 -11 -67Z'),
    fill('sandShade', oval(0, -80, 16, 15)),
    fill('sandLight', oval(-1, -81, 15, 14)),
    fill('pinkLight', dots(3, [-10, -76], [9, -76])),
    eyes(asleep, [-6, -81.5, 1.1], [5, -81.5, 1.1]),
    plump('orange', 1, 'M-0.5 -80L1.5 -76.6L-2.5 -76.6Z'),
    line('woodShade', 1.4, 'M-5.5 -73.5Q-0.5 -69 4.5 -73.5'),
    fill('woodLight', 'M-14 -92C-14 -113 13 -113 14 -92Z'),
    fill('red', 'M-13.4 -98Q0 -101 13.2 -98L14 -92L-14 -92Z'),
    plump('wood', 3, 'M-25 -87Q0 -100 25 -89Q0 -92 -25 -87Z'),
    ...put(chick('nightLight', 'night', asleep), [-29, -67, 0.7]),
  ];
}

function pumpkin(): Layer[] {
  return [
    line('leafShade', 3, 'M0 -20Q0 -25 4 -26'),
    fill('orangeShade', oval(-7, -10.5, 9, 10.5), oval(7, -10.5, 9, 10.5)),
    fill('orange', oval(-9, -11, 6.5, 9), oval(0, -10.5, 7, 11)),
    line('orangeShade', 1.2, 'M-4 -19.5Q-9 -10 -4 -1.5'),
  ];
}

function field(): Layer[] {
  const mound = 'M-13 2Q0 -9 13 2Q0 7 -13 2Z';
  /** A far row of ripe ears that bends round the back of the field. */
  const ears = (top: number, count: number): string =>
    stamp(
      LEAF,
      ...row(126 - count * 6, top, 12, count).map(([x, y]): Spot => {
        const fromMiddle = (x - 120) / 100;
        return [x, y + fromMiddle ** 2 * 18, 1.9, fromMiddle * 10];
      }),
    );
  return [
    fill('yellowLight', ears(112, 16)),
    fill('yellow', ears(124, 17), oval(120, 130, 100, 22)),
    fill('wood', oval(120, 143, 108, 25)),
    fill('woodLight', oval(120, 140, 108, 24)),
    fill(
      'wood',
      stamp(
        mound,
        [56, 134],
        [186, 134],
        [30, 146],
        [211, 146],
        [87, 138, 0.7],
        [152, 136, 0.7],
        [96, 154, 0.7],
        [144, 154, 0.7],
      ),
    ),
  ];
}

export function cornfield(asleep: boolean): Layer[] {
  const sprout = stamp(LEAF, [0, 0, 0.6, -42], [0, 0, 0.7, 36]);
  return [
    ...turf(),
    ...field(),
    ...put(stalk(), [56, 134, 1.32, -3], [186, 134, 1.34, 3]),
    ...put(stalk(), [29, 146, 1.02, -5], [212, 146, 1, 5]),
    fill('leaf', stamp(sprout, [87, 137], [152, 135], [96, 153], [144, 153])),
    ...put(scarecrow(asleep), [119, 148, 1.28, 2]),
    ...put(pumpkin(), [177, 158, 1.1], [64, 157, 0.85]),
  ];
}
