import { fill, type Layer, line, plump, put, wash } from '../drawing';
import { bush, flower, oak, TUFT, turf } from '../motifs';
import { arch, box, dots, oval, row, stamp } from '../shapes';

function belfry(): Layer[] {
  return [
    fill('cream', box(105, 24, 30, 36, 1)),
    fill('creamShade', box(130, 24, 5, 36, 1)),
    fill('night', arch(110, 29, 20, 21)),
    fill('yellowShade', oval(120, 46, 2.2)),
    plump('yellow', 1, 'M113.5 45Q116 42 116 38C116 33 124 33 124 38Q124 42 126.5 45Z'),
    plump('blue', 3, 'M100 25Q113 17 120 5Q127 17 140 25Z'),
    plump('blueShade', 3, 'M120 5Q127 17 140 25L127 25Z'),
  ];
}

function hall(): Layer[] {
  const tiles = [...row(73, 63, 12, 8), ...row(67, 73, 12, 9), ...row(61, 83, 12, 10)];
  return [
    fill('cream', box(56, 92, 128, 55, 2)),
    fill('creamShade', box(56, 92, 128, 10, 0), box(144, 92, 6, 55, 0), box(179, 92, 5, 55, 0)),
    fill('stone', box(54, 140, 132, 8, 2)),
    plump('blue', 6, 'M68 57L172 57L190 92L50 92Z'),
    line('blueLight', 1.5, stamp('M0 0Q5 6 10 0', ...tiles)),
    line('blueShade', 5, 'M49 94L191 94'),
  ];
}

function porch(): Layer[] {
  return [
    fill('white', 'M96 148L96 90L120 65L144 90L144 148Z'),
    fill('creamShade', 'M96 90L120 65L144 90L144 96L120 72L96 96Z'),
    line('blueShade', 6.5, 'M91 93L120 63L149 93'),
    fill('yellow', oval(120, 92, 10.5)),
    fill('white', oval(120, 92, 8)),
    line('night', 1.6, 'M120 86.5L120 92L116 92'),
    fill('blueShade', arch(105, 108, 30, 39)),
    fill('blue', arch(108, 111, 24, 36)),
    fill('skyLight', arch(113, 116, 14, 9)),
    fill('yellow', oval(127.5, 133, 2)),
    fill('stone', box(96, 149, 48, 6, 3)),
    fill('stoneLight', box(101, 145, 38, 5.5, 2.5)),
  ];
}

function windowBox(): Layer[] {
  return [
    fill('blueLight', arch(-11, -26, 22, 26)),
    fill('sky', arch(-9, -24, 18, 24)),
    line('white', 1.8, 'M0 -23L0 -2M-8 -13L8 -13'),
    fill('leaf', dots(4, ...row(-9, -1, 6, 4))),
    fill('pink', dots(2.4, [-8, -3], [0, -4], [8, -3])),
    fill('wood', box(-13, 0, 26, 6, 2)),
  ];
}

function easel(): Layer[] {
  return [
    line('woodShade', 3, 'M-13 0L-8 -30M13 0L8 -30'),
    fill('woodLight', box(-19, -39, 38, 29, 3)),
    fill('night', box(-16, -36, 32, 23, 1.5)),
    line('white', 1.5, oval(-7.5, -24.5, 4.5)),
    line('yellowLight', 1.5, 'M2 -20L7 -29L12 -20Z'),
  ];
}

function flag(): Layer[] {
  return [
    line('woodShade', 2.5, 'M204 128L204 50'),
    plump('yellow', 2, 'M206 53Q214 51 220 56Q226 60 234 60Q226 68 218 67Q211 66 206 70Z'),
    fill('yellowShade', oval(204, 48, 3)),
  ];
}

export function schoolhouse(): Layer[] {
  return [
    ...turf(),
    wash('leafShade', 0.3, oval(123, 147, 76, 7)),
    fill('sand', 'M102 150L138 150Q142 162 154 171.8Q120 174.4 86 171.8Q98 162 102 150Z'),
    ...put(oak(), [37, 140]),
    fill('red', dots(3.6, [16, 92], [27, 78], [45, 62], [36, 98], [52, 76])),
    ...flag(),
    ...put(bush(), [204, 134]),
    ...belfry(),
    ...hall(),
    ...porch(),
    ...put(windowBox(), [76, 130], [165, 130]),
    ...put(easel(), [207, 157, 0.95, 3]),
    ...put(bush(), [54, 152, 0.62]),
    fill('leaf', stamp(TUFT, [76, 164, 0.7], [182, 163, 0.7])),
    ...put(flower('white', 'yellow'), [19, 148, 0.7], [33, 156, 0.6], [165, 158, 0.65]),
  ];
}
