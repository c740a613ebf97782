import Check from "@lucide/icons/icons/check";
import { useEffect, useId, useState, type KeyboardEvent, type ReactNode } from "react";
import type { EditorContext } from "../context";
import type { Anchor } from "./anchors";
import { Icon } from "./icon";
import type { MenuItem } from "./menu";
import { Popup } from "./popup";
import { revealRow } from "./reveal-row";
import { SearchField } from "./search-field";

type PickerItem = Pick<MenuItem, "label" | "isChecked" | "run">;

interface PickerOptions {
  title: string;
  searchLabel: string;
  anchor: Anchor;
  getItems(query: string): PickerItem[];
}

/** Opens a list that is too long for a menu, with a field that filters it. */
export function openPicker({ overlays }: EditorContext, options: PickerOptions): void {
  overlays.showPopup((close) => (
    <Popup title={options.title} anchor={options.anchor} className="picker" onClose={close}>
      <Picker {...options} onClose={close} />
    </Popup>
  ));
}

function Picker(props: PickerOptions & { onClose: () => void }): ReactNode {
  const id = useId();
  const [query, setQuery] = useState("");
  const items = props.getItems(query.trim());
  const [activeIndex, setActiveIndex] = useState(() => items.findIndex((item) => item.isChecked));
  // An effect instead of a ref, because a sheet has no layout until it has opened.
  useEffect(() => revealRow(document.getElementById(`${id}-${activeIndex}`)), [id, activeIndex]);

  function chooseItem(item: PickerItem): void {
    props.onClose();
    item.run?.();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const item = items[activeIndex];
    if (event.key === "ArrowDown") setActiveIndex(Math.min(activeIndex + 1, items.length - 1));
    else if (event.key === "ArrowUp") setActiveIndex(Math.max(activeIndex - 1, 0));
    else if (event.key === "Enter" && item) chooseItem(item);
    else return;
    event.preventDefault();
  }

  return (
    <>
      <SearchField
        label={props.searchLabel}
        role="combobox"
        aria-expanded
        aria-controls={id}
        aria-activedescendant={items[activeIndex] && `${id}-${activeIndex}`}
        value={query}
        onKeyDown={handleKeyDown}
        onChange={({ target }) => {
          setQuery(target.value);
          setActiveIndex(0);
        }}
      />
      {items.length === 0 && (
        <div role="status" className="suggestions-empty">
          No results
        </div>
      )}
      <div id={id} role="listbox" aria-label={props.title} className="overlay-list">
        {items.map((item, index) => (
          <div
            key={item.label}
            id={`${id}-${index}`}
            role="option"
            aria-selected={index === activeIndex}
            className="overlay-row"
            data-active={index === activeIndex || undefined}
            onMouseMove={() => setActiveIndex(index)}
            onClick={() => chooseItem(item)}
          >
            <span className="overlay-label">{item.label}</span>
            {item.isChecked && <Icon icon={Check} />}
          </div>
        ))}
      </div>
    </>
  );
}
