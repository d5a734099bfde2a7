import { join } from "node:path";
import { defineConfig } from "@playwright/test";
import { findChromium } from "./tooling/chromium.mjs";

const port = process.env.E2E_PORT ?? "3900";
const origin = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    serviceWorkers: "block",
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "npm run --silent serve",
    url: `${origin}/api/health`,
    // Playwright empties test-results before each run, so every run starts on a new database.
    env: { PORT: port, HOST: "127.0.0.1", BILLING: "local", DATA_DIR: join("test-results", "data") },
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
  },
});
