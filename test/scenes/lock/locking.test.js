import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { waitForTimeout } from "@/utils/timers";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { backgroundApp, setAppState } from "../../helpers/appState";
import { addDraft, addNote } from "../../helpers/entries";
import { enterPin, openTab, pressButton, typeText } from "../../helpers/interactions";
import { advanceTime } from "../../helpers/timers";

const isLocked = () => screen.queryByText("Enter your PIN", { includeHiddenElements: true }) !== null;

async function renderUnlockedApp(settings) {
  const storage = await createOnboardedStorage({ pin: "1234", ...settings });
  await addNote(storage, { body: "Private text" });
  await renderApp(storage);
  await enterPin("1234");
  return storage;
}

test.each([
  { lockDelaySec: 0, absenceSec: 0, isExpectedLocked: true },
  { lockDelaySec: 60, absenceSec: 59, isExpectedLocked: false },
  { lockDelaySec: 900, absenceSec: 899, isExpectedLocked: false },
  { lockDelaySec: 900, absenceSec: 900, isExpectedLocked: true },
  { lockDelaySec: 900, absenceSec: -300, isExpectedLocked: true },
])(
  "with a delay of $lockDelaySec s and a clock change of $absenceSec s, locked is $isExpectedLocked",
  async ({ lockDelaySec, absenceSec, isExpectedLocked }) => {
    await renderUnlockedApp({ lockDelaySec });
    await backgroundApp(absenceSec * 1000);
    expect(isLocked()).toBe(isExpectedLocked);
  },
);

test("does not count time in the inactive state", async () => {
  await renderUnlockedApp({ lockDelaySec: 0 });
  await setAppState("inactive");
  await advanceTime(5000);
  await setAppState("active");
  expect(isLocked()).toBe(false);
});

test("has no journal content mounted when the cover is removed", async () => {
  await renderUnlockedApp();
  await setAppState("background");
  jest.setSystemTime(Date.now() + 61_000);
  await setAppState("active");
  expect(screen.queryByTestId("privacy-cover")).toBeNull();
  expect(screen.queryByText("Private text", { includeHiddenElements: true })).toBeNull();
});

test("locks from Home's button", async () => {
  await renderUnlockedApp();
  await pressButton("Lock now");
  expect(isLocked()).toBe(true);
});

test("closes an open sheet", async () => {
  await renderUnlockedApp();
  await pressButton(/^Private text/);
  await pressButton("Delete note");
  await backgroundApp(61_000);
  expect(screen.queryByText("Delete this note?", { includeHiddenElements: true })).toBeNull();
});

test.each([
  { condition: "writes succeed", isWriteFailing: false },
  { condition: "writes fail", isWriteFailing: true },
])("offers a half-typed note on Home after unlocking, when $condition", async ({ isWriteFailing }) => {
  const storage = await renderUnlockedApp();
  if (isWriteFailing) storage.driver.failWrites();
  await pressButton("New note");
  await typeText("Your note", "In the middle of");
  await backgroundApp(61_000);
  await enterPin("1234");
  await pressButton(/^Continue your note/);
  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("In the middle of");
});

test("does not offer a note whose Save was running when the app locked", async () => {
  const storage = await renderUnlockedApp({ lockDelaySec: 0 });
  await pressButton("New note");
  await typeText("Your note", "Saved just in time");
  storage.driver.setInterceptor((sql) => sql.includes("INTO notes") && waitForTimeout(2000));
  await pressButton("Save");
  await backgroundApp(0);
  await advanceTime(2000);
  await enterPin("1234");
  expect(screen.getByRole("button", { name: /^Saved just in time/ })).toBeOnTheScreen();
  expect(screen.queryByText("Continue your note")).toBeNull();
});

test("offers the draft that was being written, although a later one exists", async () => {
  const storage = await renderUnlockedApp();
  await addDraft(storage, { date: "2027-01-20", situation: "Older draft" });
  await addDraft(storage, { date: "2027-01-21", situation: "Later draft" });
  await openTab("Journal");
  await pressButton(/^Older draft/);
  await typeText("What happened?", "Older draft, and then");
  await backgroundApp(61_000);
  await enterPin("1234");
  expect(screen.getByRole("button", { name: /^Continue/ })).toHaveAccessibleName("Continue at step 1, Older draft, and then");
});

describe("without a PIN", () => {
  beforeEach(async () => renderApp(await createOnboardedStorage()));

  test("never locks", async () => {
    await backgroundApp(3_600_000);
    expect(isLocked()).toBe(false);
  });

  test("has no Lock now button", () => {
    expect(screen.queryByRole("button", { name: "Lock now" })).toBeNull();
  });

  test.each(["inactive", "background"])("covers the screen while the app is %s", async (appState) => {
    await setAppState(appState);
    expect(screen.getByTestId("privacy-cover")).toHaveStyle({ position: "absolute", inset: 0 });
    expect(screen.queryByText("How are you today?")).toBeNull();
  });

  test("closes the keyboard when the app leaves the foreground", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await setAppState("inactive");
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
