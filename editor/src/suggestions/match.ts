// Tracks the text from a typed trigger, such as "/", to the caret.
import { PluginKey, type Selection, type Transaction } from "prosemirror-state";
import { ReplaceStep } from "prosemirror-transform";
import { isFromModel } from "../binding/binding";
import { isTransfer } from "../binding/history";
import { getInlineText } from "../document/inline-text";

export const FILTER_HINT = "Type to filter";
const MAX_QUERY_LENGTH = 100;

export interface SuggestionMatch {
  trigger: string;
  /** The text before the query: `trigger`, or "" if a button opened the menu. */
  prefix: string;
  query: string;
  /** The position before `prefix`. */
  from: number;
}

export const suggestionKey = new PluginKey<SuggestionMatch | null>("suggestions");

/** Opens the menu of `trigger` at the caret without typing it. */
export function openSuggestions(tr: Transaction, trigger: string): Transaction {
  return tr.setMeta(suggestionKey, { trigger, prefix: "", query: "", from: tr.selection.from });
}

export function closeSuggestions(tr: Transaction): Transaction {
  return tr.setMeta(suggestionKey, null);
}

function getTextBeforeCaret({ $from, empty }: Selection): string | null {
  const { parent, parentOffset } = $from;
  if (!empty || !parent.isTextblock || parent.type.spec.code) return null;
  if ($from.marks().some(({ type }) => type.spec.code)) return null;
  return getInlineText(parent).slice(0, parentOffset);
}

function findTypedTrigger(tr: Transaction, triggers: readonly string[]): SuggestionMatch | null {
  const step = tr.steps.at(-1);
  const insertsText = step instanceof ReplaceStep && step.slice.content.lastChild?.isText;
  if (!insertsText || isFromModel(tr) || isTransfer(tr)) return null;
  const text = getTextBeforeCaret(tr.selection) ?? "";
  const startsWord = /(^|[\s(\ufffc])$/.test(text.slice(-2, -1));
  const trigger = triggers.find((each) => text.endsWith(each) && (each.length > 1 || startsWord));
  if (!trigger) return null;
  return { trigger, prefix: trigger, query: "", from: tr.selection.from - trigger.length };
}

function mapMatch(tr: Transaction, match: SuggestionMatch): SuggestionMatch | null {
  const { $from } = tr.selection;
  // A remote edit may replace the whole block, but the caret follows its characters.
  const from = isFromModel(tr)
    ? $from.pos - match.prefix.length - match.query.length
    : tr.mapping.map(match.from, -1);
  if (from < $from.start() || from > $from.pos) return null;
  const text = getTextBeforeCaret(tr.selection)?.slice(from - $from.start());
  if (!text?.startsWith(match.prefix)) return null;
  const query = text.slice(match.prefix.length);
  return /^\s|\ufffc/.test(query) || query.length > MAX_QUERY_LENGTH
    ? null
    : { ...match, from, query };
}

export function applySuggestionTransaction(
  tr: Transaction,
  match: SuggestionMatch | null,
  triggers: readonly string[],
): SuggestionMatch | null {
  const requestedMatch: SuggestionMatch | null | undefined = tr.getMeta(suggestionKey);
  if (requestedMatch !== undefined) return requestedMatch;
  return findTypedTrigger(tr, triggers) ?? (match && mapMatch(tr, match));
}
