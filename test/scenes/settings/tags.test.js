import { screen } from "@testing-library/react-native";
import { createOnboardedStorage } from "../../helpers/app";
import { addNote, addRecord } from "../../helpers/entries";
import { openTab, pressButton, pressCheckbox, typeText } from "../../helpers/interactions";
import { listLoadedTitles, renderJournal } from "../../helpers/journalTab";

async function renameWorkTag(name) {
  await pressButton("Rename “work”");
  await typeText("Tag name", name);
  await pressButton("Save");
}

// The Journal stays mounted, filtered by the tag "work".
beforeEach(async () => {
  const storage = await createOnboardedStorage();
  await addNote(storage, { body: "Tagged note", tags: ["work", "sleep"] });
  await addRecord(storage, { situation: "Tagged record", tags: ["work"] });
  await renderJournal(storage);
  await pressCheckbox("work");
  await openTab("Settings");
  await pressButton(/^Manage tags/);
});

test("counts each tag's notes and records", () => {
  expect(screen.getByText("1 entry")).toBeOnTheScreen();
  expect(screen.getByText("2 entries")).toBeOnTheScreen();
});

test("shows a new name on the Journal's cards", async () => {
  await renameWorkTag("office");
  await pressButton("Back");
  await openTab("Journal");
  expect(screen.getByRole("button", { name: /^Tagged record.*office$/ })).toBeOnTheScreen();
});

test.each(["WORK", "{{name}} {{count}}", "$t(common.save)", "<b>$& '); DROP TABLE 🙂"])("renames a tag to %s", async (name) => {
  await renameWorkTag(name);
  expect(screen.getByRole("button", { name: `Rename “${name}”` })).toBeOnTheScreen();
});

test.each([
  ["  ", "Give the tag a name."],
  ["x".repeat(31), "A tag name can have up to 30 characters."],
  ["Sleep", "You already have a tag called “sleep”."],
])("refuses the name %j with its reason", async (name, message) => {
  await renameWorkTag(name);
  expect(screen.getByRole("alert")).toHaveTextContent(message);
});

describe("after a tag is deleted", () => {
  beforeEach(async () => {
    await pressButton("Delete “work”");
    await pressButton("Delete");
    await pressButton("Back");
    await openTab("Journal");
  });

  test("the Journal that was filtered by it lists its entries", () => {
    expect(listLoadedTitles()).toEqual(["Tagged record", "Tagged note"]);
  });

  test("no chip or card shows it", () => {
    expect(screen.queryByText("work")).toBeNull();
  });
});

test("asks before leaving a name that was not saved", async () => {
  await pressButton("Rename “work”");
  await typeText("Tag name", "office");
  await pressButton("Back");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
