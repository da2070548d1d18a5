import { test as base, expect } from "@playwright/test";
import { createI18n } from "../../../src/locales/createI18n";
import { AppPage } from "./AppPage";

const START_TIME = "2027-01-28T09:41:00+02:00";
const DELIBERATE_ERROR_TEXT = "The crash scenario";

export const test = base.extend({
  language: ["en", { option: true }],
  fontScale: [1, { option: true }],

  /** A page whose clock runs from START_TIME. It fails the test on a console error, a page error or a request to another origin. */
  async page({ page, context, baseURL }, runTest) {
    const errors = [];
    page.on("console", (message) => {
      if (message.type() === "error" && !message.text().includes(DELIBERATE_ERROR_TEXT)) errors.push(`console error: ${message.text()}`);
    });
    page.on("pageerror", (error) => errors.push(`page error: ${error.message}`));
    page.on("websocket", (webSocket) => errors.push(`WebSocket: ${webSocket.url()}`));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.clock.install({ time: START_TIME });

    await runTest(page);

    expect(errors).toEqual([]);
  },

  t: ({ language }, runTest) => runTest(createI18n(language).t),
  app: ({ page, language, fontScale }, runTest) => runTest(new AppPage(page, { locale: language, fontScale })),
});

export { expect };
