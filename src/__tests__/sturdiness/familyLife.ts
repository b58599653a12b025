import assert from 'node:assert/strict';

import { sum } from '@/lib/lists';
import { seededRandom } from '@/lib/random';
import { DAY, MINUTE } from '@/lib/time';
import { addPlayer, removePlayer, renamePlayer, switchPlayer } from '@/store/family';
import { checkPage, makeMove, showBoard, takeHint } from '@/store/play';
import { enterForeground } from '@/store/session';
import { requestSubscription, selectSubscribed } from '@/store/subscription';

import { fillOpenPage } from '../../../dev/autoPlay';
import { addLocalBilling } from '../helpers/billing';
import { createHousehold, settled } from '../helpers/household';
import { EXAMINERS } from '../puzzles/examiners';

// The model is a ledger kept from the spec's own numbers, apart from the app's rules.
const THRESHOLDS = { schoolhouse: 0, cornfield: 0, garden: 6, pond: 12, barn: 18 };
const STARS_BY_HINTS = [3, 2, 2, 1];
const NAMES = ['Pip', 'pip', 'Zoë', 'ZOË', 'Ada', "O'Neil", '🦊', ' '];

const anyPlayer = ({ home, random }) => random.pick(home.state.family.players).id;

async function open(life) {
  const { home, random, ledger } = life;
  const { playerId, unlocked, workbooks } = home.standing;
  const workbook = random.pick(['starter', ...unlocked]);
  const index = random.int(0, workbooks[workbook].pageCount - Number(workbook === 'starter'));
  const { pages } = ledger[playerId];
  const known = pages[`${workbook}/${index}`];
  const allowed = known || workbook === 'starter' || index < 3 || selectSubscribed(home.state);
  assert.equal(await home.openPage(workbook, index), allowed ? 'opened' : 'padlocked');
  if (!allowed) return;

  if (known)
    assert.equal(JSON.stringify(home.open.progress.boards), known.boards, 'A page changed');
  if (known && !known.stars) {
    known.days.add(Math.floor((home.clock.now - home.clock.minutesBehindUtc * MINUTE) / DAY));
  }
  life.page = pages[`${workbook}/${index}`] ??= { stars: 0, grit: 0, days: new Set() };
}

async function check({ home, page }) {
  const reward = await home.dispatch(checkPage());
  const { hints, boards } = home.open.progress;
  page.slipped ||= boards.some(({ marks }) => marks.length > 0);
  if (!reward) return;
  assert.equal(page.stars, 0, 'A page paid twice');
  page.stars = STARS_BY_HINTS[hints.length];
  page.grit = 5 + (page.slipped ? 3 : 0) + (hints.length > 0 ? 2 : 0);
}

function move({ home, random }) {
  const { puzzleType, boards, shown } = home.open.progress;
  const { randomMove } = EXAMINERS[puzzleType];
  home.dispatch(makeMove((answer) => randomMove(boards[shown].round, answer, random)));
}

function travel({ home, random }) {
  home.clock.now += random.pick([-40 * DAY, -DAY, -MINUTE, MINUTE, DAY / 2, DAY, 40 * DAY]);
  home.clock.minutesBehindUtc = random.int(-14, 12) * 60;
  home.dispatch(enterForeground());
}

function restart(life) {
  life.page = null;
  return life.home.restart();
}

/** Each action with how often it is picked. */
const ON_A_PAGE = [
  [5, move],
  [3, check],
  [3, ({ home }) => home.dispatch(takeHint())],
  [2, ({ home, page }) => page.stars || home.dispatch(fillOpenPage())],
  [
    1,
    ({ home, random }) =>
      home.dispatch(showBoard(random.int(0, home.open.progress.boards.length - 1))),
  ],
  [2, (life) => (life.page = null)],
  [1, travel],
  [1, restart],
];

const ON_THE_FARM = [
  [24, open],
  [2, ({ home, random }) => home.dispatch(addPlayer(random.pick(NAMES), 'cat'))],
  [3, (life) => life.home.dispatch(switchPlayer(anyPlayer(life)))],
  [
    1,
    (life) =>
      life.home.dispatch(renamePlayer((life.subject = anyPlayer(life)), life.random.pick(NAMES))),
  ],
  [1, (life) => life.home.dispatch(removePlayer((life.subject = life.leaving = anyPlayer(life))))],
  [2, ({ home }) => home.dispatch(requestSubscription('purchase'))],
  [1, ({ home }) => home.billing.endSubscription().then(() => home.dispatch(enterForeground()))],
  [1, travel],
  [1, restart],
];

function rowsOf(disk, { isActive, ...player }) {
  const own = (table) => disk.rows(`SELECT * FROM ${table} WHERE playerId = ?`, [player.id]);
  return {
    player,
    workbooks: own('workbooks'),
    events: own('grit_events'),
    unlocks: own('unlocked_places'),
    pages: disk.rows(
      `SELECT pages.stars, state, updatedAt, LENGTH(progressJson) FROM pages
       JOIN workbooks ON workbooks.id = workbookId WHERE playerId = ? AND state <> 'new'`,
      [player.id],
    ),
  };
}

function audit({ home, ledger, subject, leaving }) {
  const players = home.disk.rows('SELECT * FROM players');
  const active = players.filter((player) => player.isActive);
  const [{ activePlayerId }] = home.disk.rows('SELECT activePlayerId FROM settings');
  assert.equal(active.map(({ id }) => id).join(), activePlayerId);
  const { playerId, totalStars, gritPoints } = home.standing;
  assert.equal(
    [playerId, totalStars, gritPoints].join(),
    [activePlayerId, active[0].totalStars, active[0].gritPoints].join(),
  );

  for (const id of Object.keys(ledger)) {
    if (players.some((player) => player.id === id)) continue;
    assert.equal(id, leaving, 'A player vanished');
    delete ledger[id];
  }

  for (const player of players) {
    const entry = (ledger[player.id] ??= { pages: {} });
    const rows = rowsOf(home.disk, player);
    // The ledger only ever grows, so agreeing with it also means that nothing has fallen.
    const stars = sum(Object.values(entry.pages).map((page) => page.stars));
    const grit = sum(Object.values(entry.pages).map((page) => page.grit + page.days.size));
    const worlds = Object.keys(THRESHOLDS).filter((world) => stars >= THRESHOLDS[world]);

    assert.equal(player.totalStars, stars);
    assert.equal(sum(rows.pages.map((page) => page.stars)), stars);
    assert.equal(sum(rows.workbooks.map((book) => (book.worldKey ? book.stars : 0))), stars);
    assert.equal(player.gritPoints, grit);
    assert.equal(sum(rows.events.map((event) => event.points)), grit);
    assert.equal(
      rows.unlocks
        .map((row) => row.worldKey)
        .sort()
        .join(),
      worlds.sort().join(),
    );

    const snapshot = JSON.stringify(rows);
    if (player.id !== subject)
      assert.equal(snapshot, entry.snapshot ?? snapshot, 'A bystander changed');
    entry.snapshot = snapshot;
  }
}

/** Plays random family life, auditing after every step. Gives the most stars that anyone had. */
export async function liveFamilyLife(seed: string, steps: number) {
  const home = await createHousehold({ seed });
  await addLocalBilling(home);
  const life = {
    home,
    random: seededRandom(seed),
    ledger: {},
    page: null,
    subject: null,
    leaving: null,
  };
  let mostStars = 0;
  audit(life);

  for (let step = 0; step < steps; step++) {
    const choices = life.page ? ON_A_PAGE : ON_THE_FARM;
    const act = life.random.pick(choices.flatMap(([weight, action]) => Array(weight).fill(action)));
    Object.assign(life, { subject: home.standing.playerId, leaving: null });
    await act(life);
    await settled();
    if (life.page) life.page.boards = JSON.stringify(home.open.progress.boards);
    audit(life);
    mostStars = Math.max(mostStars, home.standing.totalStars);
  }
  home.disk.close();
  return mostStars;
}
