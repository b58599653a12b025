import { fill, type Layer, line, plump, put, wash } from '../drawing';
import { bush, chick, eyes, flower, TUFT, turf } from '../motifs';
import { arch, box, dots, oval, stamp } from '../shapes';

function silo(): Layer[] {
  return [
    fill('cream', box(170, 52, 42, 92, 3)),
    fill('creamShade', box(198, 52, 14, 92, 3)),
    line('sandShade', 1.6, stamp('M171 0Q191 5 211 0', [0, 72], [0, 90], [0, 108])),
    fill('redShade', arch(169, 30, 44, 24), oval(191, 29, 3.5)),
    fill('red', 'M169 54C169 38 179 30 191 30Q200 38 199 54Z'),
    line('redDark', 4.5, 'M168 54L214 54'),
  ];
}

function walls(): Layer[] {
  const roof = 'M54 90L75 46L118 25L161 46L182 90';
  return [
    fill('redShade', 'M24 144L24 110L64 94L64 144Z'),
    line('redDark', 7, 'M19 111L62 94'),
    fill('red', 'M61 148L61 86L79 48L118 28L157 48L175 86L175 148Z'),
    line('redLight', 1.2, 'M72 74L72 140M84 52L84 94M96 46L96 94M140 46L140 94'),
    line('redShade', 1.2, 'M152 52L152 94M164 74L164 140'),
    fill('redShade', 'M61 86L79 48L118 28L157 48L175 86L175 104L153 59L118 42L83 59L61 104Z'),
    line('cream', 4, 'M63 88L63 146M173 88L173 146M61 91L80 52L118 33L156 52L175 91'),
    line('redDark', 10, roof),
    line('redDark', 2, 'M118 22L118 5M107 11L129 11'),
    plump('yellow', 1.5, 'M127 7L134 11L127 15ZM103 7L109 7L112 11L109 15L103 15L106 11Z'),
    fill('yellow', oval(118, 4, 2.6)),
  ];
}

function openings(): Layer[] {
  const loft = arch(104, 53, 28, 31);
  return [
    fill('redDark', loft),
    fill('redShade', box(88, 99, 60, 48, 1)),
    fill('yellowLight', box(36, 112, 15, 13, 1)),
    line('cream', 3.6, loft, box(88, 99, 60, 47, 1), 'M118 99L118 146'),
    line('cream', 2.6, 'M89 100L118 145L147 100M89 145L118 100L147 145', box(36, 112, 15, 13, 1)),
    line('redDark', 3, 'M83 95L153 95'),
    fill(
      'yellow',
      'M105 83C106 72 114 69 119 72C126 70 131 76 131 83L129 89L125 85L121 91L117 85L112 90L110 85L106 88Z',
    ),
    line('yellowShade', 1.2, 'M113 77L111 82M119 77L120 84M125 77L127 82'),
  ];
}

function bale(): Layer[] {
  return [
    fill('yellowShade', box(-15, -19, 30, 19, 5)),
    fill('yellow', box(-15, -19, 27, 15, 5)),
    line('yellowLight', 1.3, 'M-11 -15L-3 -15M-2 -10L4 -10'),
    line('wood', 1.5, 'M-7 -18.5L-7 -0.5M7 -18.5L7 -0.5'),
  ];
}

function hen(asleep: boolean): Layer[] {
  return [
    line('orange', 1.8, 'M-3 -6L-3 0L0 0M3 -6L3 0L6 0'),
    fill('redLight', dots(2.6, [5, -31], [9, -32.5], [12.5, -30.5], [14, -19.5, 0.9])),
    fill('orange', 'M14 -27L21 -24L14 -21Z'),
    fill(
      'white',
      'M-17 -27Q-12 -28 -8 -20Q-2 -17 2 -22C1 -33 16 -33 15 -22C17 -10 9 -4 0 -4C-12 -4 -19 -14 -17 -27Z',
    ),
    fill('creamShade', 'M-10 -16L5 -16C6 -7 -7 -6 -10 -16Z'),
    eyes(asleep, [10.5, -25, 0.8]),
  ];
}

export function barn(asleep: boolean): Layer[] {
  return [
    ...turf(),
    wash('leafShade', 0.3, oval(122, 147, 104, 8)),
    fill('sand', 'M88 146L148 146Q152 160 166 170.6Q120 175.6 72 170.4Q85 160 88 146Z'),
    ...silo(),
    ...put(bush(), [22, 143, 0.8], [217, 140, 0.8]),
    ...walls(),
    ...openings(),
    ...put(bale(), [180, 156], [211, 154], [195, 137]),
    ...put(hen(asleep), [40, 161, 0.9]),
    line('orange', 1.3, 'M69 153L69 158L71 158M73 153L73 158L75 158'),
    ...put(chick('yellow', 'yellowShade', asleep), [71, 154.5, 0.7]),
    fill('leaf', stamp(TUFT, [56, 166, 0.7], [184, 166, 0.7])),
    ...put(flower('white', 'yellow'), [17, 151, 0.6]),
  ];
}
