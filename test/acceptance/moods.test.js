import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../helpers/app";
import { addCheckins, addNote } from "../helpers/entries";
import { openTab, pressRadio } from "../helpers/interactions";
import { getBackgroundColor } from "../helpers/styles";

const LIGHT_GREEN = "#B9E092";
const EMPTY_TREND_TEXT = "Check in for a few days to see your trend.";

describe("acceptance check 6: calendar colour", () => {
  test("shows a day whose notes have moods 2 and 5 in light green", async () => {
    const storage = await createOnboardedStorage();
    await addNote(storage, { date: "2027-01-12", mood: 2 });
    await addNote(storage, { date: "2027-01-12", mood: 5 });
    await renderApp(storage);
    await openTab("Mood");
    expect(getBackgroundColor(screen.getByRole("button", { name: "Tuesday, January 12, Good" }))).toBe(LIGHT_GREEN);
  });
});

describe("acceptance check 7: trend minimum", () => {
  beforeEach(async () => {
    const storage = await createOnboardedStorage();
    await addCheckins(storage, { "2027-01-20": 2, "2027-01-27": 4 });
    await renderApp(storage);
    await openTab("Mood");
  });

  test("shows the empty message with two days of data", () => {
    expect(screen.getByText(EMPTY_TREND_TEXT)).toBeOnTheScreen();
  });

  test("shows the chart and the average after a third check-in", async () => {
    await openTab("Home");
    await pressRadio("Great");
    await openTab("Mood");
    expect(screen.getByLabelText(/^Chart of your mood/)).toBeOnTheScreen();
    expect(screen.getByText("3.7")).toBeOnTheScreen();
  });
});
