import Minus from "@lucide/icons/icons/minus";
import Table from "@lucide/icons/icons/table";
import type { Block } from "@sheaf/core/blocks";
import { insertBlock } from "../commands/insert-block";
import { wrapCommand, type EditorAction } from "./action";

const NEW_TABLE: Block = {
  type: "table",
  props: {},
  runs: null,
  table: { columns: [{}, {}, {}], rows: [{ cells: [] }, { cells: [] }, { cells: [] }] },
};

export const INSERTION_ACTIONS: EditorAction[] = [
  {
    id: "table",
    label: "Table",
    icon: Table,
    group: "Insert",
    surfaces: ["slash"],
    keywords: ["grid", "spreadsheet"],
    run: wrapCommand(insertBlock(NEW_TABLE)),
  },
  {
    id: "divider",
    label: "Divider",
    icon: Minus,
    group: "Insert",
    surfaces: ["slash"],
    shorthand: "---",
    keywords: ["separator", "rule", "hr"],
    run: wrapCommand(insertBlock({ type: "divider", props: {}, runs: null })),
  },
];
