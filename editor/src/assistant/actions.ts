import Sparkles from "@lucide/icons/icons/sparkles";
import { ASSISTANT_ACTION_ID } from "@sheaf/core/editor-messages";
import { FLAGS } from "@sheaf/core/flags";
import type { EditorAction } from "../actions/action";

const assistantAction: EditorAction = {
  id: ASSISTANT_ACTION_ID,
  label: "Ask AI",
  icon: Sparkles,
  group: "Assistant",
  surfaces: ["slash", "bubble", "context"],
  keywords: ["assistant", "brainstorm", "summarise", "summarize", "rewrite", "grammar"],
  run: (context) =>
    context.send({
      type: "assistantRequested",
      hasSelection: !context.binding.state.selection.empty,
    }),
};

export const ASSISTANT_ACTIONS: EditorAction[] = FLAGS.ai_enabled ? [assistantAction] : [];
