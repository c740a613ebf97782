import type { Node } from "prosemirror-model";
import { useState, type ReactNode, type SyntheticEvent } from "react";
import { setBlockAttribute } from "../commands/block-attribute";
import type { EditorContext } from "../context";
import { findBlockById, getBlockId } from "../document/block-queries";
import { getBlockElement } from "../drag/block-geometry";
import { useEditorContext } from "../overlays/layer";
import { AnchoredPopup } from "../overlays/popup";

function AltTextForm({ node, onClose }: { node: Node; onClose: () => void }): ReactNode {
  const { binding } = useEditorContext();
  const [text, setText] = useState<string>(node.attrs.alt);

  function submitText(event: SyntheticEvent): void {
    event.preventDefault();
    setBlockAttribute(binding, getBlockId(node), "alt", text.trim());
    onClose();
  }

  return (
    <form className="link-form" onSubmit={submitText}>
      <label>
        <span>Description for screen readers</span>
        <input
          data-autofocus
          className="overlay-input"
          enterKeyHint="done"
          placeholder="What does this image show?"
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
      </label>
      <footer>
        <button type="button" className="overlay-button" onClick={onClose}>
          Cancel
        </button>
        <button type="submit" className="overlay-button">
          Save
        </button>
      </footer>
    </form>
  );
}

export function openAltTextForm({ overlays, view }: EditorContext, node: Node): void {
  const block = findBlockById(view.state.doc, getBlockId(node) ?? "");
  if (!block) return;
  const anchor = getBlockElement(view, block);
  overlays.showPopup((close) => (
    <AnchoredPopup title="Alt text" anchor={anchor} placement="bottom" onClose={close}>
      <AltTextForm node={node} onClose={close} />
    </AnchoredPopup>
  ));
}
