/** Runs `operation(connection)` in one transaction. The caller holds the database's mutex. */
export async function runTransaction(connection, operation) {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await operation(connection);
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite can already have rolled back, and ROLLBACK then fails. The first error is the one to report.
    await connection.executeScript("ROLLBACK").catch(() => {});
    throw error;
  }
}
