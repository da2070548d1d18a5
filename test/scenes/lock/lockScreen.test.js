import { screen } from "@testing-library/react-native";
import { waitForTimeout } from "@/utils/timers";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { doubleTapButton, enterPin, enterWrongPins, pressButton, typeText } from "../../helpers/interactions";
import { advanceTime } from "../../helpers/timers";

let storage;
let services;

async function renderLockedApp(failedAttempts = 0) {
  storage = await createOnboardedStorage({ pin: "1234", failedAttempts });
  services = await renderApp(storage);
}

const getStoredFailureCount = async () => (await storage.journal.getSettings()).failedAttempts;

describe("the keypad", () => {
  beforeEach(() => renderLockedApp());

  test("disables Confirm below four digits", async () => {
    for (const digit of "123") await pressButton(digit);
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });

  test("takes at most six digits", async () => {
    for (const digit of "1234567") await pressButton(digit);
    expect(screen.getByLabelText("6 digits entered")).toBeOnTheScreen();
  });

  test("does not count an unconfirmed entry as a try", async () => {
    for (const digit of "999999") await pressButton(digit);
    expect(await getStoredFailureCount()).toBe(0);
  });

  test("counts a double tap on Confirm as one try", async () => {
    for (const digit of "9999") await pressButton(digit);
    await doubleTapButton("Confirm", 0);
    expect(await getStoredFailureCount()).toBe(1);
  });

  test("deletes the last digit", async () => {
    await pressButton("9");
    await pressButton("Delete last digit");
    await enterPin("1234");
    expect(screen.getByText("How are you today?")).toBeOnTheScreen();
  });

  test("plays a haptic for a key", async () => {
    await pressButton("1");
    expect(services.haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });
});

test("does not say what the app is for", async () => {
  await renderLockedApp();
  await pressButton("Forgot PIN");
  expect(screen.queryByText(/journal|mood|thought|note|entr/i, { includeHiddenElements: true })).toBeNull();
});

test("stores a failure before showing it", async () => {
  await renderLockedApp();
  storage.driver.setInterceptor((sql) => sql === "COMMIT" && waitForTimeout(1000));
  await enterWrongPins(1);
  expect(screen.queryByRole("alert")).toBeNull();
  await advanceTime(1000);
  expect(screen.getByRole("alert")).toHaveTextContent("Wrong PIN. Try again.");
});

test.each([
  [6, "1:00"],
  [10, "15:00"],
])("waits after failure %i for %s", async (failureNumber, countdown) => {
  await renderLockedApp(failureNumber - 1);
  await enterWrongPins(1);
  expect(screen.getByText(`Try again in ${countdown}`)).toBeOnTheScreen();
});

describe("during a cooldown of 30 seconds", () => {
  beforeEach(async () => {
    await renderLockedApp(4);
    await enterWrongPins(1);
  });

  test("counts down", async () => {
    await advanceTime(10_000);
    expect(screen.getByText("Try again in 0:20")).toBeOnTheScreen();
  });

  test("continues after a restart", async () => {
    await restartApp(storage);
    expect(screen.getByText(/^Try again in 0:\d\d$/)).toBeOnTheScreen();
  });

  test("ends within 30 seconds after the clock is set back a day", async () => {
    jest.setSystemTime(Date.now() - 86_400_000);
    await advanceTime(30_500);
    expect(screen.getByRole("button", { name: "1" })).toBeEnabled();
  });

  test("opens the crisis text", async () => {
    await pressButton("Get help");
    expect(screen.getByText(/call your local emergency services/)).toBeOnTheScreen();
  });
});

describe("when the database cannot be written", () => {
  beforeEach(async () => {
    await renderLockedApp(3);
    storage.driver.failWrites();
  });

  test("counts failures in memory", async () => {
    await enterWrongPins(2);
    expect(screen.getByText("Try again in 0:30")).toBeOnTheScreen();
  });

  test("unlocks with the right PIN", async () => {
    await enterPin("1234");
    expect(screen.getByText("How are you today?")).toBeOnTheScreen();
  });
});

describe("after the first confirmation of Forgot PIN", () => {
  beforeEach(async () => {
    await renderLockedApp();
    await pressButton("Forgot PIN");
    await pressButton("Erase all data");
  });

  test("goes back to a lock that still opens", async () => {
    await pressButton("Back");
    await enterPin("1234");
    expect(screen.getByText("How are you today?")).toBeOnTheScreen();
  });

  test("resets to a first run after the typed confirmation", async () => {
    await typeText("Type “erase” to confirm", "Erase");
    await pressButton("Erase everything");
    expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
  });
});
