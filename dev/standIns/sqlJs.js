import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

/** Opens an unencrypted in-memory database, from `fileBytes` when they are given. */
export async function openSqlJsDatabase(fileBytes) {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  return new Database(fileBytes);
}

/** Implements the connection interface of src/services/sqliteDriver.js. Closing keeps the data, so the app can open it again. */
export function createSqlJsConnection(database) {
  async function selectRows(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      await selectRows(sql, parameters);
    },
    selectRows,
    async close() {},
  };
}
