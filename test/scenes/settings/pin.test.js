import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { enterPin, enterWrongPins, openTab, pressButton } from "../../helpers/interactions";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage({ pin: "1234" });
  await renderApp(storage);
  await enterPin("1234");
  await openTab("Settings");
  await pressButton("PIN, On");
});

test("unlocks with a changed PIN", async () => {
  await pressButton("Change PIN");
  for (const pin of ["1234", "987654", "987654"]) await enterPin(pin);
  await restartApp(storage);
  await enterPin("987654");
  expect(screen.getByText("How are you today?")).toBeOnTheScreen();
});

test("starts without a lock after the PIN is removed", async () => {
  await pressButton("Remove PIN");
  await enterPin("1234");
  await restartApp(storage);
  expect(screen.getByText("How are you today?")).toBeOnTheScreen();
});

test.each(["Change PIN", "Remove PIN"])("%s needs the current PIN", async (action) => {
  await pressButton(action);
  await enterWrongPins(1);
  expect(screen.getByText("Enter your current PIN")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("Wrong PIN. Try again.");
});

test("shares its count of failures with the lock screen", async () => {
  await pressButton("Remove PIN");
  await enterWrongPins(4);
  await restartApp(storage);
  await enterWrongPins(1);
  expect(screen.getByText("Try again in 0:30")).toBeOnTheScreen();
});

test("says so when the removal cannot be written", async () => {
  storage.driver.failWrites();
  await pressButton("Remove PIN");
  await enterPin("1234");
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
});
