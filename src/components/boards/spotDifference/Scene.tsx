import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/art/scenes/Backdrop';
import { softShadow } from '@/config/layout';
import { radius } from '@/config/spacing';
import { SCENE } from '@/content/scenes';
import { placePart, type SpotRound } from '@/puzzles/spotDifference/round';

import { emphasisOf } from '../Cell';
import type { BoardProps } from '../contract';
import { PlaceSpot, type PlaceSpotProps } from './PlaceSpot';
import { Shadows } from './Shadows';
import { Spotlight } from './Spotlight';

type Props = Pick<BoardProps<SpotRound>, 'round' | 'answer' | 'marks' | 'focus'> &
  Pick<PlaceSpotProps, 'side' | 'scale' | 'tone' | 'onToggle'>;

/** One of the two pictures. */
export function Scene({ round, answer, marks, focus, ...shared }: Props): ReactElement {
  const { side, scale } = shared;
  const lit = round.places.filter((_place, index) => focus.includes(placePart(index)));
  const shape = {
    width: SCENE.width * scale,
    height: SCENE.height * scale,
    borderRadius: radius.md * scale,
  };
  return (
    <View>
      <View style={[styles.scenery, shape]}>
        <Backdrop scene={round.scene} mirrored={round.mirrored} scale={scale} />
        <Shadows places={round.places} side={side} scale={scale} />
      </View>
      {lit.length > 0 && <Spotlight places={lit} scale={scale} />}
      {round.places.map((place, index) => (
        <PlaceSpot
          key={index}
          {...shared}
          place={place}
          index={index}
          ringed={placePart(index) in answer}
          emphasis={emphasisOf(placePart(index), { marks, focus })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scenery: { overflow: 'hidden', ...softShadow },
});
