import { useEffect, type ReactNode } from "react";
import { useLazyModule } from "../../ui/use-lazy-module";
import { useRegisterActions } from "../actions/action-registry";
import { useDocument } from "../documents/use-document";
import { useDocumentActions } from "../documents/use-document-actions";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { importDocumentScreen } from "../editor/import-document-screen";
import { DateStrip } from "./date-strip";
import { DayBreadcrumbs } from "./day-breadcrumbs";
import { TasksPanel } from "./tasks-panel";
import { useDailyTemplateAction } from "./use-daily-template-action";
import type { SelectedDay } from "./use-selected-day";

/** The document screen, with the date strip above the note and the tasks beside it. */
export function DesktopDaily({ day, noteId }: { day: SelectedDay; noteId: string }): ReactNode {
  const note = useDocument(noteId);
  const getDocumentActions = useDocumentActions();
  useRegisterActions([useDailyTemplateAction(), ...(note ? getDocumentActions(note) : [])]);
  const { module, fallback } = useLazyModule(importDocumentScreen);
  if (!module) return fallback;
  return (
    <module.DocumentScreen
      documentId={noteId}
      blockId={null}
      breadcrumbs={<DayBreadcrumbs day={day} />}
      header={<NoteHeader day={day} />}
      aside={<TasksPanel />}
    />
  );
}

function NoteHeader({ day }: { day: SelectedDay }): ReactNode {
  const editor = useEditor();
  const { documentId } = useEditorState();
  useEditorMessage("edit", ({ updates }) => {
    if (updates.length > 0) day.reportTyping();
  });
  useEffect(() => editor.runCommand({ name: "focus", target: "blank" }), [editor, documentId]);
  return <DateStrip day={day} />;
}
