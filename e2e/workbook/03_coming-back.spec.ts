import { DAY } from '@/lib/time';

import { expectOnMap } from '../support/farm';
import { household } from '../support/households';
import { fillIn, makeMistake, marksOn } from '../support/puzzles';
import { expect, test } from '../support/test';

test('a half-done page comes back as it was, and returning pays once a day', async ({ app }) => {
  const returnToPage = () => app.tap('map-starter', 'workbook-page-1');
  const leave = () => app.tap('header-back', 'header-back');
  await app.launch(await household());
  await returnToPage();
  await app.tap('puzzle-hint');
  await fillIn(app, { steps: 2 });
  await expect(app.find('puzzle-round-3')).toHaveAccessibleName(/Showing/);
  await makeMistake(app);
  await app.tap('puzzle-check');
  await expect(marksOn(app)).toHaveCount(1);
  const left = await app.find('puzzle-screen').ariaSnapshot();

  await app.restart();
  await returnToPage();
  await expect(app.find('puzzle-welcome-back')).toContainText('+1');
  await leave();
  await returnToPage();
  await expect.poll(() => app.find('puzzle-screen').ariaSnapshot()).toBe(left);
  await leave();
  await expectOnMap(app, { stars: 0, grit: 1 });

  await app.page.clock.setSystemTime(Date.now() + DAY);
  await returnToPage();
  await expect(app.find('puzzle-welcome-back')).toBeVisible();
  await leave();
  await expectOnMap(app, { stars: 0, grit: 2 });
});

test("a stray slide across the screen is not the browser's Back", async ({ app }) => {
  await app.launch(await household());
  await app.tap('map-starter', 'workbook-page-1');
  await expect(app.find('puzzle-board')).toBeVisible();
  for (const y of [30, 90, 300]) await app.swipe({ x: 70, y }, { x: 350, y });
  await fillIn(app, { steps: 2 });
  await expect(app.find('puzzle-round-3')).toHaveAccessibleName(/Showing/);
});
