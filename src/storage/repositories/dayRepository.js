import { storedCheckinSchema, summarizeDays } from "@/entities/mood";
import { computePatterns } from "@/entities/patterns";
import { intersectRanges, splitRangeByYear } from "@/utils/date";
import { buildEntrySelect, ENTRY_TABLES } from "../entryTables";

const DATE_COLUMNS = { checkins: "date", notes: "entryDate", thought_records: "entryDate" };

// Each aggregate has its own SELECT, because SQLite answers a lone min() or max() from one end of an index.
const BOUND_SELECTS = Object.entries(DATE_COLUMNS).flatMap(([table, column]) =>
  ["min", "max"].map((aggregate) => `SELECT ${aggregate}(${column}) AS bound FROM ${table} WHERE ${column} IS date(${column})`),
);
const DATE_BOUNDS_SQL = `SELECT min(bound) AS startDate, max(bound) AS endDate FROM (${BOUND_SELECTS.join(" UNION ALL ")})`;

/** Reads check-ins and entries by date. A range is `{ startDate, endDate }`, both inclusive. */
export function createDayRepository({ database, parseRows }) {
  async function selectEntryOutlines(connection, kind, parameters) {
    const { table, schema } = ENTRY_TABLES[kind];
    const rows = await connection.selectRows(`${buildEntrySelect(kind, { isTextTruncated: true })} WHERE entryDate BETWEEN ? AND ?`, parameters);
    return parseRows(table, schema, rows);
  }

  function readRange({ startDate, endDate }) {
    const parameters = [startDate, endDate];
    return database.read(async (connection) => {
      const checkinRows = await connection.selectRows("SELECT * FROM checkins WHERE date BETWEEN ? AND ?", parameters);
      const notes = await selectEntryOutlines(connection, "note", parameters);
      const records = await selectEntryOutlines(connection, "record", parameters);
      const checkins = parseRows("checkins", storedCheckinSchema, checkinRows);
      return { daysByDate: summarizeDays(checkins, [...notes, ...records]), records };
    });
  }

  /** Returns the result of `summarizeDays` for `range`. */
  async function getDays(range) {
    const { daysByDate } = await readRange(range);
    return daysByDate;
  }

  /** Reads a year at a time, which bounds the rows in memory and lets other queries and input run in between. */
  async function getPatterns(range) {
    const bounds = await getDateBounds();
    const daysByDate = {};
    const records = [];
    for (const yearRange of bounds ? splitRangeByYear(intersectRanges(range, bounds)) : []) {
      const year = await readRange(yearRange);
      Object.assign(daysByDate, year.daysByDate);
      records.push(...year.records);
    }
    return computePatterns(daysByDate, records);
  }

  /** Returns the range from the first to the last date that holds a check-in or an entry, or null for an empty journal. */
  async function getDateBounds() {
    const [bounds] = await database.read((connection) => connection.selectRows(DATE_BOUNDS_SQL));
    return bounds.startDate === null ? null : bounds;
  }

  return { getDays, getPatterns, getDateBounds };
}
