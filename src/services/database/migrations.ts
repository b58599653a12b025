import { at } from '@/lib/lists';

import { OpenError, type Database } from './database';
import { FIRST_SCHEMA } from './schema';

/** Migration N takes a database to version N. Add to the end; never change a released one. */
const MIGRATIONS: readonly string[] = [FIRST_SCHEMA];

export async function migrate(database: Database): Promise<void> {
  const rows = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const stored = at(rows, 0).user_version;
  if (stored > MIGRATIONS.length) throw new OpenError('newerRelease');

  for (let version = stored + 1; version <= MIGRATIONS.length; version++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${at(MIGRATIONS, version - 1)} PRAGMA user_version = ${version};`),
    );
  }
}
