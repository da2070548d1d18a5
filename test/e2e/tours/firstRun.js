async function visitOnboarding({ app, t, visit }) {
  await visit("onboarding-language", app.getHeading(t("onboarding.welcomeTitle")));
  await app.pressButton(t("common.continue"));
  await visit("onboarding-privacy", app.getHeading(t("privacy.title")));
  await app.pressButton(t("common.continue"));
  await visit("onboarding-disclaimer", app.getHeading(t("disclaimer.title")));
  await app.pressButton(t("common.continue"));
  await visit("onboarding-pin", app.getHeading(t("onboarding.pinTitle")));
  await app.pressButton(t("onboarding.setPin"));
  await visit("onboarding-pin-choose", app.getHeading(t("pin.choose")));
  await app.pressButton(t("common.back"));
  await app.pressButton(t("onboarding.skipPin"));
}

async function visitEmptyScreens({ app, t, visit }) {
  await visit("home-empty", app.getText(t("home.empty")));
  await app.pressButton(t("common.today"));
  await visit("day-today-empty", app.getText(t("day.emptyToday")));
  await app.pressButton(t("common.back"));

  await app.openTab(t("tabs.journal"));
  await visit("journal-empty", app.getHeading(t("journal.emptyTitle")));

  await app.openTab(t("tabs.mood"));
  await visit("mood-empty", app.getText(t("trend.empty")));
  await app.pressButton(t("patterns.title"));
  await visit("patterns-empty", app.getHeading(t("patterns.emptyTitle")));
  await app.pressButton(t("common.back"));

  await app.openTab(t("tabs.settings"));
  await visit("settings-without-pin", app.getText(t("settings.pinOff")));
  await app.pressButton(t("settings.lockDelay"));
  await visit("settings-lock-delay-sheet-without-pin", app.getText(t("settings.lockDelayWithoutPin")));
  await app.pressButton(t("common.close"));
  await app.pressButton(t("tags.manage"));
  await visit("tags-empty", app.getHeading(t("tags.emptyTitle")));
  await app.pressButton(t("common.back"));
}

async function visitFirstCheckin({ app, t, visit }) {
  await app.openTab(t("tabs.home"));
  await app.selectRadio(t("moods.1"));
  await visit("home-first-checkin", app.getHeading(t("home.firstNoteTitle")));
  await app.openDay("2027-01-27");
  await visit("day-past-empty", app.getText(t("day.emptyOtherDay")));
  await app.pressButton(t("common.back"));
}

async function visitTrapGuide({ app, t, visit }) {
  await app.openTab(t("tabs.settings"));
  await app.pressButton(t("guide.title"));
  await visit("trap-guide", app.getText(t("guide.introduction")));
  for (const trap of Object.keys(t("traps", { returnObjects: true }))) {
    await app.pressButton(t(`traps.${trap}.name`));
    await visit(`trap-${trap.replaceAll("_", "-")}`, app.getText(t(`traps.${trap}.explanation`)));
    await app.pressButton(t("common.back"));
  }
}

export async function runFirstRunTour(context) {
  await context.app.openPreview();
  await visitOnboarding(context);
  await visitEmptyScreens(context);
  await visitFirstCheckin(context);
  await visitTrapGuide(context);
}
