import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { doubleTapButton, listAnnouncements, pressButton, pressRadio, typeText } from "../../helpers/interactions";
import { waitForAutosave } from "../../helpers/timers";

let storage;

const listStoredNotes = () => storage.runRawSql("SELECT body, mood FROM notes");

beforeEach(async () => {
  storage = await createOnboardedStorage();
  await renderApp(storage);
  await pressButton("New note");
});

test("asks for text when the body is only whitespace", async () => {
  await typeText("Your note", " \n ");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Write a few words first.");
  expect(await listStoredNotes()).toEqual([]);
});

test("closes the keyboard, which would cover the message for an empty body", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await pressButton("Save");
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("clears the mood when the selected face is tapped", async () => {
  await typeText("Your note", "Hard to say");
  await pressRadio("Low");
  await pressRadio("Low");
  await pressButton("Save");
  expect(await listStoredNotes()).toEqual([{ body: "Hard to say", mood: null }]);
});

test.each([0, 120])("saves once for two taps on Save %i ms apart", async (intervalMs) => {
  await typeText("Your note", "Once");
  await doubleTapButton("Save", intervalMs);
  expect(await listStoredNotes()).toHaveLength(1);
});

test("counts the limit in code points, so 20,000 emoji fit", async () => {
  const body = "🌧".repeat(20_000);
  await typeText("Your note", body);
  await pressButton("Save");
  expect(await listStoredNotes()).toEqual([{ body, mood: null }]);
});

test("shows markup, SQL and translation syntax as text", async () => {
  const body = `🙂 "quoted" <b> '); DROP TABLE notes {{count}} $t(common.save)`;
  await typeText("Your note", body);
  await pressButton("Save");
  expect(screen.getByText(body)).toBeOnTheScreen();
});

test("returns from Get help to the same text", async () => {
  await typeText("Your note", "A bad night");
  await pressButton("Get help");
  expect(screen.getByText(/call your local emergency services/)).toBeOnTheScreen();
  await pressButton("Close");
  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("A bad night");
});

describe("with a body over the limit", () => {
  const body = "a".repeat(20_012);

  beforeEach(() => typeText("Your note", body));

  test("says how far over it is", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/^12 characters over the limit/);
  });

  test("neither saves nor cuts the text", async () => {
    await pressButton("Save");
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue(body);
    expect(await listStoredNotes()).toEqual([]);
  });

  test("restores all of it after a restart", async () => {
    await waitForAutosave();
    await restartApp(storage);
    await pressButton(/^Continue your note/);
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue(body);
  });
});

describe("after a failed write", () => {
  beforeEach(async () => {
    storage.driver.failWrites();
    await typeText("Your note", "Keep these words");
    await pressButton("Save");
  });

  test("shows the error and keeps the text", () => {
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Keep these words");
  });

  test("announces the error", () => {
    expect(listAnnouncements()).toContain("Couldn't save — try again");
  });

  test("logs the failure without the text", () => {
    const log = storage.logger.warn.mock.calls.join("\n");
    expect(log).toContain("saveNote failed");
    expect(log).not.toContain("Keep these words");
  });

  test("saves on the next try", async () => {
    storage.driver.clearFaults();
    await pressButton("Save");
    expect(await listStoredNotes()).toEqual([{ body: "Keep these words", mood: null }]);
  });
});
