// ENML is the XHTML of an Evernote note. Its own elements and styles are rewritten as plain HTML.
import { Element, Text } from "domhandler";
import { DomUtils } from "htmlparser2";
import type { BlockBatches } from "../../content/blocks";
import type { ReadOptions } from "../../content/options";
import { splitText } from "../../content/slices";
import { getParentElement, parseStyle } from "../../html/reader/elements";
import { parseHtmlChunks } from "../../html/reader/parse-html";
import { extractTaskFields } from "../../markdown/task-fields";

export interface EnmlResource {
  /** The MD5 hash of its content. */
  hash: string;
  href: string;
  name: string;
  isImage: boolean;
}

export interface EnmlTask {
  groupId: string;
  /** May end with a due date, as in Markdown. */
  text: string;
  isDone: boolean;
}

/** What the ENML refers to. */
export interface EnmlNote {
  resources: readonly EnmlResource[];
  tasks: readonly EnmlTask[];
}

function replaceChildren(element: Element, children: (Element | Text)[]): void {
  element.children = [];
  for (const child of children) DomUtils.appendChild(element, child);
}

function rewriteMedia(media: Element, { resources }: EnmlNote): void {
  const { hash = "" } = media.attribs;
  const { href, name, isImage } = resources.find((each) => each.hash === hash.toLowerCase()) ?? {
    href: hash,
    name: "Missing file",
  };
  media.name = isImage ? "img" : "a";
  media.attribs[isImage ? "src" : "href"] = href;
  if (!isImage) replaceChildren(media, [new Text(name)]);
}

/** An older checkbox is inline, at the start of a list item or of a line. */
function rewriteCheckbox(checkbox: Element): void {
  const isChecked = checkbox.attribs.checked === "true";
  let line = getParentElement(checkbox);
  while (line && !/^(div|p|li)$/.test(line.name)) line = getParentElement(line);
  if (!line || "aria-checked" in line.attribs) {
    return replaceChildren(checkbox, [new Text(isChecked ? "☑ " : "☐ ")]);
  }
  const parent = getParentElement(line);
  const item = parent?.name === "li" ? parent : line;
  item.name = "li";
  item.attribs["aria-checked"] = String(isChecked);
}

function createTaskItem({ text, isDone }: EnmlTask): Element {
  return new Element("li", { "aria-checked": String(isDone) }, [new Text(text)]);
}

function rewriteElement(element: Element, note: EnmlNote): void {
  const style = parseStyle(element);
  if (element.name === "en-media") {
    rewriteMedia(element, note);
  } else if (element.name === "en-todo") {
    rewriteCheckbox(element);
  } else if (element.name === "en-crypt") {
    replaceChildren(element, [new Text("[Encrypted in Evernote]")]);
  } else if (style.has("--en-checked")) {
    element.attribs["aria-checked"] = String(style.get("--en-checked"));
  } else if (style.has("--en-codeblock") || style.has("-en-codeblock")) {
    const language = style.get("--en-codeblocklanguage") ?? style.get("--en-syntaxlanguage") ?? "";
    element.name = "pre";
    element.attribs = { class: `language-${language.replace(/ |^plaintext$/g, "")}` };
  } else if (style.has("--en-task-group")) {
    const tasks = note.tasks.filter(
      ({ groupId }) => groupId.toLowerCase() === style.get("--en-id"),
    );
    element.attribs = {};
    replaceChildren(element, tasks.map(createTaskItem));
  }
}

export function* parseEnml(enml: string, note: EnmlNote, options: ReadOptions): BlockBatches {
  const unplacedMedia = note.resources
    .filter(({ hash }) => !enml.includes(hash))
    .map(({ hash }) => `<div><en-media hash="${hash}"/></div>`);
  const batches = parseHtmlChunks([...splitText(enml), ...unplacedMedia], options, {
    recognizeSelfClosing: true,
    rewriteElement: (element) => rewriteElement(element, note),
  });
  for (const blocks of batches) yield blocks.map(extractTaskFields);
}
