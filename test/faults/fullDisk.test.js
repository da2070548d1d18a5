import { dumpTables } from "../helpers/database";
import { createTestStorage } from "../helpers/storage";
import { LONG_TEXT_WRITES, openPopulatedStorage } from "../helpers/writes";

const FULL_DISK_MESSAGE = "database or disk is full";

async function limitFileGrowth(connection, extraPageCount) {
  const [{ page_count: pageCount }] = await connection.selectRows("PRAGMA page_count");
  await connection.selectRows(`PRAGMA max_page_count = ${pageCount + extraPageCount}`);
}

describe.each([0, 3])("with room for %i more pages", (extraPageCount) => {
  test.each(Object.entries(LONG_TEXT_WRITES))("%s changes nothing, and a retry works once there is space", async (_, write) => {
    const storage = await openPopulatedStorage();
    const { connection } = storage;
    const initialTables = await dumpTables(connection);
    await limitFileGrowth(connection, extraPageCount);
    await expect(write(storage)).rejects.toThrow(FULL_DISK_MESSAGE);
    expect(await dumpTables(connection)).toEqual(initialTables);

    await limitFileGrowth(connection, 1000);
    await write(storage);
    expect(await dumpTables(connection)).not.toEqual(initialTables);
    expect(await connection.selectRows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  });
});

test.each([1, 5, 10, 15, 20])("a migration with room for %i pages leaves no schema, and a retry works once there is space", async (pageCount) => {
  const { journal, databaseFile, runRawSql } = createTestStorage();
  const limitedConnection = await databaseFile.openConnection();
  await limitFileGrowth(limitedConnection, pageCount);
  jest.spyOn(databaseFile, "openConnection").mockResolvedValueOnce(limitedConnection);
  await expect(journal.open()).rejects.toThrow(FULL_DISK_MESSAGE);
  expect(await runRawSql("SELECT name FROM sqlite_schema")).toEqual([]);

  await journal.open();
  expect(await journal.getSettings()).toBeNull();
});
