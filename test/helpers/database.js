import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Returns the bytes of each file of the database as hex text, keyed by file name. */
export function readDatabaseFiles({ directory }) {
  return Object.fromEntries(readdirSync(directory).map((fileName) => [fileName, readFileSync(path.join(directory, fileName), "hex")]));
}

/** Opens or reopens the journal, and returns the connection that it uses. That connection also sees uncommitted rows. */
export async function openJournalConnection({ journal, databaseFile }) {
  const openConnection = jest.spyOn(databaseFile, "openConnection");
  await journal.open();
  return openConnection.mock.results.at(-1).value;
}

/** Returns the rows of every table, keyed by table name. */
export async function dumpTables(connection) {
  const tables = await connection.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(await Promise.all(tables.map(async ({ name }) => [name, await connection.selectRows(`SELECT * FROM ${name}`)])));
}

/** Follows nextCursor to the end, and returns the entries of each page. */
export async function listPages({ journal }, filter, pageSize) {
  const pages = [];
  let cursor = null;
  do {
    const page = await journal.listEntries(filter, { cursor, pageSize });
    pages.push(page.entries);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

export async function listEntryIds(storage, filter, pageSize) {
  const pages = await listPages(storage, filter, pageSize);
  return pages.flat().map((entry) => entry.id);
}
