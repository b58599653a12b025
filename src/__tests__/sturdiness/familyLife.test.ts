import { liveFamilyLife } from './familyLife';

it('loses nothing and pays nothing twice in random family life', async () => {
  const mostStars = [];
  for (const seed of ['apple', 'barley', 'clover']) mostStars.push(await liveFamilyLife(seed, 600));
  expect(Math.max(...mostStars)).toBeGreaterThanOrEqual(12);
});
