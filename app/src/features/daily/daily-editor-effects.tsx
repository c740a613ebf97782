import type { ReactNode } from "react";
import { useTheme } from "../../ui/theme";
import { DOCUMENT_GROUP, useRegisterActions } from "../actions/action-registry";
import { useTaskRequests } from "../tasks/use-task-requests";
import { useQuickCaptureAction } from "./quick-capture";
import { usePageCaption } from "./use-page-caption";

/** What daily notes and tasks add to the document screen. */
export function DailyEditorEffects({ documentId }: { documentId: string }): ReactNode {
  usePageCaption(documentId);
  useTaskRequests(documentId);
  // Without a keyboard, the document's menu is the way to quick capture.
  const { icon, run } = useQuickCaptureAction();
  const menuAction = {
    id: "document.capture",
    label: "Add to today…",
    group: DOCUMENT_GROUP,
    section: "tools",
    icon,
    run,
  };
  useRegisterActions(useTheme().isPhone ? [menuAction] : []);
  return null;
}
