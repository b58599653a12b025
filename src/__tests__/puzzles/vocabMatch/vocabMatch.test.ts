import * as v from 'valibot';

import { ANALOGIES } from '@/content/words/meanings';
import { say } from '@/i18n';
import { allDifferent, range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';
import { vocabMatch } from '@/puzzles/vocabMatch';

import { describePromises } from '../promises';
import { vocabMatchExaminer } from './examiner';

describePromises('vocab_match', vocabMatchExaminer);

/** Each pair is written as clue/word, or as one word for a picture. */
function roundOf(kind, written, spare) {
  const pairs = written.split(' ').map((pair) => {
    const [given, word = given] = pair.split('/');
    return { clue: kind === 'picture' ? { kind, picture: word } : { kind, given }, word };
  });
  return { pairs, cards: [...pairs.map(({ word }) => word), spare] };
}

const pagesAt = (level) =>
  range(100).map((seed) => vocabMatch.generate(level, seededRandom(`${seed}`)));

const opposites = roundOf('opposite', 'hot/cold small/big wet/dry push/pull', 'sad');

describe('a hint', () => {
  it('weighs the last card against the spare one', () => {
    const { nudge, move } = vocabMatch.nextStep(opposites, {
      'slot-0': 0,
      'slot-1': 1,
      'slot-2': 2,
    });
    expect(nudge.focus).toEqual(['clue-3', 'tile-3', 'tile-4']);
    expect(move).toEqual({ 'slot-3': 3 });
  });

  it('swaps two crossed cards back, and says what was wrong', () => {
    const { worked, move } = vocabMatch.nextStep(opposites, { 'slot-1': 2, 'slot-2': 1 });
    expect(say(worked.message)).toBe('The opposite of “small” is “big”, not “dry”.');
    expect(move).toEqual({ 'slot-1': 1, 'slot-2': 2 });
  });
});

it('gives a new reader cards that all start differently', () => {
  const initials = pagesAt(1)
    .flat()
    .map(({ cards }) => cards.map(([letter]) => letter));
  expect(initials.filter((letters) => !allDifferent(letters))).toEqual([]);
});

it('makes the spare card of the analogies a lure for one of them', () => {
  for (const [, { pairs, cards }] of pagesAt(5)) {
    const answers = pairs.map(({ word }) => word);
    const lures = ANALOGIES.filter(({ words }) => answers.includes(words[3])).map(
      ({ lure }) => lure,
    );
    expect(lures).toContain(cards.find((card) => !answers.includes(card)));
  }
});

it('refuses a saved round that lacks the card for a clue', () => {
  const cards = ['cool', ...opposites.cards.slice(1)];
  expect(v.is(vocabMatch.schema, opposites)).toBe(true);
  expect(v.is(vocabMatch.schema, { ...opposites, cards })).toBe(false);
});

describe('the examiner', () => {
  it.each([
    ['opposite', 'hot/cold small/big wet/dry push/pull', 'large'],
    ['alike', 'glad/happy shut/close neat/tidy yell/shout', 'jolly'],
    ['picture', 'shark bus hat pig', 'fish'],
  ])('finds a second answer when the spare card fits a clue: %s', (kind, written, spare) => {
    expect(vocabMatchExaminer.solutions(roundOf(kind, written, 'map'))).toHaveLength(1);
    expect(vocabMatchExaminer.solutions(roundOf(kind, written, spare))).toHaveLength(2);
  });

  it('rejects two pictures that one word fits', () => {
    const page = [
      roundOf('picture', 'egg nest hat pig', 'map'),
      roundOf('picture', 'sun bus cat dog', 'web'),
    ];
    expect(() => vocabMatchExaminer.inspectPage(page, 1)).toThrow('One clue fits egg and nest');
  });
});
