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
import { EditorHost } from "./host/editor-host";
import { useDocumentZoom } from "./use-document-zoom";

export interface EditorTarget {
  documentId: string | null;
  /** The block to scroll to. */
  blockId: string | null;
  focusTarget?: FocusTarget;
}

/** Creates a screen's editor host, which holds the document open while the screen is focused. */
export function useEditorHost({ documentId, blockId, focusTarget }: EditorTarget): EditorHost {
  const client = useClient();
  const tabs = useTabs();
  const host = useMemo(() => new EditorHost(client, tabs), [client, tabs]);
  const openDocumentId = useIsFocused() ? documentId : null;

  const { name: theme, layout } = useTheme();
  const origin = useSession().session.serverUrl;
  const zoom = useDocumentZoom(host, documentId) / 100;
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

  useLayoutEffect(() => {
    host.openDocument(openDocumentId);
    return () => host.openDocument(null);
  }, [host, openDocumentId]);

  useLayoutEffect(() => {
    if (blockId) host.runCommand({ name: "revealBlock", blockId });
    else if (focusTarget) host.runCommand({ name: "focus", target: focusTarget });
  }, [host, openDocumentId, blockId, focusTarget]);

  return host;
}
