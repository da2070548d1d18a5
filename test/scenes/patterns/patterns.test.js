import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addCheckins, addDraft, addNote, addRecord, RECORD_VALUES } from "../../helpers/entries";
import { openTab, pressButton, pressRadio } from "../../helpers/interactions";

async function openPatterns(storage) {
  await renderApp(storage);
  await openTab("Mood");
  await pressButton(/^Your patterns/);
}

test("says what each card needs when there are only drafts", async () => {
  const storage = await createOnboardedStorage();
  for (let count = 0; count < 3; count += 1) await addDraft(storage, RECORD_VALUES);
  await openPatterns(storage);
  expect(screen.getAllByText(/This needs/)).toHaveLength(5);
  expect(screen.getByText(/This year has none yet/)).toBeOnTheScreen();
});

describe("with three weeks of data", () => {
  // January 1-7 have mood 5 and the tag, and January 8-21 have mood 2.
  beforeEach(async () => {
    const storage = await createOnboardedStorage();
    for (let day = 1; day <= 21; day += 1) {
      const date = `2027-01-${String(day).padStart(2, "0")}`;
      await addCheckins(storage, { [date]: day <= 7 ? 5 : 2 });
      if (day <= 7) await addNote(storage, { date, tags: ["outdoors"] });
    }
    await addRecord(storage, { date: "2027-01-10", moodBefore: 2, moodAfter: 4, beliefAfter: 40, traps: ["labeling"] });
    await addRecord(storage, { date: "2027-01-11", moodBefore: 2, moodAfter: 4, beliefAfter: 60, traps: ["labeling", "mind_reading"] });
    await addRecord(storage, { date: "2027-01-12", moodBefore: 2, moodAfter: 2, beliefAfter: 80, traps: [] });
    await addRecord(storage, { date: "2026-06-01" });
    await addRecord(storage, { date: "2024-06-01" });
    await openPatterns(storage);
  });

  test("shows what reframing changed", () => {
    expect(screen.getByText("+1.3")).toBeOnTheScreen();
    expect(screen.getByText("−20")).toBeOnTheScreen();
    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  test.each([
    ["12 months", 4],
    ["All time", 5],
  ])("counts the records of the period %s", async (period, recordCount) => {
    await pressRadio(period);
    expect(screen.getByText(`From ${recordCount} completed thought records`)).toBeOnTheScreen();
  });

  test("opens a trap's page from its bar", async () => {
    await pressButton("Labeling, 2 times");
    expect(screen.getByRole("heading", { name: "Labeling" })).toBeOnTheScreen();
  });

  test("compares the days with and without a tag", () => {
    for (const text of ["7 days with it", "5.0", "14 days without it", "2.0"]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("divides the days among the moods, from Great to Very low", () => {
    // The first match is the period "30 days".
    const [, ...dayCounts] = screen.getAllByText(/^\d+ days$/);
    expect(dayCounts.map((text) => text.props.children)).toEqual(["7 days", "0 days", "0 days", "14 days", "0 days"]);
  });

  test("speaks each weekday's mean mood", () => {
    expect(screen.getAllByRole("img", { name: /day, Average mood: 3.0$/ })).toHaveLength(7);
  });

  test("opens a month of an earlier year in the calendar", async () => {
    await pressButton("Previous year");
    await pressButton("June 2026, 1 day with a mood, Average mood: 4.0");
    expect(screen.getByRole("button", { name: "Monday, June 1, 2026, Good" })).toBeOnTheScreen();
  });
});
