import type { EditorAction } from "./action";
import { BLOCK_TYPE_ACTIONS } from "./block-types";
import { FORMAT_ACTIONS } from "./formats";
import { INSERTION_ACTIONS } from "./insertions";

/** Menus list actions in this order. Read them from `EditorContext.actions`. */
export const EDITOR_ACTIONS: readonly EditorAction[] = [
  ...BLOCK_TYPE_ACTIONS,
  ...INSERTION_ACTIONS,
  ...FORMAT_ACTIONS,
];
