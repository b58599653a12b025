import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Arrive } from '@/components/Arrive';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/config/colors';
import { pictureName } from '@/content/pictures';
import { say } from '@/i18n';
import type { Part } from '@/puzzles/contract';
import { placePart } from '@/puzzles/spotDifference/round';
import type { Place, Side, Thing } from '@/puzzles/spotDifference/round';

import { spokenLabel, type Emphasis } from '../Cell';
import { Figure } from './Figure';
import { Ring } from './Ring';

/** How much wider than its thing a ring is, in the scene's units. */
const RING_ROOM = 13;

export interface PlaceSpotProps {
  place: Place;
  index: number;
  side: Side;
  ringed: boolean;
  emphasis: Emphasis;
  scale: number;
  tone: Tone;
  /** Without it the place is only looked at. */
  onToggle?: (part: Part) => void;
}

function describe(shown: Thing | null): string {
  if (!shown) return say({ key: 'spot_difference.empty' });
  let thing = pictureName(shown.picture);
  if (shown.shrunken) thing = say({ key: 'spot_difference.small', values: { thing } });
  return shown.flipped ? say({ key: 'spot_difference.turned', values: { thing } }) : thing;
}

function labelOf({ place, index, side, ringed, emphasis }: PlaceSpotProps): string {
  const values = { picture: side + 1, place: index + 1, thing: describe(place.things[side]) };
  const label = say({ key: 'spot_difference.place', values });
  return spokenLabel(
    ringed ? say({ key: 'spot_difference.ringed', values: { label } }) : label,
    emphasis,
  );
}

/** One thing in one picture, or the empty place where it would be. */
export const PlaceSpot = memo(function PlaceSpot(props: PlaceSpotProps): ReactElement {
  const { place, index, side, ringed, emphasis, scale, tone, onToggle } = props;
  const { x, y, size, reach } = place;
  const thing = place.things[side];
  const part = placePart(index);

  const shared = {
    testID: `board-picture-${side + 1}-${part}`,
    style: [
      styles.spot,
      { width: reach * scale, height: reach * scale },
      { left: (x - reach / 2) * scale, top: (y - reach / 2) * scale },
    ],
    // The ring lies behind the thing, so that it never hides the detail that differs.
    children: (
      <>
        {ringed && (
          <Arrive style={styles.ring}>
            <Ring
              size={(size + RING_ROOM) * scale}
              thickness={Math.max(2, 3 * scale)}
              tone={tone}
              mistaken={emphasis === 'mistake'}
            />
          </Arrive>
        )}
        {thing && <Figure thing={thing} place={place} scale={scale} />}
      </>
    ),
  };
  return onToggle ? (
    <Touchable label={labelOf(props)} onPress={() => onToggle(part)} {...shared} />
  ) : (
    <View accessible role="img" aria-label={labelOf(props)} {...shared} />
  );
});

const styles = StyleSheet.create({
  spot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', pointerEvents: 'none' },
});
