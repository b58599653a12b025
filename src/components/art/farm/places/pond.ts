import { fill, type Layer, line, plump, put } from '../drawing';
import { bush, chick, eyes, flower, LEAF, TUFT } from '../motifs';
import { dots, oval, stamp } from '../shapes';

function water(): Layer[] {
  const bank =
    'M3 126C3 88 56 70 124 70C190 70 237 90 237 128C237 160 186 173 120 173C54 173 3 160 3 126Z';
  const shore =
    'M-100 4C-102 -18 -72 -22 -52 -30C-24 -42 30 -42 62 -33C92 -25 104 -10 100 8C95 30 50 39 0 39C-50 39 -98 30 -100 4Z';
  return [
    fill('leaf', stamp(bank, [0, 5])),
    fill('lawn', bank),
    plump('sand', 10, stamp(shore, [121, 123])),
    fill('deepWater', stamp(shore, [121, 123])),
    fill('water', stamp(shore, [121, 125.6, 0.94])),
    line('waterLight', 2, 'M72 103L84 103M122 149L140 149M147 149L151 149M52 112L64 112'),
  ];
}

function willow(): Layer[] {
  const frond = 'M0 0C11 2 8 28 3.4 42Q0 48 -3.4 42C-8 28 -11 2 0 0Z';
  return [
    fill(
      'leafShade',
      stamp(frond, [-22, -64], [-10, -70], [11, -70], [23, -65]),
      oval(0, -60, 28, 20),
    ),
    fill('wood', 'M-9 0Q-2 -16 -4 -50L6 -50Q4 -14 10 0Q0 3 -9 0Z'),
    fill('woodShade', 'M-4 -32L-4 -50L6 -50Q4 -14 10 0L3 1.4Q1 -14 1 -28Z'),
    fill(
      'leaf',
      oval(0, -71, 27, 14),
      stamp(
        frond,
        [-26, -71, 1.05, 9],
        [26, -71, 1, -9],
        [-15, -79, 1, 4],
        [15, -79, 1, -4],
        [0, -82, 0.92],
      ),
    ),
    line(
      'leafLight',
      2.4,
      'M-12 -79Q-27 -74 -30 -52M-30.6 -45L-31 -40M-7 -75Q-15 -69 -16 -55M-16.4 -49L-16.6 -46M0 -70L0 -54M8 -76Q15 -70 16 -58M28 -60L30 -46',
    ),
  ];
}

function bulrushes(): Layer[] {
  return [
    fill('waterLight', oval(0, 0, 17, 4.5)),
    line('leafShade', 2, 'M-4 0Q-5 -34 -11 -66M2 0L3 -82M7 0Q9 -30 16 -60'),
    line('soilShade', 7.5, 'M-10 -59L-7.6 -44M3 -75L2.8 -58M14.4 -53L11.8 -40'),
    line('wood', 2, 'M-11.4 -58L-10.2 -50M1.6 -74L1.5 -65M13 -53L11.8 -47'),
    fill('leafShade', 'M-8 0Q-12 -26 -25 -42Q-5 -30 -2 1ZM4 1Q10 -26 25 -36Q14 -20 10 0Z'),
    fill('leaf', 'M-5 1Q-8 -22 -2 -42Q0 -24 4 -19Q7 -24 12 -28Q8 -12 8 1Q1 3 -5 1Z'),
  ];
}

function duck(asleep: boolean): Layer[] {
  return [
    plump('orange', 2, 'M-26 -39Q-31 -36 -37 -36Q-35 -30 -24 -32Z'),
    fill(
      'white',
      oval(-15, -38, 12.5),
      'M-21 -29L-7 -31Q-8 -23 2 -24Q18 -24 30 -32Q34 -14 21 -5Q0 0 -20 -5Q-30 -16 -21 -29Z',
    ),
    line('white', 2, 'M-14 -49Q-13 -53 -10 -54M-12 -49L-8 -50.5'),
    fill('snowShade', 'M-23 -9Q2 -2 26 -10L21 -5Q0 0 -20 -5Z'),
    fill('snowShade', 'M-7 -18Q6 -19 21 -23C18 -9 -3 -6 -7 -18Z'),
    fill('pinkLight', oval(-14, -34, 3)),
    eyes(asleep, [-19, -40, 1.1]),
  ];
}

function lilyPad(): Layer[] {
  const pad = 'M0 0L8 5.4C-4 8 -15 5 -15 0C-15 -8 15 -8 15 0L14 2.4Z';
  return [fill('leafShade', stamp(pad, [0, 1.6])), fill('leafLight', pad)];
}

function lily(): Layer[] {
  return [
    fill('pinkShade', stamp(LEAF, [0, 0, 0.85, -72], [0, 0, 0.85, 72])),
    fill('pink', stamp(LEAF, [0, 0, 0.95, -36], [0, 0, 0.95, 36])),
    fill('pinkLight', LEAF),
  ];
}

function pebbles(): Layer[] {
  return [
    fill('stoneShade', oval(0, 0, 11, 7), oval(14, 4, 7, 4.5)),
    fill('stone', oval(-1, -1.6, 9.6, 5.6), oval(13.4, 3, 6, 3.6)),
    fill('stoneLight', dots(1.6, [-4, -3.5])),
  ];
}

export function pond(asleep: boolean): Layer[] {
  return [
    ...put(bush(), [118, 76, 1.25], [160, 78, 0.85]),
    ...water(),
    ...put(willow(), [47, 96, 1.08]),
    ...put(bulrushes(), [199, 116, 1.15, 2]),
    fill('waterLight', oval(137, 128, 38, 7), oval(77, 130, 18, 4)),
    ...put(duck(asleep), [136, 133, 1.2]),
    ...put(chick('yellow', 'yellowShade', asleep), [78, 131, 1.15]),
    ...put(lilyPad(), [180, 143, 1.2], [42, 128, 0.8], [92, 149, 0.8]),
    ...put(lily(), [179, 143]),
    ...put(pebbles(), [30, 150]),
    fill('leafShade', stamp(TUFT, [17, 124, 1.3], [216, 152, 1.2])),
    ...put(flower('white', 'yellow'), [24, 103, 0.65], [74, 85, 0.6], [228, 130, 0.6]),
  ];
}
