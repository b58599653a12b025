import type { SQLiteBindValue } from 'expo-sqlite';

/** The part of expo-sqlite that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SQLiteBindValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, values: SQLiteBindValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type OpenProblem = 'unreadable' | 'newerRelease' | 'otherTab';

export class OpenError extends Error {
  constructor(readonly problem: OpenProblem) {
    super(`The database did not open: ${problem}`);
  }
}
