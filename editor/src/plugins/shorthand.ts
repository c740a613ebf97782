import { inputRules, undoInputRule } from "prosemirror-inputrules";
import { keymap } from "prosemirror-keymap";
import { Plugin, TextSelection, type Command } from "prosemirror-state";
import { AttrStep } from "prosemirror-transform";
import { isFromModel } from "../binding/binding";
import { BLOCK_DEFINITIONS } from "../blocks";
import { MARK_DEFINITIONS } from "../schema/marks";

/** Markdown shorthand for blocks and marks. Backspace directly after it restores the typed text. */
export function createShorthandPlugins(): Plugin[] {
  const definitions = [...Object.values(BLOCK_DEFINITIONS), ...Object.values(MARK_DEFINITIONS)];
  const rulesPlugin = inputRules({ rules: definitions.flatMap((each) => each.inputRules ?? []) });

  // `rulesPlugin` forgets the last rule on any change, even when a new block only gets its id.
  const retainLastRule = new Plugin({
    appendTransaction(transactions, oldState, state) {
      const lastRule = rulesPlugin.getState(oldState);
      if (!lastRule || rulesPlugin.getState(state)) return null;
      const onlySetsIds = transactions.every(
        (tr) => isFromModel(tr) && tr.steps.every((step) => step instanceof AttrStep),
      );
      return onlySetsIds ? state.tr.setMeta(rulesPlugin, lastRule) : null;
    },
  });

  // `undoInputRule` does not move the caret back from a block that the rule inserted.
  const undoLastRule: Command = (state, dispatch) => {
    const lastRule = rulesPlugin.getState(state);
    if (!lastRule) return false;
    const caretPos = lastRule.from + lastRule.text.length;
    return undoInputRule(state, (tr) =>
      dispatch?.(tr.setSelection(TextSelection.create(tr.doc, caretPos))),
    );
  };
  return [rulesPlugin, retainLastRule, keymap({ Backspace: undoLastRule })];
}
