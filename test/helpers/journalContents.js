import { listPages } from "./database";

const ALL_DATES = { startDate: "0000-01-01", endDate: "9999-12-31" };

/** Reads every kind of row through the app's repositories. */
export async function readJournalContents(storage) {
  const { journal } = storage;
  const days = Object.values(await journal.getDays(ALL_DATES));
  return {
    settings: await journal.getSettings(),
    checkins: days.filter((day) => day.checkinMood !== null).map((day) => ({ date: day.date, mood: day.checkinMood })),
    tags: await journal.listTags(),
    entries: (await listPages(storage)).flat(),
    edits: await journal.listEdits(),
  };
}
