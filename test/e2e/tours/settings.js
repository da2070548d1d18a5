const CURRENT_PIN = "1234";
const OTHER_PIN = "5555";
const FAILURES_BEFORE_COOLDOWN = 5;

async function enterPin({ app, t }, pin) {
  for (const digit of pin) await app.getButton(digit).click();
  await app.pressButton(t("pin.confirm"));
}

/** The browser's counterpart of leaving the app ("hidden") and returning to it ("visible"). */
function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

async function visitLockDuringNote({ app, t, visit }) {
  await visit("lock", app.getHeading(t("pin.enter")));
  await enterPin({ app, t }, CURRENT_PIN);
  await app.pressButton(t("note.new"));
  await app.fillField(t("note.bodyLabel"), "I was halfway through this sentence when the doorbell");
  await setVisibilityState(app.page, "hidden");
  await visit("privacy-cover", app.page.getByTestId("privacy-cover"));
  await app.page.clock.fastForward("02:00");
  await setVisibilityState(app.page, "visible");
  await enterPin({ app, t }, CURRENT_PIN);
  await visit("home-unsaved-note", app.getButton(t("home.continue.note")));
}

async function visitSettings({ app, t, visit }) {
  await app.openTab(t("tabs.settings"));
  await visit("settings", app.getText(t("settings.pinOn")));
  await app.pressButton(t("settings.language"));
  await visit("settings-language-sheet", app.getSheet(t("settings.language")));
  await app.pressButton(t("common.close"));
  await app.pressButton(t("settings.weekStart"));
  await visit("settings-week-start-sheet", app.getSheet(t("settings.weekStart")));
  await app.pressButton(t("common.close"));
  await app.pressButton(t("settings.lockDelay"));
  await visit("settings-lock-delay-sheet", app.getSheet(t("settings.lockDelay")));
  await app.pressButton(t("common.close"));
  await app.pressButton(t("about.title"));
  await visit("about", app.getText(t("about.description")));
  await app.pressButton(t("common.back"));
  await app.pressButton(t("erase.title"));
  await visit("erase", app.getHeading(t("erase.warningTitle")));
  await app.pressButton(t("erase.confirm"));
  await visit("erase-mismatch", app.getText(t("erase.mismatch")));
  await app.pressButton(t("common.back"));
}

async function visitTags({ app, t, visit }) {
  await app.pressButton(t("tags.manage"));
  await visit("tags", app.getText("family"));
  await app.pressButton(t("tags.renameLabel", { name: "family" }));
  await visit("tags-rename", app.getHeading(t("tags.renameTitle")));
  await app.fillField(t("tags.nameLabel"), "Work");
  await app.pressButton(t("common.save"));
  await visit("tags-rename-duplicate", app.getText(t("tags.errors.duplicate", { name: "work" })));
  await app.fillField(t("tags.nameLabel"), "family");
  await app.pressButton(t("common.save"));
  await app.pressButton(t("common.back"));
}

async function visitPinChange({ app, t, visit }) {
  await app.pressButton(t("settings.pin"));
  await visit("settings-pin-sheet", app.getSheet(t("settings.pin")));
  await app.pressButton(t("pin.change"));
  await visit("pin-current", app.getHeading(t("pin.enterCurrent")));
  await enterPin({ app, t }, CURRENT_PIN);
  await visit("pin-choose", app.getHeading(t("pin.choose")));
  await enterPin({ app, t }, OTHER_PIN);
  await visit("pin-repeat", app.getHeading(t("pin.repeat")));
  await enterPin({ app, t }, CURRENT_PIN);
  await visit("pin-mismatch", app.getText(t("pin.mismatch")));
  await app.pressButton(t("common.back"));
}

async function visitWrongPin({ app, t, visit }) {
  await app.openTab(t("tabs.home"));
  await app.pressButton(t("home.lockNow"));
  await enterPin({ app, t }, OTHER_PIN);
  await visit("lock-wrong-pin", app.getText(t("pin.wrong")));
  for (let failureCount = 1; failureCount < FAILURES_BEFORE_COOLDOWN; failureCount += 1) await enterPin({ app, t }, OTHER_PIN);
  await visit("lock-cooldown", app.getText(t("pin.cooldown")));
  await app.pressButton(t("pin.forgot"));
  await visit("lock-forgot-sheet", app.getSheet(t("pin.forgotTitle")));
}

export async function runSettingsTour(context) {
  await context.app.openPreview("locked");
  await visitLockDuringNote(context);
  await visitSettings(context);
  await visitTags(context);
  await visitPinChange(context);
  await visitWrongPin(context);
}
