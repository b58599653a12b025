import * as v from 'valibot';

import { KIND_IDS, KINDS, LIKENESSES } from '@/content/kinds';
import { say } from '@/i18n';
import { range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';
import { oddOneOut } from '@/puzzles/oddOneOut';

import { choiceOf } from '../choiceMoves';
import { ladybird } from '../ladybird';
import { describePromises } from '../promises';
import { oddOneOutExaminer as examiner } from './examiner';

describePromises('odd_one_out', examiner);

const fruit = {
  shows: 'pictures',
  cards: ['apple', 'lemon', 'bus', 'orange'],
  odd: 2,
  kind: 'fruit',
};
const spotty = ladybird();
const starry = ladybird({ shell: 'stars' });
const booted = ladybird({ feet: 'boots' });
const boots = {
  shows: 'figures',
  cards: [spotty, spotty, booted, starry, starry, starry],
  odd: 2,
  feature: 'feet',
};

describe('second answers', () => {
  it.each([
    ['nothing else', fruit.cards, [2]],
    ['the one that is not red', ['apple', 'strawberry', 'fire_engine', 'pear'], [2, 3]],
    ['the one with no engine', ['canoe', 'ferry', 'ship', 'speedboat', 'tractor'], [0, 4]],
    [
      'no answer where a picture is in two kinds',
      ['biscuit', 'cupcake', 'lollipop', 'strawberry'],
      [],
    ],
  ])('among pictures, the examiner finds %s', (_, cards, answers) => {
    expect(examiner.solutions({ ...fruit, cards })).toEqual(answers.map(choiceOf));
  });

  const onLog = (figure) => ({ ...figure, perch: 'log' });
  it.each([
    ['nothing else', boots.cards, [2]],
    ['a lone value', [spotty, spotty, booted, spotty, spotty, starry], [2, 5]],
    ['a lone combination', [spotty, spotty, booted, onLog(starry), onLog(starry), starry], [2, 5]],
  ])('among figures, the examiner finds %s', (_, cards, answers) => {
    expect(examiner.solutions({ ...boots, cards })).toEqual(answers.map(choiceOf));
  });

  it('the examiner refuses close kinds at level 1', () => {
    const close = { ...fruit, cards: ['apple', 'lemon', 'carrot', 'orange'] };
    expect(() => examiner.inspectPage(Array(5).fill(close), 1)).toThrow('too near or too far');
  });
});

describe('kinds', () => {
  const sorted = KINDS.flatMap(({ pictures }) => pictures);

  it('all have an id that a saved round may hold', () => {
    expect(KINDS.map(({ id }) => id)).toEqual(KIND_IDS);
  });

  it('hold every picture that a likeness or a near miss names', () => {
    const named = [...Object.values(LIKENESSES), ...KINDS.map(({ nearMisses = [] }) => nearMisses)];
    expect(named.flat().filter((picture) => !sorted.includes(picture))).toEqual([]);
  });

  it('all come up at level 1, with every picture', () => {
    const rounds = range(200).flatMap((seed) => oddOneOut.generate(1, seededRandom(`${seed}`)));
    expect(new Set(rounds.flatMap(({ cards }) => cards))).toEqual(new Set(sorted));
  });
});

describe('hints', () => {
  it('pair a mistaken picture with another of its kind', () => {
    const { nudge, worked } = oddOneOut.nextStep(fruit, choiceOf(3));
    expect(say(nudge.message)).toBe('The orange and the apple are both fruit. Which one is not?');
    expect(nudge.focus).toEqual(['card-3', 'card-0']);
    expect(say(worked.message)).toBe('They are all fruit, except the bus.');
  });

  it('pick out the feature on two figures that differ elsewhere', () => {
    const { nudge, worked } = oddOneOut.nextStep(boots, {});
    expect(nudge.focus).toEqual(['card-0', 'card-3', 'feature-feet']);
    expect(say(worked.message)).toBe(
      'Only this one wears six boots. Every other ladybird has bare feet.',
    );
  });
});

describe('a saved round', () => {
  it.each([
    [fruit, { odd: 4 }],
    [fruit, { cards: ['apple', 'lemon', 'bus'] }],
    [fruit, { kind: 'planets' }],
    [boots, { cards: [...boots.cards, ladybird({ count: 7 })] }],
  ])('is refused once damaged (%#)', (round, damage) => {
    expect(v.is(oddOneOut.schema, round)).toBe(true);
    expect(v.is(oddOneOut.schema, { ...round, ...damage })).toBe(false);
  });
});
