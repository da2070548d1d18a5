import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORY = path.join(__dirname, "../../src");

// The classes that a className attribute or a clsx call starts with.
const CLASS_LIST_PATTERN = /(?:[cC]lassName=|clsx\(\s*(?:\w+, )?)"([^"]*)"/g;

const { rules } = JSON.parse(process.env.NATIVE_STYLES_JSON);

function listWrittenClasses() {
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((fileName) => fileName.endsWith(".js"));
  const source = fileNames.map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8")).join("\n");
  return Array.from(source.matchAll(CLASS_LIST_PATTERN)).flatMap(([, classList]) => classList.split(" "));
}

// In a compiled rule set, `n` holds the normal rules and `d` holds a rule's declarations.
const hasNativeStyle = (className) => rules[className]?.n.some((rule) => rule.d.length > 0);

test("every class written in a className compiles to a native style", () => {
  const classNames = listWrittenClasses();
  expect(classNames).toContain("flex-row");
  expect(classNames.filter((className) => !hasNativeStyle(className))).toEqual([]);
});

// Tailwind also finds conditional classes, and plain words such as "table" in code that is not a class list.
test("every hyphenated class that Tailwind finds compiles to a native style", () => {
  const classNames = Object.keys(rules).filter((className) => className.includes("-"));
  expect(classNames.filter((className) => !hasNativeStyle(className))).toEqual([]);
});
