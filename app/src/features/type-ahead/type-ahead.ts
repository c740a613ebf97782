import { useLayoutEffect } from "react";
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
  useLayoutEffect(() => {
    if (documentId === null) return;
    let isLoading = false;

    function typeKeys(keys: string[]): void {
      const isOpen = host.state.status === "open";
      if (isOpen && keys.length > 0) host.runCommand({ name: "typeKeys", keys });
    }
    function updateBuffer(): void {
      isLoading = !isSwitching && host.state.status === "loading";
      if (isSwitching || isLoading) startKeyBuffer();
      else typeKeys(stopKeyBuffer());
    }

    updateBuffer();
    const subscriptions = [
      subscribeKey(host.state, "status", updateBuffer),
      subscribeToUnhandledKeys((key) => typeKeys([key])),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      // Keys for a document that never opened must not land in another.
      if (isLoading) stopKeyBuffer();
    };
  }, [host, documentId, isSwitching]);
}
