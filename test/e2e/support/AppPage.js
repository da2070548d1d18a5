import { expect } from "@playwright/test";
import dayjs from "dayjs";
import { LANGUAGES } from "../../../src/locales/languages";

// The "large" scenario writes 10,000 entries before the first screen renders.
const STARTUP_TIMEOUT_MS = 180_000;
const LONGEST_ANIMATION_MS = 500;

/** Matches an accessible name that is `label`, or that starts with it and continues with a description. */
function createNamePattern(label) {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, "\\$&").replace(/\s+/g, "\\s+");
  return new RegExp(`^${escapedLabel}($|[,.] )`);
}

/** Runs in the page. Resolves after three consecutive frames with no DOM mutation and no busy control. */
async function waitForStableDom() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < 3) {
    await new Promise(requestAnimationFrame);
    stableFrameCount = document.querySelector('[aria-busy="true"]') ? 0 : stableFrameCount + 1;
  }
  observer.disconnect();
}

/** The page object of the preview. It finds only what a screen reader would, which excludes covered screens. */
export class AppPage {
  constructor(page, searchParameters) {
    this.page = page;
    this.searchParameters = searchParameters;
  }

  /** Without a `scenario`, the preview is a fresh install that keeps its data across reloads. */
  async openPreview(scenario = "") {
    await this.page.goto(`/?${new URLSearchParams({ scenario, ...this.searchParameters })}`);
    await expect(this.page.getByRole("heading").first()).toBeVisible({ timeout: STARTUP_TIMEOUT_MS });
  }

  /** Skips to the end of running animations, and waits for the renders that follow. */
  async waitUntilStable() {
    await this.page.clock.fastForward(LONGEST_ANIMATION_MS);
    await this.page.evaluate(waitForStableDom);
  }

  /** Formats `date` in the preview's language. `patternName` is a key under `dateFormat` in the translations. */
  formatDate(date, patternName) {
    const { dayjsLocale, translation } = LANGUAGES[this.searchParameters.locale];
    const text = dayjs(date).locale(dayjsLocale).format(translation.dateFormat[patternName]);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  getByRole(role, label) {
    return this.page.getByRole(role, { name: createNamePattern(label) });
  }

  getButton(label) {
    return this.getByRole("button", label);
  }

  getHeading(title) {
    return this.page.getByRole("heading", { name: title, exact: true });
  }

  getSheet(title) {
    return this.getByRole("dialog", title);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();
  }

  async pressControl(locator) {
    await locator.click();
    await this.waitUntilStable();
  }

  pressButton(label) {
    return this.pressControl(this.getButton(label));
  }

  /** Opens the first entry with `title`. The sample journal repeats its titles. */
  openEntry(title) {
    return this.pressControl(this.getButton(title).first());
  }

  openDay(date) {
    return this.pressButton(this.formatDate(date, "long"));
  }

  openTab(label) {
    return this.pressControl(this.getByRole("tab", label));
  }

  selectRadio(label) {
    return this.pressControl(this.getByRole("radio", label));
  }

  toggleCheckbox(label) {
    return this.pressControl(this.getByRole("checkbox", label));
  }

  fillField(label, text) {
    return this.getByRole("textbox", label).fill(text);
  }
}
