import assert from 'node:assert/strict';

import { CATEGORIES } from '@/content/cast';
import { say } from '@/i18n';
import { range, sum } from '@/lib/lists';
import type { GridRound } from '@/puzzles/gridDeduction/round';
import { clueMessage } from '@/puzzles/gridDeduction/words';

import { namedIn, numbersOf, oncePerRound, perhapsTickOff, permutations } from '../clueReading';
import type { Examiner } from '../examination';

// A "deal" is one way to share the things out: the row of the animal that has each.
const DEALS = {};
for (const size of [3, 4]) {
  const orders = permutations(range(size));
  DEALS[size] = orders;
  DEALS[size * 2] = orders.flatMap((first) => orders.map((second) => [...first, ...second]));
}

const PROPERTY_WORDS = {
  fruit: /fruit/,
  instrument: /instrument/,
  headwear: /head/,
  wheels: /wheels/,
};

/** Turns a clue's English into a test of a deal. */
function understand({ animals, things }, words) {
  const rows = namedIn(words, animals).map((animal) => animals.indexOf(animal));
  const category = CATEGORIES.find(({ property }) => PROPERTY_WORDS[property].test(words));
  const meant =
    category?.having.filter((thing) => things.includes(thing)) ?? namedIn(words, things);
  const columns = meant.map((thing) => things.indexOf(thing));
  const denied = / (not|no|nothing) /.test(words);
  return words.startsWith('Whoever')
    ? (deal) => (deal[columns[0]] === deal[columns[1]]) !== denied
    : (deal) => columns.some((column) => rows.includes(deal[column])) !== denied;
}

const sentencesOf = oncePerRound(({ clues }) => clues.map((clue) => say(clueMessage(clue))));
const testsOf = oncePerRound((round) =>
  sentencesOf(round).map((words) => understand(round, words)),
);

const dealsPassing = (round, tests) =>
  tests.reduce((deals, test) => deals.filter(test), DEALS[round.things.length]);

const answersTo = oncePerRound((round) => dealsPassing(round, testsOf(round)));

const LEVELS = {
  1: { grids: ['3×3', '3×3'], needs: [], bars: / or | no |Whoever|thing| a / },
  2: { grids: ['4×4'], needs: [], bars: / or |Whoever|thing| a / },
  3: { grids: ['4×4'], needs: [/ or /, /thing| a /], bars: /Whoever/ },
  4: { grids: ['3×6'], needs: [/Whoever/], bars: /^\w+ has the \w+\.$/ },
  5: { grids: ['4×8'], needs: [/Whoever/], bars: /^\w+ has the \w+\.$/ },
};

export const gridDeductionExaminer: Examiner<GridRound> = {
  solutions: (round) =>
    answersTo(round).map((deal) =>
      Object.fromEntries(
        deal.map((row, column) => [`cell-${column * round.animals.length + row}`, 'yes']),
      ),
    ),

  isRight: (_round, solution, part, entry) =>
    part.startsWith('clue') || (solution[part] ?? 'no') === entry,

  inspectPage(rounds, difficulty) {
    const { grids, needs, bars } = LEVELS[difficulty];
    const shapes = rounds.map(({ animals, things }) => `${animals.length}×${things.length}`);
    assert.equal(shapes.join(), grids.join());
    for (const round of rounds) {
      const sentences = sentencesOf(round);
      const count = (pattern) => sentences.filter((words) => pattern.test(words)).length;
      assert.equal(round.pictured, difficulty === 1);
      assert.ok(sentences.length <= 7, 'Too many clues');
      assert.ok(needs.every(count) && !count(bars), `Wrong clues for the level: ${sentences}`);
      if (difficulty === 2) assert.ok(count(/ not? /) > sentences.length / 2, 'Too few "not"s');

      testsOf(round).forEach((test, clue, tests) => {
        const others = tests.filter((other) => other !== test);
        assert.ok(dealsPassing(round, others).length > 1, `Adds nothing: ${sentences[clue]}`);
      });
    }
  },

  inspectStep(round, answer, { nudge, worked, move }) {
    const { animals, things } = round;
    const size = animals.length;
    const has = (cell) => (deal) => deal[(cell - (cell % size)) / size] === cell % size;
    const [truth] = answersTo(round);
    const marksRight = numbersOf('cell', Object.keys(answer))
      .map((cell) => (deal) => has(cell)(deal) === (answer[`cell-${cell}`] === 'yes'))
      .filter((test) => test(truth));
    const lit = numbersOf('clue', nudge.focus).map((clue) => testsOf(round)[clue]);
    const possible = dealsPassing(round, [...lit, ...marksRight]);

    const changed = Object.keys(move).filter((part) => move[part] !== 'no');
    assert.equal(changed.length, 1, 'Not one move');
    assert.ok(nudge.focus.includes(changed[0]), 'The nudge looks elsewhere');
    const [cell] = numbersOf('cell', changed);
    const words = say(worked.message);
    const pair = (other) => [animals[other % size], things[Math.floor(other / size)]];
    const about = /leaves/.test(words) ? numbersOf('cell', Object.keys(move)) : [cell];
    const named = namedIn(words, [...animals, ...things]);
    assert.ok(
      about.flatMap(pair).every((picture) => named.includes(picture)),
      `Not why: ${words}`,
    );

    if (move[changed[0]] === 'yes') {
      assert.ok(possible.every(has(cell)), `A guess: ${words}`);
      assert.ok(numbersOf('cell', nudge.focus).length >= size, 'The nudge gives the answer away');
    } else if (answer[changed[0]] === 'yes') {
      assert.ok(!possible.some(has(cell)), `Does not follow: ${words}`);
    }
  },

  randomMove(round, answer, random) {
    const cell = random.int(0, round.animals.length * round.things.length - 1);
    const entry = random.pick(['yes', 'no', 'no', null]);
    return perhapsTickOff(round, answer, random) ?? { [`cell-${cell}`]: entry };
  },

  effort: {
    measure: 'boxes in the largest grid, and pictures that its clues speak of',
    of: (rounds) =>
      Math.max(
        ...rounds.map(
          ({ animals, things, clues }) =>
            animals.length * things.length +
            sum(clues.map((clue) => clue.animals.length + clue.things.length)),
        ),
      ),
  },
};
