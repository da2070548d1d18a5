import { screen } from "@testing-library/react-native";
import { waitForTimeout } from "@/utils/timers";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addCheckins, addNote, addRecord } from "../../helpers/entries";
import { pressButton } from "../../helpers/interactions";
import { advanceTime } from "../../helpers/timers";

const EMPTY_TEXT = "No entries yet — start with a check-in.";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

test("invites a first note once a check-in exists, however old", async () => {
  await addCheckins(storage, { "2025-06-01": 3 });
  await renderApp(storage);
  expect(screen.getByText("Anything on your mind?")).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
});

test("lists the three latest entries, newest first", async () => {
  for (const body of ["Entry 1", "Entry 2", "Entry 3"]) await addNote(storage, { body });
  await addRecord(storage, { situation: "Entry 4" });
  await renderApp(storage);
  expect(screen.getAllByText(/^Entry/).map((title) => title.props.children)).toEqual(["Entry 4", "Entry 3", "Entry 2"]);
});

test("skips an invalid row", async () => {
  await addNote(storage, { body: "Valid" });
  const invalidId = await addNote(storage, { body: "Invalid" });
  await storage.runRawSql("UPDATE notes SET mood = 9 WHERE id = ?", [invalidId]);
  await renderApp(storage);
  expect(screen.getByText("Valid")).toBeOnTheScreen();
  expect(screen.queryByText("Invalid")).toBeNull();
});

test("shows no empty state while the entries load", async () => {
  storage.driver.setInterceptor((sql) => sql.includes("FROM tags") && waitForTimeout(1000));
  await renderApp(storage);
  expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  await advanceTime(2000);
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

describe("after a failed read", () => {
  beforeEach(async () => {
    await addNote(storage, { body: "Still here" });
    storage.driver.failMatchingSql(/FROM notes/);
    await renderApp(storage);
  });

  test("shows an error instead of the empty state", () => {
    expect(screen.getByText("This didn’t load")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  test("loads the entries on Try again", async () => {
    storage.driver.clearFaults();
    await pressButton("Try again");
    expect(screen.getByText("Still here")).toBeOnTheScreen();
  });
});
