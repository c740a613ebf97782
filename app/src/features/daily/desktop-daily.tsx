import type { ReactNode } from "react";
import { useLazyModule } from "../../ui/use-lazy-module";
import { useRegisterActions } from "../actions/action-registry";
import { useDocument } from "../documents/use-document";
import { useDocumentActions } from "../documents/use-document-actions";
import { useEditorMessage } from "../editor/editor-context";
import { importDocumentScreen } from "../editor/import-document-screen";
import { DateStrip } from "./date-strip";
import { DayBreadcrumbs } from "./day-breadcrumbs";
import { TasksPanel } from "./tasks-panel";
import { useDailyTemplateAction } from "./use-daily-template-action";
import type { SelectedDay } from "./use-selected-day";

interface DesktopDailyProps {
  day: SelectedDay;
  noteId: string;
  /** `noteId` still belongs to the day that was selected before. */
  isSwitching: boolean;
}

/** The document screen, with the date strip above the note and the tasks beside it. */
export function DesktopDaily({ day, noteId, isSwitching }: DesktopDailyProps): ReactNode {
  const note = useDocument(noteId);
  const getDocumentActions = useDocumentActions();
  useRegisterActions([useDailyTemplateAction(), ...(note ? getDocumentActions(note) : [])]);
  const { module, fallback } = useLazyModule(importDocumentScreen);
  if (!module) return fallback;
  return (
    <module.DocumentScreen
      documentId={noteId}
      blockId={null}
      focusTarget="blank"
      isSwitching={isSwitching}
      breadcrumbs={<DayBreadcrumbs day={day} />}
      header={<NoteHeader day={day} />}
      aside={<TasksPanel />}
    />
  );
}

function NoteHeader({ day }: { day: SelectedDay }): ReactNode {
  useEditorMessage("edit", ({ updates }) => {
    if (updates.length > 0) day.reportTyping();
  });
  return <DateStrip day={day} />;
}
