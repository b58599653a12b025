import { Fragment, memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import type { Frame } from '@/components/Measured';
import { tones } from '@/config/colors';
import { radius, space } from '@/config/spacing';
import { say } from '@/i18n';
import { turnsOf } from '@/puzzles/rotation/shape';

import { Cell } from '../Cell';
import { modelLabel } from './labels';
import { TurningWheel } from './TurningWheel';
import { Wheel, type WheelProps } from './Wheel';

/** The width of the sign between two wheels, in wheels. */
const STILL_SIGN = 0.18;
const REPLAY_SIGN = 0.36;

interface Props extends Omit<WheelProps, 'size'>, Frame {
  /** How many quarter turns a hint shows: none without a hint. */
  quarters: number;
}

function wheelSize({ width, height }: Frame, wheelsWide: number): number {
  return Math.min(height - space.lg, (width - space.xl) / wheelsWide);
}

function StillTurns({ shape, colour, quarters, ...frame }: Props): ReactElement {
  const size = wheelSize(frame, 1 + quarters * (1 + STILL_SIGN));
  return (
    <Cell label={modelLabel(shape, quarters)} emphasis="hint" style={[frame, styles.panel]}>
      {turnsOf(shape)
        .slice(0, quarters + 1)
        .map((turn, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <Icon name="caret-forward" size={size * STILL_SIGN} color={tones.hint.ink} />
            )}
            <Wheel shape={turn} colour={colour} size={size} />
          </Fragment>
        ))}
    </Cell>
  );
}

function MovingTurns({ shape, colour, quarters, ...frame }: Props): ReactElement {
  const [replays, setReplays] = useState(0);
  const wheel = { shape, colour, size: wheelSize(frame, 2 + 2 * REPLAY_SIGN) };
  return (
    <Cell
      testID="board-replay"
      label={say({ key: 'rotation.again', values: { label: modelLabel(shape, quarters) } })}
      emphasis="hint"
      onPress={() => setReplays(replays + 1)}
      style={[frame, styles.panel]}
    >
      <Wheel {...wheel} />
      <Icon name="refresh-circle" size={wheel.size * REPLAY_SIGN} color={tones.hint.ink} />
      <TurningWheel key={replays} quarters={quarters} {...wheel} />
    </Cell>
  );
}

export const Model = memo(function Model(props: Props): ReactElement {
  const Turns = useReducedMotion() ? StillTurns : MovingTurns;
  const { shape, colour, quarters, width, height } = props;
  if (quarters > 0) return <Turns {...props} />;
  return (
    <View accessible role="img" aria-label={modelLabel(shape, 0)}>
      <Wheel shape={shape} colour={colour} size={Math.min(height, width * 0.6)} />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', justifyContent: 'space-evenly', borderRadius: radius.lg },
});
