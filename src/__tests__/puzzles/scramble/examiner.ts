import assert from 'node:assert/strict';

import { PICTURED_WORDS } from '@/content/pictures';
import { BLOCKED_WORDS } from '@/content/words/blockList';
import { DEFINITIONS } from '@/content/words/meanings';
import { anagramsOf } from '@/content/words/words';
import { say } from '@/i18n';
import { allDifferent, sum } from '@/lib/lists';
import type { ScrambleRound } from '@/puzzles/scramble/round';

import { lettersOf, wordsByLetters } from '../../content/dictionary';
import type { Examiner } from '../examination';
import { randomTileMove } from '../tileMoves';
import { inspectTileStep } from '../tileSteps';

const SPELLINGS = wordsByLetters();
const RUDE_LETTERS = new Set(BLOCKED_WORDS.map(lettersOf));

const CLUES = {
  1: 'picture picture picture picture',
  2: 'picture picture picture picture',
  3: 'picture picture picture picture',
  4: 'picture picture meaning meaning',
  5: 'meaning meaning meaning meaning',
};

function wordFor(clue) {
  return clue.picture
    ? PICTURED_WORDS.find(({ picture }) => picture === clue.picture).word
    : DEFINITIONS.find(({ meaning }) => meaning === clue.meaning).word;
}

function spell(word: string, letters: string) {
  const tiles = [...letters];
  const entries = [...word].map((letter, slot) => {
    const tile = tiles.lastIndexOf(letter);
    tiles[tile] = '';
    return [`slot-${slot}`, tile];
  });
  return Object.fromEntries(entries);
}

export const scrambleExaminer: Examiner<ScrambleRound> = {
  /** Every word that the tiles spell counts, unless it has been judged not to fit the clue. */
  solutions({ clue, letters }) {
    const harmless = anagramsOf(wordFor(clue));
    return (SPELLINGS.get(lettersOf(letters)) ?? [])
      .filter((word) => !harmless.includes(word))
      .map((word) => spell(word, letters));
  },

  isRight: ({ letters }, solution, part, tile) => letters[tile] === letters[solution[part]],

  inspectPage(rounds, difficulty) {
    assert.equal(rounds.flatMap(({ clue }) => Object.keys(clue)).join(' '), CLUES[difficulty]);
    assert.ok(allDifferent(rounds.map(({ clue }) => wordFor(clue))), 'A word repeats');
    for (const { letters } of rounds) {
      assert.equal(letters.length, difficulty + 2);
      assert.ok(!SPELLINGS.get(lettersOf(letters)).includes(letters), `${letters} is a word`);
      assert.ok(!RUDE_LETTERS.has(lettersOf(letters)), `${letters} has a rude anagram`);
      assert.ok(!BLOCKED_WORDS.some((word) => letters.includes(word)), `${letters} is rude`);
    }
  },

  inspectStep({ clue, letters }, answer, step) {
    const word = wordFor(clue);
    const slot = inspectTileStep([...letters], [...word], answer, step);
    assert.ok(!say(step.nudge.message).includes(`“${word}”`), 'The nudge gives the word away');
    const place = { 0: /starts/, [word.length - 1]: /ends/ }[slot] ?? RegExp(`ox ${slot + 1}`);
    assert.match(say(step.worked.message), place);
  },

  randomMove: ({ letters }, answer, random) =>
    randomTileMove(answer, letters.length, letters.length, random),

  effort: {
    measure: 'letters to place',
    of: (rounds) => sum(rounds.map(({ letters }) => letters.length)),
  },
};
