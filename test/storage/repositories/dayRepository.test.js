import { addCheckins, addDraft, addNote, addRecord, addTags } from "../../helpers/entries";
import { openTestStorage, TODAY } from "../../helpers/storage";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

let storage;
let journal;

beforeEach(async () => {
  storage = await openTestStorage();
  journal = storage.journal;
});

describe("getDays", () => {
  test.each([
    ["check-ins", (date) => addCheckins(storage, { [date]: 3 })],
    ["notes", (date) => addNote(storage, { date })],
    ["records", (date) => addRecord(storage, { date })],
  ])("reads %s from the first through the last date of the range", async (_, addRow) => {
    for (const date of ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"]) await addRow(date);
    expect(Object.keys(await journal.getDays(JANUARY))).toEqual(["2027-01-01", "2027-01-31"]);
  });

  test("averages a day's notes and completed records, without its drafts", async () => {
    await addNote(storage, { mood: 2 });
    await addRecord(storage, { moodAfter: 5 });
    await addDraft(storage, { moodAfter: 1 });
    expect((await journal.getDays(JANUARY))[TODAY]).toMatchObject({ mood: 4, checkinMood: null });
  });

  test("rejects when the read fails", async () => {
    storage.driver.failReads();
    await expect(journal.getDays(JANUARY)).rejects.toThrow("disk I/O error");
  });
});

describe("getPatterns", () => {
  test("counts the completed records of the range only", async () => {
    await addRecord(storage, { date: "2026-12-31", traps: ["labeling"] });
    await addDraft(storage, { traps: ["labeling"] });
    await addRecord(storage, { traps: ["labeling"] });
    expect((await journal.getPatterns(JANUARY)).trapRanking).toEqual([{ trap: "labeling", recordCount: 1 }]);
  });

  test.each(["2027-02-01", "2024-06-01"])("counts nothing when the journal's only day, %s, is outside the range", async (date) => {
    await addCheckins(storage, { [date]: 3 });
    expect((await journal.getPatterns(JANUARY)).moodDistribution).toBeNull();
  });

  test("takes a day's tags from its notes and its records", async () => {
    const [tagId] = await addTags(storage, ["work"]);
    await addCheckins(storage, { "2027-01-01": 4, "2027-01-02": 4, "2027-01-03": 4, "2027-01-04": 4, "2027-01-05": 4 });
    for (const date of ["2027-01-11", "2027-01-12", "2027-01-13"]) await addNote(storage, { date, mood: 2, tags: ["work"] });
    for (const date of ["2027-01-14", "2027-01-15"]) await addRecord(storage, { date, moodAfter: 3, tags: ["work"] });
    const { tagMoods } = await journal.getPatterns(JANUARY);
    expect(tagMoods).toEqual([{ tagId, withTag: { meanMood: 2.4, dayCount: 5 }, withoutTag: { meanMood: 4, dayCount: 5 } }]);
  });
});

describe("getDateBounds", () => {
  test("returns null for an empty journal", async () => {
    expect(await journal.getDateBounds()).toBeNull();
  });

  test("spans check-ins and entries", async () => {
    await addRecord(storage, { date: "2025-05-05" });
    await addNote(storage, { date: "2026-06-06" });
    await addCheckins(storage, { "2027-01-07": 3 });
    expect(await journal.getDateBounds()).toEqual({ startDate: "2025-05-05", endDate: "2027-01-07" });
  });
});
