// A task's props follow its text, with the signs that Obsidian's task plugins use:
//   - [ ] Pay the rent 👤 Jonas 🔁 every month ⏰ 09:00 📅 2027-02-01
import {
  readProps,
  REPEAT_INTERVALS,
  type Block,
  type JsonObject,
  type Run,
} from "@sheaf/core/blocks";
import { createBlock } from "../content/blocks";
import { appendText } from "../content/runs";

/** Bounds the search for a field at the end of a long text. */
const MAX_FIELD_LENGTH = 100;

const FIELD_PATTERNS = Object.entries({
  dueDate: /(?:^| )📅\ufe0f? ?(\d{4}-\d\d-\d\d)$/u,
  dueTime: /(?:^| )⏰\ufe0f? ?(\d\d:\d\d)$/u,
  repeat: new RegExp(`(?:^| )🔁\\ufe0f? ?every (${REPEAT_INTERVALS.join("|")})$`, "iu"),
  assignee: /(?:^| )👤\ufe0f? ([^👤📅⏰🔁]+)$/u,
});

/** The runs of a checklist item, followed by its fields. */
export function appendTaskFields({ props, runs }: Block): Run[] {
  const { assignee, repeat, dueTime, dueDate } = readProps("checklist", props);
  const fields = [
    assignee && ` 👤 ${assignee.name}`,
    repeat && ` 🔁 every ${repeat}`,
    dueTime && ` ⏰ ${dueTime}`,
    dueDate && ` 📅 ${dueDate}`,
  ];
  const result = (runs ?? []).map((run) => ({ ...run }));
  appendText(result, fields.join(""));
  return result;
}

/** The valid field at the end of `text` that `props` doesn't have yet. */
function findLastField(
  text: string,
  props: JsonObject,
): { length: number; props: JsonObject } | null {
  for (const [name, pattern] of FIELD_PATTERNS) {
    const [source, value] = pattern.exec(text.slice(-MAX_FIELD_LENGTH)) ?? [];
    if (!source || !value || name in props) continue;
    const field = { [name]: name === "assignee" ? { name: value } : value.toLowerCase() };
    const validProps: JsonObject = readProps("checklist", field);
    if (validProps[name] !== null) return { length: source.length, props: field };
  }
  return null;
}

/** Moves the fields at the end of a checklist item's text, in any order, into its props. */
export function extractTaskFields(block: Block): Block {
  const lastRun = block.runs?.at(-1);
  if (block.type !== "checklist" || typeof lastRun?.insert !== "string" || lastRun.attributes)
    return block;
  let text = lastRun.insert;
  const props = { ...block.props };
  for (let field = findLastField(text, props); field; field = findLastField(text, props)) {
    Object.assign(props, field.props);
    text = text.slice(0, -field.length);
  }
  const runs = block.runs?.slice(0, -1) ?? [];
  return createBlock("checklist", props, text === "" ? runs : [...runs, { insert: text }]);
}
