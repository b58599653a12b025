import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { colors } from '@/config/colors';
import { softShadow } from '@/config/layout';
import { radius } from '@/config/spacing';
import { say } from '@/i18n';
import { at, range } from '@/lib/lists';
import type { Line } from '@/puzzles/wordSearch/grid';
import type { WordSearchRound } from '@/puzzles/wordSearch/round';
import { cellPart, lineOf, type Selection } from '@/puzzles/wordSearch/selections';

import { emphasisOf } from '../Cell';
import type { BoardProps } from '../contract';
import { Band } from './Band';
import { GRID_PADDING } from './layout';
import { Letter, letterLabel } from './Letter';
import { useSelecting } from './useSelecting';

function lineLabel(rows: readonly string[], line: Line): string {
  const start = letterLabel(rows, at(line, 0));
  const end = letterLabel(rows, at(line, line.length - 1));
  return say({ key: 'word_search.line', values: { start, end } });
}

interface Props extends BoardProps<WordSearchRound> {
  selections: readonly Selection[];
  cellSize: number;
}

export function LetterGrid(props: Props): ReactElement {
  const { round, answer, selections, focus, readOnly, tone, cellSize } = props;
  const size = round.rows.length;
  const scale = { size, cellSize };
  const { held, trail, gesture, tap } = useSelecting(props, scale);
  // A hint about a line that is no longer drawn lights its letters instead.
  const lit = focus.flatMap((part) =>
    part in answer ? [] : (lineOf(round, part)?.map(cellPart) ?? part),
  );

  const letters = range(size * size).map((cell) => (
    <Letter
      key={cell}
      rows={round.rows}
      cell={cell}
      size={cellSize}
      tone={tone}
      emphasis={lit.includes(cellPart(cell)) && !trail?.includes(cell) ? 'hint' : undefined}
      held={cell === held}
      rubsOut={cell === held && selections.some(({ line }) => line.includes(cell))}
      onTap={readOnly ? undefined : tap}
    />
  ));

  return (
    <View style={styles.sheet}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          {selections.map(({ part, line }) => (
            <Band
              key={part}
              line={line}
              scale={scale}
              label={lineLabel(round.rows, line)}
              emphasis={emphasisOf(part, props)}
            />
          ))}
          {trail && <Band line={trail} scale={scale} />}
          {range(size).map((row) => (
            <View key={row} style={styles.row}>
              {letters.slice(row * size, (row + 1) * size)}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    padding: GRID_PADDING,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    ...softShadow,
  },
  row: { flexDirection: 'row' },
});
