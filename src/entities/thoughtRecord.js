import { z } from "zod";
import { removeNulCharacters } from "@/utils/text";
import {
  createJsonSchema,
  getFieldErrors,
  moodInputSchema,
  moodSchema,
  optionalTextInputSchema,
  ratingInputSchema,
  ratingSchema,
  requiredTextInputSchema,
  storedEntryShape,
} from "./fields";

export const TRAPS = [
  "all_or_nothing",
  "overgeneralization",
  "mental_filter",
  "discounting_positive",
  "mind_reading",
  "fortune_telling",
  "catastrophizing",
  "emotional_reasoning",
  "should_statements",
  "labeling",
  "personalization",
];

export const RECORD_TEXT_FIELDS = ["situation", "automaticThought", "evidenceFor", "evidenceAgainst", "balancedThought"];

const FIELDS_BY_STEP = [
  ["situation"],
  ["moodBefore", "emotionIntensityBefore"],
  ["automaticThought", "beliefBefore"],
  ["traps"],
  ["evidenceFor"],
  ["evidenceAgainst"],
  ["balancedThought", "beliefAfter", "moodAfter"],
];

export const STEP_COUNT = FIELDS_BY_STEP.length;

/** `traps` is null until step 4 is answered, and an empty array for "none". */
export const BLANK_RECORD_VALUES = {
  currentStep: 1,
  situation: "",
  moodBefore: null,
  emotionIntensityBefore: 50,
  automaticThought: "",
  beliefBefore: 50,
  traps: null,
  evidenceFor: "",
  evidenceAgainst: "",
  balancedThought: "",
  moodAfter: null,
  beliefAfter: null,
};

export const RECORD_FIELDS = Object.keys(BLANK_RECORD_VALUES);

const trapsSchema = z.array(z.enum(TRAPS));
const draftTextSchema = z.string().overwrite(removeNulCharacters);

/** What the wizard holds. It can be incomplete or too long. */
export const recordValuesSchema = z.object({
  currentStep: z.int().min(1).max(STEP_COUNT),
  situation: draftTextSchema,
  moodBefore: moodSchema.nullable(),
  emotionIntensityBefore: ratingSchema,
  automaticThought: draftTextSchema,
  beliefBefore: ratingSchema,
  traps: trapsSchema.nullable(),
  evidenceFor: draftTextSchema,
  evidenceAgainst: draftTextSchema,
  balancedThought: draftTextSchema,
  moodAfter: moodSchema.nullable(),
  beliefAfter: ratingSchema.nullable(),
});

const storedDraftSchema = recordValuesSchema.extend({
  ...storedEntryShape,
  kind: z.literal("record"),
  status: z.literal("draft"),
  traps: createJsonSchema(trapsSchema).nullable(),
});

const storedCompleteRecordSchema = storedDraftSchema.extend({
  status: z.literal("complete"),
  situation: z.string().min(1),
  moodBefore: moodSchema,
  automaticThought: z.string().min(1),
  traps: createJsonSchema(trapsSchema),
  balancedThought: z.string().min(1),
  moodAfter: moodSchema,
  beliefAfter: ratingSchema,
});

export const storedRecordSchema = z.discriminatedUnion("status", [storedDraftSchema, storedCompleteRecordSchema]);

/** Step 7's slider starts at the earlier rating, which stands until the user moves it. */
export const getBeliefAfter = (values) => values.beliefAfter ?? values.beliefBefore;

/** What Finish and Save accept. */
export const recordInputSchema = z
  .object({
    situation: requiredTextInputSchema,
    moodBefore: moodInputSchema,
    emotionIntensityBefore: ratingInputSchema,
    automaticThought: requiredTextInputSchema,
    beliefBefore: ratingInputSchema,
    traps: z.array(z.enum(TRAPS), "required"),
    evidenceFor: optionalTextInputSchema,
    evidenceAgainst: optionalTextInputSchema,
    balancedThought: requiredTextInputSchema,
    moodAfter: moodInputSchema,
    beliefAfter: ratingInputSchema.nullable(),
  })
  .transform((values) => ({ ...values, beliefAfter: getBeliefAfter(values), currentStep: STEP_COUNT }));

export const getRecordValues = (record) => recordValuesSchema.parse(record);

/** Returns the error code of each missing or invalid field of step `stepNumber`. */
export function getStepErrors(values, stepNumber) {
  const errors = Object.entries(getFieldErrors(recordInputSchema, values));
  return Object.fromEntries(errors.filter(([field]) => FIELDS_BY_STEP[stepNumber - 1].includes(field)));
}

/** Returns the numbers of the steps that have a missing or invalid field, in ascending order. */
export function listInvalidSteps(values) {
  const errors = getFieldErrors(recordInputSchema, values);
  return FIELDS_BY_STEP.flatMap((fields, index) => (fields.some((field) => field in errors) ? [index + 1] : []));
}

export const computeMoodDelta = (record) => record.moodAfter - record.moodBefore;

export const computeBeliefDelta = (record) => record.beliefAfter - record.beliefBefore;
