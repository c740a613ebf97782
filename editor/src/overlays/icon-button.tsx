import type { ComponentProps, ReactNode } from "react";
import { Icon, type IconData } from "./icon";
import { listKeyCaps } from "./key-hint";

interface IconButtonProps extends ComponentProps<"button"> {
  icon: IconData;
  /** The accessible name and the tooltip. */
  label: string;
  shortcut?: string;
}

export function IconButton({ icon, label, shortcut, ...props }: IconButtonProps): ReactNode {
  const title = shortcut ? `${label} (${listKeyCaps(shortcut).join(" ")})` : label;
  return (
    <button type="button" className="overlay-button" aria-label={label} title={title} {...props}>
      <Icon icon={icon} />
    </button>
  );
}
