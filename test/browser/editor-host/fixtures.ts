import { fileURLToPath } from "node:url";
import { test as base, expect } from "@playwright/test";
import { buildSync } from "esbuild";

const PAGE_HTML = `<!doctype html><meta name="viewport" content="width=device-width">
<body style="height: 100vh; margin: 0">`;

const [bundle] = buildSync({
  entryPoints: [fileURLToPath(new URL("page.ts", import.meta.url))],
  bundle: true,
  minify: true,
  write: false,
}).outputFiles;

/** Tests of the editor alone. `host` calls the methods of the page's `EditorHost`. */
export const test = base.extend({
  host: async ({ page }, use) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await page.setContent(PAGE_HTML);
    await page.addScriptTag({ content: bundle.text });
    const methodNames = await page.evaluate(() =>
      Object.getOwnPropertyNames(Object.getPrototypeOf(window.editorHost)),
    );
    const createMethod =
      (name) =>
      (...args) =>
        page.evaluate(([method, values]) => window.editorHost[method](...values), [name, args]);
    await use(Object.fromEntries(methodNames.map((name) => [name, createMethod(name)])));
    expect(pageErrors, "uncaught errors in the editor").toEqual([]);
  },
  title: ({ page }, use) => use(page.getByRole("textbox", { name: "Title" })),
  body: ({ page }, use) => use(page.getByRole("textbox", { name: "Document body" })),
});

export { expect };
