import { expect, test } from "./editor-host/fixtures";

const GOOGLE_DOCS_HTML = `<b style="font-weight:normal" id="docs-internal-guid-1"><ul>
<li aria-level="1"><p><span style="font-weight:400">Pack </span><span style="font-weight:700">light</span></p></li>
<ul><li aria-level="2"><p><span style="font-weight:400">Socks</span></p></li></ul></ul></b>`;

const createWordItem = (level, marker, text) =>
  `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]>` +
  `<span style='mso-list:Ignore'>${marker}<span>&nbsp;</span></span><![endif]>${text}<o:p></o:p></p>`;

const describeBlocks = (body) =>
  body
    .locator(".block")
    .evaluateAll((blocks) =>
      blocks.map(
        ({ dataset, textContent }) => `${dataset.type} ${dataset.indent ?? 0} ${textContent}`,
      ),
    );

test.beforeEach(async ({ host, body }) => {
  await host.openDocument([]);
  await body.click();
});

test("a Google Docs paste is not all bold and keeps nested lists", async ({ host, body }) => {
  await host.dispatchClipboardEvent("paste", { "text/html": GOOGLE_DOCS_HTML });
  expect(await describeBlocks(body)).toEqual(["bullet 0 Pack light", "bullet 1 Socks"]);
  await expect(body.getByRole("strong")).toHaveText(["light"]);
});

test("a Word paste that also carries a bitmap gives text, with real lists", async ({ body }) => {
  await body.evaluate(
    (element, html) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData("text/html", html);
      clipboardData.setData("text/plain", "1. Pack\r\na. Socks");
      clipboardData.items.add(new File(["bitmap"], "image.png", { type: "image/png" }));
      element.dispatchEvent(
        new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true }),
      );
    },
    createWordItem(1, "1.", "Pack") + createWordItem(2, "a.", "Socks"),
  );
  expect(await describeBlocks(body)).toEqual(["numbered 0 Pack", "numbered 1 Socks"]);
});

test("scripts and event handlers in pasted HTML do nothing", async ({ host, page, body }) => {
  const code = "window.hasRun = true";
  await host.dispatchClipboardEvent("paste", {
    "text/html": `<script>${code}</script><svg onload="${code}"></svg><p onclick="${code}"><a href="javascript:${code}">Hello</a></p>`,
  });
  await body.getByText("Hello").click();
  await expect(body).toHaveText("Hello");
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
});
