import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { convertToMarkdown } from "../src/convert/convert";

function createDirectories() {
  const root = mkdtempSync(path.join(tmpdir(), "convert-"));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const input = path.join(root, "input");
  mkdirSync(path.join(input, "Places"), { recursive: true });
  writeFileSync(path.join(input, "Trips.md"), "See [[Lisbon]]");
  writeFileSync(path.join(input, "Places/Lisbon.txt"), "Trams");
  return { input, output: path.join(root, "output") };
}

test("a directory converts to Markdown with relative links", async () => {
  const { input, output } = createDirectories();
  await convertToMarkdown(input, output);
  expect(readFileSync(path.join(output, "Trips.md"), "utf8")).toBe(
    "# Trips\n\nSee [Lisbon](Places/Lisbon.md)\n",
  );
});

test.each(["", "Trips.md"])("the output never overwrites the input %j", async (name) => {
  const { input } = createDirectories();
  await expect(convertToMarkdown(path.join(input, name), input)).rejects.toThrow("overwrite");
});
