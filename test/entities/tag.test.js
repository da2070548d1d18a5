import { findConflictingTag, findTagByName, getTagNameError, tagNameInputSchema } from "@/entities/tag";

const createTags = (...names) => names.map((name) => ({ id: `id of ${name}`, name }));

test.each([
  ["  work ", "work"],
  ["deep \n sleep", "deep sleep"],
  ["wo\0rk", "work"],
  ["s\u030cuo", "šuo"],
])("tagNameInputSchema cleans %j to %j", (name, expected) => {
  expect(tagNameInputSchema.parse(name)).toBe(expected);
});

test.each([
  ["  ", "required"],
  ["😀".repeat(30), null],
  ["a".repeat(31), "tooLong"],
])("getTagNameError of %j is %s", (name, expected) => {
  expect(getTagNameError(name)).toBe(expected);
});

describe("findTagByName", () => {
  test.each([
    ["en", "Work", "wORK"],
    ["ru", "Работа", "работа"],
    ["lt", "ŠUO", "šuo"],
    ["tr", "SINIR", "sınır"],
    ["tr", "SİNİR", "sinir"],
    ["en", "İzmir", "izmir"],
    ["fr", "l’école", "L'école"],
  ])("in %s, %s and %s are one tag", (locale, storedName, name) => {
    expect(findTagByName(createTags(storedName), name, locale)).toMatchObject({ name: storedName });
  });

  test.each([
    ["lt", "šuo", "suo"],
    ["tr", "sınır", "sinir"],
    ["tr", "SINIR", "sinir"],
    ["en", "SINIR", "sınır"],
    ["de", "Maße", "Masse"],
  ])("in %s, %s and %s are two tags", (locale, storedName, name) => {
    expect(findTagByName(createTags(storedName), name, locale)).toBeUndefined();
  });

  test("prefers the exact name when a change of language made two tags equal", () => {
    expect(findTagByName(createTags("SINIR", "sinir"), "sinir", "en").name).toBe("sinir");
  });
});

describe("findConflictingTag", () => {
  test("returns the other tag that has the name", () => {
    const [work, sleep] = createTags("work", "sleep");
    expect(findConflictingTag([work, sleep], { id: work.id, name: "SLEEP" }, "en")).toBe(sleep);
  });

  test.each(["job", "Work", "work"])("allows renaming work to %s", (name) => {
    const [work, sleep] = createTags("work", "sleep");
    expect(findConflictingTag([work, sleep], { id: work.id, name }, "en")).toBeNull();
  });

  test("allows a change of case when a change of language made two tags equal", () => {
    const tags = createTags("SINIR", "sinir");
    expect(findConflictingTag(tags, { id: tags[1].id, name: "Sinir" }, "en")).toBeNull();
  });
});
