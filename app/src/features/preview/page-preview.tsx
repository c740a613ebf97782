import type { Client } from "@sheaf/client";
import { listAssetReferences } from "@sheaf/core/assets";
import { getDisplayTitle, type DocumentContent } from "@sheaf/core/blocks";
import { encodeBase64 } from "@sheaf/core/encoding";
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

/** By asset id. An image that can't be read, as when offline, is left out. */
async function loadImageUrls(
  client: Client,
  documentId: string,
  { blocks, page }: DocumentContent,
): Promise<Map<string, string>> {
  const urls = new Map<string, string>();
  const images = listAssetReferences(blocks, page.cover).filter(({ kind }) => kind === "image");
  await Promise.allSettled(
    images.map(async ({ assetId }) => {
      const bytes = await client.assets.readBytes({ documentId, assetId, variant: "display" });
      // Browsers take a raster image's format from its bytes.
      urls.set(assetId, `data:image/png;base64,${encodeBase64(bytes)}`);
    }),
  );
  return urls;
}

async function renderPreview(
  client: Client,
  sourceId: string,
  content: DocumentContent,
  theme: Theme,
): Promise<string> {
  const linkedPages = await client.documents.getMany(content.blocks.flatMap(findLinkedDocumentIds));
  const pagesById = new Map(linkedPages.map((page) => [page.id, page]));
  const imageUrls = await loadImageUrls(client, sourceId, content);
  return renderPageFragment(content, {
    resolveAsset: ({ assetId }) => imageUrls.get(assetId) ?? null,
    theme: theme.name,
    layout: theme.layout,
    resolvePage({ documentId }) {
      const page = pagesById.get(documentId);
      return page ? { ...page, title: getDisplayTitle(page.title), href: null } : null;
    },
  });
}

interface PagePreviewProps {
  /** The document or template that the content's images belong to. */
  sourceId: string;
  readContent: (client: Client) => Promise<DocumentContent>;
  /** The JSON values that `readContent` depends on. */
  keys?: unknown[];
}

/** A read-only page whose text can be selected and copied. It fills its parent. */
export function PagePreview({ sourceId, readContent, keys = [] }: PagePreviewProps): ReactNode {
  const theme = useTheme();
  const {
    data: html,
    error,
    retry,
    isCurrent,
  } = useLiveQuery(
    [],
    async (client) => renderPreview(client, sourceId, await readContent(client), theme),
    [theme.name, theme.layout, ...keys],
  );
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
