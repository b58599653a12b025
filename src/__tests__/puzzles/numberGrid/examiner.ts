import assert from 'node:assert/strict';

import { say } from '@/i18n';
import { allDifferent, range, sum } from '@/lib/lists';
import type { GridRound } from '@/puzzles/numberGrid/round';

import type { Examiner } from '../examination';

const TABLE = {
  1: { rounds: 3, size: 2, gaps: 2, most: 10 },
  2: { rounds: 1, size: 3, gaps: 4, most: 20 },
  3: { rounds: 1, size: 3, gaps: 5, most: 100 },
  4: { rounds: 1, size: 4, gaps: 7, most: 100 },
  5: { rounds: 1, size: 3, gaps: 7, most: 24 },
};

const cellOf = (part) => Number(part.replace('cell-', ''));
const numbersIn = (words) => words.match(/\d+/g).map(Number);

/** The grid as printed: null in each gap, and a total for each line. */
function printed({ size, numbers, gaps }: GridRound) {
  const cells = range(size * size);
  const lines = range(size).flatMap((index) => [
    { name: `row-${index}`, cells: cells.filter((cell) => Math.floor(cell / size) === index) },
    { name: `column-${index}`, cells: cells.filter((cell) => cell % size === index) },
  ]);
  return {
    grid: numbers.map((number, cell) => (gaps.includes(cell) ? null : number)),
    lines: lines.map((line) => ({ ...line, total: sum(line.cells.map((cell) => numbers[cell])) })),
  };
}

/** Every way to fill the gaps of these lines, by trying each number from 0 up in each. */
function fillings(grid, lines, eachOnce) {
  const gapsIn = (line) => line.cells.filter((cell) => grid[cell] === null);
  const short = (line) => line.total - sum(line.cells.map((cell) => grid[cell] ?? 0));
  const [line] = lines
    .filter((each) => gapsIn(each).length > 0)
    .sort((one, other) => gapsIn(one).length - gapsIn(other).length);
  if (!line) return lines.every((each) => short(each) === 0) ? [grid] : [];

  const [cell] = gapsIn(line);
  const limits = lines
    .filter((each) => each.cells.includes(cell))
    .map((each) => ({ room: short(each), isLast: gapsIn(each).length === 1 }));
  return range(eachOnce ? 10 : 101)
    .filter((number) => !eachOnce || (number > 0 && !grid.includes(number)))
    .filter((number) =>
      limits.every(({ room, isLast }) => (isLast ? number === room : number <= room)),
    )
    .flatMap((number) => fillings(grid.with(cell, number), lines, eachOnce));
}

function inspectRubbingOut(round, answer, step, lit) {
  const [part] = Object.keys(step.move);
  const onBoard = printed(round).grid.map((given, cell) => given ?? answer[`cell-${cell}`] ?? null);
  const words = say(step.worked.message);
  assert.equal(numbersIn(words)[0], answer[part], words);
  if (words.includes('just once')) {
    assert.ok(
      round.eachOnce && onBoard.filter((number) => number === answer[part]).length > 1,
      words,
    );
  } else if (words.includes('did not make')) {
    assert.equal(numbersIn(words)[1], lit[0].total, words);
    assert.equal(fillings(onBoard, lit, false).length, 0, words);
  }
}

export const numberGridExaminer: Examiner<GridRound> = {
  solutions(round) {
    const { grid, lines } = printed(round);
    return fillings(grid, lines, round.eachOnce).map((filled) =>
      Object.fromEntries(round.gaps.map((cell) => [`cell-${cell}`, filled[cell]])),
    );
  },

  inspectPage(rounds, difficulty) {
    const level = TABLE[difficulty];
    assert.equal(rounds.length, level.rounds, 'Wrong number of rounds');
    for (const round of rounds) {
      assert.equal(round.size, level.size, 'Wrong size');
      assert.equal(round.gaps.length, level.gaps, 'Wrong number of gaps');
      assert.equal(round.eachOnce, difficulty === 5, 'Wrong rule');
      assert.ok(!round.eachOnce || allDifferent(round.numbers), 'A digit is used twice');
      assert.ok(
        printed(round).lines.every(({ total }) => total <= level.most),
        'A total is too big',
      );
    }
  },

  inspectStep(round, answer, step) {
    const [[part, entry], ...others] = Object.entries(step.move);
    assert.equal(others.length, 0, 'More than one move');
    const { grid, lines } = printed(round);
    const lit = step.nudge.focus.flatMap((name) => lines.filter((line) => line.name === name));
    if (entry === null) return inspectRubbingOut(round, answer, step, lit);

    const cell = cellOf(part);
    const trusted = grid.map((given, place) => {
      const typed = answer[`cell-${place}`];
      return given ?? (typed === round.numbers[place] ? typed : null);
    });
    const possible = new Set(fillings(trusted, lit, round.eachOnce).map((filled) => filled[cell]));
    assert.equal([...possible].join(), String(entry), 'The lit lines do not force the move');

    const words = say(step.worked.message);
    const said = numbersIn(words);
    const [line, crossing] = lit;
    if (crossing) {
      const pair = fillings(trusted, [line], true).map((filled) => filled[cell]);
      const partner = pair.find((digit) => digit !== entry);
      assert.equal(said.join(), [...pair.sort(), partner, crossing.total, entry].join(), words);
      assert.match(words, new RegExp(`this ${line.name.split('-')[0]}`));
    } else {
      const known = line.cells.filter((other) => other !== cell).map((other) => trusted[other]);
      const soFar = known.length > 1 ? [sum(known)] : [];
      assert.equal(said.join(), [...known, ...soFar, entry, line.total, entry].join(), words);
    }
  },

  randomMove(round, answer, random) {
    const cell = random.pick(round.gaps);
    const part = `cell-${cell}`;
    const entries = [round.numbers[cell], random.int(0, 9), random.int(0, round.largest)];
    return { [part]: random.pick(part in answer ? [...entries, null] : entries) };
  },

  effort: {
    measure: 'digits to add and pairs to try',
    of: (rounds) =>
      sum(
        rounds.map((round) => {
          const { grid, lines } = printed(round);
          let effort = 0;
          while (grid.includes(null)) {
            const gapsIn = ({ cells }) => cells.filter((cell) => grid[cell] === null);
            const easy = lines.find((line) => gapsIn(line).length === 1);
            const line = easy ?? lines.find((each) => gapsIn(each).length === 2);
            const unused = grid.filter((number) => number === null).length;
            const digits = [...line.cells.map((cell) => grid[cell]), line.total].join('').length;
            effort += easy ? digits : unused * (unused - 1);
            const [cell] = gapsIn(line);
            grid[cell] = round.numbers[cell];
          }
          return effort;
        }),
      ),
  },
};
