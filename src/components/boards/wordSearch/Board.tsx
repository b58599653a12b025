import type { ReactElement } from 'react';
import { View } from 'react-native';

import { arrange } from '@/components/Row';
import type { WordSearchRound } from '@/puzzles/wordSearch/round';
import { selectionsIn } from '@/puzzles/wordSearch/selections';

import type { BoardProps } from '../contract';
import { layOut } from './layout';
import { LetterGrid } from './LetterGrid';
import { WordList } from './WordList';

/** The list comes first, where the hand that is drawing does not cover it. */
export function Board(props: BoardProps<WordSearchRound>): ReactElement {
  const { round, answer, marks, focus, frame, tone } = props;
  const { sideBySide, gap, cellSize, list } = layOut(round, frame);
  const selections = selectionsIn(round, answer);
  return (
    <View style={[sideBySide && arrange.row, arrange.centre, { gap }]}>
      <WordList
        list={round.list}
        selections={selections}
        marks={marks}
        focus={focus}
        layout={list}
        tone={tone}
      />
      <LetterGrid {...props} selections={selections} cellSize={cellSize} />
    </View>
  );
}
