"use dom";

import "../../../../generated/editor-fonts.css";
import type { HostMessage } from "@sheaf/core/editor-messages";
import type { KeyPress } from "@sheaf/core/shortcuts";
import { createEditor } from "@sheaf/editor";
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from "expo/dom";
import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from "react";
import { readShortcutPress } from "../../actions/key-press";
import { decodeMessage, encodeMessage } from "./bridge-codec";
import { sendWithFiles } from "./inline-files";

export interface EditorPageHandle extends DOMImperativeFactory {
  /** Takes a HostMessage from `encodeMessage`. */
  receiveMessage: DOMImperativeFactory[string];
}

interface EditorPageProps {
  ref: Ref<EditorPageHandle>;
  /** Receives an EditorMessage from `encodeMessage`. */
  onMessage(json: string): Promise<void>;
  /** Receives each possible shortcut that the editor has not handled. */
  onKeyPress(press: KeyPress): Promise<void>;
  dom: DOMProps;
}

function cancelNavigation(event: NavigateEvent): void {
  if (event.navigationType !== "reload") event.preventDefault();
}

/** The page inside the phone's WebView. */
export default function EditorPage({ ref, onMessage, onKeyPress }: EditorPageProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<ReturnType<typeof createEditor>>(null);
  // The bridge gives function props a new identity on each render.
  const sendMessage = useEffectEvent(onMessage);
  const sendKeyPress = useEffectEvent(onKeyPress);

  // This effect comes first, so the host can call the handle as soon as it receives "ready".
  useDOMImperativeHandle(
    ref,
    () => ({
      receiveMessage: (json) =>
        editorRef.current?.receive(decodeMessage<HostMessage>(String(json))),
    }),
    [],
  );

  // Another page would inherit the bridge, and on Android the host can't refuse a navigation.
  useEffect(() => window.navigation?.addEventListener("navigate", cancelNavigation), []);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const press = readShortcutPress(event);
      if (press) void sendKeyPress(press);
    }
    window.addEventListener("keydown", handleKeyDown);
    return () => window.removeEventListener("keydown", handleKeyDown);
  }, []);

  useEffect(() => {
    if (!elementRef.current) return;
    const editor = createEditor(
      elementRef.current,
      (message) => void sendWithFiles(message, (each) => void sendMessage(encodeMessage(each))),
    );
    editorRef.current = editor;
    return () => editor.destroy();
  }, []);

  return <div ref={elementRef} style={{ position: "fixed", inset: 0 }} />;
}
