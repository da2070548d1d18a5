import { expect, test } from "./support/fixtures";
import { dragSlider } from "./support/gestures";

const NOTE_BODY = "Long day at the office";
const RECORD_TEXTS = {
  situation: "I lost my place in the meeting",
  thought: "Everyone thinks I am not up to this job",
  evidenceFor: "Someone checked their phone",
  evidenceAgainst: "Two people thanked me",
  balance: "I stumbled once and the rest went well",
};

async function completeOnboarding(app, t) {
  for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) await app.pressButton(t("common.continue"));
  await app.pressButton(t("onboarding.skipPin"));
}

async function writeTaggedNote(app, t) {
  await app.pressButton(t("note.new"));
  await app.fillField(t("note.bodyLabel"), NOTE_BODY);
  await app.pressButton(t("tags.new"));
  await app.fillField(t("tags.nameLabel"), "work");
  await app.pressButton(t("tags.add"));
  await expect(app.getByRole("checkbox", "work")).toBeChecked();
  await app.pressButton(t("common.save"));
}

async function completeThoughtRecord(app, t) {
  const fillStep = (stepName) => app.fillField(t(`wizard.${stepName}.question`), RECORD_TEXTS[stepName]);
  const pressNext = () => app.pressButton(t("wizard.next"));

  await app.pressButton(t("home.reframe"));
  await fillStep("situation");
  await pressNext();
  await app.selectRadio(t("moods.2"));
  await dragSlider(app.getByRole("slider", t("wizard.feeling.intensity")), 70);
  await pressNext();
  await fillStep("thought");
  await dragSlider(app.getByRole("slider", t("wizard.thought.belief")), 80);
  await pressNext();
  await app.toggleCheckbox(t("traps.mind_reading.name"));
  await pressNext();
  await fillStep("evidenceFor");
  await pressNext();
  await fillStep("evidenceAgainst");
  await pressNext();
  await fillStep("balance");
  await dragSlider(app.getByRole("slider", t("wizard.balance.belief")), 40);
  await app.selectRadio(t("moods.4"));
  await app.pressButton(t("wizard.finish"));
  await expect(app.getHeading(t("summary.improvedTitle"))).toBeVisible();
}

test("a fresh install keeps a check-in, a tagged note and a thought record across a reload", async ({ page, app, t }) => {
  await app.openPreview();
  await completeOnboarding(app, t);
  await app.selectRadio(t("moods.5"));
  await writeTaggedNote(app, t);
  await completeThoughtRecord(app, t);

  await page.reload();

  await expect(app.getByRole("radio", t("moods.5"))).toBeChecked();
  await app.openTab(t("tabs.journal"));
  await expect(app.getButton(NOTE_BODY)).toContainText("work");
  await app.openEntry(RECORD_TEXTS.situation);
  const expectedTexts = [
    ...Object.values(RECORD_TEXTS),
    t("traps.mind_reading.name"),
    t("record.intensityRating", { rating: 70 }),
    t("record.beliefRating", { rating: 80 }),
    "+2",
    "−40",
  ];
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
});
