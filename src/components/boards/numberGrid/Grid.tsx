import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { arrange } from '@/components/Row';
import { Glyph } from '@/components/Text';
import { tones, type Tone } from '@/config/colors';
import { palette } from '@/config/palette';
import { radius } from '@/config/spacing';
import { say } from '@/i18n';
import type { Part } from '@/puzzles/contract';
import { linesOf, type GridRound, type Line } from '@/puzzles/numberGrid/round';

import { Cell, emphasisStyles } from '../Cell';

/** The room for a sign between two cells, and for a lit line's edge, as shares of a cell. */
const SIGN = 0.38;
const EDGE = 0.11;
const LEAST_FONT = 16;

/** How many cells wide and tall a grid is, with its signs and totals. */
export function spanOf({ size }: GridRound): number {
  return size * (1 + SIGN) + 1 + 2 * EDGE;
}

export function fontFor(cellSize: number): number {
  return Math.max(LEAST_FONT, cellSize * 0.48);
}

export function placeName({ size }: GridRound, cell: number): string {
  const values = { row: Math.floor(cell / size) + 1, column: (cell % size) + 1 };
  return say({ key: 'number_grid.place', values });
}

/** Halves fall between cells. */
function boxAt(row: number, column: number, cellSize: number): ViewStyle {
  const offset = (place: number): number => (EDGE + place * (1 + SIGN)) * cellSize;
  return {
    position: 'absolute',
    top: offset(row),
    left: offset(column),
    width: cellSize,
    height: cellSize,
  };
}

function boxOf({ size }: GridRound, cell: number, cellSize: number): ViewStyle {
  return boxAt(Math.floor(cell / size), cell % size, cellSize);
}

function boxAlong({ direction, index }: Line, place: number, cellSize: number): ViewStyle {
  return direction === 'row' ? boxAt(index, place, cellSize) : boxAt(place, index, cellSize);
}

function bandOf({ direction, index }: Line, cellSize: number): ViewStyle {
  const start = index * (1 + SIGN) * cellSize;
  const breadth = (1 + 2 * EDGE) * cellSize;
  return direction === 'row'
    ? { top: start, height: breadth, left: 0, right: 0 }
    : { left: start, width: breadth, top: 0, bottom: 0 };
}

interface PrintProps {
  round: GridRound;
  cellSize: number;
  tone: Tone;
}

/** Everything that never changes: the signs, the given numbers and the totals. */
const Print = memo(function Print({ round, cellSize, tone }: PrintProps): ReactElement {
  const { t } = useTranslation();
  const lines = linesOf(round);
  const font = fontFor(cellSize);
  return (
    <>
      {lines.flatMap((line) =>
        line.cells.map((cell, place) => (
          <View
            aria-hidden
            key={`${line.part}/${cell}`}
            style={[arrange.centre, boxAlong(line, place + 0.5, cellSize)]}
          >
            <Glyph size={cellSize * SIGN} color={tone.ink}>
              {place === round.size - 1 ? '=' : '+'}
            </Glyph>
          </View>
        )),
      )}
      {round.numbers.map(
        (number, cell) =>
          !round.gaps.includes(cell) && (
            <Cell
              key={cell}
              label={t('number_grid.given', { place: placeName(round, cell), number })}
              style={[
                styles.given,
                boxOf(round, cell, cellSize),
                { borderRadius: cellSize * 0.24 },
              ]}
            >
              <Glyph size={font}>{number}</Glyph>
            </Cell>
          ),
      )}
      {lines.map((line) => (
        <Cell
          key={line.part}
          label={t('number_grid.total', {
            direction: line.direction,
            number: line.index + 1,
            total: line.total,
          })}
          style={[styles.total, boxAlong(line, round.size, cellSize)]}
        >
          <Glyph size={font} weight="bold">
            {line.total}
          </Glyph>
        </Cell>
      ))}
    </>
  );
});

interface Props extends PrintProps {
  focus: readonly Part[];
  drawGap: (cell: number) => ReactNode;
}

/** Signs between the cells make every row and column read as a sum that ends in its total. */
export function Grid({ focus, drawGap, ...print }: Props): ReactElement {
  const { round, cellSize } = print;
  const side = spanOf(round) * cellSize;
  const lit = linesOf(round).filter(({ part }) => focus.includes(part));
  // The line that a hint begins with is drawn last, over the one that crosses it.
  lit.sort((one, other) => focus.indexOf(other.part) - focus.indexOf(one.part));
  return (
    <View style={{ width: side, height: side }}>
      {lit.map((line) => (
        <View
          key={line.part}
          style={[
            emphasisStyles.hint,
            styles.band,
            bandOf(line, cellSize),
            { borderRadius: cellSize * 0.34 },
          ]}
        />
      ))}
      <Print {...print} />
      {round.gaps.map((cell) => (
        <View key={cell} style={boxOf(round, cell, cellSize)}>
          {drawGap(cell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', borderWidth: 2 },
  given: { borderWidth: 0, backgroundColor: tones.quiet.tint },
  total: { borderWidth: 0, borderRadius: radius.round, backgroundColor: palette.yellowLight },
});
