import { paidUp } from '@/__tests__/helpers/household';

import { savedPlay, tapsToTheEnd } from '../support/games';
import { household } from '../support/households';
import { expect, test } from '../support/test';

/** Board then cell. The first player wins. */
const ULTIMATE_WIN = '05 52 23 31 16 61 18 81 17 70 03 32 24 41 25 50 04';

async function start(app, kind) {
  await app.launch(await household({ players: ['Ada', 'Pip'], billing: paidUp }));
  await app.tap('map-games', `hub-${kind}`, 'setup-start');
}

test('Acceptance 10: Ultimate Tic-Tac-Toe ends with Rematch and leaves no history', async ({
  app,
}) => {
  const home = await household();
  await app.launch(home);
  const { settings, ...before } = home.disk.contents();
  await app.tap('map-games', 'hub-ultimate_ttt', 'setup-start');
  await expect(app.page.getByRole('alert')).toContainText('empty');
  await app.find('setup-guest-b').fill('Granny');
  await app.tap('setup-start');

  const [first, ...rest] = ULTIMATE_WIN.split(' ').map((move) => `game-move-${parseInt(move, 9)}`);
  await app.tap(first);
  await expect(app.find('game-banner')).toHaveText('Pass to Granny');
  await app.tap(...rest);
  await expect(app.find('result-screen')).toContainText('Pip wins!');

  const database = await app.database();
  expect(database.contents()).toMatchObject(before);
  expect(Buffer.from(database.bytes()).includes('Granny')).toBe(false);
  await app.tap('result-rematch');
  await expect(app.find('game-banner')).toHaveText('Granny starts');
});

for (const kind of ['memory', 'dots_boxes', 'four_row']) {
  test(`${kind} resumes after a restart and is played to its end`, async ({ app }) => {
    await start(app, kind);
    const taps = await tapsToTheEnd(app);
    await app.tap(...taps.slice(0, 3));
    await app.restart();
    await app.tap('map-games', 'hub-resume', ...taps.slice(3));
    await expect(app.find('game-banner')).toHaveText(/wins!/);
    await app.tap('result-hub');
    await expect(app.find('hub-screen')).toBeVisible();
    await expect(app.find('hub-resume')).toHaveCount(0);
  });
}

test('fast taps never play two moves or turn a third card', async ({ app }) => {
  await start(app, 'four_row');
  await app.tapQuickly('game-move-3', 'game-move-3');
  expect((await savedPlay(app)).moves).toEqual([3]);

  await app.tap('header-back', 'hub-memory', 'setup-start');
  await expect(app.find('drop-game-card')).toBeVisible();
  await app.tap('confirm-yes');
  const { faces } = (await savedPlay(app)).position;
  const cards = [0, 1, 2].map((face) => faces.indexOf(face));
  await app.tapQuickly(...cards.map((card) => `game-move-${card}`));
  await expect(app.find('game-banner')).toHaveText('Pass to Ada');
  expect((await savedPlay(app)).moves).not.toContain(cards[2]);
});
