import { escapeUTF8 } from "entities/escape";

/** True gives an attribute without a value. False, null and undefined leave it out. */
export type Attributes = Record<string, string | number | boolean | null | undefined>;

export const escapeHtml: (text: string) => string = escapeUTF8;

export function renderStartTag(name: string, attributes: Attributes = {}): string {
  let tag = `<${name}`;
  for (const [attribute, value] of Object.entries(attributes)) {
    if (value === false || value === null || value === undefined) continue;
    tag += value === true ? ` ${attribute}` : ` ${attribute}="${escapeHtml(String(value))}"`;
  }
  return `${tag}>`;
}

/** Escapes attribute values. `innerHtml` must already be escaped. */
export function renderElement(name: string, attributes: Attributes, innerHtml = ""): string {
  return `${renderStartTag(name, attributes)}${innerHtml}</${name}>`;
}

export function renderTextElement(name: string, attributes: Attributes, text: string): string {
  return renderElement(name, attributes, escapeHtml(text));
}
