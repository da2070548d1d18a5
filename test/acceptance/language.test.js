import { screen, within } from "@testing-library/react-native";
import lt from "@/locales/lt.json";
import { createOnboardedStorage, renderApp } from "../helpers/app";
import { addCheckins, addRecord } from "../helpers/entries";
import { openTab, pressButton, pressRadio } from "../helpers/interactions";

describe("acceptance check 11: switching to Lithuanian without a restart", () => {
  // Every tab is mounted in English first.
  beforeEach(async () => {
    const storage = await createOnboardedStorage();
    await addRecord(storage, { traps: ["mind_reading"] });
    await addCheckins(storage, { "2027-01-26": 3, "2027-01-27": 3 });
    await renderApp(storage);
    for (const tab of ["Journal", "Mood", "Settings"]) await openTab(tab);
    await pressButton("Language, English");
    await pressRadio("Lietuvių");
  });

  test("changes the labels", async () => {
    expect(screen.getByRole("heading", { name: lt.tabs.settings })).toBeOnTheScreen();
    await openTab(lt.tabs.home);
    expect(screen.getByText(lt.checkin.todayQuestion)).toBeOnTheScreen();
  });

  test("changes the trap names in the Journal's rows", async () => {
    await openTab(lt.tabs.journal);
    expect(screen.getByText("Minčių skaitymas")).toBeOnTheScreen();
  });

  test("changes the calendar's month name", async () => {
    await openTab(lt.tabs.mood);
    expect(screen.getByText("2027 m. sausis")).toBeOnTheScreen();
  });

  test("changes the chart's labels and decimal separator", async () => {
    await openTab(lt.tabs.mood);
    const chart = screen.getByRole("img", { name: /3,3/ });
    expect(within(chart).getByText(lt.common.today, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
