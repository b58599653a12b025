import { fill, line, put, type Layer } from '@/components/art/farm/drawing';
import { TUFT } from '@/components/art/farm/motifs';
import { dots, oval, stamp, type Point, type Spot } from '@/components/art/farm/shapes';
import type { Frame } from '@/components/Measured';
import { at, range } from '@/lib/lists';

interface Arch {
  /** The middle of the head and then of each segment, with its lean in degrees. */
  joints: (Point & { lean: number })[];
  /** The width of one segment. */
  girth: number;
}

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function archOf({ width, height }: Frame, length: number): Arch {
  // A longer body bends further round its circle, which keeps its segments large.
  const sweep = 150 + 7 * length;
  const step = sweep / length;
  // As shares of the arch's radius.
  const girth = 2 * Math.sin(radians(step / 2));
  const tall = 1 - Math.cos(radians(sweep / 2)) + girth;
  const reach = Math.min((width * 0.96) / (2 + girth), (height * 0.9) / tall);
  const middle = (height - tall * reach) / 2 + reach * (1 + girth / 2);
  const joints = range(length + 1).map((index) => {
    const lean = index * step - sweep / 2;
    const x = width / 2 + reach * Math.sin(radians(lean));
    return { x, y: middle - reach * Math.cos(radians(lean)), lean };
  });
  return { joints, girth: girth * reach };
}

// The head and the segments are drawn 100 across.
function head(): Layer[] {
  const feelers = 'M-28 -38Q-30 -58 -44 -64M34 -34Q42 -52 58 -54';
  return [
    line('leafShade', 5, feelers),
    fill('red', dots(7, [-44, -64], [58, -54])),
    fill('leafLight', oval(0, 0, 52)),
    fill('white', dots(13, [-17, -8], [19, -8])),
    fill('charcoal', dots(7, [-14, -11], [22, -11])),
    fill('pinkLight', dots(8, [-31, 15], [33, 15])),
    line('charcoal', 4.5, 'M-13 18Q1 33 15 18'),
  ];
}

function segment(): Layer[] {
  const feet = 'M-10 44L-10 65L-18 65M14 44L14 65L6 65';
  return [line('leafShade', 7, feet), fill('leafLight', oval(0, 0, 54))];
}

export function caterpillarScene(frame: Frame, length: number): Layer[] {
  const { width, height } = frame;
  const { joints, girth } = archOf(frame, length);
  const scale = girth / 100;
  const front = at(joints, 0);
  const tuft = (across: number, down: number): Spot => [
    width * across,
    front.y + (height - front.y) * down,
    width / 330,
  ];
  return [
    fill('grassPale', oval(width / 2, height, width, height - front.y + girth * 0.15)),
    fill('grassDeep', stamp(TUFT, tuft(0.38, 0.7), tuft(0.5, 0.35), tuft(0.62, 0.8))),
    ...put(segment(), ...joints.slice(1).map(({ x, y, lean }): Spot => [x, y, scale, lean])),
    ...put(head(), [front.x, front.y, scale]),
  ];
}
