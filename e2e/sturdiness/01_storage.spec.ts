import { App } from '../support/App';
import { breakDisk, expectOnMap } from '../support/farm';
import { household } from '../support/households';
import { fillIn } from '../support/puzzles';
import { closeApp, readDatabaseFile, writeDatabaseFile } from '../support/storedFile';
import { expect, test } from '../support/test';

test('a failed save keeps the work on screen, and rewards only once it is stored', async ({
  app,
}) => {
  await app.launch(await household());
  await app.tap('map-starter', 'workbook-page-1');
  await fillIn(app);
  await app.database();
  await breakDisk(app, true);
  await app.find('puzzle-check').dispatchEvent('click');
  await app.tap('save-retry');
  await expect(app.find('save-problem')).toContainText("Couldn't save — try again");
  await expect(app.labelled(/filled in/)).toHaveCount(5);

  await breakDisk(app, false);
  await app.tap('save-retry', 'celebration-farm');
  await app.restart();
  await expectOnMap(app, { stars: 3, grit: 5 });
});

test('a second tab says so, and opens once the first is closed', async ({ app, page, context }) => {
  await app.launch(await household());
  await expect(app.find('map-screen')).toBeVisible();
  const second = new App(await context.newPage());
  await second.launch();
  await expect(second.find('problem-screen')).toContainText('another tab');
  await closeApp(page);
  await second.tap('problem-retry');
  await expect(second.find('map-player')).toContainText('Pip');
});

const USER_VERSION_BYTE = 63;

for (const [kind, spoil, message] of [
  ['damaged', (bytes) => bytes.fill(7, 16, 200), 'Nothing has been deleted'],
  ['newer', (bytes) => bytes.with(USER_VERSION_BYTE, 99), 'newer version'],
]) {
  test(`a ${kind} database gets a calm screen and is left untouched`, async ({ app, page }) => {
    const bytes = spoil(await (await household()).saved());
    await writeDatabaseFile(page, bytes);
    await app.launch();
    await Promise.all([page.waitForEvent('load'), app.tap('problem-retry')]);
    await expect(app.find('problem-screen')).toContainText(message);
    expect((await readDatabaseFile(page)).equals(bytes)).toBe(true);
  });
}
