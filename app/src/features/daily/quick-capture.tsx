import { formatDailyTitle, type CalendarDate } from "@sheaf/core/dates";
import { createId } from "@sheaf/core/ids";
import { useMutation } from "@tanstack/react-query";
import Zap from "lucide-react-native/icons/zap";
import { useState, type ReactNode } from "react";
import { useShareTarget } from "../../platform/share-target";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { Dialog } from "../../ui/dialog";
import { getErrorMessage } from "../../ui/error-message";
import { useOverlay } from "../../ui/overlay";
import { SegmentedControl } from "../../ui/segmented-control";
import { TextField } from "../../ui/text-field";
import { useTheme } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { useStableCallback } from "../../ui/use-stable-callback";
import { getToday } from "../../ui/use-today";
import { useRegisterActions, type Action } from "../actions/action-registry";
import { useClient } from "../session/client-context";
import { useDraft } from "../session/use-draft";
import { createCaptureBlocks, type CaptureKind } from "./capture-blocks";
import { useScheduleHint } from "./use-schedule-hint";

const KINDS = [
  { value: "note", label: "Note" },
  { value: "task", label: "Task" },
] as const;

/** Returns a function that opens quick capture. The date is fixed then, also across midnight. */
export function useQuickCapture(): (initialText?: string, date?: CalendarDate) => void {
  const showOverlay = useOverlay();
  return useStableCallback((initialText: string = "", date: CalendarDate = getToday()) => {
    void showOverlay((close) => (
      <CaptureDialog initialText={initialText} date={date} onClose={() => close()} />
    ));
  });
}

export function useQuickCaptureAction(): Action {
  const openCapture = useQuickCapture();
  return {
    id: "daily.capture",
    label: "Quick capture",
    group: "General",
    icon: Zap,
    shortcut: "Mod+Alt+Q",
    run: () => openCapture(),
  };
}

/** Offers quick capture on every screen, and to other apps. */
export function useCaptureEntryPoints(): void {
  useRegisterActions([useQuickCaptureAction()]);
  useShareTarget(useQuickCapture());
}

interface CaptureDialogProps {
  initialText: string;
  date: CalendarDate;
  onClose: () => void;
}

function CaptureDialog({ initialText, date, onClose }: CaptureDialogProps): ReactNode {
  const { isPhone } = useTheme();
  const client = useClient();
  const confirm = useConfirm();
  const [id] = useState(createId);
  // Text that another app shares must not replace the stored draft.
  const [text, setText] = useDraft(initialText ? `capture/${id}` : "capture", initialText);
  const [kind, setKind] = useState<CaptureKind>("note");
  const [isConfirming, setIsConfirming] = useState(false);
  const scheduleHint = useScheduleHint(text, kind);
  const hasText = text.trim() !== "";

  function closeAndClearDraft(): void {
    setText(null);
    onClose();
  }

  const {
    mutate: saveCapture,
    error,
    isPending,
  } = useMutation({
    async mutationFn() {
      if (!hasText) throw new Error("Write something to add");
      await client.daily.capture({ id, date, blocks: await createCaptureBlocks(text, kind) });
      closeAndClearDraft();
      showToast(`Added to ${date === getToday() ? "today" : formatDailyTitle(date)}`);
    },
  });

  async function closeAfterConfirming(): Promise<void> {
    setIsConfirming(true);
    const question = {
      title: "Discard this text?",
      message: "It hasn’t been added to your daily note.",
      confirmLabel: "Discard",
      isDestructive: true,
    };
    if (!hasText || (await confirm(question))) closeAndClearDraft();
    else setIsConfirming(false);
  }

  if (isConfirming) return null;
  return (
    <Dialog
      title="Quick capture"
      subtitle={`Adds to ${formatDailyTitle(date)}`}
      hasUnsavedInput={hasText}
      onClose={closeAfterConfirming}
      footer={
        <Button
          variant="primary"
          label={`Add ${kind}`}
          isBusy={isPending}
          onPress={() => saveCapture()}
        />
      }
    >
      <TextField
        label="Note or task"
        isLabelHidden
        placeholder={kind === "task" ? "Call Rita @tomorrow 9am" : "What’s on your mind?"}
        autoFocus
        multiline
        // With a hardware keyboard, Enter adds and Shift+Enter starts a line.
        blurOnSubmit={!isPhone}
        onSubmitEditing={isPhone ? undefined : () => saveCapture()}
        value={text}
        hint={scheduleHint}
        error={error ? getErrorMessage(error) : undefined}
        onChangeText={setText}
      />
      <SegmentedControl label="Add as" options={KINDS} value={kind} onChange={setKind} />
    </Dialog>
  );
}
