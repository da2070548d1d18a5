import { computeDailyMood, computeTrend, summarizeDays } from "@/entities/mood";
import { addDays } from "@/utils/date";

const createNote = (mood) => ({ kind: "note", mood });
const createRecord = (status, moodAfter) => ({ kind: "record", status, moodBefore: 1, moodAfter });
const createCheckins = (moods) => moods.map((mood, index) => ({ date: addDays("2027-01-01", index), mood }));

describe("computeDailyMood", () => {
  test.each([
    ["prefers the check-in to the entries", 1, [createNote(5)], 1],
    ["rounds a mean of 3.5 up to 4", null, [createNote(2), createNote(5)], 4],
    ["rounds a mean of 2.33 down to 2", null, [createNote(2), createNote(2), createNote(3)], 2],
    ["uses a completed record's moodAfter", null, [createRecord("complete", 4)], 4],
    ["ignores a draft", null, [createNote(1), createRecord("draft", 5)], 1],
    ["ignores a note without a mood", null, [createNote(4), createNote(null)], 4],
    ["returns null when nothing has a mood", null, [createNote(null)], null],
  ])("%s", (_, checkinMood, entries, expected) => {
    expect(computeDailyMood(checkinMood, entries)).toBe(expected);
  });
});

test("summarizeDays groups check-ins and entries by date", () => {
  const entries = [
    { ...createNote(2), entryDate: "2027-01-02", tagIds: ["work"] },
    { ...createNote(4), entryDate: "2027-01-02", tagIds: ["work", "sleep"] },
  ];
  expect(summarizeDays([{ date: "2027-01-01", mood: 5 }], entries)).toEqual({
    "2027-01-01": { date: "2027-01-01", mood: 5, checkinMood: 5, tagIds: [] },
    "2027-01-02": { date: "2027-01-02", mood: 3, checkinMood: null, tagIds: ["work", "sleep"] },
  });
});

describe("computeTrend", () => {
  test("averages 3 days to one decimal", () => {
    expect(computeTrend(summarizeDays(createCheckins([2, 4, 5]), []))).toEqual({ average: 3.7, dayCount: 3 });
  });

  test("returns null for 2 days with a mood and 1 without", () => {
    const note = { ...createNote(null), entryDate: "2027-01-20", tagIds: [] };
    expect(computeTrend(summarizeDays(createCheckins([2, 4]), [note]))).toBeNull();
  });

  test("rounds 63 points over 20 days up to 3.2", () => {
    const moods = [...Array(17).fill(3), 4, 4, 4];
    expect(computeTrend(summarizeDays(createCheckins(moods), []))).toEqual({ average: 3.2, dayCount: 20 });
  });
});
