import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addCheckins, addNote } from "../../helpers/entries";
import { openTab, pressButton, pressRadio } from "../../helpers/interactions";

const DATE = "2027-01-26";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

async function openDayFromStrip() {
  await renderApp(storage);
  await pressButton(/^Tuesday, January 26/);
}

test("adds a check-in to a past day, which the strip then shows", async () => {
  await openDayFromStrip();
  await pressRadio("Great");
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "Tuesday, January 26, Great" })).toBeOnTheScreen();
});

test("changes a check-in, which the calendar then shows", async () => {
  await addCheckins(storage, { [DATE]: 1 });
  await renderApp(storage);
  await openTab("Mood");
  await pressButton("Tuesday, January 26, Very low");
  await pressRadio("Okay");
  await pressButton("Back");
  expect(screen.getByRole("button", { name: "Tuesday, January 26, Okay" })).toBeOnTheScreen();
});

test("says that the mood comes from the entries once the check-in is deleted", async () => {
  await addCheckins(storage, { [DATE]: 1 });
  await addNote(storage, { date: DATE, mood: 4 });
  await openDayFromStrip();
  await pressButton("Delete check-in");
  await pressButton("Delete");
  expect(screen.getByText(/its mood comes from its entries/)).toBeOnTheScreen();
});

test("lists only the day's entries", async () => {
  await addNote(storage, { date: DATE, body: "That day" });
  await addNote(storage, { body: "Another day" });
  await openDayFromStrip();
  expect(screen.getByText("That day")).toBeOnTheScreen();
  expect(screen.queryByText("Another day")).toBeNull();
});

test("shows its empty state after its last entry is deleted", async () => {
  await addNote(storage, { date: DATE, body: "That day" });
  await openDayFromStrip();
  await pressButton(/^That day/);
  await pressButton("Delete note");
  await pressButton("Delete");
  expect(screen.getByText("Nothing was written on this day.")).toBeOnTheScreen();
});
