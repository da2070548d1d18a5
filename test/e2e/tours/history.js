import { SAMPLE_RECORDS } from "../../../dev/sample/sampleRecords";

const NOTE_TITLE = "Long day at work";
const RECORD_TITLE = SAMPLE_RECORDS[0].situation;

async function visitHomeAndDraft({ app, t, visit }) {
  await app.openTab(t("tabs.home"));
  await visit("home", app.getHeading(t("home.latestEntries")));
  await app.selectRadio(t("moods.4"));
  await visit("home-checked-in", app.page.getByRole("radio", { checked: true }));
  await app.pressButton(t("help.button"));
  await visit("crisis-sheet", app.getSheet(t("help.title")));
  await app.pressButton(t("common.close"));

  await app.pressButton(t("home.continue.draft", { step: 4 }));
  await app.toggleCheckbox(t("wizard.traps.none"));
  await visit("wizard-resumed-draft", app.getButton(t("record.deleteDraft")));
  await app.pressButton(t("record.deleteDraft"));
  await visit("wizard-delete-sheet", app.getSheet(t("record.deleteDraftTitle")));
  await app.pressButton(t("common.cancel"));
  for (let step = 4; step < 7; step += 1) await app.pressButton(t("wizard.next"));
  await app.fillField(t("wizard.balance.question"), "I stumbled once. The rest went well, and two people thanked me.");
  await app.selectRadio(t("moods.4"));
  await app.pressButton(t("wizard.finish"));
  await visit("summary-improved", app.getHeading(t("summary.improvedTitle")));
  await app.pressButton(t("common.close"));
}

async function visitJournal({ app, t, visit }) {
  await app.openTab(t("tabs.journal"));
  await visit("journal", app.getHeading(t("common.yesterday")));
  await app.selectRadio(t("journal.kinds.record"));
  await app.toggleCheckbox("work");
  await visit("journal-filtered", app.getText(RECORD_TITLE));
  await app.fillField(t("journal.search"), "zeppelin");
  await visit("journal-no-match", app.getHeading(t("journal.noMatchTitle")));
  await app.fillField(t("journal.search"), "zeppelin ".repeat(30));
  await visit("journal-query-too-long", app.getHeading(t("journal.queryTooLongTitle")));
  await app.pressButton(t("journal.showAll"));
  await app.fillField(t("journal.search"), "work lunch");
  await visit("journal-search", app.getText("lunch"));

  await app.openEntry(NOTE_TITLE);
  await visit("note-saved", app.getButton(t("note.delete")));
  await app.pressButton(t("note.delete"));
  await visit("note-delete-sheet", app.getSheet(t("note.deleteTitle")));
  await app.pressButton(t("common.cancel"));
  await app.pressButton(t("common.back"));
}

async function visitRecord({ app, t, visit }) {
  await app.fillField(t("journal.search"), RECORD_TITLE);
  await app.openEntry(RECORD_TITLE);
  await visit("record", app.getButton(t("tags.edit")));
  await app.pressButton(t("tags.edit"));
  await visit("record-edit-tags", app.getButton(t("common.done")));
  await app.pressButton(t("record.delete"));
  await visit("record-delete-sheet", app.getSheet(t("record.deleteTitle")));
  await app.pressButton(t("common.cancel"));
  await app.pressButton(t("common.edit"));
  await visit("record-edit-first-step", app.getButton(t("common.save")));
  await app.pressButton(t("common.close"));
  await app.pressButton(t("record.editSection", { section: t("record.sections.balancedThought") }));
  await visit("record-edit-last-step", app.getHeading(t("wizard.balance.question")));
  await app.pressButton(t("common.close"));
  await app.pressButton(t("common.back"));
}

async function visitCalendar({ app, t, visit }) {
  await app.openTab(t("tabs.mood"));
  await visit("mood", app.getHeading(t("trend.title")));
  await app.openDay("2027-01-27");
  await visit("day", app.getHeading(t("day.entries")));
  await app.pressButton(t("checkin.delete"));
  await visit("day-delete-sheet", app.getSheet(t("checkin.deleteTitle")));
  await app.pressButton(t("common.cancel"));
  await app.pressButton(t("common.back"));
  await app.pressButton(t("calendar.previousMonth"));
  await visit("mood-previous-month", app.getButton(t("calendar.backToToday")));
  await app.pressButton(app.formatDate("2026-12-01", "monthAndYear"));
  await visit("mood-month-sheet", app.getSheet(t("calendar.chooseMonth")));
  await app.pressButton(t("common.close"));
}

async function visitPatterns({ app, t, visit }) {
  await app.pressButton(t("patterns.title"));
  await visit("patterns", app.getText(t("patterns.reframing.moodDelta")));
  await app.selectRadio(t("patterns.periods.all"));
  await app.pressControl(app.getButton(t("common.showMore")).first());
  await app.pressButton(t("calendar.previousYear"));
  await visit("patterns-all-time", app.getButton(t("common.showLess")));
  await app.pressButton(t("traps.fortune_telling.name"));
  await visit("trap-with-own-thoughts", app.getText(SAMPLE_RECORDS[0].balancedThought));
}

export async function runHistoryTour(context) {
  await context.app.openPreview("demo");
  await visitJournal(context);
  await visitRecord(context);
  await visitHomeAndDraft(context);
  await visitCalendar(context);
  await visitPatterns(context);
}
