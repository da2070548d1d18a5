import { OpenError } from "../OpenError";
import { runTransaction } from "../transaction";
import { VERSION_1_SQL } from "./version1";

// Append only: the script at index N upgrades a database from format version N to N + 1.
const MIGRATIONS = [VERSION_1_SQL];

export async function readFormatVersion(connection) {
  const [{ user_version: formatVersion }] = await connection.selectRows("PRAGMA user_version");
  if (formatVersion > MIGRATIONS.length) {
    throw new OpenError("newerVersion", `user_version must be at most ${MIGRATIONS.length}, received ${formatVersion}`);
  }
  return formatVersion;
}

export async function applyMigrations(connection, formatVersion) {
  for (let version = formatVersion; version < MIGRATIONS.length; version += 1) {
    await runTransaction(connection, async () => {
      await connection.executeScript(MIGRATIONS[version]);
      await connection.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
