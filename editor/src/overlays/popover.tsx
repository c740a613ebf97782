import { autoUpdate, flip, offset, shift, size, useFloating } from "@floating-ui/react-dom";
import type { Placement } from "@floating-ui/react-dom";
import { SPACE } from "@sheaf/core/tokens";
import { useLayoutEffect, type HTMLAttributes, type ReactNode, type SyntheticEvent } from "react";
import type { Anchor } from "./anchors";
import { useEditorContext } from "./layer";

export interface PopoverProps extends HTMLAttributes<HTMLDivElement> {
  anchor: Anchor;
  placement?: Placement;
  /** Covers the anchor instead of shrinking when neither side has room. */
  canCoverAnchor?: boolean;
}

/** As `onMouseDown`, leaves the focus, the selection and the virtual keyboard as they are. */
export function keepFocus(event: SyntheticEvent): void {
  event.preventDefault();
}

/** A raised surface beside `anchor`, inside the visible part of the editor. It takes no focus. */
export function Popover(props: PopoverProps): ReactNode {
  const { anchor, placement = "bottom-start", canCoverAnchor, className = "", ...rest } = props;
  const { config, frame } = useEditorContext();
  const margin = SPACE[8];
  const overflow = {
    boundary: frame.scroller,
    padding: { top: margin, left: margin, right: margin, bottom: margin + config.bottomInset },
  };
  const { refs, floatingStyles } = useFloating({
    placement,
    transform: false,
    whileElementsMounted: autoUpdate,
    middleware: [
      offset(SPACE[6]),
      flip({ ...overflow, crossAxis: false, flipAlignment: false }),
      shift({ ...overflow, crossAxis: canCoverAnchor }),
      size({
        ...overflow,
        apply: ({ availableHeight, elements }) =>
          elements.floating.style.setProperty("--available-height", `${availableHeight}px`),
      }),
    ],
  });
  useLayoutEffect(() => refs.setReference(anchor), [refs, anchor]);
  return (
    <div
      {...rest}
      ref={refs.setFloating}
      className={`overlay-popover ${className}`}
      style={{ ...floatingStyles, ...rest.style }}
    />
  );
}
