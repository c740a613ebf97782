import type { ComponentType } from "react";
import { HistoryButton } from "../history/history-button";
import { OutlineButton } from "../outline/outline-button";
import { ToolbarDivider } from "./toolbar-button";
import { ZoomControl } from "./zoom-control";

/** What the document toolbar shows between the breadcrumbs and the overflow menu, in order. */
export const TOOLBAR_ITEMS: readonly ComponentType<{ documentId: string }>[] = [
  HistoryButton,
  OutlineButton,
  ToolbarDivider,
  ZoomControl,
];
