import { fireEvent, screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { setAppState } from "../../helpers/appState";
import { addDraft, RECORD_VALUES } from "../../helpers/entries";
import { openTab, pressButton, typeText } from "../../helpers/interactions";
import { waitForAutosave } from "../../helpers/timers";
import { openDraftAtStep } from "../../helpers/wizard";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

const listStoredSituations = async () =>
  (await storage.runRawSql("SELECT situation FROM thought_records ORDER BY rowid")).map((row) => row.situation);

describe("a new record", () => {
  beforeEach(async () => {
    await renderApp(storage);
    await pressButton("Reframe a thought");
  });

  test("leaves no draft when nothing was typed", async () => {
    await pressButton("Close");
    await waitForAutosave();
    expect(await listStoredSituations()).toEqual([]);
  });

  test("leaves no draft when its text was removed again", async () => {
    await typeText("What happened?", "Never mind");
    await waitForAutosave();
    await typeText("What happened?", "");
    await pressButton("Close");
    expect(await listStoredSituations()).toEqual([]);
  });

  test("is offered on Home after Close", async () => {
    await typeText("What happened?", "A missed call");
    await pressButton("Close");
    expect(screen.getByRole("button", { name: "Continue at step 1, A missed call" })).toBeOnTheScreen();
  });

  test("is written when the app leaves the foreground", async () => {
    fireEvent.changeText(screen.getByLabelText("What happened?"), "A missed call");
    await setAppState("background");
    expect(await listStoredSituations()).toEqual(["A missed call"]);
  });

  test("is read back whole when its text is too long", async () => {
    const situation = "a".repeat(25_000);
    await typeText("What happened?", situation);
    await waitForAutosave();
    await restartApp(storage);
    await pressButton(/^Continue at step 1/);
    expect(screen.getByLabelText("What happened?")).toHaveDisplayValue(situation);
  });

  test("is offered from memory when it could not be written", async () => {
    storage.driver.failWrites();
    await typeText("What happened?", "A missed call");
    await pressButton("Close");
    await pressButton("Continue at step 1, A missed call");
    expect(screen.getByLabelText("What happened?")).toHaveDisplayValue("A missed call");
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
  });
});

describe("with two drafts", () => {
  beforeEach(async () => {
    await addDraft(storage, { date: "2027-01-20", situation: "Older draft" });
    await addDraft(storage, { date: "2027-01-21", situation: "Newer draft" });
    await renderApp(storage);
  });

  test("offers only the newest on Home", () => {
    expect(screen.getByRole("button", { name: /^Continue/ })).toHaveAccessibleName("Continue at step 1, Newer draft");
  });

  test("lists both in the Journal, marked as drafts", async () => {
    await openTab("Journal");
    expect(screen.getAllByText(/^Draft ·/)).toHaveLength(2);
  });

  test("overwrites neither with a new record", async () => {
    await pressButton("Reframe a thought");
    await typeText("What happened?", "Third draft");
    await pressButton("Close");
    expect(await listStoredSituations()).toEqual(["Older draft", "Newer draft", "Third draft"]);
  });

  test("deletes one after a confirmation", async () => {
    await pressButton(/^Continue at step 1/);
    await pressButton("Delete draft");
    await pressButton("Delete");
    await waitForAutosave();
    expect(await listStoredSituations()).toEqual(["Older draft"]);
  });
});

test("keeps step 7 and its text when Finish cannot be written", async () => {
  await openDraftAtStep(storage, 7);
  storage.driver.failWrites();
  await pressButton("Finish");
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
  expect(screen.getByDisplayValue(RECORD_VALUES.balancedThought)).toBeOnTheScreen();
});
