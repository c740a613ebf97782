import { readFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

const SIGN_IN_BUDGET_KB = 500;

/** Throws if the scripts that index.html loads, which draw the sign-in screen, are too large. */
export function checkSizeBudget(buildDirectory: string): void {
  const html = readFileSync(path.join(buildDirectory, "index.html"), "utf8");
  let byteCount = 0;
  for (const [, url = ""] of html.matchAll(/<script src="(.+?)"/g)) {
    byteCount += gzipSync(readFileSync(path.join(buildDirectory, url))).length;
  }
  if (byteCount === 0) throw new Error("index.html has no <script src> to measure");

  const sizeKb = Math.ceil(byteCount / 1000);
  const summary = `Sign-in JavaScript: ${sizeKb} KB gzipped, budget ${SIGN_IN_BUDGET_KB} KB`;
  if (sizeKb > SIGN_IN_BUDGET_KB) throw new Error(`${summary}. Load more of it with import().`);
  console.log(summary);
}
