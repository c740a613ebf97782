import { createPage, readOutline } from "@sheaf/test/support/pages";
import { screen, waitFor, within } from "@testing-library/react-native";
import { createPhone, fillField, launchApp, listNames, pressControl } from "./support/launch-app";

async function launchWithPages() {
  const { client } = await createPhone();
  const parentId = await createPage(client, "Trips");
  await createPage(client, "Lisbon", { parentId, blocks: ["Breakfast at Café Nicola"] });
  await createPage(client, "Recipes");
  await launchApp();
  return client;
}

async function chooseRowAction(title, action) {
  await pressControl("button", `Actions for ${title}`);
  await pressControl("menuitem", action);
}

const expectRows = (expected) => waitFor(() => expect(listNames("treeitem")).toEqual(expected));

test("a new document opens, and is listed as Untitled", async () => {
  await createPhone();
  await launchApp();
  await screen.findByText("Start with a blank page");

  await pressControl("button", "New document");
  await pressControl("button", "Back");

  await expectRows(["Untitled"]);
});

test("a new sub-page is revealed beneath its parent", async () => {
  await launchWithPages();

  await chooseRowAction("Trips", "Add sub-page");
  await pressControl("button", "Back");

  await expectRows(["Trips", "Lisbon", "Untitled", "Recipes"]);
});

test("Undo brings a deleted page back", async () => {
  await launchWithPages();
  await chooseRowAction("Trips", "Delete");
  await expectRows(["Recipes"]);

  await pressControl("button", "Undo");

  await expectRows(["Trips", "Recipes"]);
});

test("a duplicate includes the sub-pages", async () => {
  const client = await launchWithPages();

  await chooseRowAction("Trips", "Duplicate");

  await screen.findByText("Duplicated “Trips”");
  expect((await readOutline(client)).filter((line) => line === "  Lisbon")).toHaveLength(2);
});

test("a title that is too long is refused, and stays in the field", async () => {
  await launchWithPages();
  await chooseRowAction("Trips", "Rename…");

  await fillField("Page name", "a".repeat(301));
  await pressControl("button", "Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/at most 300 characters/);
  expect(screen.getByLabelText("Page name")).toHaveDisplayValue("a".repeat(301));
});

test("a favourite is listed on Home", async () => {
  await launchWithPages();

  await chooseRowAction("Recipes", "Add to favourites");

  expect(within(await screen.findByLabelText("Favourites")).getByText("Recipes")).toBeVisible();
});

test("Move to refuses the page's own sub-page with a message", async () => {
  const client = await launchWithPages();
  await chooseRowAction("Trips", "Move to…");

  await fillField("Find a page", "lisbon");
  await pressControl("link", /Breakfast/);

  expect(await screen.findByRole("alert")).toHaveTextContent(/one of its sub-pages/);
  expect(await readOutline(client)).toEqual(["Trips", "  Lisbon", "Recipes"]);
});

test("a search result opens its page", async () => {
  await launchWithPages();
  await pressControl("link", "Search");

  await fillField("Search documents", "cafe");
  await pressControl("link", /Café Nicola/);

  expect(await screen.findByRole("tab", { name: "Lisbon" })).toBeSelected();
});

test("only the rows near the viewport are mounted", async () => {
  const { client } = await createPhone();
  for (let index = 0; index < 120; index++) await createPage(client, `Page ${index}`);

  await launchApp();

  expect((await screen.findAllByRole("treeitem")).length).toBeLessThan(60);
});
