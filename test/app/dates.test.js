import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp, restartApp } from "../helpers/app";
import { backgroundApp } from "../helpers/appState";
import { openTab, pressButton, pressRadio, typeText } from "../helpers/interactions";
import { advanceTime } from "../helpers/timers";

const MINUTE_MS = 60_000;

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

const getTodayButton = () => screen.getByRole("button", { name: /^Today/ });

test("stores taps at 23:58 and 00:02 as two check-ins", async () => {
  jest.setSystemTime(new Date("2027-01-28T23:58:00+02:00"));
  await renderApp(storage, { timeZone: "Europe/Vilnius" });
  await pressRadio("Low");
  await advanceTime(4 * MINUTE_MS);
  await pressRadio("Good");
  expect(await storage.runRawSql("SELECT date, mood FROM checkins ORDER BY date")).toEqual([
    { date: "2027-01-28", mood: 2 },
    { date: "2027-01-29", mood: 4 },
  ]);
});

test("moves today forward on resume", async () => {
  await renderApp(storage);
  await backgroundApp(48 * 60 * MINUTE_MS);
  expect(getTodayButton()).toHaveAccessibleName(/January 30/);
});

test("follows a change of time zone while the app is open", async () => {
  const { device } = await renderApp(storage);
  device.timeZone = "Pacific/Honolulu";
  await advanceTime(2 * MINUTE_MS);
  expect(getTodayButton()).toHaveAccessibleName(/January 27/);
});

test("keeps a note from 1 January in Auckland on that date when it is edited in Kathmandu", async () => {
  jest.setSystemTime(new Date("2027-01-01T00:10:00+13:00"));
  await renderApp(storage, { timeZone: "Pacific/Auckland" });
  await pressButton("New note");
  await typeText("Your note", "New year");
  await pressButton("Save");

  await restartApp(storage, { timeZone: "Asia/Kathmandu" });
  await pressButton(/^New year/);
  await typeText("Your note", "Edited");
  await pressButton("Save");
  expect(await storage.runRawSql("SELECT body, entryDate FROM notes")).toEqual([{ body: "Edited", entryDate: "2027-01-01" }]);
});

test("reaches next month when it holds a check-in from further east", async () => {
  jest.setSystemTime(new Date("2027-01-31T15:00:00-10:00"));
  await storage.journal.saveCheckin({ date: "2027-02-01", mood: 4 });
  await renderApp(storage, { timeZone: "Pacific/Honolulu" });
  await openTab("Mood");
  await pressButton("Next month");
  expect(screen.getByRole("button", { name: "Monday, February 1, Good" })).toBeEnabled();
});

test("shows 31 distinct days for October 2025 in Vilnius", async () => {
  jest.setSystemTime(new Date("2025-10-26T12:00:00+02:00"));
  await renderApp(storage, { timeZone: "Europe/Vilnius" });
  await openTab("Mood");
  const dayNumbers = screen.getAllByText(/^\d+$/).map((text) => text.props.children);
  expect(dayNumbers).toEqual(Array.from({ length: 31 }, (_, index) => index + 1));
});

test("includes 30 March in the strip at 00:30 on 2025-03-31 in Vilnius", async () => {
  jest.setSystemTime(new Date("2025-03-31T00:30:00+03:00"));
  await renderApp(storage, { timeZone: "Europe/Vilnius" });
  expect(getTodayButton()).toHaveAccessibleName(/March 31/);
  expect(screen.getByRole("button", { name: /^Sunday, March 30/ })).toBeOnTheScreen();
});
