import { z } from "zod";
import { computeMean } from "@/utils/math";
import { dateSchema, idSchema, moodSchema, timestampSchema } from "./fields";

export const MOODS = [1, 2, 3, 4, 5];
export const TREND_DAY_COUNT = 30;
const MIN_TREND_DAY_COUNT = 3;

export const storedCheckinSchema = z.object({
  id: idSchema,
  date: dateSchema,
  mood: moodSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Returns the mood that an entry contributes to its day, or null. A draft contributes none. */
export function getEntryMood(entry) {
  if (entry.kind === "note") return entry.mood;
  return entry.status === "complete" ? entry.moodAfter : null;
}

/** The daily mood rule: the check-in, else the rounded mean of the entries' moods, else null. */
export function computeDailyMood(checkinMood, entries) {
  if (checkinMood !== null) return checkinMood;
  const entryMoods = entries.map(getEntryMood).filter((mood) => mood !== null);
  return entryMoods.length > 0 ? computeMean(entryMoods, 0) : null;
}

/** Returns `{ date, mood, checkinMood, tagIds }`, keyed by date, for each date that has a check-in or an entry. */
export function summarizeDays(checkins, entries) {
  const checkinMoodsByDate = new Map(checkins.map((checkin) => [checkin.date, checkin.mood]));
  const entriesByDate = new Map(checkins.map((checkin) => [checkin.date, []]));
  for (const entry of entries) {
    if (!entriesByDate.has(entry.entryDate)) entriesByDate.set(entry.entryDate, []);
    entriesByDate.get(entry.entryDate).push(entry);
  }

  const daysByDate = {};
  for (const [date, dayEntries] of entriesByDate) {
    const checkinMood = checkinMoodsByDate.get(date) ?? null;
    const tagIds = [...new Set(dayEntries.flatMap((entry) => entry.tagIds))];
    daysByDate[date] = { date, mood: computeDailyMood(checkinMood, dayEntries), checkinMood, tagIds };
  }
  return daysByDate;
}

export const listDaysWithMood = (daysByDate) => Object.values(daysByDate).filter((day) => day.mood !== null);

/** Returns the average and the count of the days that have a mood, or null below three such days. */
export function computeTrend(daysByDate) {
  const moods = listDaysWithMood(daysByDate).map((day) => day.mood);
  return moods.length >= MIN_TREND_DAY_COUNT ? { average: computeMean(moods, 1), dayCount: moods.length } : null;
}
