import { DATABASE_FILE_NAME } from "@/storage/encryptedFile";
import { readDatabaseFiles } from "../helpers/database";
import { addNote } from "../helpers/entries";
import { createTestStorage } from "../helpers/storage";

// Lowercase ASCII, so that the body and the search text hold the same bytes.
const SENTENCE = "nobody else may read this sentence";

let storage;

beforeEach(() => {
  storage = createTestStorage();
});

async function saveSentence() {
  await storage.journal.open();
  await addNote(storage, { body: SENTENCE });
}

function listFilesContaining(text) {
  const files = readDatabaseFiles(storage);
  return Object.keys(files).filter((fileName) => Buffer.from(files[fileName], "hex").includes(text));
}

test("the file does not open without the key", async () => {
  await saveSentence();
  await storage.journal.close();
  const connection = await storage.driver.openConnection(DATABASE_FILE_NAME);
  await expect(connection.selectRows("SELECT body FROM notes")).rejects.toThrow("file is not a database");
  await connection.close();
});

test("a saved sentence is in no file while the write-ahead log holds it", async () => {
  await saveSentence();
  expect(readDatabaseFiles(storage)[`${DATABASE_FILE_NAME}-wal`].length).toBeGreaterThan(0);
  expect(listFilesContaining(SENTENCE)).toEqual([]);
});

test.each([SENTENCE, "SQLite format 3", "CREATE TABLE"])("%j is in no file after closing", async (text) => {
  await saveSentence();
  await storage.journal.close();
  expect(listFilesContaining(text)).toEqual([]);
});

test("the same scan finds the sentence when the connection has no key", async () => {
  storage.databaseFile.openConnection = () => storage.driver.openConnection(DATABASE_FILE_NAME);
  await saveSentence();
  expect(listFilesContaining(SENTENCE)).toEqual([`${DATABASE_FILE_NAME}-wal`]);
});
