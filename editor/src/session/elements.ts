import { memoizeByIdentity } from "../document/chunks";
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

const getIconTemplate = memoizeByIdentity((icon: IconData) =>
  document.createRange().createContextualFragment(buildIconSvg(icon)),
);

export function createIcon(icon: IconData): Node {
  return getIconTemplate(icon).cloneNode(true);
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
  if (icon) button.append(createIcon(icon));
  button.addEventListener("mousedown", (event) => event.preventDefault());
  button.addEventListener("click", () => onClick?.(button));
  return button;
}
