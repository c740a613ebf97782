import { describe, expect, test } from "vitest";
import { parseHtml } from "../src/html";
import { block, hardBreak, marked, paragraph, table } from "./notation";

function testReading(cases, wrapHtml = (html) => html) {
  test.each(cases)("%s", (_name, html, expected) => {
    expect(parseHtml(wrapHtml(html))).toEqual(expected);
  });
}

describe("a web page", () => {
  testReading([
    [
      "collapses whitespace",
      "<p>\n a  <b> b </b>\n</p>",
      [paragraph("a ", marked("b", { bold: true }))],
    ],
    ["keeps an empty line", "<div>a</div><div><br></div>", [paragraph("a"), paragraph()]],
    [
      "drops scripts, styles and handlers",
      '<style>p{}</style><script>f()</script><p onclick="f()">a<img src=x onerror="f()"></p>',
      [paragraph("a")],
    ],
    ["drops hidden text", '<p hidden>a</p><p style="display: none">b</p>', []],
    ["unlinks an unsafe target", '<a href=" jav&#97;script:f()">a</a>', [paragraph("a")]],
    [
      "takes no highlight from the page's background",
      '<span style="background-color: rgb(255, 255, 255)">a</span>',
      [paragraph("a")],
    ],
    [
      "keeps the lines and language of code",
      '<pre class="language-js"><div>a</div><div>  <b>b</b></div></pre>',
      [block("code_block", { language: "js" }, "a\n  b")],
    ],
    [
      "unwraps a layout table",
      "<table><tr><td><h1>a</h1></td></tr></table>",
      [block("heading", {}, "a")],
    ],
    [
      "keeps a caption",
      "<table><caption>a</caption><tr><th>b</th></tr></table>",
      [paragraph("a"), table({}, [["b"]])],
    ],
    ["keeps deeply nested text", `${"<div><span>".repeat(20_000)}a`, [paragraph("a")]],
  ]);
});

describe("Google Docs", () => {
  const codeLine = (text) =>
    `<p><span style="font-family:'Roboto Mono',monospace">${text}</span></p>`;
  testReading(
    [
      [
        "is bold only where styled",
        '<p>a<span style="font-weight:700">b</span></p>',
        [paragraph("a", marked("b", { bold: true }))],
      ],
      [
        "keeps nested lists",
        "<ul><li><p>a</p></li><ol><li><p>b</p></li></ol></ul>",
        [block("bullet", {}, "a"), block("numbered", { indent: 1 }, "b")],
      ],
      [
        "keeps checklists",
        '<ul><li aria-checked="true"><img alt="checked" aria-roledescription="checkbox"><p>a</p></li></ul>',
        [block("checklist", { checked: true }, "a")],
      ],
      [
        "joins monospace paragraphs into code",
        `${codeLine("a")}<br>${codeLine("&nbsp;b")}<br><p>c</p>`,
        [block("code_block", {}, "a\n\n b"), paragraph("c")],
      ],
      [
        "maps a background to a highlight",
        '<span style="background-color:#d9ead3">a</span>',
        [paragraph(marked("a", { highlight: { color: "green" } }))],
      ],
    ],
    (html) => `<b style="font-weight:normal" id="docs-internal-guid-1">${html}</b>`,
  );
});

describe("Word", () => {
  const item = (level, marker, text) =>
    `<p style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='mso-list:\nIgnore'>${marker}<span>&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>`;
  testReading([
    [
      "gives real bullets",
      item(1, "·", "a") + item(2, "o", "b"),
      [block("bullet", {}, "a"), block("bullet", { indent: 1 }, "b")],
    ],
    [
      "gives real numbers",
      item(1, "4.", "a") + item(2, "a.", "b") + item(1, "5.", "c"),
      [
        block("numbered", { start: 4 }, "a"),
        block("numbered", { indent: 1 }, "b"),
        block("numbered", {}, "c"),
      ],
    ],
  ]);
});

describe("a spreadsheet", () => {
  testReading([
    [
      "keeps columns aligned around merged cells",
      "<table><col><tr><td rowspan=2>a<td colspan=2>b<tr><td>c<td>d</table>",
      [
        table({ hasHeader: false }, [
          ["a", "b", ""],
          ["", "c", "d"],
        ]),
      ],
    ],
    [
      "keeps line breaks in a Google Sheets cell",
      "<google-sheets-html-origin><style>td{}</style><table><tbody><tr><td>a<br>b</td><td></td></tr></tbody></table>",
      [table({ hasHeader: false }, [[["a", hardBreak, "b"], ""]])],
    ],
  ]);
});

describe("Notion", () => {
  const child = block("paragraph", { indent: 1 }, "b");
  testReading([
    [
      "keeps a task",
      '<ul class="to-do-list"><li><div class="checkbox checkbox-on"></div> <span>a</span><div class="indented"><p>b</p></div></li></ul>',
      [block("checklist", { checked: true }, "a"), child],
    ],
    [
      "keeps a toggle at its own indent",
      '<ul class="toggle"><li><details><summary>a</summary><p>b</p></details></li></ul>',
      [block("toggle", {}, "a"), child],
    ],
    [
      "keeps a callout",
      '<figure class="callout"><div><span class="icon">🎉</span></div><div>a<p>b</p></div></figure>',
      [block("callout", { icon: "🎉" }, "a"), child],
    ],
    [
      "indents a paragraph's children",
      '<p>a<div class="indented"><p>b</p></div></p>',
      [paragraph("a"), child],
    ],
    [
      "takes no highlight from coloured text",
      '<mark class="highlight-red">a</mark>',
      [paragraph("a")],
    ],
  ]);
});
