import { range } from '@/lib/lists';
import { isSolved } from '@/puzzles/contract';
import { startProgress, verdictsOf } from '@/puzzles/progress';
import { PUZZLE_TYPES, puzzleTypesOf, worldOf } from '@/rules/worlds';
import { createRepository } from '@/services/database/repository';
import { loadGame, startGame } from '@/store/game';
import { takeHint } from '@/store/play';
import { openStorage } from '@/store/storage';
import { selectSubscribed } from '@/store/subscription';

import { createDisk } from '../helpers/disk';
import { createHousehold, paidUp, settled } from '../helpers/household';

const edited = (change) => (json) => {
  const progress = JSON.parse(json);
  change(progress, progress.boards[0]);
  return JSON.stringify(progress);
};

const foreign = ({ puzzleType }) =>
  startProgress({
    puzzleType: PUZZLE_TYPES.at(PUZZLE_TYPES.indexOf(puzzleType) - 1),
    difficulty: 1,
    seed: 'x',
  });

const wild = (value) =>
  JSON.parse(
    JSON.stringify(value),
    (_, leaf) => ({ number: -9999, string: '?' })[typeof leaf] ?? leaf,
  );

const DAMAGE = {
  'cut short': (json) => json.slice(0, -9),
  empty: () => '',
  null: () => 'null',
  'of the wrong shape': () => '{"version":1,"boards":{}}',
  'without boards': edited((progress) => (progress.boards = [])),
  'without a round': edited((_, board) => (board.round = null)),
  'with a round out of range': edited((_, board) => (board.round = wild(board.round))),
  'with an answer out of range': edited((_, board) => (board.answer = wild(board.answer))),
  'with a part that is not there': edited((_, board) => (board.answer = { nowhere: 1 })),
  'showing a board that is not there': edited((progress) => (progress.shown = 9)),
  'with a hint out of range': edited((progress) => (progress.hints[0].board = 9)),
  "another type's": (json) => JSON.stringify(foreign(JSON.parse(json))),
  "with another type's rounds": edited((progress) => (progress.boards = foreign(progress).boards)),
};

describe.each(PUZZLE_TYPES)('a damaged %s page', (type) => {
  const address = [worldOf(type), puzzleTypesOf(worldOf(type)).indexOf(type)];
  let home;
  let fresh;

  beforeEach(async () => {
    home = await createHousehold();
    for (const index of range(6)) await home.solve('starter', index);
    await home.openPage(...address);
    await home.openPage(...address);
    fresh = home.open.progress;
    home.dispatch(takeHint());
    home.dispatch(takeHint());
  });

  async function afterEachDamage(inspect) {
    await settled();
    const { standing } = home;
    const json = JSON.stringify(home.open.progress);
    for (const [kind, damage] of Object.entries(DAMAGE)) {
      home.disk.rows('UPDATE pages SET progressJson = ?, hintsUsed = 2 WHERE id = ?', [
        damage(json),
        home.open.page.id,
      ]);
      await home.restart();
      await home.openPage(...address);
      expect(home.standing).toEqual(standing);
      inspect(kind, home.open);
    }
  }

  it('is made again from its seed, with stars and grit kept', () =>
    afterEachDamage((kind, { page, progress }) => {
      expect([kind, page.hintsUsed, progress]).toEqual([kind, 0, fresh]);
    }));

  it('stays done and shows its solution', async () => {
    await home.solve(...address);
    await afterEachDamage((kind, { page, progress }) => {
      expect([kind, page.state, page.stars]).toEqual([kind, 'done', 2]);
      expect(progress.boards[0].round).toEqual(fresh.boards[0].round);
      expect(verdictsOf(progress).every(isSolved)).toBe(true);
    });
  });
});

it.each([
  '{"version":1,"seed":"s","mov',
  'null',
  '{"version":1,"seed":"s","moves":"0"}',
  '{"version":1,"seed":"s","moves":[7]}',
  '{"version":1,"seed":"s","moves":[0,1,0,1,0,1,0]}',
])('drops the damaged game %s, and says so once', async (stateJson) => {
  const home = await createHousehold({ billing: paidUp });
  const [a, b] = ['Mum', 'Dad'].map((name) => ({ name, playerId: null }));
  home.dispatch(startGame('four_row', { a, b }));
  await home.restart();
  home.disk.rows('UPDATE family_games SET stateJson = ?', [stateJson]);
  expect([await home.dispatch(loadGame()), await home.dispatch(loadGame())]).toEqual([true, false]);
  expect([home.state.game, home.disk.contents().family_games]).toEqual([null, []]);
});

it('counts a damaged entitlement as none until billing answers', async () => {
  const home = await createHousehold({ billing: paidUp });
  home.disk.rows("UPDATE entitlement SET lastCheckedAt = 'soon'");
  const subscribed = [];
  for (const billing of [null, paidUp]) {
    home.billing = billing;
    await home.restart();
    subscribed.push(selectSubscribed(home.state));
  }
  expect(subscribed).toEqual([false, true]);
});

describe('a database that does not open', () => {
  async function expectLeftAlone(bytes, status) {
    const home = await createHousehold({ players: [], bytes: bytes.slice() });
    await home.dispatch(openStorage());
    expect(home.state.storage.status).toBe(status);
    expect(Buffer.compare(home.disk.bytes(), bytes)).toBe(0);
  }

  it('is left as it is when it is damaged', async () => {
    const bytes = await (await createHousehold()).saved();
    await expectLeftAlone(bytes.fill(7, 4096, 8192), 'unreadable');
  });

  it('is left as it is when a newer release wrote it', async () => {
    const { disk } = await createHousehold();
    disk.rows('PRAGMA user_version = 999');
    await expectLeftAlone(disk.bytes(), 'newerRelease');
  });

  it('opens on another try, whichever statement of a first launch failed', async () => {
    for (const when of ['before', 'after']) {
      for (const position of range(8)) {
        const disk = await createDisk();
        const repository = createRepository(disk.connect, async () => {});
        let seen = 0;
        disk[when] = () => seen++ === position && Promise.reject(new Error('Disk full'));
        await expect(repository.open()).rejects.toThrow();
        expect((await repository.open()).settings.musicOn).toBe(true);
      }
    }
  });
});
