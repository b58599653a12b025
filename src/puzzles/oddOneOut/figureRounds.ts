import { at } from '@/lib/lists';
import { retry, type Random } from '@/lib/random';

import { BOLD_FEATURES, FEATURES, plainFigure, valuesOf, withFeature } from '../figures';
import type { Feature, FeatureValue, Figure } from '../figures';
import type { FigureRound } from './round';

/** A feature and two of its values. Either may be the odd one, so a quirk gives nothing away. */
type Contrast = { [Name in Feature]: readonly [Name, Figure[Name], Figure[Name]] }[Feature];

interface Level {
  /** One for each round. */
  contrasts: readonly Contrast[];
  /** For each feature that varies as noise, which of its values each card takes. */
  noise: readonly (readonly number[])[];
}

// Three and three leaves every ordinary card a twin; the larger designs leave none with a twin.
// prettier-ignore
const LEVELS: Record<3 | 4 | 5, Level> = {
  3: {
    contrasts: [
      ['shell', 'spots', 'hearts'], ['perch', 'leaf', 'log'], ['facing', 'left', 'right'],
      ['count', 2, 3], ['feet', 'bare', 'boots'],
    ],
    noise: [[0, 0, 0, 1, 1, 1]],
  },
  4: {
    contrasts: [
      ['perch', 'flower', 'log'], ['facing', 'up', 'down'], ['count', 3, 4],
      ['feet', 'bare', 'boots'], ['eyes', 'open', 'shut'],
    ],
    noise: [
      [0, 0, 0, 1, 1, 1, 2, 2],
      [0, 1, 2, 0, 1, 2, 0, 1],
    ],
  },
  5: {
    contrasts: [
      ['count', 4, 5], ['count', 5, 6], ['feet', 'boots', 'threeBoots'],
      ['eyes', 'open', 'winking'], ['feelers', 'straight', 'curly'],
    ],
    noise: [
      [0, 0, 0, 1, 1, 1, 2, 2, 2],
      [0, 1, 2, 0, 1, 2, 0, 1, 2],
      [0, 1, 2, 1, 2, 0, 2, 0, 1],
    ],
  },
};

function isOnlyLoneCard(cards: readonly Figure[], odd: number): boolean {
  return FEATURES.every((feature) => {
    const values = cards.map((card) => card[feature]);
    return values.every(
      (value, index) => index === odd || values.indexOf(value) !== values.lastIndexOf(value),
    );
  });
}

function roundOf([feature, ...pair]: Contrast, { noise }: Level, random: Random): FigureRound {
  const values = random.shuffle<FeatureValue>(pair);
  const usual = withFeature(plainFigure(random), feature, at(values, 0));
  const varying = random.shuffle(BOLD_FEATURES.filter((other) => other !== feature));

  let crowd = at(noise, 0).map(() => usual);
  noise.forEach((takes, layer) => {
    const noisy = at(varying, layer);
    const choices = random.shuffle(valuesOf(noisy));
    crowd = crowd.map((card, index) => withFeature(card, noisy, at(choices, at(takes, index))));
  });

  const odd = random.int(0, crowd.length - 1);
  const cards = random
    .shuffle(crowd)
    .map((card, index) => (index === odd ? withFeature(card, feature, at(values, 1)) : card));
  return { shows: 'figures', cards, odd, feature };
}

export function figureRounds(difficulty: keyof typeof LEVELS, random: Random): FigureRound[] {
  const level = LEVELS[difficulty];
  return random.shuffle(level.contrasts).map((contrast) =>
    retry(() => {
      const round = roundOf(contrast, level, random);
      return isOnlyLoneCard(round.cards, round.odd) ? round : undefined;
    }),
  );
}
