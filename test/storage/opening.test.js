import { DEFAULT_SETTINGS } from "@/entities/settings";
import { listEntryIds, openJournalConnection, readDatabaseFiles } from "../helpers/database";
import { addNote } from "../helpers/entries";
import { createTestStorage } from "../helpers/storage";

const OTHER_KEY = "ab".repeat(32);

let storage;

beforeEach(() => {
  storage = createTestStorage();
});

/** Plain SQLite treats cipher_version as an unknown pragma, which returns no row. */
function removeCipherSupport({ driver }) {
  const { openConnection } = driver;
  driver.openConnection = async (fileName) => {
    const connection = await openConnection(fileName);
    return { ...connection, selectRows: (sql, parameters) => connection.selectRows(sql.replace("cipher_version", "unknown"), parameters) };
  };
}

describe("without a database", () => {
  test.each([
    ["absent", null],
    ["present", OTHER_KEY],
  ])("starts a first run with a new 256-bit key when a key is %s", async (_, key) => {
    storage.keyStore.key = key;
    await storage.journal.open();
    expect(await storage.journal.getSettings()).toBeNull();
    expect(storage.keyStore.key).toMatch(/^[0-9a-f]{64}$/);
    expect(storage.keyStore.key).not.toBe(key);
  });

  test("creates no file when the key cannot be read back", async () => {
    jest.spyOn(storage.keyStore, "writeKey").mockResolvedValue();
    await expect(storage.journal.open()).rejects.toThrow("did not return the key");
    expect(readDatabaseFiles(storage)).toEqual({});
  });

  test("creates no file and no key in a build without SQLCipher", async () => {
    removeCipherSupport(storage);
    await expect(storage.journal.open()).rejects.toMatchObject({ reason: "noEncryption" });
    expect(readDatabaseFiles(storage)).toEqual({});
    expect(storage.keyStore.key).toBeNull();
  });

  test("rejects a read before opening", async () => {
    await expect(storage.journal.listEntries()).rejects.toThrow("not open");
  });
});

describe("with a database", () => {
  let noteId;

  beforeEach(async () => {
    await storage.journal.open();
    await storage.journal.createSettings(DEFAULT_SETTINGS);
    noteId = await addNote(storage);
    // SQLCipher would log a failed page check to stderr at each open with a wrong key.
    await storage.runRawSql("PRAGMA cipher_log_level = NONE");
    await storage.journal.close();
  });

  test("opens it with the stored key", async () => {
    await storage.journal.open();
    expect(await listEntryIds(storage)).toEqual([noteId]);
  });

  describe.each([
    ["the key is null", "keyMissing", () => storage.keyStore.deleteKey()],
    ["the key does not decrypt it", "keyMissing", () => storage.keyStore.writeKey(OTHER_KEY)],
    ["the key is malformed", "keyMissing", () => storage.keyStore.writeKey("not'hex\"")],
    ["reading the key throws", undefined, () => jest.spyOn(storage.keyStore, "readKey").mockRejectedValue(new Error("The keychain is locked"))],
    ["reading the file fails", undefined, () => storage.driver.failReads()],
    ["it is from a newer version", "newerVersion", () => storage.runRawSql("PRAGMA user_version = 1000")],
    ["the build has no SQLCipher", "noEncryption", () => removeCipherSupport(storage)],
  ])("when %s", (_, expectedReason, injectFault) => {
    beforeEach(async () => {
      await injectFault();
    });

    test(`fails with the reason ${expectedReason}`, async () => {
      const error = await storage.journal.open().catch((openError) => openError);
      expect(error).toBeInstanceOf(Error);
      expect(error.reason).toBe(expectedReason);
    });

    test("changes no byte and keeps the key", async () => {
      const readState = () => ({ files: readDatabaseFiles(storage), key: storage.keyStore.key });
      const expected = readState();
      await expect(storage.journal.open()).rejects.toThrow();
      expect(readState()).toEqual(expected);
    });
  });

  test("does not convert a newer version's file to WAL mode", async () => {
    await storage.runRawSql("PRAGMA user_version = 1000");
    await storage.runRawSql("PRAGMA journal_mode = DELETE");
    await expect(storage.journal.open()).rejects.toThrow("user_version");
    expect(await storage.runRawSql("PRAGMA journal_mode")).toEqual([{ journal_mode: "delete" }]);
  });

  test("opens on a retry after the key store recovers", async () => {
    storage.keyStore.readError = new Error("The keychain is locked");
    await expect(storage.journal.open()).rejects.toThrow("The keychain is locked");
    storage.keyStore.readError = null;
    await storage.journal.open();
    expect(await listEntryIds(storage)).toEqual([noteId]);
  });

  test.each([
    ["foreign_keys", 1],
    ["secure_delete", 1],
    ["synchronous", 2],
    ["journal_mode", "wal"],
  ])("sets %s to %s at each open", async (pragma, expected) => {
    const connection = await openJournalConnection(storage);
    expect(await connection.selectRows(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expected }]);
  });
});
