import type { InlineAtomAttrs, InlineAtomType, JsonObject } from "@sheaf/core/blocks";
import type { NodeSpec } from "prosemirror-model";

type InlineAtomSpecs = {
  /** `readAttrs` validates the stored attributes, which are untrusted. */
  [Type in InlineAtomType]: NodeSpec & { readAttrs(stored: JsonObject): InlineAtomAttrs[Type] };
};

const INLINE_SPEC: NodeSpec = { group: "inline", inline: true };

function readId(stored: unknown): string | null {
  return typeof stored === "string" && /^[\w-]+$/.test(stored) ? stored : null;
}

export const INLINE_ATOM_SPECS: InlineAtomSpecs = {
  hard_break: {
    ...INLINE_SPEC,
    selectable: false,
    readAttrs: () => ({}),
    leafText: () => "\n",
    parseDOM: [{ tag: "br" }],
    toDOM: () => ["br"],
  },
  page_mention: {
    ...INLINE_SPEC,
    attrs: { documentId: {}, blockId: { default: null } },
    readAttrs: (stored) => ({
      documentId: readId(stored.documentId) ?? "",
      blockId: readId(stored.blockId),
    }),
    toDOM: () => ["span", {}], // `createLinkView` fills it.
  },
};

export const UNKNOWN_INLINE_SPEC: NodeSpec = {
  ...INLINE_SPEC,
  attrs: { original: {} },
  toDOM: () => ["span", { class: "page-mention", "data-missing": "" }, "Unsupported item"],
};
