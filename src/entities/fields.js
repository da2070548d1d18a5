import { z } from "zod";
import { clampNumber } from "@/utils/math";
import { cleanText, countCodePoints } from "@/utils/text";

const MAX_TEXT_LENGTH = 20_000;

export const countExcessCharacters = (text) => Math.max(0, countCodePoints(cleanText(text)) - MAX_TEXT_LENGTH);

// Schemas of stored values.
export const idSchema = z.guid();
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const moodSchema = z.int().min(1).max(5);
export const ratingSchema = z.int().min(0).max(100);

/** Creates a schema for JSON text whose value matches `valueSchema`. */
export function createJsonSchema(valueSchema) {
  const parseJson = (text, context) => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue("Invalid JSON");
      return z.NEVER;
    }
  };
  return z.string().transform(parseJson).pipe(valueSchema);
}

export const storedEntryShape = {
  id: idSchema,
  entryDate: dateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  tagIds: createJsonSchema(z.array(z.string())),
};

// Schemas of user input. Each issue's message is an error code, which the screen translates.
const createClampedSchema = (minimum, maximum) => z.number("required").transform((value) => clampNumber(Math.round(value), minimum, maximum));

export const moodInputSchema = createClampedSchema(1, 5);
export const ratingInputSchema = createClampedSchema(0, 100);
export const optionalTextInputSchema = z
  .string()
  .overwrite(cleanText)
  .refine((text) => countExcessCharacters(text) === 0, "tooLong");
export const requiredTextInputSchema = optionalTextInputSchema.min(1, "required");

/** Returns the error code of each field of `values` that `schema` rejects. */
export function getFieldErrors(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}
