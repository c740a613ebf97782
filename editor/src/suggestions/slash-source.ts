import { matchSorter, rankings } from "match-sorter";
import { listEnabledActions } from "../actions/action";
import type { SuggestionSource } from "./source";

export const slashSource: SuggestionSource = {
  trigger: "/",
  label: "Blocks",
  hasColumns: true,
  getItems(query, context) {
    const actions = listEnabledActions(context, "slash");
    const matches = matchSorter(actions, query, {
      keys: ["label", "keywords"],
      threshold: rankings.ACRONYM,
      baseSort: (left, right) => left.index - right.index,
    });
    return (query ? matches : actions).map((action) => ({
      label: action.label,
      icon: action.icon,
      shorthand: action.shorthand,
      group: query ? undefined : action.group,
      run: () => action.run(context),
    }));
  },
};
