// Shows what changed between two versions, as marks that any renderer of blocks can draw.
import type { Block, DocumentContent, Marks, Run, TableContent } from "../blocks";
import { diffWords, type TextChange } from "../model";

/** The line under or through a word tells the change without its colour. */
const CHANGE_MARKS: Record<TextChange["kind"], Marks> = {
  kept: {},
  added: { highlight: { color: "green" }, underline: true },
  removed: { highlight: { color: "red" }, strike: true },
};

interface Pair<Item> {
  before?: Item;
  after?: Item;
  /** `after`, or `before` if the item was removed. */
  shown: Item;
}

/** Pairs items by id. A removed item follows the item that preceded it. */
function pairItems<Item extends { id?: string }>(
  before: Item[] = [],
  after: Item[] = [],
): Pair<Item>[] {
  const groups = new Map<string | undefined, [Pair<Item>, ...Pair<Item>[]]>(
    after.map((item) => [item.id, [{ after: item, shown: item }]]),
  );
  const leadingGroup: Pair<Item>[] = [];
  let lastGroup = leadingGroup;
  for (const item of before) {
    const group = groups.get(item.id);
    if (group) {
      group[0].before = item;
      lastGroup = group;
    } else {
      lastGroup.push({ before: item, shown: item });
    }
  }
  return [leadingGroup, ...groups.values()].flat();
}

function highlightRuns(before: Run[] | null = [], after: Run[] | null = []): Run[] {
  return diffWords(before ?? [], after ?? []).flatMap(({ kind, runs }) =>
    runs.map(({ insert, attributes }) => {
      // The author's own highlights would read as changes.
      const marks = { ...attributes };
      delete marks.highlight;
      return { insert, attributes: { ...marks, ...CHANGE_MARKS[kind] } };
    }),
  );
}

function highlightTable(before?: TableContent, after?: TableContent): TableContent {
  const numberColumns = (table?: TableContent) =>
    table?.columns.map((column, index) => ({ id: column.id, column, index }));
  const columns = pairItems(numberColumns(before), numberColumns(after));
  return {
    columns: columns.map(({ shown }) => shown.column),
    rows: pairItems(before?.rows, after?.rows).map((row) => ({
      id: row.shown.id,
      cells: columns.map((column) =>
        highlightRuns(
          column.before && row.before?.cells[column.before.index],
          column.after && row.after?.cells[column.after.index],
        ),
      ),
    })),
  };
}

/** `current`, with the words added since `previous` marked, and the removed ones put back. */
export function highlightChanges(
  previous: DocumentContent,
  current: DocumentContent,
): DocumentContent {
  const blocks = pairItems(previous.blocks, current.blocks).map(
    ({ before, after, shown }): Block => {
      if (shown.table) return { ...shown, table: highlightTable(before?.table, after?.table) };
      if (!shown.runs) return shown;
      const runs = highlightRuns(before?.runs, after?.runs);
      const isChangedCode =
        shown.type === "code_block" && runs.some((run) => run.attributes?.highlight);
      if (!isChangedCode) return { ...shown, runs };
      // A code block draws no marks.
      const codeRuns = runs.map((run): Run => ({
        ...run,
        attributes: { ...run.attributes, code: true },
      }));
      return { ...shown, type: "paragraph", runs: codeRuns };
    },
  );
  const currentIds = new Set(current.blocks.map(({ id }) => id));
  // A removed block without words, such as a divider, could not be told from a kept one.
  return {
    ...current,
    blocks: blocks.filter(({ id, runs, table }) => runs ?? table ?? currentIds.has(id)),
  };
}
