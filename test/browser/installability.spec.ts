import { getLaunchOptions } from "../support/chromium";
import { waitUntilCached } from "./support/app";
import { expect, test } from "./support/fixtures";

// The headless shell does not implement the installability check, so this needs the full browser.
test.use({ launchOptions: getLaunchOptions() });

test("Chromium finds the app installable", async ({ page, context }) => {
  await page.goto("/");
  await waitUntilCached(page);
  const devtools = await context.newCDPSession(page);

  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");

  // Playwright's contexts are incognito, which is the only obstacle allowed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
  const manifest = await devtools.send("Page.getAppManifest");
  expect(manifest.errors).toEqual([]);
  expect(JSON.parse(manifest.data)).toMatchObject({ name: "Sheaf", display: "standalone" });
});
