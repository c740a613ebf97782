import type { ImportChoices, ImportPreview } from "@sheaf/client";
import type { ReactNode } from "react";
import { formatCount } from "../../ui/format-count";
import { ListGroup, ListRow } from "../../ui/list";
import { Switch } from "../../ui/switch";
import { ReportIssues, ReportSummary } from "./import-report";

interface ImportPreviewProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

export function ImportPreviewView({ preview, choices, onChange }: ImportPreviewProps): ReactNode {
  const { report, datedNoteCount, remoteImageCount } = preview;
  const offers = [
    {
      name: "createsDailyNotes" as const,
      count: datedNoteCount,
      title: "Add dated notes to Daily",
      subtitle: `${formatCount(datedNoteCount, "note")} named by a date. What those days hold stays.`,
    },
    {
      name: "downloadsImages" as const,
      count: remoteImageCount,
      title: "Download images from the web",
      subtitle: `Fetches ${formatCount(remoteImageCount, "image")} from other sites. Otherwise links are kept.`,
    },
  ].filter(({ count }) => count > 0);
  const title =
    report.noteCount > 0 ? `Found ${formatCount(report.noteCount, "note")}` : "No notes found";
  return (
    <>
      <ReportSummary title={title} report={report} />
      {offers.length > 0 && (
        <ListGroup>
          {offers.map(({ name, title, subtitle }) => (
            <ListRow
              key={name}
              title={title}
              subtitle={subtitle}
              trailing={
                <Switch
                  label={title}
                  value={choices[name] ?? false}
                  onChange={(value) => onChange({ ...choices, [name]: value })}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <ReportIssues issues={report.issues.filter(({ kind }) => kind === "skipped")} />
    </>
  );
}
