import { DEFAULT_SETTINGS, storedSettingsSchema } from "@/entities/settings";
import { describeInvalidRow } from "../rows";

const COLUMNS = Object.keys(DEFAULT_SETTINGS);

export function createSettingsRepository({ database, clock }) {
  /** Returns null before onboarding has finished. An invalid row throws, because skipping it would look like a first run. */
  async function getSettings() {
    const [row] = await database.read((connection) => connection.selectRows("SELECT * FROM settings"));
    if (!row) return null;
    const result = storedSettingsSchema.safeParse(row);
    if (!result.success) throw new Error(describeInvalidRow("settings", row, result.error));
    return result.data;
  }

  function createSettings(settings) {
    const sql = `INSERT INTO settings (id, onboarded, createdAt, ${COLUMNS.join(", ")}) VALUES (1, 1, ?, ${COLUMNS.map(() => "?").join(", ")})`;
    const parameters = [clock.getTimestamp(), ...COLUMNS.map((column) => settings[column])];
    return database.write((connection) => connection.runStatement(sql, parameters));
  }

  function updateSettings(changes) {
    const changedColumns = COLUMNS.filter((column) => column in changes);
    const sql = `UPDATE settings SET ${changedColumns.map((column) => `${column} = ?`).join(", ")}`;
    const parameters = changedColumns.map((column) => changes[column]);
    return database.write((connection) => connection.runStatement(sql, parameters));
  }

  return { getSettings, createSettings, updateSettings };
}
