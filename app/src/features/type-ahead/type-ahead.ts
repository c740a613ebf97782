import type { BufferedKey } from "@sheaf/core/editor-messages";
import { useLayoutEffect, useRef } from "react";
import { subscribeKey } from "valtio/utils";
import type { EditorHost } from "../editor/host/editor-host";
import { startKeyBuffer, stopKeyBuffer, subscribeToUnhandledKeys } from "./key-buffer";

/** Keeps the keys typed during `creation` for the new document, which the caller then opens. */
export async function bufferKeysDuring(creation: Promise<unknown>): Promise<void> {
  startKeyBuffer();
  try {
    await creation;
  } catch (error) {
    stopKeyBuffer();
    throw error;
  }
}

/**
 * Gives the editor the keys that were typed before `documentId` opened, or while it has no caret.
 * While `isSwitching`, they are kept for the next document. Call it after `host.openDocument`.
 */
export function useTypeAhead(
  host: EditorHost,
  documentId: string | null,
  isSwitching: boolean,
): void {
  const isBufferingRef = useRef(false);

  useLayoutEffect(() => {
    if (documentId === null) {
      // The user left the screen before its document opened.
      if (isBufferingRef.current) stopKeyBuffer();
      isBufferingRef.current = false;
      return;
    }

    function typeKeys(keys: BufferedKey[]): void {
      const isOpen = host.state.status === "open";
      if (isOpen && keys.length > 0) host.runCommand({ name: "typeKeys", keys });
    }
    function updateBuffer(): void {
      isBufferingRef.current = isSwitching || host.state.status === "loading";
      if (isBufferingRef.current) startKeyBuffer();
      else typeKeys(stopKeyBuffer());
    }

    updateBuffer();
    const subscriptions = [
      subscribeKey(host.state, "status", updateBuffer),
      subscribeToUnhandledKeys(typeKeys),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [host, documentId, isSwitching]);
}
