/** A phone applies the system's text size by itself. */
export function textSize(points: number): number {
  return points;
}
