// npm run convert -- INPUT OUTDIR
import path from "node:path";
import { convertToMarkdown } from "./convert";
import { formatReport } from "./format-report";

// npm runs scripts in the project's root, and names the caller's directory in INIT_CWD.
const paths = process.argv.slice(2).map((name) => path.resolve(process.env.INIT_CWD ?? "", name));
const [inputPath, outputDirectory] = paths;

try {
  if (!inputPath || !outputDirectory || paths.length > 2) {
    throw new Error("Usage: npm run convert -- INPUT OUTDIR");
  }
  const report = await convertToMarkdown(inputPath, outputDirectory);
  console.log(formatReport(report));
  if (report.noteCount === 0) throw new Error(`No notes could be read from ${inputPath}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
