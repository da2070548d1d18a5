import { screen } from "@testing-library/react-native";
import fr from "@/locales/fr.json";
import { renderApp, restartApp } from "../../helpers/app";
import { doubleTapButton, enterPin, pressButton, pressRadio } from "../../helpers/interactions";
import { advanceToPage, completeOnboarding } from "../../helpers/onboarding";
import { createTestStorage } from "../../helpers/storage";

let storage;

beforeEach(() => {
  storage = createTestStorage();
});

test.each([
  [["pt"], "Português"],
  [["ja", "de"], "Deutsch"],
  [["ja"], "English"],
])("selects the language for the phone's languages %j: %s", async (languageCodes, expectedName) => {
  await renderApp(storage, { languageCodes });
  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(expectedName);
});

describe("in English", () => {
  beforeEach(() => renderApp(storage));

  test("applies a chosen language at once", async () => {
    await pressRadio("Français");
    expect(screen.getByText(fr.onboarding.welcomeTitle)).toBeOnTheScreen();
  });

  test("says that a lost phone or a forgotten PIN loses the journal", async () => {
    await advanceToPage(2);
    expect(screen.getByText("A lost phone or a forgotten PIN means a lost journal.")).toBeOnTheScreen();
  });

  test("shows the disclaimer with the crisis note", async () => {
    await advanceToPage(3);
    expect(screen.getByText(/does not replace professional care/)).toBeOnTheScreen();
    expect(screen.getByText(/call your local emergency services/)).toBeOnTheScreen();
  });

  test("goes back a page", async () => {
    await advanceToPage(2);
    await pressButton("Back");
    expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
  });

  test("skips no page for a double tap", async () => {
    await doubleTapButton("Continue");
    expect(screen.getByLabelText("Page 2 of 4")).toBeOnTheScreen();
  });

  test("appears again when the app is killed before its end", async () => {
    await advanceToPage(3);
    await restartApp(storage);
    expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
  });

  test("says so when the settings cannot be written", async () => {
    storage.driver.failWrites();
    await completeOnboarding();
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
  });

  describe("after a first PIN entry", () => {
    beforeEach(async () => {
      await advanceToPage(4);
      await pressButton("Set a PIN");
      await enterPin("2580");
    });

    test("sets the PIN when the second entry matches", async () => {
      await enterPin("2580");
      await restartApp(storage);
      expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    });

    test("starts again when the second entry differs", async () => {
      await enterPin("2581");
      expect(screen.getByRole("alert")).toHaveTextContent("The PINs didn’t match. Start again.");
      expect(screen.getByText("Choose a PIN")).toBeOnTheScreen();
    });
  });
});
