import { readdirSync, readFileSync } from 'node:fs';

import app from '../../../app.json';
import { solveOpenPage } from '../../../dev/autoPlay';
import { createHousehold } from '../helpers/household';
import { inventoryOf, STORED_FOLDER } from './inventory';

const RELEASES = readdirSync(STORED_FOLDER).flatMap((file) => file.match(/^(.*)\.db$/)?.[1] ?? []);

it('has a stored database for this release', () => {
  expect(RELEASES).toContain(app.expo.version);
});

describe.each(RELEASES)('a database stored by release %s', (release) => {
  const open = () =>
    createHousehold({ players: [], bytes: readFileSync(`${STORED_FOLDER}/${release}.db`) });
  const asStored = JSON.parse(readFileSync(`${STORED_FOLDER}/${release}.json`, 'utf8'));

  it('opens whole, with no page made again', async () => {
    const home = await open();
    const puzzles = () => home.disk.rows('SELECT id, progressJson FROM pages');
    const before = puzzles();

    expect(await inventoryOf(home)).toMatchObject(asStored);
    expect(puzzles()).toEqual(before);
  });

  it('has a page of each type and level that can be finished', async () => {
    const home = await open();
    const { workbooks } = asStored.players.find(({ id }) => id === asStored.activePlayerId);
    const finished = new Set();
    for (const [workbook, { pages }] of Object.entries(workbooks)) {
      const unfinished = pages.filter(({ state }) => state === 'in_progress');
      for (const { index, puzzleType, difficulty } of unfinished) {
        await home.openPage(workbook, index);
        expect(await home.dispatch(solveOpenPage(0))).toMatchObject({ stars: 2 });
        finished.add(`${puzzleType} ${difficulty}`);
      }
    }
    expect(finished.size).toBeGreaterThanOrEqual(55);
  });
});
