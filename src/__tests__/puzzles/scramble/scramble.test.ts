import * as v from 'valibot';

import { say } from '@/i18n';
import { range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';
import { scramble } from '@/puzzles/scramble';
import { shuffleLetters } from '@/puzzles/scramble/generate';

import { describePromises } from '../promises';
import { scrambleExaminer } from './examiner';

describePromises('scramble', scrambleExaminer);

const pictured = (word, letters) => ({ clue: { picture: word }, word, letters });
const placed = (...tiles) => Object.fromEntries(tiles.map((tile, slot) => [`slot-${slot}`, tile]));

function shufflesOf(word) {
  const random = seededRandom(word);
  return [...new Set(range(100).map(() => shuffleLetters(word, random)))].sort();
}

describe('a shuffle', () => {
  it('is never a word, even one that the app does not list', () => {
    expect(shufflesOf('dog')).toEqual(['dgo', 'gdo', 'odg', 'ogd']);
  });

  it('is never the word again by way of its twin letters', () => {
    expect(shufflesOf('egg')).toEqual(['geg', 'gge']);
  });

  it('has no rude word inside it', () => {
    expect(shufflesOf('crab').filter((letters) => letters.includes('bra'))).toEqual([]);
  });
});

describe('twin letters', () => {
  const moon = pictured('moon', 'onmo');

  it('are right in either order', () => {
    expect(scramble.check(moon, placed(2, 0, 3, 1))).toEqual({ wrong: [], filled: true });
    expect(scramble.check(moon, placed(2, 3, 0, 1))).toEqual({ wrong: [], filled: true });
  });

  it('are not taken by a hint from a box where they are right', () => {
    expect(scramble.nextStep(moon, placed(2, 0)).move).toEqual({ 'slot-2': 3 });
  });
});

describe('a hint', () => {
  const cat = pictured('cat', 'tca');

  it('offers two letters for the first box', () => {
    const { nudge, worked } = scramble.nextStep(cat, {});
    expect(say(nudge.message)).toBe(
      'Say the picture’s name slowly. Does it start with “c” or “a”?',
    );
    expect(nudge.focus).toEqual(['slot-0', 'tile-1', 'tile-2']);
    expect(say(worked.message)).toBe('The word is “cat”, so it starts with “c”.');
  });

  it('mends a mistake before it fills an earlier gap', () => {
    const { nudge, move } = scramble.nextStep(cat, { 'slot-2': 2 });
    expect(say(nudge.message)).toBe('Say the word slowly. Does it really end with “a”?');
    expect(move).toEqual({ 'slot-2': 0 });
  });
});

it('refuses a saved round whose tiles cannot spell its word', () => {
  expect(v.is(scramble.schema, pictured('cat', 'tca'))).toBe(true);
  expect(v.is(scramble.schema, pictured('cat', 'tco'))).toBe(false);
});

describe('the examiner', () => {
  it('finds melon in lemon, but does not count act for cat', () => {
    expect(scrambleExaminer.solutions(pictured('lemon', 'nomel'))).toHaveLength(2);
    expect(scrambleExaminer.solutions(pictured('cat', 'tca'))).toEqual([placed(1, 2, 0)]);
  });

  it.each([
    ['wolf', 'flow', 'flow is a word'],
    ['crab', 'cbra', 'cbra is rude'],
    ['shoe', 'ehso', 'ehso has a rude anagram'],
    ['moon', 'nmoo', 'A word repeats'],
  ])('rejects %s laid out as %s', (word, letters, fault) => {
    const page = [pictured('moon', 'onmo'), pictured('fish', 'hsfi'), pictured('duck', 'kdcu')];
    expect(() => scrambleExaminer.inspectPage([...page, pictured(word, letters)], 2)).toThrow(
      fault,
    );
  });
});
