import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { FocusTarget } from "../../shell/navigation";
import { useTheme } from "../../ui/theme";
import { useBlockLimit } from "../plans/use-block-limit";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";
import { useRendersAllBlocks } from "../settings/use-renders-all-blocks";
import { useTabs } from "../tabs/tabs-context";
import { useTypeAhead } from "../type-ahead/type-ahead";
import { EditorHost } from "./host/editor-host";
import { useDocumentZoom } from "./use-document-zoom";

export interface EditorTarget {
  documentId: string | null;
  /** The block to scroll to. */
  blockId: string | null;
  focusTarget?: FocusTarget;
  /** Another document, whose id is not known yet, is about to replace this one. */
  isSwitching?: boolean;
}

/** Creates a screen's editor host, which holds the document open while the screen is focused. */
export function useEditorHost(target: EditorTarget): { host: EditorHost; isZoomUniform: boolean } {
  const { documentId, blockId, focusTarget, isSwitching = false } = target;
  const client = useClient();
  const tabs = useTabs();
  const host = useMemo(() => new EditorHost(client, tabs), [client, tabs]);
  const openDocumentId = useIsFocused() ? documentId : null;

  const { name: theme, layout } = useTheme();
  const origin = useSession().session.serverUrl;
  const { zoomPercent, isZoomUniform } = useDocumentZoom(host, documentId);
  const zoom = zoomPercent / 100;
  const bottomInset = useSafeAreaInsets().bottom;
  const rendersAllBlocks = useRendersAllBlocks();
  const maxBlockCount = useBlockLimit(host, documentId);

  useLayoutEffect(() => {
    host.configureEditor({
      theme,
      layout,
      zoom,
      origin,
      bottomInset,
      rendersAllBlocks,
      maxBlockCount,
    });
  }, [host, theme, layout, zoom, origin, bottomInset, rendersAllBlocks, maxBlockCount]);

  useLayoutEffect(() => host.openDocument(openDocumentId), [host, openDocumentId]);
  useLayoutEffect(() => () => host.openDocument(null), [host]);

  useLayoutEffect(() => {
    if (blockId) host.runCommand({ name: "revealBlock", blockId });
    else if (focusTarget) host.runCommand({ name: "focus", target: focusTarget });
  }, [host, openDocumentId, blockId, focusTarget]);

  useTypeAhead(host, openDocumentId, isSwitching);

  return { host, isZoomUniform };
}
