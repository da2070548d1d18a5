import { DEFAULT_SETTINGS } from "@/entities/settings";
import { NOW, openTestStorage } from "../../helpers/storage";

const SETTINGS = {
  locale: "lt",
  weekStart: "device",
  lockDelaySec: 0,
  pinHash: "ab".repeat(32),
  pinSalt: "cd".repeat(16),
  failedAttempts: 5,
  lockedUntil: NOW,
};

let storage;

beforeEach(async () => {
  storage = await openTestStorage();
  await storage.journal.createSettings(SETTINGS);
});

test("the settings are read back after reopening", async () => {
  await storage.journal.open();
  expect(await storage.journal.getSettings()).toEqual(SETTINGS);
});

test.each([{ locale: "tr" }, { pinHash: null, pinSalt: null }])("updating %j keeps the other fields", async (changes) => {
  await storage.journal.updateSettings(changes);
  expect(await storage.journal.getSettings()).toEqual({ ...SETTINGS, ...changes });
});

test("createSettings cannot replace the existing row", async () => {
  await expect(storage.journal.createSettings(DEFAULT_SETTINGS)).rejects.toThrow("UNIQUE constraint failed");
});

test.each([
  ["locale", "xx"],
  ["weekStart", "friday"],
  ["lockDelaySec", -1],
])("an invalid %s takes its default and keeps the PIN", async (column, value) => {
  await storage.runRawSql(`UPDATE settings SET ${column} = ?`, [value]);
  expect(await storage.journal.getSettings()).toEqual({ ...SETTINGS, [column]: DEFAULT_SETTINGS[column] });
});

test.each([
  ["onboarded", 0],
  ["createdAt", "invalid"],
  ["id", 2],
])("a row whose %s is %j is not a first run", async (column, value) => {
  await storage.runRawSql(`UPDATE settings SET ${column} = ?`, [value]);
  expect(await storage.journal.getSettings()).toEqual(SETTINGS);
});

test.each([
  ["pinHash", "abc", "pinHash"],
  ["pinHash", null, "pinHash"],
  ["pinSalt", "z".repeat(32), "pinSalt"],
  ["pinSalt", null, "pinHash"],
  ["failedAttempts", -1, "failedAttempts"],
  ["lockedUntil", "soon", "lockedUntil"],
])("a row whose %s is %j fails with a message that holds no value", async (column, value, expectedField) => {
  await storage.runRawSql(`UPDATE settings SET ${column} = ?`, [value]);
  await expect(storage.journal.getSettings()).rejects.toThrow(new Error(`Invalid row: table=settings id=1 fields=${expectedField}`));
});
