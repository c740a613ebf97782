import { DEFAULT_PAGE_PROPS } from "@sheaf/core/blocks";
import { encodeBase64 } from "@sheaf/core/encoding";
import { encodeContent } from "@sheaf/core/model";
import { describe, expect, test } from "vitest";
import { createTitleWriter } from "./support/content";
import { DIALECTS } from "./support/databases";
import { startWithPage } from "./support/server";

const INACTIVE = "Link no longer active";

describe.each(DIALECTS)("public links on %s", (dialect) => {
  async function startPublished() {
    const { server, ada, pageId } = await startWithPage(dialect);
    const token = await ada.publish(pageId);
    const readPage = async (path = "") => (await server.request("GET", `/p/${token}${path}`)).body;
    const writePage = (id, title, blocks = []) =>
      ada.writeContent(
        id,
        encodeBase64(encodeContent({ title, page: DEFAULT_PAGE_PROPS, blocks })),
      );
    async function addPage(title, parentId) {
      const id = await ada.createPage({ parentId });
      await writePage(id, title);
      return id;
    }
    return { server, ada, pageId, token, readPage, writePage, addPage };
  }

  test("the page shows the current content", async () => {
    const { ada, pageId, readPage } = await startPublished();
    const writeTitle = createTitleWriter();
    await ada.writeContent(pageId, writeTitle("Porto"));
    await readPage();
    await ada.writeContent(pageId, writeTitle("Lisbon"));
    expect(await readPage()).toContain('<meta property="og:title" content="Lisbon">');
  });

  test("the page is not indexed or cached, and may load no script", async () => {
    const { server, token } = await startPublished();
    const { headers } = await server.request("GET", `/p/${token}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      "x-robots-tag": "noindex",
      "cache-control": "no-store",
      "content-security-policy": expect.stringMatching(/^default-src 'none'(?!.*(script|unsafe))/),
    });
  });

  test("turning the link on again gives a new token, and the old one stays off", async () => {
    const { ada, pageId, token, readPage } = await startPublished();
    await ada.requestOk("DELETE", `/documents/${pageId}/public-link`);
    expect(await ada.publish(pageId)).not.toBe(token);
    expect(await readPage()).toContain(INACTIVE);
  });

  test("a page in Trash is not served", async () => {
    const { ada, pageId, readPage } = await startPublished();
    await ada.updatePage(pageId, { isTrashed: true });
    expect(await readPage()).toContain(INACTIVE);
  });

  test("the page reveals no comment, address or title of a page that isn't public", async () => {
    const { ada, pageId, readPage, writePage, addPage } = await startPublished();
    const documentId = await addPage("Secret child", pageId);
    await writePage(pageId, "Trips", [{ type: "page_link", props: { documentId }, runs: null }]);
    await ada.addComment(pageId, { body: "Secret comment" });
    expect(await readPage()).not.toMatch(/Secret|@example\.com/);
  });

  test("included sub-pages are linked and served", async () => {
    const { ada, pageId, token, readPage, addPage } = await startPublished();
    const childId = await addPage("Lisbon", pageId);
    await ada.publish(pageId, true);
    expect(await readPage()).toMatch(new RegExp(`href="/p/${token}/${childId}".*Lisbon`));
    expect(await readPage(`/${childId}`)).toContain("<title>Lisbon</title>");
  });

  test("a sub-page that is moved out is no longer served or named", async () => {
    const { ada, pageId, readPage, writePage, addPage } = await startPublished();
    const documentId = await addPage("Lisbon", pageId);
    await writePage(pageId, "Trips", [{ type: "page_link", props: { documentId }, runs: null }]);
    await ada.publish(pageId, true);
    await readPage();
    await ada.updatePage(documentId, { parentId: null });
    expect((await readPage()) + (await readPage(`/${documentId}`))).not.toContain("Lisbon");
  });

  test("markup in a title, text or link stays text", async () => {
    const { pageId, readPage, writePage } = await startPublished();
    const markup = '"><script>alert(1)</script>';
    const runs = ["javascript:alert(1)", `https://example.com/${markup}`].map((href) => ({
      insert: markup,
      attributes: { link: { href } },
    }));
    await writePage(pageId, markup, [{ type: "paragraph", props: {}, runs }]);
    const html = await readPage();
    expect(html).toContain("&lt;script&gt;");
    expect(html).not.toMatch(/<script|javascript:/);
  });

  test("a malformed token is an inactive link", async () => {
    const { readPage } = await startPublished();
    expect(await readPage("%00")).toContain(INACTIVE);
  });

  test("the token is never logged", async () => {
    const { server, token, readPage } = await startPublished();
    await readPage();
    expect(JSON.stringify(server.logEntries)).not.toContain(token);
  });
});
