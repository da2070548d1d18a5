import { cleanText, collapseWhitespace, countCodePoints, truncateText } from "@/utils/text";

test.each([
  ["", 0],
  ["ačiū", 4],
  ["😀a😀", 3],
  ["e\u0301", 2],
])("countCodePoints of %j is %i", (text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});

test("cleanText removes NUL characters before it trims", () => {
  expect(cleanText("\0 be\0fore\n\0")).toBe("before");
});

test("collapseWhitespace replaces each run of whitespace with one space", () => {
  expect(collapseWhitespace("a \n\tb\u00a0c")).toBe("a b c");
});

test.each([
  ["abc", "abc"],
  ["abcd", "abc…"],
  ["😀😀😀", "😀😀😀"],
  ["a😀😀😀", "a😀😀…"],
])("truncateText of %j to 3 code points is %j", (text, expected) => {
  expect(truncateText(text, 3)).toBe(expected);
});
