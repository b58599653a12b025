import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/Text';
import type { Tone } from '@/config/colors';
import { radius } from '@/config/spacing';
import { say } from '@/i18n';
import { at } from '@/lib/lists';
import { placeOf } from '@/puzzles/wordSearch/grid';

import { Cell, type Emphasis } from '../Cell';
import { Badge } from './Badge';

export function letterLabel(rows: readonly string[], cell: number): string {
  const { x, y } = placeOf(rows.length, cell);
  const values = { letter: at(at(rows, y), x).toUpperCase(), row: y + 1, column: x + 1 };
  return say({ key: 'word_search.letter', values });
}

interface Props {
  rows: readonly string[];
  cell: number;
  size: number;
  tone: Tone;
  emphasis: Emphasis;
  /** It was tapped as one end of a word, and waits for the other. */
  held: boolean;
  /** One more tap rubs out a line through it. */
  rubsOut: boolean;
  onTap?: (cell: number) => void;
}

export const Letter = memo(function Letter({
  rows,
  cell,
  size,
  tone,
  emphasis,
  held,
  rubsOut,
  onTap,
}: Props): ReactElement {
  const label = letterLabel(rows, cell);
  return (
    <Cell
      testID={`board-cell-${cell}`}
      label={rubsOut ? say({ key: 'word_search.rubOut', values: { label } }) : label}
      emphasis={held ? undefined : emphasis}
      selectedTone={held ? tone : undefined}
      onPress={onTap && (() => onTap(cell))}
      style={[styles.letter, { width: size, height: size }]}
    >
      <Glyph size={Math.max(16, size * 0.52)}>{rows.join('')[cell]}</Glyph>
      {rubsOut && <Badge icon="backspace" size={Math.max(20, size * 0.4)} tone={tone} />}
    </Cell>
  );
});

const styles = StyleSheet.create({
  letter: { borderWidth: 0, borderRadius: radius.round, backgroundColor: 'transparent' },
});
