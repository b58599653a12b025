import { palette } from '@/config/palette';
import { sum } from '@/lib/lists';

import { type Spot, stamp } from './shapes';

export type Paint = keyof typeof palette;

/** The props of one SVG path. */
export interface Layer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  fillOpacity?: number;
}

export function fill(paint: Paint, ...outlines: string[]): Layer {
  return { d: outlines.join(''), fill: palette[paint] };
}

export function line(paint: Paint, strokeWidth: number, ...outlines: string[]): Layer {
  return { d: outlines.join(''), stroke: palette[paint], strokeWidth };
}

/** A fill with its corners rounded off by a stroke of the same colour. */
export function plump(paint: Paint, strokeWidth: number, ...outlines: string[]): Layer {
  return { ...line(paint, strokeWidth, ...outlines), fill: palette[paint] };
}

/** A see-through fill, for shadow, light and mist. */
export function wash(paint: Paint, fillOpacity: number, ...outlines: string[]): Layer {
  return { ...fill(paint, ...outlines), fillOpacity };
}

/**
 * Copies of a motif, sharing one path per layer so that twenty cost no more nodes than one.
 * A copy that should cover another needs a call of its own.
 */
export function put(motif: readonly Layer[], ...spots: Spot[]): Layer[] {
  if (spots.length === 0) return [];
  const meanScale = sum(spots.map(([, , scale = 1]) => scale)) / spots.length;
  return motif.map((layer) => ({
    ...layer,
    d: stamp(layer.d, ...spots),
    strokeWidth: layer.strokeWidth && layer.strokeWidth * meanScale,
  }));
}
