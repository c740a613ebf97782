import { buildIconSvg, type IconData } from "../overlays/icon";

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  if (className) element.className = className;
  element.append(...children);
  return element;
}

interface ButtonOptions {
  className: string;
  /** The accessible name. */
  label: string;
  icon?: IconData;
  onClick?(button: HTMLButtonElement): void;
}

/** A button on the paper. Pressing it neither moves the caret nor raises the keyboard. */
export function createButton({
  className,
  label,
  icon,
  onClick,
}: ButtonOptions): HTMLButtonElement {
  const button = createElement("button", className);
  button.type = "button";
  button.setAttribute("aria-label", label);
  if (icon) button.innerHTML = buildIconSvg(icon);
  button.addEventListener("mousedown", (event) => event.preventDefault());
  button.addEventListener("click", () => onClick?.(button));
  return button;
}
