import type { DocumentItem } from "@sheaf/client";
import { SPACE } from "@sheaf/core/tokens";
import Search from "lucide-react-native/icons/search";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { createStyles, useTheme } from "../../ui/theme";
import { SearchResults } from "../search/search-results";
import { useSearch } from "../search/use-search";
import { useSubmitWhenReady } from "../search/use-submit-when-ready";
import { useSpaces } from "../spaces/use-spaces";
import { OutlineRow } from "../tree/outline-row";
import { TreeView } from "../tree/tree-view";
import { useTree } from "../tree/use-tree";

interface PagePickerProps {
  /** Choices above the tree. */
  header?: ReactNode;
  /** Why the last choice was refused. */
  error?: string;
  onPick: (page: DocumentItem) => void;
}

/** Chooses a page from the current space's tree, or by search from any space. For a tall Dialog. */
export function PagePicker({ header, error, onPick }: PagePickerProps): ReactNode {
  const { sizes, isPhone } = useTheme();
  const styles = useStyles();
  const { currentSpace } = useSpaces();
  const tree = useTree(currentSpace.id);
  const [query, setQuery] = useState("");
  const search = useSearch(query);
  const pickFirstResult = useSubmitWhenReady(search.isCurrent, () => {
    if (search.data?.[0]) onPick(search.data[0].document);
  });
  return (
    <>
      <View style={styles.field}>
        <TextField
          label="Find a page"
          isLabelHidden
          placeholder="Find a page in any space"
          icon={Search}
          autoFocus={!isPhone}
          value={query}
          error={error}
          onChangeText={setQuery}
          onSubmitEditing={pickFirstResult}
        />
      </View>
      {query.trim() ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
          <SearchResults search={search} onSelect={({ document }) => onPick(document)} />
        </ScrollView>
      ) : (
        <TreeView
          label="Choose a page"
          tree={tree}
          Row={OutlineRow}
          rowHeight={sizes.navigationRow}
          contentStyle={styles.list}
          onPressRow={onPick}
          header={
            <>
              {header}
              <Text variant="label" color="ink3" style={styles.label}>
                Pages in {currentSpace.label}
              </Text>
            </>
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ isPhone }) => ({
  field: { paddingHorizontal: isPhone ? SPACE[20] : SPACE[16], paddingBottom: SPACE[8] },
  list: { paddingHorizontal: SPACE[12], paddingBottom: SPACE[12] },
  label: { margin: SPACE[8], marginTop: SPACE[12] },
}));
