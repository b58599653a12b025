import { paidUp } from '@/__tests__/helpers/household';
import { GAME_KINDS } from '@/games/registry';
import { range } from '@/lib/lists';
import { AVATARS } from '@/rules/players';
import { PUZZLE_TYPES } from '@/rules/worlds';
import { addPlayer } from '@/store/family';

import { fillOpenPage } from '../../dev/autoPlay';
import { answerGate, breakDisk, passGate, startAs } from '../support/farm';
import { tapsToTheEnd } from '../support/games';
import { household, seasoned } from '../support/households';
import { makeMistake, openFirstPageOf, solve } from '../support/puzzles';

const LONG_NAME = 'Wilhelmina Woodhouse';

/** Between them, these pass every screen and state. Each calls `visit` with a test id to wait for. */
export const TOURS = {
  async 'new-player'(app, visit) {
    await app.launch();
    await visit('welcome-screen');
    await app.tap('player-save');
    await visit('welcome-screen', 'with no name');
    await startAs(app, 'Pip');
    await visit('map-barn');
    await app.tap('map-pond');
    await visit('sleeping-world');
    await app.tap('sleeping-ok', 'map-starter');
    await visit('workbook-page-1');
    await app.tap('workbook-page-1');
    await visit('guide-card');
    await app.tap('guide-ok');
    await solve(app);
    await visit('celebration-screen');
    await app.tap('celebration-farm', 'map-starter', 'workbook-page-1');
    await visit('puzzle-stars');
  },

  async 'long-play'(app, visit) {
    const home = await household({ players: [LONG_NAME], billing: paidUp });
    // One page short of a new world, a new grit level and a harder difficulty, all at once.
    for (const index of range(9)) await home.solve('schoolhouse', index, 3);
    for (const index of range(4)) await home.solve('cornfield', index, 1);
    await app.page.clock.install();
    await app.launch(home);
    await app.tap('map-cornfield', 'workbook-page-5', 'puzzle-hint');
    await makeMistake(app);
    await app.tap('puzzle-check');
    await app.page.clock.fastForward('20:00');
    await visit('stretch-card');
    await app.tap('stretch-ok');
    await solve(app);
    await visit('celebration-screen', 'with all the news');

    for (const index of range(40)) await home.solve('garden', index, index % 4);
    await home.openPage('garden', 40);
    home.dispatch(fillOpenPage());
    await app.launch(home);
    await visit('map-barn', 'with every world open');
    await app.tap('map-garden');
    await visit('workbook-page-41');
    await app.tap('workbook-page-41');
    await app.find('puzzle-check').waitFor();
    await breakDisk(app, true);
    await app.find('puzzle-check').dispatchEvent('click');
    await visit('save-problem');

    home.disk.rows('PRAGMA user_version = 99');
    await app.launch(home);
    await visit('problem-screen');
  },

  async 'grown-ups'(app, visit) {
    const home = await household();
    const names = ['Ada', 'Zoë', '李明', 'Sam', 'Noor', 'Kit', LONG_NAME];
    for (const [index, name] of names.entries())
      await home.dispatch(addPlayer(name, AVATARS[index]));
    await home.solve('cornfield', 0, 1);
    await home.openPage('cornfield', 1);
    await app.launch(home);
    await app.tap('map-player');
    await visit('players-screen');
    await app.tap('players-add');
    await visit('add-player-screen');
    await app.tap('header-back', app.labelled(`Rename ${LONG_NAME}`));
    await visit('rename-player-screen');
    await app.tap('header-back', 'header-back', 'map-settings');
    await visit('settings-screen');
    await app.page.getByText('Credits').scrollIntoViewIfNeeded();
    await visit('settings-screen', 'at its end');
    await app.tap(app.labelled(`Remove ${LONG_NAME}`));
    await visit('gate-card');
    await passGate(app);
    await visit('remove-card');
    await app.tap('confirm-keep', 'header-back', 'map-cornfield');
    await visit('workbook-page-4');
    await app.tap('workbook-page-4');
    await passGate(app);
    await visit('subscription-screen');
    await app.tap('subscription-subscribe');
    await visit('subscription-status');
    await app.tap('header-back', 'workbook-page-4');
    for (const wrong of [1, 2, 3]) await answerGate(app, wrong);
    await visit('gate-locked');
  },

  async games(app, visit) {
    const home = await household({ players: [LONG_NAME, 'Pip'], billing: paidUp });
    home.disk.rows(
      "INSERT INTO family_games VALUES (1, 'memory', 'A', 'B', NULL, NULL, '{', 'playing', NULL)",
    );
    await app.launch(home);
    await app.tap('map-games');
    await visit('hub-dropped');
    await app.tap('hub-ultimate_ttt', app.find('setup-b').getByLabel('Guest'));
    await visit('setup-screen');
    await app.tap('header-help');
    await visit('guide-card');
    await app.tap('guide-ok');
    for (const kind of GAME_KINDS) {
      await app.tap('header-back');
      if (kind === 'memory') await visit('hub-resume');
      await app.tap(`hub-${kind}`, 'setup-start');
      if (kind === 'memory') await visit('drop-game-card');
      if (kind !== GAME_KINDS[0]) await app.tap('confirm-yes');
      await app.tap(...(await tapsToTheEnd(app)).slice(0, 5));
      await visit('game-screen', kind);
    }
    await app.tap(...(await tapsToTheEnd(app)));
    await visit('result-screen');
  },

  async puzzles(app, visit) {
    await app.launch(await seasoned(5));
    for (const type of PUZZLE_TYPES) {
      await openFirstPageOf(app, type);
      await app.tap('puzzle-hint');
      await visit('puzzle-reread', type);
      await app.tap('header-back', 'header-back');
    }
  },
};
