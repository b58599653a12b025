import assert from 'node:assert/strict';

import { BLOCKED_WORDS } from '@/content/words/blockList';
import { gradeOf } from '@/content/words/words';
import { range, sum } from '@/lib/lists';
import type { WordSearchRound } from '@/puzzles/wordSearch/round';

import type { Examiner } from '../examination';

const BLOCKED = new Set(BLOCKED_WORDS);
const WAYS = ['across', 'down', 'diagonal', 'backwards'];
const DIRECTIONS_TO_TRY = { across: 1, down: 2, diagonal: 4, backwards: 8 };
const TABLE = {
  1: { size: 5, words: 3, ways: 1, decoys: 0 },
  2: { size: 6, words: 4, ways: 2, decoys: 0 },
  3: { size: 7, words: 5, ways: 3, decoys: 0 },
  4: { size: 7, words: 6, ways: 3, decoys: 2 },
  5: { size: 8, words: 7, ways: 4, decoys: 2 },
};

function wayOf(right, down) {
  if (right < 0 || (right === 0 && down < 0)) return 'backwards';
  if (down === 0) return 'across';
  return right === 0 ? 'down' : 'diagonal';
}

/** Remembers its last result, as one page is asked about many times in a row. */
function remembering(work) {
  let last;
  return (input) => {
    if (last?.input !== input) last = { input, output: work(input) };
    return last.output;
  };
}

const strokesOn = remembering((size) =>
  range(size ** 4).flatMap((pair) => {
    const [from, to] = [Math.floor(pair / size ** 2), pair % size ** 2];
    const right = (to % size) - (from % size);
    const down = Math.floor(to / size) - Math.floor(from / size);
    if (from === to || (right && down && Math.abs(right) !== Math.abs(down))) return [];
    const steps = Math.abs(right || down);
    const cells = range(steps + 1).map((step) => from + (step * (to - from)) / steps);
    const part = `line-${Math.min(from, to)}-${Math.max(from, to)}`;
    return { cells, part, way: wayOf(right, down) };
  }),
);

/** What is spelt between every two cells that lie in a straight line. */
const runsIn = remembering(({ rows }) => {
  const letters = rows.join('');
  return strokesOn(rows.length).map(({ cells, part, way }) => {
    return { cells, part, way, text: cells.map((cell) => letters[cell]).join('') };
  });
});

const wordsOf = (round) => round.list.map(({ word }) => word);
const spelling = (round, word) => runsIn(round).filter(({ text }) => text === word);
const cellsWith = ({ rows }, letter) =>
  [...rows.join('')].flatMap((shown, cell) => (shown === letter ? `cell-${cell}` : []));
const differences = (text, word) => range(word.length).filter((at) => text[at] !== word[at]);
const isNearMiss = (text, word) =>
  text.length === word.length && differences(text, word).length === 1;
const singular = (word) => word.replace(/ies$/, 'y').replace(/ves$/, 'f').replace(/s$/, '');

function inspectList(round, difficulty) {
  for (const { word, picture } of round.list) {
    const backwards = [...word].reverse().join('');
    assert.notEqual(word, backwards, 'A palindrome');
    for (const other of wordsOf(round).filter((listed) => listed !== word)) {
      assert.ok(!other.includes(word) && !other.includes(backwards), `${word} is in ${other}`);
      assert.notEqual(singular(word), other, 'A word and its plural');
    }
    assert.ok(gradeOf(word) <= difficulty, `${word} is too hard`);
    assert.equal(picture, difficulty <= 2 ? word : undefined);
  }
}

function inspectMend(round, part, { nudge, worked }) {
  const texts = runsIn(round).flatMap((run) => (run.part === part ? run.text : []));
  assert.ok(nudge.focus.includes(part), 'The wrong line is not lit');
  const kind = worked.message.key.split('.')[1];
  const { word, needed, drawn } = worked.message.values ?? {};
  const counted = (text) => needed === word.length && drawn === text.length;
  const claims = {
    unlisted: (text) => !wordsOf(round).includes(text),
    tooLong: (text) => counted(text) && drawn > needed && text.includes(word),
    tooShort: (text) => counted(text) && drawn < needed && word.includes(text),
    nearMiss: (text) =>
      isNearMiss(text, word) &&
      differences(text, word).every((at) => text[at] === drawn && word[at] === needed),
  };
  assert.ok(texts.some(claims[kind]), `${texts[0]} is not ${kind}`);
}

function inspectFind(round, answer, part, { nudge, worked }) {
  const { word, first, second } = worked.message.values;
  const [run] = spelling(round, word);
  assert.equal(part, run.part);
  assert.ok(word.startsWith(first + second));
  assert.equal(nudge.message.key, `word_search.${run.way}.nudge`);
  assert.equal(worked.message.key, `word_search.${run.way}.worked`);
  assert.equal(nudge.focus.join(), [`word-${word}`, ...cellsWith(round, first)].join());
  assert.ok(cellsWith(round, first).length > 1, 'The nudge points straight at the word');
  const easier = wordsOf(round)
    .flatMap((listed) => spelling(round, listed))
    .filter((other) => !(other.part in answer) && WAYS.indexOf(other.way) < WAYS.indexOf(run.way));
  assert.equal(easier.length, 0, 'An easier word is still open');
}

export const wordSearchExaminer: Examiner<WordSearchRound> = {
  solutions: (round) =>
    wordsOf(round).reduce(
      (answers, word) =>
        spelling(round, word).flatMap(({ part }) =>
          answers.map((answer) => ({ ...answer, [part]: 1 })),
        ),
      [{}],
    ),

  inspectPage(rounds, difficulty) {
    const [round] = rounds;
    const words = wordsOf(round);
    const hidden = words.flatMap((word) => spelling(round, word));
    for (const { text, cells } of runsIn(round).filter((run) => BLOCKED.has(run.text))) {
      const excused = hidden.some((run) => cells.every((cell) => run.cells.includes(cell)));
      assert.ok(excused, `The grid spells ${text}`);
    }
    inspectList(round, difficulty);

    const level = TABLE[difficulty];
    assert.equal(rounds.length, 1);
    assert.equal(round.rows.length, level.size);
    assert.equal(words.length, level.words);
    assert.equal(round.hardestWay, WAYS[level.ways - 1]);
    const used = WAYS.filter((way) => hidden.some((run) => run.way === way));
    assert.equal(used.join(), WAYS.slice(0, level.ways).join());
    const shadowed = words.filter((word) =>
      runsIn(round).some(({ text, way }) => isNearMiss(text, word) && used.includes(way)),
    );
    assert.ok(shadowed.length >= level.decoys, 'Too few decoys');
  },

  inspectStep(round, answer, step) {
    const [[part, entry], ...more] = Object.entries(step.move);
    assert.equal(more.length, 0, 'A step changes several lines');
    if (entry === null) inspectMend(round, part, step);
    else inspectFind(round, answer, part, step);
  },

  randomMove(round, answer, random) {
    const hidden = wordsOf(round).flatMap((word) => spelling(round, word));
    const strays = Object.keys(answer).filter((part) => hidden.every((run) => run.part !== part));
    if (strays.length > 0 && random.int(0, 4) === 0) return { [strays.at(-1)]: null };

    const overlaps = (one, other) =>
      one.cells.filter((cell) => other.cells.includes(cell)).length > 1;
    const aim = random.pick(hidden);
    const fromItsStart = runsIn(round).filter(({ cells }) => cells[0] === aim.cells[0]);
    const drawn = random.pick(random.pick([[aim], fromItsStart, runsIn(round)]));
    const replaced = runsIn(round).filter(
      (run) => strays.includes(run.part) && overlaps(run, drawn),
    );
    return { ...Object.fromEntries(replaced.map(({ part }) => [part, null])), [drawn.part]: 1 };
  },

  effort: {
    measure: 'first letters times directions to try',
    of: ([round]) =>
      sum(wordsOf(round).map((word) => cellsWith(round, word[0]).length)) *
      DIRECTIONS_TO_TRY[round.hardestWay],
  },
};
