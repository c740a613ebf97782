import { HIGHLIGHT_COLORS, isSafeHref, type Marks } from "@sheaf/core/blocks";
import { InputRule } from "prosemirror-inputrules";
import type { MarkSpec } from "prosemirror-model";

interface MarkDefinition {
  spec: MarkSpec;
  inputRules: InputRule[];
}

/**
 * Marks the group `text` of `pattern`, and deletes the groups `open` and `close` around it.
 * The optional groups `before` and `after` are context, and `href` is a link's address.
 */
function createMarkRule(pattern: RegExp, name: keyof Marks): InputRule {
  return new InputRule(
    pattern,
    (state, match, start, end, typedText) => {
      const { before = "", open = "", text = "", close = "", href = text } = match.groups ?? {};
      if (name === "link" && !isSafeHref(href)) return null;
      const mark = state.schema.mark(name, name === "link" ? { href } : null);
      const from = start + before.length;
      const textEnd = from + open.length + text.length;
      return state.tr
        .insertText(typedText, start + match[0].length - typedText.length, end)
        .delete(textEnd, textEnd + close.length)
        .delete(from, from + open.length)
        .addMark(from, from + text.length, mark)
        .removeStoredMark(mark);
    },
    { inCodeMark: false },
  );
}

/** Shorthand such as "**text**". It must not follow a letter or digit, as in a_b_c or 2*3*4. */
function createDelimiterRule(delimiter: string, name: keyof Marks): InputRule {
  const character = delimiter.charAt(0);
  const fence = `[${character}]{${delimiter.length}}`;
  const edge = `[^${character}\\s]`;
  const before = `^|[^${character}\\\\\`A-Za-z0-9]`;
  const text = `${edge}(?:[^${character}]*${edge})?`;
  return createMarkRule(
    new RegExp(`(?<before>${before})(?<open>${fence})(?<text>${text})(?<close>${fence})$`),
    name,
  );
}

function createTagSpec(tag: string, ...aliases: string[]): MarkSpec {
  return { parseDOM: [tag, ...aliases].map((name) => ({ tag: name })), toDOM: () => [tag, 0] };
}

/** Earlier marks are rendered outside later ones. */
export const MARK_DEFINITIONS: Record<keyof Marks, MarkDefinition> = {
  link: {
    spec: {
      attrs: { href: {} },
      inclusive: false,
      parseDOM: [{ tag: "a[href]", getAttrs: (dom) => ({ href: dom.getAttribute("href") }) }],
      toDOM: ({ attrs: { href } }) => ["a", { href: isSafeHref(href) ? href : null }, 0],
    },
    inputRules: [
      createMarkRule(
        /(?<open>\[)(?<text>[^[\]]+)(?<close>\]\((?<href>(?:[^\s()]|\([^\s()]*\))+)\))$/,
        "link",
      ),
      createMarkRule(
        /(?<before>^|\s)(?<text>https?:\/\/[^\s\ufffc]*[^\s\ufffc.,;:!?])(?<after>[.,;:!?]*\s)$/,
        "link",
      ),
    ],
  },
  highlight: {
    spec: {
      attrs: { color: { default: HIGHLIGHT_COLORS[0] } },
      parseDOM: HIGHLIGHT_COLORS.map((color) => ({
        tag: `mark[data-color="${color}"]`,
        attrs: { color },
      })),
      toDOM: ({ attrs }) => ["mark", { "data-color": attrs.color }, 0],
    },
    inputRules: [createDelimiterRule("==", "highlight")],
  },
  bold: {
    spec: createTagSpec("strong", "b"),
    inputRules: [createDelimiterRule("**", "bold"), createDelimiterRule("__", "bold")],
  },
  italic: {
    spec: createTagSpec("em", "i"),
    inputRules: [createDelimiterRule("*", "italic"), createDelimiterRule("_", "italic")],
  },
  underline: {
    spec: createTagSpec("u"),
    inputRules: [createDelimiterRule("++", "underline")],
  },
  strike: {
    spec: createTagSpec("s"),
    inputRules: [createDelimiterRule("~~", "strike")],
  },
  code: {
    spec: { ...createTagSpec("code"), code: true },
    inputRules: [createDelimiterRule("`", "code")],
  },
};
