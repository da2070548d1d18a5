import { copyFileSync } from "node:fs";
import path from "node:path";
import { DATABASE_FILE_NAME } from "@/storage/encryptedFile";
import fixture from "../fixtures/formatVersion1.json";
import { listEntryIds } from "../helpers/database";
import { addNote } from "../helpers/entries";
import { readJournalContents } from "../helpers/journalContents";
import { createTestStorage, openTestStorage } from "../helpers/storage";

// The fixture stands for the journals on users' phones. Never regenerate it: when a test here fails, add a migration.
const FIXTURE_PATH = require.resolve("../fixtures/formatVersion1.db");

let storage;

beforeEach(async () => {
  storage = createTestStorage();
  storage.keyStore.key = fixture.key;
  copyFileSync(FIXTURE_PATH, path.join(storage.directory, DATABASE_FILE_NAME));
  await storage.journal.open();
});

test("every row is read", async () => {
  expect(await readJournalContents(storage)).toMatchObject(fixture.contents);
  expect(storage.logger.warn).not.toHaveBeenCalled();
});

test("the stored search text matches the current normalization", async () => {
  const multilingualNote = fixture.contents.entries.at(-1);
  expect(await listEntryIds(storage, { query: multilingualNote.body })).toEqual([multilingualNote.id]);
});

test("a note can be added", async () => {
  const id = await addNote(storage, { tags: ["work"] });
  expect(await listEntryIds(storage)).toEqual([id, ...fixture.contents.entries.map((entry) => entry.id)]);
});

test("the migrated schema equals a new journal's", async () => {
  const schemaSql = "SELECT name, sql FROM sqlite_schema ORDER BY name";
  const newStorage = await openTestStorage();
  expect(await storage.runRawSql(schemaSql)).toEqual(await newStorage.runRawSql(schemaSql));
});
