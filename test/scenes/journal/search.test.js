import { screen } from "@testing-library/react-native";
import { waitForTimeout } from "@/utils/timers";
import { createOnboardedStorage } from "../../helpers/app";
import { addNote, addRecord } from "../../helpers/entries";
import { pressButton, pressCheckbox, typeText } from "../../helpers/interactions";
import { listLoadedTitles, renderJournal } from "../../helpers/journalTab";
import { advanceTime } from "../../helpers/timers";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

const typeQuery = (query) => typeText("Search your journal", query);

test.each([
  ["еще", "ещё"],
  ["lodz", "Łódź"],
  ["isik", "IŞIK"],
  ["strasse", "Straße"],
  ["don't", "don’t"],
  ["100%", "100%"],
])("finds and highlights %s in %s", async (query, word) => {
  await addNote(storage, { body: `Before ${word} after` });
  await addNote(storage, { body: "100 other things" });
  await renderJournal(storage);
  await typeQuery(query);
  expect(listLoadedTitles()).toEqual([`Before ${word} after`]);
  expect(screen.getByText(word)).toHaveStyle({ fontFamily: "SourceSans3_600SemiBold" });
});

test("shows the passage around a match deep in a note", async () => {
  await addNote(storage, { body: `Title\n${"filler ".repeat(200)}then the heron landed` });
  await renderJournal(storage);
  await typeQuery("heron");
  expect(screen.getByText(/^….*then the heron landed$/)).toBeOnTheScreen();
});

test("shows the passage of a record's field that its card otherwise omits", async () => {
  await addRecord(storage, { evidenceAgainst: "Priya said well done" });
  await renderJournal(storage);
  await typeQuery("priya");
  expect(screen.getByText(/Priya said well done/)).toBeOnTheScreen();
});

describe("with two notes", () => {
  beforeEach(async () => {
    await addNote(storage, { body: "Long walk" });
    await addNote(storage, { body: "Long day at work", tags: ["office"] });
    await renderJournal(storage);
  });

  test.each([
    { description: "words in another order", query: "work long", expectedTitles: ["Long day at work"] },
    { description: "only spaces", query: "   ", expectedTitles: ["Long day at work", "Long walk"] },
    { description: "only symbols", query: `%_"*[?\\(`, expectedTitles: [] },
  ])("answers a query of $description", async ({ query, expectedTitles }) => {
    await typeQuery(query);
    expect(listLoadedTitles()).toEqual(expectedTitles);
    expect(screen.queryByText("This didn’t load")).toBeNull();
  });

  test("says that a query of 20,000 characters is too long", async () => {
    await typeQuery("word ".repeat(4000));
    expect(screen.getByText("That search is too long")).toBeOnTheScreen();
  });

  test("combines with the tag filter", async () => {
    await pressCheckbox("office");
    await typeQuery("long");
    expect(listLoadedTitles()).toEqual(["Long day at work"]);
  });

  test("returns to every entry from the no-match state", async () => {
    await pressCheckbox("office");
    await typeQuery("walk");
    await pressButton("Show all entries");
    expect(listLoadedTitles()).toHaveLength(2);
  });

  test("shows the later query's results after a slow earlier query", async () => {
    storage.driver.setInterceptor((sql, parameters) => String(parameters).includes("work") && waitForTimeout(2000));
    await typeQuery("work");
    await typeQuery("walk");
    await advanceTime(4000);
    expect(listLoadedTitles()).toEqual(["Long walk"]);
  });

  test("shows an error instead of the previous results when a search fails", async () => {
    storage.driver.failReads();
    await typeQuery("walk");
    expect(listLoadedTitles()).toEqual([]);
    expect(screen.getByText("This didn’t load")).toBeOnTheScreen();
  });
});
