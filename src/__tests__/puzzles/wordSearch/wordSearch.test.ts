import { lineUnder } from '@/components/boards/wordSearch/layout';
import { say } from '@/i18n';
import { seededRandom } from '@/lib/random';
import { wordSearch } from '@/puzzles/wordSearch';
import { buildGrid } from '@/puzzles/wordSearch/buildGrid';
import { findFaults } from '@/puzzles/wordSearch/faults';
import { canJoin, LEVELS } from '@/puzzles/wordSearch/generate';
import { drawLine, rubOutAt } from '@/puzzles/wordSearch/selections';

import { describePromises } from '../promises';
import { wordSearchExaminer as examiner } from './examiner';

describePromises('word_search', examiner);

const ROWS = ['catzf', 'zzdzz', 'zfish', 'capzz', 'zzdog'];
const PLACED = [
  { word: 'cat', line: [0, 1, 2] },
  { word: 'fish', line: [11, 12, 13, 14] },
  { word: 'dog', line: [22, 23, 24] },
];
const pageOf = (rows, words = ['cat', 'fish', 'dog']) => ({
  rows,
  list: words.map((word) => ({ word, picture: word })),
  hardestWay: 'across',
});
const round = pageOf(ROWS);
const faultsIn = (rows) => findFaults(5, rows.join(''), PLACED);

describe('proving a grid', () => {
  it('passes a clean one', () => {
    expect(faultsIn(ROWS)).toEqual([]);
    expect(examiner.solutions(round)).toEqual([
      { 'line-0-2': 1, 'line-11-14': 1, 'line-22-24': 1 },
    ]);
    expect(() => examiner.inspectPage([round], 1)).not.toThrow();
  });

  it('finds a second copy that runs a way the level never uses', () => {
    const rows = ['catzf', 'zzdzz', 'zfish', 'zztac', 'zzdog'];
    expect(faultsIn(rows)).toEqual([[19, 18, 17]]);
    expect(examiner.solutions(pageOf(rows))).toHaveLength(2);
  });

  it('finds a blocked word that runs backwards on a slant through a listed one', () => {
    const rows = ['catzf', 'zedzz', 'zfish', 'capdz', 'zzdog'];
    expect(faultsIn(rows)).toEqual([[18, 12, 6]]);
    expect(() => examiner.inspectPage([pageOf(rows)], 1)).toThrow('The grid spells die');
  });

  it('excuses a blocked word only while it is wholly inside a listed one', () => {
    const faultsOf = (row, word, line) => findFaults(5, row.padEnd(25, 'q'), [{ word, line }]);
    expect(faultsOf('shell', 'shell', [0, 1, 2, 3, 4])).toEqual([]);
    expect(faultsOf('hate', 'hat', [0, 1, 2])).toEqual([[0, 1, 2, 3]]);
  });

  it('builds one from given words that each hold a blocked word', () => {
    const words = ['whale', 'shell', 'warm', 'night', 'grass', 'button', 'drum'];
    const rows = buildGrid(words, LEVELS[5], seededRandom('given'));
    expect(examiner.solutions(pageOf(rows, words))).toHaveLength(1);
  });
});

describe('choosing words', () => {
  it.each([
    ['eye', 'cat', 'A palindrome'],
    ['ear', 'bear', 'ear is in bear'],
    ['ten', 'planet', 'ten is in planet'],
    ['cherries', 'cherry', 'A word and its plural'],
  ])('keeps %s off a grid with %s', (word, other, complaint) => {
    expect(canJoin(word, [other])).toBe(false);
    expect(() => examiner.inspectPage([pageOf(ROWS, [word, other])], 1)).toThrow(complaint);
  });

  it('lets unrelated words share a grid', () => {
    expect(canJoin('cherry', ['cheese', 'berry'])).toBe(true);
  });
});

describe('drawing lines', () => {
  it.each(['line-0-7', 'line-2-0', 'line-3-3', 'line-20-25', 'cell-3'])('refuses %s', (part) => {
    expect(wordSearch.accepts(round, { [part]: 1 })).toBe(false);
  });

  it('marks a spare line even when every word is found', () => {
    const answer = { 'line-0-2': 1, 'line-11-14': 1, 'line-22-24': 1, 'line-15-17': 1 };
    expect(wordSearch.check(round, answer)).toEqual({ wrong: ['line-15-17'], filled: true });
  });

  it('replaces an earlier try, but not a crossing line or a ticked word', () => {
    const tries = { 'line-0-3': 1, 'line-0-10': 1 };
    expect(drawLine(round, tries, [2, 1, 0])).toEqual({ 'line-0-3': null, 'line-0-2': 1 });
    expect(drawLine(round, { 'line-0-2': 1 }, [1, 2, 3])).toEqual({ 'line-1-3': 1 });
  });

  it('rubs out a stray line before the ticked word that it crosses', () => {
    const answer = { 'line-0-10': 1, 'line-0-2': 1 };
    expect(rubOutAt(round, answer, 0)).toEqual({ 'line-0-10': null });
    expect(rubOutAt(round, answer, 1)).toEqual({ 'line-0-2': null });
    expect(rubOutAt(round, answer, 24)).toEqual({});
  });

  it.each([
    ['wanders', { x: 37, y: 22 }, [6, 7, 8]],
    ['slants', { x: 33, y: 38 }, [6, 12, 18]],
    ['leaves the grid', { x: -40, y: 12 }, [6, 5]],
    ['stays on its letter', { x: 19, y: 11 }, [6]],
  ])('straightens a drag that %s', (_how, to, line) => {
    expect(lineUnder({ size: 5, cellSize: 10 }, { from: { x: 12, y: 18 }, to })).toEqual(line);
  });
});

describe('hints', () => {
  it('lights every copy of the first letter', () => {
    const { nudge } = wordSearch.nextStep(round, { 'line-0-2': 1 });
    expect(say(nudge.message)).toBe('“fish” starts with “f”. Which “f” has “i” just after it?');
    expect(nudge.focus).toEqual(['word-fish', 'cell-4', 'cell-11']);
  });

  it.each([
    ['line-0-3', '“cat” has only 3 letters. This line had 4, so I rubbed it out.'],
    ['line-11-13', '“fish” has 4 letters. This line had only 3, so I rubbed it out.'],
    ['line-15-17', 'So close! This line had “p” where “cat” has “t”, so I rubbed it out.'],
    ['line-4-24', 'These letters do not spell a word in your list, so I rubbed the line out.'],
  ])('says what is wrong with %s', (part, words) => {
    const { worked, move } = wordSearch.nextStep(round, { [part]: 1 });
    expect(say(worked.message)).toBe(words);
    expect(move).toEqual({ [part]: null });
  });
});
