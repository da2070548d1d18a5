import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addDraft, addRecord } from "../../helpers/entries";
import { openTab, pressButton, pressCheckbox } from "../../helpers/interactions";
import { openDraftAtStep } from "../../helpers/wizard";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

async function openTrapFromSettings(name) {
  await renderApp(storage);
  await openTab("Settings");
  await pressButton("Thinking traps");
  await pressButton(name);
}

test("shows an example, a question and a balanced version", async () => {
  await openTrapFromSettings(/^Labeling/);
  expect(screen.getByText("I forgot the appointment. I’m a disaster.")).toBeOnTheScreen();
  expect(screen.getByText("What happened, if I describe it without the label?")).toBeOnTheScreen();
  expect(screen.getByText(/I can book another/)).toBeOnTheScreen();
});

test("says what will appear while no record has the trap", async () => {
  await openTrapFromSettings(/^Labeling/);
  expect(screen.getByText(/your balanced thought will be kept here/)).toBeOnTheScreen();
});

test("lists the balanced thoughts of only the completed records with the trap", async () => {
  await addRecord(storage, { traps: ["labeling"], balancedThought: "Own: matching" });
  await addRecord(storage, { traps: ["mind_reading"], balancedThought: "Own: other trap" });
  await addDraft(storage, { traps: ["labeling"], balancedThought: "Own: draft" });
  await openTrapFromSettings(/^Labeling/);
  expect(screen.getByText(/^Own:/)).toHaveTextContent("Own: matching");
});

test("loads earlier balanced thoughts on Show more", async () => {
  for (let count = 0; count < 7; count += 1) await addRecord(storage, { traps: ["labeling"], balancedThought: "Own thought" });
  await openTrapFromSettings(/^Labeling/);
  await pressButton("Show more");
  expect(screen.getAllByText("Own thought")).toHaveLength(7);
});

test("leads from one trap to the next", async () => {
  await openTrapFromSettings(/^Labeling/);
  await pressButton(/^Personalization/);
  expect(screen.getByRole("heading", { name: "Personalization" })).toBeOnTheScreen();
});

test("opens from Record detail", async () => {
  await addRecord(storage, { situation: "A record", traps: ["mind_reading"] });
  await renderApp(storage);
  await pressButton(/^A record/);
  await pressButton(/^Mind reading/);
  expect(screen.getByRole("heading", { name: "Mind reading" })).toBeOnTheScreen();
});

test("returns to step 4 with its selection", async () => {
  await openDraftAtStep(storage, 4, { traps: null });
  await pressCheckbox(/^Labeling/);
  await pressButton("Read about the traps");
  expect(screen.getByText(/Every mind takes shortcuts/)).toBeOnTheScreen();
  await pressButton("Back");
  expect(screen.getByRole("checkbox", { name: /^Labeling/ })).toBeChecked();
});
