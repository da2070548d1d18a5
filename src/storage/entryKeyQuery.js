import { parseSearchTerms } from "@/utils/search";
import { ENTRY_KINDS, ENTRY_TABLES } from "./entryTables";

// The status is written as a literal so that SQLite can use the partial index of drafts.
const STATUS_CONDITIONS = { draft: "status = 'draft'", complete: "status = 'complete'" };

// GLOB scans about twice as fast as instr(). Brackets make its three special characters literal.
const buildSubstringPattern = (term) => `*${term.replace(/[*?[]/g, "[$&]")}*`;

/** Returns each condition as `[sql, ...parameters]`. */
function listConditions(kind, { id, date, tagId, status, trap, query = "" }, cursor) {
  const { table, tagTable } = ENTRY_TABLES[kind];
  const conditions = [];
  if (cursor) conditions.push(["(entryDate, createdAt, id) < (?, ?, ?)", cursor.entryDate, cursor.createdAt, cursor.id]);
  if (id) conditions.push(["id = ?", id]);
  if (date) conditions.push(["entryDate = ?", date]);
  if (tagId) conditions.push([`EXISTS (SELECT 1 FROM ${tagTable} WHERE entryId = ${table}.id AND tagId = ?)`, tagId]);
  if (kind === "record" && status) conditions.push([STATUS_CONDITIONS[status]]);
  if (kind === "record" && trap) conditions.push(["instr(traps, ?)", JSON.stringify(trap)]);
  for (const term of parseSearchTerms(query)) conditions.push(["searchText GLOB ?", buildSubstringPattern(term)]);
  return conditions;
}

function buildKindQuery(kind, filter, cursor) {
  const conditions = listConditions(kind, filter, cursor);
  const whereClause = conditions.map(([sql]) => sql).join(" AND ") || "TRUE";
  return {
    sql: `SELECT '${kind}' AS kind, entryDate, createdAt, id FROM ${ENTRY_TABLES[kind].table} WHERE ${whereClause}`,
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
}

/**
 * Builds the query for the sort keys of the `limit` newest entries after `cursor` that match `filter`.
 * Each of the filter's `kind`, `id`, `date`, `tagId`, `query`, `status` and `trap` is optional; the last two apply to records only.
 * SQLite merges the two tables' date indexes and stops at `limit`, so a deep page costs as much as the first.
 */
export function buildEntryKeyQuery(filter, cursor, limit) {
  const kinds = filter.kind ? [filter.kind] : ENTRY_KINDS;
  const queries = kinds.map((kind) => buildKindQuery(kind, filter, cursor));
  return {
    sql: `${queries.map(({ sql }) => sql).join(" UNION ALL ")} ORDER BY entryDate DESC, createdAt DESC, id DESC LIMIT ?`,
    parameters: [...queries.flatMap(({ parameters }) => parameters), limit],
  };
}
