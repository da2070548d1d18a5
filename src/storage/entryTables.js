import { storedNoteSchema } from "@/entities/note";
import { RECORD_TEXT_FIELDS, storedRecordSchema } from "@/entities/thoughtRecord";

export const ENTRY_TABLES = {
  note: {
    table: "notes",
    tagTable: "note_tags",
    schema: storedNoteSchema,
    textColumns: ["body"],
    valueColumns: ["mood"],
  },
  record: {
    table: "thought_records",
    tagTable: "record_tags",
    schema: storedRecordSchema,
    textColumns: RECORD_TEXT_FIELDS,
    valueColumns: ["status", "currentStep", "moodBefore", "moodAfter", "emotionIntensityBefore", "beliefBefore", "beliefAfter", "traps"],
  },
};

export const ENTRY_KINDS = Object.keys(ENTRY_TABLES);

/**
 * Builds the SELECT and FROM clauses for rows that match the schema of `kind`.
 * With `isTextTruncated`, each text is cut to one character: enough for the schema to judge the row, without loading the journal.
 */
export function buildEntrySelect(kind, { isTextTruncated = false } = {}) {
  const { table, tagTable, textColumns, valueColumns } = ENTRY_TABLES[kind];
  const textExpressions = isTextTruncated ? textColumns.map((column) => `substr(${column}, 1, 1) AS ${column}`) : textColumns;
  return `
    SELECT '${kind}' AS kind, id, entryDate, createdAt, updatedAt, ${[...valueColumns, ...textExpressions].join(", ")},
      (SELECT json_group_array(tagId) FROM ${tagTable} WHERE entryId = ${table}.id) AS tagIds
    FROM ${table}`;
}
