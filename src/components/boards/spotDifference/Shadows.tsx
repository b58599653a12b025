import { memo, type ReactElement } from 'react';

import { wash } from '@/components/art/farm/drawing';
import { oval } from '@/components/art/farm/shapes';
import { SceneLayers } from '@/components/art/scenes/Backdrop';
import { sizeOf, type Place, type Side } from '@/puzzles/spotDifference/round';

interface Props {
  places: readonly Place[];
  side: Side;
  scale: number;
}

/** A shadow under each thing that stands and a ripple under each that floats. */
export const Shadows = memo(function Shadows({ places, side, scale }: Props): ReactElement {
  const under = (footing: Place['footing'], spread: number): string[] =>
    places.flatMap((place) => {
      const thing = place.things[side];
      if (!thing || place.footing !== footing) return [];
      const size = sizeOf(thing, place);
      return oval(place.x, place.y + place.size / 2 - size * 0.06, size * spread, size * 0.09);
    });
  const layers = [
    wash('charcoal', 0.11, ...under('ground', 0.42)),
    wash('white', 0.45, ...under('water', 0.58)),
  ];
  return <SceneLayers layers={layers} scale={scale} />;
});
