import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { waitForTimeout } from "@/utils/timers";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { setAppState } from "../../helpers/appState";
import { pressButton, typeText } from "../../helpers/interactions";
import { advanceTime, waitForAutosave } from "../../helpers/timers";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
  await renderApp(storage);
  await pressButton("New note");
  fireEvent.changeText(screen.getByLabelText("Your note"), "Half a sentence");
});

test.each(["inactive", "background"])("writes the text at once when the app becomes %s", async (appState) => {
  await setAppState(appState);
  await restartApp(storage);
  expect(screen.getByRole("button", { name: "Continue your note, Half a sentence" })).toBeOnTheScreen();
});

test("reopens an unsaved new note from New note", async () => {
  await waitForAutosave();
  await restartApp(storage);
  await pressButton("New note");
  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Half a sentence");
});

test("refetches nothing", async () => {
  const recordSql = jest.fn();
  storage.driver.setInterceptor(recordSql);
  await waitForAutosave();
  expect(recordSql.mock.calls.map(([sql]) => sql.split(" ")[0])).toEqual(["BEGIN", "REPLACE", "COMMIT"]);
});

test("renders no text of the covered screens again for a keystroke", async () => {
  // An element gets a new props object each time it renders.
  const listCoveredTextProps = () =>
    screen
      .getAllByText(/./, { includeHiddenElements: true })
      .filter((text) => isHiddenFromAccessibility(text))
      .map((text) => text.props);
  await waitForAutosave();
  const previousProps = new Set(listCoveredTextProps());
  expect(previousProps.size).toBeGreaterThan(0);

  await typeText("Your note", "Half a sentence.");
  await waitForAutosave();
  expect(listCoveredTextProps().filter((props) => !previousProps.has(props))).toEqual([]);
});

test("does not bring the edit back when its delay ends during a slow Save", async () => {
  storage.driver.setInterceptor((sql) => sql.includes("INTO notes") && waitForTimeout(2000));
  await pressButton("Save");
  await advanceTime(4000);
  expect(await storage.runRawSql("SELECT body FROM notes")).toHaveLength(1);
  expect(await storage.runRawSql("SELECT id FROM unsaved_edits")).toEqual([]);
});

test("retries a failed write when the app leaves the foreground", async () => {
  storage.driver.failWrites();
  await waitForAutosave();
  storage.driver.clearFaults();
  await setAppState("background");
  expect(await storage.runRawSql("SELECT id FROM unsaved_edits")).toHaveLength(1);
});
