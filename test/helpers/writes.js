import { BLANK_NOTE_VALUES, NEW_NOTE_ID } from "@/entities/note";
import { DEFAULT_SETTINGS } from "@/entities/settings";
import { openJournalConnection } from "./database";
import { addCheckins, addDraft, addNote, addRecord, addTags, RECORD_VALUES } from "./entries";
import { createTestStorage, TODAY } from "./storage";

const LONG_TEXT = "A sentence that fills pages. ".repeat(600);
const TAG_VALUES = { tagIds: [], newTagName: "new tag" };
const LONG_NOTE_VALUES = { ...TAG_VALUES, body: LONG_TEXT, mood: 4 };
const LONG_RECORD_VALUES = { ...RECORD_VALUES, situation: LONG_TEXT };

/** Opens a journal with a row in every table. The result is a test storage with the journal's `connection` and the rows' ids. */
export async function openPopulatedStorage() {
  const storage = createTestStorage();
  const connection = await openJournalConnection(storage);
  await storage.journal.createSettings(DEFAULT_SETTINGS);
  await addCheckins(storage, { [TODAY]: 3 });
  const [tagId] = await addTags(storage, ["work"]);
  const noteId = await addNote(storage, { tags: ["work"] });
  const recordId = await addRecord(storage, { tags: ["work"] });
  const draftId = await addDraft(storage);
  await storage.journal.saveEdit({ id: NEW_NOTE_ID, kind: "note", values: BLANK_NOTE_VALUES });
  await storage.journal.saveEdit({ id: noteId, kind: "note", values: BLANK_NOTE_VALUES });
  await storage.journal.saveEdit({ id: recordId, kind: "record", values: RECORD_VALUES });
  return { ...storage, connection, tagId, noteId, recordId, draftId };
}

// Each write takes the result of openPopulatedStorage, and changes at least one of its rows.

/** The writes that need new pages in the file. */
export const LONG_TEXT_WRITES = {
  "saving a new note": ({ journal }) => journal.saveNote({ id: NEW_NOTE_ID, values: LONG_NOTE_VALUES, locale: "en" }),
  "saving an edited note": ({ journal, noteId }) => journal.saveNote({ id: noteId, values: LONG_NOTE_VALUES, locale: "en" }),
  "autosaving a note": ({ journal, noteId }) => journal.saveEdit({ id: noteId, kind: "note", values: LONG_NOTE_VALUES }),
  "autosaving a draft": ({ journal, draftId }) => journal.saveDraft({ id: draftId, values: LONG_RECORD_VALUES }),
  "finishing a draft": ({ journal, draftId }) => journal.saveRecord({ id: draftId, values: LONG_RECORD_VALUES }),
  "saving an edited record": ({ journal, recordId }) => journal.saveRecord({ id: recordId, values: LONG_RECORD_VALUES }),
};

export const WRITES = {
  ...LONG_TEXT_WRITES,
  "deleting a note": ({ journal, noteId }) => journal.deleteEntry({ kind: "note", id: noteId }),
  "deleting a record": ({ journal, recordId }) => journal.deleteEntry({ kind: "record", id: recordId }),
  "deleting a draft": ({ journal, draftId }) => journal.deleteDraft(draftId),
  "discarding an edit": ({ journal, noteId }) => journal.deleteEdit(noteId),
  "tagging a record": ({ journal, recordId }) => journal.saveRecordTags({ id: recordId, values: TAG_VALUES, locale: "en" }),
  "creating a tag": ({ journal }) => journal.findOrCreateTag({ name: "sleep", locale: "en" }),
  "renaming a tag": ({ journal, tagId }) => journal.renameTag({ id: tagId, name: "job", locale: "en" }),
  "deleting a tag": ({ journal, tagId }) => journal.deleteTag(tagId),
  "saving a check-in": ({ journal }) => journal.saveCheckin({ date: TODAY, mood: 5 }),
  "deleting a check-in": ({ journal }) => journal.deleteCheckin(TODAY),
  "updating the settings": ({ journal }) => journal.updateSettings({ locale: "lt" }),
};
