import { getWeekday, listWeekdays } from "@/utils/date";
import { computeMean } from "@/utils/math";
import { listDaysWithMood, MOODS } from "./mood";
import { computeBeliefDelta, computeMoodDelta, TRAPS } from "./thoughtRecord";

const MIN_REFRAMING_RECORD_COUNT = 3;
const MIN_TAG_DAY_COUNT = 5;
const MIN_WEEKDAY_DAY_COUNT = 3;

// In this module `records` are completed records, and `days` are the days that have a mood.

function summarizeMoods(days) {
  const moods = days.map((day) => day.mood);
  return { meanMood: computeMean(moods, 1), dayCount: days.length };
}

export function computeReframing(records) {
  if (records.length < MIN_REFRAMING_RECORD_COUNT) return null;
  const moodDeltas = records.map(computeMoodDelta);
  return {
    recordCount: records.length,
    meanMoodDelta: computeMean(moodDeltas, 1),
    meanBeliefDelta: computeMean(records.map(computeBeliefDelta), 0),
    improvedCount: moodDeltas.filter((delta) => delta > 0).length,
  };
}

/** Returns the traps that occur, most frequent first. */
export function rankTraps(records) {
  return TRAPS.map((trap) => ({ trap, recordCount: records.filter((record) => record.traps.includes(trap)).length }))
    .filter(({ recordCount }) => recordCount > 0)
    .sort((first, second) => second.recordCount - first.recordCount);
}

/** Compares the days with and without each tag that has enough days on both sides, largest difference first. */
export function compareTagMoods(days) {
  const tagIds = new Set(days.flatMap((day) => day.tagIds));
  const getDifference = ({ withTag, withoutTag }) => Math.abs(withTag.meanMood - withoutTag.meanMood);
  return Array.from(tagIds, (tagId) => ({
    tagId,
    withTag: summarizeMoods(days.filter((day) => day.tagIds.includes(tagId))),
    withoutTag: summarizeMoods(days.filter((day) => !day.tagIds.includes(tagId))),
  }))
    .filter(({ withTag, withoutTag }) => Math.min(withTag.dayCount, withoutTag.dayCount) >= MIN_TAG_DAY_COUNT)
    .sort((first, second) => getDifference(second) - getDifference(first));
}

export function computeMoodDistribution(days) {
  if (days.length === 0) return null;
  return MOODS.map((mood) => ({ mood, dayCount: days.filter((day) => day.mood === mood).length }));
}

/** Returns one summary a weekday, indexed from Sunday, or null until each weekday has enough days. */
export function computeWeekdayMoods(days) {
  const daysByWeekday = listWeekdays(0).map(() => []);
  for (const day of days) daysByWeekday[getWeekday(day.date)].push(day);
  return daysByWeekday.every((weekdayDays) => weekdayDays.length >= MIN_WEEKDAY_DAY_COUNT) ? daysByWeekday.map(summarizeMoods) : null;
}

export function computePatterns(daysByDate, recordsAndDrafts) {
  const days = listDaysWithMood(daysByDate);
  const records = recordsAndDrafts.filter((record) => record.status === "complete");
  return {
    reframing: computeReframing(records),
    trapRanking: rankTraps(records),
    tagMoods: compareTagMoods(days),
    moodDistribution: computeMoodDistribution(days),
    weekdayMoods: computeWeekdayMoods(days),
  };
}
