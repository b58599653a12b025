import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/art/Picture';
import { Card } from '@/components/Card';
import type { Frame } from '@/components/Measured';
import { arrange, Row } from '@/components/Row';
import { target } from '@/config/layout';
import { radius } from '@/config/spacing';
import { cellAt, cellPart, type GridRound } from '@/puzzles/gridDeduction/round';

import { emphasisOf } from '../Cell';
import type { BoardProps } from '../contract';
import { Box } from './Box';

type Props = Omit<BoardProps<GridRound>, 'readOnly' | 'onMove'> &
  Partial<Pick<BoardProps<GridRound>, 'onMove'>>;

interface Sizes {
  width: number;
  height: number;
  picture: number;
  gap: number;
  padding: number;
}

/** How far from square a box may stretch to give a finger more to hit. */
const WIDEST = 1.75;
const TALLEST = 1.25;

/** The rule between two categories. */
const DIVIDER = 3;

function sizesFor(frame: Frame, rows: number, columns: number): Sizes {
  const pitch = Math.min(frame.width / (columns + 1), frame.height / (rows + 1));
  const gap = Math.max(1, Math.min(6, Math.round((pitch - target.denseCell) / 7)));
  const padding = 2 + gap * 2;
  const picture = Math.floor(pitch * 0.82);
  const divider = columns > rows ? gap * 3 + DIVIDER : 0;
  const across = Math.floor((frame.width - padding * 2 - divider - picture) / columns - gap);
  const down = Math.floor((frame.height - padding * 2 - picture) / rows - gap);
  const width = Math.min(across, Math.floor(down * WIDEST));
  return { width, height: Math.min(down, Math.floor(across * TALLEST)), picture, gap, padding };
}

/** Animals down the side, things along the top, and a box where each pair meets. */
export function Table({ round, answer, frame, tone, onMove, ...lights }: Props): ReactElement {
  const { animals, things } = round;
  const size = animals.length;
  const { width, height, picture, gap, padding } = sizesFor(frame, size, things.length);
  const divider = {
    marginLeft: gap,
    paddingLeft: gap * 2,
    borderLeftWidth: DIVIDER,
    borderLeftColor: tone.ink,
  };
  return (
    <Card style={[arrange.centre, { width: frame.width, padding, borderRadius: radius.md }]}>
      <Row style={{ gap, alignItems: 'flex-end' }}>
        <View style={{ gap }}>
          {animals.map((animal) => (
            <View key={animal} style={[arrange.centre, { height }]}>
              <Picture id={animal} size={picture} />
            </View>
          ))}
        </View>
        {things.map((thing, column) => (
          <View key={thing} style={[arrange.centre, { gap }, column === size && divider]}>
            <Picture id={thing} size={picture} />
            {animals.map((animal, row) => {
              const cell = cellAt(size, row, column);
              return (
                <Box
                  key={animal}
                  round={round}
                  cell={cell}
                  mark={answer[cellPart(cell)]}
                  width={width}
                  height={height}
                  emphasis={emphasisOf(cellPart(cell), lights)}
                  tone={tone}
                  onMove={onMove}
                />
              );
            })}
          </View>
        ))}
      </Row>
    </Card>
  );
}
