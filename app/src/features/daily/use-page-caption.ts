import { formatDate, formatShortDate, shiftDate, type CalendarDate } from "@sheaf/core/dates";
import { useEffect } from "react";
import { useToday } from "../../ui/use-today";
import { useDocument } from "../documents/use-document";
import { useEditor, useEditorState } from "../editor/editor-context";

const TEMPLATE_CAPTION = "Template · {{date}} and {{weekday}} fill in on use";

function formatDailyCaption(date: CalendarDate, today: CalendarDate): string {
  const isNear = date >= shiftDate(today, -1) && date <= shiftDate(today, 1);
  return `${isNear ? formatShortDate(date, today) : formatDate(date, "yyyy")} · Week ${formatDate(date, "I")}`;
}

/** Tells the editor what to show above the title of a daily note or a template. */
export function usePageCaption(documentId: string): void {
  const editor = useEditor();
  const isOpen = useEditorState().status === "open";
  const today = useToday();
  const { kind, dailyDate } = useDocument(documentId) ?? {};
  useEffect(() => {
    if (!isOpen || !kind || kind === "page") return;
    const text = dailyDate ? formatDailyCaption(dailyDate, today) : TEMPLATE_CAPTION;
    editor.runCommand({ name: "setCaption", caption: { kind, text } });
  }, [editor, isOpen, kind, dailyDate, today]);
}
