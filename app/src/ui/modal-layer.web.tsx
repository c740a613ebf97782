import { useEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { Modal, View } from "react-native";
import type { ModalLayerProps } from "./modal-layer-props";

function subscribeToViewport(listener: () => void): () => void {
  visualViewport?.addEventListener("resize", listener);
  return () => visualViewport?.removeEventListener("resize", listener);
}

/** The height above a phone browser's on-screen keyboard, ignoring pinch zoom. */
function getViewportHeight(): number {
  return visualViewport ? visualViewport.height * visualViewport.scale : innerHeight;
}

/** Draws its children above the app, traps the focus, and returns it on unmount. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  const height = useSyncExternalStore(subscribeToViewport, getViewportHeight);
  // Modal records the opener in an effect, by when a field with `autoFocus` has taken the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <View style={{ height }}>{children}</View>
    </Modal>
  );
}
