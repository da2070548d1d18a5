import { createSqlJsConnection, openSqlJsDatabase } from "./sqlJs";

/** An unencrypted database in memory. A scenario sets `openError` or `failingSqlPattern`, and erasing clears both. */
export async function createMemoryFile() {
  let connection = createSqlJsConnection(await openSqlJsDatabase());

  const addFault = (method) => async (sql, parameters) => {
    if (file.failingSqlPattern?.test(sql)) throw new Error("disk I/O error");
    return method(sql, parameters);
  };

  const file = {
    openError: null,
    failingSqlPattern: null,
    async openConnection() {
      if (file.openError) throw file.openError;
      return { ...connection, runStatement: addFault(connection.runStatement), selectRows: addFault(connection.selectRows) };
    },
    async erase() {
      connection = createSqlJsConnection(await openSqlJsDatabase());
      file.openError = null;
      file.failingSqlPattern = null;
    },
  };
  return file;
}
