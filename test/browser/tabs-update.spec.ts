import { Account } from "./support/account";
import { getTitle, waitUntilCached } from "./support/app";
import { startDeployment } from "./support/deployment";
import { expect, test } from "./support/fixtures";
import { getTabs, openFromHome } from "./support/shell";

const TITLES = ["Trips", "Recipes", "Reading"];

// The new space is visible proof that the migration ran.
const MIGRATION = [
  "alter table open_tabs add column is_pinned integer not null default 0",
  "insert into spaces (id, name) values ('migrated', 'Migrated')",
];

let deployment;
test.beforeAll(async () => {
  deployment = await startDeployment();
});
test.afterAll(() => deployment.close());

test("acceptance 12: tabs survive an update that migrates the database", async ({ openDevice }) => {
  const account = await Account.create(deployment.url, "Maya");
  for (const title of TITLES) await account.createDocument(title);
  const { page } = await openDevice(account);
  await page.goto("/");
  await openFromHome(page, TITLES);
  await page.getByRole("tab", { name: "Recipes" }).click();
  await waitUntilCached(page);

  const buildNumber = Number(
    await page.locator('meta[name="build-number"]').getAttribute("content"),
  );
  // Appends to the worker's bundled list of migrations.
  await deployment.editFile(`workers/client-${buildNumber}.js`, (source) =>
    source.replace(/(\[\[.CREATE TABLE.*?["'`]\])\]/s, `$1,${JSON.stringify(MIGRATION)}]`),
  );
  await deployment.replaceBuild(buildNumber, buildNumber + 1);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: "Reload" }).click(),
  ]);

  await expect(getTabs(page)).toHaveText(TITLES);
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Recipes");
  await expect(getTitle(page)).toHaveText("Recipes");
  await page.getByRole("button", { name: "Space:" }).click();
  await expect(page.getByRole("menuitem", { name: "Switch to Migrated" })).toBeVisible();
});
