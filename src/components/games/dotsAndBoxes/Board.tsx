import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Card } from '@/components/Card';
import { centreOf, rowAndColumn, squareAt } from '@/components/grid';
import { colors } from '@/config/colors';
import { countHeld } from '@/games/claims';
import type { Side } from '@/games/contract';
import { BOXES_ACROSS, type DotsAndBoxesState } from '@/games/dotsAndBoxes';
import { say } from '@/i18n';
import { range } from '@/lib/lists';

import type { GameBoardProps } from '../contract';
import { Drawing } from '../Drawing';
import { Scored } from '../Scored';
import { SIDE_TONES, SideMark } from '../SideMark';
import { DOTS_ACROSS, LineSpot } from './LineSpot';

interface WonBoxProps {
  box: number;
  owner: Side;
  name: string;
  pitch: number;
}

const WonBox = memo(function WonBox({ box, owner, name, pitch }: WonBoxProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={say({
        key: 'games.dots_boxes.won',
        values: { ...rowAndColumn(box, BOXES_ACROSS), name },
      })}
      style={[
        styles.box,
        squareAt(box, { columns: BOXES_ACROSS, square: pitch, margin: pitch / 2 }),
        { backgroundColor: SIDE_TONES[owner].tint },
      ]}
    >
      <SideMark side={owner} size={pitch / 2} />
    </View>
  );
});

const Dots = memo(function Dots({ pitch }: { pitch: number }): ReactElement {
  return (
    <Drawing layer width={pitch * DOTS_ACROSS}>
      {range(DOTS_ACROSS * DOTS_ACROSS).map((dot) => {
        const { x, y } = centreOf(dot, { columns: DOTS_ACROSS, square: pitch });
        return (
          <Circle
            key={dot}
            cx={x}
            cy={y}
            r={pitch * 0.135}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={pitch * 0.04}
          />
        );
      })}
    </Drawing>
  );
});

export function DotsAndBoxesBoard({
  state,
  legalMoves,
  names,
  frame,
  onMove,
}: GameBoardProps<DotsAndBoxesState>): ReactElement {
  function boxesOf(side: Side): string {
    return say({ key: 'games.dots_boxes.score', values: { count: countHeld(state.boxes, side) } });
  }

  return (
    <Scored frame={frame} names={names} scoreOf={boxesOf}>
      {(size) => {
        const pitch = size / DOTS_ACROSS;
        return (
          <Card style={{ height: size, borderRadius: pitch / 4 }}>
            {state.boxes.map(
              (owner, box) =>
                owner && (
                  <WonBox key={box} box={box} owner={owner} name={names[owner]} pitch={pitch} />
                ),
            )}
            {state.lines.map((owner, line) => (
              <LineSpot
                key={line}
                move={line}
                owner={owner}
                name={owner ? names[owner] : ''}
                isLegal={legalMoves.includes(line)}
                isLast={line === state.lastMove}
                pitch={pitch}
                onMove={onMove}
              />
            ))}
            <Dots pitch={pitch} />
          </Card>
        );
      }}
    </Scored>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
