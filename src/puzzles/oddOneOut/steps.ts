import { pictureName } from '@/content/pictures';
import { at, range } from '@/lib/lists';

import { cardPart, chooseCard, chosenCard } from '../choice';
import type { Answer, Step } from '../contract';
import { featurePart, FEATURES, traitOf } from '../figures';
import type { FigureRound, OddRound, PictureRound } from './round';

type Reasoning = Pick<Step, 'nudge' | 'worked'>;

/** The cards that belong, with the child's mistaken choice first. */
function ordinaryCards({ cards, odd }: OddRound, mistake: number | undefined): number[] {
  const rest = range(cards.length).filter((index) => index !== odd && index !== mistake);
  return mistake === undefined ? rest : [mistake, ...rest];
}

function aboutKind(round: PictureRound, mistake: number | undefined): Reasoning {
  const { cards, odd, kind } = round;
  const nameOf = (index: number): string => pictureName(at(cards, index));
  const pair = ordinaryCards(round, mistake).slice(0, 2);
  return {
    nudge: {
      message: {
        key: mistake === undefined ? 'odd_one_out.kindNudge' : 'odd_one_out.kindMistake',
        values: { first: nameOf(at(pair, 0)), second: nameOf(at(pair, 1)), kind },
      },
      focus: pair.map(cardPart),
    },
    worked: {
      message: { key: 'odd_one_out.kindWorked', values: { odd: nameOf(odd), kind } },
      focus: [cardPart(odd)],
    },
  };
}

function aboutFeature(round: FigureRound, mistake: number | undefined): Reasoning {
  const { cards, odd, feature } = round;
  const ordinary = ordinaryCards(round, mistake);
  const first = at(ordinary, 0);
  const model = at(cards, first);
  // A pair that differ elsewhere shows best what they share.
  const second = ordinary.find((index) =>
    FEATURES.some((other) => at(cards, index)[other] !== model[other]),
  );
  const usual = traitOf(model, feature);
  return {
    nudge: {
      message:
        mistake === undefined
          ? { key: `odd_one_out.featureNudge.${feature}` }
          : { key: 'odd_one_out.featureMistake', values: { usual } },
      focus: [cardPart(first), cardPart(second ?? at(ordinary, 1)), featurePart(feature)],
    },
    worked: {
      message: {
        key: 'odd_one_out.featureWorked',
        values: { odd: traitOf(at(cards, odd), feature), usual },
      },
      focus: [cardPart(odd), featurePart(feature)],
    },
  };
}

export function nextStep(round: OddRound, answer: Answer): Step {
  const mistake = chosenCard(answer);
  return {
    id: 'odd',
    ...(round.shows === 'pictures' ? aboutKind(round, mistake) : aboutFeature(round, mistake)),
    move: chooseCard(round.odd, answer),
  };
}
