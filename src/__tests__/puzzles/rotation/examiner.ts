import assert from 'node:assert/strict';

import { allDifferent, sum } from '@/lib/lists';
import type { RotationRound } from '@/puzzles/rotation/round';

import { choiceOf, randomChoice } from '../choiceMoves';
import type { Examiner } from '../examination';

const TABLE = {
  1: { squares: [4, 5], options: 3, mirrors: 0, nearMisses: 0 },
  2: { squares: [5], options: 4, mirrors: 0, nearMisses: 0 },
  3: { squares: [5], options: 4, mirrors: 1, nearMisses: 0 },
  4: { squares: [6], options: 4, mirrors: 1, nearMisses: 1 },
  5: { squares: [7], options: 6, mirrors: 1, nearMisses: 2 },
};

function pointsOf(rows) {
  const points = [];
  rows.forEach((row, y) => [...row].forEach((mark, x) => mark === '#' && points.push({ x, y })));
  return points;
}

const has = (points, x, y) => points.some((point) => point.x === x && point.y === y);
const spin = (points, quarters) =>
  quarters === 0 ? points : spin(points, quarters - 1).map(({ x, y }) => ({ x: -y, y: x }));
const flip = (points) => points.map(({ x, y }) => ({ x: -x, y }));

/** Slides one cut-out over another, and asks if all but `spare` of its squares can be covered. */
const slidesOnto = (points, target, spare = 0) =>
  points.length === target.length &&
  points.slice(0, spare + 1).some((from) =>
    target.some((to) => {
      const bare = points.filter(({ x, y }) => !has(target, x - from.x + to.x, y - from.y + to.y));
      return bare.length <= spare;
    }),
  );
const turnsOnto = (points, target, spare = 0) =>
  [0, 1, 2, 3].some((quarters) => slidesOnto(spin(points, quarters), target, spare));

function longestLine(points) {
  const run = (x, y, right, down) =>
    has(points, x, y) ? 1 + run(x + right, y + down, right, down) : 0;
  return Math.max(...points.flatMap(({ x, y }) => [run(x, y, 1, 0), run(x, y, 0, 1)]));
}

function isOnePiece(points) {
  const reached = new Set([points[0]]);
  for (const { x, y } of reached) {
    for (const point of points) {
      if ((point.x - x) ** 2 + (point.y - y) ** 2 === 1) reached.add(point);
    }
  }
  return reached.size === points.length;
}

const rightCards = ({ model, options }) =>
  options.flatMap((option, index) => (turnsOnto(pointsOf(model), pointsOf(option)) ? index : []));

export function inspectRound(round, difficulty) {
  const level = TABLE[difficulty];
  const model = pointsOf(round.model);
  const options = round.options.map(pointsOf);
  assert.equal(options.length, level.options);
  options.forEach((option, index) => {
    assert.ok(isOnePiece(option), 'A shape is in pieces');
    assert.ok(level.squares.includes(option.length), `${option.length} squares`);
    assert.ok(!slidesOnto(model, option), 'The answer looks unturned');
    assert.ok(!options.slice(0, index).some((other) => turnsOnto(other, option)), 'Twin options');
  });

  const wrong = options.filter((option) => !turnsOnto(model, option));
  const others = wrong.filter((option) => !turnsOnto(flip(model), option));
  assert.equal(wrong.length - others.length, level.mirrors, 'Wrong number of mirror images');
  const nearMisses = others.filter((option) => turnsOnto(model, option, 1));
  assert.ok(nearMisses.length >= level.nearMisses, 'Too few near misses');
  if (difficulty > 1) return;
  const isPlain = wrong.every((option) => longestLine(option) !== longestLine(model));
  assert.ok(isPlain, 'Not plainly different');
}

export const rotationExaminer: Examiner<RotationRound> = {
  solutions: (round) => rightCards(round).map(choiceOf),

  inspectPage(rounds, difficulty) {
    assert.equal(rounds.length, 5);
    assert.ok(allDifferent(rounds.map(({ colour }) => colour)), 'A colour repeats');
    const models = rounds.map(({ model }) => pointsOf(model));
    models.forEach((model, index) => {
      assert.ok(
        !models.slice(0, index).some((other) => turnsOnto(other, model)),
        'A model repeats',
      );
    });
    for (const round of rounds) inspectRound(round, difficulty);
  },

  inspectStep(round, answer, { nudge, worked }) {
    const model = pointsOf(round.model);
    const [right] = rightCards(round);
    const { count, line } = worked.message.values;
    assert.ok(slidesOnto(spin(model, count), pointsOf(round.options[right])), 'The wrong turn');
    assert.equal(line, longestLine(model));
    assert.equal(nudge.message.values.line, line);
    const turns = ['turn-1', 'turn-2', 'turn-3'];
    assert.equal(nudge.focus.join(), [...turns, ...Object.keys(answer)].join());
    assert.equal(worked.focus.join(), [...turns.slice(0, count), `card-${right}`].join());

    const picked = round.options.find((_option, index) => `card-${index}` in answer);
    const claims = {
      open: () => !picked,
      flipped: () => turnsOnto(flip(model), pointsOf(picked)),
      otherLine: () => longestLine(pointsOf(picked)) !== line,
      otherShape: () => !claims.flipped() && !claims.otherLine(),
    };
    for (const { message } of [nudge, worked]) {
      assert.ok(claims[message.key.split('.')[1]](), `${message.key} is untrue`);
    }
  },

  randomMove: (round, answer, random) => randomChoice(round.options.length, answer, random),

  effort: {
    measure: 'squares to compare, twice over for a mirror image',
    of: (rounds) =>
      sum(
        rounds.flatMap(({ model, options }) =>
          options.map(pointsOf).map((option) => {
            const isMirror =
              turnsOnto(flip(pointsOf(model)), option) && !turnsOnto(pointsOf(model), option);
            return option.length * (isMirror ? 2 : 1);
          }),
        ),
      ),
  },

  rightOption: (round) => ({ index: rightCards(round)[0], outOf: round.options.length }),
};
