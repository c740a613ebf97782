import { createEditor } from "@sheaf/editor";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import type { EditorHost } from "./editor-host";

/** Mounts the editor directly in the page. */
export function EditorSurface({ host }: { host: EditorHost }): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    if (!elementRef.current) return;
    const editor = createEditor(elementRef.current, (message) => host.receiveMessage(message));
    const detachEditor = host.attachEditor((message) => editor.receive(message));
    return () => {
      editor.destroy();
      detachEditor();
    };
  }, [host]);

  return <div ref={elementRef} style={{ position: "absolute", inset: 0 }} />;
}
