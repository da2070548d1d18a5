import { createPinFields } from "@/entities/lock";
import { createJournal } from "@/storage/journal";
import { OpenError } from "@/storage/OpenError";
import { createInitialSettings } from "@/store/startup";
import { createSampleClock } from "./sample/sampleClock";
import { writeSampleJournal } from "./sample/sampleJournal";
import { browserCrypto } from "./standIns/browserCrypto";
import { createMemoryFile } from "./standIns/memoryFile";

const TEST_PIN = "1234";

const DEMO_SAMPLE = { dayCount: 380, entryCount: 300 };

const SCENARIOS = {
  empty: {},
  demo: { sample: DEMO_SAMPLE },
  locked: { sample: DEMO_SAMPLE, pin: TEST_PIN },
  large: { sample: { dayCount: 3653, entryCount: 10_000 } },
  "write-failure": { sample: DEMO_SAMPLE, failingSqlPattern: /^\s*(INSERT|REPLACE|UPDATE|DELETE)/ },
  "read-failure": { failingSqlPattern: /FROM (notes|thought_records|tags)/ },
  "erase-failure": { eraseError: new Error("resource busy") },
  crash: { isDeviceBroken: true },
  "missing-key": { openError: new OpenError("keyMissing", "The scenario has no key") },
  "open-failure": { openError: new Error("unable to open database file") },
  "newer-version": { openError: new OpenError("newerVersion", "The scenario has a newer format version") },
  "no-encryption": { openError: new OpenError("noEncryption", "The scenario has no SQLCipher") },
};

function throwScenarioError() {
  throw new Error("The crash scenario fails to render the Mood and Settings tabs");
}

/** Creates the device and the in-memory database of the scenario `name`, filled through the app's own storage code. */
export async function createScenarioServices(name, device) {
  if (!Object.hasOwn(SCENARIOS, name)) throw new RangeError(`scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received ${name}`);
  const { sample, pin = null, isDeviceBroken, ...fileFaults } = SCENARIOS[name];

  const databaseFile = await createMemoryFile();
  const clock = createSampleClock();
  const journal = createJournal({ databaseFile, crypto: browserCrypto, clock, logger: console });
  await journal.open();
  await journal.createSettings({ ...createInitialSettings(device), ...(await createPinFields(pin, browserCrypto)) });
  if (sample) await writeSampleJournal(journal, clock, sample);
  await journal.close();

  Object.assign(databaseFile, fileFaults);
  return { databaseFile, device: isDeviceBroken ? { ...device, getFirstWeekday: throwScenarioError } : device };
}
