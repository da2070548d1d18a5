import { storedEditSchema } from "@/entities/edit";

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
    return database.write((connection) =>
      connection.runStatement("REPLACE INTO unsaved_edits (id, kind, updatedAt, valuesJson) VALUES (?, ?, ?, ?)", parameters),
    );
  }

  function deleteEdit(id) {
    return database.write((connection) => deleteEditRow(connection, id));
  }

  return { listEdits, saveEdit, deleteEdit };
}
