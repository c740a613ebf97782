import { afterEach, beforeEach, expect, test } from "vitest";
import { createOfflineClient } from "../support/offline-client";
import { createPage } from "../support/pages";

let client;
beforeEach(async () => ({ client } = await createOfflineClient({ plan: "pro" })));
afterEach(() => client.close());

const formatParts = (parts) =>
  parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");
const findTitles = async (query) =>
  (await client.search.find({ query })).map(({ document }) => document.title);
const findSnippets = async (query) =>
  (await client.search.find({ query })).map(({ snippet }) => formatParts(snippet));

test.each([
  ["cafe", "Meet at the Café", "Meet at the [Café]"],
  ["CAFÉ", "Meet at the cafe\u0301", "Meet at the [café]"],
  ["lis", "To Lisbon", "To [Lis]bon"],
  ["lodz", "Łódź in May", "[Łódź] in May"],
  ["strasse", "Die Straße", "Die [Straße]"],
  ["οδος", "Η ΟΔΌΣ", "Η [ΟΔΌΣ]"],
  ["京", "明日東京に行きます", "明日東[京]に行きます"],
  ["北京", "我们明天去北京玩", "我们明天去[北京]玩"],
  ["서울", "내일서울에 갑니다", "내일[서울]에 갑니다"],
  ["it's", "Now it’s time", "Now [it’s] time"],
  ["buy-tickets", "Must buy tickets", "Must [buy tickets]"],
  ['"slow days"', "Four slow days", "Four [slow days]"],
  ["“slow days”", "Four slow days", "Four [slow days]"],
])("%s finds %s", async (query, text, expected) => {
  await createPage(client, "Note", { blocks: [text] });
  expect(await findSnippets(query)).toEqual([expected]);
});

test.each(['"', "*", "a-b", "NEAR(", "x OR", "^", "title:", "\0", "\ud800", " ", "%"])(
  "the query %j finds nothing and does not throw",
  async (query) => {
    await createPage(client, "Note", { blocks: ["Some words"] });
    expect(await findTitles(query)).toEqual([]);
  },
);

test("a quoted phrase needs its words in order", async () => {
  await createPage(client, "Note", { blocks: ["days that are slow"] });
  expect(await findTitles('"slow days"')).toEqual([]);
});

test("a title match ranks before a text match", async () => {
  await createPage(client, "Lisbon in April");
  await createPage(client, "Food", { blocks: ["Lisbon Lisbon Lisbon"] });
  expect(await findTitles("lisbon")).toEqual(["Lisbon in April", "Food"]);
});

test("words may be spread over the title and several blocks", async () => {
  await createPage(client, "Lisbon", { blocks: ["Take the tram", "Eat sardines"] });
  await createPage(client, "Porto", { blocks: ["Take the tram"] });
  expect(await findTitles("lisbon tram sardines")).toEqual(["Lisbon"]);
});

test("a result names its matching block", async () => {
  const id = await createPage(client, "Note", { blocks: ["one", "two", "three"] });
  const [result] = await client.search.find({ query: "two" });
  expect(result.blockId).toBe((await client.content.read(id)).blocks[1].id);
});

test("table cells are searched", async () => {
  const table = { columns: [{}], rows: [{ cells: [[{ insert: "Belém" }]] }] };
  await createPage(client, "Plan", { blocks: [{ type: "table", props: {}, runs: null, table }] });
  expect(await findTitles("belem")).toEqual(["Plan"]);
});

test("a snippet of a long block starts shortly before the match", async () => {
  await createPage(client, "Note", { blocks: [`${"filler ".repeat(200)}needle`] });
  expect(await findSnippets("needle")).toEqual(["…filler filler filler [needle]"]);
});

test("a page with thousands of matches does not hide the others", async () => {
  await createPage(client, "Short", { blocks: ["needle"] });
  await createPage(client, "Long", { blocks: Array(1500).fill("needle") });
  expect(await findTitles("needle")).toEqual(["Long", "Short"]);
});

test("a sub-page of a trashed page is not found", async () => {
  const parentId = await createPage(client, "Trips");
  await createPage(client, "Lisbon", { parentId, blocks: ["Lisbon"] });
  await client.documents.trash(parentId);
  expect(await findTitles("lisbon")).toEqual([]);
});

test("a renamed page is not found by its old title", async () => {
  await client.documents.rename({ id: await createPage(client, "Lisbon"), title: "Porto" });
  expect(await findTitles("lisbon")).toEqual([]);
});
