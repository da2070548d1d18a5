import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DEFAULT_SETTINGS } from "@/entities/settings";
import { DATABASE_FILE_NAME } from "@/storage/encryptedFile";
import { listEntryIds } from "../helpers/database";
import { addNote } from "../helpers/entries";
import { openTestStorage, TODAY } from "../helpers/storage";

let storage;

beforeEach(async () => {
  storage = await openTestStorage();
  await storage.journal.createSettings(DEFAULT_SETTINGS);
  await addNote(storage);
});

test("leaves no file", async () => {
  await storage.journal.erase();
  expect(readdirSync(storage.directory)).toEqual([]);
});

test.each(["-wal", "-shm", "-journal"])("deletes a %s file that a crash left", async (suffix) => {
  await storage.journal.close();
  writeFileSync(path.join(storage.directory, DATABASE_FILE_NAME + suffix), "stale");
  await storage.journal.erase();
  expect(readdirSync(storage.directory)).toEqual([]);
});

test("deletes the key", async () => {
  await storage.journal.erase();
  expect(storage.keyStore.key).toBeNull();
});

test("makes the next start a first run", async () => {
  await storage.journal.erase();
  await storage.journal.open();
  expect(await storage.journal.getSettings()).toBeNull();
  expect(await listEntryIds(storage)).toEqual([]);
});

test("gives the next journal a different key", async () => {
  const erasedKey = storage.keyStore.key;
  await storage.journal.erase();
  await storage.journal.open();
  expect([null, erasedKey]).not.toContain(storage.keyStore.key);
});

test("works on a journal whose key is lost", async () => {
  storage.keyStore.key = null;
  await expect(storage.journal.open()).rejects.toMatchObject({ reason: "keyMissing" });
  await storage.journal.erase();
  expect(readdirSync(storage.directory)).toEqual([]);
});

test("rejects a write that was queued behind it", async () => {
  const erasing = storage.journal.erase();
  await expect(storage.journal.saveCheckin({ date: TODAY, mood: 3 })).rejects.toThrow("not open");
  await erasing;
});
