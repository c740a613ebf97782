import { createEditor } from "@sheaf/editor";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import type { EditorHost } from "./editor-host";

/** Nothing outside the editor reads these, but React would search its whole tree for handlers. */
const TYPING_EVENTS = ["keypress", "textInput", "input"];

function stopTypingEvent(event: Event): void {
  if (event.target instanceof HTMLElement && event.target.isContentEditable)
    event.stopPropagation();
}

/** Mounts the editor directly in the page. */
export function EditorSurface({ host }: { host: EditorHost }): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    if (!elementRef.current) return;
    for (const type of TYPING_EVENTS) elementRef.current.addEventListener(type, stopTypingEvent);
    const editor = createEditor(elementRef.current, (message) => host.receiveMessage(message));
    const detachEditor = host.attachEditor((message) => editor.receive(message));
    return () => {
      editor.destroy();
      detachEditor();
    };
  }, [host]);

  return <div ref={elementRef} style={{ position: "absolute", inset: 0 }} />;
}
