import * as fc from "fast-check";
import { BLANK_NOTE_VALUES } from "@/entities/note";
import { RECORD_TEXT_FIELDS } from "@/entities/thoughtRecord";
import { MAX_QUERY_LENGTH, normalizeSearchText, parseSearchTerms } from "@/utils/search";
import { listEntryIds } from "../helpers/database";
import { addDraft, addNote, addRecord, addTags } from "../helpers/entries";
import { assertProperty, createTextArbitrary } from "../helpers/properties";
import { openTestStorage } from "../helpers/storage";

let storage;

beforeEach(async () => {
  storage = await openTestStorage();
});

test.each([
  ["бабушка", "Бабушка"],
  ["еще", "ещё"],
  ["aciu", "Ačiū"],
  ["AČIŪ", "aciu"],
  ["lodz", "Łódź"],
  ["isik", "IŞIK"],
  ["isik", "ışık"],
  ["iyi", "İyi"],
  ["strasse", "Straße"],
  ["angst", "Prüfungsangst"],
  ["coeur", "cœur"],
  ["don't", "don’t"],
  ["work long", "Long day at work"],
  ["100%", "I gave 100% today"],
  ["_", "snake_case"],
  ['"', 'She said "no"'],
  ["*", "*sigh*"],
  ["?", "Why me?"],
  ["[a-z]", "the range [a-z]"],
  ["[", "a [ bracket"],
  ["\\", "a \\ slash"],
  ["😀", "Fine 😀"],
  ["'); DROP TABLE", "'); DROP TABLE notes; --"],
])("the query %j finds only %j", async (query, body) => {
  await addNote(storage, { body: "A long walk of 1000 steps" });
  const id = await addNote(storage, { body });
  expect(await listEntryIds(storage, { query })).toEqual([id]);
});

test.each(RECORD_TEXT_FIELDS)("covers a record's %s", async (field) => {
  await addRecord(storage);
  const id = await addRecord(storage, { [field]: "Бабушка" });
  expect(await listEntryIds(storage, { query: "бабушка" })).toEqual([id]);
});

test("does not match a term across two fields of a record", async () => {
  await addRecord(storage, { situation: "rain", automaticThought: "bow" });
  expect(await listEntryIds(storage, { query: "rainbow" })).toEqual([]);
});

test("a query of spaces finds every entry", async () => {
  const id = await addNote(storage);
  expect(await listEntryIds(storage, { query: "   " })).toEqual([id]);
});

test("accepts the largest number of terms that a query can hold", async () => {
  const query = Array.from({ length: MAX_QUERY_LENGTH / 2 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(" ");
  const id = await addNote(storage, { body: query });
  expect(await listEntryIds(storage, { query })).toEqual([id]);
});

test("combines with the tag filter", async () => {
  const [tagId] = await addTags(storage, ["work"]);
  await addNote(storage, { body: "Long day" });
  await addNote(storage, { body: "Short day", tags: ["work"] });
  const id = await addNote(storage, { body: "Long day", tags: ["work"] });
  expect(await listEntryIds(storage, { query: "long", tagId })).toEqual([id]);
});

test("follows a saved change of the text", async () => {
  const id = await addNote(storage, { body: "rain" });
  await storage.journal.saveNote({ id, values: { ...BLANK_NOTE_VALUES, body: "sun" }, locale: "en" });
  expect(await listEntryIds(storage, { query: "rain" })).toEqual([]);
  expect(await listEntryIds(storage, { query: "sun" })).toEqual([id]);
});

test("ignores an unsaved edit", async () => {
  const id = await addNote(storage, { body: "rain" });
  await storage.journal.saveEdit({ id, kind: "note", values: { ...BLANK_NOTE_VALUES, body: "sun" } });
  expect(await listEntryIds(storage, { query: "sun" })).toEqual([]);
});

test("agrees with a plain filter for any texts and queries", async () => {
  const textsArbitrary = fc.array(
    createTextArbitrary(30).filter((text) => text.trim() !== ""),
    { minLength: 5 },
  );
  const queriesArbitrary = fc.array(createTextArbitrary(3), { minLength: 30 });
  const property = fc.asyncProperty(textsArbitrary, queriesArbitrary, async (texts, queries) => {
    storage = await openTestStorage();
    const entries = [];
    for (const [index, text] of texts.entries()) {
      const id = await (index % 2 === 0 ? addNote(storage, { body: text }) : addDraft(storage, { situation: text }));
      entries.unshift({ id, searchText: normalizeSearchText(text) });
    }

    for (const query of queries) {
      const matches = entries.filter(({ searchText }) => parseSearchTerms(query).every((term) => searchText.includes(term)));
      expect(await listEntryIds(storage, { query }, 3)).toEqual(matches.map(({ id }) => id));
    }
  });
  await assertProperty(property, 25);
});
