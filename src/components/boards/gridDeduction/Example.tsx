import type { ReactElement } from 'react';
import { View } from 'react-native';

import { arrange, Row } from '@/components/Row';
import { radius } from '@/config/spacing';
import { range } from '@/lib/lists';
import {
  cellPart,
  CROSS,
  TICK,
  type GridClue,
  type GridRound,
} from '@/puzzles/gridDeduction/round';

import type { ExampleProps } from '../contract';
import { Hand } from '../Hand';
import { Mark } from './Mark';
import { PictureClue } from './PictureClue';
import { Table } from './Table';

const CLUE: GridClue = { kind: 'not', animals: ['pig_face'], things: ['apple'] };

const ROUND: GridRound = {
  animals: ['pig_face', 'frog'],
  things: ['apple', 'kite'],
  owners: ['frog', 'pig_face'],
  clues: [CLUE],
  pictured: true,
};

const ANSWER = { [cellPart(0)]: CROSS, [cellPart(1)]: TICK, [cellPart(2)]: TICK };

/** A clue, the grid that it solves, and how many taps make each mark. */
export function Example({ width, tone }: ExampleProps): ReactElement {
  const unit = width / 10;
  return (
    <View style={{ width, gap: unit * 0.25 }}>
      <View
        style={[
          arrange.centre,
          { height: unit * 1.7, borderRadius: radius.sm, backgroundColor: tone.tint },
        ]}
      >
        <PictureClue clue={CLUE} size={unit * 1.35} tone={tone} />
      </View>
      <Row style={{ justifyContent: 'space-between' }}>
        <Table
          round={ROUND}
          answer={ANSWER}
          marks={[]}
          focus={[]}
          frame={{ width: unit * 5.4, height: unit * 4.7 }}
          tone={tone}
        />
        <View style={{ gap: unit * 0.6, alignItems: 'flex-end' }}>
          {[1, 2].map((taps) => (
            <Row key={taps} style={{ gap: unit * 0.15 }}>
              {range(taps).map((tap) => (
                <Hand key={tap} size={unit} />
              ))}
              <Mark yes={taps === 2} size={unit * 1.3} tone={tone} />
            </Row>
          ))}
        </View>
      </Row>
    </View>
  );
}
