import Check from "@lucide/icons/icons/check";
import ChevronDown from "@lucide/icons/icons/chevron-down";
import Copy from "@lucide/icons/icons/copy";
import { getLanguageLabel } from "@sheaf/formats/highlight";
import { formatLineNumbers } from "@sheaf/formats/page";
import type { Node } from "prosemirror-model";
import type { NodeView } from "prosemirror-view";
import { addControls, createBlockView } from "../blocks/block-view";
import { setBlockAttribute } from "../commands/block-attribute";
import type { EditorContext } from "../context";
import { getBlockId } from "../document/block-queries";
import { createButton, createElement, createIcon } from "../session/elements";
import { openLanguagePicker } from "./language-picker";

const COPY_FEEDBACK_MS = 1500;

function createCopyButton(copyCode: () => void): HTMLButtonElement {
  const button = createButton({
    className: "paper-button",
    label: "Copy code",
    onClick() {
      copyCode();
      button.replaceChildren(createIcon(Check), "Copied");
      setTimeout(resetContent, COPY_FEEDBACK_MS);
    },
  });
  const resetContent = () => button.replaceChildren(createIcon(Copy), "Copy");
  resetContent();
  return button;
}

export function createCodeView(context: EditorContext, initialNode: Node): NodeView {
  let node = initialNode;
  const languageLabel = createElement("span", "");
  const languageButton = createButton({
    className: "paper-button",
    label: "Language",
    icon: context.isEditable ? ChevronDown : undefined,
    onClick(button) {
      const id = getBlockId(node);
      openLanguagePicker(context, button, node.attrs.language, (language) =>
        setBlockAttribute(context.binding, id, "language", language),
      );
    },
  });
  languageButton.prepend(languageLabel);
  languageButton.disabled = !context.isEditable;
  const copyButton = createCopyButton(() => context.send({ type: "copy", text: node.textContent }));

  const blockView = createBlockView(initialNode, (dom, newNode) => {
    node = newNode;
    languageLabel.textContent = getLanguageLabel(node.attrs.language);
    languageButton.setAttribute("aria-label", `Language: ${languageLabel.textContent}`);
    dom.querySelector("pre")?.setAttribute("data-lines", formatLineNumbers(node.textContent));
  });
  const header = blockView.dom.querySelector(".code-header")!;
  header.append(languageButton, copyButton);
  return addControls(blockView, header);
}
