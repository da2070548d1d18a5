import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp, restartApp } from "../helpers/app";
import { backgroundApp } from "../helpers/appState";
import { addNote } from "../helpers/entries";
import { enterPin, enterWrongPins, openTab, pressButton, typeText } from "../helpers/interactions";
import { completeOnboarding } from "../helpers/onboarding";
import { createTestStorage } from "../helpers/storage";
import { advanceTime } from "../helpers/timers";

const EMPTY_HOME_TEXT = "No entries yet — start with a check-in.";

describe("acceptance check 1: a fresh install", () => {
  beforeEach(() => renderApp(createTestStorage()));

  test("opens onboarding", () => {
    expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
  });

  test("leads to Home's empty state", async () => {
    await completeOnboarding();
    expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });
});

describe("acceptance check 8: the PIN lock", () => {
  beforeEach(async () => {
    await renderApp(await createOnboardedStorage());
    await openTab("Settings");
    await pressButton("PIN, Off");
    await enterPin("1234");
    await enterPin("1234");
    await backgroundApp(61_000);
  });

  test("appears after more than 60 seconds in the background", () => {
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });

  test("starts a 30-second cooldown after five wrong PINs", async () => {
    await enterWrongPins(5);
    expect(screen.getByText("Try again in 0:30")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  test("opens Home for the correct PIN after the cooldown", async () => {
    await enterWrongPins(5);
    await advanceTime(30_000);
    await enterPin("1234");
    expect(screen.getByText("How are you today?")).toBeOnTheScreen();
  });
});

describe("acceptance check 12: erasing all data", () => {
  let storage;

  beforeEach(async () => {
    storage = await createOnboardedStorage({ pin: "1234" });
    await addNote(storage);
    await renderApp(storage);
    await enterPin("1234");
    await openTab("Settings");
    await pressButton("Erase all data");
    await typeText("Type “erase” to confirm", "erase");
    await pressButton("Erase everything");
  });

  test("returns to onboarding", () => {
    expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
  });

  test("leaves an empty journal that opens without a PIN", async () => {
    await completeOnboarding();
    await restartApp(storage);
    expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
  });
});
