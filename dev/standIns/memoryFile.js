import { createSqlJsConnection, openSqlJsDatabase } from "./sqlJs";

/** An unencrypted database in memory. A scenario sets `openError`, `eraseError` or `failingSqlPattern`. */
export async function createMemoryFile() {
  let connection = createSqlJsConnection(await openSqlJsDatabase());

  const addFault = (method) => async (sql, parameters) => {
    if (file.failingSqlPattern?.test(sql)) throw new Error("disk I/O error");
    return method(sql, parameters);
  };

  const file = {
    openError: null,
    eraseError: null,
    failingSqlPattern: null,
    async openConnection() {
      if (file.openError) throw file.openError;
      return { ...connection, runStatement: addFault(connection.runStatement), selectRows: addFault(connection.selectRows) };
    },
    async erase() {
      if (file.eraseError) throw file.eraseError;
      connection = createSqlJsConnection(await openSqlJsDatabase());
      file.openError = null;
      file.failingSqlPattern = null;
    },
  };
  return file;
}
