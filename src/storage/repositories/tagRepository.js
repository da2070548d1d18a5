import { findConflictingTag, tagNameInputSchema, tagSelectionInputSchema } from "@/entities/tag";
import { createTagStatements } from "./tagStatements";

const COUNT_ENTRIES_SQL = `
  SELECT id,
    (SELECT count(*) FROM note_tags WHERE tagId = tags.id) + (SELECT count(*) FROM record_tags WHERE tagId = tags.id) AS entryCount
  FROM tags`;

/** Names are compared in JavaScript by the rules of `locale`, because SQLite's NOCASE handles only ASCII. */
export function createTagRepository(context) {
  const { database } = context;
  const { selectTags, findOrInsertTag, replaceEntryTags } = createTagStatements(context);

  function listTags() {
    return database.read(selectTags);
  }

  /** Returns the number of entries of each tag, keyed by tag id. */
  async function countEntriesByTag() {
    const rows = await database.read((connection) => connection.selectRows(COUNT_ENTRIES_SQL));
    return Object.fromEntries(rows.map((row) => [row.id, row.entryCount]));
  }

  function findOrCreateTag({ name, locale }) {
    return database.write((connection) => findOrInsertTag(connection, tagNameInputSchema.parse(name), locale));
  }

  /** Returns `{ conflictingTag }`. The tag is renamed only when that is null. */
  function renameTag({ id, name, locale }) {
    return database.write(async (connection) => {
      const cleanName = tagNameInputSchema.parse(name);
      const conflictingTag = findConflictingTag(await selectTags(connection), { id, name: cleanName }, locale);
      if (conflictingTag === null) await connection.runStatement("UPDATE tags SET name = ? WHERE id = ?", [cleanName, id]);
      return { conflictingTag };
    });
  }

  function deleteTag(id) {
    return database.write((connection) => connection.runStatement("DELETE FROM tags WHERE id = ?", [id]));
  }

  function saveRecordTags({ id, values, locale }) {
    return database.write((connection) => replaceEntryTags(connection, { kind: "record", id }, tagSelectionInputSchema.parse(values), locale));
  }

  return { listTags, countEntriesByTag, findOrCreateTag, renameTag, deleteTag, saveRecordTags };
}
