import { PUZZLE_TYPES } from '@/rules/worlds';

import { HANDS } from '../boards';
import { seasoned } from '../support/households';
import { hintLightsOn, makeMistake, marksOn, openFirstPageOf, solve } from '../support/puzzles';
import { expect, test } from '../support/test';

for (const type of PUZZLE_TYPES) {
  test(`${type}: a mistake is marked, a hint helps, and the page survives a reload`, async ({
    app,
  }) => {
    await app.launch(await seasoned(3));
    await openFirstPageOf(app, type);
    await app.tap('puzzle-hint');
    await expect(hintLightsOn(app).first()).toBeVisible();

    await makeMistake(app);
    await expect(marksOn(app)).toHaveCount(0);
    await app.tap('puzzle-check');
    await expect(marksOn(app).first()).toBeVisible();
    await expect(app.find('puzzle-speech')).toContainText(/Look at (this one|these) again/);

    await app.tap('puzzle-hint');
    await expect(app.find('puzzle-hint')).toHaveAccessibleName('Hint. 1 left');
    const hint = await app.find('puzzle-speech').innerText();

    await app.restart();
    await openFirstPageOf(app, type);
    await expect(app.find('puzzle-speech')).toHaveText(hint);
    await solve(app);
    await expect(app.find('celebration-stars')).toHaveAccessibleName('2 stars');
  });

  if (!HANDS[type]?.drag) continue;

  test(`${type}: a page is solved by dragging`, async ({ app }) => {
    await app.launch(await seasoned(2));
    await openFirstPageOf(app, type);
    await solve(app, { by: 'drag' });
    await expect(app.find('celebration-stars')).toHaveAccessibleName('3 stars');
  });
}
