import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createEncryptedFile } from "@/storage/encryptedFile";
import { createJournal } from "@/storage/journal";
import { createFakeClock } from "../fakes/clock";
import { createFaultyDriver } from "../fakes/faultyDriver";
import { createFakeKeyStore } from "../fakes/keyStore";
import { nodeCrypto } from "../fakes/nodeCrypto";
import { createNodeDriver } from "../fakes/nodeDriver";

/** Thursday, 28 January 2027. */
export const NOW = "2027-01-28T09:41:00.000Z";
export const TODAY = "2027-01-28";

const createdStorages = [];

afterEach(async () => {
  for (const { journal, directory } of createdStorages.splice(0)) {
    await journal.close();
    rmSync(directory, { recursive: true });
  }
});

/** Creates the app's storage over real SQLCipher in a temporary directory, without opening it. */
export function createTestStorage() {
  const directory = mkdtempSync(path.join(tmpdir(), "tarn-test-"));
  const driver = createFaultyDriver(createNodeDriver(directory));
  const keyStore = createFakeKeyStore();
  const clock = createFakeClock(NOW);
  const logger = { warn: jest.fn() };
  const databaseFile = createEncryptedFile({ driver, keyStore, crypto: nodeCrypto });
  const journal = createJournal({ databaseFile, crypto: nodeCrypto, clock, logger });

  /** Runs one statement on a separate connection that ignores CHECK constraints, to inspect rows or to write invalid ones. */
  async function runRawSql(sql, parameters) {
    const connection = await databaseFile.openConnection();
    try {
      await connection.executeScript("PRAGMA ignore_check_constraints = ON");
      return await connection.selectRows(sql, parameters);
    } finally {
      await connection.close();
    }
  }

  const storage = { directory, driver, keyStore, clock, logger, databaseFile, journal, runRawSql };
  createdStorages.push(storage);
  return storage;
}

export async function openTestStorage() {
  const storage = createTestStorage();
  await storage.journal.open();
  return storage;
}
