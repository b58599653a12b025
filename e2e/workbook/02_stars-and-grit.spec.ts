import { expectOnMap } from '../support/farm';
import { household } from '../support/households';
import { fillIn, makeMistake, marksOn, solve } from '../support/puzzles';
import { expect, test } from '../support/test';

/** Gives a function that returns every width that a Grit Meter's bar has been drawn at, by level. */
async function watchMeter({ page }) {
  await page.evaluate(() => {
    window.readings = [];
    requestAnimationFrame(function look() {
      const meters = [...document.querySelectorAll('[data-testid="grit-meter"]')];
      for (const meter of meters.filter((one) => one.checkVisibility())) {
        const track = meter.lastElementChild;
        const share = track.firstElementChild.getBoundingClientRect().width / track.clientWidth;
        const level = Number(meter.innerText.match(/\d+/));
        window.readings.push(Math.round((level - 1 + share) * 100));
      }
      requestAnimationFrame(look);
    });
  });
  return () => page.evaluate(() => window.readings);
}

async function expectSteadyRise(readings, points) {
  await expect.poll(async () => (await readings()).at(-1)).toBe(points);
  const seen = await readings();
  expect(seen).toEqual([...seen].sort((left, right) => left - right));
}

test('Acceptance 3: two wrong checks still earn 3 stars and 8 grit', async ({ app }) => {
  await app.launch(await household());
  const readings = await watchMeter(app);
  await app.tap('map-cornfield', 'workbook-page-1');
  await makeMistake(app);
  await app.tap('puzzle-check', 'puzzle-check');
  await expect(marksOn(app)).toHaveCount(1);
  await solve(app);

  await expect(app.find('celebration-stars')).toHaveAccessibleName('3 stars');
  await expect(app.find('celebration-grit')).toContainText('Solved it+5Tried again+3');
  await expectSteadyRise(readings, 8);
  await app.tap('celebration-farm');
  await expectOnMap(app, { stars: 3, grit: 8 });
});

test('Acceptance 4: three hints earn 1 star and 7 grit', async ({ app }) => {
  await app.launch(await household());
  await app.tap('map-schoolhouse', 'workbook-page-1', 'puzzle-hint', 'puzzle-hint', 'puzzle-hint');
  await expect(app.find('puzzle-hint')).toHaveAccessibleName(/None left/);
  await solve(app, { by: 'drag' });
  await expect(app.find('celebration-stars')).toHaveAccessibleName('1 star');
  await app.tap('celebration-farm');
  await expectOnMap(app, { stars: 1, grit: 7 });
});

test('Acceptance 5: a sixth star opens the Garden for that player only', async ({ app }) => {
  const home = await household({ players: ['Ada', 'Pip'] });
  await home.solve('starter', 0);
  await home.solve('starter', 1, 1);
  await app.launch(home);
  await expect(app.find('map-garden')).toHaveAccessibleName('Garden. Locked. 5 of 6 stars');

  await app.tap('map-starter', 'workbook-page-5', 'puzzle-hint', 'puzzle-hint', 'puzzle-hint');
  await solve(app, { by: 'drag' });
  await expect(app.find('celebration-news')).toContainText('The Garden is open!');
  await app.tap('celebration-farm');
  await expect(app.find('map-stars')).toHaveText('6');
  await expect(app.find('map-garden')).toHaveAccessibleName('Garden. Open. 1 star');

  await app.tap('map-player', app.labelled('Ada'));
  await expect(app.find('map-garden')).toHaveAccessibleName('Garden. Locked. 0 of 6 stars');
});

test('the Grit Meter fills, cheers a new level and never runs backwards', async ({ app }) => {
  const home = await household();
  for (let index = 0; index < 10; index++) await home.solve('starter', index, 1);
  for (const world of ['schoolhouse', 'cornfield', 'garden', 'pond']) await home.solve(world, 0, 1);
  await app.launch(home);
  await expectOnMap(app, { stars: 28, grit: 98 });
  const readings = await watchMeter(app);
  await app.tap('map-barn', 'workbook-page-1');
  await solve(app);
  await expect(app.find('celebration-news')).toContainText('Your grit grew to level 2!');
  await expectSteadyRise(readings, 103);
});

test('a double tap spends one hint, and pays once', async ({ app }) => {
  await app.launch(await household());
  await app.tap('map-starter');
  await app.tapQuickly('workbook-new-page', 'workbook-new-page');
  await app.tapQuickly('puzzle-hint', 'puzzle-hint');
  await fillIn(app);
  await expect(app.find('puzzle-hint')).toHaveAccessibleName('Hint. 2 left');
  await app.tapQuickly('puzzle-check', 'puzzle-check');
  await app.tap('celebration-farm');
  await expectOnMap(app, { stars: 2, grit: 7 });
});
