const LONG_TEXT = "Everyone in the room noticed that I lost my place, and by now they have all agreed that I should never have been given this job. ";
const OVERLONG_TEXT = LONG_TEXT.repeat(200).slice(0, 20_021) + ".";
const OVERLONG_EXCESS = { count: 22 };
const LONGEST_TAG_NAME = "Wednesday evenings with family";

async function visitNoteEditor({ app, t, visit }) {
  await app.pressButton(t("note.new"));
  await visit("note-new", app.getHeading(t("note.new")));
  await app.pressButton(t("tags.new"));
  await app.pressButton(t("tags.add"));
  await app.pressButton(t("common.save"));
  await visit("note-required", app.getText(t("note.bodyRequired")));
  await app.fillField(t("tags.nameLabel"), `${LONGEST_TAG_NAME}!`);
  await app.fillField(t("note.bodyLabel"), OVERLONG_TEXT);
  await visit("note-too-long", app.getText(t("errors.tooLong", OVERLONG_EXCESS)));

  await app.fillField(t("note.bodyLabel"), `${LONG_TEXT}\n${LONG_TEXT.repeat(3)}`);
  await app.selectRadio(t("moods.5"));
  await app.fillField(t("tags.nameLabel"), LONGEST_TAG_NAME);
  await app.pressButton(t("tags.add"));
  await visit("note-long-text", app.getByRole("checkbox", LONGEST_TAG_NAME));
  await app.pressButton(t("common.back"));
  await visit("note-discard-sheet", app.getSheet(t("discard.title")));
  await app.pressButton(t("discard.keep"));
  await app.pressButton(t("common.save"));
}

async function visitWizard({ app, t, visit }) {
  const pressNext = () => app.pressButton(t("wizard.next"));

  async function visitPrompts(stateName, stepName) {
    await app.pressButton(t("wizard.questionsThatHelp"));
    await visit(stateName, app.getText(t(`wizard.${stepName}.prompt1`)));
  }

  await app.pressButton(t("home.reframe"));
  await visit("wizard-1-situation", app.getHeading(t("wizard.situation.question")));
  await pressNext();
  await visit("wizard-1-required", app.getText(t("wizard.required.situation")));
  await app.fillField(t("wizard.situation.question"), OVERLONG_TEXT);
  await visit("wizard-1-too-long", app.getText(t("errors.tooLong", OVERLONG_EXCESS)));
  await app.fillField(t("wizard.situation.question"), LONG_TEXT);
  await visitPrompts("wizard-1-filled", "situation");
  await pressNext();

  await visit("wizard-2-feeling", app.getHeading(t("wizard.feeling.question")));
  await pressNext();
  await visit("wizard-2-required", app.getText(t("wizard.required.moodBefore")));
  await app.selectRadio(t("moods.2"));
  await visitPrompts("wizard-2-filled", "feeling");
  await pressNext();

  await visit("wizard-3-thought", app.getHeading(t("wizard.thought.question")));
  await pressNext();
  await visit("wizard-3-required", app.getText(t("wizard.required.automaticThought")));
  await app.fillField(t("wizard.thought.question"), LONG_TEXT);
  await visitPrompts("wizard-3-filled", "thought");
  await pressNext();

  await visit("wizard-4-traps", app.getHeading(t("wizard.traps.question")));
  await pressNext();
  await visit("wizard-4-required", app.getText(t("wizard.required.traps")));
  await app.toggleCheckbox(t("traps.overgeneralization.name"));
  await app.toggleCheckbox(t("traps.discounting_positive.name"));
  await visitPrompts("wizard-4-filled", "traps");
  await pressNext();

  await visit("wizard-5-evidence-for", app.getHeading(t("wizard.evidenceFor.question")));
  await app.pressButton(t("common.showMore"));
  await visitPrompts("wizard-5-expanded-thought", "evidenceFor");
  await pressNext();

  await visit("wizard-6-evidence-against", app.getHeading(t("wizard.evidenceAgainst.question")));
  await app.fillField(t("wizard.evidenceAgainst.question"), "Two people thanked me afterwards.");
  await visitPrompts("wizard-6-filled", "evidenceAgainst");
  await pressNext();

  await visit("wizard-7-balance", app.getHeading(t("wizard.balance.question")));
  await app.pressButton(t("wizard.finish"));
  await visit("wizard-7-required", app.getText(t("wizard.required.balancedThought")));
  await app.pressButton(t("wizard.balance.evidence"));
  await app.fillField(t("wizard.balance.question"), "I stumbled once, and the rest went well.");
  await app.selectRadio(t("moods.1"));
  await visitPrompts("wizard-7-filled", "balance");
  await app.pressButton(t("wizard.finish"));

  await visit("summary-not-improved", app.getHeading(t("summary.notImprovedTitle")));
  await app.pressButton(t("summary.viewRecord"));
  await visit("record-long-text", app.getText(t("record.nothingWritten")));
  await app.pressButton(t("common.back"));
}

async function visitListsWithLongText({ app, t, visit }) {
  await visit("home-long-text", app.getHeading(t("home.latestEntries")));
  await app.pressButton(t("common.today"));
  await visit("day-mood-from-entries", app.getText(t("day.moodFromEntries")));
  await app.pressButton(t("common.back"));
  await app.openTab(t("tabs.journal"));
  await visit("journal-long-text", app.getHeading(t("common.today")));
  await app.openTab(t("tabs.settings"));
  await app.pressButton(t("tags.manage"));
  await visit("tags-long-name", app.getText(LONGEST_TAG_NAME));
  await app.pressButton(t("tags.deleteLabel", { name: LONGEST_TAG_NAME }));
  await visit("tags-delete-sheet", app.getSheet(t("tags.deleteTitle")));
}

export async function runWritingTour(context) {
  await context.app.openPreview("empty");
  await visitNoteEditor(context);
  await visitWizard(context);
  await visitListsWithLongText(context);
}
