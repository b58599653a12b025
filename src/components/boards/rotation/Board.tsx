import { useMemo, type ReactElement } from 'react';

import { at } from '@/lib/lists';
import type { RotationRound } from '@/puzzles/rotation/round';
import { spanOf } from '@/puzzles/rotation/shape';
import { TURN_PARTS } from '@/puzzles/rotation/steps';

import { ChoiceBoard } from '../choice';
import type { BoardProps } from '../contract';
import { cardLabel } from './labels';
import { Model } from './Model';
import { Piece } from './Piece';

export function Board({ round, ...board }: BoardProps<RotationRound>): ReactElement {
  const { model, options, colour } = round;
  const labels = useMemo(() => options.map(cardLabel), [options]);
  const span = Math.max(...options.map(spanOf));
  const quarters = TURN_PARTS.filter((part) => board.focus.includes(part)).length;
  return (
    <ChoiceBoard
      {...board}
      labels={labels}
      drawCard={(index, size) => (
        <Piece shape={at(options, index)} colour={colour} unit={size / span} />
      )}
      prompt={{
        // A flatter wheel panel keeps six cards in two rows on a short phone.
        aspect: options.length > 4 ? 2.4 : 1.8,
        cardsTall: 1.35,
        // The key starts the wheel again for each new hint.
        draw: (frame) => (
          <Model
            key={board.focus.join()}
            shape={model}
            colour={colour}
            quarters={quarters}
            {...frame}
          />
        ),
      }}
    />
  );
}
