import { memo, type ReactElement, useMemo } from 'react';

import type { WorldKey } from '@/rules/worlds';

import type { Layer } from './drawing';
import { Illustration } from './Illustration';
import { barn } from './places/barn';
import { cornfield } from './places/cornfield';
import { garden } from './places/garden';
import { pond } from './places/pond';
import { schoolhouse } from './places/schoolhouse';
import { putToSleep } from './sleep';

/** The box that every place is drawn in. */
const BOX = { width: 240, height: 180 };

export const PLACE_ASPECT = BOX.width / BOX.height;

const PLACES: Record<WorldKey, (asleep: boolean) => Layer[]> = {
  schoolhouse,
  cornfield,
  garden,
  pond,
  barn,
};

interface Props {
  place: WorldKey;
  width: number;
  /** A world that is not unlocked yet. */
  asleep?: boolean;
}

export const PlaceArt = memo(function PlaceArt({
  place,
  width,
  asleep = false,
}: Props): ReactElement {
  const layers = useMemo(() => {
    const drawn = PLACES[place](asleep);
    return asleep ? putToSleep(drawn) : drawn;
  }, [place, asleep]);

  return (
    <Illustration
      layers={layers}
      width={width}
      height={width / PLACE_ASPECT}
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
    />
  );
});
