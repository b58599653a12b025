import { range } from '@/lib/lists';

import { point } from '../shapes';

/** The part of the farm that fits on the screen, in points. */
export interface Vista {
  width: number;
  height: number;
  horizon: number;
  /** How much larger than on a small phone the details are drawn. */
  zoom: number;
}

/** The y of a hill's top edge at each x. */
export type Ridge = (x: number) => number;

const RIDGE_STEP = 8;

/** A ridge that rolls round `level`. A wider screen shows more of it, spreading from the middle. */
export function ridge(
  vista: Vista,
  level: number,
  rise: number,
  length: number,
  phase: number,
): Ridge {
  return (x) => {
    const angle = ((x - vista.width / 2) / (length * vista.zoom)) * 2 * Math.PI + phase;
    return level - rise * vista.zoom * (Math.cos(angle) + 0.3 * Math.sin(angle * 0.57 + 1));
  };
}

/** The land between a ridge and the level `bottom`. */
export function hill(vista: Vista, top: Ridge, bottom: number): string {
  const edge = range(Math.ceil(vista.width / RIDGE_STEP) + 1).map((step) =>
    point(step * RIDGE_STEP, top(step * RIDGE_STEP)),
  );
  return `M${point(0, bottom)}L${edge.join('L')}L${point(vista.width + RIDGE_STEP, bottom)}Z`;
}

/** The y that lies a share of the way from the horizon to the bottom of the screen. */
export function levelAt({ height, horizon }: Vista, nearness: number): number {
  return horizon + (height - horizon) * nearness;
}

/** How large a thing standing at `y` is drawn: smaller towards the horizon. */
export function scaleAt({ height, horizon, zoom }: Vista, y: number): number {
  return zoom * (0.5 + (0.5 * Math.max(0, y - horizon)) / (height - horizon));
}
