import isEqual from "fast-deep-equal";
import { z } from "zod";
import { createJsonSchema } from "./fields";
import { noteValuesSchema } from "./note";
import { recordValuesSchema } from "./thoughtRecord";

// An edit is `{ id, kind, values }`: what an editor holds for the entry `id` before Save or Finish.
// Its kind is "note", "record" (changes to a completed record) or "draft".

export const storedEditSchema = z.discriminatedUnion("kind", [
  z.object({ id: z.string(), kind: z.literal("note"), values: createJsonSchema(noteValuesSchema) }),
  z.object({ id: z.string(), kind: z.literal("record"), values: createJsonSchema(recordValuesSchema) }),
]);

/** Moving between wizard steps is not a change. */
export function hasChangedValues(values, savedValues) {
  return !isEqual({ ...values, currentStep: null }, { ...savedValues, currentStep: null });
}
