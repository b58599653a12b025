import type { Frame } from '@/components/Measured';
import { SCENE } from '@/content/scenes';

/** In the scene's units, like the gap between two pictures that stand side by side. */
export const TALLY_HEIGHT = 30;
export const GAP = 10;

/** Whichever way round makes the two pictures larger, and the points to one unit of the scene. */
export function fitScenes({ width, height }: Frame): { sideBySide: boolean; scale: number } {
  const stacked = Math.min(width / SCENE.width, height / (2 * SCENE.height + TALLY_HEIGHT));
  const beside = Math.min(
    width / (2 * SCENE.width + GAP),
    height / (SCENE.height + GAP + TALLY_HEIGHT),
  );
  return { sideBySide: beside > stacked, scale: Math.max(beside, stacked) };
}
