import assert from 'node:assert/strict';

import {
  ANALOGIES,
  CONFUSABLE_PICTURES,
  DEFINITIONS,
  MEANING_GROUPS,
  OPPOSITES,
} from '@/content/words/meanings';
import { gradeOf } from '@/content/words/words';
import { allDifferent, sum } from '@/lib/lists';
import type { VocabRound } from '@/puzzles/vocabMatch/round';

import type { Examiner } from '../examination';
import { randomTileMove } from '../tileMoves';
import { inspectTileStep } from '../tileSteps';

const LEVELS = {
  1: { kinds: ['picture', 'picture'], topGrade: 1 },
  2: { kinds: ['opposite', 'opposite'], topGrade: 3 },
  3: { kinds: ['alike', 'alike'], topGrade: 4 },
  4: { kinds: ['meaning', 'meaning'], topGrade: 4 },
  5: { kinds: ['meaning', 'analogy'], topGrade: 5 },
};

const partnersIn = (sets) => (word: string) =>
  sets
    .filter(({ words }) => words.includes(word))
    .flatMap(({ words }) => words.filter((other) => other !== word));

const withLikeWords = (word: string) => [word, ...partnersIn(MEANING_GROUPS)(word)];

/** Every word that a child could defend for a clue. It makes no use of the topics. */
const DEFENSIBLE = {
  picture: ({ picture }) => [
    ...withLikeWords(picture),
    ...partnersIn(CONFUSABLE_PICTURES)(picture),
  ],
  opposite: ({ given }) =>
    withLikeWords(given).flatMap(partnersIn(OPPOSITES)).flatMap(withLikeWords),
  alike: ({ given }) => withLikeWords(given),
  meaning: (clue) =>
    withLikeWords(DEFINITIONS.find(({ meaning }) => meaning === clue.meaning).word),
  analogy: ({ first, second, third }) =>
    ANALOGIES.filter(
      ({ words }) => words[0] === first && words[1] === second && words[2] === third,
    ).flatMap(({ words }) => withLikeWords(words[3])),
};

const defensibleFor = (clue): string[] => DEFENSIBLE[clue.kind](clue);

export const vocabMatchExaminer: Examiner<VocabRound> = {
  solutions({ pairs, cards }) {
    let answers = [{}];
    for (const [slot, { clue }] of pairs.entries()) {
      const fitting = defensibleFor(clue);
      answers = answers.flatMap((answer) =>
        cards.flatMap((card, tile) =>
          fitting.includes(card) && !Object.values(answer).includes(tile)
            ? [{ ...answer, [`slot-${slot}`]: tile }]
            : [],
        ),
      );
    }
    return answers;
  },

  inspectPage(rounds, difficulty) {
    const { kinds, topGrade } = LEVELS[difficulty];
    assert.equal(rounds.length, kinds.length);
    assert.ok(allDifferent(rounds.flatMap(({ cards }) => cards)), 'A card repeats');
    for (const [index, { pairs, cards }] of rounds.entries()) {
      assert.equal(`${pairs.length} of ${cards.length}`, '4 of 5');
      assert.ok(
        cards.every((card) => gradeOf(card) <= topGrade),
        `Too hard: ${cards}`,
      );
      for (const { clue } of pairs) {
        assert.equal(clue.kind, kinds[index]);
        const defensible = defensibleFor(clue);
        const fitting = cards.filter((card) => defensible.includes(card));
        assert.equal(fitting.length, 1, `One clue fits ${fitting.join(' and ')}`);
      }
    }
  },

  inspectStep({ pairs, cards }, answer, step) {
    const wanted = pairs.map(({ word }) => word);
    const slot = inspectTileStep(cards, wanted, answer, step);
    assert.ok(step.nudge.focus.includes(`clue-${slot}`), 'The nudge lights the wrong clue');
  },

  randomMove: ({ pairs, cards }, answer, random) =>
    randomTileMove(answer, pairs.length, cards.length, random),

  effort: {
    measure: 'the grades of the cards in the harder round',
    of: (rounds) => Math.max(...rounds.map(({ cards }) => sum(cards.map(gradeOf)))),
  },

  rightOption: ({ pairs, cards }) => ({ index: cards.indexOf(pairs[0].word), outOf: cards.length }),
};
