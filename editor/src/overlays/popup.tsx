import X from "@lucide/icons/icons/x";
import { useEffect, useId, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { IconButton } from "./icon-button";
import { useEditorContext } from "./layer";
import { Popover, type PopoverProps } from "./popover";

const DISMISS_DISTANCE = 80;

interface PopupProps extends Pick<PopoverProps, "anchor" | "placement" | "className"> {
  /** The accessible name, and the sheet's heading. */
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * For `overlays.showPopup`: a popover on the desktop and a bottom sheet on the phone. Escape or a
 * press outside closes it. Its descendant with `data-autofocus` gets the focus.
 */
export function Popup(props: PopupProps): ReactNode {
  const isPhone = useEditorContext().config.layout === "phone";
  return isPhone ? <BottomSheet {...props} /> : <AnchoredPopup {...props} />;
}

function focusInitialElement(container: Element | null): void {
  container?.querySelector<HTMLElement>("[data-autofocus]")?.focus({ preventScroll: true });
}

/** A popover on both layouts, for a form that must stay above the virtual keyboard. */
export function AnchoredPopup({ title, onClose, ...props }: PopupProps): ReactNode {
  const id = useId();
  useLayoutEffect(() => focusInitialElement(document.getElementById(id)), [id]);
  useEffect(() => {
    function closeIfOutside({ target }: PointerEvent): void {
      if (target instanceof Node && !document.getElementById(id)?.contains(target)) onClose();
    }
    document.addEventListener("pointerdown", closeIfOutside, true);
    return () => document.removeEventListener("pointerdown", closeIfOutside, true);
  }, [id, onClose]);
  return (
    <Popover
      {...props}
      canCoverAnchor
      id={id}
      role="dialog"
      aria-label={title}
      onContextMenu={(event) => event.target instanceof HTMLInputElement || event.preventDefault()}
      onKeyDown={(event) => {
        if (event.key !== "Escape") return;
        event.stopPropagation();
        onClose();
      }}
    />
  );
}

function BottomSheet({ title, className = "", onClose, children }: PopupProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [swipe, setSwipe] = useState<{ startY: number; distance: number } | null>(null);
  useLayoutEffect(() => {
    // A dialog would return the focus by itself on closing, and scroll to the body's start.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    dialogRef.current?.showModal();
    focusInitialElement(dialogRef.current);
  }, []);
  return (
    <dialog
      ref={dialogRef}
      className="overlay-sheet"
      aria-label={title}
      style={{ translate: `0 ${swipe?.distance ?? 0}px` }}
      onCancel={onClose}
      onClick={({ target, currentTarget }) => target === currentTarget && onClose()}
    >
      <header
        onPointerDown={({ clientY }) => setSwipe({ startY: clientY, distance: 0 })}
        onPointerMove={({ clientY }) =>
          setSwipe(swipe && { ...swipe, distance: Math.max(clientY - swipe.startY, 0) })
        }
        onPointerUp={() =>
          swipe && swipe.distance > DISMISS_DISTANCE ? onClose() : setSwipe(null)
        }
        onPointerLeave={() => setSwipe(null)}
      >
        <h2>{title}</h2>
        <IconButton icon={X} label="Close" onClick={onClose} />
      </header>
      <div className={`overlay-sheet-body ${className}`}>{children}</div>
    </dialog>
  );
}
