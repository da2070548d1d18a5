import { z } from "zod";
import { moodInputSchema, moodSchema, requiredTextInputSchema, storedEntryShape } from "./fields";
import { tagSelectionInputSchema } from "./tag";

/** Stands for the id of a note that has not been saved yet, so at most one unsaved new note exists. */
export const NEW_NOTE_ID = "new-note";

export const BLANK_NOTE_VALUES = { body: "", mood: null, tagIds: [], newTagName: "" };

export const storedNoteSchema = z.object({
  ...storedEntryShape,
  kind: z.literal("note"),
  body: z.string().min(1),
  mood: moodSchema.nullable(),
});

/** What the editor holds. It can be empty or too long. */
export const noteValuesSchema = z.object({
  body: z.string(),
  mood: moodSchema.nullable(),
  tagIds: z.array(z.string()),
  newTagName: z.string(),
});

/** What Save accepts. */
export const noteInputSchema = tagSelectionInputSchema.extend({
  body: requiredTextInputSchema,
  mood: moodInputSchema.nullable(),
});

export const getNoteValues = ({ body, mood, tagIds }) => ({ body, mood, tagIds: [...tagIds].sort(), newTagName: "" });
