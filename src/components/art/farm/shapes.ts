import { range } from '@/lib/lists';

// Every outline uses only absolute M, L, Q, C and Z, so that `stamp` can move it point by point,
// and runs clockwise, so that overlapping outlines merge into one path without leaving holes.

export interface Point {
  x: number;
  y: number;
}

/** Where a copy stands, how large it is and how many degrees it leans clockwise. */
export type Spot = readonly [x: number, y: number, scale?: number, turn?: number];

/** How far a cubic curve's handles reach, as a share of the radius, to draw a quarter circle. */
const HANDLE = 0.5523;

export function point(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Copies of an outline that was drawn round the origin. */
export function stamp(outline: string, ...spots: Spot[]): string {
  return spots
    .map(([left, top, scale = 1, turn = 0]) => {
      const cos = Math.cos((turn * Math.PI) / 180) * scale;
      const sin = Math.sin((turn * Math.PI) / 180) * scale;
      return outline.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_pair, x: string, y: string) =>
        point(left + +x * cos - +y * sin, top + +x * sin + +y * cos),
      );
    })
    .join('');
}

export function oval(x: number, y: number, across: number, down: number = across): string {
  const to = (right: number, below: number): string => point(x + right * across, y + below * down);
  return (
    `M${to(-1, 0)}C${to(-1, -HANDLE)} ${to(-HANDLE, -1)} ${to(0, -1)}` +
    `C${to(HANDLE, -1)} ${to(1, -HANDLE)} ${to(1, 0)}` +
    `C${to(1, HANDLE)} ${to(HANDLE, 1)} ${to(0, 1)}` +
    `C${to(-HANDLE, 1)} ${to(-1, HANDLE)} ${to(-1, 0)}Z`
  );
}

export function dots(radius: number, ...spots: Spot[]): string {
  return stamp(oval(0, 0, radius), ...spots);
}

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const to = (right: number, below: number): string => point(x + right, y + below);
  return (
    `M${to(0, radius)}Q${to(0, 0)} ${to(radius, 0)}` +
    `L${to(width - radius, 0)}Q${to(width, 0)} ${to(width, radius)}` +
    `L${to(width, height - radius)}Q${to(width, height)} ${to(width - radius, height)}` +
    `L${to(radius, height)}Q${to(0, height)} ${to(0, height - radius)}Z`
  );
}

/** A box with a half-round top. */
export function arch(x: number, y: number, width: number, height: number): string {
  const to = (right: number, below: number): string => point(x + right, y + below);
  return (
    `M${to(0, height)}L${to(0, width / 2)}` +
    `C${to(0, -width / 6)} ${to(width, -width / 6)} ${to(width, width / 2)}L${to(width, height)}Z`
  );
}

/** `count` spots in a level row, `step` apart. */
export function row(x: number, y: number, step: number, count: number): Spot[] {
  return range(count).map((index) => [x + index * step, y]);
}

/** `count` spots in one place, turned evenly round it like petals. */
export function wheel(x: number, y: number, count: number): Spot[] {
  return range(count).map((index) => [x, y, 1, (index * 360) / count]);
}
