import { useMemo, type ReactElement } from 'react';

import { at } from '@/lib/lists';
import { chosenCard } from '@/puzzles/choice';
import { featureLitOn } from '@/puzzles/figures';
import { slotPart, type PatternRound } from '@/puzzles/patternMatch/round';

import { emphasisOf } from '../Cell';
import { ChoiceBoard, type Prompt } from '../choice';
import type { BoardProps } from '../contract';
import { Caterpillar } from './Caterpillar';
import { Patch } from './Patch';
import { pieceLabel, PiecePicture, Slot, type Piece } from './Slot';

type Shown = Pick<BoardProps<PatternRound>, 'round' | 'focus' | 'tone'>;

/** The pattern, with the chosen card tried out in its gap. */
export function patternPrompt({ round, focus, tone }: Shown, chosen: number | undefined): Prompt {
  const { slots, options, shows } = round;
  const tried = chosen === undefined ? undefined : options[chosen];
  const drawSlot = (index: number, side: number): ReactElement => (
    <Slot
      index={index}
      piece={slots[index] ?? tried}
      isGap={slots[index] === null}
      inGrid={shows === 'grid'}
      side={side}
      tone={tone}
      emphasis={emphasisOf(slotPart(index), { marks: [], focus })}
      pickOut={featureLitOn(slotPart(index), focus)}
    />
  );
  if (shows === 'grid') {
    return { aspect: 1, cardsTall: 3, draw: (frame) => <Patch {...frame} drawSlot={drawSlot} /> };
  }
  return {
    aspect: 1.28,
    cardsTall: 2.6,
    draw: (frame) => <Caterpillar {...frame} length={slots.length} drawSlot={drawSlot} />,
  };
}

export function Board(props: BoardProps<PatternRound>): ReactElement {
  const options: readonly Piece[] = props.round.options;
  const labels = useMemo(() => options.map(pieceLabel), [options]);
  return (
    <ChoiceBoard
      {...props}
      labels={labels}
      prompt={patternPrompt(props, chosenCard(props.answer))}
      drawCard={(index, size) => <PiecePicture piece={at(options, index)} size={size * 1.14} />}
    />
  );
}
