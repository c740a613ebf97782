import type { ActionDescription, SelectionStatus } from "@sheaf/core/editor-messages";
import type { Plugin } from "prosemirror-state";
import type { EditorContext } from "../context";
import { buildIconSvg } from "../overlays/icon";
import { createListenerPlugin } from "../plugins/listeners";
import { listEnabledActions, type EditorAction } from "./action";

export function describeAction(action: EditorAction): ActionDescription {
  const { id, label, group, surfaces, shortcut, allowsReadOnly, swatch, icon } = action;
  return {
    id,
    label,
    group,
    surfaces,
    shortcut,
    allowsReadOnly,
    swatch,
    iconSvg: buildIconSvg(icon),
  };
}

function getFocusedPart({ frame, view }: EditorContext): SelectionStatus["focus"] {
  if (document.activeElement === view.dom) return "body";
  return frame.paper.querySelector(".page-title") === document.activeElement ? "title" : null;
}

function readSelectionStatus(context: EditorContext): SelectionStatus {
  const { state } = context.binding;
  const actions = listEnabledActions(context);
  return {
    focus: getFocusedPart(context),
    isEmpty: state.selection.empty,
    hasPopup: context.overlays.hasPopup,
    enabledActionIds: actions.map(({ id }) => id),
    activeActionIds: actions.filter((action) => action.isActive?.(state)).map(({ id }) => id),
  };
}

/** Sends the host the status of the actions whenever it changes. */
export function createActionReporterPlugin(context: EditorContext): Plugin {
  let frameId = 0;
  let reportedJson: string | null = null;

  function sendReport(): void {
    frameId = 0;
    const status = readSelectionStatus(context);
    const json = JSON.stringify(status);
    if (json !== reportedJson) context.send({ type: "selectionStatus", status });
    reportedJson = json;
  }

  function scheduleReport(): void {
    frameId ||= requestAnimationFrame(sendReport);
  }

  return createListenerPlugin((signal) => {
    context.frame.paper.addEventListener("focusin", scheduleReport, { signal });
    context.frame.paper.addEventListener("focusout", scheduleReport, { signal });
    signal.addEventListener("abort", () => cancelAnimationFrame(frameId));
    scheduleReport();
  }, scheduleReport);
}
