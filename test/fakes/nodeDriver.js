import { existsSync, rmSync } from "node:fs";
import path from "node:path";
import { Database } from "@signalapp/sqlcipher";

/** Implements the interface of src/services/sqliteDriver.js on real SQLCipher, with its files in `directory`. */
export function createNodeDriver(directory) {
  const resolvePath = (fileName) => (fileName === ":memory:" ? fileName : path.join(directory, fileName));

  async function openConnection(fileName) {
    const database = new Database(resolvePath(fileName));
    // This build turns both on by default, and the phone's build does not.
    database.exec("PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF");

    async function selectRows(sql, parameters = []) {
      const statement = database.prepare(sql);
      try {
        return statement.all(parameters);
      } finally {
        statement.close();
      }
    }

    return {
      executeScript: async (sql) => database.exec(sql),
      async runStatement(sql, parameters) {
        await selectRows(sql, parameters);
      },
      selectRows,
      close: async () => database.close(),
    };
  }

  return {
    openConnection,
    hasFile: async (fileName) => existsSync(resolvePath(fileName)),
    deleteFile: async (fileName) => rmSync(resolvePath(fileName)),
  };
}
