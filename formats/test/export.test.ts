import { formatAssetCover } from "@sheaf/core/assets";
import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import { strFromU8, strToU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { COVER_NAMES } from "../src/covers";
import { createMarkdownExport } from "../src/exporter";
import { readBytes } from "../src/importer";
import { ignoreProgress, importFiles, PNG } from "./import-fixtures";
import { block, mention } from "./notation";
import { generateBlocks, toVisibleForm } from "./random-document";

/** A page's id defaults to its index. */
async function exportPages(pages, assets = {}, isArchive = true) {
  const contents = new Map(
    pages.map((page, index) => [
      page.id ?? String(index),
      { page: DEFAULT_PAGE_PROPS, blocks: [], ...page },
    ]),
  );
  const source = {
    pages: [...contents].map(([id, page]) => ({ parentId: null, ...page, id, name: page.title })),
    readContent: async (id) => contents.get(id),
    readAsset: async ({ assetId }) => assets[assetId],
    findLinkedPages: async () => contents,
  };
  const options = { name: "Export", isArchive, checkpoint: ignoreProgress };
  const { name, chunks } = await createMarkdownExport(source, options);
  return { name, bytes: Buffer.concat(chunks) };
}

const exportZip = async (pages, assets?) => (await exportPages(pages, assets)).bytes;
const exportSinglePage = (page, assets?) => exportPages([page], assets, false);

const exportAndImport = async (pages, assets?) =>
  importFiles({ "Export.zip": await exportZip(pages, assets) });

test("any document survives export and import", async () => {
  const pages = Array.from({ length: 150 }, (_value, seed) => ({
    title: `Seed ${seed}`,
    blocks: generateBlocks(seed),
  }));
  // This one is written and read in slices.
  const longBlocks = pages.flatMap(({ blocks }) => [...blocks, block("paragraph", {}, "End")]);
  pages.push({ title: "Long", blocks: longBlocks });
  const { getBlocks, getPage } = await exportAndImport([
    ...pages,
    { id: "target", title: "A [b] #1 (c) & 100%" },
  ]);
  // A link to a block that is gone comes back as a link to its page.
  const replacements = { documentId: getPage("A [b] #1 (c) & 100%").id, blockId: null };
  for (const { title, blocks } of pages) {
    const expected = JSON.parse(JSON.stringify(blocks), (key, value) =>
      key in replacements ? replacements[key] : value,
    );
    expect(toVisibleForm(getBlocks(title)), title).toEqual(toVisibleForm(expected));
  }
});

const AWKWARD_TITLES = [
  "a/b",
  "a\\b",
  "Plan",
  "plan",
  "Plan 2",
  "../up",
  "CON",
  "_files",
  "x.zip",
  "<b>*x*</b>",
];

test("titles give safe, distinct file names", async () => {
  const zip = await exportZip([...AWKWARD_TITLES, ""].map((title) => ({ title })));
  expect(Object.keys(unzipSync(zip)).join("|").replaceAll(".md", "")).toBe(
    "a-b|a-b 2|Plan|plan 2|Plan 2 2|-up|CON-|_files-|x-zip|-b--x---b-|Untitled",
  );
});

test("the tree comes back in its order, with its exact titles", async () => {
  const pages = AWKWARD_TITLES.flatMap((title) => [
    { id: title, title },
    { parentId: title, title: "Child" },
  ]);
  expect((await exportAndImport(pages)).paths).toEqual(
    AWKWARD_TITLES.flatMap((title) => [title, `${title} > Child`]),
  );
});

test("a page's dates, appearance and cover image come back", async () => {
  const assetId = createId();
  const page = { icon: "🚋", style: "tide", cover: formatAssetCover(assetId) };
  const { pages, attachments } = await exportAndImport([{ title: "A", page, createdAt: 1e12 }], {
    [assetId]: PNG,
  });
  const cover = formatAssetCover([...attachments.keys()][0]);
  expect(pages).toMatchObject([{ createdAt: 1e12, content: { page: { ...page, cover } } }]);
});

test("a single page's cover image comes back", async () => {
  const assetId = createId();
  const page = { ...DEFAULT_PAGE_PROPS, cover: formatAssetCover(assetId) };
  const { name, bytes } = await exportSinglePage({ title: "A", page }, { [assetId]: PNG });
  const { pages, attachments } = await importFiles({ [name]: bytes });
  expect(pages[0].content.page.cover).toBe(formatAssetCover([...attachments.keys()][0]));
});

test("a single page's icon, style and bundled cover come back from one Markdown file", async () => {
  const page = { icon: "🚋", style: "tide", cover: COVER_NAMES[0] };
  const { bytes } = await exportSinglePage({ title: "A", page });
  expect((await importFiles({ "A.md": bytes })).pages).toMatchObject([{ content: { page } }]);
});

test("a single page with the default appearance has no front matter", async () => {
  const { bytes } = await exportSinglePage({ title: "A", createdAt: 1e12 });
  expect(bytes.toString()).toBe("# A\n");
});

test.each(["notes.md", "photos.zip"])(
  "the attachment %s comes back as an attachment",
  async (name) => {
    const assetId = createId();
    const blocks = [{ type: "file", props: { assetId, name }, runs: null }];
    const { pages, attachments } = await exportAndImport([{ title: "A", blocks }], {
      [assetId]: strToU8("data"),
    });
    expect(pages).toMatchObject([{ content: { blocks: [{ type: "file", props: { name } }] } }]);
    expect(strFromU8(await readBytes([...attachments.values()][0].file))).toBe("data");
  },
);

test("a whiteboard and a scheduled task come back editable", async () => {
  const sticky = {
    id: "note",
    kind: "sticky",
    color: "yellow",
    text: '"$&" <tram>',
    position: { x: 0, y: 0 },
    size: { width: 100, height: 100 },
  };
  const blocks = [
    { type: "whiteboard", props: {}, runs: null, elements: [sticky] },
    block("checklist", { dueDate: "2027-02-01", repeat: "month" }, "Pay"),
  ];
  expect((await exportAndImport([{ title: "A", blocks }])).getBlocks("A")).toMatchObject(blocks);
});

test("column widths come back", async () => {
  const columns = [{ width: 90 }, {}, { width: 320, align: "right" }];
  const table = { columns, rows: [{ cells: columns.map(() => [{ insert: "Cell" }]) }] };
  const blocks = [
    block("bullet", {}, "Item"),
    { type: "table", props: { indent: 1 }, runs: null, table },
  ];
  const { getBlocks } = await exportAndImport([{ title: "A", blocks }]);
  expect(getBlocks("A")[1].table.columns).toEqual(columns);
});

test("a link to a block of a later page comes back", async () => {
  const targetBlocks = ["first", "second"].map((id) => ({ ...block("paragraph", {}, id), id }));
  const { getBlocks, getPage } = await exportAndImport([
    { title: "A", blocks: [{ type: "paragraph", props: {}, runs: [mention("target", "second")] }] },
    { id: "target", title: "B", blocks: targetBlocks },
  ]);
  expect(getBlocks("A")[0].runs).toEqual([mention(getPage("B").id, getPage("B").blockIds[1])]);
});
