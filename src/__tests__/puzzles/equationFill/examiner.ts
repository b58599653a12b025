import assert from 'node:assert/strict';

import { say } from '@/i18n';
import { allDifferent, range, sum } from '@/lib/lists';
import { linesOf } from '@/puzzles/equationFill/lines';
import type { EquationRound } from '@/puzzles/equationFill/round';

import type { Examiner } from '../examination';

const TABLE = {
  1: { lines: 4, most: 10, signs: '+−' },
  2: { lines: 5, most: 20, signs: '+−' },
  3: { lines: 5, most: 100, signs: '+−×' },
  4: { lines: 5, most: 100, signs: '+−×÷' },
  5: { lines: 5, most: 144, signs: '+−×÷' },
};

const OPERATIONS = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '÷': (left, right) => left / right,
};
const NUMBERS = range(160);

const isBlank = (token) => typeof token === 'string' && token.length > 1;
const blanksIn = (lines) => [...new Set(lines.flat().filter(isBlank))];

/** The lines as the board draws them, with each gap reduced to its name. */
export const printed = (round) =>
  linesOf(round).map(({ tokens }) => tokens.map((token) => token.part ?? token));

/** A gap straight after a number can only be a sign. */
const takesSign = (lines, blank) =>
  lines.some((line) => typeof line[line.indexOf(blank) - 1] === 'number');

/** Brackets first, then left to right. Each operation is noted in `met`. */
function valueOf(tokens, met) {
  const [open, close] = [tokens.indexOf('('), tokens.indexOf(')')];
  if (open >= 0) {
    const inside = valueOf(tokens.slice(open + 1, close), met);
    return valueOf([...tokens.slice(0, open), inside, ...tokens.slice(close + 1)], met);
  }
  let value = tokens[0];
  for (let place = 1; place < tokens.length; place += 2) {
    const result = OPERATIONS[tokens[place]](value, tokens[place + 1]);
    met?.push({ left: value, sign: tokens[place], right: tokens[place + 1], result });
    value = result;
  }
  return value;
}

function isTrue(line, answer, met?) {
  const tokens = line.map((token) => (isBlank(token) ? answer[token] : token));
  const equals = tokens.indexOf('=');
  return valueOf(tokens.slice(0, equals), met) === valueOf(tokens.slice(equals + 1), met);
}

/** Tries every pair in a line such as apple + pear = 9. It is long work, so it is kept lean. */
function pairsFor([left, sign, right, , result]) {
  const pairs = [];
  const operate = OPERATIONS[sign];
  for (let one = 0; one < NUMBERS.length; one++) {
    for (let other = 0; other < NUMBERS.length; other++) {
      if (operate(one, other) === result) pairs.push({ [left]: one, [right]: other });
    }
  }
  return pairs;
}

/** Every number from 0, and every sign whether it is on the pad or not, is tried in every gap. */
export function answersTo(lines, from = {}) {
  return lines.reduce(
    (answers, line) =>
      answers.flatMap((answer) => {
        const [blank, second] = blanksIn([line]).filter((each) => !(each in answer));
        if (!blank) return isTrue(line, answer) ? [answer] : [];
        if (second) return pairsFor(line).map((pair) => ({ ...answer, ...pair }));
        const trial = { ...answer };
        return (takesSign([line], blank) ? Object.keys(OPERATIONS) : NUMBERS)
          .filter((entry) => {
            trial[blank] = entry;
            return isTrue(line, trial);
          })
          .map((entry) => ({ ...answer, [blank]: entry }));
      }),
    [from],
  );
}

function operationsIn(round) {
  const met = [];
  for (const { tokens } of linesOf(round)) {
    isTrue(
      tokens.map((token) => token.right ?? token),
      {},
      met,
    );
  }
  return met;
}

function inspectOperation({ left, sign, right, result }, difficulty) {
  const { most, signs } = TABLE[difficulty];
  const words = `${left} ${sign} ${right} = ${result}`;
  assert.ok(signs.includes(sign), `Sign not taught yet: ${words}`);
  for (const number of [left, right, result]) {
    assert.ok(Number.isInteger(number) && number > 0 && number <= most, `Out of range: ${words}`);
  }
  if ('+−'.includes(sign)) return;
  const factors = [sign === '×' ? left : result, right];
  assert.ok(Math.max(...factors) <= (difficulty === 5 ? 12 : 10), `Beyond the tables: ${words}`);
  assert.ok(
    difficulty > 3 || factors.some((factor) => [2, 5, 10].includes(factor)),
    `Beyond the tables: ${words}`,
  );
}

export const equationFillExaminer: Examiner<EquationRound> = {
  solutions: (round) => answersTo(printed(round)),

  inspectPage([round, ...others], difficulty) {
    const lines = printed(round);
    const written = lines.map((line) =>
      line.map((token) => (isBlank(token) ? '?' : token)).join(''),
    );
    assert.equal(others.length, 0, 'More than one round');
    assert.equal(lines.length, TABLE[difficulty].lines, 'Wrong number of sums');
    assert.ok(allDifferent(written), 'A sum repeats');
    for (const operation of operationsIn(round)) inspectOperation(operation, difficulty);

    for (const side of written.flatMap((line) => line.replace(/\(.*\)/, '0').split('='))) {
      const signs = side.replace(/[\d?]/g, '');
      assert.ok(signs.length < 2 || ['++', '+−'].includes(signs), `Needs brackets: ${side}`);
    }

    const blanks = blanksIn(lines);
    const missingSign = blanks.some((blank) => takesSign(lines, blank));
    const linked = blanks.filter((blank) => !blank.startsWith('gap-'));
    if (difficulty <= 2) assert.equal(missingSign, difficulty === 2, 'Missing signs');
    assert.equal(
      lines.some((line) => line.length > 5),
      difficulty >= 4,
      'Two steps',
    );
    assert.equal(written.join().includes('('), difficulty === 5, 'Brackets');
    assert.equal(linked.length, difficulty === 5 ? 2 : 0, 'Pictures');
  },

  inspectStep(round, answer, step) {
    const [[part, entry], ...others] = Object.entries(step.move);
    assert.equal(others.length, 0, 'More than one move');
    const lit = printed(round).filter((_, index) =>
      step.nudge.focus.includes(linesOf(round)[index].part),
    );
    // One lit line may lean on a picture that the child has already found.
    const leantOn = lit.length === 1 ? blanksIn(lit).filter((blank) => blank !== part) : [];
    const known = Object.fromEntries(leantOn.map((blank) => [blank, answer[blank]]));
    const possible = answersTo(lit, known).map((each) => each[part]);
    assert.equal(possible.join(), String(entry), 'The lit lines do not force the move');

    const [nudge, worked] = [say(step.nudge.message), say(step.worked.message)];
    assert.ok(worked.includes(String(entry)), `No answer in: ${worked}`);
    const claims = `${nudge} ${worked}`.matchAll(/(\d+)\s([+−×÷])\s(\d+)\s(?:=|makes)\s(\d+)/g);
    for (const [claim, left, sign, right, result] of claims) {
      assert.equal(OPERATIONS[sign](Number(left), Number(right)), Number(result), claim);
    }
    if (part in answer) assert.ok(nudge.includes(String(answer[part])), `No mistake in: ${nudge}`);
    if (nudge.includes('too big')) assert.ok(answer[part] > entry, nudge);
    if (nudge.includes('too small')) assert.ok(answer[part] < entry, nudge);
  },

  randomMove(round, answer, random) {
    const lines = printed(round);
    const blank = random.pick(blanksIn(lines));
    const entries = takesSign(lines, blank)
      ? round.signs
      : [random.int(0, 12), random.int(0, 12), random.int(0, round.largest)];
    return { [blank]: random.pick(blank in answer ? [...entries, null] : entries) };
  },

  effort: {
    measure: 'digits worked with, twice over for × and ÷',
    of: ([round]) =>
      sum(
        operationsIn(round).map(
          ({ left, sign, right, result }) =>
            `${left}${right}${result}`.length * ('+−'.includes(sign) ? 1 : 2),
        ),
      ),
  },
};
