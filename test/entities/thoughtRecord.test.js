import { getFieldErrors } from "@/entities/fields";
import {
  BLANK_RECORD_VALUES,
  computeBeliefDelta,
  computeMoodDelta,
  listInvalidSteps,
  RECORD_TEXT_FIELDS,
  recordInputSchema,
} from "@/entities/thoughtRecord";
import { RECORD_VALUES } from "../helpers/entries";

const getErrors = (changes) => getFieldErrors(recordInputSchema, { ...RECORD_VALUES, ...changes });

describe("recordInputSchema", () => {
  test.each([
    ["situation", " "],
    ["moodBefore", null],
    ["automaticThought", ""],
    ["traps", null],
    ["balancedThought", "\n"],
    ["moodAfter", null],
  ])("requires %s", (field, value) => {
    expect(getErrors({ [field]: value })).toEqual({ [field]: "required" });
  });

  test.each([{ traps: [] }, { evidenceFor: "" }, { evidenceAgainst: "" }])("accepts %j", (changes) => {
    expect(getErrors(changes)).toEqual({});
  });

  test.each(RECORD_TEXT_FIELDS)("rejects 20,001 characters in %s", (field) => {
    expect(getErrors({ [field]: "a".repeat(20_001) })).toEqual({ [field]: "tooLong" });
  });

  test.each([
    [-5, 0],
    [49.5, 50],
    [120, 100],
  ])("parses the rating %d as %i", (beliefBefore, expected) => {
    expect(recordInputSchema.parse({ ...RECORD_VALUES, beliefBefore }).beliefBefore).toBe(expected);
  });

  test.each([
    [null, 80],
    [0, 0],
  ])("with beliefBefore 80, parses beliefAfter %s as %i", (beliefAfter, expected) => {
    expect(recordInputSchema.parse({ ...RECORD_VALUES, beliefBefore: 80, beliefAfter }).beliefAfter).toBe(expected);
  });
});

test.each([
  ["blank", BLANK_RECORD_VALUES, [1, 2, 3, 4, 7]],
  ["complete", RECORD_VALUES, []],
])("listInvalidSteps lists the unanswered required steps of a %s record", (_, values, expected) => {
  expect(listInvalidSteps(values)).toEqual(expected);
});

test("a mood from 2 to 4 is a delta of 2", () => {
  expect(computeMoodDelta({ moodBefore: 2, moodAfter: 4 })).toBe(2);
});

test("a belief from 80 to 40 is a delta of -40", () => {
  expect(computeBeliefDelta({ beliefBefore: 80, beliefAfter: 40 })).toBe(-40);
});
