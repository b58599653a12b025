import initSqlJs from 'sql.js';

const engine = initSqlJs();

/**
 * A database file in memory, behind the calls that the app makes of expo-sqlite.
 * `before` and `after` see every statement, and may throw to make it fail.
 */
export async function createDisk(bytes?: Uint8Array) {
  const { Database } = await engine;
  const sqlite = new Database(bytes);
  let connections = 0;

  function rows(sql: string, values = []) {
    const statement = sqlite.prepare(sql, values);
    try {
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.free();
    }
  }

  /** Like a new process, a new connection loses the last one's pragmas and uncommitted work. */
  async function connect() {
    const connection = ++connections;
    sqlite.exec('SAVEPOINT any; ROLLBACK; PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF');

    async function statement(sql: string, run) {
      if (connection !== connections) return new Promise(() => {});
      await disk.before(sql);
      if (connection !== connections) return new Promise(() => {});
      const result = run();
      await disk.after(sql);
      return result;
    }

    const execAsync = (sql) => statement(sql, () => void sqlite.exec(sql));
    return {
      execAsync,
      getAllAsync: (sql, values) => statement(sql, () => rows(sql, values)),
      runAsync: (sql, values) =>
        statement(sql, () => ({ changes: sqlite.run(sql, values).getRowsModified() })),
      async withTransactionAsync(task) {
        try {
          await execAsync('BEGIN');
          await task();
          await execAsync('COMMIT');
        } catch (error) {
          await execAsync('ROLLBACK');
          throw error;
        }
      },
    };
  }

  const disk = {
    before: (_sql: string): unknown => undefined,
    after: (_sql: string): unknown => undefined,
    connect,
    rows,
    bytes: (): Uint8Array => sqlite.export(),
    /** Every row of every table. */
    contents() {
      const tables = rows("SELECT name FROM sqlite_master WHERE type = 'table'");
      return Object.fromEntries(tables.map(({ name }) => [name, rows(`SELECT * FROM ${name}`)]));
    },
    close: () => sqlite.close(),
  };
  return disk;
}
