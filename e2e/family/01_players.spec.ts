import { addPlayer } from '@/store/family';

import { expectOnMap, passGate, startAs } from '../support/farm';
import { household } from '../support/households';
import { expect, test } from '../support/test';

test('Acceptance 2: switching player changes the stars, pages and unlocks', async ({ app }) => {
  const home = await household({ players: ['Ada', 'Pip'] });
  await home.solve('cornfield', 0);
  await home.solve('cornfield', 1);
  await app.launch(home);

  for (const [name, stars, grit, garden, page] of [
    ['Ada', 0, 0, /Locked/, /New$/],
    ['Pip', 6, 10, /Open/, /Done, 3 stars$/],
  ]) {
    await app.tap('map-player');
    await expect(app.find('players-screen')).not.toContainText(/\d/);
    await app.tap(app.labelled(name));
    await expect(app.find('map-player')).toContainText(name);
    await expectOnMap(app, { stars, grit });
    await expect(app.find('map-garden')).toHaveAccessibleName(garden);
    await app.tap('map-cornfield');
    await expect(app.find('workbook-page-1')).toHaveAccessibleName(page);
    await app.tap('header-back');
  }
});

test("Acceptance 9: removing a player takes only that player's data", async ({ app }) => {
  const home = await household({ players: ['Ada'] });
  await home.solve('starter', 0, 1);
  const { settings, ...adaAlone } = home.disk.contents();
  await home.dispatch(addPlayer('Pip', 'cat'));
  await home.solve('starter', 0);
  await app.launch(home);

  await app.tap('map-settings', app.labelled('Remove Pip'));
  await passGate(app);
  await app.tap('confirm-keep', app.labelled('Remove Pip'));
  await passGate(app);
  await expect(app.find('remove-card')).toContainText('Remove Pip?');
  await app.tap('confirm-yes');

  await expect(app.find('settings-remove')).toHaveCount(1);
  await expect(app.labelled('Remove Ada')).toBeDisabled();
  expect((await app.database()).contents()).toMatchObject(adaAlone);
  await app.tap('header-back');
  await expectOnMap(app, { stars: 2, grit: 7 });
});

test('a refused name gets its cause and stays as typed', async ({ app }) => {
  await app.launch(await household({ players: ['Zoë', 'Pip'] }));
  await app.tap('map-player', 'players-add');
  for (const [typed, cause] of [
    ['', /empty/],
    ['a'.repeat(21), /too long/],
    ['   ', /empty/],
    ['pip', /already/],
    ['\u200B\u200D', /empty/],
    ['ZOË', /already/],
  ]) {
    await app.find('player-name').fill(typed);
    await app.tap('player-save');
    await expect(app.page.getByRole('alert')).toHaveText(cause);
    await expect(app.find('player-name')).toHaveValue(typed);
  }
});

test('names in any script, emoji and markup are added, renamed and kept as typed', async ({
  app,
}) => {
  await app.launch(await household());
  await app.tap('map-settings', 'players-add');
  await startAs(app, '🦊'.repeat(20));
  await app.tap('map-player', 'players-add');
  await startAs(app, 'ليلى 李明');
  await app.tap('map-player', app.labelled('Rename Pip'));
  await app.find('player-name').fill('<b>{{name}}$t(x)');
  await app.tap('player-save');
  await expect(app.labelled('Rename <b>{{name}}$t(x)')).toBeVisible();

  await app.restart();
  await app.tap('map-settings');
  await expect(app.find('players-switch')).toContainText([
    '<b>{{name}}$t(x)',
    '🦊'.repeat(20),
    'ليلى 李明',
  ]);
});
