import { screen, within } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../helpers/app";
import { addCheckins, addDraft, addRecord, RECORD_VALUES } from "../helpers/entries";
import { openTab, pressButton } from "../helpers/interactions";
import { TODAY } from "../helpers/storage";
import { getCommonFlexDirection } from "../helpers/styles";

const REGULAR = { name: "a regular screen", options: {} };
const NARROW = { name: "a 320 pt screen", options: { windowSize: { width: 320, height: 568 } } };
const LARGE_TEXT = { name: "text at 200%", options: { fontScale: 2 } };

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

const getButton = (name) => screen.getByRole("button", { name });
const countDrawings = (element) => element.findAll((node) => node.type === "RNSVGSvgView").length;

describe.each([
  { ...REGULAR, direction: "row", hasLabels: true },
  { ...NARROW, direction: "column", hasLabels: false },
  { ...LARGE_TEXT, direction: "column", hasLabels: false },
])("the compact rules, with $name", ({ options, direction, hasLabels }) => {
  beforeEach(async () => {
    await addCheckins(storage, { [TODAY]: 4 });
    await renderApp(storage, options);
  });

  test(`lay out Home's two actions in a ${direction}`, () => {
    expect(getCommonFlexDirection(getButton("New note"), getButton("Reframe a thought"))).toBe(direction);
  });

  test(`lay out a setting and its value in a ${direction}`, async () => {
    await openTab("Settings");
    expect(getCommonFlexDirection(screen.getByText("Language"), screen.getByText("English"))).toBe(direction);
  });

  test(`name ${hasLabels ? "every face" : "only the selected face"}`, () => {
    expect(screen.getAllByText(/^(Very low|Low|Okay|Good|Great)$/)).toHaveLength(hasLabels ? 5 : 1);
  });

  test(`abbreviate weekdays to ${hasLabels ? "three" : "two"} letters`, () => {
    expect(screen.getByText(hasLabels ? "Thu" : "Th")).toBeOnTheScreen();
  });

  test.each(["Get help", "Journal"])(`${hasLabels ? "show" : "hide"} the text of the %s button, which keeps its spoken name`, (name) => {
    expect(within(getButton(name)).queryAllByText(name)).toHaveLength(hasLabels ? 1 : 0);
  });
});

describe.each([
  { ...REGULAR, direction: "row", titleSize: 28, isDecorated: true },
  { ...LARGE_TEXT, direction: "column", titleSize: 19, isDecorated: false },
])("the large text rules, with $name", ({ options, direction, titleSize, isDecorated }) => {
  beforeEach(async () => {
    for (const situation of ["First", "Second", "Third"]) await addRecord(storage, { situation });
    await renderApp(storage, options);
  });

  test(`give a title a base size of ${titleSize}`, () => {
    expect(screen.getByText("Good morning")).toHaveStyle({ fontSize: titleSize });
  });

  test(`lay out an entry's face and text in a ${direction}`, () => {
    const [face] = getButton(/^First/).findAll((node) => node.type === "RNSVGSvgView");
    expect(getCommonFlexDirection(screen.getByText("First"), face)).toBe(direction);
  });

  test(`lay out a record's deltas in a ${direction}`, async () => {
    await pressButton(/^First/);
    expect(getCommonFlexDirection(screen.getByText("+2"), screen.getByText("−40"))).toBe(direction);
  });

  test(`lay out the reframing figures in a ${direction}`, async () => {
    await openTab("Mood");
    await pressButton(/^Your patterns/);
    expect(getCommonFlexDirection(screen.getByText("+2.0"), screen.getByText("−40"))).toBe(direction);
  });

  test(`${isDecorated ? "show" : "hide"} the icon before a row's chevron`, async () => {
    await openTab("Settings");
    expect(countDrawings(getButton("About Tarn"))).toBe(isDecorated ? 2 : 1);
  });

  test(`list the languages in ${isDecorated ? "two columns" : "one column"}`, async () => {
    await openTab("Settings");
    await pressButton("Language, English");
    const [, firstCell] = screen.UNSAFE_getByProps({ role: "radiogroup", "aria-label": "Language" }).findAll((node) => node.type === "View");
    expect(firstCell).toHaveStyle({ width: isDecorated ? "50%" : "100%" });
  });

  test(`${isDecorated ? "show" : "hide"} the text of the wizard's Back button`, async () => {
    await pressButton("Reframe a thought");
    expect(within(getButton("Back")).queryAllByText("Back")).toHaveLength(isDecorated ? 1 : 0);
  });
});

describe("step 7 with text at 200%", () => {
  beforeEach(async () => {
    await addDraft(storage, { ...RECORD_VALUES, automaticThought: "x".repeat(60), balancedThought: "" });
    await renderApp(storage, LARGE_TEXT.options);
    await pressButton(/^Continue at step 7/);
  });

  test("collapses a thought of 60 characters", () => {
    expect(getButton("Show more")).toBeOnTheScreen();
  });

  test("repeats the field's message above the buttons", async () => {
    await pressButton("Finish");
    expect(screen.getAllByText("Write a more balanced view first.")).toHaveLength(2);
  });
});

test.each([
  { ...REGULAR, minHeight: 72 },
  { ...NARROW, minHeight: 56 },
  { ...LARGE_TEXT, minHeight: 56 },
])("gives PIN keys a minimum height of $minHeight with $name", async ({ options, minHeight }) => {
  await renderApp(await createOnboardedStorage({ pin: "1234" }), options);
  expect(getButton("1")).toHaveStyle({ minHeight });
});
