import { storedEditSchema } from "@/entities/edit";
import { NEW_NOTE_ID } from "@/entities/note";
import { ENTRY_TABLES } from "../entryTables";

async function hasEntry(connection, kind, id) {
  const rows = await connection.selectRows(`SELECT id FROM ${ENTRY_TABLES[kind].table} WHERE id = ?`, [id]);
  return rows.length > 0;
}

export function deleteEditRow(connection, id) {
  return connection.runStatement("DELETE FROM unsaved_edits WHERE id = ?", [id]);
}

/** Stores unsaved changes to notes and completed records. Drafts are rows of thought_records instead. */
export function createEditRepository({ database, parseRows, clock }) {
  async function listEdits() {
    const rows = await database.read((connection) =>
      connection.selectRows('SELECT id, kind, valuesJson AS "values" FROM unsaved_edits ORDER BY updatedAt'),
    );
    return parseRows("unsaved_edits", storedEditSchema, rows);
  }

  function saveEdit({ id, kind, values }) {
    const parameters = [id, kind, clock.getTimestamp(), JSON.stringify(values)];
    return database.write(async (connection) => {
      // A late autosave must not restore the text of a deleted entry.
      if (id !== NEW_NOTE_ID && !(await hasEntry(connection, kind, id))) return;
      await connection.runStatement("REPLACE INTO unsaved_edits (id, kind, updatedAt, valuesJson) VALUES (?, ?, ?, ?)", parameters);
    });
  }

  function deleteEdit(id) {
    return database.write((connection) => deleteEditRow(connection, id));
  }

  return { listEdits, saveEdit, deleteEdit };
}
