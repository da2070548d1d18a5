import { BLANK_RECORD_VALUES } from "@/entities/thoughtRecord";
import { listEntryIds } from "../../helpers/database";
import { addDraft, addRecord, RECORD_VALUES } from "../../helpers/entries";
import { openTestStorage } from "../../helpers/storage";

let storage;
let journal;

beforeEach(async () => {
  storage = await openTestStorage();
  journal = storage.journal;
});

const getRecord = (id) => journal.getEntry({ kind: "record", id });

test("a completed record is read back after reopening", async () => {
  const id = await addRecord(storage);
  await journal.open();
  expect(await getRecord(id)).toMatchObject({ ...RECORD_VALUES, status: "complete" });
});

test.each([
  ["is at step 4 with no answer", { currentStep: 4, situation: "Half a sentence ", traps: null }],
  ['answers step 4 with "none"', { currentStep: 4, situation: "A draft", traps: [] }],
  ["has no situation", { situation: "", evidenceFor: "Some evidence" }],
  ["is too long", { situation: "a".repeat(25_000) }],
])("reads back a draft that %s", async (_, values) => {
  expect(await getRecord(await addDraft(storage, values))).toMatchObject({ ...BLANK_RECORD_VALUES, ...values, status: "draft" });
});

test("a draft keeps the text after a NUL character", async () => {
  expect((await getRecord(await addDraft(storage, { situation: "before\0 after" }))).situation).toBe("before after");
});

test("finishing a draft on a later day completes the same entry and keeps its date", async () => {
  const id = await addDraft(storage, { date: "2027-01-20" });
  storage.clock.timestamp = "2027-01-22T10:00:00.000Z";
  await journal.saveRecord({ id, values: RECORD_VALUES });
  expect((await journal.listEntries()).entries).toMatchObject([{ id, status: "complete", entryDate: "2027-01-20" }]);
});

test("an incomplete record cannot be finished", async () => {
  const id = await addDraft(storage);
  await expect(journal.saveRecord({ id, values: { ...RECORD_VALUES, moodAfter: null } })).rejects.toThrow("required");
});

test("a late autosave does not change a completed record", async () => {
  const id = await addRecord(storage);
  const expected = await getRecord(id);
  await journal.saveDraft({ id, values: BLANK_RECORD_VALUES });
  expect(await getRecord(id)).toEqual(expected);
});

test("editing a completed record keeps its tags", async () => {
  const id = await addRecord(storage, { tags: ["work"] });
  await journal.saveRecord({ id, values: { ...RECORD_VALUES, situation: "Edited" } });
  expect(await getRecord(id)).toMatchObject({ situation: "Edited", tagIds: [expect.any(String)] });
});

test("deleteDraft keeps the other drafts", async () => {
  const otherId = await addDraft(storage);
  await journal.deleteDraft(await addDraft(storage));
  expect(await listEntryIds(storage)).toEqual([otherId]);
});

test("deleteDraft does not delete a completed record", async () => {
  const id = await addRecord(storage);
  await journal.deleteDraft(id);
  expect(await listEntryIds(storage)).toEqual([id]);
});
