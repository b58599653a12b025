import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { arrange, Row } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { colors } from '@/config/colors';
import { radius } from '@/config/spacing';
import type { Line } from '@/puzzles/wordSearch/grid';

import type { EmblemProps, ExampleProps } from '../contract';
import { Hand } from '../Hand';
import { Band } from './Band';
import { GRID_PADDING } from './layout';
import { WordCard } from './WordList';

interface Props {
  rows: readonly string[];
  line: Line;
  cellSize: number;
  /** The colour of the letters off the line. */
  color: string;
}

function TinyGrid({ rows, line, cellSize, color }: Props): ReactElement {
  const size = rows.length;
  return (
    <View aria-hidden>
      <Band line={line} scale={{ size, cellSize }} />
      {rows.map((row, y) => (
        <View key={row} style={styles.row}>
          {row.split('').map((letter, x) => (
            <View key={x} style={[arrange.centre, { width: cellSize, height: cellSize }]}>
              <Glyph
                size={cellSize * 0.64}
                color={line.includes(y * size + x) ? colors.text : color}
              >
                {letter}
              </Glyph>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function Example({ width, tone }: ExampleProps): ReactElement {
  const cellSize = width * 0.16;
  return (
    <Row style={{ width }}>
      <Row style={arrange.fill}>
        <WordCard
          found
          word="cat"
          picture="cat"
          height={width * 0.22}
          growth={width / 280}
          tone={tone}
        />
      </Row>
      <View style={styles.sheet}>
        <TinyGrid
          rows={['mob', 'lun', 'cat']}
          line={[6, 7, 8]}
          cellSize={cellSize}
          color={colors.softText}
        />
        <Row style={[styles.gesture, { marginTop: -cellSize * 0.22 }]}>
          <Icon name="arrow-forward" size={cellSize * 0.6} color={tone.ink} />
          <Hand size={cellSize * 0.85} />
        </Row>
      </View>
    </Row>
  );
}

export function Emblem({ size, tone }: EmblemProps): ReactElement {
  return (
    <TinyGrid rows={['keb', 'owl', 'ncs']} line={[3, 4, 5]} cellSize={size / 3} color={tone.ink} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  sheet: {
    padding: GRID_PADDING,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  gesture: { justifyContent: 'flex-end' },
});
