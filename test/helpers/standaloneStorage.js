import { createEncryptedFile } from "@/storage/encryptedFile";
import { createJournal } from "@/storage/journal";
import { createFakeClock } from "../fakes/clock";
import { createFakeKeyStore } from "../fakes/keyStore";
import { nodeCrypto } from "../fakes/nodeCrypto";
import { createNodeDriver } from "../fakes/nodeDriver";

/** Creates the app's storage in `directory` for a process that runs outside Jest. `key` is null for a first run. */
export function createStandaloneStorage(directory, key) {
  const keyStore = createFakeKeyStore(key);
  const clock = createFakeClock("2027-01-28T21:00:00.000Z");
  const databaseFile = createEncryptedFile({ driver: createNodeDriver(directory), keyStore, crypto: nodeCrypto });
  const journal = createJournal({ databaseFile, crypto: nodeCrypto, clock, logger: console });
  return { keyStore, clock, databaseFile, journal };
}
