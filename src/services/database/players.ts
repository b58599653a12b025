import { at, range } from '@/lib/lists';
import { firstPageCount, WORKBOOK_KEYS, type WorkbookKey } from '@/rules/workbooks';
import { WORLD_KEYS, worldsOpenAt, PUZZLE_TYPES, type PuzzleType } from '@/rules/worlds';
import type { Player, Standing, Workbook } from '@/types/records';

import type { Database } from './database';
import { insertPages, unopenedPage } from './pages';

export interface Family {
  /** Oldest first. */
  players: Player[];
  /** The active player's. Null until the first player exists. */
  standing: Standing | null;
}

interface StandingRow extends Workbook {
  key: WorkbookKey;
  totalStars: number;
  gritPoints: number;
  isUnlocked: number;
  metTypes: string | null;
}

export async function readStanding(database: Database, playerId: string): Promise<Standing> {
  // Every subquery is one look-up in an index, however many pages there are.
  const rows = await database.getAllAsync<StandingRow>(
    `SELECT book.id, COALESCE(worldKey, kind) AS key, difficulty, stars, totalStars, gritPoints,
       (SELECT MAX("index") + 1 FROM pages WHERE workbookId = book.id) AS pageCount,
       (SELECT MIN("index") FROM pages WHERE workbookId = book.id AND state = 'new')
         AS firstNewIndex,
       (SELECT MIN("index") FROM pages WHERE workbookId = book.id AND state = 'in_progress')
         AS firstStartedIndex,
       unlockedAt IS NOT NULL AS isUnlocked,
       (SELECT GROUP_CONCAT(puzzleType) FROM met_types WHERE playerId = players.id) AS metTypes
     FROM workbooks AS book LEFT JOIN unlocked_places USING (playerId, worldKey)
       JOIN players ON players.id = book.playerId
     WHERE players.id = ?`,
    [playerId],
  );
  const { totalStars, gritPoints, metTypes } = at(rows, 0);
  const workbooks = Object.fromEntries(
    rows.map(({ key, id, difficulty, stars, pageCount, firstNewIndex, firstStartedIndex }) => [
      key,
      { id, difficulty, stars, pageCount, firstNewIndex, firstStartedIndex },
    ]),
  ) as Standing['workbooks'];
  return {
    playerId,
    totalStars,
    gritPoints,
    unlocked: WORLD_KEYS.filter((world) => rows.some((row) => row.key === world && row.isUnlocked)),
    metTypes: PUZZLE_TYPES.filter((type) => metTypes?.split(',').includes(type)),
    workbooks,
  };
}

export async function readFamily(database: Database): Promise<Family> {
  const rows = await database.getAllAsync<Player & { isActive: number }>(
    'SELECT id, name, avatar, isActive FROM players ORDER BY rowid',
    [],
  );
  const active = rows.find((row) => row.isActive);
  return {
    players: rows.map(({ id, name, avatar }) => ({ id, name, avatar })),
    standing: active ? await readStanding(database, active.id) : null,
  };
}

/** Unlocks every world that the player's stars have reached. */
export async function unlockWorlds(
  database: Database,
  playerId: string,
  now: number,
): Promise<Standing> {
  const standing = await readStanding(database, playerId);
  const due = worldsOpenAt(standing.totalStars).filter((key) => !standing.unlocked.includes(key));
  for (const world of due) {
    await database.runAsync('INSERT INTO unlocked_places VALUES (?, ?, ?)', [playerId, world, now]);
  }
  return { ...standing, unlocked: [...standing.unlocked, ...due] };
}

export async function switchPlayer(database: Database, playerId: string): Promise<Family> {
  await database.runAsync('UPDATE settings SET activePlayerId = ?', [playerId]);
  return readFamily(database);
}

export async function addPlayer(database: Database, player: Player, now: number): Promise<Family> {
  const { changes } = await database.runAsync(
    'INSERT INTO players (id, name, avatar, createdAt) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [player.id, player.name, player.avatar, now],
  );
  if (changes === 0) return readFamily(database);

  for (const workbook of WORKBOOK_KEYS) {
    const id = `${player.id}/${workbook}`;
    await database.runAsync(
      'INSERT INTO workbooks (id, playerId, kind, worldKey) VALUES (?, ?, ?, ?)',
      workbook === 'starter'
        ? [id, player.id, 'starter', null]
        : [id, player.id, 'world', workbook],
    );
    const pages = range(firstPageCount(workbook)).map((index) =>
      unopenedPage(id, { workbook, index }),
    );
    await insertPages(database, workbook, pages, now);
  }
  await unlockWorlds(database, player.id, now);
  return switchPlayer(database, player.id);
}

export async function renamePlayer(database: Database, id: string, name: string): Promise<Family> {
  await database.runAsync('UPDATE players SET name = ? WHERE id = ?', [name, id]);
  return readFamily(database);
}

export async function removePlayer(database: Database, id: string): Promise<Family> {
  await database.runAsync('DELETE FROM players WHERE id = ?', [id]);
  await database.execAsync(
    `UPDATE settings SET activePlayerId = (SELECT id FROM players ORDER BY rowid LIMIT 1)
     WHERE activePlayerId IS NULL`,
  );
  return readFamily(database);
}

export async function meetType(
  database: Database,
  playerId: string,
  type: PuzzleType,
): Promise<void> {
  await database.runAsync('INSERT INTO met_types VALUES (?, ?) ON CONFLICT DO NOTHING', [
    playerId,
    type,
  ]);
}
