import { getEntryText } from "@/entities/entry";
import { RECORD_FIELDS, recordInputSchema, recordValuesSchema } from "@/entities/thoughtRecord";
import { normalizeSearchText } from "@/utils/search";
import { deleteEditRow } from "./editRepository";

const MUTABLE_COLUMNS = [...RECORD_FIELDS, "status", "searchText", "updatedAt"];
const COLUMNS = [...MUTABLE_COLUMNS, "id", "entryDate", "createdAt"];

// The WHERE clause stops a late autosave from turning a completed record back into a draft.
const UPSERT_RECORD_SQL = `
  INSERT INTO thought_records (${COLUMNS.join(", ")}) VALUES (${COLUMNS.map(() => "?").join(", ")})
  ON CONFLICT (id) DO UPDATE SET ${MUTABLE_COLUMNS.map((column) => `${column} = excluded.${column}`).join(", ")}
  WHERE status = 'draft' OR excluded.status = 'complete'`;

export function createRecordRepository({ database, clock }) {
  function upsertRecord(connection, id, status, values) {
    const timestamp = clock.getTimestamp();
    const row = {
      ...values,
      id,
      status,
      traps: values.traps && JSON.stringify(values.traps),
      searchText: normalizeSearchText(getEntryText({ kind: "record", ...values })),
      entryDate: clock.getToday(),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    const parameters = COLUMNS.map((column) => row[column]);
    return connection.runStatement(UPSERT_RECORD_SQL, parameters);
  }

  function saveDraft({ id, values }) {
    return database.write((connection) => upsertRecord(connection, id, "draft", recordValuesSchema.parse(values)));
  }

  function deleteDraft(id) {
    return database.write((connection) => connection.runStatement("DELETE FROM thought_records WHERE id = ? AND status = 'draft'", [id]));
  }

  /** Completes a draft or updates a completed record, removes its unsaved edit, and returns its id. */
  function saveRecord({ id, values }) {
    return database.write(async (connection) => {
      await upsertRecord(connection, id, "complete", recordInputSchema.parse(values));
      await deleteEditRow(connection, id);
      return id;
    });
  }

  return { saveDraft, deleteDraft, saveRecord };
}
