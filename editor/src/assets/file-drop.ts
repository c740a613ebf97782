import type { Plugin } from "prosemirror-state";
import { findPartitionIndex } from "@sheaf/core/sequences";
import type { EditorContext } from "../context";
import { findBlockById, getBlockId, getIndent, type BlockEntry } from "../document/block-queries";
import { createBlockNode } from "../document/conversion";
import { getBlockRect, listVisibleBlocks } from "../drag/block-geometry";
import { createListenerPlugin } from "../plugins/listeners";
import { createElement } from "../session/elements";
import { insertAtCaret, storeFiles } from "./requests";

/** The block below the gap that is nearest to `y`. Undefined at the end of the document. */
function findBlockBelow({ view }: EditorContext, y: number): BlockEntry | undefined {
  const blocks = listVisibleBlocks(view);
  const index = findPartitionIndex(blocks, (block) => {
    const { top, height } = getBlockRect(view, block);
    return top + height / 2 > y;
  });
  const last = blocks.at(-1);
  // An empty last paragraph stays last, as the place to go on writing.
  const endsEmpty = last?.node.type.name === "paragraph" && last.node.content.size === 0;
  return blocks[index] ?? (endsEmpty ? last : undefined);
}

function positionLine(context: EditorContext, line: HTMLElement, y: number): void {
  const { view, frame } = context;
  const block = findBlockBelow(context, y);
  const page = frame.page.getBoundingClientRect();
  const body = view.dom.getBoundingClientRect();
  const top = block ? getBlockRect(view, block).top : body.bottom;
  line.style.width = `${body.width}px`;
  line.style.translate = `${body.left - page.left}px ${top - page.top}px`;
}

async function dropFiles(context: EditorContext, files: FileList, y: number): Promise<void> {
  const target = findBlockBelow(context, y);
  const targetId = target && getBlockId(target.node);
  const blocks = await storeFiles(context, files);
  // The only paragraph of an empty document has no id.
  if (targetId === null) return insertAtCaret(context, blocks);
  const { doc, schema, tr } = context.binding.state;
  const below = targetId ? findBlockById(doc, targetId) : null;
  const indent = below ? getIndent(below.node) : 0;
  const nodes = blocks.map((block) =>
    createBlockNode(schema, { ...block, props: { ...block.props, indent } }),
  );
  context.binding.dispatch(tr.insert(below?.pos ?? doc.content.size - 1, nodes));
}

/** Accepts files anywhere on the page. Left alone, the browser would navigate to them. */
export function createFileDropPlugin(context: EditorContext): Plugin {
  return createListenerPlugin((signal) => {
    const { page, scroller } = context.frame;
    const line = createElement("div", "drop-line file-drop-line");

    function handleDrag(event: DragEvent): void {
      const { dataTransfer, clientY, type } = event;
      if (!dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      event.stopPropagation();
      dataTransfer.dropEffect = context.isEditable ? "copy" : "none";
      if (!context.isEditable) return;
      if (type === "dragover") return positionLine(context, page.appendChild(line), clientY);
      line.remove();
      if (type === "drop") void dropFiles(context, dataTransfer.files, clientY);
    }

    for (const type of ["dragover", "dragleave", "drop"] as const) {
      scroller.addEventListener(type, handleDrag, { signal, capture: true });
    }
    signal.addEventListener("abort", () => line.remove());
  });
}
