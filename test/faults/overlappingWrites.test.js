import { setImmediate } from "node:timers/promises";
import * as fc from "fast-check";
import { NEW_NOTE_ID } from "@/entities/note";
import { listTagNames } from "@/entities/tag";
import { createJournalModel } from "../fakes/journalModel";
import { RECORD_VALUES } from "../helpers/entries";
import { readJournalContents } from "../helpers/journalContents";
import { assertProperty } from "../helpers/properties";
import { createRandom } from "../helpers/random";
import { NOW, openTestStorage } from "../helpers/storage";

const createId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

const INITIAL_TAGS = ["work", "sleep", "family"].map((name, index) => ({ id: createId(index), name }));

// There are few ids, names and dates, so that calls often touch the same rows.
const tagId = fc.constantFrom(...INITIAL_TAGS.map((tag) => tag.id));
const savedNoteId = fc.constantFrom(createId(3), createId(4));
const noteId = fc.oneof(savedNoteId, fc.constant(NEW_NOTE_ID));
const recordId = fc.constantFrom(createId(5), createId(6));
const name = fc.constantFrom("work", "Work", "sleep", "walk", "WALK");
const locale = fc.constant("en");
const date = fc.constantFrom("2027-01-27", "2027-01-28");
const mood = fc.integer({ min: 1, max: 5 });
const text = fc.nat().map((number) => `Text ${number}`);
const tagFields = { tagIds: fc.uniqueArray(tagId, { maxLength: 2 }), newTagName: fc.oneof(fc.constant(""), name) };
const noteValues = fc.record({ ...tagFields, body: text, mood });
const recordValues = text.map((situation) => ({ ...RECORD_VALUES, situation }));

const callArbitraries = [
  ["saveNote", fc.record({ id: noteId, values: noteValues, locale })],
  ["saveRecord", fc.record({ id: recordId, values: recordValues })],
  ["saveDraft", fc.record({ id: recordId, values: recordValues })],
  ["saveEdit", fc.record({ id: noteId, kind: fc.constant("note"), values: noteValues })],
  ["saveEdit", fc.record({ id: recordId, kind: fc.constant("record"), values: recordValues })],
  ["deleteEdit", fc.oneof(noteId, recordId)],
  ["deleteDraft", recordId],
  ["deleteEntry", fc.record({ id: savedNoteId, kind: fc.constant("note") })],
  ["deleteEntry", fc.record({ id: recordId, kind: fc.constant("record") })],
  ["findOrCreateTag", fc.record({ name, locale })],
  ["renameTag", fc.record({ id: tagId, name, locale })],
  ["deleteTag", tagId],
  ["saveRecordTags", fc.record({ id: recordId, values: fc.record(tagFields), locale })],
  ["saveCheckin", fc.record({ date, mood })],
  ["deleteCheckin", date],
].map(([method, argument]) => fc.record({ method: fc.constant(method), argument }));

/** Returns the journal's state in the form of the model's getState. */
async function readState(storage) {
  const { tags, entries, edits, checkins } = await readJournalContents(storage);
  return {
    tagNames: tags.map((tag) => tag.name),
    entries: entries.map((entry) => [entry.status ?? "note", entry.body ?? entry.situation, listTagNames(tags, entry.tagIds)]).sort(),
    editTexts: new Map(edits.map(({ id, values }) => [id, values.body ?? values.situation])),
    checkinMoods: new Map(checkins.map((checkin) => [checkin.date, checkin.mood])),
  };
}

/** Starts `calls` in order without waiting for any, while each statement takes a random time. Returns the errors. */
async function runOverlappingCalls({ journal, driver }, calls, random) {
  async function waitRandomTicks() {
    for (let tickCount = random.getInteger(0, 2); tickCount > 0; tickCount -= 1) await setImmediate();
  }

  const errors = [];
  const pendingCalls = [];
  driver.setInterceptor(waitRandomTicks);
  for (const { method, argument } of calls) {
    pendingCalls.push(journal[method](argument).catch((error) => errors.push(`${method}: ${error.message}`)));
    await waitRandomTicks();
  }
  await Promise.all(pendingCalls);
  return errors;
}

test("overlapping saves, autosaves, deletes and tag changes end in the same state as the model", async () => {
  const callsArbitrary = fc.array(fc.oneof(...callArbitraries), { maxLength: 50, size: "max" });
  const property = fc.asyncProperty(callsArbitrary, fc.integer({ min: 1, max: 1_000_000 }), async (calls, delaySeed) => {
    const storage = await openTestStorage();
    for (const tag of INITIAL_TAGS) await storage.runRawSql("INSERT INTO tags (id, name, createdAt) VALUES (?, ?, ?)", [tag.id, tag.name, NOW]);
    const model = createJournalModel(INITIAL_TAGS);
    for (const { method, argument } of calls) model[method](argument);

    const errors = await runOverlappingCalls(storage, calls, createRandom(delaySeed));

    // Tagging a record that does not exist is the only call that may fail.
    expect(errors.filter((error) => !/^saveRecordTags: .*FOREIGN KEY/.test(error))).toEqual([]);
    await storage.journal.open();
    expect(await readState(storage)).toEqual(model.getState());
  });
  await assertProperty(property, 60);
});
