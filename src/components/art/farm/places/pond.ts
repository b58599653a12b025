import { fill, type Layer, line, plump, put } from '../drawing';
import { bush, chick, eyes, flower, LEAF, TUFT } from '../motifs';
import { box, dots, oval, stamp } from '../shapes';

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
    line(
      'waterLight',
      2,
      'M104 129Q138 139 172 128M62 132Q78 137 94 132M96 99L110 99M122 149L140 149M147 149L151 149M188 113L200 113',
    ),
  ];
}

function willow(): Layer[] {
  return [
    fill('leafShade', box(-28, -66, 56, 40, 12)),
    fill('wood', 'M-9 0Q-2 -16 -4 -50L6 -50Q4 -14 10 0Q0 3 -9 0Z'),
    fill('woodShade', 'M1 -50L6 -50Q4 -14 10 0L3 1.4Q0 -20 1 -50Z'),
    fill('leaf', 'M-38 -44C-38 -98 38 -98 38 -44Q0 -60 -38 -44Z'),
    line(
      'leaf',
      11,
      'M-32.5 -46L-32.5 -24M-21 -56L-21 -32M-10 -56L-10 -43M1 -56L1 -48M11 -56L11 -41M21.5 -56L21.5 -33M32.5 -46L32.5 -26',
    ),
    line(
      'leafLight',
      2.4,
      'M-12 -77Q-30 -68 -32 -42M-8 -71Q-20 -60 -21 -40M-4 -65Q-9 -58 -10 -48M7 -73Q19 -64 21 -46M30 -50L32 -34',
    ),
  ];
}

function bulrushes(): Layer[] {
  return [
    line('leafShade', 2, 'M-4 0Q-5 -34 -11 -66M2 0L3 -82M7 0Q9 -30 16 -60'),
    line('soilShade', 7.5, 'M-10 -59L-7.6 -44M3 -75L2.8 -58M14.4 -53L11.8 -40'),
    line('wood', 2, 'M-11.4 -58L-10.2 -50M1.6 -74L1.5 -65M13 -53L11.8 -47'),
    fill('leafShade', 'M-10 0Q-12 -26 -25 -42Q-5 -30 -2 1ZM4 1Q10 -26 25 -36Q14 -20 12 0Z'),
    fill('leaf', 'M-5 1Q-8 -22 -2 -42Q0 -20 4 -12Q7 -22 12 -28Q8 -12 8 1Z'),
  ];
}

function duck(asleep: boolean): Layer[] {
  return [
    plump('orange', 2, 'M-26 -39Q-31 -36 -37 -36Q-35 -30 -24 -32Z'),
    fill(
      'white',
      oval(-15, -38, 12.5),
      'M-21 -29L-7 -31Q-8 -23 2 -24Q18 -24 30 -32C34 -12 24 1 2 1C-22 1 -32 -12 -21 -29Z',
    ),
    fill('snowShade', 'M-24 -9Q2 1 28 -13C24 -4 15 1 2 1Q-17 1 -24 -9Z'),
    fill('snowShade', 'M-7 -17Q6 -18 21 -22C18 -7 -3 -4 -7 -17Z'),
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
    ...put(bush(), [108, 76, 1.1], [166, 80, 0.9]),
    ...water(),
    ...put(willow(), [47, 96, 1.08]),
    ...put(bulrushes(), [208, 112, 1.1]),
    ...put(duck(asleep), [140, 128, 1.2]),
    ...put(chick('yellow', 'yellowShade', asleep), [78, 131, 1.15]),
    ...put(lilyPad(), [180, 143, 1.2], [46, 130, 0.8], [92, 149, 0.8]),
    ...put(lily(), [179, 143]),
    ...put(pebbles(), [30, 150]),
    fill('leafShade', stamp(TUFT, [17, 124, 1.3], [216, 152, 1.2])),
    ...put(flower('white', 'yellow'), [24, 103, 0.65], [74, 85, 0.6], [228, 130, 0.6]),
  ];
}
