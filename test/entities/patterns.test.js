import { compareTagMoods, computeMoodDistribution, computePatterns, computeReframing, computeWeekdayMoods, rankTraps } from "@/entities/patterns";
import { addDays } from "@/utils/date";

const SUNDAY = "2027-01-03";

const RECORDS = [
  { status: "complete", moodBefore: 2, moodAfter: 5, beliefBefore: 80, beliefAfter: 40, traps: ["labeling", "mind_reading"] },
  { status: "complete", moodBefore: 3, moodAfter: 3, beliefBefore: 70, beliefAfter: 55, traps: ["labeling", "all_or_nothing"] },
  { status: "complete", moodBefore: 3, moodAfter: 2, beliefBefore: 50, beliefAfter: 55, traps: [] },
];

/** Creates consecutive days from a Sunday. */
const createDays = (moods, tagIds = []) => moods.map((mood, index) => ({ date: addDays(SUNDAY, index), mood, tagIds }));

describe("computeReframing", () => {
  test("summarizes 3 records", () => {
    // Mood: (3 + 0 - 1) / 3 = 0.67. Belief: (-40 - 15 + 5) / 3 = -16.67.
    expect(computeReframing(RECORDS)).toEqual({ recordCount: 3, meanMoodDelta: 0.7, meanBeliefDelta: -17, improvedCount: 1 });
  });

  test("returns null for 2 records", () => {
    expect(computeReframing(RECORDS.slice(0, 2))).toBeNull();
  });
});

describe("rankTraps", () => {
  test("ranks by frequency, then by the order of the trap list", () => {
    expect(rankTraps(RECORDS)).toEqual([
      { trap: "labeling", recordCount: 2 },
      { trap: "all_or_nothing", recordCount: 1 },
      { trap: "mind_reading", recordCount: 1 },
    ]);
  });

  test("is empty when no record has a trap", () => {
    expect(rankTraps([{ traps: [] }])).toEqual([]);
  });
});

describe("compareTagMoods", () => {
  test("compares 5 days with a tag and 5 without", () => {
    const days = [...createDays([1, 2, 2, 3, 3], ["work"]), ...createDays([3, 4, 4, 5, 5])];
    // With: 11 / 5. Without: 21 / 5.
    expect(compareTagMoods(days)).toEqual([{ tagId: "work", withTag: { meanMood: 2.2, dayCount: 5 }, withoutTag: { meanMood: 4.2, dayCount: 5 } }]);
  });

  test.each([
    [4, 5],
    [5, 4],
    [5, 0],
  ])("omits a tag with %i days, against %i without it", (taggedCount, untaggedCount) => {
    const days = [...createDays(Array(taggedCount).fill(2), ["work"]), ...createDays(Array(untaggedCount).fill(4))];
    expect(compareTagMoods(days)).toEqual([]);
  });

  test("lists the largest difference first, whatever its sign", () => {
    const days = [...createDays([4, 4, 4, 4, 4], ["sleep"]), ...createDays([5, 5, 5, 5, 5], ["walk"]), ...createDays([1, 1, 1, 1, 1], ["work"])];
    // work: 1 against 4.5. walk: 5 against 2.5. sleep: 4 against 3.
    expect(compareTagMoods(days).map(({ tagId }) => tagId)).toEqual(["work", "walk", "sleep"]);
  });
});

describe("computeMoodDistribution", () => {
  test.each([
    [[3], [0, 0, 1, 0, 0]],
    [
      [1, 4, 4, 5, 4],
      [1, 0, 0, 3, 1],
    ],
  ])("counts the moods %j as %j", (moods, dayCounts) => {
    expect(computeMoodDistribution(createDays(moods))).toEqual(dayCounts.map((dayCount, index) => ({ mood: index + 1, dayCount })));
  });

  test("returns null for no days", () => {
    expect(computeMoodDistribution([])).toBeNull();
  });
});

describe("computeWeekdayMoods", () => {
  const weeks = [
    [5, 1, 2, 3, 3, 4, 5],
    [4, 1, 2, 3, 4, 4, 5],
    [4, 2, 2, 2, 3, 4, 4],
  ];

  test("averages 3 days of each weekday, from Sunday", () => {
    const expected = [4.3, 1.3, 2, 2.7, 3.3, 4, 4.7].map((meanMood) => ({ meanMood, dayCount: 3 }));
    expect(computeWeekdayMoods(createDays(weeks.flat()))).toEqual(expected);
  });

  test("returns null while one weekday has 2 days", () => {
    expect(computeWeekdayMoods(createDays(weeks.flat().slice(0, -1)))).toBeNull();
  });
});

describe("computePatterns", () => {
  test("does not count drafts", () => {
    const drafts = RECORDS.map((record) => ({ ...record, status: "draft" }));
    expect(computePatterns({}, drafts)).toMatchObject({ reframing: null, trapRanking: [] });
  });

  test("does not count a day without a mood", () => {
    const [day] = createDays([null]);
    expect(computePatterns({ [day.date]: day }, []).moodDistribution).toBeNull();
  });
});
