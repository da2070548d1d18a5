import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { DATABASE_FILE_NAME } from "@/storage/encryptedFile";
import { readJournalContents } from "../helpers/journalContents";
import { createRandom } from "../helpers/random";
import { LONG_TEXT_WRITES, openPopulatedStorage } from "../helpers/writes";

const PAGE_BYTE_COUNT = 4096;

let storage;
let filePath;
let intactBytes;
let intactContents;
let key;

beforeEach(async () => {
  storage = await openPopulatedStorage();
  await LONG_TEXT_WRITES["saving a new note"](storage);
  intactContents = await readJournalContents(storage);
  // SQLCipher would print each failed page check to stderr.
  await storage.runRawSql("PRAGMA cipher_log_level = NONE");
  await storage.journal.close();
  filePath = path.join(storage.directory, DATABASE_FILE_NAME);
  intactBytes = readFileSync(filePath);
  key = storage.keyStore.key;
});

function invertByte(offset) {
  const bytes = Buffer.from(intactBytes);
  bytes[offset] ^= 0xff;
  return bytes;
}

function zeroPage(offset) {
  const pageOffset = offset - (offset % PAGE_BYTE_COUNT);
  return Buffer.from(intactBytes).fill(0, pageOffset, pageOffset + PAGE_BYTE_COUNT);
}

async function expectUnchangedFileAndKey(expectedBytes) {
  await storage.journal.close();
  expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
  expect(storage.keyStore.key).toBe(key);
}

test.each([
  ["cut to 2 bytes", () => intactBytes.subarray(0, 2)],
  ["cut to 16 bytes", () => intactBytes.subarray(0, 16)],
  ["cut inside its first page", () => intactBytes.subarray(0, 2000)],
  ["cut to one page", () => intactBytes.subarray(0, PAGE_BYTE_COUNT)],
  ["cut in half", () => intactBytes.subarray(0, intactBytes.length / 2)],
  ["without its last page", () => intactBytes.subarray(0, -PAGE_BYTE_COUNT)],
  ["with a changed salt", () => invertByte(0)],
  ["with a changed first page", () => invertByte(2000)],
  ["filled with zeros", () => Buffer.alloc(intactBytes.length)],
])("a file %s fails to open and is not erased", async (_, createDamagedBytes) => {
  const damagedBytes = createDamagedBytes();
  writeFileSync(filePath, damagedBytes);
  await expect(storage.journal.open()).rejects.toThrow(/does not decrypt|malformed/);
  await expectUnchangedFileAndKey(damagedBytes);
});

test.each([
  ["a changed byte in", invertByte],
  ["a cut inside", (offset) => intactBytes.subarray(0, offset)],
  ["zeroing", zeroPage],
])("%s any page gives an error or the intact contents, and the file is not erased", async (_, damageAtOffset) => {
  const random = createRandom(7);
  const pageCount = intactBytes.length / PAGE_BYTE_COUNT;
  const successfulReads = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const damagedBytes = damageAtOffset(pageIndex * PAGE_BYTE_COUNT + random.getInteger(0, PAGE_BYTE_COUNT - 1));
    writeFileSync(filePath, damagedBytes);
    const [result] = await Promise.allSettled([storage.journal.open().then(() => readJournalContents(storage))]);
    if (result.status === "fulfilled") successfulReads.push(result.value);
    await expectUnchangedFileAndKey(damagedBytes);
  }

  // A read succeeds when it does not need the damaged page, such as one of a search index.
  expect(successfulReads.length).toBeLessThan(pageCount);
  for (const contents of successfulReads) expect(contents).toEqual(intactContents);
});

// An interrupted first run leaves an empty file, and SQLite also treats a file of one byte as empty.
test.each([0, 1])("a file of %i bytes opens as a first run", async (byteCount) => {
  writeFileSync(filePath, intactBytes.subarray(0, byteCount));
  await storage.journal.open();
  expect(await storage.journal.getSettings()).toBeNull();
});
