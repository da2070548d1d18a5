import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { addNote } from "../../helpers/entries";
import { openTab, pressButton, pressRadio, typeText } from "../../helpers/interactions";
import { waitForAutosave } from "../../helpers/timers";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
  await addNote(storage, { body: "Saved text", mood: 2 });
  await renderApp(storage);
  await pressButton(/^Saved text/);
});

test("shows a saved change on Home", async () => {
  await typeText("Your note", "Changed text");
  await pressButton("Save");
  expect(screen.getByRole("button", { name: /^Changed text/ })).toBeOnTheScreen();
});

test("deletes the note after a confirmation", async () => {
  await pressButton("Delete note");
  await pressButton("Delete");
  expect(screen.getByText("No entries yet — start with a check-in.")).toBeOnTheScreen();
});

test("keeps the note when the deletion is cancelled", async () => {
  await pressButton("Delete note");
  await pressButton("Cancel");
  expect(await storage.runRawSql("SELECT body FROM notes")).toEqual([{ body: "Saved text" }]);
});

test("leaves without a question when a change was typed back", async () => {
  await typeText("Your note", "Changed text");
  await typeText("Your note", "Saved text");
  await pressButton("Back");
  expect(screen.getByText("Latest entries")).toBeOnTheScreen();
});

describe("with unsaved changes", () => {
  beforeEach(async () => {
    await typeText("Your note", "Changed text");
    await pressRadio("Great");
    await waitForAutosave();
  });

  test("asks before leaving", async () => {
    await pressButton("Back");
    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("keeps the text on Keep writing", async () => {
    await pressButton("Back");
    await pressButton("Keep writing");
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Changed text");
  });

  test.each([
    { action: "Save", buttons: ["Save"] },
    { action: "Discard", buttons: ["Back", "Discard"] },
    { action: "Delete", buttons: ["Delete note", "Delete"] },
  ])("removes the unsaved edit on $action", async ({ buttons }) => {
    for (const button of buttons) await pressButton(button);
    expect(await storage.runRawSql("SELECT id FROM unsaved_edits")).toEqual([]);
    expect(screen.queryByText("Continue your note")).toBeNull();
  });

  describe("after a restart", () => {
    beforeEach(() => restartApp(storage));

    test("restores the changes when the note is reopened", async () => {
      await pressButton(/^Saved text/);
      expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Changed text");
      expect(screen.getByRole("radio", { name: "Great" })).toBeChecked();
    });

    test("leaves the day's mood unchanged", () => {
      expect(screen.getByRole("button", { name: "Today, Thursday, January 28, Low" })).toBeOnTheScreen();
    });

    test("leaves the search unchanged", async () => {
      await openTab("Journal");
      await typeText("Search your journal", "changed");
      expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
    });

    test("offers it on Home beside an unsaved new note", async () => {
      await pressButton("New note");
      await typeText("Your note", "Another one");
      await waitForAutosave();
      await restartApp(storage);
      expect(screen.getAllByText("Continue your note")).toHaveLength(2);
    });
  });
});
