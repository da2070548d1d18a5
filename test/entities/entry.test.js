import { compareEntries, getEntryPreview, getSearchPreview } from "@/entities/entry";
import { RECORD_VALUES } from "../helpers/entries";

const RECORD = { ...RECORD_VALUES, kind: "record" };

describe("getEntryPreview", () => {
  test("uses a note's first line as its title, and the other lines as its excerpt", () => {
    expect(getEntryPreview({ kind: "note", body: "Long day\r\n\r\nat work\ntoday" })).toEqual({ title: "Long day", excerpt: "at work today" });
  });

  test("shortens a long first line", () => {
    expect(getEntryPreview({ kind: "note", body: "a".repeat(20_000) }).title).toBe(`${"a".repeat(160)}…`);
  });

  test("uses a record's situation and balanced thought", () => {
    expect(getEntryPreview(RECORD)).toEqual({ title: RECORD.situation, excerpt: RECORD.balancedThought });
  });

  test("uses the automatic thought of a draft that has no balanced thought", () => {
    expect(getEntryPreview({ ...RECORD, balancedThought: "" }).excerpt).toBe(RECORD.automaticThought);
  });
});

describe("getSearchPreview", () => {
  test("keeps the excerpt when the title shows every term", () => {
    expect(getSearchPreview(RECORD, ["meeting"]).excerpt).toBe(RECORD.balancedThought);
  });

  test("shows the passage of a term in another field", () => {
    expect(getSearchPreview(RECORD, ["meeting", "thanked"]).excerpt).toContain("Two people thanked me");
  });

  test("shows the passage of a term at the end of a long title", () => {
    expect(getSearchPreview({ kind: "note", body: `${"rain ".repeat(100)}Ačiū` }, ["aciu"]).excerpt).toBe("…rain rain rain rain Ačiū");
  });
});

test("compareEntries orders by entryDate, then createdAt, then id, each descending", () => {
  const expected = [
    { entryDate: "2026-01-01", createdAt: "2025-12-31T11:10:00.000Z", id: "a" },
    { entryDate: "2025-12-31", createdAt: "2025-12-31T15:00:00.000Z", id: "b" },
    { entryDate: "2025-12-31", createdAt: "2025-12-31T08:00:00.000Z", id: "d" },
    { entryDate: "2025-12-31", createdAt: "2025-12-31T08:00:00.000Z", id: "c" },
  ];
  expect([...expected].reverse().sort(compareEntries)).toEqual(expected);
});
