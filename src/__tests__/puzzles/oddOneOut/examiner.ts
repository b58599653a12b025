import assert from 'node:assert/strict';

import { KINDS, LIKENESSES } from '@/content/kinds';
import { pictureName } from '@/content/pictures';
import { allDifferent, range, sum } from '@/lib/lists';
import type { OddRound } from '@/puzzles/oddOneOut/round';

import { choiceOf, randomChoice } from '../choiceMoves';
import type { Examiner } from '../examination';

const CARDS = { 1: 4, 2: 5, 3: 6, 4: 8, 5: 9 };

const kindOf = (picture) => KINDS.find(({ pictures }) => pictures.includes(picture));
const without = (cards, index) => cards.filter((_, other) => other !== index);
const varyingIn = (cards) =>
  Object.keys(cards[0]).filter((name) => cards.some((card) => card[name] !== cards[0][name]));

/** Each picture that some kind, family or likeness leaves out while it holds all the rest. */
function oddPictures(cards) {
  const groups = [
    ...KINDS.map(({ pictures, nearMisses = [] }) => [...pictures, ...nearMisses]),
    ...cards.map((card) => cards.filter((other) => kindOf(other).family === kindOf(card).family)),
    ...Object.values(LIKENESSES),
  ];
  const leftOut = groups.map((group) => cards.filter((card) => !group.includes(card)).join());
  return range(cards.length).filter((index) => leftOut.includes(cards[index]));
}

/** Each figure that is alone in a feature, or has no twin where others have. */
function oddFigures(cards) {
  const looks = cards.map((card) => Object.values(card).join());
  return range(cards.length).filter((index) => {
    const isAlone = (name) =>
      without(cards, index).every((card) => card[name] !== cards[index][name]);
    const lacksTwin = !allDifferent(looks) && !without(looks, index).includes(looks[index]);
    return lacksTwin || Object.keys(cards[index]).some(isAlone);
  });
}

const oddCards = ({ shows, cards }) =>
  shows === 'pictures' ? oddPictures(cards) : oddFigures(cards);

export const oddOneOutExaminer: Examiner<OddRound> = {
  solutions: (round) => oddCards(round).map(choiceOf),

  inspectPage(rounds, difficulty) {
    assert.equal(rounds.length, 5, 'Not five rounds');
    for (const round of rounds) {
      const { cards, shows } = round;
      assert.equal(cards.length, CARDS[difficulty], 'The wrong number of cards');
      assert.equal(shows, difficulty <= 2 ? 'pictures' : 'figures');
      if (shows === 'pictures') {
        assert.ok(allDifferent(cards), 'A picture is there twice');
        const arguable = cards.flatMap((card) => kindOf(card).nearMisses ?? []);
        const stranger = cards[round.odd];
        assert.ok(!arguable.includes(stranger), 'The odd picture could pass for one of the rest');
        const families = new Set(cards.map((card) => kindOf(card).family));
        assert.equal(families.size, difficulty === 1 ? 2 : 1, 'The kinds are too near or too far');
      } else {
        const noise = varyingIn(without(cards, oddCards(round)[0]));
        assert.equal(noise.length, difficulty - 2, 'The wrong amount of noise');
      }
    }
  },

  inspectStep(round, answer, { nudge, worked }) {
    const { cards } = round;
    const [odd] = oddCards(round);
    const lit = range(cards.length).filter((index) => nudge.focus.includes(`card-${index}`));
    assert.ok(lit.length === 2 && !lit.includes(odd), 'A nudge must light two that belong');
    for (const part of Object.keys(answer))
      assert.ok(nudge.focus.includes(part), 'Skips a mistake');

    const said = worked.message.values;
    if (round.shows === 'pictures') {
      const { first, second } = nudge.message.values;
      const names = lit.map((index) => pictureName(cards[index]));
      assert.equal([first, second].sort().join(), names.sort().join());
      assert.equal(said.odd, pictureName(cards[odd]));
      for (const card of without(cards, odd)) assert.equal(said.kind, kindOf(card).id);
    } else {
      const [feature] = said.odd.split('.');
      assert.ok(nudge.focus.includes(`feature-${feature}`), 'Picks out the wrong feature');
      cards.forEach((card, index) =>
        assert.equal(index === odd ? said.odd : said.usual, `${feature}.${card[feature]}`),
      );
    }
  },

  randomMove: ({ cards }, answer, random) => randomChoice(cards.length, answer, random),
  effort: {
    measure: 'cards times the ways in which they differ',
    of: (rounds) =>
      sum(
        rounds.map(
          ({ shows, cards }) => cards.length * (shows === 'pictures' ? 1 : varyingIn(cards).length),
        ),
      ),
  },
  rightOption: ({ odd, cards }) => ({ index: odd, outOf: cards.length }),
};
