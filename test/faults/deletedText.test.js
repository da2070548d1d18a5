import { BLANK_NOTE_VALUES } from "@/entities/note";
import { dumpTables } from "../helpers/database";
import { addNote, addRecord, RECORD_VALUES } from "../helpers/entries";
import { openPopulatedStorage } from "../helpers/writes";

// Lowercase ASCII, so that it also matches the search text.
const SENTENCE = "a sentence that must be gone";

describe.each([
  { kind: "note", table: "notes", addEntry: addNote, values: { ...BLANK_NOTE_VALUES, body: SENTENCE } },
  { kind: "record", table: "thought_records", addEntry: addRecord, values: { ...RECORD_VALUES, situation: SENTENCE } },
])("the text of a deleted $kind", ({ kind, table, addEntry, values }) => {
  let storage;
  let id;

  beforeEach(async () => {
    storage = await openPopulatedStorage();
    id = await addEntry(storage, values);
  });

  async function listTablesWithSentence() {
    const tables = await dumpTables(storage.connection);
    return Object.keys(tables).filter((name) => JSON.stringify(tables[name]).includes(SENTENCE));
  }

  test("is in no table, although it had an unsaved edit", async () => {
    await storage.journal.saveEdit({ id, kind, values });
    expect(await listTablesWithSentence()).toEqual([table, "unsaved_edits"]);
    await storage.journal.deleteEntry({ kind, id });
    expect(await listTablesWithSentence()).toEqual([]);
  });

  test("is not restored by a late autosave", async () => {
    await storage.journal.deleteEntry({ kind, id });
    await storage.journal.saveEdit({ id, kind, values });
    expect(await listTablesWithSentence()).toEqual([]);
  });
});
