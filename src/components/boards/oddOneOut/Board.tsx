import { useMemo, type ReactElement } from 'react';

import { Picture } from '@/components/art/Picture';
import { pictureName } from '@/content/pictures';
import { at } from '@/lib/lists';
import { cardPart } from '@/puzzles/choice';
import { featureLitOn } from '@/puzzles/figures';
import type { OddRound } from '@/puzzles/oddOneOut/round';

import { ChoiceBoard } from '../choice';
import type { BoardProps } from '../contract';
import { FigurePicture } from '../figures/FigurePicture';
import { figureLabel } from '../figures/labels';
import { AlikeBadge } from './AlikeBadge';

function labelsOf(round: OddRound): string[] {
  return round.shows === 'pictures'
    ? round.cards.map(pictureName)
    : round.cards.map((figure) => figureLabel(figure, 'detailedLabel'));
}

export function Board({ round, ...board }: BoardProps<OddRound>): ReactElement {
  const { focus } = board;
  const labels = useMemo(() => labelsOf(round), [round]);

  const drawCard = (index: number, size: number): ReactElement => (
    <>
      {round.shows === 'pictures' ? (
        <Picture id={at(round.cards, index)} size={size * 0.92} />
      ) : (
        <FigurePicture
          figure={at(round.cards, index)}
          size={size * 1.14}
          pickOut={featureLitOn(cardPart(index), focus)}
        />
      )}
      {index !== round.odd && focus.includes(cardPart(index)) && (
        <AlikeBadge size={14 + size * 0.12} />
      )}
    </>
  );

  return <ChoiceBoard {...board} labels={labels} drawCard={drawCard} />;
}
