// Stores a family's database as this release writes it, for every later release to open.
import { writeFileSync } from 'node:fs';

import { createHousehold, paidUp } from '@/__tests__/helpers/household';
import { wrongMove } from '@/__tests__/helpers/mistakes';
import { inventoryOf, STORED_FOLDER } from '@/__tests__/release/inventory';
import { range } from '@/lib/lists';
import { DIFFICULTIES } from '@/puzzles/contract';
import { seatFor } from '@/rules/seats';
import { firstPageCount } from '@/rules/workbooks';
import { puzzleTypesOf, WORLD_KEYS } from '@/rules/worlds';
import { playGameMove, startGame } from '@/store/game';
import { checkPage, makeMove, takeHint } from '@/store/play';
import { changeSettings } from '@/store/settings';

import app from '../app.json';

async function leaveHalfDone(home, world, index) {
  await home.openPage(world, index);
  home.dispatch(takeHint());
  home.dispatch(takeHint());
  home.dispatch(makeMove(() => wrongMove(home.open.progress)));
  await home.dispatch(checkPage());
}

async function store() {
  const home = await createHousehold({ players: ['Zoë 🦊', 'Pip'], billing: paidUp });
  for (const index of range(firstPageCount('starter')))
    await home.solve('starter', index, index % 4);

  for (const difficulty of DIFFICULTIES) {
    home.disk.rows("UPDATE workbooks SET difficulty = ? WHERE kind = 'world'", [difficulty]);
    await home.restart();
    for (const world of WORLD_KEYS) {
      const types = puzzleTypesOf(world).length;
      for (const turn of range(types))
        await leaveHalfDone(home, world, (difficulty - 1) * types + turn);
    }
  }

  const seats = { a: seatFor(home.state.family.players[0]), b: { name: 'Granny', playerId: null } };
  home.dispatch(startGame('memory', seats));
  const { faces } = home.state.game.play.position;
  for (const card of [0, faces.lastIndexOf(faces[0])]) home.dispatch(playGameMove(card));
  home.dispatch(changeSettings({ musicOn: false }));

  const bytes = await home.saved();
  const file = `${STORED_FOLDER}/${app.expo.version}`;
  // A release's files are never written twice.
  writeFileSync(`${file}.db`, bytes, { flag: 'wx' });
  const inventory = await inventoryOf(await createHousehold({ players: [], bytes }));
  writeFileSync(`${file}.json`, `${JSON.stringify(inventory)}\n`);
}

void store();
