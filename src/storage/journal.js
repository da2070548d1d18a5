import { createDatabase } from "./database";
import { createCheckinRepository } from "./repositories/checkinRepository";
import { createDayRepository } from "./repositories/dayRepository";
import { createEditRepository } from "./repositories/editRepository";
import { createEntryRepository } from "./repositories/entryRepository";
import { createNoteRepository } from "./repositories/noteRepository";
import { createRecordRepository } from "./repositories/recordRepository";
import { createSettingsRepository } from "./repositories/settingsRepository";
import { createTagRepository } from "./repositories/tagRepository";
import { createRowParser } from "./rows";

/** Creates the whole storage interface: the database's lifecycle, and the functions of every repository. */
export function createJournal({ databaseFile, crypto, clock, logger }) {
  const database = createDatabase(databaseFile);
  const context = { database, clock, createId: crypto.createId, parseRows: createRowParser(logger) };
  return {
    open: database.open,
    close: database.close,
    erase: database.erase,
    ...createSettingsRepository(context),
    ...createCheckinRepository(context),
    ...createNoteRepository(context),
    ...createRecordRepository(context),
    ...createEntryRepository(context),
    ...createEditRepository(context),
    ...createTagRepository(context),
    ...createDayRepository(context),
  };
}
