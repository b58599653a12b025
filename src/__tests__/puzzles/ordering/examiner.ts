import assert from 'node:assert/strict';

import { say } from '@/i18n';
import { range, sum } from '@/lib/lists';
import type { OrderingRound } from '@/puzzles/ordering/round';
import { clueMessage } from '@/puzzles/ordering/words';

import { namedIn, numbersOf, oncePerRound, perhapsTickOff, permutations } from '../clueReading';
import type { Examiner } from '../examination';
import { randomTileMove } from '../tileMoves';

/** By size, every line of tiles, written from the front: "201". */
const LINES = range(7).map((size) => permutations(range(size)).map((line) => line.join('')));

/** What each wording asks of a line, with A, B and C for the animals in the order named. */
const READINGS = {
  'A is first.': '^A',
  'A is last.': 'A$',
  'A is right in the middle.': '^(.A.|..A..)$',
  'A is first or last.': '^A|A$',
  'A is one of the first two.': '^.?A',
  'A is one of the last two.': 'A.?$',
  'A is not first.': '.A',
  'A is not last.': 'A.',
  'A is not first and not last.': '.A.',
  'A is just before B.': 'AB',
  'A is somewhere before B.': 'A.*B',
  'A is next to B.': 'AB|BA',
  'A is not next to B.': 'A.+B|B.+A',
  'A is somewhere between B and C.': 'B.*A.*C|C.*A.*B',
  'A and B have exactly one animal between them.': 'A.B|B.A',
  'A and B have exactly two animals between them.': 'A..B|B..A',
  'A and B have exactly three animals between them.': 'A...B|B...A',
};

const readClues = oncePerRound(({ animals, clues }) =>
  clues.map((clue) => {
    const words = say(clueMessage(clue));
    const letters = [...'ABC'];
    const reading = READINGS[words.replace(/[A-Z]\w+/g, () => letters.shift())];
    assert.ok(reading, `Open to more than one reading: ${words}`);
    const named = namedIn(words, animals);
    const tileFor = (letter) => animals.indexOf(named['ABC'.indexOf(letter)]);
    return { words, pattern: new RegExp(reading.replace(/[ABC]/g, tileFor)) };
  }),
);

const fitting = (lines, clues) =>
  clues.reduce((left, { pattern }) => left.filter((line) => pattern.test(line)), lines);

const answersTo = oncePerRound((round) => fitting(LINES[round.animals.length], readClues(round)));

const LEVELS = {
  1: { sizes: [3, 3, 3], needs: [], bars: /somewhere|next|between| or |two/ },
  2: { sizes: [4, 4], needs: [], bars: /next|between/ },
  3: { sizes: [5], needs: [/is next to/], bars: /between|not/ },
  4: { sizes: [5], needs: [/somewhere between/, /not/], bars: /exactly/ },
  5: { sizes: [6], needs: [/exactly/], bars: /is (first|last)\./ },
};

export const orderingExaminer: Examiner<OrderingRound> = {
  solutions: (round) =>
    answersTo(round).map((line) =>
      Object.fromEntries([...line].map((tile, slot) => [`slot-${slot}`, Number(tile)])),
    ),

  isRight: (_round, solution, part, entry) => part.startsWith('clue') || solution[part] === entry,

  inspectPage(rounds, difficulty) {
    const { sizes, needs, bars } = LEVELS[difficulty];
    assert.equal(rounds.map(({ animals }) => animals.length).join(), sizes.join());
    for (const round of rounds) {
      const text = readClues(round)
        .map(({ words }) => words)
        .join(' ');
      assert.equal(round.pictured, difficulty === 1);
      assert.ok(needs.every((need) => need.test(text)) && !bars.test(text), `Wrong level: ${text}`);
      assert.notEqual(answersTo(round)[0], range(sizes[0]).join(''), 'Lined up already');
    }
  },

  inspectStep(round, answer, { nudge, worked, move }) {
    const [truth] = answersTo(round);
    const settled = range(truth.length).filter(
      (slot) => `${answer[`slot-${slot}`]}` === truth[slot],
    );
    const open = LINES[truth.length].filter((line) =>
      settled.every((slot) => line[slot] === truth[slot]),
    );
    const lit = numbersOf('clue', nudge.focus).map((clue) => readClues(round)[clue]);

    assert.equal(Object.keys(move).length, 1, 'Not one move');
    const [[part, placed]] = Object.entries(move);
    const place = numbersOf('slot', [part])[0] + 1;
    const tile = placed ?? answer[part];
    const placesBy = (clues) =>
      [...new Set(fitting(open, clues).map((line) => line.indexOf(tile) + 1))].sort();
    const words = say(worked.message);
    assert.ok(namedIn(words, round.animals).includes(round.animals[tile]), `Not why: ${words}`);
    assert.ok(nudge.focus.includes(part), 'The nudge looks elsewhere');

    if (placed !== null) {
      assert.ok(lit.length <= 2, 'A step needs notes');
      assert.equal(placesBy(lit).join(), `${place}`, `A guess: ${words}`);
      assert.ok(words.includes(`place ${place}`), `Not where: ${words}`);
      assert.ok(!lit.length || numbersOf('slot', nudge.focus).length > 1, 'The nudge tells all');
      const [, clue, options] = words.match(/^Clue (\d) puts \w+ in place (\d or \d)/) ?? [];
      if (clue) assert.equal(placesBy([readClues(round)[clue - 1]]).join(' or '), options);
    } else if (words.includes('did not fit')) {
      const pattern = new RegExp(
        range(truth.length)
          .map((slot) => answer[`slot-${slot}`] ?? '.')
          .join(''),
      );
      assert.equal(placesBy([...lit, { pattern }]).length, 0, `Untrue: ${words}`);
    } else {
      assert.ok(!placesBy(lit).includes(place), `Does not follow: ${words}`);
    }
  },

  randomMove: (round, answer, random) =>
    perhapsTickOff(round, answer, random) ??
    randomTileMove(answer, round.animals.length, round.animals.length, random),

  effort: {
    measure: 'animals named in the clues of the longest round',
    of: (rounds) =>
      Math.max(...rounds.map(({ clues }) => sum(clues.map(({ animals }) => animals.length)))),
  },
};
