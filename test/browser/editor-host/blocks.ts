export function createTextBlock(type, text, props = {}) {
  return { type, props, runs: [{ insert: text }] };
}

/** Cells are separated by "," and rows by ";". */
export function createTable(source) {
  const rows = source
    .split(";")
    .map((row) => ({ cells: row.split(",").map((insert) => [{ insert }]) }));
  return {
    type: "table",
    props: {},
    runs: null,
    table: { columns: rows[0].cells.map(() => ({})), rows },
  };
}
