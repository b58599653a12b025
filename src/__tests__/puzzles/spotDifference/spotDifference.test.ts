import * as v from 'valibot';

import { fitScenes } from '@/components/boards/spotDifference/layout';
import { SCENE_IDS, SCENES } from '@/content/scenes';
import { say } from '@/i18n';
import { range } from '@/lib/lists';
import { seededRandom } from '@/lib/random';
import { walkSteps } from '@/puzzles/progress';
import { spotDifference } from '@/puzzles/spotDifference';
import { LEVELS } from '@/puzzles/spotDifference/levels';
import type { SpotRound } from '@/puzzles/spotDifference/round';

import { describePromises } from '../promises';
import { spotDifferenceExaminer as examiner } from './examiner';

describePromises('spot_difference', examiner);

const thing = (picture, look = {}) => ({ picture, shrunken: false, flipped: false, ...look });
const twice = (picture, look = {}) => [thing(picture), thing(picture, look)];
const place = (x, y, things) => ({ x, y, size: 40, reach: 48, footing: 'ground' as const, things });
const rings = (...indexes) =>
  Object.fromEntries(indexes.map((index) => [`place-${index}`, 'ring']));

const FARM: SpotRound = {
  scene: 'farm',
  mirrored: false,
  places: [
    place(122, 25, twice('cloud')),
    place(306, 26, [thing('sun'), null]),
    place(138, 76, twice('tractor')),
    place(198, 86, [thing('cow'), thing('pig')]),
    place(26, 116, [null, thing('cat')]),
    place(264, 172, twice('lotus')),
  ],
};

const farmWith = (index, change) => ({
  ...FARM,
  places: FARM.places.map((old, other) => (other === index ? { ...old, ...change } : old)),
});

const pagesAt = (level, count) =>
  range(count).flatMap((seed) => spotDifference.generate(level, seededRandom(`spot-${seed}`)));
const picturesIn = ({ places }) =>
  places.flatMap(({ things }) => things.filter(Boolean)).map(({ picture }) => picture);

describe('a farm with three differences', () => {
  it.each([
    [[1, 3], { wrong: [], filled: false }],
    [[1, 3, 4], { wrong: [], filled: true }],
    [[0, 1, 3], { wrong: ['place-0'], filled: true }],
    [[0, 1, 2, 3, 4, 5], { wrong: ['place-0', 'place-2', 'place-5'], filled: true }],
  ])('judges rings on %j', (ringed, verdict) => {
    expect(spotDifference.check(FARM, rings(...ringed))).toEqual(verdict);
  });

  it('holds only rings, and only on its own places', () => {
    const answers = [rings(0, 5), rings(6), { 'place-0': 1 }];
    expect(answers.map((answer) => spotDifference.accepts(FARM, answer))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('mends a mistake, then takes what is missing before what is swapped', () => {
    const { steps } = walkSteps(spotDifference, FARM, rings(2));
    expect(steps.map(({ worked }) => say(worked.message))).toEqual([
      'Both pictures show the same tractor, so that ring comes off.',
      'One picture has the sun. In the other, that place is empty.',
      'One picture has the cat. In the other, that place is empty.',
      'One picture has the cow where the other has the pig.',
    ]);
  });

  it('hides a nudged difference among its two nearest unchanged neighbours', () => {
    const { nudge } = spotDifference.nextStep(FARM, rings(1));
    expect(say(nudge.message)).toBe(
      'Look in the box with the tractor. Is something in only one picture?',
    );
    expect([...nudge.focus].sort()).toEqual(['place-0', 'place-2', 'place-4']);
  });

  it('passes the examiner and the schema', () => {
    expect(() => examiner.inspectPage([FARM], 1)).not.toThrow();
    expect(v.is(spotDifference.schema, FARM)).toBe(true);
  });

  it.each([
    ['A flip that does not show', 5, { things: twice('lotus', { flipped: true }) }],
    ['The fish does not belong there', 0, { things: twice('fish') }],
    ['Two places overlap', 2, { reach: 60 }],
    ['The wrong number of differences', 3, { things: twice('cow') }],
    ['Differences of another level', 3, { things: [thing('sheep'), thing('ram')] }],
    [
      'Two differences in one place',
      3,
      { things: twice('cow', { flipped: true, shrunken: true }) },
    ],
    ['Too small to make out', 3, { size: 30, things: twice('cow', { shrunken: true }) }],
  ])('is rejected by the examiner once spoilt: %s', (fault, index, change) => {
    expect(() => examiner.inspectPage([farmWith(index, change)], 1)).toThrow(fault);
  });

  it.each([
    ['an unknown scene', { ...FARM, scene: 'moon' }],
    ['an unknown picture', farmWith(0, { things: twice('gruffle') })],
    ['a place that is empty in both pictures', farmWith(0, { things: [null, null] })],
    ['a place outside the scene', farmWith(0, { x: 400 })],
    ['no difference', { ...FARM, places: [0, 2, 5].map((index) => FARM.places[index]) }],
    ['too few things to hide a nudge among', { ...FARM, places: FARM.places.slice(3) }],
  ])('is refused when saved with %s', (_damage, round) => {
    expect(v.is(spotDifference.schema, round)).toBe(false);
  });
});

describe('generated pages', () => {
  it('draw on every picture of every scene', () => {
    const pages = pagesAt(4, 400);
    for (const id of SCENE_IDS) {
      const shown = pages.filter(({ scene }) => scene === id).flatMap(picturesIn);
      const listed = Object.values(SCENES[id]).flatMap(({ pictures }) => pictures);
      expect(new Set(shown)).toEqual(new Set(listed));
    }
  });

  it('never leave the heart of a scene empty, even with six things', () => {
    const heartless = pagesAt(1, 200).filter((round) => {
      const [heart] = Object.values(SCENES[round.scene]);
      return !picturesIn(round).some((picture) => heart.pictures.includes(picture));
    });
    expect(heartless).toEqual([]);
  });
});

it.each([
  ['a small phone', 336, 430, false],
  ['a small phone between its system bars', 336, 358, false],
  ['an upright tablet', 788, 830, false],
  ['a sideways tablet', 1148, 470, true],
])('the pictures fit %s with tap areas of 34 points', (_device, width, height, sideBySide) => {
  const fit = fitScenes({ width, height });
  expect(fit.sideBySide).toBe(sideBySide);
  expect(LEVELS[5].reach * fit.scale).toBeGreaterThanOrEqual(34);
});
