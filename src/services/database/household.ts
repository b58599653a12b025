import * as v from 'valibot';

import { at } from '@/lib/lists';
import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@/rules/entitlement';
import type { FamilyGame, Settings } from '@/types/records';

import type { Database } from './database';

// What every player on the device shares: settings, the subscription and the game in progress.

export async function readSettings(database: Database): Promise<Settings> {
  const rows = await database.getAllAsync<Settings>(
    `SELECT musicOn, soundOn, sessionStartedAt, lastSeenAt, gateWrongAnswers, gateLockedUntil
     FROM settings`,
    [],
  );
  const row = at(rows, 0);
  return { ...row, musicOn: Boolean(row.musicOn), soundOn: Boolean(row.soundOn) };
}

export async function saveSettings(
  database: Database,
  { musicOn, soundOn, sessionStartedAt, lastSeenAt, gateWrongAnswers, gateLockedUntil }: Settings,
): Promise<void> {
  await database.runAsync(
    `UPDATE settings SET musicOn = ?, soundOn = ?, sessionStartedAt = ?, lastSeenAt = ?,
       gateWrongAnswers = ?, gateLockedUntil = ?`,
    [musicOn, soundOn, sessionStartedAt, lastSeenAt, gateWrongAnswers, gateLockedUntil],
  );
}

/** A missing or damaged entitlement counts as none, until billing next answers. */
export async function readEntitlement(database: Database): Promise<Entitlement> {
  const [row] = await database.getAllAsync<{ active: unknown }>('SELECT * FROM entitlement', []);
  const result = v.safeParse(entitlementSchema, { ...row, active: row?.active === 1 });
  return result.success ? result.output : NO_ENTITLEMENT;
}

export async function saveEntitlement(
  database: Database,
  { active, productId, expiresAt, lastCheckedAt }: Entitlement,
): Promise<void> {
  const values = [active, productId, expiresAt, lastCheckedAt];
  await database.runAsync('REPLACE INTO entitlement VALUES (1, ?, ?, ?, ?)', values);
}

interface GameRow extends Omit<FamilyGame, 'seats'> {
  playerA: string;
  playerB: string;
  playerAId: string | null;
  playerBId: string | null;
}

export async function readGame(database: Database): Promise<FamilyGame | null> {
  const [row] = await database.getAllAsync<GameRow>('SELECT * FROM family_games', []);
  if (!row) return null;
  const seats = {
    a: { name: row.playerA, playerId: row.playerAId },
    b: { name: row.playerB, playerId: row.playerBId },
  };
  return { id: row.id, gameKind: row.gameKind, stateJson: row.stateJson, seats };
}

/** At most one game is kept, and null keeps none. */
export async function saveGame(database: Database, game: FamilyGame | null): Promise<void> {
  await database.execAsync('DELETE FROM family_games');
  if (!game) return;
  const { a, b } = game.seats;
  await database.runAsync(
    `INSERT INTO family_games (id, gameKind, playerA, playerB, playerAId, playerBId, stateJson)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [game.id, game.gameKind, a.name, b.name, a.playerId, b.playerId, game.stateJson],
  );
}
