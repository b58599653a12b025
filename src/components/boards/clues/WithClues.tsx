import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Frame } from '@/components/Measured';
import { arrange } from '@/components/Row';
import { useLayout } from '@/hooks/useLayout';
import { range } from '@/lib/lists';
import { cluePart, isTickedOff } from '@/puzzles/clues';

import type { BoardProps } from '../contract';
import { ClueRow, type ShownClue } from './ClueRow';
import { ClueScroller } from './ClueScroller';
import { layOut, type Needs } from './layout';

interface Props {
  board: BoardProps<unknown>;
  clues: ShownClue[];
  heights: Needs['heights'];
  children: (room: Frame) => ReactNode;
}

/** A puzzle with its clues above it, or beside it when there is room. */
export function WithClues({ board, clues, heights, children }: Props): ReactElement {
  const { answer, focus, frame, readOnly, tone, onMove } = board;
  const { scale } = useLayout();
  const needs = { clueCount: clues.length, heights };
  const { beside, gap, listWidth, rowHeight, room } = layOut(frame, scale, needs);
  const lit = range(clues.length).filter((index) => focus.includes(cluePart(index)));

  return (
    <View style={[arrange.centre, frame, { gap, flexDirection: beside ? 'row' : 'column' }]}>
      <View style={[arrange.shrink, { width: listWidth, maxHeight: frame.height }]}>
        <ClueScroller lit={lit} tone={tone}>
          {clues.map((clue, index) => (
            <ClueRow
              key={index}
              clue={clue}
              index={index}
              minHeight={rowHeight}
              lit={lit.includes(index)}
              tickedOff={isTickedOff(answer, index)}
              readOnly={readOnly}
              tone={tone}
              onMove={onMove}
            />
          ))}
        </ClueScroller>
      </View>
      {children(room)}
    </View>
  );
}
