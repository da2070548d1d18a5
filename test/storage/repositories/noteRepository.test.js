import { BLANK_NOTE_VALUES, NEW_NOTE_ID } from "@/entities/note";
import { getLocalDate } from "@/utils/date";
import { addNote, addTags } from "../../helpers/entries";
import { NOW, openTestStorage, TODAY } from "../../helpers/storage";

let storage;
let journal;

beforeEach(async () => {
  storage = await openTestStorage();
  journal = storage.journal;
});

const saveNote = (id, values) => journal.saveNote({ id, values: { ...BLANK_NOTE_VALUES, body: "A note", ...values }, locale: "en" });
const getNote = (id) => journal.getEntry({ kind: "note", id });

test("a new note is read back after reopening", async () => {
  const values = { body: "Long day at work", mood: 3, tagIds: await addTags(storage, ["work"]) };
  const id = await saveNote(NEW_NOTE_ID, values);
  await journal.open();
  expect(await getNote(id)).toEqual({ ...values, kind: "note", id, entryDate: TODAY, createdAt: NOW, updatedAt: NOW });
});

test.each([
  ["markup, SQL and placeholders", `😀 "a" <b> '); DROP TABLE notes; -- {{count}} $t(x)`],
  ["20,000 emoji", "😀".repeat(20_000)],
  ["only digits", "007"],
])("stores a body of %s unchanged", async (_, body) => {
  expect((await getNote(await saveNote(NEW_NOTE_ID, { body }))).body).toBe(body);
});

test("keeps the text after a NUL character", async () => {
  expect((await getNote(await saveNote(NEW_NOTE_ID, { body: "before\0 after" }))).body).toBe("before after");
});

test.each([
  ["required", " "],
  ["tooLong", "a".repeat(20_001)],
])("rejects a body with the error %s", async (errorCode, body) => {
  await expect(saveNote(NEW_NOTE_ID, { body })).rejects.toThrow(errorCode);
});

test("saving an existing note replaces its body, mood and tags", async () => {
  const id = await addNote(storage, { body: "Old", mood: 2, tags: ["work"] });
  const values = { body: "New", mood: null, tagIds: await addTags(storage, ["sleep"]) };
  await saveNote(id, values);
  expect((await journal.listEntries()).entries).toMatchObject([{ id, ...values }]);
});

test("a note written on 1 January in Auckland keeps its date when edited on 31 December in Kathmandu", async () => {
  const setClock = (timestamp, timeZone) => Object.assign(storage.clock, { timestamp, getToday: () => getLocalDate(timestamp, timeZone) });
  setClock("2025-12-31T11:10:00.000Z", "Pacific/Auckland");
  const id = await saveNote(NEW_NOTE_ID);
  setClock("2025-12-31T17:00:00.000Z", "Asia/Kathmandu");
  await saveNote(id, { body: "Edited" });
  expect(await getNote(id)).toMatchObject({ entryDate: "2026-01-01", createdAt: "2025-12-31T11:10:00.000Z", updatedAt: "2025-12-31T17:00:00.000Z" });
});

test("adds a tag name that was typed but not added", async () => {
  const note = await getNote(await saveNote(NEW_NOTE_ID, { newTagName: " sleep " }));
  expect(await journal.listTags()).toMatchObject([{ id: note.tagIds[0], name: "sleep" }]);
});

test("links a tag once when it is both picked and typed", async () => {
  const tagIds = await addTags(storage, ["work"]);
  expect((await getNote(await saveNote(NEW_NOTE_ID, { tagIds, newTagName: "WORK" }))).tagIds).toEqual(tagIds);
});

test("skips a picked tag that has since been deleted", async () => {
  const tagIds = await addTags(storage, ["work", "sleep"]);
  await journal.deleteTag(tagIds[0]);
  expect((await getNote(await saveNote(NEW_NOTE_ID, { tagIds }))).tagIds).toEqual([tagIds[1]]);
});
