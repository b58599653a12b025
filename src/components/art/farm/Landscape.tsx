import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/config/palette';

import type { Layer } from './drawing';
import { Illustration } from './Illustration';
import { clouds, farHills } from './scenery/distance';
import { lane, route } from './scenery/lane';
import { meadow, plants } from './scenery/meadow';
import type { Point } from './shapes';

const SMALL_PHONE_WIDTH = 360;
const SKY = [palette.sky, palette.skyLight, palette.skyGlow] as const;

interface Props {
  width: number;
  height: number;
  /** The y at which the meadow meets the far hills. */
  horizon: number;
  /** The stops of a lane, from the bottom of the screen to the farthest place. */
  path?: readonly Point[];
}

function scenery({ width, height, horizon, path = [] }: Props): Layer[] {
  const zoom = Math.max(1, Math.min(width, height) / SMALL_PHONE_WIDTH) ** 0.7;
  const vista = { width, height, horizon, zoom };
  const laneMiddle = route(path);
  return [
    ...clouds(vista),
    ...farHills(vista),
    ...meadow(vista),
    ...lane(vista, laneMiddle),
    ...plants(vista, laneMiddle),
  ];
}

/** Compares by value, so that a screen may build its `path` afresh on every render. */
function sameView(before: Props, after: Props): boolean {
  return JSON.stringify(before) === JSON.stringify(after);
}

/** A backdrop pinned to the top left of its parent, behind whatever follows it. */
export const Landscape = memo(function Landscape(props: Props): ReactElement {
  const { width, height, horizon } = props;
  return (
    <View style={styles.backdrop}>
      <LinearGradient
        colors={SKY}
        locations={[0, 0.55, 1]}
        style={[styles.backdrop, { width, height: horizon }]}
      />
      {height > horizon && (
        <Illustration
          layers={scenery(props)}
          width={width}
          height={height}
          viewBox={`0 0 ${width} ${height}`}
        />
      )}
    </View>
  );
}, sameView);

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
