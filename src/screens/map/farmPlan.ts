import type { LayoutRectangle } from 'react-native';

import { PLACE_ASPECT } from '@/components/art/farm/PlaceArt';
import type { PictureId } from '@/content/pictures';
import type { Point } from '@/hooks/useDrag';
import type { WorldKey } from '@/rules/worlds';

/** How much of a place's picture its name plate covers. */
export const PLATE_OVERLAP = 0.12;

/** Across and down the field, each from 0 to 1. */
type Spot = readonly [number, number];

interface Arrangement {
  places: Record<WorldKey, Spot>;
  /** The share of the field that one place, with its plate, may take. */
  share: Spot;
  lane: Spot[];
  animals: { id: PictureId; spot: Spot; flipped?: boolean }[];
}

// prettier-ignore
const UPRIGHT: Arrangement = {
  places: {
    barn: [0.5, 0.16],
    pond: [0.235, 0.49], garden: [0.765, 0.48],
    schoolhouse: [0.235, 0.83], cornfield: [0.765, 0.835],
  },
  share: [0.42, 0.33],
  lane: [[0.5, 1.3], [0.52, 0.95], [0.47, 0.72], [0.53, 0.5], [0.5, 0.24]],
  animals: [
    { id: 'cow', spot: [0.15, 0.23], flipped: true },
    { id: 'sheep', spot: [0.85, 0.24] },
  ],
};

// prettier-ignore
const SIDEWAYS: Arrangement = {
  places: {
    schoolhouse: [0.14, 0.72], cornfield: [0.3, 0.27], garden: [0.5, 0.74],
    pond: [0.68, 0.27], barn: [0.86, 0.68],
  },
  share: [0.25, 0.49],
  lane: [[0.3, 1.3], [0.3, 0.8], [0.38, 0.52], [0.6, 0.52], [0.72, 0.72], [0.85, 0.78]],
  animals: [
    { id: 'cow', spot: [0.1, 0.33], flipped: true },
    { id: 'sheep', spot: [0.49, 0.3] },
    { id: 'horse', spot: [0.89, 0.3] },
  ],
};

interface FarmPlan {
  horizon: number;
  lane: Point[];
  placeWidth: number;
  /** The middle of each place with its plate. */
  centreOf(world: WorldKey): Point;
  animals: (Point & { id: PictureId; flipped?: boolean })[];
}

/** Lays the farm out on the part of the screen that the bars leave free. */
export function planFarm(field: LayoutRectangle, plateHeight: number): FarmPlan {
  const { places, share, lane, animals } = field.width > field.height * 1.3 ? SIDEWAYS : UPRIGHT;
  const pointAt = ([across, down]: Spot): Point => ({
    x: field.x + across * field.width,
    y: field.y + down * field.height,
  });
  const tallest = (share[1] * field.height - plateHeight) / (1 - PLATE_OVERLAP);
  return {
    horizon: field.y + field.height * 0.09,
    lane: lane.map(pointAt),
    placeWidth: Math.max(0, Math.min(share[0] * field.width, tallest * PLACE_ASPECT)),
    centreOf: (world) => pointAt(places[world]),
    animals: animals.map(({ spot, ...animal }) => ({ ...animal, ...pointAt(spot) })),
  };
}
