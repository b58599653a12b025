import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { arrange } from '@/components/Row';
import { PADDLERS } from '@/content/scenes';
import { sizeOf, type Place, type Thing } from '@/puzzles/spotDifference/round';

/** The share of a paddling bird that is under water. */
const DRAUGHT = 0.22;

interface Props {
  thing: Thing;
  place: Place;
  scale: number;
}

/** A thing in its place. Shrunken, it keeps its feet where they were. */
export function Figure({ thing, place, scale }: Props): ReactElement {
  const size = sizeOf(thing, place) * scale;
  const room = { width: place.size * scale, height: place.size * scale };
  const paddling = place.footing === 'water' && PADDLERS.includes(thing.picture);
  return (
    <View style={[room, place.footing === 'free' ? arrange.centre : styles.resting]}>
      <View style={paddling && [styles.aboveWater, { height: size * (1 - DRAUGHT) }]}>
        <Picture id={thing.picture} size={size} flipped={thing.flipped} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  resting: { alignItems: 'center', justifyContent: 'flex-end' },
  aboveWater: { overflow: 'hidden' },
});
