import { Account } from "./support/account";
import {
  appendToLine,
  getBody,
  openDocument,
  waitUntilCached,
  waitUntilSynced,
} from "./support/app";
import { startDeployment } from "./support/deployment";
import { expect, test } from "./support/fixtures";

test("the app starts offline at the address of a document that it never opened", async ({
  page,
  device,
  account,
}) => {
  const id = await account.createDocument("Trips", { blocks: ["Pack"] });
  await page.goto("/");
  await waitUntilSynced(page);
  await waitUntilCached(page);
  await device.setOffline(true);

  await page.goto(`/doc/${id}`);

  await expect(getBody(page)).toHaveText("Pack");
});

function getBuildTag(page) {
  return page.locator('meta[name="build-number"]');
}

async function deployNextBuild(page, deployment) {
  await waitUntilCached(page);
  const buildNumber = Number(await getBuildTag(page).getAttribute("content"));
  await deployment.replaceBuild(buildNumber, buildNumber + 1);
  // The app looks for an update when it returns to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  return String(buildNumber + 1);
}

test.describe("after a deployment", () => {
  let deployment;
  test.beforeAll(async () => {
    deployment = await startDeployment();
  });
  test.afterAll(() => deployment.close());

  test("reloading for an update brings older tabs along, with their edits", async ({
    openDevice,
  }) => {
    const account = await Account.create(deployment.url, "Maya");
    const device = await openDevice(account);
    const { page } = device;
    const id = await account.createDocument("Trips", { blocks: ["Pack"] });
    await openDocument(page, id);
    const secondTab = await device.openTab(`/doc/${id}`);
    const newBuildNumber = await deployNextBuild(secondTab, deployment);
    await appendToLine(page, "Pack", " light");

    await secondTab.getByRole("button", { name: "Reload" }).click();

    for (const tab of [secondTab, page]) {
      await expect(getBuildTag(tab)).toHaveAttribute("content", newBuildNumber);
      await expect(getBody(tab)).toHaveText("Pack light");
    }
  });
});
