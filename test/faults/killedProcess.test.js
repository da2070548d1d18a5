import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { listPages, openJournalConnection } from "../helpers/database";
import { createRandom } from "../helpers/random";
import { openTestStorage } from "../helpers/storage";

const SEEDS = [11, 22, 33, 44];
const KILLS_PER_JOURNAL = 50;
const TIMEOUT_MS = 300_000;

// A check recovers the write-ahead log. Between checks, each writer recovers it instead, and can be killed while it does.
const KILLS_PER_CHECK = 5;

/** Kills a writer `delayMs` after it has printed `lineCount` lines, and returns the bodies that it acknowledged. */
async function runWriter({ directory, keyStore }, runNumber, { lineCount, delayMs }) {
  const args = [require.resolve("./writerProcess"), directory, keyStore.key, runNumber];
  const writer = spawn(process.execPath, args, { env: {}, stdio: ["ignore", "pipe", "inherit"] });
  const lines = [];
  createInterface({ input: writer.stdout }).on("line", (line) => {
    lines.push(line);
    if (lines.length === lineCount) setTimeout(() => writer.kill("SIGKILL"), delayMs);
  });
  const [, signal] = await once(writer, "close");
  expect(signal).toBe("SIGKILL");
  return lines.slice(1);
}

async function expectIntactJournal(storage, acknowledgedBodies) {
  const connection = await openJournalConnection(storage);
  const notes = (await listPages(storage)).flat();
  const storedBodies = new Set(notes.map((note) => note.body));
  expect(acknowledgedBodies.filter((body) => !storedBodies.has(body))).toEqual([]);
  expect(notes.filter((note) => note.tagIds.length !== 2)).toEqual([]);
  expect(await connection.selectRows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  await storage.journal.close();
}

/** Returns the number of acknowledged notes. */
async function killWritersOfOneJournal(seed) {
  const random = createRandom(seed);
  const storage = await openTestStorage();
  await storage.journal.close();
  const acknowledgedBodies = [];
  for (let runNumber = 1; runNumber <= KILLS_PER_JOURNAL; runNumber += 1) {
    acknowledgedBodies.push(...(await runWriter(storage, runNumber, { lineCount: random.getInteger(1, 6), delayMs: random.getInteger(1, 5) })));
    if (runNumber % KILLS_PER_CHECK === 0) await expectIntactJournal(storage, acknowledgedBodies);
  }
  return acknowledgedBodies.length;
}

test(
  "200 kills of a writing process lose no acknowledged note, drop no tag and corrupt nothing",
  async () => {
    const acknowledgedCounts = await Promise.all(SEEDS.map(killWritersOfOneJournal));
    expect(Math.min(...acknowledgedCounts)).toBeGreaterThan(KILLS_PER_JOURNAL);
  },
  TIMEOUT_MS,
);
