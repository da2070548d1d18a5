import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

const getFile = (fileName) => new File(`file://${defaultDatabaseDirectory}`, fileName);

export const sqliteDriver = {
  async openConnection(fileName) {
    // On Android, a garbage-collected duplicate handle closes a shared connection (expo/expo#48999).
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeScript: (sql) => database.execAsync(sql),
      async runStatement(sql, parameters = []) {
        await database.runAsync(sql, parameters);
      },
      selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  hasFile: async (fileName) => getFile(fileName).exists,
  deleteFile: async (fileName) => getFile(fileName).delete(),
};
