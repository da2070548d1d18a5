import { z } from "zod";
import { cleanText, collapseWhitespace, countCodePoints } from "@/utils/text";
import { idSchema, timestampSchema } from "./fields";

const MAX_TAG_NAME_LENGTH = 30;

const isWithinLimit = (name) => countCodePoints(name) <= MAX_TAG_NAME_LENGTH;

export const storedTagSchema = z.object({ id: idSchema, name: z.string().min(1).refine(isWithinLimit), createdAt: timestampSchema });

const optionalTagNameSchema = z
  .string()
  .overwrite((name) => collapseWhitespace(cleanText(name)).normalize("NFC"))
  .refine(isWithinLimit, "tooLong");

export const tagNameInputSchema = optionalTagNameSchema.min(1, "required");

/** The tags picked for an entry, and a name that was typed but not added yet. */
export const tagSelectionInputSchema = z.object({ tagIds: z.array(z.string()), newTagName: optionalTagNameSchema });

/** Returns "required", "tooLong" or null. */
export const getTagNameError = (name) => tagNameInputSchema.safeParse(name).error?.issues[0].message ?? null;

function getComparisonKey(name, locale) {
  // In Turkish the lowercase of I is the dotless ı. The lowercase of İ is i in every language.
  const localizedName = locale === "tr" ? name.replaceAll("I", "ı") : name;
  return localizedName.replaceAll("İ", "i").replaceAll("’", "'").toLowerCase();
}

/** An exact match wins, because two tags that differ in one language can compare as equal in another. */
export function findTagByName(tags, name, locale) {
  const comparisonKey = getComparisonKey(name, locale);
  return tags.find((tag) => tag.name === name) ?? tags.find((tag) => getComparisonKey(tag.name, locale) === comparisonKey);
}

/** Returns the other tag that prevents renaming the tag `id` to `name`, or null. A change of case only matches the tag itself first. */
export function findConflictingTag(tags, { id, name }, locale) {
  const ownTagFirst = [...tags.filter((tag) => tag.id === id), ...tags];
  const match = findTagByName(ownTagFirst, name, locale);
  return match && match.id !== id ? match : null;
}

export const listTagNames = (tags, tagIds) => tags.filter((tag) => tagIds.includes(tag.id)).map((tag) => tag.name);
