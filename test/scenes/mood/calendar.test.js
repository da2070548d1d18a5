import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addCheckins, addNote } from "../../helpers/entries";
import { openTab, pressButton, pressRadio } from "../../helpers/interactions";
import { waitForIdle } from "../../helpers/timers";

async function swipeCalendar(translationX) {
  await act(async () => fireGestureHandler(getByGestureTestId("month-swipe"), [{ state: State.ACTIVE }, { state: State.END, translationX }]));
  await waitForIdle();
}

beforeEach(async () => {
  const storage = await createOnboardedStorage();
  await addCheckins(storage, { "2026-12-24": 5 });
  await addNote(storage, { date: "2027-01-29", body: "Written further east" });
  await renderApp(storage);
  await openTab("Mood");
});

test("shows the previous month's moods after its button is pressed", async () => {
  await pressButton("Previous month");
  expect(screen.getByRole("button", { name: "Thursday, December 24, 2026, Great" })).toBeOnTheScreen();
});

test("moves back a month on a swipe to the right", async () => {
  await swipeCalendar(120);
  expect(screen.getByText("December 2026")).toBeOnTheScreen();
});

test("does not move past the current month", async () => {
  await swipeCalendar(-120);
  expect(screen.getByText("January 2027")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

test("jumps to a month of another year", async () => {
  await pressButton("January 2027");
  await pressButton("Previous year");
  await pressRadio("March 2026");
  expect(screen.getByRole("button", { name: "Sunday, March 1, 2026, No mood" })).toBeOnTheScreen();
});

test("returns to today", async () => {
  await pressButton("Previous month");
  await pressButton("Back to today");
  expect(screen.getByText("January 2027")).toBeOnTheScreen();
});

test("disables a future day without data", () => {
  expect(screen.getByRole("button", { name: /January 30/ })).toBeDisabled();
});

test("opens a future day that holds an entry", async () => {
  await pressButton(/January 29/);
  expect(screen.getByText("Written further east")).toBeOnTheScreen();
});
