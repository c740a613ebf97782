import type { Client } from "@sheaf/client";
import { getDisplayTitle, type DocumentContent } from "@sheaf/core/blocks";
import { findLinkedDocumentIds } from "@sheaf/core/model";
import { RADIUS } from "@sheaf/core/tokens";
import { renderPageFragment } from "@sheaf/formats/html/writer";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openLink } from "../../platform/open-link";
import { ErrorState, LoadingState } from "../../ui/states";
import { useTheme, type Theme } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { useLiveQuery } from "../session/use-live-query";
import { HtmlView } from "./html-view";

async function renderPreview(
  client: Client,
  content: DocumentContent,
  theme: Theme,
): Promise<string> {
  const linkedPages = await client.documents.getMany(content.blocks.flatMap(findLinkedDocumentIds));
  const pagesById = new Map(linkedPages.map((page) => [page.id, page]));
  return renderPageFragment(content, {
    theme: theme.name,
    layout: theme.layout,
    resolvePage({ documentId }) {
      const page = pagesById.get(documentId);
      return page ? { ...page, title: getDisplayTitle(page.title), href: null } : null;
    },
  });
}

export interface PagePreviewProps {
  readContent: (client: Client) => Promise<DocumentContent>;
  /** The JSON values that `readContent` depends on. */
  keys?: unknown[];
}

/** A read-only page whose text can be selected and copied. It fills its parent. */
export function PagePreview({ readContent, keys = [] }: PagePreviewProps): ReactNode {
  const theme = useTheme();
  const {
    data: html,
    error,
    retry,
    isCurrent,
  } = useLiveQuery([], async (client) => renderPreview(client, await readContent(client), theme), [
    theme.name,
    theme.layout,
    ...keys,
  ]);
  if (!isCurrent) return <LoadingState label="Loading the preview" />;
  if (html === undefined) return <ErrorState error={error} onRetry={retry} />;
  return (
    <View style={styles.frame}>
      <HtmlView html={html} onOpenLink={(url) => runCommand(() => openLink(url))} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", borderRadius: RADIUS.card },
});
