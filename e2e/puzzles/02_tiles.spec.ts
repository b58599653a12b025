import { seasoned } from '../support/households';
import { openFirstPageOf } from '../support/puzzles';
import { expect, test } from '../support/test';

test.describe('scramble tiles', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(await seasoned(1));
    await openFirstPageOf(app, 'scramble');
  });

  test('a mouse drag does not also press the tile, and the next click works', async ({
    app,
    page,
  }) => {
    await app.find('board-tile-0').hover();
    await page.mouse.down();
    const { x, y } = await app.centreOf('board-clue-0');
    await page.mouse.move(x, y, { steps: 4 });
    await expect(app.find('board-carried')).toBeVisible();
    await page.mouse.up();

    await app.find('board-tile-1').click();
    await expect(app.find('board-tile-1')).toHaveAccessibleName(/used$/);
    await expect(app.labelled(/empty$/)).toHaveCount(2);
  });

  test('a finger that slips a little still taps once', async ({ app }) => {
    await app.tap('board-tile-0');
    const { x, y } = await app.centreOf('board-slot-0');
    await app.swipe({ x, y }, { x: x + 12, y });
    await expect(app.labelled(/empty$/)).toHaveCount(3);
  });

  test('quick taps fill the boxes in turn, and a letter is dragged out again', async ({ app }) => {
    await app.tapQuickly('board-tile-2', 'board-tile-0', 'board-tile-1');
    await expect(app.labelled(/used$/)).toHaveCount(3);

    await app.drag('board-slot-1', 'board-clue-0');
    await expect(app.find('board-slot-1')).toHaveAccessibleName('Box 2 of 3, empty');
    await expect(app.find('board-tile-0')).toHaveAccessibleName(/^Letter .$/);
  });
});
