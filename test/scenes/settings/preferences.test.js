import { screen } from "@testing-library/react-native";
import appConfig from "../../../app.json";
import { createOnboardedStorage, renderApp, restartApp } from "../../helpers/app";
import { openTab, pressButton, pressRadio } from "../../helpers/interactions";

const SATURDAY = 6;

let storage;

async function getFirstWeekdayLabel() {
  await openTab("Mood");
  const labels = screen.getAllByText(/^(Sun|Mon|Tue|Wed|Thu|Fri|Sat)$/, { includeHiddenElements: true });
  // The calendar's seven labels follow those of Home's strip.
  return labels.at(-7);
}

beforeEach(async () => {
  storage = await createOnboardedStorage();
  await renderApp(storage, { firstWeekday: SATURDAY });
  await openTab("Settings");
});

test("starts the week by the language at first", async () => {
  expect(await getFirstWeekdayLabel()).toHaveTextContent("Sun");
});

test("starts the week by the phone on request", async () => {
  await pressButton("Week starts, Sunday");
  await pressRadio("Follow the phone, Saturday");
  expect(await getFirstWeekdayLabel()).toHaveTextContent("Sat");
});

test("keeps the chosen language after a restart", async () => {
  await pressButton("Language, English");
  await pressRadio("Deutsch");
  await restartApp(storage);
  expect(screen.getByText("Donnerstag, 28. Januar")).toBeOnTheScreen();
});

test("keeps a new lock delay after a restart", async () => {
  await pressButton("Lock delay, 1 minute");
  await pressRadio("Immediately");
  await restartApp(storage);
  await openTab("Settings");
  expect(screen.getByRole("button", { name: "Lock delay, Immediately" })).toBeOnTheScreen();
});

test("keeps the earlier value when a setting cannot be written", async () => {
  storage.driver.failWrites();
  await pressButton("Lock delay, 1 minute");
  await pressRadio("5 minutes");
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
  expect(screen.getByRole("radio", { name: "1 minute" })).toBeChecked();
});

test("opens the crisis text", async () => {
  await pressButton("Get help in a crisis");
  expect(screen.getByText(/call your local emergency services/)).toBeOnTheScreen();
});

test("shows the disclaimer in About", async () => {
  await pressButton("About Tarn");
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test("shows the version in About", async () => {
  await pressButton("About Tarn");
  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
});
