import { BLOCK_TYPES } from "@sheaf/core/blocks";
import { gapCursor } from "prosemirror-gapcursor";
import { Plugin } from "prosemirror-state";
import { tableEditing } from "prosemirror-tables";
import type { NodeViewConstructor } from "prosemirror-view";
import { createActionReporterPlugin } from "../actions/host-reporter";
import { BLOCK_DEFINITIONS } from "../blocks";
import { createBlockView } from "../blocks/block-view";
import { createClipboardPlugin } from "../clipboard/plugin";
import { createCommentsPlugin } from "../collaboration/comments-plugin";
import { createPresencePlugin } from "../collaboration/presence-plugin";
import type { EditorContext } from "../context";
import { createBlockHandlesPlugin } from "../drag/block-handles";
import { createLongPressPlugin } from "../drag/long-press";
import { createFindPlugin } from "../find/plugin";
import { createBubblePlugin } from "../menus/bubble";
import { createContextMenuPlugin } from "../menus/context-menu";
import { createPageHeaderPlugin } from "../page-style/page-header";
import { createBlockSelectionPlugins } from "../selection/plugin";
import { createSuggestionPlugin } from "../suggestions/plugin";
import { createOutlinePlugin } from "../view/outline";
import { createPinchZoomPlugin } from "../view/pinch-zoom";
import { createEditGuardPlugin } from "./edit-guard";
import { createKeyPlugins } from "./keys";
import { createLinkClicksPlugin } from "./link-clicks";
import { createPlaceholderPlugin } from "./placeholder";
import { createPlanGuardPlugin } from "./plan-guard";
import { createRangeInputPlugin } from "./range-input";
import { createShorthandPlugins } from "./shorthand";
import { createTextDirectionPlugin } from "./text-direction";
import { createWindowingPlugin } from "./windowing";

function createBlockViewsPlugin(context: EditorContext): Plugin {
  const nodeViews: Record<string, NodeViewConstructor> = {};
  for (const type of BLOCK_TYPES) {
    nodeViews[type] =
      BLOCK_DEFINITIONS[type].createView?.(context) ?? ((node) => createBlockView(node));
  }
  return new Plugin({ props: { nodeViews } });
}

/** The plugins of the document body. Earlier ones handle an event first. */
export function createBodyPlugins(context: EditorContext): Plugin[] {
  return [
    createEditGuardPlugin(context),
    createPlanGuardPlugin(context),
    createWindowingPlugin(context),
    createSuggestionPlugin(context),
    createActionReporterPlugin(context),
    createFindPlugin(context),
    createBubblePlugin(context),
    createContextMenuPlugin(context),
    ...createBlockSelectionPlugins(context),
    createLongPressPlugin(context),
    createPinchZoomPlugin(context),
    createOutlinePlugin(context),
    createPageHeaderPlugin(context),
    createTextDirectionPlugin(),
    createBlockViewsPlugin(context),
    ...Object.values(BLOCK_DEFINITIONS).flatMap((each) => each.createPlugins?.(context) ?? []),
    createLinkClicksPlugin(context),
    createCommentsPlugin(context),
    createPresencePlugin(context),
    createClipboardPlugin(context),
    createRangeInputPlugin(),
    ...createShorthandPlugins(),
    ...createKeyPlugins(context),
    ...(context.isEditable ? [createPlaceholderPlugin(), createBlockHandlesPlugin(context)] : []),
    gapCursor(),
    // Last, as its documentation advises, because it handles arrow keys and the mouse broadly.
    tableEditing({ allowTableNodeSelection: true }),
  ];
}
