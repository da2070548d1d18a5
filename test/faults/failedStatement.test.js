import { dumpTables, listEntryIds } from "../helpers/database";
import { addNote } from "../helpers/entries";
import { createTestStorage } from "../helpers/storage";
import { openPopulatedStorage, WRITES } from "../helpers/writes";

/** Runs `operation` without a fault, and returns the SQL of its calls to the driver. */
async function recordStatements({ driver }, operation) {
  const statements = [];
  driver.setInterceptor((sql) => statements.push(sql));
  await operation();
  driver.clearFaults();
  return statements;
}

function failStatement({ driver }, failingIndex) {
  let index = -1;
  driver.setInterceptor(() => {
    index += 1;
    if (index === failingIndex) throw new Error("disk I/O error");
  });
}

test.each(Object.entries(WRITES))("a failure at each statement of %s changes nothing, and a retry works", async (_, write) => {
  const referenceStorage = await openPopulatedStorage();
  const statements = await recordStatements(referenceStorage, () => write(referenceStorage));
  expect(statements.at(-1)).toBe("COMMIT");

  for (const index of statements.keys()) {
    const storage = await openPopulatedStorage();
    const initialTables = await dumpTables(storage.connection);
    failStatement(storage, index);
    await expect(write(storage)).rejects.toThrow("disk I/O error");
    expect(await dumpTables(storage.connection)).toEqual(initialTables);

    expect(await recordStatements(storage, () => write(storage))).toEqual(statements);
    expect(await dumpTables(storage.connection)).not.toEqual(initialTables);
  }
});

test("a failure at each statement of the first open and its migration leaves no schema, and a retry works", async () => {
  const referenceStorage = createTestStorage();
  const statements = await recordStatements(referenceStorage, referenceStorage.journal.open);
  expect(statements).toContain("PRAGMA user_version = 1");

  for (const index of statements.keys()) {
    const storage = createTestStorage();
    failStatement(storage, index);
    await expect(storage.journal.open()).rejects.toThrow("disk I/O error");
    expect(await storage.runRawSql("SELECT name FROM sqlite_schema")).toEqual([]);
    expect(await storage.runRawSql("PRAGMA user_version")).toEqual([{ user_version: 0 }]);

    await storage.journal.open();
    const id = await addNote(storage);
    expect(await listEntryIds(storage)).toEqual([id]);
  }
});

describe("when ROLLBACK fails after a failed COMMIT", () => {
  const write = WRITES["saving a new note"];
  let storage;

  beforeEach(async () => {
    storage = await openPopulatedStorage();
    storage.driver.setInterceptor((sql) => {
      if (sql === "COMMIT" || sql === "ROLLBACK") throw new Error(`${sql} failed`);
    });
  });

  test("the first error is reported", async () => {
    await expect(write(storage)).rejects.toThrow("COMMIT failed");
  });

  test("the next write ends the open transaction, so that a retry saves the note once", async () => {
    await expect(write(storage)).rejects.toThrow();
    storage.driver.clearFaults();
    await expect(write(storage)).rejects.toThrow("within a transaction");
    const id = await write(storage);
    expect(await listEntryIds(storage, { kind: "note" })).toEqual([id, storage.noteId]);
  });
});
