import { ASSET_ACTIONS } from "../assets/actions";
import { ASSISTANT_ACTIONS } from "../assistant/actions";
import { COLLABORATION_ACTIONS } from "../collaboration/actions";
import { PAGE_LINK_ACTIONS } from "../page-links/actions";
import { TABLE_ACTIONS } from "../tables/actions";
import { TASK_ACTIONS } from "../tasks/actions";
import { WHITEBOARD_ACTIONS } from "../whiteboard/actions";
import type { EditorAction } from "./action";
import { ARRANGEMENT_ACTIONS } from "./arrangement";
import { BLOCK_TYPE_ACTIONS } from "./block-types";
import { EDITING_ACTIONS } from "./editing";
import { FORMAT_ACTIONS } from "./formats";
import { INSERTION_ACTIONS } from "./insertions";
import { LINK_ACTIONS } from "./links";
import { ZOOM_ACTIONS } from "./zoom";

/** Menus list actions in this order. Read them from `EditorContext.actions`. */
export const EDITOR_ACTIONS: readonly EditorAction[] = [
  ...BLOCK_TYPE_ACTIONS,
  ...PAGE_LINK_ACTIONS,
  ...ASSET_ACTIONS,
  ...INSERTION_ACTIONS,
  ...WHITEBOARD_ACTIONS,
  ...TABLE_ACTIONS,
  ...TASK_ACTIONS,
  ...FORMAT_ACTIONS,
  ...LINK_ACTIONS,
  ...COLLABORATION_ACTIONS,
  ...ASSISTANT_ACTIONS,
  ...EDITING_ACTIONS,
  ...ARRANGEMENT_ACTIONS,
  ...ZOOM_ACTIONS,
];
