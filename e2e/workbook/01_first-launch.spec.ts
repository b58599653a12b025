import { expectOnMap, startAs } from '../support/farm';
import { solve } from '../support/puzzles';
import { SIZES } from '../support/sites';
import { expect, test } from '../support/test';

test('Acceptance 1: a fresh install gives Pip a Starter Workbook and two worlds', async ({
  app,
}) => {
  await app.launch();
  await startAs(app, 'Pip');
  await expect(app.find('map-schoolhouse')).toHaveAccessibleName('Schoolhouse. Open. 0 stars');
  await expect(app.find('map-cornfield')).toHaveAccessibleName('Cornfield. Open. 0 stars');
  await expect(app.labelled(/Locked/)).toHaveCount(3);

  await app.tap('map-garden');
  await expect(app.find('sleeping-world')).toContainText('6 more stars');
  await app.tap('sleeping-ok', 'map-starter');
  await expect(app.labelled(/^Page \d+\..*New$/)).toHaveCount(10);
});

for (const device of ['phone', 'sideways']) {
  test(`a new player opens the Garden, and it is open after a restart (${device})`, async ({
    app,
  }) => {
    await app.page.setViewportSize(SIZES[device]);
    await app.launch();
    await startAs(app, 'Pip');
    await app.tap('map-starter', 'workbook-new-page', 'guide-ok');
    await solve(app);
    await app.tap('celebration-next', 'guide-ok');
    await solve(app);
    await expect(app.find('celebration-news')).toContainText('The Garden is open!');

    await app.restart();
    await expectOnMap(app, { stars: 6, grit: 10 });
    await expect(app.find('map-garden')).toHaveAccessibleName(/Open/);
    await app.tap('map-starter', 'workbook-page-1');
    await expect(app.find('puzzle-stars')).toHaveAccessibleName('3 stars');
    await expect(app.find('guide-card')).toHaveCount(0);
    await expect(app.find('puzzle-board').getByRole('button')).toHaveCount(0);
  });
}
