import { createHash } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createZip, importFiles, PNG, PNG_BASE64 } from "./import-fixtures";
import { block, hardBreak, marked, mention, pageLink, paragraph, table } from "./notation";

describe("Markdown", () => {
  test("a directory becomes the parent page, or joins the note of its name", async () => {
    const { paths } = await importFiles({ "Trips.md": "All", "Trips/2027/Lisbon.md": "Tram" });
    expect(paths).toEqual(["Trips", "Trips > 2027", "Trips > 2027 > Lisbon"]);
  });

  test("a relative link keeps text that differs from the page's title", async () => {
    const { getBlocks, getPage } = await importFiles({
      "a/One.md": "See [this](../Two.md#top)",
      "Two.md": "",
    });
    expect(getBlocks("One")).toEqual([paragraph("See this (", mention(getPage("Two").id), ")")]);
  });

  test("front matter gives the title and dates, and a table of the rest", async () => {
    const text = "---\ntitle: Lisbon\ncreated: 2020-05-01T08:00:00Z\ntags: [trip, 007]\n---\nTram";
    const page = (await importFiles({ "note.md": text })).getPage("Lisbon");
    expect(page.createdAt).toBe(Date.parse("2020-05-01T08:00:00Z"));
    expect(page.content.blocks).toEqual([
      table({ hasHeader: false }, [["tags", "trip, 007"]]),
      paragraph("Tram"),
    ]);
  });

  test("invalid front matter stays as code", async () => {
    const { getBlocks } = await importFiles({ "Note.md": "---\na: [b\n---\n" });
    expect(getBlocks("Note")).toEqual([block("code_block", { language: "yaml" }, "a: [b")]);
  });

  test("images, embedded images and attachments become blocks", async () => {
    const text = `![](a%20b.png)\n\n![](data:image/png;base64,${PNG_BASE64})\n\n[Plan.pdf](x.pdf)`;
    const { getBlocks } = await importFiles({ "Note.md": text, "a b.png": PNG, "x.pdf": "%PDF" });
    const image = { type: "image", props: { pixelWidth: 1 } };
    expect(getBlocks("Note")).toMatchObject([
      image,
      image,
      { type: "file", props: { name: "Plan.pdf" } },
    ]);
  });

  test("the report names unused files, broken links and remote images", async () => {
    const text = "[[Nowhere]] ![](gone.png) ![](https://example.com/a.png)";
    const { issues } = await importFiles({ "Note.md": text, "song.mp3": "ID3" });
    expect(issues.map(({ path, message }) => `${path}: ${message}`)).toEqual([
      "Note.md: Image “https://example.com/a.png” is on the web, and stays a link",
      "song.mp3: It isn’t a note, and no note shows it",
      "Note.md: Link “Nowhere” leads to nothing in this import",
      "Note.md: Image “gone.png” leads to nothing in this import",
    ]);
  });

  test.each([
    ["2027-01-07", "2027-01-07"],
    ["2027.01.07", "2027-01-07"],
    ["@January 7, 2027", "2027-01-07"],
    ["7 Jan 2027", "2027-01-07"],
    ["01-07-2027", null],
    ["2027-02-30", null],
  ])("the name %s gives the date %s", async (name, date) => {
    expect((await importFiles({ [`${name}.md`]: "" })).pages[0].date).toBe(date);
  });
});

test("a text file has no markup", async () => {
  const { getBlocks } = await importFiles({ "List.txt": "# one\n\n*two*" });
  expect(getBlocks("List")).toEqual([paragraph("# one"), paragraph("*two*")]);
});

test("a note past the block limit continues in a sub-page", async () => {
  const { paths, getTexts } = await importFiles({ "Log.txt": `${"a\n".repeat(50_000)}last` });
  expect(paths).toEqual(["Log", "Log > Part 2"]);
  expect(getTexts("Part 2")).toEqual(["last"]);
});

test("an HTML file takes its title from its head", async () => {
  const html = "<title>R&amp;D</title><body><h1>R&amp;D</h1><p>Text";
  expect((await importFiles({ "page.html": html })).getTexts("R&D")).toEqual(["Text"]);
});

test("Obsidian: wiki links, aliases, embeds and line breaks", async () => {
  const { getBlocks, getPage } = await importFiles({
    ".obsidian/app.json": "{}",
    "One.md": "# Heading\n[[Lisboa|Lisbon]]\nnext\n\n![[tram.png|200]]",
    "Places/Lisbon.md": "---\naliases: [Lisboa]\n---\n",
    "Files/tram.png": PNG,
  });
  expect(getBlocks("One")).toMatchObject([
    block("heading", {}, "Heading"),
    paragraph(mention(getPage("Lisbon").id), hardBreak, "next"),
    { type: "image", props: { width: 200 } },
  ]);
});

test("Obsidian: an image that only a property names is kept", async () => {
  const { getBlocks } = await importFiles({
    "Book.md": '---\ncover: "[[a.png]]"\n---\n',
    "a.png": PNG,
  });
  expect(getBlocks("Book").map(({ type }) => type)).toEqual(["table", "image"]);
});

describe("Obsidian: a property's wiki link", () => {
  async function importProperty(value) {
    const { getBlocks, getPage } = await importFiles({
      "Trip.md": `---\nplace: "${value}"\n---\n`,
      "Lisbon.md": "Tram",
      "a.png": PNG,
    });
    const blocks = getBlocks("Trip");
    return { blocks, runs: blocks[0].table.rows[0].cells[1], pageId: getPage("Lisbon").id };
  }

  test.each(["[[Lisbon]]", "![[Lisbon]]", "[[Lisbon|lisbon]]"])("%s is a mention", async (link) => {
    const { runs, pageId } = await importProperty(link);
    expect(runs).toEqual([mention(pageId)]);
  });

  test("keeps a label that differs from the page's title", async () => {
    const { runs, pageId } = await importProperty("In [[Lisbon|town]]");
    expect(runs).toEqual([{ insert: "In town (" }, mention(pageId), { insert: ")" }]);
  });

  test.each([
    ["[[Porto]]", "Porto"],
    ["[[Porto|the north]]", "the north (Porto)"],
    ["[[a.png]]", "a.png"],
  ])("%s, which names no page, is the text %s", async (link, expected) => {
    expect((await importProperty(link)).runs).toEqual([{ insert: expected }]);
  });

  test("keeps an image that has a width", async () => {
    const { blocks } = await importProperty("![[a.png|200]]");
    expect(blocks[1]).toMatchObject({ type: "image", props: { width: 200 } });
  });
});

test("Craft: four spaces indent in every note, and craftdocs links resolve by title", async () => {
  const { getBlocks, getPage } = await importFiles({
    "Alpha.md": "Top\n\n    **Under**\n\n        - Deeper",
    "Beta.md": "[Alpha](craftdocs://open?blockId=1&spaceId=2)",
  });
  expect(getBlocks("Alpha")).toEqual([
    paragraph("Top"),
    block("paragraph", { indent: 1 }, marked("Under", { bold: true })),
    block("bullet", { indent: 2 }, "Deeper"),
  ]);
  expect(getBlocks("Beta")).toEqual([pageLink({ documentId: getPage("Alpha").id })]);
});

describe("Bear", () => {
  const createBundle = (name, text, metadata) => ({
    [`${name}.textbundle/text.md`]: text,
    [`${name}.textbundle/info.json`]: JSON.stringify({ "net.shinyfrog.bear": metadata }),
  });

  test("a note keeps its date, underlines and assets", async () => {
    const bundle = createBundle("a", "# Plan\n~so~\n\n![](assets/a.png)", {
      creationDate: "2020-05-01T08:00:00Z",
    });
    const zip = createZip({ ...bundle, "a.textbundle/assets/a.png": PNG });
    expect((await importFiles({ "Notes.bear2bk": zip })).getPage("Plan")).toMatchObject({
      parentId: null,
      createdAt: Date.parse("2020-05-01T08:00:00Z"),
      content: { blocks: [paragraph(marked("so", { underline: true })), { type: "image" }] },
    });
  });

  test.each(["encrypted", "trashed"])("a note that is %s is named as skipped", async (flag) => {
    const { pages, issues } = await importFiles(createBundle("a", "", { [flag]: 1 }));
    expect(pages).toEqual([]);
    expect(issues).toMatchObject([{ kind: "skipped", path: "a.textbundle/text.md" }]);
  });
});

describe("Notion", () => {
  const createName = (title, number) => `${title} ${String(number).padStart(32, "a")}`;
  const database = createName("Books", 0);

  test("a database becomes tables whose rows link to their pages", async () => {
    const titles = Array.from({ length: 60 }, (_value, index) => `Book ${index + 1}`);
    const { getBlocks, getPage, pages } = await importFiles({
      [`${database}.csv`]: "Name\nBook 1",
      [`${database}_all.csv`]: ["Name,Read", ...titles.map((title) => `${title},Yes`)].join("\n"),
      ...Object.fromEntries(
        titles.map((title, index) => [`Books/${createName(title, index + 1)}.md`, `# ${title}`]),
      ),
    });
    const tables = getBlocks("Books").map(({ table }) => table.rows);
    expect(pages).toHaveLength(61);
    expect(tables.map((rows) => rows.length)).toEqual([50, 12]);
    expect(tables[1][0]).toEqual(tables[0][0]);
    expect(tables[1].at(-1).cells[0]).toEqual([mention(getPage("Book 60").id)]);
  });

  test("a database that a spreadsheet saved with semicolons keeps its columns", async () => {
    const { getTexts } = await importFiles({ [`${database}.csv`]: "Name;Price\nEmma;1,5" });
    expect(getTexts("Books")).toEqual(["Name\tPrice\nEmma\t1,5"]);
  });

  test.each(["<aside>", "<aside>  "])("%j starts a callout", async (tag) => {
    const { getBlocks } = await importFiles({
      [`${database}.md`]: `# Books\n\n${tag}\n🎉 **Read**\n\n</aside>`,
    });
    expect(getBlocks("Books")).toEqual([
      block("callout", { icon: "🎉" }, marked("Read", { bold: true })),
    ]);
  });

  test("the inner parts of an export form one tree", async () => {
    const zip = createZip({
      "Export-Part-1.zip": createZip({ [`${database}.md`]: "# Books" }),
      "Export-Part-2.zip": createZip({ [`${database}/${createName("Emma", 1)}.md`]: "# Emma" }),
    });
    expect((await importFiles({ "Notion.zip": zip })).paths).toEqual(["Books", "Books > Emma"]);
  });
});

describe("Evernote", () => {
  const resource = `<resource><data>${PNG_BASE64}</data><mime>image/png</mime></resource>`;
  const importNote = (enml, fields = "") =>
    importFiles({
      "Work.enex": `<en-export><note><title>Other</title></note><note><title>Plan</title>
        <content><![CDATA[<en-note>${enml}</en-note>]]></content>${fields}</note></en-export>`,
    });

  test("a notebook holds its notes, with their dates", async () => {
    const { paths, getPage } = await importNote("", "<created>20200501T080000Z</created>");
    expect(paths).toEqual(["Work", "Work > Other", "Work > Plan"]);
    expect(getPage("Plan").createdAt).toBe(Date.parse("2020-05-01T08:00:00Z"));
  });

  test.each([
    ['<div><en-todo checked="true"/>Pay</div>', ""],
    ['<ul style="--en-todo:true;"><li style="--en-checked:true;">Pay</li></ul>', ""],
    [
      '<div style="--en-task-group:true; --en-id:g1;">Not supported</div>',
      "<task><title>Pay</title><taskStatus>completed</taskStatus><taskGroupNoteLevelID>g1</taskGroupNoteLevelID></task>",
    ],
  ])("%s is a checklist item", async (enml, fields) => {
    const { getBlocks } = await importNote(enml, fields);
    expect(getBlocks("Plan")).toEqual([block("checklist", { checked: true }, "Pay")]);
  });

  test("an image is found by its hash", async () => {
    const hash = createHash("md5").update(PNG).digest("hex");
    const { getBlocks } = await importNote(
      `<en-media type="image/png" hash="${hash}"/>Below`,
      resource,
    );
    expect(getBlocks("Plan").map(({ type }) => type)).toEqual(["image", "paragraph"]);
  });

  test("a resource that the text doesn't show follows it", async () => {
    const { getBlocks } = await importNote("Above", resource);
    expect(getBlocks("Plan").map(({ type }) => type)).toEqual(["paragraph", "image"]);
  });

  test("a note link resolves by title", async () => {
    const { getBlocks, getPage } = await importNote(
      '<a href="evernote:///view/1/s1/a/a/">Other</a>',
    );
    expect(getBlocks("Plan")).toEqual([paragraph(mention(getPage("Other").id))]);
  });
});
