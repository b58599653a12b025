import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import type { GridRound } from '@/puzzles/numberGrid/round';

import { Blank, PEN } from '../blanks/Blank';
import { ExampleKeys } from '../blanks/ExampleKeys';
import type { ExampleProps } from '../contract';
import { fontFor, Grid, spanOf } from './Grid';

const TYPED = 2;
const ROUND: GridRound = {
  size: 2,
  numbers: [TYPED, 1, 4, 3],
  gaps: [0],
  eachOnce: false,
  largest: 9,
};

export function Example({ width, tone }: ExampleProps): ReactElement {
  const size = (width * 0.64) / spanOf(ROUND);
  return (
    <Row style={styles.example}>
      <Row style={[styles.example, { marginTop: size * 0.15 }]}>
        <ExampleKeys digits={[TYPED]} pressed={TYPED} size={size * 0.92} />
        <Row style={{ height: size * 0.92 }}>
          <Icon name="arrow-forward" size={size * 0.6} color={PEN.ink} />
        </Row>
      </Row>
      <Grid
        round={ROUND}
        cellSize={size}
        tone={tone}
        focus={[]}
        drawGap={() => (
          <Blank
            selected
            part="example"
            label=""
            entry={TYPED}
            width={size}
            height={size}
            fontSize={fontFor(size)}
          />
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  example: { alignItems: 'flex-start', gap: 6 },
});
