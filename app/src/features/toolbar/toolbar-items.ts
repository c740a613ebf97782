import type { ComponentType } from "react";
import { OutlineButton } from "../outline/outline-button";
import { ToolbarDivider } from "./toolbar-button";
import { ZoomControl } from "./zoom-control";

/** What the document toolbar shows between the breadcrumbs and the overflow menu, in order. */
export const TOOLBAR_ITEMS: readonly ComponentType<{ documentId: string }>[] = [
  OutlineButton,
  ToolbarDivider,
  ZoomControl,
];
