import seedrandom from "seedrandom/lib/alea";
import { NEW_NOTE_ID } from "@/entities/note";
import { BLANK_RECORD_VALUES } from "@/entities/thoughtRecord";
import { clampNumber } from "@/utils/math";
import { SAMPLE_NOTES_BY_MOOD } from "./sampleNotes";
import { SAMPLE_DRAFT, SAMPLE_RECORDS } from "./sampleRecords";

const ENTRIES_PER_RECORD = 5;
const FIRST_ENTRY_MINUTE = 8 * 60;
const MINUTES_BETWEEN_ENTRIES = 4 * 60;

/** Two short gaps a fortnight and one long one a year. Today is left free for the first check-in. */
const isSkippedDay = (daysAgo) => daysAgo === 0 || daysAgo % 13 === 4 || daysAgo % 17 === 12 || (daysAgo % 365 >= 150 && daysAgo % 365 < 159);

const isBadWeek = (daysAgo) => Math.floor(daysAgo / 7) % 9 === 2;

/** Writes the same `entryCount` entries over the last `dayCount` days at each call, with check-ins and one draft. */
export async function writeSampleJournal(journal, clock, { dayCount, entryCount }) {
  const getRandom = seedrandom("tarn");
  const getRandomInteger = (minimum, maximum) => minimum + Math.floor(getRandom() * (maximum - minimum + 1));
  const tagIdsByName = new Map();
  const noteCountsByMood = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };

  async function createTagSelection(names) {
    for (const name of names.filter((other) => !tagIdsByName.has(other))) {
      tagIdsByName.set(name, (await journal.findOrCreateTag({ name, locale: "en" })).id);
    }
    return { tagIds: names.map((name) => tagIdsByName.get(name)), newTagName: "" };
  }

  async function writeNote(mood) {
    const notes = SAMPLE_NOTES_BY_MOOD[mood];
    const { body, tags } = notes[noteCountsByMood[mood] % notes.length];
    noteCountsByMood[mood] += 1;
    await journal.saveNote({ id: NEW_NOTE_ID, values: { body, mood, ...(await createTagSelection(tags)) }, locale: "en" });
  }

  async function writeRecord(recordIndex, mood) {
    const { tags, ...texts } = SAMPLE_RECORDS[recordIndex % SAMPLE_RECORDS.length];
    const beliefBefore = getRandomInteger(13, 19) * 5;
    const ratings = {
      moodBefore: clampNumber(mood - Math.round(0.2 + getRandom() * 2), 1, 5),
      moodAfter: mood,
      emotionIntensityBefore: getRandomInteger(10, 18) * 5,
      beliefBefore,
      beliefAfter: beliefBefore - getRandomInteger(2, 10) * 5,
    };
    const id = await journal.saveRecord({ id: crypto.randomUUID(), values: { ...texts, ...ratings } });
    await journal.saveRecordTags({ id, values: await createTagSelection(tags), locale: "en" });
  }

  const activeDays = Array.from({ length: dayCount }, (_, index) => dayCount - 1 - index).filter((daysAgo) => !isSkippedDay(daysAgo));
  let entryIndex = 0;
  for (const [dayIndex, daysAgo] of activeDays.entries()) {
    const mood = isBadWeek(daysAgo) ? getRandomInteger(1, 3) : Math.round(2.3 + getRandom() * 2.7);
    const entryCountAtDayEnd = Math.round(((dayIndex + 1) * entryCount) / activeDays.length);
    for (let minute = FIRST_ENTRY_MINUTE; entryIndex < entryCountAtDayEnd; entryIndex += 1) {
      minute += getRandomInteger(1, MINUTES_BETWEEN_ENTRIES);
      clock.setTime(daysAgo, minute);
      if (entryIndex % ENTRIES_PER_RECORD === 3) await writeRecord(Math.floor(entryIndex / ENTRIES_PER_RECORD), mood);
      else await writeNote(mood);
    }
    clock.setTime(daysAgo, FIRST_ENTRY_MINUTE);
    // Some days have no check-in, and take their mood from their entries.
    if (daysAgo % 11 !== 2) await journal.saveCheckin({ date: clock.getToday(), mood });
  }

  clock.setTime(0, FIRST_ENTRY_MINUTE);
  await journal.saveDraft({ id: crypto.randomUUID(), values: { ...BLANK_RECORD_VALUES, ...SAMPLE_DRAFT } });
}
