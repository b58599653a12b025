import { Fragment, memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import type { Frame } from '@/components/Measured';
import { tones } from '@/config/colors';
import { radius, space } from '@/config/spacing';
import { say } from '@/i18n';
import { sum } from '@/lib/lists';
import { spanOf, turnsOf, widthOf } from '@/puzzles/rotation/shape';

import { Cell } from '../Cell';
import { modelLabel } from './labels';
import { Piece } from './Piece';
import { TurningWheel } from './TurningWheel';
import { Wheel, type WheelProps } from './Wheel';

/** The room between still pictures, in squares. */
const STILL_GAP = 1.5;
/** The width of the sign between two wheels, in wheels. */
const REPLAY_SIGN = 0.3;

interface Props extends Omit<WheelProps, 'size'>, Frame {
  /** How many quarter turns a hint shows: none without a hint. */
  quarters: number;
}

function StillTurns({ shape, colour, quarters, ...frame }: Props): ReactElement {
  const turns = turnsOf(shape).slice(0, quarters + 1);
  const squaresWide = sum(turns.map(widthOf)) + turns.length * STILL_GAP;
  const unit = Math.min(frame.width / squaresWide, frame.height / (spanOf(shape) + STILL_GAP));
  return (
    <Cell label={modelLabel(shape, quarters)} emphasis="hint" style={[frame, styles.panel]}>
      {turns.map((turn, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="refresh" size={unit} color={tones.hint.ink} />}
          <Piece shape={turn} colour={colour} unit={unit} />
        </Fragment>
      ))}
    </Cell>
  );
}

function MovingTurns({ shape, colour, quarters, ...frame }: Props): ReactElement {
  const [replays, setReplays] = useState(0);
  const size = Math.min(frame.height - space.lg, (frame.width - space.xxl) / (2 + REPLAY_SIGN));
  const wheel = { shape, colour, size };
  return (
    <Cell
      testID="board-replay"
      label={say({ key: 'rotation.again', values: { label: modelLabel(shape, quarters) } })}
      emphasis="hint"
      onPress={() => setReplays(replays + 1)}
      style={[frame, styles.panel]}
    >
      <Wheel {...wheel} />
      <Icon name="refresh-circle" size={size * REPLAY_SIGN} color={tones.hint.ink} />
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
