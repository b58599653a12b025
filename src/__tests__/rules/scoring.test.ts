import { climb } from '@/rules/difficulty';
import { GRIT_POINTS, gritForSolving, gritLevel, gritWithinLevel, localDay } from '@/rules/grit';
import { starsFor } from '@/rules/stars';
import { worldsOpenAt } from '@/rules/worlds';

it('gives 3, 2, 2 and 1 stars for 0 to 3 hints', () => {
  expect([0, 1, 2, 3].map(starsFor)).toEqual([3, 2, 2, 1]);
});

it.each([
  [0, 0, 5],
  [1, 0, 7],
  [3, 0, 7],
  [0, 1, 8],
  [0, 9, 8],
  [2, 2, 10],
])('%i hints and %i wrong checks pay %i grit', (hintsUsed, wrongChecks, points) => {
  const reasons = gritForSolving({ hintsUsed, wrongChecks });
  expect(reasons.reduce((total, reason) => total + GRIT_POINTS[reason], 0)).toBe(points);
});

it.each([
  [0, 1, 0],
  [99, 1, 99],
  [100, 2, 0],
  [257, 3, 57],
])('%i grit is level %i with %i on the bar', (points, level, fill) => {
  expect([gritLevel(points), gritWithinLevel(points)]).toEqual([level, fill]);
});

it('counts days by the local calendar', () => {
  const lateInLondon = Date.UTC(2027, 0, 15, 23, 30);
  expect(localDay(lateInLondon, 0)).toBe('2027-01-15');
  expect(localDay(lateInLondon, -60)).toBe('2027-01-16');
  expect(localDay(Date.UTC(2027, 0, 16, 3), 300)).toBe('2027-01-15');
});

it('opens worlds at 0, 0, 6, 12 and 18 stars', () => {
  expect([0, 5, 6, 11, 12, 17, 18].map((stars) => worldsOpenAt(stars).at(-1))).toEqual(
    'cornfield cornfield garden garden pond pond barn'.split(' '),
  );
});

describe('difficulty', () => {
  function after(difficulty, starsByPage) {
    return [...starsByPage].reduce(
      (ladder, stars) => climb(ladder, { difficulty: ladder.difficulty, stars: Number(stars) }),
      { difficulty, strongPages: 0, hardPages: 0 },
    ).difficulty;
  }

  it.each([
    ['four strong pages are not enough', 1, '3232', 1],
    ['the fifth raises it', 1, '32323', 2],
    ['strong pages need not be in a row', 2, '311211312113', 3],
    ['three one-star pages in a row lower it', 3, '111', 2],
    ['a strong page breaks the run', 3, '11211', 3],
    ['a rise restarts the count', 1, '333333333', 2],
    ['a fall restarts both counts', 3, '3333111113', 2],
    ['it stops at 5', 4, '3'.repeat(20), 5],
    ['it stops at 1', 2, '1'.repeat(20), 1],
    ['hard pages at 1 take no strong pages away', 1, '33331113', 2],
  ])('%s', (_, from, pages, to) => expect(after(from, pages)).toBe(to));

  it('ignores a page played at another difficulty', () => {
    const ladder = { difficulty: 2, strongPages: 4, hardPages: 2 };
    expect(climb(ladder, { difficulty: 1, stars: 3 })).toEqual(ladder);
    expect(climb(ladder, { difficulty: 3, stars: 1 })).toEqual(ladder);
  });
});
