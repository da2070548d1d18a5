import { NEW_NOTE_ID, noteInputSchema } from "@/entities/note";
import { normalizeSearchText } from "@/utils/search";
import { deleteEditRow } from "./editRepository";
import { createTagStatements } from "./tagStatements";

const UPSERT_NOTE_SQL = `
  INSERT INTO notes (id, entryDate, createdAt, updatedAt, mood, searchText, body) VALUES (?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET updatedAt = excluded.updatedAt, mood = excluded.mood, searchText = excluded.searchText, body = excluded.body`;

export function createNoteRepository(context) {
  const { database, clock, createId } = context;
  const { replaceEntryTags } = createTagStatements(context);

  /** Writes the note and its tags, removes its unsaved edit, and returns its id. `id` is NEW_NOTE_ID for a new note. */
  function saveNote({ id, values, locale }) {
    return database.write(async (connection) => {
      const { body, mood, ...tagSelection } = noteInputSchema.parse(values);
      const noteId = id === NEW_NOTE_ID ? createId() : id;
      const timestamp = clock.getTimestamp();
      await connection.runStatement(UPSERT_NOTE_SQL, [noteId, clock.getToday(), timestamp, timestamp, mood, normalizeSearchText(body), body]);
      await replaceEntryTags(connection, { kind: "note", id: noteId }, tagSelection, locale);
      await deleteEditRow(connection, id);
      return noteId;
    });
  }

  return { saveNote };
}
