import { cpSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { dumpTables, openJournalConnection } from "../helpers/database";
import { createTestStorage } from "../helpers/storage";
import { openPopulatedStorage } from "../helpers/writes";

const FAILURE = new Error("The operation was interrupted");

let storage;
let initialTables;

// A copy of an open journal's files is what a killed process leaves: the rows are still in the write-ahead log.
beforeEach(async () => {
  const source = await openPopulatedStorage();
  initialTables = await dumpTables(source.connection);
  storage = createTestStorage();
  storage.keyStore.key = source.keyStore.key;
  cpSync(source.directory, storage.directory, { recursive: true });
  writeFileSync(path.join(storage.directory, "tarn.db-journal"), "");
});

async function failCloseOnce() {
  const connection = await openJournalConnection(storage);
  const { close } = connection;
  connection.close = async () => {
    await close();
    throw FAILURE;
  };
}

function failDeletionOnce(failingFileName) {
  const { deleteFile } = storage.driver;
  storage.driver.deleteFile = async (fileName) => {
    if (fileName !== failingFileName) return deleteFile(fileName);
    storage.driver.deleteFile = deleteFile;
    throw FAILURE;
  };
}

describe.each([
  ["closing the database", true, failCloseOnce],
  ["deleting tarn.db", true, () => failDeletionOnce("tarn.db")],
  ["deleting tarn.db-wal", false, () => failDeletionOnce("tarn.db-wal")],
  ["deleting tarn.db-shm", false, () => failDeletionOnce("tarn.db-shm")],
  ["deleting tarn.db-journal", false, () => failDeletionOnce("tarn.db-journal")],
  ["deleting the key", false, () => jest.spyOn(storage.keyStore, "deleteKey").mockRejectedValueOnce(FAILURE)],
])("when erasing stops at %s", (_, isJournalKept, injectFault) => {
  async function interruptErase() {
    await injectFault();
    await expect(storage.journal.erase()).rejects.toBe(FAILURE);
  }

  test(`the next start shows ${isJournalKept ? "the whole journal" : "a first run"}`, async () => {
    await interruptErase();
    const tables = await dumpTables(await openJournalConnection(storage));
    expect(Object.values(tables).flat()).toEqual(isJournalKept ? Object.values(initialTables).flat() : []);
  });

  test("a retry leaves no file and no key", async () => {
    await interruptErase();
    await storage.journal.erase();
    expect(readdirSync(storage.directory)).toEqual([]);
    expect(storage.keyStore.key).toBeNull();
  });
});
