import type { ActionDescription, SelectionStatus } from "@sheaf/core/editor-messages";
import { Mark } from "prosemirror-model";
import type { EditorState, Plugin } from "prosemirror-state";
import type { EditorView } from "prosemirror-view";
import type { EditorContext } from "../context";
import { buildIconSvg } from "../overlays/icon";
import { createListenerPlugin } from "../plugins/listeners";
import { listEnabledActions, type EditorAction } from "./action";

/** Typing rarely changes the status, so the actions are not evaluated for each key. */
const TYPING_REPORT_DELAY_MS = 300;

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

/** The document changed, but the caret is in the same kind of block and has the same marks. */
function continuesTyping(oldState: EditorState, state: EditorState): boolean {
  if (oldState.doc === state.doc || !oldState.selection.empty || !state.selection.empty)
    return false;
  const [$before, $after] = [oldState.selection.$from, state.selection.$from];
  return $before.parent.sameMarkup($after.parent) && Mark.sameSet($before.marks(), $after.marks());
}

/** Sends the host the status of the actions whenever it changes. */
export function createActionReporterPlugin(context: EditorContext): Plugin {
  let frameId = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reportedJson: string | null = null;

  function cancelReport(): void {
    cancelAnimationFrame(frameId);
    clearTimeout(timer);
    frameId = 0;
    timer = undefined;
  }

  function sendReport(): void {
    cancelReport();
    const status = readSelectionStatus(context);
    const json = JSON.stringify(status);
    if (json !== reportedJson) context.send({ type: "selectionStatus", status });
    reportedJson = json;
  }

  /** After the next frame, which the host's rendering would otherwise delay. */
  function scheduleReport(): void {
    frameId ||= requestAnimationFrame(() => {
      clearTimeout(timer);
      timer = setTimeout(sendReport);
    });
  }

  function handleUpdate({ state }: EditorView, oldState: EditorState): void {
    if (continuesTyping(oldState, state)) timer ??= setTimeout(sendReport, TYPING_REPORT_DELAY_MS);
    else scheduleReport();
  }

  return createListenerPlugin((signal) => {
    context.frame.paper.addEventListener("focusin", scheduleReport, { signal });
    context.frame.paper.addEventListener("focusout", scheduleReport, { signal });
    signal.addEventListener("abort", cancelReport);
    scheduleReport();
  }, handleUpdate);
}
