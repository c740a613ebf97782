import { type Block, type ColumnAlignment, readProps, type Run } from "@sheaf/core/blocks";
import { renderElement } from "./markup";

type CellRenderer = (
  tag: "th" | "td",
  runs: Run[],
  align: ColumnAlignment | undefined,
  columnIndex: number,
) => string;

/** The thead and tbody of a table block. A browser repeats the thead on each printed page. */
export function renderTableSections({ props, table }: Block, renderCell: CellRenderer): string {
  const { rows = [], columns = [] } = table ?? {};
  const { hasHeader } = readProps("table", props);
  const rowElements = rows.map(({ cells }, rowIndex) => {
    const tag = hasHeader && rowIndex === 0 ? "th" : "td";
    const cellElements = cells.map((runs, index) =>
      renderCell(tag, runs, columns[index]?.align, index),
    );
    return renderElement("tr", {}, cellElements.join(""));
  });
  const head = hasHeader ? renderElement("thead", {}, rowElements.shift()) : "";
  return head + renderElement("tbody", {}, rowElements.join(""));
}
