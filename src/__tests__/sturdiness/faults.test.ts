import { seatFor } from '@/rules/seats';
import { addPlayer, meetType, removePlayer, renamePlayer, switchPlayer } from '@/store/family';
import { loadGame, playGameMove, startGame } from '@/store/game';
import { openPage } from '@/store/page';
import { checkPage, takeHint } from '@/store/play';
import { changeSettings } from '@/store/settings';
import { openStorage, triedAgain } from '@/store/storage';
import { requestSubscription } from '@/store/subscription';

import { fillOpenPage } from '../../../dev/autoPlay';
import { addLocalBilling } from '../helpers/billing';
import { createHousehold, settled } from '../helpers/household';

const starter = (index) => openPage({ workbook: 'starter', index });

/** Ada is id-1. Pip is playing, with five stars, a page ready to check and a damaged one. */
const WRITES = {
  'adding a player': addPlayer('Zoë', 'cat'),
  'switching player': switchPlayer('id-1'),
  'renaming a player': renamePlayer('id-1', 'Ida'),
  'removing a player': removePlayer('id-2'),
  'meeting a type': meetType('rotation'),
  'starting a page': starter(5),
  'mending a page and returning to it': starter(3),
  'saving a page': takeHint(),
  'solving a page that unlocks a world': checkPage(),
  'changing a setting': changeSettings({ musicOn: false }),
  subscribing: requestSubscription('purchase'),
  'playing a game move': playGameMove(40),
};

let bytes;

beforeAll(async () => {
  const home = await createHousehold({ players: ['Ada', 'Pip'] });
  await home.solve('starter', 0);
  await home.solve('starter', 1, 1);
  await home.openPage('starter', 3);
  home.disk.rows("UPDATE pages SET progressJson = '{' WHERE id = ?", [home.open.page.id]);
  await home.openPage('starter', 2);
  home.dispatch(takeHint());
  home.dispatch(fillOpenPage());
  const [a, b] = home.state.family.players.map(seatFor);
  home.dispatch(startGame('ultimate_ttt', { a, b }));
  bytes = await home.saved();
});

async function readyHousehold() {
  const home = await createHousehold({ players: [], bytes: bytes.slice(), seed: 'new' });
  await addLocalBilling(home);
  await home.dispatch(starter(2));
  await home.dispatch(loadGame());
  return home;
}

/** Runs a write, and breaks the statement at this position `times` times. */
async function runBroken(write, { position, when, times, crash = false }) {
  const home = await readyHousehold();
  let seen = 0;
  let left = times;
  let target;
  home.disk[when] = (sql) => {
    if (seen++ === position) target = sql;
    if (sql !== target || left-- <= 0) return undefined;
    return crash ? new Promise(() => {}) : Promise.reject(new Error('Disk full'));
  };
  const result = home.dispatch(write);
  await settled();
  return { home, result };
}

describe.each(Object.entries(WRITES))('%s', (_, write) => {
  const faults = [];
  /** The database before the write, and after each of its transactions. */
  const wholeStates = [];
  let expected;

  const outcomeOf = async ({ home, result }) =>
    JSON.stringify([await result, home.state, home.disk.contents()]);

  beforeAll(async () => {
    const home = await readyHousehold();
    const noteWholeState = () => wholeStates.push(JSON.stringify(home.disk.contents()));
    noteWholeState();
    home.disk.after = (sql) => {
      const position = faults.length / 2;
      faults.push({ position, when: 'before' }, { position, when: 'after' });
      if (sql === 'COMMIT') noteWholeState();
    };
    const result = home.dispatch(write);
    await settled();
    expected = await outcomeOf({ home, result });
    expect(wholeStates.at(-1)).not.toBe(wholeStates[0]);
  });

  it('goes unnoticed when any one statement fails', async () => {
    for (const fault of faults) {
      expect(await outcomeOf(await runBroken(write, { ...fault, times: 1 }))).toBe(expected);
    }
  });

  it('asks to try again when one fails twice, and then works', async () => {
    for (const fault of faults) {
      const run = await runBroken(write, { ...fault, times: 2 });
      expect(run.home.state.storage.stuck).not.toBeNull();
      expect(run.home.standing.totalStars).toBe(5);
      expect(wholeStates).toContain(JSON.stringify(run.home.disk.contents()));
      run.home.dispatch(triedAgain());
      await settled();
      expect(await outcomeOf(run)).toBe(expected);
    }
  });

  it('leaves all of the change or none after a crash at any statement', async () => {
    for (const fault of faults) {
      const { home } = await runBroken(write, { ...fault, times: 1, crash: true });
      await home.launch().dispatch(openStorage());
      expect(home.state.storage.status).toBe('open');
      expect(wholeStates).toContain(JSON.stringify(home.disk.contents()));
    }
  });
});

it('keeps moves made while a save is stuck, on screen and then in order', async () => {
  const home = await createHousehold();
  await home.dispatch(starter(0));
  home.disk.before = () => Promise.reject(new Error('Disk full'));
  home.dispatch(fillOpenPage());
  const { progress } = home.open;
  await settled();
  home.dispatch(triedAgain());
  await settled();
  expect(home.state.storage.stuck).toBe('write');
  expect(home.open.progress).toBe(progress);

  home.disk.before = () => {};
  home.dispatch(triedAgain());
  await home.restart();
  await home.dispatch(starter(0));
  expect(home.open.progress).toEqual(progress);
});
