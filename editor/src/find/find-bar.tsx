import CaseSensitive from "@lucide/icons/icons/case-sensitive";
import ChevronDown from "@lucide/icons/icons/chevron-down";
import ChevronUp from "@lucide/icons/icons/chevron-up";
import X from "@lucide/icons/icons/x";
import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from "react";
import type { EditorContext } from "../context";
import { IconButton } from "../overlays/icon-button";
import { useEditorContext } from "../overlays/layer";
import { keepFocus } from "../overlays/popover";
import { closeFind, findNext, findPrevious, setFindQuery, type FindCommand } from "./find-state";
import { replaceAll, replaceCurrent } from "./replace";

const MAX_PREFILL_LENGTH = 200;
const INPUT_PROPS = {
  className: "overlay-input",
  dir: "auto",
  autoCapitalize: "off",
  autoCorrect: "off",
  spellCheck: false,
};

interface FindBarProps {
  openCount: number;
  matchCount: number;
  /** -1 if the selection is not a match. */
  matchIndex: number;
}

/** ProseMirror scrolls only to a selection that has the focus. */
function revealCurrentMatch({ frame, config }: EditorContext, bar: Element | null): void {
  const match = frame.paper.querySelector(".find-current, .find-current-block");
  if (!match || !bar) return;
  const { top, bottom } = match.getBoundingClientRect();
  const visibleBottom = frame.scroller.getBoundingClientRect().bottom - config.bottomInset;
  const isVisible = top >= bar.getBoundingClientRect().bottom && bottom <= visibleBottom;
  match.scrollIntoView({ block: isVisible ? "nearest" : "center", inline: "nearest" });
}

function formatPosition({ matchCount, matchIndex }: FindBarProps): string {
  if (!matchCount) return "No results";
  const total = matchCount.toLocaleString("en");
  return matchIndex < 0 ? `${total} found` : `${(matchIndex + 1).toLocaleString("en")} of ${total}`;
}

export function FindBar(props: FindBarProps): ReactNode {
  const context = useEditorContext();
  const { binding } = context;
  const barRef = useRef<HTMLDivElement>(null);
  const inputRef = useRef<HTMLInputElement>(null);
  const [query, setQuery] = useState("");
  const [isCaseSensitive, setIsCaseSensitive] = useState(false);
  const [replacement, setReplacement] = useState("");

  function runCommand(command: FindCommand): void {
    command(binding);
    revealCurrentMatch(context, barRef.current);
  }

  function updateQuery(newQuery: string, matchesCase = isCaseSensitive): void {
    setQuery(newQuery);
    setIsCaseSensitive(matchesCase);
    runCommand(setFindQuery(newQuery, matchesCase));
  }

  const focusQuery = useEffectEvent((input: HTMLInputElement) => {
    const { $from, $to, from, to, empty } = binding.state.selection;
    if (
      !empty &&
      $from.sameParent($to) &&
      $from.parent.isTextblock &&
      to - from <= MAX_PREFILL_LENGTH
    ) {
      input.value = binding.state.doc.textBetween(from, to);
      updateQuery(input.value);
    }
    input.focus({ preventScroll: true });
    input.select();
  });
  useLayoutEffect(() => {
    if (inputRef.current) focusQuery(inputRef.current);
  }, [props.openCount]);

  function closeBar(): void {
    closeFind(binding.state, binding.dispatch);
    if (context.config.layout === "desktop") context.focusBody();
  }

  function runOnEnter(event: KeyboardEvent, command: FindCommand): void {
    if (event.key === "Enter" && !event.nativeEvent.isComposing) runCommand(command);
  }

  const getButtonProps = (command: FindCommand) => ({
    disabled: !props.matchCount,
    onMouseDown: keepFocus,
    onClick: () => runCommand(command),
  });

  return (
    <div className="find-anchor">
      <div
        ref={barRef}
        role="search"
        aria-label="Find in page"
        className="find-bar"
        onKeyDown={({ key }) => key === "Escape" && closeBar()}
      >
        <div className="find-field">
          <input
            {...INPUT_PROPS}
            ref={inputRef}
            aria-label="Find"
            placeholder="Find"
            enterKeyHint="search"
            onChange={({ target }) => updateQuery(target.value)}
            onKeyDown={(event) => runOnEnter(event, event.shiftKey ? findPrevious : findNext)}
          />
          <span role="status">{query && formatPosition(props)}</span>
          <IconButton
            icon={CaseSensitive}
            label="Match case"
            aria-pressed={isCaseSensitive}
            onMouseDown={keepFocus}
            onClick={() => updateQuery(query, !isCaseSensitive)}
          />
        </div>
        <div className="find-buttons">
          <IconButton icon={ChevronUp} label="Previous match" {...getButtonProps(findPrevious)} />
          <IconButton icon={ChevronDown} label="Next match" {...getButtonProps(findNext)} />
          <IconButton icon={X} label="Close find" onClick={closeBar} />
        </div>
        {context.isEditable && (
          <>
            <input
              {...INPUT_PROPS}
              aria-label="Replace with"
              placeholder="Replace with"
              value={replacement}
              onChange={({ target }) => setReplacement(target.value)}
              onKeyDown={(event) => runOnEnter(event, replaceCurrent(replacement))}
            />
            <div className="find-buttons">
              <button
                type="button"
                className="overlay-button"
                {...getButtonProps(replaceCurrent(replacement))}
              >
                Replace
              </button>
              <button
                type="button"
                className="overlay-button"
                aria-label="Replace all"
                {...getButtonProps(replaceAll(replacement))}
              >
                All
              </button>
            </div>
          </>
        )}
      </div>
    </div>
  );
}
