import type { SearchResult } from "@sheaf/client";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import { moveFocusByArrowKey } from "../../ui/arrow-keys";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { useStableCallback } from "../../ui/use-stable-callback";
import type { LiveQuery } from "../session/use-live-query";
import { SearchResultRow } from "./search-result-row";

type SelectResult = (result: SearchResult) => void;

interface SearchResultsProps {
  search: LiveQuery<SearchResult[] | null>;
  onSelect: SelectResult;
}

export function SearchResults({ search, onSelect }: SearchResultsProps): ReactNode {
  // Deferred, so that drawing the results never delays the next keystroke.
  const results = useDeferredValue(search.data);
  const selectResult = useStableCallback(onSelect);
  if (search.error) return <ErrorState error={search.error} onRetry={search.retry} />;
  if (!results) return <LoadingState label="Searching" />;
  if (results.length > 0) return <ResultList results={results} onSelect={selectResult} />;
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Try fewer or shorter words. Pages in Trash aren’t searched."
    />
  );
}

const ResultList = memo(function ResultList(props: {
  results: SearchResult[];
  onSelect: SelectResult;
}) {
  return (
    <View
      role="group"
      aria-label="Results"
      onKeyDown={(event) => moveFocusByArrowKey(event, "link", "vertical")}
    >
      {props.results.map((result) => (
        <SearchResultRow
          key={result.document.id}
          result={result}
          onPress={() => props.onSelect(result)}
        />
      ))}
    </View>
  );
});
