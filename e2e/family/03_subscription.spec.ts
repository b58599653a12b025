import { WORLD_KEYS } from '@/rules/worlds';

import { passGate, startAs } from '../support/farm';
import { household, seasoned } from '../support/households';
import { solve } from '../support/puzzles';
import { DEVELOPMENT } from '../support/sites';
import { expect, test } from '../support/test';

test.use({ baseURL: DEVELOPMENT.url });

test('Acceptance 8: a subscriber plays a new page in every world with no network', async ({
  app,
}) => {
  await app.launch(await seasoned());
  await app.tap('map-settings', 'settings-restore');
  await passGate(app);
  await expect(app.find('subscription-status')).toContainText('Subscribed');
  await app.tap('header-back', 'header-back');

  await app.page.context().setOffline(true);
  for (const world of WORLD_KEYS) {
    await app.tap(`map-${world}`, 'workbook-page-4');
    await solve(app);
    await app.tap('celebration-farm');
  }
  await expect(app.find('map-stars')).toHaveText('33');
});

test('what was tapped opens after a purchase, and a failed one changes nothing', async ({
  app,
}) => {
  async function subscribeFrom(...taps) {
    await app.tap(...taps);
    await passGate(app);
    await app.tap('subscription-subscribe');
  }

  await app.launch(await household());
  await app.tap('map-settings');
  for (const [fault, message] of [
    ['refused', 'Nothing has changed'],
    ['unreachable', "couldn't reach"],
  ]) {
    await subscribeFrom(app.labelled(`Next call: ${fault}`), 'settings-subscription');
    await expect(app.find('subscription-status')).toContainText(message);
    await app.tap('header-back');
    await expect(app.find('settings-status')).toContainText('Not subscribed');
  }

  await subscribeFrom('header-back', 'map-cornfield', 'workbook-page-5');
  await expect(app.find('puzzle-screen')).toBeVisible();
  await app.tap('header-back');
  await expect(app.find('workbook-page-5')).toHaveAccessibleName(/Started$/);
  await expect(app.labelled(/Padlocked/)).toHaveCount(0);

  await app.tap('header-back', 'map-settings', app.labelled('End the subscription'));
  await expect(app.find('settings-status')).toContainText('Not subscribed');
  await subscribeFrom('header-back', 'map-games', 'hub-four_row');
  await expect(app.find('setup-screen')).toContainText('Four in a Row');
});

test('the development panel adds demo players', async ({ app }) => {
  await app.launch();
  await startAs(app, 'Pip');
  await app.tap('map-settings', app.labelled('Add demo players'));
  await expect(app.find('dev-last-done')).toContainText('Add demo players');
  await app.tap('header-back');
  await expect(app.find('map-barn')).toHaveAccessibleName(/Open/);
});
