import type { ComponentProps, ReactNode } from "react";
import { useEditorContext } from "./layer";

/** Filters a popup's choices. On the phone it waits for a tap, since the keyboard would cover them. */
export function SearchField({
  label,
  ...props
}: ComponentProps<"input"> & { label: string }): ReactNode {
  const { layout } = useEditorContext().config;
  return (
    <input
      className="overlay-input search-field"
      aria-label={label}
      placeholder={label}
      autoCapitalize="off"
      autoCorrect="off"
      spellCheck={false}
      data-autofocus={layout === "desktop" || undefined}
      {...props}
    />
  );
}
