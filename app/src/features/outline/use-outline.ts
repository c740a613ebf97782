import type { OutlineRow } from "@sheaf/core/editor-messages";
import { useEffect, useMemo, useRef, useState } from "react";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useEditor, useEditorMessage } from "../editor/editor-context";
import { applyOutlinePatch, moveSection } from "./sections";

interface Outline {
  /** Every block but the empty paragraphs. Undefined until the editor has answered. */
  rows: OutlineRow[] | undefined;
  moveRow: (fromIndex: number, toIndex: number) => void;
}

export function useOutline(): Outline {
  const editor = useEditor();
  const reportedRows = useRef<OutlineRow[]>([]);
  // After a move, these are ahead of the editor's report, so that the dropped row stays in place.
  const [allRows, setAllRows] = useState<OutlineRow[]>();
  const rows = useMemo(
    () => allRows?.filter(({ type, text }) => text || type !== "paragraph"),
    [allRows],
  );

  useEditorMessage("outline", ({ patch }) => {
    reportedRows.current = applyOutlinePatch(reportedRows.current, patch);
    setAllRows(reportedRows.current);
  });
  useEditorMessage("opened", () => editor.runCommand({ name: "watchOutline", isWatched: true }));
  useEffect(() => {
    editor.runCommand({ name: "watchOutline", isWatched: true });
    return () => editor.runCommand({ name: "watchOutline", isWatched: false });
  }, [editor]);

  const moveRow = useStableCallback((fromIndex: number, toIndex: number) => {
    const [row, target] = [rows?.[fromIndex], rows?.[toIndex]];
    const result = allRows && row && target && moveSection(allRows, row, target);
    if (!result) return;
    setAllRows(result.rows);
    editor.runCommand({ name: "moveBlocks", move: result.move });
  });
  return { rows, moveRow };
}
