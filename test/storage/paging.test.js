import * as fc from "fast-check";
import { listEntryIds, listPages } from "../helpers/database";
import { addDraft, addNote, addRecord } from "../helpers/entries";
import { assertProperty } from "../helpers/properties";
import { openTestStorage } from "../helpers/storage";

const ADD_FUNCTIONS = { note: addNote, record: addRecord, draft: addDraft };

async function invalidateEntry({ runRawSql }, type, id) {
  await runRawSql(`UPDATE ${type === "note" ? "notes" : "thought_records"} SET updatedAt = 'invalid' WHERE id = ?`, [id]);
}

/** Returns the ids, newest first. */
async function addNotes(storage, noteCount) {
  const ids = [];
  while (ids.length < noteCount) ids.unshift(await addNote(storage));
  return ids;
}

test("a page holds 30 entries", async () => {
  const storage = await openTestStorage();
  await addNotes(storage, 31);
  expect((await listPages(storage)).map((page) => page.length)).toEqual([30, 1]);
});

test("a page is filled from beyond a whole page of invalid rows", async () => {
  const storage = await openTestStorage();
  const ids = await addNotes(storage, 6);
  for (const id of ids.slice(0, 3)) await invalidateEntry(storage, "note", id);
  const { entries } = await storage.journal.listEntries({}, { pageSize: 2 });
  expect(entries.map(({ id }) => id)).toEqual(ids.slice(3, 5));
});

test.each([
  ["a note is added", (storage) => addNote(storage)],
  ["the entry at the cursor is deleted", ({ journal }, cursor) => journal.deleteEntry(cursor)],
])("the next page is unchanged after %s", async (_, changeJournal) => {
  const storage = await openTestStorage();
  const ids = await addNotes(storage, 4);
  const { nextCursor } = await storage.journal.listEntries({}, { pageSize: 2 });
  await changeJournal(storage, nextCursor);
  const { entries } = await storage.journal.listEntries({}, { cursor: nextCursor, pageSize: 2 });
  expect(entries.map(({ id }) => id)).toEqual(ids.slice(2));
});

test("returns each valid entry exactly once and in order, among equal timestamps and invalid rows", async () => {
  const rowArbitrary = fc.record({
    type: fc.constantFrom("note", "record", "draft"),
    date: fc.constantFrom("2027-01-27", "2027-01-28"),
    time: fc.constantFrom("08:00", "20:00"),
    isValid: fc.constantFrom(true, true, false),
  });
  const rowsArbitrary = fc.array(rowArbitrary, { maxLength: 20, size: "max" });
  const property = fc.asyncProperty(rowsArbitrary, fc.integer({ min: 1, max: 6 }), async (rows, pageSize) => {
    const storage = await openTestStorage();
    const validRows = [];
    for (const { type, date, time, isValid } of rows) {
      storage.clock.timestamp = `${date}T${time}:00.000Z`;
      const id = await ADD_FUNCTIONS[type](storage, { date });
      if (isValid) validRows.push({ id, sortKey: date + time + id });
      else await invalidateEntry(storage, type, id);
    }

    validRows.sort((first, second) => (first.sortKey > second.sortKey ? -1 : 1));
    expect(await listEntryIds(storage, {}, pageSize)).toEqual(validRows.map(({ id }) => id));
  });
  await assertProperty(property, 40);
});
