import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createOnboardedStorage, renderApp } from "../helpers/app";
import { backgroundApp } from "../helpers/appState";
import { addRecord } from "../helpers/entries";
import { enterPin, pressAndroidBack, pressButton, typeText } from "../helpers/interactions";
import { advanceToPage } from "../helpers/onboarding";
import { createTestStorage } from "../helpers/storage";
import { openDraftAtStep } from "../helpers/wizard";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

test("asks before leaving a note with unsaved text", async () => {
  await renderApp(storage);
  await pressButton("New note");
  await typeText("Your note", "Unsaved");
  await pressAndroidBack();
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("asks before leaving a changed record from step 1", async () => {
  await addRecord(storage, { situation: "Saved" });
  await renderApp(storage);
  await pressButton(/^Saved/);
  await pressButton("Edit");
  await typeText("What happened?", "Unsaved");
  await pressAndroidBack();
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

describe("on step 4 of the wizard", () => {
  beforeEach(() => openDraftAtStep(storage, 4));

  test("goes back one step", async () => {
    await pressAndroidBack();
    expect(screen.getByText("Step 3 of 7")).toBeOnTheScreen();
  });

  test.each(["Get help", "Read about the traps"])("closes only what %s opened", async (name) => {
    await pressButton(name);
    await pressAndroidBack();
    expect(screen.getByText("Step 4 of 7")).toBeOnTheScreen();
  });
});

test("goes back one onboarding page", async () => {
  await renderApp(createTestStorage());
  await advanceToPage(3);
  await pressAndroidBack();
  expect(screen.getByLabelText("Page 2 of 4")).toBeOnTheScreen();
});

test("leaves the app instead of passing the lock", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp");
  await renderApp(await createOnboardedStorage({ pin: "1234" }));
  await enterPin("1234");
  await pressButton("New note");
  await backgroundApp(61_000);
  await pressAndroidBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
});
