import { countExcessCharacters, getFieldErrors } from "@/entities/fields";
import { BLANK_NOTE_VALUES, noteInputSchema } from "@/entities/note";

test.each([
  ["an empty body", "", { body: "required" }],
  ["a body of whitespace and NUL", " \n\0 ", { body: "required" }],
  ["20,000 letters inside spaces", ` ${"a".repeat(20_000)} `, {}],
  ["20,000 emoji", "😀".repeat(20_000), {}],
  ["20,001 letters", "a".repeat(20_001), { body: "tooLong" }],
])("validates %s", (_, body, expectedErrors) => {
  expect(getFieldErrors(noteInputSchema, { ...BLANK_NOTE_VALUES, body })).toEqual(expectedErrors);
});

test("counts how many code points a body is over the limit", () => {
  expect(countExcessCharacters("😀".repeat(20_003))).toBe(3);
});

test("rejects a typed tag name of 31 characters", () => {
  expect(getFieldErrors(noteInputSchema, { ...BLANK_NOTE_VALUES, body: "A note", newTagName: "a".repeat(31) })).toEqual({ newTagName: "tooLong" });
});

test.each([
  [0, 1],
  [9, 5],
  [null, null],
])("parses the mood %s as %s", (mood, expected) => {
  expect(noteInputSchema.parse({ ...BLANK_NOTE_VALUES, body: "A note", mood }).mood).toBe(expected);
});
