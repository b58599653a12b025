import { Mutex } from 'async-mutex';

import type { Entitlement } from '@/rules/entitlement';
import type { Settings } from '@/types/records';

import type { Database } from './database';
import * as household from './household';
import { migrate } from './migrations';
import * as milestones from './milestones';
import * as pages from './pages';
import * as players from './players';

const READS = {
  readPage: pages.readPage,
  readPageSummaries: pages.readPageSummaries,
  readGame: household.readGame,
};

// Each write must be safe to repeat: a commit can succeed and still report failure.
const WRITES = {
  addPlayer: players.addPlayer,
  switchPlayer: players.switchPlayer,
  renamePlayer: players.renamePlayer,
  removePlayer: players.removePlayer,
  meetType: players.meetType,
  savePage: pages.savePage,
  mendPage: pages.mendPage,
  startPage: milestones.startPage,
  returnToPage: milestones.returnToPage,
  solvePage: milestones.solvePage,
  saveSettings: household.saveSettings,
  saveEntitlement: household.saveEntitlement,
  saveGame: household.saveGame,
};

export type Access = 'read' | 'write';

type Operation = (database: Database, ...values: never[]) => Promise<unknown>;

/** The same operations, with the database already given. */
type Bound<Operations> = {
  [Name in keyof Operations]: Operations[Name] extends (
    database: Database,
    ...values: infer Values
  ) => infer Result
    ? (...values: Values) => Result
    : never;
};

export interface Stored {
  family: players.Family;
  settings: Settings;
  entitlement: Entitlement;
}

export interface Repository extends Bound<typeof READS>, Bound<typeof WRITES> {
  /** The only call that can fail. */
  open(): Promise<Stored>;
}

/**
 * All access goes through one queue. An operation that fails twice holds the queue until
 * `whenStuck` resolves and then starts over, so nothing is dropped or saved out of order.
 */
export function createRepository(
  connect: () => Promise<Database>,
  whenStuck: (access: Access) => Promise<void>,
): Repository {
  const queue = new Mutex();
  let database: Database;

  async function inTransaction(task: () => Promise<unknown>): Promise<unknown> {
    let result: unknown;
    await database.withTransactionAsync(async () => {
      result = await task();
    });
    return result;
  }

  async function persist(access: Access, task: () => Promise<unknown>): Promise<unknown> {
    const attempt = access === 'write' ? (): Promise<unknown> => inTransaction(task) : task;
    for (;;) {
      try {
        return await attempt().catch(attempt);
      } catch {
        await whenStuck(access);
      }
    }
  }

  function bind<Operations extends Record<string, Operation>>(
    access: Access,
    operations: Operations,
  ): Bound<Operations> {
    const bound = Object.entries(operations).map(([name, operation]) => [
      name,
      (...values: never[]) =>
        queue.runExclusive(() => persist(access, () => operation(database, ...values))),
    ]);
    return Object.fromEntries(bound);
  }

  async function open(): Promise<Stored> {
    database ??= await connect();
    await migrate(database);
    // With secure_delete, a removed player or a finished game leaves nothing in the file.
    await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    return {
      family: await players.readFamily(database),
      settings: await household.readSettings(database),
      entitlement: await household.readEntitlement(database),
    };
  }

  return { ...bind('read', READS), ...bind('write', WRITES), open: () => queue.runExclusive(open) };
}
