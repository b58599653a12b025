export const MAX_STARS = 3;
export const MAX_HINTS = 3;

/** Only hints cost stars. A wrong check never does. */
export function starsFor(hintsUsed: number): number {
  if (hintsUsed === 0) return MAX_STARS;
  return hintsUsed < MAX_HINTS ? 2 : 1;
}
