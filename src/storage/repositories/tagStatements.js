import { findTagByName, storedTagSchema } from "@/entities/tag";
import { ENTRY_TABLES } from "../entryTables";

/** Tag operations that run on the caller's connection, so that they can be part of a larger transaction. */
export function createTagStatements({ parseRows, clock, createId }) {
  async function selectTags(connection) {
    return parseRows("tags", storedTagSchema, await connection.selectRows("SELECT id, name, createdAt FROM tags ORDER BY rowid"));
  }

  async function findOrInsertTag(connection, name, locale) {
    const existingTag = findTagByName(await selectTags(connection), name, locale);
    if (existingTag) return existingTag;
    const tag = { id: createId(), name, createdAt: clock.getTimestamp() };
    await connection.runStatement("INSERT INTO tags (id, name, createdAt) VALUES (?, ?, ?)", [tag.id, tag.name, tag.createdAt]);
    return tag;
  }

  async function replaceEntryTags(connection, { kind, id }, { tagIds, newTagName }, locale) {
    const { tagTable } = ENTRY_TABLES[kind];
    const linkedTagIds = newTagName ? [...tagIds, (await findOrInsertTag(connection, newTagName, locale)).id] : tagIds;
    await connection.runStatement(`DELETE FROM ${tagTable} WHERE entryId = ?`, [id]);
    // Selecting from tags skips an id whose tag was deleted while the edit was unsaved.
    await connection.runStatement(`INSERT INTO ${tagTable} (entryId, tagId) SELECT ?, id FROM tags WHERE id IN (SELECT value FROM json_each(?))`, [
      id,
      JSON.stringify(linkedTagIds),
    ]);
  }

  return { selectTags, findOrInsertTag, replaceEntryTags };
}
