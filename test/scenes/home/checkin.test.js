import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { listAnnouncements, pressRadio } from "../../helpers/interactions";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

test("selects the tapped face", async () => {
  await renderApp(storage);
  await pressRadio("Good");
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Good");
});

test("plays a haptic", async () => {
  const { haptics } = await renderApp(storage);
  await pressRadio("Good");
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test("announces the save", async () => {
  await renderApp(storage);
  await pressRadio("Good");
  expect(listAnnouncements()).toContain("Check-in saved: Good");
});

describe("after a failed write", () => {
  beforeEach(async () => {
    await renderApp(storage);
    storage.driver.failWrites();
    await pressRadio("Good");
  });

  test("shows the error and selects no face", () => {
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });

  test("clears the error when the next tap succeeds", async () => {
    storage.driver.clearFaults();
    await pressRadio("Good");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});
