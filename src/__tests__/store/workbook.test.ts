import { range } from '@/lib/lists';
import { DAY } from '@/lib/time';
import { newPageFor, nextPageAfter } from '@/rules/access';
import { worldOf, WORLDS } from '@/rules/worlds';
import { openPage } from '@/store/page';

import { createHousehold, paidUp } from '../helpers/household';

const pagesOf = (home, workbook) =>
  home.disk.rows('SELECT * FROM pages WHERE workbookId = ? ORDER BY "index"', [
    home.standing.workbooks[workbook].id,
  ]);

describe('a new player', () => {
  it('has ten free Starter pages of ten types, with the worlds taking turns', async () => {
    const pages = pagesOf(await createHousehold(), 'starter');
    const types = pages.map((page) => page.puzzleType);
    expect(new Set(types).size).toBe(10);
    expect(types).not.toContain('scramble');
    expect(types[0]).toBe('odd_one_out');
    expect(new Set(types.slice(0, 5).map(worldOf)).size).toBe(5);
    expect(types.slice(5).map(worldOf)).toEqual(types.slice(0, 5).map(worldOf));
    expect(pages.map((page) => page.isFree)).toEqual(Array(10).fill(1));
  });

  it('has six pages in a world, three of them free, with its types taking turns', async () => {
    const pages = pagesOf(await createHousehold(), 'cornfield');
    expect(pages.map((page) => page.isFree)).toEqual([1, 1, 1, 0, 0, 0]);
    expect(pages.map((page) => page.puzzleType[0]).join('')).toBe('nenene');
  });

  it('shares no seed with another page or player', async () => {
    const { pages } = (await createHousehold({ players: ['Pip', 'Ada'] })).disk.contents();
    expect(new Set(pages.map((page) => page.seed)).size).toBe(80);
  });

  it("plays a locked world's Starter page, but not the world", async () => {
    const home = await createHousehold();
    expect(await home.openPage('starter', 1)).toBe('opened');
    expect(await home.openPage('barn', 0)).toBeUndefined();
  });

  it('is stored with the thresholds that the rules use', async () => {
    const { worlds } = (await createHousehold()).disk.contents();
    expect(worlds).toEqual(
      Object.entries(WORLDS).map(([key, { starsToUnlock }]) => ({ key, starsToUnlock })),
    );
  });
});

it("counts a Starter page's stars in its own world", async () => {
  const home = await createHousehold();
  await home.solve('starter', 0);
  await home.solve('cornfield', 0, 1);
  const { starter, pond, cornfield } = home.standing.workbooks;
  expect([starter.stars, pond.stars, cornfield.stars, home.standing.totalStars]).toEqual([
    3, 3, 2, 5,
  ]);
});

describe('difficulty', () => {
  it('is fixed when a page is first opened, and stays 1 for Starter pages', async () => {
    const home = await createHousehold({ billing: paidUp });
    await home.openPage('cornfield', 5);
    await home.solve('starter', 2);
    for (const index of range(3)) await home.solve('cornfield', index);
    expect((await home.solve('cornfield', 3)).trickierPages).toBe(true);

    const levels = [];
    for (const page of [
      ['cornfield', 4],
      ['cornfield', 5],
      ['starter', 7],
    ]) {
      await home.openPage(...page);
      levels.push(home.open.page.difficulty);
    }
    expect(levels).toEqual([2, 1, 1]);
  });

  it('is not cheered when every harder page is padlocked', async () => {
    const home = await createHousehold();
    for (const index of range(3)) await home.solve('cornfield', index);
    await home.solve('starter', 2);
    expect((await home.solve('starter', 7)).trickierPages).toBe(false);
    expect(home.standing.workbooks.cornfield.difficulty).toBe(2);
  });
});

describe('New page', () => {
  it('adds one page when none is new, however fast it is tapped', async () => {
    const home = await createHousehold({ billing: paidUp });
    for (const index of range(6)) await home.openPage('cornfield', index);
    const address = newPageFor(home.standing, 'cornfield', true);
    await Promise.all([home.dispatch(openPage(address)), home.dispatch(openPage(address))]);
    expect(pagesOf(home, 'cornfield')).toHaveLength(7);
    expect(home.standing.gritPoints).toBe(0);
  });

  it('adds nothing once the subscription is over, but begun pages still open', async () => {
    const home = await createHousehold({ billing: paidUp });
    for (const index of range(5)) await home.openPage('cornfield', index);
    await home.solve('cornfield', 5);
    home.billing = null;
    home.clock.now += 31 * DAY;
    await home.restart();

    expect(await home.openPage('cornfield', 6)).toBe('padlocked');
    expect(pagesOf(home, 'cornfield')).toHaveLength(6);
    expect(await home.openPage('cornfield', 5)).toBe('opened');
    expect((await home.solve('cornfield', 4)).stars).toBe(3);
  });

  it('goes on from a fully opened Starter Workbook to a world, and then to a padlock', async () => {
    const home = await createHousehold();
    const opened = [];
    for (let taps = 0; taps < 17; taps++) {
      const address = newPageFor(home.standing, 'starter', false);
      opened.push(
        (await home.dispatch(openPage(address))) === 'opened' ? address.workbook : 'gate',
      );
    }
    expect(opened.slice(9).join(' ')).toBe(
      'starter schoolhouse schoolhouse schoolhouse cornfield cornfield cornfield gate',
    );
    expect(pagesOf(home, 'starter')).toHaveLength(10);
  });
});

describe('Next page', () => {
  it('takes a new page here, then an unfinished one, then a new one elsewhere', async () => {
    const home = await createHousehold();
    const next = () => nextPageAfter(home.standing, 'cornfield', false);
    await home.openPage('schoolhouse', 1);
    await home.solve('cornfield', 1);
    expect(next()).toEqual({ workbook: 'cornfield', index: 0 });
    await home.solve('cornfield', 0);
    await home.solve('cornfield', 2);
    expect(next()).toEqual({ workbook: 'schoolhouse', index: 1 });
    await home.solve('schoolhouse', 1);
    expect(next()).toEqual({ workbook: 'starter', index: 0 });
  });

  it('leads through all 25 free pages and never to the gate', async () => {
    const home = await createHousehold();
    let page = { workbook: 'starter', index: 0 };
    for (; page; page = nextPageAfter(home.standing, page.workbook, false)) {
      await home.solve(page.workbook, page.index);
    }
    expect(home.standing.totalStars).toBe(75);
  });
});

it('pays 1 grit for returning, once a page a local day, and never for a done page', async () => {
  const home = await createHousehold();
  const paid = [];
  async function visit(index) {
    await home.openPage('starter', index);
    paid.push(home.open.gritForReturning);
  }
  for (const index of [0, 0, 0, 1, 1]) await visit(index);
  await home.restart();
  await visit(0);
  home.clock.minutesBehindUtc = -13 * 60;
  await visit(0);
  home.clock.minutesBehindUtc = 0;
  await visit(0);
  await home.solve('starter', 0);
  home.clock.now += 5 * DAY;
  await visit(0);
  expect(paid).toEqual([0, 1, 0, 0, 1, 0, 1, 0, 0]);
  expect(home.standing.gritPoints).toBe(8);
});
