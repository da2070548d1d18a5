import { BLANK_NOTE_VALUES, NEW_NOTE_ID } from "@/entities/note";
import { listEntryIds } from "../helpers/database";
import { addCheckins, addNote, addRecord, addTags } from "../helpers/entries";
import { openTestStorage, TODAY } from "../helpers/storage";

const TODAY_RANGE = { startDate: TODAY, endDate: TODAY };

let storage;
let validNoteId;

beforeEach(async () => {
  storage = await openTestStorage();
  validNoteId = await addNote(storage, { mood: 1 });
});

describe.each([
  ["notes", "mood", 9],
  ["notes", "body", ""],
  ["notes", "createdAt", "private text"],
  ["thought_records", "traps", "private text"],
  ["thought_records", "traps", '["private text"]'],
  ["thought_records", "status", "archived"],
  ["thought_records", "beliefAfter", null],
  ["thought_records", "situation", ""],
])("a row of %s whose %s is %j", (table, column, value) => {
  let id;

  beforeEach(async () => {
    id = await (table === "notes" ? addNote(storage, { mood: 5 }) : addRecord(storage, { moodAfter: 5 }));
    await storage.runRawSql(`UPDATE ${table} SET ${column} = ? WHERE id = ?`, [value, id]);
  });

  test("is skipped", async () => {
    expect(await listEntryIds(storage)).toEqual([validNoteId]);
  });

  test("is logged by its table, id and field only", async () => {
    await storage.journal.listEntries();
    expect(storage.logger.warn.mock.calls).toEqual([[`Invalid row: table=${table} id=${id} fields=${column}`]]);
  });

  test("stays in the database", async () => {
    await storage.journal.listEntries();
    await storage.journal.open();
    expect(await storage.runRawSql(`SELECT ${column} FROM ${table} WHERE id = ?`, [id])).toEqual([{ [column]: value }]);
  });

  test("does not count toward the day's mood", async () => {
    expect((await storage.journal.getDays(TODAY_RANGE))[TODAY].mood).toBe(1);
  });
});

test("getEntry returns null for an invalid row", async () => {
  await storage.runRawSql("UPDATE notes SET mood = 9");
  expect(await storage.journal.getEntry({ kind: "note", id: validNoteId })).toBeNull();
});

test("an invalid check-in leaves the day's mood to its entries", async () => {
  await addCheckins(storage, { [TODAY]: 5 });
  await storage.runRawSql("UPDATE checkins SET mood = 9");
  expect((await storage.journal.getDays(TODAY_RANGE))[TODAY]).toMatchObject({ mood: 1, checkinMood: null });
});

test.each(["", "tomorrow", "2027-02-30"])("the invalid date %j does not extend the date bounds", async (date) => {
  await addCheckins(storage, { [TODAY]: 5 });
  await storage.runRawSql("UPDATE checkins SET date = ?", [date]);
  expect(await storage.journal.getDateBounds()).toEqual(TODAY_RANGE);
});

test("an invalid tag is skipped", async () => {
  await addTags(storage, ["work", "sleep"]);
  await storage.runRawSql("UPDATE tags SET name = '' WHERE name = 'work'");
  expect(await storage.journal.listTags()).toMatchObject([{ name: "sleep" }]);
});

test("an unsaved edit with malformed JSON is skipped and logged without its text", async () => {
  await storage.journal.saveEdit({ id: NEW_NOTE_ID, kind: "note", values: BLANK_NOTE_VALUES });
  await storage.runRawSql("UPDATE unsaved_edits SET valuesJson = 'private text'");
  expect(await storage.journal.listEdits()).toEqual([]);
  expect(storage.logger.warn.mock.calls).toEqual([[`Invalid row: table=unsaved_edits id=${NEW_NOTE_ID} fields=values`]]);
});
