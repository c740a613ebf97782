import MessageCircle from "@lucide/icons/icons/message-circle";
import { COMMENT_ACTION } from "@sheaf/core/editor-messages";
import type { EditorAction } from "../actions/action";
import type { EditorContext } from "../context";
import { createCommentAnchor } from "./comment-anchors";

export const COLLABORATION_ACTIONS: EditorAction[] = [
  {
    ...COMMENT_ACTION,
    label: "Comment",
    icon: MessageCircle,
    group: "Comments",
    surfaces: ["bubble", "context"],
    allowsReadOnly: true,
    run(context: EditorContext): void {
      const { model, state } = context.binding;
      context.send({
        type: "commentRequested",
        anchor: createCommentAnchor(model, state.selection),
      });
    },
  },
];
