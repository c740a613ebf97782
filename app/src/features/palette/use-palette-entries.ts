import type { SearchResult } from "@sheaf/client";
import FilePlus from "lucide-react-native/icons/file-plus";
import { useState } from "react";
import { useAppNavigation } from "../../shell/navigation";
import { useActionRegistry, type Action } from "../actions/action-registry";
import { useDocumentCommands } from "../documents/use-document-commands";
import { useSearch } from "../search/use-search";
import { useLiveQuery } from "../session/use-live-query";

export const PALETTE_ACTION_ID = "palette";
const MAX_RESULT_COUNT = 5;
const MAX_RECENT_COUNT = 4;

export type PaletteEntry =
  Omit<Action, "group"> | { id: string; result: SearchResult; run(): void };

interface PaletteSection {
  title: string;
  entries: PaletteEntry[];
}

interface PaletteContent {
  sections: PaletteSection[];
  /** Whether the sections belong to the current query. */
  isCurrent: boolean;
  error: unknown;
}

/** Every word of `query` starts a word of `label`. */
function matchesLabel(label: string, query: string): boolean {
  const labelWords = label.toLowerCase().split(/\s+/);
  const queryWords = query.toLowerCase().split(/\s+/);
  return queryWords.every((queryWord) => labelWords.some((word) => word.startsWith(queryWord)));
}

export function usePaletteEntries(query: string): PaletteContent {
  const navigation = useAppNavigation();
  const registry = useActionRegistry();
  const { createDocument } = useDocumentCommands();
  const search = useSearch(query, MAX_RESULT_COUNT);
  const recent = useLiveQuery(["documents"], (client) => client.lists.getRecent(MAX_RECENT_COUNT));
  // Actions stay listed once the palette has the focus, and a page that is still opening adds its own.
  const [initialActions] = useState(() => registry.listActions());
  const actionsById = new Map(
    [...initialActions, ...registry.listActions()].map((action) => [action.id, action]),
  );
  const actions = [...actionsById.values()].filter(({ id }) => id !== PALETTE_ACTION_ID);

  const recentResults = (recent.data ?? []).map((page) => ({
    document: { ...page, path: [], isInTrash: false, isSharedRoot: false },
    title: [],
    snippet: [],
    blockId: null,
  }));
  const results: SearchResult[] = query ? (search.data ?? []) : recentResults;
  const pageSection = {
    title: query ? "Documents" : "Recent",
    entries: results.map((result) => ({
      id: result.document.id,
      result,
      run: () => navigation.openDocument(result.document.id, { blockId: result.blockId }),
    })),
  };

  const matchingActions = actions.filter(({ label }) => matchesLabel(label, query));
  // The shortest matching label is the closest to what was typed.
  if (query) matchingActions.sort((first, second) => first.label.length - second.label.length);
  const keywordActions = actions.filter(
    (action) =>
      !matchingActions.includes(action) &&
      matchesLabel(`${action.label} ${action.keywords ?? ""}`, query),
  );
  const createAction = {
    id: "document.new-titled",
    label: `New document “${query}”`,
    icon: FilePlus,
    run: () => createDocument({ title: query }),
  };
  const actionSection = {
    title: "Actions",
    entries: query ? [...matchingActions, ...keywordActions, createAction] : matchingActions,
  };

  // An action's name is a better match than a word somewhere in a page's text.
  const hasTitleMatch = results.some(({ title }) => title.some(({ isMatch }) => isMatch));
  const areActionsFirst = query !== "" && matchingActions.length > 0 && !hasTitleMatch;
  const sections = areActionsFirst ? [actionSection, pageSection] : [pageSection, actionSection];
  return {
    sections: sections.filter(({ entries }) => entries.length > 0),
    isCurrent: search.isCurrent && recent.isCurrent,
    error: search.error ?? recent.error,
  };
}
