import assert from 'node:assert/strict';

import { pictureName } from '@/content/pictures';
import { allDifferent, range, sum } from '@/lib/lists';
import type { PatternRound } from '@/puzzles/patternMatch/round';

import { choiceOf, randomChoice } from '../choiceMoves';
import type { Examiner } from '../examination';

// prettier-ignore
const ROWS = [[0, 1, 2], [3, 4, 5], [6, 7, 8]];
// prettier-ignore
const COLUMNS = [[0, 3, 6], [1, 4, 7], [2, 5, 8]];

const allSame = (items) => items.every((item) => item === items[0]);
const each = (lines, test) => (values) =>
  lines.every((line) =>
    test(
      line.map((slot) => values[slot]),
      values,
    ),
  );
const runsAlong = (track) => (values) => track.includes(values.join(' '));
const hasPeriod = (values, period) =>
  values.slice(period).every((value, slot) => value === values[slot]);
const holdsEveryValue = (line, values) =>
  allDifferent(line) && values.every((value) => line.includes(value));
const addsUp = ([first, second, last]) => first + second === last;
const climbs = ([first, second, last]) => second - first === last - second;

// Every simple rule that a child might see, which is more than the app ever sets.
const LINE_RULES = {
  alternates: (values) => hasPeriod(values, 2),
  repeats: (values) =>
    [3, 4, 5].some((period) => period * 2 <= values.length && hasPeriod(values, period)),
  mirrors: (values) => values.join() === [...values].reverse().join(),
  grows: runsAlong('1 2 3 4 5 6'),
  shrinks: runsAlong('6 5 4 3 2 1'),
  turns: runsAlong(`${'up right down left '.repeat(3)}| ${'up left down right '.repeat(3)}`),
};
const GRID_RULES = {
  rows: each(ROWS, allSame),
  columns: each(COLUMNS, allSame),
  once: each(ROWS, holdsEveryValue),
  onceDown: each(COLUMNS, holdsEveryValue),
  adds: each(ROWS, addsUp),
  addsDown: each(COLUMNS, addsUp),
  takesAway: each(ROWS, ([first, second, last]) => first - second === last),
  climbs: each(ROWS, climbs),
  climbsDown: each(COLUMNS, climbs),
};

const rulesFor = ({ shows }) => (shows === 'grid' ? GRID_RULES : LINE_RULES);
const featuresOf = (piece) => (typeof piece === 'string' ? { picture: piece } : piece);
const valuesWith = (option, { slots }, name) =>
  slots.map((slot) => featuresOf(slot ?? option)[name]);

function fitting(round) {
  const rules = Object.values(rulesFor(round));
  const fits = (option) =>
    Object.keys(featuresOf(option)).every((name) => {
      const values = valuesWith(option, round, name);
      return allSame(values) || rules.some((holds) => holds(values));
    });
  return range(round.options.length).filter((index) => fits(round.options[index]));
}

function varyingIn(pieces) {
  const shown = pieces.filter(Boolean).map(featuresOf);
  return Object.keys(shown[0]).filter((name) => !allSame(shown.map((piece) => piece[name])));
}

/** The pictures of a repeating round, up to where they start again. */
function unitOf(round) {
  const pictures = valuesWith(round.options[fitting(round)[0]], round, 'picture');
  return pictures.slice(
    0,
    [2, 3, 4].find((period) => hasPeriod(pictures, period)),
  );
}

function inspectOptions({ options }, difficulty) {
  assert.equal(options.length, difficulty === 1 ? 3 : 4, 'The wrong number of options');
  assert.ok(allDifferent(options.map((option) => JSON.stringify(option))), 'Twin options');
  const distances = options.map((option) =>
    options
      .map((other) => varyingIn([option, other]).length)
      .sort()
      .join(),
  );
  assert.ok(allSame(distances), 'One option stands out from the others');
}

export const patternMatchExaminer: Examiner<PatternRound> = {
  solutions: (round) => fitting(round).map(choiceOf),

  inspectPage(rounds, difficulty) {
    assert.equal(rounds.length, 5, 'Not five rounds');
    for (const round of rounds) {
      const { shows, slots } = round;
      assert.equal(shows, ['repeat', 'repeat', 'line', 'grid', 'grid'][difficulty - 1]);
      inspectOptions(round, difficulty);
      if (shows === 'repeat') {
        assert.equal(slots.at(-1) === null, difficulty === 1, 'The gap is in the wrong place');
        assert.ok(slots.length > 2 * unitOf(round).length, 'Fewer than two full repeats');
      } else {
        assert.equal(
          varyingIn(slots).length,
          difficulty === 5 ? 3 : 2,
          'The wrong number of rules',
        );
      }
    }
  },

  inspectStep(round, answer, { nudge, worked }) {
    const right = round.options[fitting(round)[0]];
    const chosen = round.options.find((_, index) => `card-${index}` in answer);
    const lit = nudge.focus
      .filter((part) => part.startsWith('slot-'))
      .map((part) => round.slots[part.slice(5)]);
    assert.ok(lit.length >= 2 && lit.every(Boolean), 'A nudge must light filled slots');
    assert.ok(!nudge.focus.some((part) => part.startsWith('card-')), 'A nudge points at a card');

    const asked = nudge.message.values;
    const said = worked.message.values;
    if (round.shows === 'repeat') {
      assert.equal(lit.join(), unitOf(round).join());
      assert.equal(asked.chant, lit.map(pictureName).join(', '));
      assert.equal(asked.chosen, chosen && pictureName(chosen));
      assert.equal(said.right, pictureName(right));
      return;
    }

    function holds(way, trait, option) {
      const [name, value] = trait.split('.');
      assert.equal(String(option[name]), value, 'A hint misdescribes a card');
      return rulesFor(round)[way](valuesWith(option, round, name));
    }
    varyingIn(round.slots).forEach((_, index) =>
      assert.ok(holds(said[`way${index + 1}`], said[`trait${index + 1}`], right), 'A false reason'),
    );
    if (chosen) assert.ok(!holds(asked.way, asked.trait, chosen), 'Blames a rule that holds');
    else
      assert.ok(
        lit
          .map(({ count }) => count)
          .join(', ')
          .startsWith(asked.counts),
        'Miscounts',
      );
  },

  randomMove: ({ options }, answer, random) => randomChoice(options.length, answer, random),
  effort: {
    measure: 'slots times the features that change',
    of: (rounds) => sum(rounds.map(({ slots }) => slots.length * varyingIn(slots).length)),
  },
  rightOption: (round) => ({ index: fitting(round)[0], outOf: round.options.length }),
};
