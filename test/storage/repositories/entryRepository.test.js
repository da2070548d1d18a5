import { listEntryIds } from "../../helpers/database";
import { addDraft, addNote, addRecord, addTags } from "../../helpers/entries";
import { openTestStorage } from "../../helpers/storage";

let storage;
let ids;

beforeEach(async () => {
  storage = await openTestStorage();
  ids = {
    note: await addNote(storage, { date: "2027-01-27", tags: ["work", "sleep"] }),
    record: await addRecord(storage, { date: "2027-01-27", tags: ["work"], traps: ["labeling", "mind_reading"] }),
    draft: await addDraft(storage, { date: "2027-01-20", traps: ["labeling"] }),
  };
});

test.each([
  [{}, ["record", "note", "draft"]],
  [{ kind: "note" }, ["note"]],
  [{ kind: "record" }, ["record", "draft"]],
  [{ date: "2027-01-27" }, ["record", "note"]],
  [{ kind: "record", status: "draft" }, ["draft"]],
  [{ kind: "record", trap: "mind_reading" }, ["record"]],
  [{ kind: "record", status: "complete", trap: "labeling" }, ["record"]],
])("the filter %j lists %j", async (filter, expectedNames) => {
  expect(await listEntryIds(storage, filter)).toEqual(expectedNames.map((name) => ids[name]));
});

test.each([
  ["work", ["record", "note"]],
  ["sleep", ["note"]],
  ["unused", []],
])("the tag %s lists %j", async (tagName, expectedNames) => {
  const [tagId] = await addTags(storage, [tagName]);
  expect(await listEntryIds(storage, { tagId })).toEqual(expectedNames.map((name) => ids[name]));
});

test("the id filter lists that entry alone", async () => {
  expect(await listEntryIds(storage, { id: ids.note })).toEqual([ids.note]);
});

test("orders by entryDate before createdAt", async () => {
  storage.clock.getToday = () => "2027-01-26";
  const latestId = await addNote(storage, { date: "2027-01-27" });
  expect(await listEntryIds(storage)).toEqual([ids.record, ids.note, latestId, ids.draft]);
});

describe.each(["note", "record"])("deleting a %s", (kind) => {
  beforeEach(() => storage.journal.deleteEntry({ kind, id: ids[kind] }));

  test("removes that entry only", async () => {
    expect(await storage.journal.getEntry({ kind, id: ids[kind] })).toBeNull();
    expect(await listEntryIds(storage)).toHaveLength(2);
  });

  test("removes its tag links", async () => {
    expect(await storage.runRawSql(`SELECT * FROM ${kind}_tags`)).toEqual([]);
  });

  test("keeps its tags", async () => {
    expect(await storage.journal.listTags()).toMatchObject([{ name: "work" }, { name: "sleep" }]);
  });
});
