const POINTS_PER_REM = 16;

/** A browser applies the reader's text size only to rem, which React Native's types leave out. */
export function textSize(points: number): string {
  return `${points / POINTS_PER_REM}rem`;
}
