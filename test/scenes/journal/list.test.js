import { screen, within } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addNote, addRecord } from "../../helpers/entries";
import { openTab, pressButton, pressCheckbox, pressRadio, typeText } from "../../helpers/interactions";
import { listLoadedTitles, renderJournal, scrollToListEnd } from "../../helpers/journalTab";
import { TODAY } from "../../helpers/storage";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

test("groups entries under day headings", async () => {
  for (const date of ["2027-01-26", "2027-01-27", TODAY, TODAY]) await addNote(storage, { date });
  await renderJournal(storage);
  const headings = within(screen.getByTestId("entry-list")).getAllByRole("heading");
  expect(headings.map((heading) => heading.props.children)).toEqual(["Today", "Yesterday", "Tuesday, January 26"]);
});

test("names the year of a day in an earlier year", async () => {
  await addNote(storage, { date: "2026-12-31" });
  await renderJournal(storage);
  expect(screen.getByRole("heading", { name: "Thursday, December 31, 2026" })).toBeOnTheScreen();
});

test("clears an earlier filter when it is opened from See all", async () => {
  await addNote(storage, { body: "A note" });
  await renderJournal(storage);
  await pressRadio("Records");
  await openTab("Home");
  await pressButton("See all");
  expect(listLoadedTitles()).toEqual(["A note"]);
});

test("lists a first note that was started from the empty state", async () => {
  await renderJournal(storage);
  await pressButton("Write a first note");
  await typeText("Your note", "First");
  await pressButton("Save");
  expect(listLoadedTitles()).toEqual(["First"]);
});

test.each([
  ["Notes", "A note"],
  ["Records", "A record"],
])("narrows the list to %s", async (kind, expectedTitle) => {
  await addNote(storage, { body: "A note" });
  await addRecord(storage, { situation: "A record" });
  await renderJournal(storage);
  await pressRadio(kind);
  expect(listLoadedTitles()).toEqual([expectedTitle]);
});

test("drops a note from a tag's list when it loses the tag", async () => {
  await addNote(storage, { body: "Tagged", tags: ["work"] });
  await renderJournal(storage);
  await pressCheckbox("work");
  await pressButton(/^Tagged/);
  await pressCheckbox("work");
  await pressButton("Save");
  expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
});

test("keeps a tag in the filter after its last note is deleted", async () => {
  await addNote(storage, { body: "Tagged", tags: ["work"] });
  await renderJournal(storage);
  await pressButton(/^Tagged/);
  await pressButton("Delete note");
  await pressButton("Delete");
  expect(listLoadedTitles()).toEqual([]);
  expect(screen.getByRole("checkbox", { name: "work" })).toBeOnTheScreen();
});

test("recovers from a failed read with Try again", async () => {
  await addNote(storage, { body: "Still here" });
  await renderApp(storage);
  storage.driver.failReads();
  await openTab("Journal");
  expect(screen.getByText("This didn’t load")).toBeOnTheScreen();
  storage.driver.clearFaults();
  await pressButton("Try again");
  expect(listLoadedTitles()).toEqual(["Still here"]);
});

describe("with 70 notes", () => {
  const titles = Array.from({ length: 70 }, (_, index) => `Note ${70 - index}`);

  beforeEach(async () => {
    for (const body of [...titles].reverse()) await addNote(storage, { body, date: "2027-01-20" });
    await renderJournal(storage);
  });

  test("loads one more page at each end of the list", async () => {
    expect(listLoadedTitles()).toEqual(titles.slice(0, 30));
    await scrollToListEnd();
    expect(listLoadedTitles()).toEqual(titles.slice(0, 60));
    await scrollToListEnd();
    expect(listLoadedTitles()).toEqual(titles);
  });

  test("updates an edited note without reading the loaded pages again", async () => {
    await scrollToListEnd();
    await pressButton(/^Note 69/);
    await typeText("Your note", "Edited");
    // Only a query for a later page has a cursor.
    storage.driver.failMatchingSql(/\(entryDate, createdAt, id\) </);
    await pressButton("Save");
    expect(listLoadedTitles()).toEqual(["Note 70", "Edited", ...titles.slice(2, 60)]);
  });

  test("keeps the loaded entries when the next page fails", async () => {
    storage.driver.failReads();
    await scrollToListEnd();
    expect(listLoadedTitles()).toHaveLength(30);
    expect(screen.getByText("This didn’t load")).toBeOnTheScreen();
  });
});
