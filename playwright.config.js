const { defineConfig } = require("@playwright/test");
const which = require("which");

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser"];
const port = process.env.E2E_PORT ?? "8090";
const baseURL = `http://127.0.0.1:${port}`;

function findChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH. Install Chromium, or set CHROMIUM_PATH.`);
  return executablePath;
}

module.exports = defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "100%",
  reporter: "list",
  // The timeouts only end a test that hangs, so they leave room for a loaded machine.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Europe/Vilnius",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.js" },
    { name: "screenshots", testMatch: "screenshots.js", use: { deviceScaleFactor: 2 } },
    { name: "bench", testDir: "bench/screens", testMatch: "index.js", timeout: 600_000, use: { contextOptions: { hasTouch: true } } },
  ],
  webServer: { command: `node test/e2e/support/server.js ${port}`, url: baseURL },
});
