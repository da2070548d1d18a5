import { screen } from "@testing-library/react-native";
import { createOnboardedStorage } from "../../helpers/app";
import { RECORD_VALUES } from "../../helpers/entries";
import { pressButton } from "../../helpers/interactions";
import { openDraftAtStep } from "../../helpers/wizard";

async function finishRecord(overrides) {
  await openDraftAtStep(await createOnboardedStorage(), 7, overrides);
  await pressButton("Finish");
}

test.each([
  { moodAfter: 3, delta: "0" },
  { moodAfter: 2, delta: "−1" },
])("does not celebrate a mood delta of $delta", async ({ moodAfter, delta }) => {
  await finishRecord({ moodBefore: 3, moodAfter });
  expect(screen.getByText(delta)).toBeOnTheScreen();
  expect(screen.getByText("That took some effort")).toBeOnTheScreen();
});

test("opens the crisis text", async () => {
  await finishRecord();
  await pressButton("In crisis? Get help");
  expect(screen.getByText(/Contact a crisis line/)).toBeOnTheScreen();
});

test("leads to Record detail", async () => {
  await finishRecord();
  await pressButton("View record");
  expect(screen.getByText(RECORD_VALUES.evidenceAgainst)).toBeOnTheScreen();
});
