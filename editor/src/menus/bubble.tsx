import ChevronDown from "@lucide/icons/icons/chevron-down";
import type { ActionSurface } from "@sheaf/core/editor-messages";
import { AllSelection, TextSelection, type Plugin } from "prosemirror-state";
import { Fragment, type ReactNode } from "react";
import { listEnabledActions } from "../actions/action";
import type { EditorContext } from "../context";
import { createFixedAnchor, createSelectionAnchor, type Anchor } from "../overlays/anchors";
import { Icon } from "../overlays/icon";
import { useEditorContext } from "../overlays/layer";
import { openMenu } from "../overlays/menu";
import { keepFocus, Popover } from "../overlays/popover";
import { createListenerPlugin } from "../plugins/listeners";
import { ActionButton } from "./action-button";
import { listChoiceItems } from "./menu-items";

function Bubble({ anchor }: { anchor: Anchor }): ReactNode {
  const context = useEditorContext();
  const actions = listEnabledActions(context, "bubble");
  const blockType = listChoiceItems(context, "turnInto").find(({ isChecked }) => isChecked);

  function openChoices(title: string, surface: ActionSurface, button: HTMLElement): void {
    const items = listChoiceItems(context, surface);
    openMenu(context, { title, items, anchor: createFixedAnchor(button.getBoundingClientRect()) });
  }
  const openColors = (button: HTMLElement) => openChoices("Highlight", "highlight", button);

  return (
    <Popover
      anchor={anchor}
      // The phone's own menu appears above a selection.
      placement={context.config.layout === "phone" ? "bottom" : "top-start"}
      canCoverAnchor
      role="toolbar"
      aria-label="Selection"
      className="bubble"
      onMouseDown={keepFocus}
    >
      {blockType && (
        <button
          type="button"
          className="overlay-button bubble-type"
          aria-label={`Turn ${blockType.label} into`}
          aria-haspopup="menu"
          onClick={({ currentTarget }) => openChoices("Turn into", "turnInto", currentTarget)}
        >
          {blockType.label}
          <Icon icon={ChevronDown} />
        </button>
      )}
      {actions.map((action, index) => (
        <Fragment key={action.id}>
          {(index ? action.group !== actions[index - 1]?.group : blockType) && <hr />}
          <ActionButton
            action={action}
            onOpenMenu={action.id === "highlight" ? openColors : undefined}
          />
        </Fragment>
      ))}
    </Popover>
  );
}

function hasSelectedText({ view, isEditable }: EditorContext): boolean {
  const { selection } = view.state;
  if (selection.empty) return false;
  if (!(selection instanceof TextSelection || selection instanceof AllSelection)) return false;
  // On a touch screen, the keyboard bar has these controls.
  if (isEditable) return view.hasFocus() && !matchMedia("(pointer: coarse)").matches;
  // A read-only body has no focus, and keeps its selection when the user selects elsewhere.
  const domSelection = getSelection();
  return domSelection?.isCollapsed === false && view.dom.contains(domSelection.anchorNode);
}

/** Shows the formatting bubble beside selected text, once the mouse is released. */
export function createBubblePlugin(context: EditorContext): Plugin {
  let isMouseDown = false;

  function updateBubble(): void {
    const isVisible = !isMouseDown && hasSelectedText(context);
    context.overlays.setOverlay(
      "bubble",
      isVisible && <Bubble anchor={createSelectionAnchor(context.view)} />,
    );
  }

  function handleMouseButton(event: MouseEvent): void {
    isMouseDown = event.type === "mousedown" && event.button === 0;
    updateBubble();
  }

  return createListenerPlugin((signal) => {
    const { paper } = context.frame;
    paper.addEventListener("mousedown", handleMouseButton, { signal });
    addEventListener("mouseup", handleMouseButton, { signal });
    addEventListener("dragend", handleMouseButton, { signal });
    paper.addEventListener("focusin", updateBubble, { signal });
    paper.addEventListener("focusout", updateBubble, { signal });
    if (!context.isEditable) document.addEventListener("selectionchange", updateBubble, { signal });
  }, updateBubble);
}
