/** A phone applies the system's text size by itself. */
export function textSize(points: number): number {
  return points;
}

/** How much larger than usual the reader has asked for text to be. */
export function textGrowth(fontScale: number): number {
  return fontScale;
}
