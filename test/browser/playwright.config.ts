import { mkdtempSync, rmSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";
import { defineConfig } from "@playwright/test";
import getPort from "get-port";
import { getTestLaunchOptions } from "../support/chromium";

function createDataDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "sheaf-browser-"));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

// Each Playwright worker loads this file again, and inherits these values.
const port = (process.env.BROWSER_TEST_PORT ??= String(await getPort()));
const dataDirectory = (process.env.BROWSER_TEST_DATA_DIR ??= createDataDirectory());
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../../test-results",
  fullyParallel: true,
  // The default, half the cores, would leave one of two cores idle.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: true,
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL,
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: getTestLaunchOptions(),
  },
  projects: [
    { name: "desktop", grepInvert: /@phone-only/, use: { viewport: { width: 1440, height: 900 } } },
    {
      name: "phone",
      grep: /@phone/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
  ],
  webServer: {
    command: "npm run preview",
    cwd: "../..",
    url: `${baseURL}/healthz`,
    env: { PORT: port, DATA_DIR: dataDirectory, DATABASE_URL: "" },
  },
});
