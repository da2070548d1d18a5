import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { screen } from "@testing-library/react-native";
import { DATABASE_FILE_NAME } from "@/storage/encryptedFile";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addNote } from "../../helpers/entries";
import { openTab, pressButton } from "../../helpers/interactions";

const UNREADABLE_TITLE = "Your data can’t be read";
const OPEN_FAILED_TITLE = "Your data couldn’t be opened";

let storage;

const getDatabasePath = () => path.join(storage.directory, DATABASE_FILE_NAME);

beforeEach(async () => {
  storage = await createOnboardedStorage();
  await addNote(storage, { body: "Still here" });
  await storage.journal.close();
});

describe.each([
  { condition: "missing", key: null },
  { condition: "wrong", key: "ab".repeat(32) },
])("with a $condition key", ({ key }) => {
  let originalKey;

  beforeEach(async () => {
    originalKey = storage.keyStore.key;
    storage.keyStore.key = key;
    await renderApp(storage);
  });

  test("says that the data cannot be read", () => {
    expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  });

  test("loses nothing when Start fresh is cancelled", async () => {
    await pressButton("Start fresh");
    await pressButton("Cancel");
    expect(storage.keyStore.key).toBe(key);
    storage.keyStore.key = originalKey;
    await pressButton("Try again");
    expect(screen.getByText("Still here")).toBeOnTheScreen();
  });

  test("starts fresh after the confirmation", async () => {
    await pressButton("Start fresh");
    await pressButton("Erase everything");
    expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
  });
});

describe("when reading the key throws", () => {
  beforeEach(async () => {
    storage.keyStore.readError = new Error("User interaction is not allowed");
    await renderApp(storage);
  });

  test("says that a retry failed too", async () => {
    await pressButton("Try again");
    expect(screen.getByText(OPEN_FAILED_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent("That didn’t work this time either.");
  });

  test("opens the journal once a retry succeeds", async () => {
    storage.keyStore.readError = null;
    await pressButton("Try again");
    expect(screen.getByText("Still here")).toBeOnTheScreen();
  });
});

test("reports a truncated file and leaves it as it is", async () => {
  const truncatedBytes = readFileSync(getDatabasePath()).subarray(0, 6000);
  writeFileSync(getDatabasePath(), truncatedBytes);
  await renderApp(storage);
  expect(screen.getByText(OPEN_FAILED_TITLE)).toBeOnTheScreen();
  expect(readFileSync(getDatabasePath()).equals(truncatedBytes)).toBe(true);
});

test("offers no Start fresh for a database from a newer version", async () => {
  await storage.runRawSql("PRAGMA user_version = 99");
  await renderApp(storage);
  expect(screen.getByText("Tarn needs an update")).toBeOnTheScreen();
  expect(screen.queryByText("Start fresh")).toBeNull();
});

test("offers no Start fresh in a build without SQLCipher", async () => {
  jest.spyOn(storage.driver, "openConnection").mockResolvedValue({ selectRows: async () => [], close: async () => {} });
  await renderApp(storage);
  expect(screen.getByText("Encryption isn’t available")).toBeOnTheScreen();
  expect(screen.queryByText("Start fresh")).toBeNull();
});

test("treats invalid PIN fields as an open failure", async () => {
  await storage.runRawSql("UPDATE settings SET pinHash = 'invalid'");
  await renderApp(storage);
  expect(screen.getByText(OPEN_FAILED_TITLE)).toBeOnTheScreen();
});

test("opens the journal when only a preference is invalid", async () => {
  await storage.runRawSql("UPDATE settings SET locale = 'xx'");
  await renderApp(storage);
  expect(screen.getByText("Still here")).toBeOnTheScreen();
});

test("leads back to Home after a rendering error", async () => {
  const { device } = await renderApp(storage);
  // React reports a caught error through console.error.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(device, "getFirstWeekday").mockImplementation(() => {
    throw new Error("getCalendars failed");
  });
  await openTab("Settings");
  consoleError.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  await pressButton("Back to the start");
  expect(screen.getByText("Still here")).toBeOnTheScreen();
});
