import Check from "@lucide/icons/icons/check";
import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import { Fragment, useId, useState, type KeyboardEvent, type ReactNode } from "react";
import type { EditorContext } from "../context";
import type { Anchor } from "./anchors";
import { Icon, type IconData } from "./icon";
import { KeyHint } from "./key-hint";
import { Popup } from "./popup";
import { revealRow } from "./reveal-row";

export interface MenuItem {
  label: string;
  icon?: IconData;
  /** Drawn instead of `icon`, such as a colour swatch. */
  leading?: ReactNode;
  /** Such as "Mod+Shift+M". */
  shortcut?: string;
  /** A line is drawn between neighbours whose `section` differs. */
  section?: string;
  /** Makes the item one choice of several. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** Makes the item open a submenu. */
  items?: MenuItem[];
  /** Runs after the menu has closed. */
  run?(): void;
}

interface MenuOptions {
  title: string;
  anchor: Anchor;
  items: MenuItem[];
  /** Runs when the menu closes without a choice. */
  onDismiss?(): void;
}

/** Opens a popover menu on the desktop and a bottom sheet on the phone. */
export function openMenu({ overlays }: EditorContext, options: MenuOptions): void {
  const { title, anchor, items, onDismiss } = options;
  overlays.showPopup((close) => {
    function closeMenu(item?: MenuItem): void {
      close();
      if (item) item.run?.();
      else onDismiss?.();
    }
    return (
      <Popup title={title} anchor={anchor} onClose={() => closeMenu()}>
        <Menu title={title} rootItems={items} onClose={closeMenu} />
      </Popup>
    );
  });
}

interface MenuProps {
  title: string;
  rootItems: MenuItem[];
  onClose: (item?: MenuItem) => void;
}

/** The index that `key` moves to: an arrow key, Home, End or a label's first letter. Otherwise -1. */
function findNextIndex(items: MenuItem[], index: number, key: string): number {
  if (key === "ArrowDown") return (index + 1) % items.length;
  if (key === "ArrowUp") return (index > 0 ? index : items.length) - 1;
  if (key === "Home") return 0;
  if (key === "End") return items.length - 1;
  const initials = items.map(({ label }) => label.charAt(0).toLowerCase());
  const laterIndex = initials.indexOf(key.toLowerCase(), index + 1);
  return laterIndex < 0 ? initials.indexOf(key.toLowerCase()) : laterIndex;
}

function Menu({ title, rootItems, onClose }: MenuProps): ReactNode {
  const id = useId();
  const [parent, setParent] = useState<MenuItem | null>(null);
  const [activeIndex, setActiveIndex] = useState(-1);
  const backItem: MenuItem = { label: "Back", icon: ChevronLeft, section: "back" };
  const items = parent?.items ? [backItem, ...parent.items] : rootItems;

  function chooseItem(item: MenuItem): void {
    if (item !== backItem && !item.items) return onClose(item);
    setActiveIndex(parent ? rootItems.indexOf(parent) : 1);
    setParent(parent ? null : item);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const { key } = event;
    if (event.ctrlKey || event.metaKey || key === "Escape") return;
    event.preventDefault();
    const item = items[activeIndex];
    const nextIndex = findNextIndex(items, activeIndex, key);
    if (nextIndex >= 0) setActiveIndex(nextIndex);
    else if (key === "Tab") onClose();
    else if (key === "ArrowLeft" && parent) chooseItem(backItem);
    else if (key === "ArrowRight" && item?.items) chooseItem(item);
    else if ((key === "Enter" || key === " ") && item) chooseItem(item);
  }

  return (
    <div
      role="menu"
      aria-label={parent?.label ?? title}
      aria-activedescendant={activeIndex < 0 ? undefined : `${id}-${activeIndex}`}
      tabIndex={0}
      data-autofocus
      className="overlay-menu overlay-list"
      onKeyDown={handleKeyDown}
    >
      {items.map((item, index) => (
        <Fragment key={index}>
          {index > 0 && item.section !== items[index - 1]?.section && <hr />}
          <div
            id={`${id}-${index}`}
            ref={index === activeIndex ? revealRow : null}
            role={item.isChecked === undefined ? "menuitem" : "menuitemradio"}
            aria-checked={item.isChecked}
            aria-haspopup={item.items && "menu"}
            className="overlay-row"
            data-active={index === activeIndex || undefined}
            data-destructive={item.isDestructive || undefined}
            onMouseMove={() => setActiveIndex(index)}
            onClick={() => chooseItem(item)}
          >
            {item.leading ?? (item.icon && <Icon icon={item.icon} />)}
            <span className="overlay-label">{item.label}</span>
            {item.isChecked && <Icon icon={Check} />}
            {item.shortcut && !item.isChecked && <KeyHint shortcut={item.shortcut} />}
            {item.items && <Icon icon={ChevronRight} />}
          </div>
        </Fragment>
      ))}
    </div>
  );
}
