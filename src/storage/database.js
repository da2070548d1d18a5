import { Mutex } from "async-mutex";
import { applyMigrations, readFormatVersion } from "./migrations";
import { runTransaction } from "./transaction";

// synchronous = FULL makes a commit survive power loss. secure_delete overwrites deleted text.
// The 32 MB page cache holds about ten years of decrypted entries, so a repeated search decrypts nothing.
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
`;

/**
 * Owns the single connection to `databaseFile`, and runs everything that uses it under one mutex.
 * expo-sqlite's own helpers do not fit: withTransactionAsync takes no lock, and its exclusive form opens an unkeyed connection.
 */
export function createDatabase(databaseFile) {
  const mutex = new Mutex();
  let connection = null;

  function getConnection() {
    if (connection === null) throw new Error("The database is not open");
    return connection;
  }

  async function closeConnection() {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  async function openConnection() {
    await closeConnection();
    connection = await databaseFile.openConnection();
    try {
      // The version is checked first, because setting journal_mode writes to the file.
      const formatVersion = await readFormatVersion(connection);
      await connection.executeScript(CONNECTION_PRAGMAS);
      await applyMigrations(connection, formatVersion);
    } catch (error) {
      await closeConnection();
      throw error;
    }
  }

  async function eraseFile() {
    await closeConnection();
    await databaseFile.erase();
  }

  return {
    open: () => mutex.runExclusive(openConnection),
    close: () => mutex.runExclusive(closeConnection),
    erase: () => mutex.runExclusive(eraseFile),
    read: (operation) => mutex.runExclusive(() => operation(getConnection())),
    write: (operation) => mutex.runExclusive(() => runTransaction(getConnection(), operation)),
  };
}
