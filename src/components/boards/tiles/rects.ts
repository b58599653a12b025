import type { ViewStyle } from 'react-native';

import type { Frame } from '@/components/Measured';
import type { Point } from '@/hooks/useDrag';
import { range } from '@/lib/lists';

/** Measured from the top left of the surface. */
export interface Rect extends Point, Frame {}

export function placedAt({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function centreOf({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Rectangles of one size side by side, centred on a point. */
export function rowOfRects(count: number, size: Frame, gap: number, centre: Point): Rect[] {
  const left = centre.x - (count * (size.width + gap) - gap) / 2;
  return range(count).map((index) => ({
    ...size,
    x: left + index * (size.width + gap),
    y: centre.y - size.height / 2,
  }));
}

function distanceTo({ x, y, width, height }: Rect, point: Point): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/** The index of the rectangle nearest to a point, if it is no further off than `reach`. */
export function nearestRect(
  rects: readonly Rect[],
  point: Point,
  reach: number,
): number | undefined {
  const distances = rects.map((rect) => distanceTo(rect, point));
  const least = Math.min(...distances);
  return least <= reach ? distances.indexOf(least) : undefined;
}
