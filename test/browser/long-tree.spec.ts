import { getTreeItem, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";
import { getPoint } from "./support/shell";

// More than the tree's first query loads.
const PAGE_COUNT = 200;

const getRows = (page) => page.getByRole("tree", { name: "All documents" }).getByRole("treeitem");

test("a drag that rests at the edge scrolls to the end of a long, windowed tree", async ({
  page,
  account,
}) => {
  const titles = Array.from({ length: PAGE_COUNT }, (_, index) => `Note ${index}.`);
  for (const title of titles) await account.createDocument(title);
  await page.goto("/");
  await expect(getTreeItem(page, titles[0])).toBeVisible();
  await waitUntilSynced(page);
  const start = await getPoint(getTreeItem(page, titles[0]));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, page.viewportSize().height + 400, { steps: 4 });
  await expect(getTreeItem(page, titles.at(-1))).toBeInViewport();
  await page.mouse.up();

  await expect(getRows(page).last()).toHaveAccessibleName(titles[0]);
  expect(await getRows(page).count()).toBeLessThan(60);
});

test("the sidebar scrolls to the open page", async ({ page, account }) => {
  const titles = Array.from({ length: 30 }, (_, index) => `Note ${index}.`);
  for (const title of titles) await account.createDocument(title);
  await page.goto("/");
  await waitUntilSynced(page);

  await getTreeItem(page, titles.at(-1)).click();

  const sidebarTree = page.getByRole("tree", { name: "Pages" });
  await expect(sidebarTree.getByRole("treeitem", { name: titles.at(-1) })).toBeInViewport();
});
