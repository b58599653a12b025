import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Glyph } from '@/components/Text';
import { radius } from '@/config/spacing';
import type { Side } from '@/games/contract';
import { say } from '@/i18n';

import type { GameBoardProps } from './contract';
import { SIDE_TONES, SideMark } from './SideMark';

const LEAST_TALLY_HEIGHT = 34;

interface TallyProps {
  side: Side;
  name: string;
  score: string;
  height: number;
}

const Tally = memo(function Tally({ side, name, score, height }: TallyProps): ReactElement {
  return (
    <Card
      accessible
      role="img"
      aria-label={say({ key: 'games.tally', values: { score, name } })}
      testID={`game-score-${side}`}
      style={[styles.tally, { height, gap: height / 4 }]}
    >
      <SideMark side={side} size={height * 0.6} />
      <Glyph size={height / 2} color={SIDE_TONES[side].ink} numberOfLines={1}>
        {score}
      </Glyph>
    </Card>
  );
});

interface Props extends Pick<GameBoardProps<unknown>, 'frame' | 'names'> {
  scoreOf: (side: Side) => string;
  children: (size: number) => ReactNode;
}

/** Both sides' scores, above the largest square board that still fits. */
export function Scored({ frame, names, scoreOf, children }: Props): ReactElement {
  const height = Math.max(LEAST_TALLY_HEIGHT, Math.min(frame.width, frame.height) / 12);
  const gap = height / 3;
  const size = Math.floor(Math.min(frame.width, frame.height - height - gap));
  return (
    <View style={{ width: size, gap }}>
      <View style={[styles.tallies, { gap }]}>
        <Tally side="a" name={names.a} score={scoreOf('a')} height={height} />
        <Tally side="b" name={names.b} score={scoreOf('b')} height={height} />
      </View>
      {children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  tallies: { flexDirection: 'row' },
  tally: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radius.round,
  },
});
