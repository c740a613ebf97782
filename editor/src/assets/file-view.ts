import Download from "@lucide/icons/icons/download";
import { readProps } from "@sheaf/core/blocks";
import { getFileName, renderFileSummary } from "@sheaf/formats/html";
import type { Node } from "prosemirror-model";
import type { NodeView } from "prosemirror-view";
import { addControls, createBlockView } from "../blocks/block-view";
import type { EditorContext } from "../context";
import { createButton, createElement } from "../session/elements";
import { openAsset } from "./requests";
import { createUploadBadge } from "./upload-badge";

export function createFileView(context: EditorContext, node: Node): NodeView {
  const props = readProps("file", node.attrs);
  const badge = createUploadBadge(context, props.assetId ?? "");

  async function downloadFile(button: HTMLButtonElement): Promise<void> {
    button.disabled = true;
    await openAsset(context, node);
    button.disabled = false;
  }

  const button = createButton({
    className: "overlay-button file-download",
    label: `Download ${getFileName(props)}`,
    icon: Download,
    onClick: (target) => void downloadFile(target),
  });
  const controls = createElement("div", "file-controls", badge.element, button);
  const blockView = createBlockView(node);
  const card = blockView.dom.querySelector(".file-card")!;
  card.innerHTML = renderFileSummary(props);
  card.append(controls);
  card.addEventListener("dblclick", () => button.click());

  return {
    ...addControls(blockView, controls),
    update: (newNode) => newNode.sameMarkup(node),
    destroy: badge.destroy,
  };
}
