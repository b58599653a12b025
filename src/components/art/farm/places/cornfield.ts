import { fill, type Layer, line, plump, put, wash } from '../drawing';
import { chick, eyes, LEAF, turf } from '../motifs';
import { box, dots, oval, stamp } from '../shapes';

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
    line('woodShade', 5, 'M0 -1L0 -50'),
    plump(
      'yellowLight',
      1,
      stamp(straw, [-33, -62, 1, -90], [33, -62, 1, 90], [-9, -19, 1, 185], [9, -19, 1, 175]),
    ),
    plump('red', 3, 'M-33 -67L33 -67L33 -57L13 -54L13 -42L-13 -42L-13 -54L-33 -57Z'),
    line('redLight', 1.6, 'M-27 -67L-27 -56M-19 -67L-19 -55M27 -67L27 -56M19 -67L19 -55'),
    plump(
      'blue',
      3,
      'M-8 -55L8 -55L9 -45L13 -43L15 -20L4 -20L0 -31L-4 -20L-15 -20L-13 -43L-9 -45Z',
    ),
    line('blueShade', 3, 'M-7 -55L-8 -67M7 -55L8 -67'),
    fill('yellow', dots(1.6, [-6, -53], [6, -53]), box(5, -34, 7, 7, 1.5)),
    fill('sandShade', oval(0, -80, 16, 15)),
    fill('sandLight', oval(-1, -81, 15, 14)),
    fill('pinkLight', dots(3, [-10, -76], [9, -76])),
    eyes(asleep, [-6, -81.5, 1.1], [5, -81.5, 1.1]),
    plump('orange', 1, 'M-0.5 -80L1.5 -76.6L-2.5 -76.6Z'),
    line('woodShade', 1.4, 'M-5.5 -73.5Q-0.5 -69 4.5 -73.5'),
    fill('woodLight', 'M-14 -92C-14 -113 13 -113 14 -92Z'),
    fill('red', 'M-13.4 -98Q0 -101 13.2 -98L14 -92L-14 -92Z'),
    plump('wood', 3, 'M-25 -87Q0 -100 25 -89Q0 -92 -25 -87Z'),
    ...put(chick('nightLight', 'night', asleep), [-29, -68, 0.7]),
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
  const ears = [22, 38, 54, 70, 86, 103, 120, 137, 154, 170, 186, 202, 218].map((x) => {
    const fromMiddle = (x - 120) / 100;
    return stamp(LEAF, [x, 106 + fromMiddle ** 2 * 26, 2.7, fromMiddle * 12]);
  });
  return [
    fill('yellowLight', ...ears, 'M18 136Q20 88 120 88Q220 88 222 136Z'),
    fill('yellow', stamp(ears.join(''), [5, 36, 0.96 * 0.85], [32, 36, 0.96 * 0.85])),
    fill('wood', oval(120, 143, 108, 25)),
    fill('woodLight', oval(120, 140, 108, 24)),
    line('wood', 2, 'M26 136Q120 120 214 136M30 147Q120 132 210 147M62 156Q120 146 178 156'),
  ];
}

export function cornfield(asleep: boolean): Layer[] {
  return [
    ...turf(),
    ...field(),
    ...put(stalk(), [62, 130, 1.25, -4], [180, 130, 1.28, 4]),
    ...put(stalk(), [33, 143, 1.1, -6], [208, 143, 1.08, 6]),
    ...put(stalk(), [78, 155, 0.78, -2], [164, 153, 0.76, 3]),
    ...put(scarecrow(asleep), [119, 152, 1.3, 2]),
    ...put(pumpkin(), [192, 161], [50, 160, 0.75]),
  ];
}
