import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp, restartApp } from "../helpers/app";
import { addTags, RECORD_VALUES } from "../helpers/entries";
import { openTab, pressButton, pressCheckbox, pressRadio, typeText } from "../helpers/interactions";
import { TODAY } from "../helpers/storage";
import { getBackgroundColor } from "../helpers/styles";
import { waitForAutosave } from "../helpers/timers";
import { advanceToStep, fillStep } from "../helpers/wizard";

const ORANGE = "#F6B06E";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
  await addTags(storage, ["family"]);
  await renderApp(storage);
});

describe("acceptance check 2: replacing a check-in", () => {
  beforeEach(async () => {
    await pressRadio("Good");
    await pressRadio("Low");
  });

  test("stores one check-in for today, with the second mood", async () => {
    expect(await storage.runRawSql("SELECT date, mood FROM checkins")).toEqual([{ date: TODAY, mood: 2 }]);
  });

  test("shows today in orange in the 7-day strip", () => {
    expect(getBackgroundColor(screen.getByRole("button", { name: "Today, Thursday, January 28, Low" }))).toBe(ORANGE);
  });
});

describe("acceptance check 3: a note with tags", () => {
  beforeEach(async () => {
    await pressButton("New note");
    await typeText("Your note", "Long day at work");
    await pressRadio("Okay");
    for (const tagName of ["work", "sleep"]) {
      await pressButton("New tag");
      await typeText("Tag name", tagName);
      await pressButton("Add tag");
    }
    await pressButton("Save");
    await openTab("Journal");
  });

  test("appears in the Journal with its mood and tags", () => {
    expect(screen.getByRole("button", { name: "Long day at work, Note · 9:41 AM, Okay, sleep, work" })).toBeOnTheScreen();
  });

  test("is shown by the filter for one of its tags", async () => {
    await pressCheckbox("work");
    expect(screen.getByText("Long day at work")).toBeOnTheScreen();
  });

  test("gives way to the empty state under an unused tag", async () => {
    await pressCheckbox("family");
    expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
    expect(screen.queryByText("Long day at work")).toBeNull();
  });
});

describe("acceptance check 4: a thought record", () => {
  beforeEach(async () => {
    await advanceToStep(7);
    await fillStep(7);
    await pressButton("Finish");
  });

  test("shows mood +2 and belief −40 in the summary", () => {
    expect(screen.getByText("+2")).toBeOnTheScreen();
    expect(screen.getByText("−40")).toBeOnTheScreen();
  });

  test("is listed as complete", async () => {
    await pressButton("Close");
    await openTab("Journal");
    expect(screen.getByText("Thought record · 9:41 AM · Mood +2")).toBeOnTheScreen();
    expect(screen.queryByText(/Draft/)).toBeNull();
  });
});

describe("acceptance check 5: resuming after the app is killed", () => {
  test("offers a draft at step 4, with its earlier text", async () => {
    await advanceToStep(4);
    await restartApp(storage);
    await pressButton(`Continue at step 4, ${RECORD_VALUES.situation}`);
    expect(screen.getByText("Step 4 of 7")).toBeOnTheScreen();
    expect(screen.getByText(RECORD_VALUES.automaticThought)).toBeOnTheScreen();
  });

  test("offers a half-typed note", async () => {
    await pressButton("New note");
    await typeText("Your note", "I was about to say");
    await waitForAutosave();
    await restartApp(storage);
    await pressButton(/^Continue your note/);
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("I was about to say");
  });
});
