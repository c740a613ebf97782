import { SPACE } from "@sheaf/core/tokens";
import type { ImportIssue, ImportReport } from "@sheaf/formats/importer";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/button";
import { formatCount } from "../../ui/format-count";
import { ListGroup } from "../../ui/list";
import { Heading, Text } from "../../ui/text";
import { shortenMessage, shortenPath } from "./readable-names";

const ISSUE_TITLES: Record<ImportIssue["kind"], string> = {
  skipped: "Skipped",
  unresolved: "Not resolved",
  changed: "Changed",
};
const FIRST_ISSUE_COUNT = 3;
const MORE_ISSUE_COUNT = 200;

export function ReportSummary({
  title,
  report,
}: {
  title: string;
  report: ImportReport;
}): ReactNode {
  const counts = Object.entries({
    "daily note": report.dailyNoteCount,
    folder: report.directoryCount,
    image: report.imageCount,
    attachment: report.fileCount,
  }).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []));
  const details =
    report.noteCount > 0
      ? [`From ${report.sources.join(", ")}`, ...counts].join(" · ")
      : "Sheaf reads Markdown, text, HTML, CSV, TextBundle and ENEX, also in folders and zips.";
  return (
    <View role="status" style={styles.summary}>
      <Heading level={2} variant="heading">
        {title}
      </Heading>
      <Text color="ink3">{details}</Text>
    </View>
  );
}

function IssueGroup({ title, issues }: { title: string; issues: ImportIssue[] }): ReactNode {
  const [shownCount, setShownCount] = useState(FIRST_ISSUE_COUNT);
  if (issues.length === 0) return null;
  const moreCount = Math.min(issues.length - shownCount, MORE_ISSUE_COUNT);
  return (
    <ListGroup title={`${title} · ${issues.length.toLocaleString("en")}`}>
      {issues.slice(0, shownCount).map(({ path, message }, index) => (
        <View key={index} style={styles.issue}>
          {path !== issues[index - 1]?.path && (
            <Text selectable variant="small" weight={500}>
              {shortenPath(path)}
            </Text>
          )}
          <Text selectable variant="caption" color="ink3">
            {shortenMessage(message)}
          </Text>
        </View>
      ))}
      {moreCount > 0 && (
        <Button
          variant="link"
          label={`Show ${moreCount} more`}
          onPress={() => setShownCount(shownCount + moreCount)}
        />
      )}
    </ListGroup>
  );
}

export function ReportIssues({ issues }: { issues: ImportIssue[] }): ReactNode {
  return Object.entries(ISSUE_TITLES).map(([kind, title]) => (
    <IssueGroup key={kind} title={title} issues={issues.filter((issue) => issue.kind === kind)} />
  ));
}

const styles = StyleSheet.create({
  summary: { gap: SPACE[2] },
  issue: { paddingHorizontal: SPACE[16], paddingVertical: SPACE[8] },
});
