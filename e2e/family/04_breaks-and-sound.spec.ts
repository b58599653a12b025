import { expectOnMap } from '../support/farm';
import { household } from '../support/households';
import { expect, test } from '../support/test';

test('Acceptance 11: a stretch card after 20 minutes changes no stars or grit', async ({
  app,
  page,
}) => {
  const home = await household();
  await home.solve('starter', 0);
  await page.clock.install();
  await app.launch(home);
  await expectOnMap(app, { stars: 3, grit: 5 });

  await page.clock.fastForward('18:00');
  await app.tap('map-starter', 'workbook-page-5');
  await expect(app.find('puzzle-check')).toBeVisible();
  const middle = await app.centreOf('board-cell-12');
  await app.swipe(middle, { ...middle, x: middle.x + 80 }, async () => {
    await page.clock.fastForward('02:00');
    await app.database();
    await expect(app.find('stretch-card')).toHaveCount(0);
  });
  await app.database();
  await page.clock.fastForward('00:10');
  await expect(app.find('stretch-card')).toContainText('Time for a stretch?');

  await app.tap('stretch-ok');
  await page.clock.fastForward('10:00');
  await app.tap('header-back', 'header-back');
  await expectOnMap(app, { stars: 3, grit: 5 });
});

test('music starts after a tap, stops in the background, and stays off', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.loop) window.music = this;
      return play.call(this);
    };
  });
  const playing = () => page.evaluate(() => window.music?.paused === false);
  const show = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await app.launch(await household());
  await app.tap('map-settings');
  await expect.poll(playing).toBe(true);
  await show('hidden');
  await expect.poll(playing).toBe(false);
  await show('visible');
  await expect.poll(playing).toBe(true);
  await app.tap('settings-musicOn');
  await expect.poll(playing).toBe(false);

  await app.restart();
  await app.tap('map-settings');
  await expect(app.find('settings-musicOn')).not.toBeChecked();
  await expect(app.find('settings-soundOn')).toBeChecked();
  expect(await playing()).toBe(false);
});
