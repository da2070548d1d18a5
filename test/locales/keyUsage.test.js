import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { getTexts, removePluralSuffix } from "./translations";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");
const ENGLISH_KEYS = Object.keys(getTexts("en")).map(removePluralSuffix);

const sourceCode = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith(".js"))
  .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8"))
  .join("\n");

/** Converts a template such as moods.${mood} to a pattern in which each substitution matches one key segment. */
function createKeyPattern(template) {
  const patternSource = template.replace(/\$\{.*?\}/g, "\\w+").replaceAll(".", "\\.");
  return new RegExp(`^${patternSource}$`);
}

test("every key of en.json is a string literal in src/ or matches a template passed to t", () => {
  const keyPatterns = sourceCode.match(/(?<=\bt\(`)[^`]+/g).map(createKeyPattern);
  const isUsed = (key) => sourceCode.includes(`"${key}"`) || keyPatterns.some((pattern) => pattern.test(key));

  expect(ENGLISH_KEYS.filter((key) => !isUsed(key))).toEqual([]);
});

test("every string literal passed to t in src/ is a key of en.json", () => {
  const usedKeys = sourceCode.match(/(?<=\bt\(")[^"]+/g);

  expect(usedKeys.filter((key) => !ENGLISH_KEYS.includes(key))).toEqual([]);
});
