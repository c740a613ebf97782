import { getBody, getTitle, waitUntilCached, waitUntilSynced } from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseRowAction, goTo } from "./support/shell";

const getField = (page) => page.getByRole("textbox", { name: "Search documents" });
const getResults = (page) => page.getByRole("group", { name: "Results" }).getByRole("link");

test("offline, search lands on a block deep in a page that was never opened @phone", async ({
  page,
  device,
  account,
}) => {
  const blocks = Array.from({ length: 1500 }, (_, index) => `Paragraph ${index}`);
  blocks[1200] = "Breakfast at Café Nicola";
  await account.createDocument("Lisbon", {
    blocks,
    parentId: await account.createDocument("Trips"),
  });
  await page.goto("/");
  await waitUntilSynced(page);
  await waitUntilCached(page);
  await device.setOffline(true);
  await goTo(page, "Search");

  await getField(page).fill("cafe");
  await expect(getResults(page)).toHaveText([/Lisbon.*Trips.*Breakfast at Café Nicola/]);
  await getResults(page).click();

  await expect(getBody(page).getByText("Breakfast at Café Nicola")).toBeInViewport();
});

test("punctuation in a query is searched as text", async ({ page, account }) => {
  await account.createDocument("Tests", { blocks: ["It's an a-b test"] });
  await page.goto("/search");

  for (const [matchingQuery, emptyQuery] of [
    ["it's", '"'],
    ["a-b", "*"],
  ]) {
    await getField(page).fill(matchingQuery);
    await expect(getResults(page)).toHaveCount(1);
    await getField(page).fill(emptyQuery);
    await expect(page.getByRole("heading", { name: "No matches" })).toBeVisible();
  }
});

test("search leaves out trashed pages", async ({ page, account }) => {
  await account.createDocument("Old plan");
  await account.createDocument("New plan");
  await page.goto("/");
  await chooseRowAction(page, "Old plan", "Delete");
  await goTo(page, "Search");

  await getField(page).fill("plan");

  await expect(getResults(page)).toHaveText(["New plan"]);
});

test("Enter in the command palette opens the page that was just typed", async ({
  page,
  account,
}) => {
  await account.createDocument("Lisbon");
  await account.createDocument("Recipes");
  await page.goto("/search");
  await waitUntilSynced(page);

  await page.keyboard.press("ControlOrMeta+k");
  await page.getByRole("combobox").fill("lisb");
  await page.keyboard.press("Enter");

  await expect(getTitle(page)).toHaveText("Lisbon");
});
