import initSqlJs from 'sql.js';

/** A `DatabaseFile` on sql.js, which runs the repository's real SQL in Node. */
export async function createSqlJsFile(initialBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  let sqlite = new Database(initialBytes && Uint8Array.from(initialBytes));

  const connection = {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { values: [] }] = sqlite.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => {},
  };

  return {
    connection,
    open: async () => connection,
    async delete() {
      sqlite = new Database();
    },
    exportBytes: () => Buffer.from(sqlite.export()),
  };
}
