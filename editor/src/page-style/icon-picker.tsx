import { matchSorter, rankings } from "match-sorter";
import { startTransition, useEffect, useState, type KeyboardEvent, type ReactNode } from "react";
import type { EditorContext } from "../context";
import { Popup } from "../overlays/popup";
import { SearchField } from "../overlays/search-field";
import { loadEmojiGroups, type IconGroup } from "./icon-choices";
import { PageIcon } from "./page-icon";

const MAX_RESULTS = 120;

interface IconPickerProps {
  /** Listed above the emoji. */
  leadingGroups?: IconGroup[];
  value: string | null;
  onChoose: (icon: string) => void;
  /** Shown beside the search field. */
  children?: ReactNode;
}

function searchGroups(groups: IconGroup[], query: string): IconGroup[] {
  const allChoices = groups.flatMap((group) => group.choices);
  const options = { keys: ["label", "keywords"], threshold: rankings.WORD_STARTS_WITH };
  const choices = matchSorter(allChoices, query, options).slice(0, MAX_RESULTS);
  // The system's emoji keyboard also offers skin tones and emoji that are newer than the data.
  const [first] = new Intl.Segmenter().segment(query);
  if (first && /\p{Extended_Pictographic}|\p{Regional_Indicator}/u.test(first.segment)) {
    choices.unshift({ value: first.segment, label: first.segment, keywords: [] });
  }
  return choices.length ? [{ title: "Results", choices }] : [];
}

/** Each grid is one tab stop, and the arrow keys move within it. */
function moveFocusInGrid(event: KeyboardEvent<HTMLElement>): void {
  const grid = event.currentTarget;
  const columnCount = getComputedStyle(grid).gridTemplateColumns.split(" ").length;
  const offsets: Record<string, number> = {
    ArrowLeft: -1,
    ArrowRight: 1,
    ArrowUp: -columnCount,
    ArrowDown: columnCount,
  };
  const offset = offsets[event.key];
  if (!offset) return;
  event.preventDefault();
  const buttons = Array.from(grid.querySelectorAll("button"));
  buttons[buttons.findIndex((button) => button === event.target) + offset]?.focus();
}

export function IconPicker({
  leadingGroups = [],
  value,
  onChoose,
  children,
}: IconPickerProps): ReactNode {
  const [query, setQuery] = useState("");
  const [emojiGroups, setEmojiGroups] = useState<IconGroup[]>([]);
  const [loadStatus, setLoadStatus] = useState("Loading emoji…");
  useEffect(() => {
    loadEmojiGroups().then(
      (groups) => startTransition(() => setEmojiGroups(groups)),
      () => setLoadStatus("Emoji couldn’t be loaded. You can still type one above."),
    );
  }, []);

  const allGroups = [...leadingGroups, ...emojiGroups];
  const groups = query.trim() ? searchGroups(allGroups, query.trim()) : allGroups;
  const firstChoice = groups[0]?.choices[0];
  const status = emojiGroups.length ? !firstChoice && "No results" : loadStatus;

  function chooseFirstResult(event: KeyboardEvent): void {
    if (event.key !== "Enter" || !query || !firstChoice) return;
    event.preventDefault();
    onChoose(firstChoice.value);
  }

  return (
    <>
      <div className="icon-search">
        <SearchField
          label="Search icons"
          value={query}
          onChange={({ target }) => setQuery(target.value)}
          onKeyDown={chooseFirstResult}
        />
        {children}
      </div>
      <div key={query} className="overlay-list">
        {groups.map(({ title, choices }) => (
          <div key={title} role="group" aria-label={title} className="icon-group">
            <div className="suggestion-heading" aria-hidden>
              {title}
            </div>
            <div className="icon-grid" onKeyDown={moveFocusInGrid}>
              {choices.map((choice, index) => (
                <button
                  key={choice.value}
                  type="button"
                  className="overlay-button"
                  aria-label={choice.label}
                  aria-pressed={choice.value === value}
                  tabIndex={index ? -1 : 0}
                  onClick={() => onChoose(choice.value)}
                >
                  <PageIcon icon={choice.value} />
                </button>
              ))}
            </div>
          </div>
        ))}
        {status && (
          <div role="status" className="suggestions-empty">
            {status}
          </div>
        )}
      </div>
    </>
  );
}

export function openEmojiPicker(
  { overlays }: EditorContext,
  anchor: Element,
  value: string,
  onChoose: (emoji: string) => void,
): void {
  overlays.showPopup((close) => (
    <Popup title="Icon" anchor={anchor} className="style-panel" onClose={close}>
      <IconPicker
        value={value}
        onChoose={(emoji) => {
          close();
          onChoose(emoji);
        }}
      />
    </Popup>
  ));
}
