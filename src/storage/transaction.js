/** Runs `operation(connection)` in one transaction. The caller holds the database's mutex. */
export async function runTransaction(connection, operation) {
  try {
    // BEGIN fails while a failed ROLLBACK has left a transaction open, and the catch block then ends that transaction.
    await connection.executeScript("BEGIN IMMEDIATE");
    const result = await operation(connection);
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite can already have rolled back, and ROLLBACK then fails. The first error is the one to report.
    await connection.executeScript("ROLLBACK").catch(() => {});
    throw error;
  }
}
