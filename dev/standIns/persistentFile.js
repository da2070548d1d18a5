import { del, get, set } from "idb-keyval";
import { CONNECTION_PRAGMAS } from "@/storage/database";
import { createSqlJsConnection, openSqlJsDatabase } from "./sqlJs";

const STORAGE_KEY = "tarn-preview-database";

/** An unencrypted database that is copied to IndexedDB at each commit. */
export function createPersistentFile() {
  async function openConnection() {
    const database = await openSqlJsDatabase(await get(STORAGE_KEY));
    const connection = createSqlJsConnection(database);

    async function executeScript(sql) {
      await connection.executeScript(sql);
      if (sql !== "COMMIT") return;
      await set(STORAGE_KEY, database.export());
      // export() reopens the database, which resets its pragmas.
      await connection.executeScript(CONNECTION_PRAGMAS);
    }

    return { ...connection, executeScript };
  }

  return { openConnection, erase: () => del(STORAGE_KEY) };
}
