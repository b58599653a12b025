import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Frame } from '@/components/Measured';
import { arrange, Row } from '@/components/Row';
import { space } from '@/config/spacing';
import { at, range } from '@/lib/lists';
import { cardPart, chosenCard, tapCard } from '@/puzzles/choice';

import { emphasisOf } from '../Cell';
import type { BoardProps } from '../contract';
import { ChoiceCard } from './ChoiceCard';
import { choiceLayout, sideOf, type PromptShape } from './layout';

/** What the cards answer: a model, or a pattern with a gap. */
export interface Prompt extends PromptShape {
  /** The frame lines up with the cards, so it may be wider or taller than `aspect` asks. */
  draw: (frame: Frame) => ReactNode;
}

export interface Choices {
  /** What a screen reader says for each card. There are as many cards as labels. */
  labels: readonly string[];
  /** `size` is the side of the square that the card leaves for its picture. */
  drawCard: (index: number, size: number) => ReactNode;
  prompt?: Prompt;
}

const PICTURE_SHARE = 0.8;
const ROOMY_WIDTH = 520;

/** Cards to choose one of, in the grid that fills the frame best. */
export function ChoiceBoard({
  labels,
  drawCard,
  prompt,
  ...board
}: Choices & Omit<BoardProps<unknown>, 'round'>): ReactElement {
  const { frame, answer, tone, readOnly, onMove } = board;
  const count = labels.length;
  const gap = frame.width < ROOMY_WIDTH ? space.sm : space.lg;
  const layout = choiceLayout({ frame, count, gap, prompt });
  const { columns, card } = layout;

  const cardAt = (index: number): ReactElement => (
    <ChoiceCard
      key={index}
      testID={`board-${cardPart(index)}`}
      frame={card}
      label={at(labels, index)}
      emphasis={emphasisOf(cardPart(index), board)}
      selectedTone={chosenCard(answer) === index ? tone : undefined}
      onPress={readOnly ? undefined : () => onMove((latest) => tapCard(index, latest))}
    >
      {drawCard(index, Math.floor(sideOf(card) * PICTURE_SHARE))}
    </ChoiceCard>
  );

  return (
    <View style={[layout.beside ? arrange.row : arrange.centre, { gap }]}>
      {prompt && <View style={[layout.prompt, arrange.centre]}>{prompt.draw(layout.prompt)}</View>}
      <View style={[arrange.centre, { gap }]}>
        {range(Math.ceil(count / columns)).map((row) => (
          <Row key={row} style={{ gap }}>
            {range(count)
              .slice(row * columns, (row + 1) * columns)
              .map(cardAt)}
          </Row>
        ))}
      </View>
    </View>
  );
}
