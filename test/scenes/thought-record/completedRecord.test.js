import { screen } from "@testing-library/react-native";
import { waitForTimeout } from "@/utils/timers";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { addRecord, addTags } from "../../helpers/entries";
import { pressButton, pressCheckbox, typeText } from "../../helpers/interactions";
import { advanceTime } from "../../helpers/timers";

let storage;

const listStoredRecords = () => storage.runRawSql("SELECT status, situation FROM thought_records");

beforeEach(async () => {
  storage = await createOnboardedStorage();
  await addTags(storage, ["work"]);
  await addRecord(storage, { situation: "Saved situation" });
  await renderApp(storage);
  await pressButton(/^Saved situation/);
});

test.each([
  ["Situation", 1],
  ["Feeling", 2],
  ["Automatic thought", 3],
  ["Thinking traps", 4],
  ["Evidence for", 5],
  ["Evidence against", 6],
  ["Balanced thought", 7],
])("opens the section %s at step %i, with Save", async (section, step) => {
  await pressButton(`Edit: ${section}`);
  expect(screen.getByText(`Step ${step} of 7`)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("shows a saved change in Record detail", async () => {
  await pressButton("Edit");
  await typeText("What happened?", "Changed situation");
  await pressButton("Save");
  expect(screen.getByText("Changed situation")).toBeOnTheScreen();
});

test("leaves without a question after only moving between steps", async () => {
  await pressButton("Edit");
  await pressButton("Next");
  await pressButton("Close");
  expect(screen.getByRole("button", { name: "Delete record" })).toBeOnTheScreen();
});

test("opens the step whose text is missing when Save is pressed on another", async () => {
  await pressButton("Edit: Automatic thought");
  await typeText("What went through your mind?", "");
  await pressButton("Back");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Write down the thought first.");
});

test("deletes the record after a confirmation", async () => {
  await pressButton("Delete record");
  await pressButton("Delete");
  expect(screen.getByText("No entries yet — start with a check-in.")).toBeOnTheScreen();
});

test("returns to Home after a deletion while a tag name is being typed", async () => {
  await pressButton("Add tags");
  await pressButton("New tag");
  await typeText("Tag name", "meet");
  await pressButton("Delete record");
  await pressButton("Delete");
  expect(screen.getByText("How are you today?")).toBeOnTheScreen();
});

test("says so when a listed record no longer exists", async () => {
  await pressButton("Back");
  await advanceTime(1000);
  await storage.runRawSql("DELETE FROM thought_records");
  await pressButton(/^Saved situation/);
  expect(screen.getByText("This entry is no longer here")).toBeOnTheScreen();
});

describe("tags", () => {
  test("replace the traps on the record's card", async () => {
    await pressButton("Add tags");
    await pressCheckbox("work");
    await pressButton("Back");
    expect(screen.getByText("work")).toBeOnTheScreen();
    expect(screen.queryByText("Mind reading")).toBeNull();
  });

  test("keep a pick when Done is pressed before its write ends", async () => {
    await pressButton("Add tags");
    storage.driver.setInterceptor((sql) => sql === "COMMIT" && waitForTimeout(1000));
    await pressCheckbox("work");
    await pressButton("Done");
    await advanceTime(3000);
    expect(await storage.runRawSql("SELECT tagId FROM record_tags")).toHaveLength(1);
  });

  test("include a name that was typed but not added on Done", async () => {
    await pressButton("Add tags");
    await pressButton("New tag");
    await typeText("Tag name", "meetings");
    await pressButton("Done");
    expect(screen.getByText("meetings")).toBeOnTheScreen();
  });
});

describe("with unsaved changes", () => {
  beforeEach(async () => {
    await pressButton("Edit");
    await typeText("What happened?", "Changed situation");
    await pressButton("Next");
  });

  test("keeps the stored record complete and unchanged", async () => {
    expect(await listStoredRecords()).toEqual([{ status: "complete", situation: "Saved situation" }]);
  });

  test("asks before closing", async () => {
    await pressButton("Close");
    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("starts from the saved text after Discard", async () => {
    await pressButton("Close");
    await pressButton("Discard");
    await pressButton("Edit");
    expect(screen.getByLabelText("What happened?")).toHaveDisplayValue("Saved situation");
  });

  test("saves them from Home's offer after a restart", async () => {
    await restartApp(storage);
    await pressButton("Continue editing your record, Changed situation");
    await pressButton("Save");
    expect(await listStoredRecords()).toEqual([{ status: "complete", situation: "Changed situation" }]);
  });
});
