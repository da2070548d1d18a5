import { Slider } from "@miblanchard/react-native-slider";
import { fireEvent, screen } from "@testing-library/react-native";
import { createOnboardedStorage } from "../../helpers/app";
import { RECORD_VALUES } from "../../helpers/entries";
import { doubleTapButton, listAnnouncements, pressButton, pressCheckbox, setSliderValue } from "../../helpers/interactions";
import { openDraftAtStep } from "../../helpers/wizard";

const STEPS = [1, 2, 3, 4, 5, 6, 7];

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

test.each([
  { step: 1, overrides: { situation: " " }, button: "Next", message: "Describe what happened, in a few words." },
  { step: 2, overrides: { moodBefore: null }, button: "Next", message: "Choose the face closest to how you felt." },
  { step: 3, overrides: { automaticThought: "" }, button: "Next", message: "Write down the thought first." },
  { step: 4, overrides: { traps: null }, button: "Next", message: "Choose at least one trap, or “None of these”." },
  { step: 5, overrides: { evidenceFor: "a".repeat(20_001) }, button: "Next", message: "Shorten the text to go on." },
  { step: 7, overrides: { balancedThought: "" }, button: "Finish", message: "Write a more balanced view first." },
  { step: 7, overrides: { moodAfter: null }, button: "Finish", message: "Choose the face closest to how you feel now." },
])("blocks step $step with: $message", async ({ step, overrides, button, message }) => {
  await openDraftAtStep(storage, step, overrides);
  await pressButton(button);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText(`Step ${step} of 7`)).toBeOnTheScreen();
});

test("lets both evidence steps stay empty", async () => {
  await openDraftAtStep(storage, 5, { evidenceFor: "", evidenceAgainst: "" });
  await pressButton("Next");
  await pressButton("Next");
  expect(screen.getByText("Step 7 of 7")).toBeOnTheScreen();
});

test("moves one step for a double tap on Next", async () => {
  await openDraftAtStep(storage, 4);
  await doubleTapButton("Next");
  expect(screen.getByText("Step 5 of 7")).toBeOnTheScreen();
});

test("finishes once for a double tap on Finish", async () => {
  const { haptics } = await openDraftAtStep(storage, 7);
  await doubleTapButton("Finish");
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  expect(await storage.runRawSql("SELECT status FROM thought_records")).toEqual([{ status: "complete" }]);
});

test("announces a step change", async () => {
  await openDraftAtStep(storage, 2);
  await pressButton("Back");
  expect(listAnnouncements()).toContain("Step 1 of 7");
});

test.each(STEPS)("returns from Get help to step %i", async (step) => {
  await openDraftAtStep(storage, step);
  await pressButton("Get help");
  await pressButton("Close");
  expect(screen.getByText(`Step ${step} of 7`)).toBeOnTheScreen();
});

test("shows the questions that help on request", async () => {
  await openDraftAtStep(storage, 6);
  expect(screen.queryByText("What would a good friend point out?")).toBeNull();
  await pressButton("Questions that help");
  expect(screen.getByText("What would a good friend point out?")).toBeOnTheScreen();
});

test.each([4, 5, 6, 7])("quotes the automatic thought on step %i", async (step) => {
  await openDraftAtStep(storage, step);
  expect(screen.getByText(RECORD_VALUES.automaticThought)).toBeOnTheScreen();
});

test("collapses a long thought until Show more is pressed", async () => {
  const automaticThought = "I always get it wrong. ".repeat(20).trim();
  await openDraftAtStep(storage, 5, { automaticThought });
  expect(screen.queryByText(automaticThought)).toBeNull();
  await pressButton("Show more");
  expect(screen.getByText(automaticThought)).toBeOnTheScreen();
});

test("keeps the line breaks of an expanded thought", async () => {
  const automaticThought = "I always get it wrong.\n".repeat(10).trim();
  await openDraftAtStep(storage, 5, { automaticThought });
  await pressButton("Show more");
  expect(screen.getByText(/^I always/).props.children).toBe(automaticThought);
});

describe("step 4", () => {
  test("clears the traps when None is chosen", async () => {
    await openDraftAtStep(storage, 4, { traps: ["labeling", "mind_reading"] });
    await pressCheckbox(/^None of these/);
    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(/^None of these/);
  });

  test("clears None when a trap is chosen", async () => {
    await openDraftAtStep(storage, 4, { traps: [] });
    await pressCheckbox(/^Labeling/);
    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(/^Labeling/);
  });

  test("does not choose None when the last trap is cleared", async () => {
    await openDraftAtStep(storage, 4, { traps: ["labeling"] });
    await pressCheckbox(/^Labeling/);
    expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
  });
});

describe("step 7", () => {
  beforeEach(() => openDraftAtStep(storage, 7, { beliefBefore: 85, beliefAfter: null }));

  test("starts the belief slider at the earlier rating", () => {
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 85 });
  });

  test("stops the slider at 100", async () => {
    await setSliderValue(/believe/, 100);
    fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: 100 });
  });

  test("disables scrolling while the slider is dragged", () => {
    fireEvent(screen.UNSAFE_getByType(Slider), "slidingStart");
    expect(screen.UNSAFE_getByProps({ keyboardShouldPersistTaps: "handled" }).props.scrollEnabled).toBe(false);
  });

  test("shows both kinds of evidence on request", async () => {
    await pressButton("Your evidence");
    expect(screen.getByText(RECORD_VALUES.evidenceFor)).toBeOnTheScreen();
    expect(screen.getByText(RECORD_VALUES.evidenceAgainst)).toBeOnTheScreen();
  });
});
