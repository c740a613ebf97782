import type { ReactNode } from "react";
import type { Anchor } from "../overlays/anchors";
import { Icon } from "../overlays/icon";
import { KeyHint } from "../overlays/key-hint";
import { keepFocus, Popover } from "../overlays/popover";
import { revealRow } from "../overlays/reveal-row";
import type { Suggestion } from "./source";

export const SUGGESTION_LIST_ID = "editor-suggestions";

export function getOptionId(index: number): string {
  return `${SUGGESTION_LIST_ID}-${index}`;
}

/** Groups are in the order of their first items. */
export function groupSuggestions(items: readonly Suggestion[]): Suggestion[][] {
  const names = new Set(items.map(({ group }) => group));
  return Array.from(names, (name) => items.filter(({ group }) => group === name));
}

interface SuggestionListProps {
  label: string;
  anchor: Anchor;
  items: readonly Suggestion[];
  activeIndex: number;
  hasColumns: boolean;
  onActivate: (index: number) => void;
  onChoose: (item: Suggestion) => void;
}

export function SuggestionList(props: SuggestionListProps): ReactNode {
  const { label, anchor, items, activeIndex, hasColumns, onActivate, onChoose } = props;

  function renderOption(item: Suggestion): ReactNode {
    const index = items.indexOf(item);
    return (
      <div
        key={index}
        id={getOptionId(index)}
        ref={index === activeIndex ? revealRow : null}
        role="option"
        aria-selected={index === activeIndex}
        className="overlay-row"
        onMouseMove={() => index !== activeIndex && onActivate(index)}
        onClick={() => onChoose(item)}
      >
        <span className="suggestion-tile" aria-hidden>
          {item.leading ?? (item.icon && <Icon icon={item.icon} />)}
        </span>
        <span className="overlay-label">{item.label}</span>
        {item.detail && <span className="suggestion-detail">{item.detail}</span>}
        {item.shorthand && (
          <span className="suggestion-shorthand" aria-hidden>
            {item.shorthand}
          </span>
        )}
      </div>
    );
  }

  function renderGroup(groupItems: Suggestion[]): ReactNode {
    const name = groupItems[0]?.group;
    return (
      <div key={name ?? ""} role="group" aria-label={name}>
        {name && (
          <div className="suggestion-heading" aria-hidden>
            {name}
          </div>
        )}
        {groupItems.map(renderOption)}
      </div>
    );
  }

  return (
    <Popover
      anchor={anchor}
      className="suggestions"
      data-columns={hasColumns || undefined}
      onMouseDown={keepFocus}
    >
      {items.length ? (
        <div id={SUGGESTION_LIST_ID} role="listbox" aria-label={label} className="overlay-list">
          {groupSuggestions(items).map(renderGroup)}
        </div>
      ) : (
        <div role="status" className="suggestions-empty">
          No results
        </div>
      )}
      <footer aria-hidden>
        <KeyHint shortcut="ArrowUp+ArrowDown" /> Move
        <KeyHint shortcut="Enter" /> Insert
        <KeyHint shortcut="Escape" /> Close
      </footer>
    </Popover>
  );
}
