import { useId, useState, type ReactNode, type SyntheticEvent } from "react";
import { findLink, parseTypedHref, removeLink, setLink } from "../commands/links";
import type { EditorContext } from "../context";
import { createSelectionAnchor } from "../overlays/anchors";
import { useEditorContext } from "../overlays/layer";
import { AnchoredPopup } from "../overlays/popup";

interface LinkFormProps {
  initialHref: string;
  /** Null for a new link on selected text, which keeps that text. */
  initialText: string | null;
  onClose: () => void;
}

function LinkForm({ initialHref, initialText, onClose }: LinkFormProps): ReactNode {
  const { binding } = useEditorContext();
  const errorId = useId();
  const [address, setAddress] = useState(initialHref);
  const [text, setText] = useState(initialText ?? "");
  const [isInvalid, setIsInvalid] = useState(false);

  function submitLink(event: SyntheticEvent): void {
    event.preventDefault();
    const href = parseTypedHref(address);
    if (!href) return setIsInvalid(true);
    setLink(href, text === initialText ? undefined : text.trim())(binding.state, binding.dispatch);
    onClose();
  }

  function submitRemoval(): void {
    removeLink(binding.state, binding.dispatch);
    onClose();
  }

  return (
    <form className="link-form" onSubmit={submitLink}>
      <label>
        <span>Address</span>
        <input
          data-autofocus
          className="overlay-input"
          inputMode="url"
          enterKeyHint="done"
          autoCapitalize="off"
          autoCorrect="off"
          spellCheck={false}
          placeholder="Paste or type a link"
          aria-invalid={isInvalid}
          aria-describedby={isInvalid ? errorId : undefined}
          value={address}
          onFocus={({ target }) => target.select()}
          onChange={({ target }) => {
            setAddress(target.value);
            setIsInvalid(false);
          }}
        />
      </label>
      {isInvalid && (
        <div id={errorId} role="alert">
          Enter a web address, an email address or a phone number.
        </div>
      )}
      {initialText !== null && (
        <label>
          <span>Text to show</span>
          <input
            className="overlay-input"
            value={text}
            onChange={({ target }) => setText(target.value)}
          />
        </label>
      )}
      <footer>
        <button
          type="button"
          className="overlay-button"
          onClick={initialHref ? submitRemoval : onClose}
        >
          {initialHref ? "Remove link" : "Cancel"}
        </button>
        <button type="submit" className="overlay-button">
          {initialHref ? "Save" : "Add link"}
        </button>
      </footer>
    </form>
  );
}

/** Adds a link at the selection, or edits the one that is there. */
export function openLinkForm({ binding, overlays, view }: EditorContext): void {
  const { doc, selection } = binding.state;
  const link = findLink(selection);
  const newLinkText = selection.empty ? "" : null;
  const anchor = createSelectionAnchor(view);
  overlays.showPopup((close) => (
    <AnchoredPopup title={link ? "Edit link" : "Add link"} anchor={anchor} onClose={close}>
      <LinkForm
        initialHref={link?.href ?? ""}
        initialText={link ? doc.textBetween(link.from, link.to) : newLinkText}
        onClose={close}
      />
    </AnchoredPopup>
  ));
}
