import { AI_MESSAGES } from "@sheaf/core/assistant";
import type { AiAction, AiTone, AssistantEdit } from "@sheaf/core/assistant";
import type { AssistantScope } from "@sheaf/core/editor-messages";
import { LIMIT_MESSAGES, LIMITS, PLAN_LIMITS } from "@sheaf/core/limits";
import type { Entitlement } from "@sheaf/core/plans";
import { WIDTHS } from "@sheaf/core/tokens";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState, type ReactNode } from "react";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { IconButton } from "../../ui/icon-button";
import { SegmentedControl } from "../../ui/segmented-control";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { runCommand } from "../../ui/toast";
import type { EditorHost } from "../editor/host/editor-host";
import { useEntitlement } from "../plans/use-entitlement";
import { useClient } from "../session/client-context";
import { useSyncStatus } from "../sync/sync-status";
import { ActionPicker } from "./action-picker";
import { AnswerButtons } from "./answer-buttons";
import { PreviewCard } from "./preview-card";
import { useGeneration } from "./use-generation";

const TONE_OPTIONS: { value: AiTone; label: string }[] = [
  { value: "friendly", label: "Friendly" },
  { value: "formal", label: "Formal" },
  { value: "concise", label: "Concise" },
];

function describeQuota({ plan, usage }: Entitlement): string {
  const limit = PLAN_LIMITS[plan].aiRequestsPerMonth;
  const remaining = Math.max(limit - usage.aiRequestsPerMonth, 0);
  return `${remaining} of ${limit} ${plan === "free" ? "free " : ""}requests left this month`;
}

function findUnavailableMessage(
  isOffline: boolean,
  entitlement: Entitlement | null,
): string | null {
  if (isOffline) return AI_MESSAGES.offline;
  return entitlement?.hasAssistant === false ? AI_MESSAGES.notConfigured : null;
}

interface Choices {
  action: AiAction | null;
  tone: AiTone;
  instruction: string;
  scope: AssistantScope;
}

interface AssistantSheetProps {
  editor: EditorHost;
  documentId: string;
  hasSelection: boolean;
  /** With the edit that the user accepted, if any. */
  onClose: (edit?: AssistantEdit) => void;
}

export function AssistantSheet(props: AssistantSheetProps): ReactNode {
  const { editor, documentId, hasSelection, onClose } = props;
  const client = useClient();
  const entitlement = useEntitlement();
  const unavailableMessage = findUnavailableMessage(
    useSyncStatus().state === "offline",
    entitlement,
  );
  const { generation, answer, startGeneration, stopGeneration, clearGeneration } =
    useGeneration(editor);
  const [choices, setChoices] = useState<Choices>({
    action: null,
    tone: "friendly",
    instruction: "",
    scope: hasSelection ? "selection" : "document",
  });

  function updateChoices(changes: Partial<Choices>, startsRequest: boolean): void {
    const { action, tone, instruction, scope } = { ...choices, ...changes };
    setChoices({ action, tone, instruction, scope });
    if (!startsRequest || !action) return;
    void startGeneration(action === "custom" ? { action, instruction } : { action, tone }, scope);
  }
  const startRequest = () => updateChoices({}, true);

  // A request is not spent before the user has chosen the tone or written the instruction.
  function selectAction(action: AiAction): void {
    if (action === choices.action) return;
    clearGeneration();
    updateChoices({ action }, action !== "rewrite" && action !== "custom");
  }

  async function acceptEdit(edit: AssistantEdit): Promise<void> {
    const addedCount = edit.blocks.length - edit.deletedBlockIds.length;
    const { blockCount = 0 } = (await client.documents.get(documentId)) ?? {};
    if (addedCount > 0 && blockCount + addedCount > LIMITS.blocksPerDocument) {
      throw new Error(LIMIT_MESSAGES.blocksPerDocument);
    }
    await client.plans.requireRoom(documentId, addedCount);
    onClose(edit);
  }

  return (
    <Dialog
      title="Assistant"
      subtitle={entitlement?.hasAssistant ? describeQuota(entitlement) : undefined}
      width={WIDTHS.palette}
      hasUnsavedInput={answer !== null || choices.instruction !== ""}
      onClose={() => onClose()}
      footer={
        <AnswerButtons
          generation={generation}
          answer={answer}
          onApply={(edit) => runCommand(() => acceptEdit(edit))}
          onDiscard={() => onClose()}
        />
      }
    >
      <ActionPicker
        value={choices.action}
        disabled={unavailableMessage !== null}
        onChange={selectAction}
      />
      {choices.action === "rewrite" && (
        <SegmentedControl
          label="Tone"
          options={TONE_OPTIONS}
          value={choices.tone}
          onChange={(tone) => updateChoices({ tone }, generation !== null && tone !== choices.tone)}
        />
      )}
      {choices.action === "custom" && (
        <TextField
          autoFocus
          isLabelHidden
          label="Instruction"
          placeholder="Translate into Portuguese"
          returnKeyType="send"
          value={choices.instruction}
          onChangeText={(instruction) => updateChoices({ instruction }, false)}
          onSubmitEditing={startRequest}
          trailing={<IconButton icon={ArrowUp} label="Send instruction" onPress={startRequest} />}
        />
      )}
      <PreviewCard
        generation={generation}
        answer={answer}
        scope={choices.scope}
        onScopeChange={
          hasSelection ? (scope) => updateChoices({ scope }, generation !== null) : undefined
        }
        onStop={stopGeneration}
        onRetry={startRequest}
      >
        {choices.action === "rewrite" && !unavailableMessage ? (
          <Button variant="primary" label={`Make it ${choices.tone}`} onPress={startRequest} />
        ) : (
          <Text role="status" color="ink3" align="center">
            {unavailableMessage ?? "The answer appears here first"}
          </Text>
        )}
      </PreviewCard>
    </Dialog>
  );
}
