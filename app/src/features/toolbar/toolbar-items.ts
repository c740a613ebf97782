import { memo, type ComponentType } from "react";
import { AssistantButton } from "../assistant/assistant-button";
import { CommenterChip, CommentsButton } from "../comments/comments-button";
import { ExportButton } from "../export/export-button";
import { HistoryButton } from "../history/history-button";
import { OutlineButton } from "../outline/outline-button";
import { PresenceAvatars } from "../presence/presence-avatars";
import { ShareButton } from "../sharing/share-button";
import { ToolbarDivider } from "./toolbar-button";
import { ZoomControl } from "./zoom-control";

/** What the document toolbar shows between the breadcrumbs and the overflow menu, in order. */
export const TOOLBAR_ITEMS: readonly ComponentType<{ documentId: string }>[] = [
  CommenterChip,
  PresenceAvatars,
  AssistantButton,
  CommentsButton,
  HistoryButton,
  ExportButton,
  OutlineButton,
  ToolbarDivider,
  ZoomControl,
  ShareButton,
].map((Item) => memo<{ documentId: string }>(Item));
