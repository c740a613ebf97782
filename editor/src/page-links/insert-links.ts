import type { DocumentTarget } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";
import type { Transaction } from "prosemirror-state";
import { insertBlock } from "../commands/insert-block";
import type { EditorContext } from "../context";

export type LinkInserter = (context: EditorContext, documentId: string) => void;

export function replaceSelectionWithMention(tr: Transaction, target: DocumentTarget): Transaction {
  return tr.replaceSelectionWith(tr.doc.type.schema.node("page_mention", target), false);
}

export const insertMention: LinkInserter = ({ binding }, documentId) => {
  const tr = replaceSelectionWithMention(binding.state.tr, { documentId, blockId: null });
  if (!tr.selection.$to.nodeAfter?.text?.startsWith(" ")) tr.insertText(" ");
  binding.dispatch(tr.scrollIntoView());
};

export const insertPageLink: LinkInserter = ({ binding }, documentId) => {
  const command = insertBlock({ type: "page_link", props: { documentId }, runs: null });
  command(binding.state, binding.dispatch);
};

function removeLinks({ binding }: EditorContext, documentId: string, title: string): void {
  const { tr, doc, schema } = binding.state;
  doc.descendants((node, pos) => {
    if (node.attrs.documentId !== documentId) return;
    const from = tr.mapping.map(pos);
    tr.replaceWith(from, from + node.nodeSize, node.isInline && title ? schema.text(title) : []);
  });
  binding.dispatch(tr);
}

/**
 * Inserts the link before the page exists, so that typing continues after it. Returns the page's
 * id or, if the host refused, null.
 */
export async function createLinkedPage(
  context: EditorContext,
  title: string,
  insertLink: LinkInserter,
  { willOpen = false } = {},
): Promise<string | null> {
  const id = createId();
  const creation = context.host.sendRequest("createPage", { id, title, willOpen });
  context.pages.addPendingPage(id, title);
  insertLink(context, id);
  try {
    await creation;
    return id;
  } catch (error) {
    removeLinks(context, id, title);
    if (error instanceof Error) context.send({ type: "notice", message: error.message });
    return null;
  }
}
