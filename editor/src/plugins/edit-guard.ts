import { LIMIT_MESSAGES, LIMITS } from "@sheaf/core/limits";
import { Plugin, type EditorState, type Transaction } from "prosemirror-state";
import { isFromModel } from "../binding/binding";
import type { EditorContext } from "../context";
import { countBlocks, findBlockAt, findBlockById, getBlockId } from "../document/block-queries";

type LimitName = keyof typeof LIMIT_MESSAGES;

/** Two legal edits can merge to more than a limit, so only further growth is refused. */
function findExceededLimit(tr: Transaction, { doc }: EditorState): LimitName | undefined {
  const sizes: [name: LimitName, before: number, after: number][] = [
    ["blocksPerDocument", countBlocks(doc), countBlocks(tr.doc)],
  ];
  const block = findBlockAt(tr.selection.$from)?.node;
  if (block?.type.name === "table") {
    const oldTable = findBlockById(doc, getBlockId(block) ?? "")?.node;
    sizes.push(
      ["tableRows", oldTable?.childCount ?? 0, block.childCount],
      ["tableColumns", oldTable?.firstChild?.childCount ?? 0, block.child(0).childCount],
    );
  }
  return sizes.find(([name, before, after]) => after > LIMITS[name] && after > before)?.[0];
}

/** Refuses every edit to a read-only document, and with a notice, an edit that passes a limit. */
export function createEditGuardPlugin(context: Pick<EditorContext, "isEditable" | "send">): Plugin {
  return new Plugin({
    filterTransaction(tr, state) {
      if (!tr.docChanged || isFromModel(tr)) return true;
      if (!context.isEditable) return false;
      const limit = findExceededLimit(tr, state);
      if (limit) context.send({ type: "notice", message: LIMIT_MESSAGES[limit] });
      return !limit;
    },
  });
}
