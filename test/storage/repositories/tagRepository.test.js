import { addNote, addRecord, addTags } from "../../helpers/entries";
import { openTestStorage } from "../../helpers/storage";

let storage;
let journal;

beforeEach(async () => {
  storage = await openTestStorage();
  journal = storage.journal;
});

const listTagNames = async () => (await journal.listTags()).map((tag) => tag.name);

describe("findOrCreateTag", () => {
  test.each([
    ["ru", ["Работа", " работа "], ["Работа"]],
    ["tr", ["SINIR", "sınır", "sinir"], ["SINIR", "sinir"]],
    ["lt", ["šuo", "suo"], ["šuo", "suo"]],
    ["en", ["'); DROP TABLE tags", "{{count}} $t(x) <b>😀"], ["'); DROP TABLE tags", "{{count}} $t(x) <b>😀"]],
  ])("in %s, the names %j create %j", async (locale, names, expected) => {
    for (const name of names) await journal.findOrCreateTag({ name, locale });
    expect(await listTagNames()).toEqual(expected);
  });

  test("keeps two Turkish tags apart after a change to English", async () => {
    await journal.findOrCreateTag({ name: "SINIR", locale: "tr" });
    const tag = await journal.findOrCreateTag({ name: "sinir", locale: "tr" });
    expect(await journal.findOrCreateTag({ name: "sinir", locale: "en" })).toEqual(tag);
  });

  test("rejects an empty name", async () => {
    await expect(journal.findOrCreateTag({ name: " ", locale: "en" })).rejects.toThrow("required");
  });
});

describe("renameTag", () => {
  test.each(["job", "Work"])("renames work to %s", async (name) => {
    const [id] = await addTags(storage, ["work", "sleep"]);
    expect(await journal.renameTag({ id, name, locale: "en" })).toEqual({ conflictingTag: null });
    expect(await listTagNames()).toEqual([name, "sleep"]);
  });

  test("refuses another tag's name and returns that tag", async () => {
    const [id] = await addTags(storage, ["work", "sleep"]);
    expect(await journal.renameTag({ id, name: " SLEEP", locale: "en" })).toMatchObject({ conflictingTag: { name: "sleep" } });
    expect(await listTagNames()).toEqual(["work", "sleep"]);
  });
});

test("deleteTag removes its links and keeps the entries", async () => {
  const [workId, sleepId] = await addTags(storage, ["work", "sleep"]);
  await addNote(storage, { tags: ["work", "sleep"] });
  await addRecord(storage, { tags: ["work"] });
  await journal.deleteTag(workId);
  expect((await journal.listEntries()).entries.map((entry) => entry.tagIds)).toEqual([[], [sleepId]]);
});

test("countEntriesByTag counts notes and records, and includes unused tags", async () => {
  const [workId, unusedId] = await addTags(storage, ["work", "unused"]);
  await addNote(storage, { tags: ["work"] });
  await addRecord(storage, { tags: ["work"] });
  expect(await journal.countEntriesByTag()).toEqual({ [workId]: 2, [unusedId]: 0 });
});

test("saveRecordTags replaces a record's tags", async () => {
  const id = await addRecord(storage, { tags: ["work"] });
  await journal.saveRecordTags({ id, values: { tagIds: [], newTagName: "sleep" }, locale: "en" });
  const [, sleepTag] = await journal.listTags();
  expect((await journal.getEntry({ kind: "record", id })).tagIds).toEqual([sleepTag.id]);
});
