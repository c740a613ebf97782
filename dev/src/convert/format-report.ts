import type { ImportReport } from "@sheaf/formats/importer";

const ISSUE_LABELS = { skipped: "Skipped", unresolved: "Unresolved", changed: "Changed" };

export function formatReport(report: ImportReport): string {
  return [
    `Source: ${report.sources.join(", ") || "none"}`,
    `Pages: ${report.noteCount - report.databaseCount}`,
    `Databases: ${report.databaseCount}`,
    `Folders: ${report.directoryCount}`,
    `Images: ${report.imageCount}`,
    `Attachments: ${report.fileCount}`,
    ...report.issues.map(({ kind, path, message }) => `${ISSUE_LABELS[kind]}: ${path}: ${message}`),
  ]
    .map((line) => line.replace(/\p{Cc}/gu, " "))
    .join("\n");
}
