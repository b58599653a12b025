import { answerGate, passGate } from '../support/farm';
import { household } from '../support/households';
import { expect, test } from '../support/test';

test('Acceptance 6: the 4th Cornfield page leads through the gate to Subscription', async ({
  app,
}) => {
  await app.launch(await household());
  await app.tap('map-cornfield');
  await expect(app.labelled(/Padlocked/)).toHaveCount(3);
  await app.tap('workbook-page-4');
  await passGate(app);
  await expect(app.find('subscription-screen')).toContainText('Covers every player');

  // The release has no billing wired in, and says so.
  await app.tap('subscription-subscribe');
  await expect(app.find('subscription-status')).toContainText('not available in this version');

  await app.tap('header-back', 'workbook-page-4');
  await passGate(app);
  await expect(app.find('subscription-screen')).toBeVisible();
  await app.restart();
  await expect(app.find('map-screen')).toBeVisible();
});

test('Acceptance 7: three wrong answers lock the gate for 30 seconds', async ({ app, page }) => {
  await app.launch(await household());
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await app.tap('map-settings', 'settings-restore');
  for (const wrong of [1, 2, 3]) await answerGate(app, wrong);
  await expect(app.find('gate-locked')).toContainText('30 seconds');

  await page.clock.setFixedTime(start + 29_000);
  await app.restart();
  await app.tap('map-settings', 'settings-restore');
  await expect(app.find('gate-locked')).toContainText('1 second.');
  await expect(app.find('pad-1')).toHaveCount(0);

  await page.clock.setFixedTime(start + 30_000);
  await passGate(app);
  await expect(app.find('subscription-screen')).toBeVisible();
});
