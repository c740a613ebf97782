import type { SearchResult } from "@sheaf/client";
import { SPACE } from "@sheaf/core/tokens";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type TextInput } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { IconButton } from "../../ui/icon-button";
import { Screen, useColumnStyle } from "../../ui/screen";
import { useIsScreenVisible } from "../../ui/screen-visibility";
import { EmptyState } from "../../ui/states";
import { TextField } from "../../ui/text-field";
import { useTheme } from "../../ui/theme";
import { runActionWithBufferedKeys } from "../type-ahead/key-buffer";
import { SearchResults } from "./search-results";
import { useSearch } from "./use-search";
import { useSubmitWhenReady } from "./use-submit-when-ready";

export function SearchScreen(): ReactNode {
  const { isPhone } = useTheme();
  const columnStyle = useColumnStyle();
  const navigation = useAppNavigation();
  const isVisible = useIsScreenVisible();
  const input = useRef<TextInput>(null);
  const [query, setQuery] = useState("");
  const search = useSearch(query);

  useEffect(() => {
    if (isVisible) input.current?.focus();
    else input.current?.blur();
  }, [isVisible]);

  function openResult({ document, blockId }: SearchResult): void {
    navigation.openDocument(document.id, { blockId });
  }

  function clearQuery(): void {
    setQuery("");
    input.current?.focus();
  }

  const openFirstResult = useSubmitWhenReady(search.isCurrent, () => {
    const result = search.data?.[0];
    void runActionWithBufferedKeys(() => result && openResult(result));
  });

  return (
    <Screen hasOwnScrolling title="Search">
      <View style={columnStyle}>
        <TextField
          ref={input}
          label="Search documents"
          isLabelHidden
          icon={Search}
          placeholder="Titles and text in every space"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          // On the phone the search key only puts the keyboard away.
          blurOnSubmit={isPhone}
          onSubmitEditing={isPhone ? undefined : openFirstResult}
          trailing={query !== "" && <IconButton icon={X} label="Clear" onPress={clearQuery} />}
        />
      </View>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={columnStyle}
      >
        <View style={styles.results}>
          {query.trim() ? (
            <SearchResults search={search} onSelect={openResult} />
          ) : (
            <EmptyState
              icon={Search}
              title="Find anything you wrote"
              message="The start of a word is enough. Put a phrase in quotes to match it exactly."
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { marginHorizontal: -SPACE[10], paddingVertical: SPACE[12] },
});
