import type { VersionItem } from "@sheaf/client";
import { LIMITS } from "@sheaf/core/limits";
import { HISTORY_LIMIT_MESSAGE } from "@sheaf/core/plans";
import { SPACE, WIDTHS } from "@sheaf/core/tokens";
import { serializeClipboardHtml } from "@sheaf/formats/html/writer";
import { useMutation } from "@tanstack/react-query";
import { setStringAsync, StringFormat } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import History from "lucide-react-native/icons/history";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { Switch } from "../../ui/switch";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand, showErrorToast, showToast } from "../../ui/toast";
import { useDocument } from "../documents/use-document";
import { usePaywall } from "../plans/use-paywall";
import { PagePreview } from "../preview/page-preview";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";
import { formatVersionTime, VersionList } from "./version-list";

interface HistoryDialogProps {
  documentId: string;
  onClose: () => void;
}

function useRetentionNote(documentId: string): string {
  const { plan } = useUser();
  if (useDocument(documentId)?.role === "editor")
    return "The owner’s plan decides how long versions are kept";
  return plan === "pro"
    ? "Every version is kept"
    : `Versions are kept for ${LIMITS.freeHistoryDays} days. Pro keeps them all.`;
}

function UpgradeButton({ documentId }: { documentId: string }): ReactNode {
  const openPaywall = usePaywall();
  const isOwner = useDocument(documentId)?.role === "owner";
  if (useUser().plan === "pro" || !isOwner) return null;
  return (
    <Button
      variant="link"
      label="Upgrade"
      onPress={() => openPaywall({ limit: "historyDays", message: HISTORY_LIMIT_MESSAGE })}
    />
  );
}

/** The list beside the preview on the desktop, and one after the other on the phone. */
export function HistoryDialog({ documentId, onClose }: HistoryDialogProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const retentionNote = useRetentionNote(documentId);
  const {
    data: versions,
    error,
    retry,
  } = useLiveQuery(["versions", "documents"], (client) => client.history.list(documentId));
  const [selectedId, setSelectedId] = useState<string>();
  const [highlightsChanges, setHighlightsChanges] = useState(false);
  const selected = versions?.find(({ id }) => id === selectedId);
  // Stored, so that a version arriving from a collaborator doesn't change what Restore acts on.
  if (!selected && !isPhone && versions?.[0]) setSelectedId(versions[0].id);
  const previous = selected && versions?.[versions.indexOf(selected) + 1];
  const comparedId = highlightsChanges ? previous?.id : undefined;

  function renderBody(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!versions) return <LoadingState label="Loading versions" />;
    if (versions.length === 0) {
      const message = `One is saved after ${LIMITS.versionIntervalMinutes} minutes of editing, and whenever you leave a page that you changed.`;
      return <EmptyState icon={History} title="No versions yet" message={message} />;
    }
    return (
      <View style={styles.columns}>
        {!(isPhone && selected) && (
          <View style={styles.list}>
            <VersionList versions={versions} selectedId={selectedId} onSelect={setSelectedId} />
          </View>
        )}
        {selected && (
          <View style={styles.preview}>
            <PagePreview
              sourceId={documentId}
              keys={[selected.id, comparedId]}
              readContent={({ history }) =>
                comparedId
                  ? history.readChanges(selected.id, comparedId)
                  : history.read(selected.id)
              }
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <Dialog
      isTall
      hasOwnScrolling
      title="Version history"
      subtitle={isPhone && selected ? formatVersionTime(selected) : retentionNote}
      accessory={
        isPhone && selected ? (
          <Button variant="link" label="All versions" onPress={() => setSelectedId(undefined)} />
        ) : (
          <UpgradeButton documentId={documentId} />
        )
      }
      width={WIDTHS.menu + WIDTHS.page}
      height={WIDTHS.page}
      onClose={onClose}
      footer={
        selected && (
          <View style={styles.footer}>
            <View style={styles.switchRow}>
              <Switch
                label="Highlight changes"
                value={comparedId !== undefined}
                disabled={!previous}
                onChange={setHighlightsChanges}
              />
              <Text color="ink2">
                {previous ? "Highlight changes" : "This is the earliest version"}
              </Text>
            </View>
            <VersionButtons version={selected} onRestored={onClose} />
          </View>
        )
      }
    >
      {renderBody()}
    </Dialog>
  );
}

function VersionButtons({
  version,
  onRestored,
}: {
  version: VersionItem;
  onRestored: () => void;
}): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const { mutate: restoreVersion, isPending } = useMutation({
    async mutationFn() {
      await client.history.restore({ documentId: version.documentId, versionId: version.id });
      onRestored();
      showToast("Restored. What it replaced is in the history.");
    },
    onError: showErrorToast,
  });

  async function copyVersion(): Promise<void> {
    const html = serializeClipboardHtml((await client.history.read(version.id)).blocks);
    if (await setStringAsync(html, { inputFormat: StringFormat.HTML })) showToast("Copied");
    else showErrorToast("Sheaf isn’t allowed to use the clipboard");
  }

  return (
    <View style={styles.buttons}>
      <Button icon={Copy} label="Copy all" onPress={() => runCommand(copyVersion)} />
      <Button
        variant="primary"
        label="Restore this version"
        isBusy={isPending}
        onPress={() => restoreVersion()}
        style={styles.restore}
      />
    </View>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  columns: { flex: 1, flexDirection: "row", marginBottom: SPACE[8] },
  list: isPhone ? { flex: 1 } : { width: WIDTHS.menu },
  preview: isPhone ? { flex: 1, marginHorizontal: SPACE[20] } : { flex: 1, marginRight: SPACE[16] },
  footer: isPhone
    ? { gap: SPACE[8] }
    : {
        flex: 1,
        flexDirection: "row",
        justifyContent: "space-between",
        paddingLeft: WIDTHS.menu - SPACE[16],
      },
  switchRow: { flexDirection: "row", alignItems: "center", gap: SPACE[10] },
  buttons: { flexDirection: "row", gap: SPACE[8] },
  restore: { flexGrow: 1 },
}));
