import * as v from 'valibot';

import { say } from '@/i18n';
import { rotation } from '@/puzzles/rotation';
import {
  isTurnOf,
  longestLine,
  mirrored,
  shapeOf,
  spacesBeside,
  turnsOf,
} from '@/puzzles/rotation/shape';

import { choiceOf } from '../choiceMoves';
import { describePromises } from '../promises';
import { inspectRound, rotationExaminer } from './examiner';

describePromises('rotation', rotationExaminer);

const shape = (rows) => rows.split(' ');
const roundOf = (model, ...options) => ({
  model: shape(model),
  options: options.map(shape),
  colour: 'red',
});

const MODEL = '#. #. #. ##';
const TURNED = '#### #...';
const FLIPPED = '#### ...#';
const SAME_LINE = '#### .#..';
const SHORTER_LINE = '### ##.';
const round = roundOf(MODEL, FLIPPED, TURNED, SAME_LINE, SHORTER_LINE);

describe('shapes', () => {
  it('counts the one-sided polyominoes and their mirror pairs (OEIS A000988, A030228)', () => {
    const families = [[[{ x: 0, y: 0 }]]];
    while (families.length < 8) {
      const larger = families
        .at(-1)
        .flatMap((squares) =>
          squares
            .flatMap((square) => spacesBeside(square, squares))
            .map((space) => [...squares, space]),
        );
      const nameOf = (squares) => turnsOf(shapeOf(squares)).map(String).sort()[0];
      families.push([...new Map(larger.map((squares) => [nameOf(squares), squares])).values()]);
    }
    const mirrorPairs = families.map(
      (family) => family.map(shapeOf).filter((one) => !isTurnOf(mirrored(one), one)).length / 2,
    );
    expect(families.map((family) => family.length)).toEqual([1, 1, 2, 7, 18, 60, 196, 704]);
    expect(mirrorPairs).toEqual([0, 0, 0, 2, 6, 25, 88, 335]);
  });

  it('turns clockwise, as the wheel does', () => {
    expect(turnsOf(shape(MODEL))).toEqual([MODEL, TURNED, '## .# .# .#', '...# ####'].map(shape));
  });

  it('does not count a line across a gap', () => {
    expect(longestLine(shape('##.## .###.'))).toBe(3);
  });
});

describe('a spoilt round', () => {
  it('is told from a sound one', () => {
    expect(rotationExaminer.solutions(round)).toEqual([choiceOf(1)]);
    expect(() => inspectRound(round, 3)).not.toThrow();
    expect(v.is(rotation.schema, round)).toBe(true);
  });

  it('has two answers when it offers the mirror of a shape that has none', () => {
    const spoilt = roundOf('#.# ###', '## #. ##', '## .# ##', SAME_LINE, SHORTER_LINE);
    expect(rotationExaminer.solutions(spoilt)).toEqual([choiceOf(0), choiceOf(1)]);
    expect(v.is(rotation.schema, spoilt)).toBe(false);
  });

  it.each([
    ['Twin options', 3, [FLIPPED, TURNED, SAME_LINE, '..#. ####']],
    ['The answer looks unturned', 3, [FLIPPED, MODEL, SAME_LINE, SHORTER_LINE]],
    ['A shape is in pieces', 3, [FLIPPED, TURNED, SAME_LINE, '###.. ...##']],
    ['Wrong number of mirror images', 2, [FLIPPED, TURNED, SAME_LINE, SHORTER_LINE]],
    ['Not plainly different', 1, [TURNED, SAME_LINE, SHORTER_LINE]],
  ])('is caught: %s', (complaint, level, options) => {
    expect(() => inspectRound(roundOf(MODEL, ...options), level)).toThrow(complaint);
  });

  it.each([[[]], [['']], [['##', '#']], [['######']], [['#x']], [['##']]])(
    'is not loaded with the model %j',
    (model) => {
      expect(v.safeParse(rotation.schema, { ...round, model }).success).toBe(false);
    },
  );
});

describe('hints', () => {
  it('shows every turn in a nudge, and only the way to the answer in a worked step', () => {
    const { nudge, worked } = rotation.nextStep(round, {});
    expect(nudge.focus).toEqual(['turn-1', 'turn-2', 'turn-3']);
    expect(worked.focus).toEqual(['turn-1', 'card-1']);
  });

  it.each([
    [0, 'Yours was flipped over. This card needs no flip, just a quarter turn.'],
    [2, 'Your squares joined up another way. This card fits after a quarter turn.'],
    [3, 'The longest line must have 4 squares. This card fits after a quarter turn.'],
  ])('says what is wrong with card %i', (card, words) => {
    const { worked, move } = rotation.nextStep(round, choiceOf(card));
    expect(say(worked.message)).toBe(words);
    expect(move).toEqual({ [`card-${card}`]: null, 'card-1': 'chosen' });
  });
});
