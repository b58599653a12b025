import { openDatabaseAsync } from 'expo-sqlite';

import { claimDatabase } from './claim';
import type { Database } from './database';

export async function connect(): Promise<Database> {
  await claimDatabase();
  return openDatabaseAsync('ponder-farm.db');
}
