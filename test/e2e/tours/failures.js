export async function runWriteFailureTour({ app, t, visit }) {
  const writeError = app.getText(t("errors.writeFailed"));

  await app.openPreview("write-failure");
  await app.selectRadio(t("moods.4"));
  await visit("home-write-failed", writeError);

  await app.pressButton(t("home.reframe"));
  await app.fillField(t("wizard.situation.question"), "I missed the last bus");
  await visit("wizard-write-failed", writeError);
  await app.pressButton(t("common.close"));
  await visit("home-draft-write-failed", app.getButton(t("home.continue.draft", { step: 1 })));

  await app.pressButton(t("note.new"));
  await app.fillField(t("note.bodyLabel"), "Long day at work");
  await app.pressButton(t("common.save"));
  await visit("note-write-failed", writeError);
  await app.pressButton(t("common.back"));
  await app.pressButton(t("discard.confirm"));

  await app.openTab(t("tabs.settings"));
  await app.pressButton(t("settings.weekStart"));
  await app.selectRadio(t("settings.weekStartOptions.device"));
  await visit("settings-write-failed", writeError);
  await app.pressButton(t("common.close"));

  await app.pressButton(t("tags.manage"));
  await app.pressButton(t("tags.deleteLabel", { name: "family" }));
  await app.pressButton(t("common.delete"));
  await visit("tags-write-failed", writeError);
}

export async function runReadFailureTour({ app, t, visit }) {
  const readError = app.getText(t("errors.readFailedTitle"));

  await app.openPreview("read-failure");
  await visit("home-read-failed", readError);
  await app.openTab(t("tabs.journal"));
  await visit("journal-read-failed", readError);
  await app.pressButton(t("note.new"));
  await visit("note-tags-read-failed", readError);
  await app.pressButton(t("common.back"));
  await app.openTab(t("tabs.mood"));
  await visit("mood-read-failed", readError);
  await app.pressButton(t("patterns.title"));
  await visit("patterns-read-failed", readError);
}

export async function runRecoveryTour({ app, t, visit }) {
  await app.openPreview("missing-key");
  await visit("recovery-key-missing", app.getHeading(t("recovery.keyMissing.title")));
  await app.pressButton(t("recovery.startFresh"));
  await visit("recovery-start-fresh-sheet", app.getSheet(t("recovery.startFreshTitle")));

  await app.openPreview("open-failure");
  await visit("recovery-open-failed", app.getHeading(t("recovery.openFailed.title")));
  await app.pressButton(t("common.tryAgain"));
  await visit("recovery-retry-failed", app.getText(t("recovery.retryFailed")));

  await app.openPreview("newer-version");
  await visit("recovery-newer-version", app.getHeading(t("recovery.newerVersion.title")));

  await app.openPreview("no-encryption");
  await visit("recovery-no-encryption", app.getHeading(t("recovery.noEncryption.title")));

  await app.openPreview("erase-failure");
  await app.openTab(t("tabs.settings"));
  await app.pressButton(t("erase.title"));
  await app.fillField(t("erase.prompt", { word: t("erase.word") }), t("erase.word"));
  await app.pressButton(t("erase.confirm"));
  await visit("recovery-erase-failed", app.getHeading(t("recovery.eraseFailed.title")));

  await app.openPreview("crash");
  await app.page.getByRole("tab", { name: t("tabs.settings") }).click();
  await visit("recovery-crash", app.getHeading(t("recovery.crashTitle")));
}
