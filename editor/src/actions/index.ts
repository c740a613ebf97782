import { COLLABORATION_ACTIONS } from "../collaboration/actions";
import { PAGE_LINK_ACTIONS } from "../page-links/actions";
import { TABLE_ACTIONS } from "../tables/actions";
import type { EditorAction } from "./action";
import { BLOCK_TYPE_ACTIONS } from "./block-types";
import { FORMAT_ACTIONS } from "./formats";
import { INSERTION_ACTIONS } from "./insertions";

/** Menus list actions in this order. Read them from `EditorContext.actions`. */
export const EDITOR_ACTIONS: readonly EditorAction[] = [
  ...BLOCK_TYPE_ACTIONS,
  ...PAGE_LINK_ACTIONS,
  ...INSERTION_ACTIONS,
  ...TABLE_ACTIONS,
  ...FORMAT_ACTIONS,
  ...COLLABORATION_ACTIONS,
];
