import { BLANK_NOTE_VALUES, NEW_NOTE_ID } from "@/entities/note";
import { addNote, addRecord, RECORD_VALUES } from "../../helpers/entries";
import { openTestStorage } from "../../helpers/storage";

const NOTE_VALUES = { ...BLANK_NOTE_VALUES, body: "Half a sentence", mood: 5 };

let storage;
let journal;

beforeEach(async () => {
  storage = await openTestStorage();
  journal = storage.journal;
});

describe("the edit of a new note", () => {
  test.each([
    ["empty", ""],
    ["untrimmed", " Half a sentence \n"],
    ["too long", "a".repeat(25_000)],
    ["split by NUL", "before\0after"],
  ])("is read back after reopening when its body is %s", async (_, body) => {
    const edit = { id: NEW_NOTE_ID, kind: "note", values: { ...NOTE_VALUES, body } };
    await journal.saveEdit(edit);
    await journal.open();
    expect(await journal.listEdits()).toEqual([edit]);
  });

  test("is removed by saving the note", async () => {
    await journal.saveEdit({ id: NEW_NOTE_ID, kind: "note", values: NOTE_VALUES });
    await journal.saveNote({ id: NEW_NOTE_ID, values: NOTE_VALUES, locale: "en" });
    expect(await journal.listEdits()).toEqual([]);
  });
});

describe.each([
  { kind: "note", addEntry: addNote, saveMethod: "saveNote", values: NOTE_VALUES },
  { kind: "record", addEntry: addRecord, saveMethod: "saveRecord", values: { ...RECORD_VALUES, situation: "Half a sentence" } },
])("the edit of a saved $kind", ({ kind, addEntry, saveMethod, values }) => {
  let entry;

  beforeEach(async () => {
    entry = await journal.getEntry({ kind, id: await addEntry(storage) });
    await journal.saveEdit({ id: entry.id, kind, values });
  });

  test("is stored once after a second autosave", async () => {
    await journal.saveEdit({ id: entry.id, kind, values });
    expect(await journal.listEdits()).toEqual([{ id: entry.id, kind, values }]);
  });

  test("leaves the entry unchanged", async () => {
    expect(await journal.getEntry(entry)).toEqual(entry);
  });

  test.each([
    ["saving", () => journal[saveMethod]({ id: entry.id, values, locale: "en" })],
    ["discarding", () => journal.deleteEdit(entry.id)],
    ["deleting the entry", () => journal.deleteEntry(entry)],
  ])("is removed by %s", async (_, endEdit) => {
    await endEdit();
    expect(await journal.listEdits()).toEqual([]);
  });

  test("is kept when another entry is saved", async () => {
    await addEntry(storage);
    expect(await journal.listEdits()).toHaveLength(1);
  });
});
