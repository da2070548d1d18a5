import { compareEntries } from "@/entities/entry";
import { buildEntryKeyQuery } from "../entryKeyQuery";
import { buildEntrySelect, ENTRY_TABLES } from "../entryTables";
import { deleteEditRow } from "./editRepository";

export const PAGE_SIZE = 30;
const LATEST_ENTRY_COUNT = 3;

/** Reads and deletes notes and thought records together. */
export function createEntryRepository({ database, parseRows }) {
  async function selectEntries(connection, keys) {
    const entries = [];
    for (const kind of new Set(keys.map((key) => key.kind))) {
      const { table, schema } = ENTRY_TABLES[kind];
      const ids = keys.filter((key) => key.kind === kind).map((key) => key.id);
      const rows = await connection.selectRows(`${buildEntrySelect(kind)} WHERE id IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]);
      entries.push(...parseRows(table, schema, rows));
    }
    return entries.sort(compareEntries);
  }

  /** Returns `{ entries, nextCursor }`, where nextCursor is null at the end. `buildEntryKeyQuery` describes `filter`. */
  function listEntries(filter = {}, { cursor = null, pageSize = PAGE_SIZE } = {}) {
    return database.read(async (connection) => {
      const entries = [];
      let nextCursor = cursor;
      // The loop repeats only when invalid rows left the page short.
      do {
        const limit = pageSize - entries.length;
        const { sql, parameters } = buildEntryKeyQuery(filter, nextCursor, limit);
        const keys = await connection.selectRows(sql, parameters);
        entries.push(...(await selectEntries(connection, keys)));
        nextCursor = keys.length === limit ? keys.at(-1) : null;
      } while (nextCursor !== null && entries.length < pageSize);
      return { entries, nextCursor };
    });
  }

  async function selectLastEditedDraft(connection) {
    const keys = await connection.selectRows("SELECT 'record' AS kind, id FROM thought_records WHERE status = 'draft' ORDER BY updatedAt DESC");
    for (const key of keys) {
      const [validDraft] = await selectEntries(connection, [key]);
      if (validDraft) return validDraft;
    }
    return null;
  }

  /** Returns what Home shows: the latest saved entries, and the draft that was edited last. */
  async function getRecentEntries() {
    const { entries } = await listEntries({ status: "complete" }, { pageSize: LATEST_ENTRY_COUNT });
    return { latestEntries: entries, newestDraft: await database.read(selectLastEditedDraft) };
  }

  async function getEntry({ kind, id }) {
    const [entry] = await database.read((connection) => selectEntries(connection, [{ kind, id }]));
    return entry ?? null;
  }

  function deleteEntry({ kind, id }) {
    return database.write(async (connection) => {
      await connection.runStatement(`DELETE FROM ${ENTRY_TABLES[kind].table} WHERE id = ?`, [id]);
      await deleteEditRow(connection, id);
    });
  }

  return { listEntries, getRecentEntries, getEntry, deleteEntry };
}
