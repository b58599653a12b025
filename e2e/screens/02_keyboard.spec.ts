import { household } from '../support/households';
import { SIZES } from '../support/sites';
import { expect, test } from '../support/test';

// A browser here shows no keyboard, so the window shrinks as a phone's screen would.
const ABOVE_KEYBOARD = { ...SIZES.phone, height: 330 };

async function expectUsableWithKeyboard(app, field, button) {
  await app.tap(field);
  await app.page.setViewportSize(ABOVE_KEYBOARD);
  for (const part of [field, button]) await expect(app.find(part)).toBeInViewport({ ratio: 1 });
  await app.page.setViewportSize(SIZES.phone);
}

test('the keyboard hides no field and no button', async ({ app }) => {
  await app.launch();
  await expectUsableWithKeyboard(app, 'player-name', 'player-save');

  await app.launch(await household({ players: ['Ada', 'Ben', 'Cleo', 'Dev', 'Pip'] }));
  await app.tap('map-player', app.labelled('Rename Pip'));
  await expectUsableWithKeyboard(app, 'player-name', 'player-save');
  await app.tap('header-back', 'players-add');
  await expectUsableWithKeyboard(app, 'player-name', 'player-save');
  await app.tap('header-back', 'header-back', 'map-games', 'hub-memory');
  await app.tap(app.find('setup-b').getByLabel('Guest'));
  await expectUsableWithKeyboard(app, 'setup-guest-b', 'setup-start');
});
