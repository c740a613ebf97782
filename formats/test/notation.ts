// Short constructors for expected blocks. A string stands for a run without marks.
const toRuns = (items) => items.map((item) => (typeof item === "string" ? { insert: item } : item));
export const block = (type, props, ...items) => ({ type, props, runs: toRuns(items) });
export const paragraph = (...items) => block("paragraph", {}, ...items);
export const marked = (insert, attributes) => ({ insert, attributes });
export const hardBreak = { insert: { inline: "hard_break", attrs: {} } };

export const mention = (documentId, blockId = null) => ({
  insert: { inline: "page_mention", attrs: { documentId, blockId } },
});

export const pageLink = (props) => ({ type: "page_link", props, runs: null });

/** A cell is "" for empty, one run, or a list of runs. */
export const table = (props, rows, columns = rows[0].map(() => ({}))) => ({
  type: "table",
  props,
  runs: null,
  table: {
    columns,
    rows: rows.map((row) => ({ cells: row.map((cell) => toRuns(cell ? [cell].flat() : [])) })),
  },
});

export const linkOptions = {
  resolvePage: ({ documentId, blockId }) => ({
    title: `Page [${documentId}]`,
    href: `${documentId}.md${blockId ? `#${blockId}` : ""}`,
  }),
  resolveLink: (href) => {
    const match = /^(\w+)\.md(?:#(\w+))?$/.exec(href);
    return match && { documentId: match[1], blockId: match[2] ?? null };
  },
};
