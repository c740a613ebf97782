import type { ImportPreview } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { BLOCK_LIMIT_MESSAGE } from "@sheaf/core/plans";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { Checkbox } from "../../ui/checkbox";
import { formatCount } from "../../ui/format-count";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { WindowedList } from "../../ui/windowed-list";
import { usePaywall } from "../plans/use-paywall";

type Pages = ImportPreview["pages"];

const MAX_VISIBLE_ROWS = 5.5;

/** Without `pageIds`, of all the pages. */
export function countImportBlocks(pages: Pages, pageIds?: string[]): number {
  const selectedIds = pageIds && new Set(pageIds);
  return pages
    .filter(({ id }) => selectedIds?.has(id) ?? true)
    .reduce((total, { blockCount }) => total + blockCount, 0);
}

function listFittingIds(pages: Pages, availableCount: number): string[] {
  const ids: string[] = [];
  let total = 0;
  for (const { id, blockCount } of pages) {
    if (total + blockCount > availableCount) continue;
    total += blockCount;
    ids.push(id);
  }
  return ids;
}

interface PageChoiceProps {
  pages: Pages;
  /** Undefined until the user starts choosing. */
  pageIds?: string[];
  onChange: (pageIds: string[]) => void;
}

function PageChoices({ pages, pageIds = [], onChange }: PageChoiceProps): ReactNode {
  const styles = useStyles();
  const rowHeight = useTheme().sizes.iconTarget;
  const selectedIds = new Set(pageIds);
  return (
    <View style={{ height: rowHeight * Math.min(pages.length, MAX_VISIBLE_ROWS) }}>
      <WindowedList
        items={pages}
        rowHeight={rowHeight}
        getKey={({ id }) => id}
        containerProps={{ role: "group", "aria-label": "Pages to import" }}
        renderRow={({ id, title, blockCount }) => (
          <View style={styles.row}>
            <Checkbox
              label={getDisplayTitle(title)}
              value={selectedIds.has(id)}
              onChange={(isChecked) =>
                onChange(isChecked ? [...pageIds, id] : pageIds.filter((each) => each !== id))
              }
            />
            <Text numberOfLines={1} style={styles.title}>
              {getDisplayTitle(title)}
            </Text>
            <Text variant="caption" color="ink3">
              {formatCount(blockCount, "block")}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

/** For an import that doesn't fit the plan: offers to choose pages, or to upgrade. */
export function PlanFit(props: PageChoiceProps & { availableCount: number }): ReactNode {
  const { pages, pageIds, availableCount, onChange } = props;
  const styles = useStyles();
  const openPaywall = usePaywall();
  return (
    <>
      <View style={styles.notice}>
        <Text role="status">
          {pageIds ? "The chosen pages have" : "This import has"}{" "}
          {formatCount(countImportBlocks(pages, pageIds), "block")}. Your free plan has room for{" "}
          {availableCount.toLocaleString("en")}.
        </Text>
        <View style={styles.buttons}>
          {pageIds?.length ? (
            <Button label="Choose none" onPress={() => onChange([])} />
          ) : (
            <Button
              label="Choose pages"
              onPress={() => onChange(listFittingIds(pages, availableCount))}
            />
          )}
          <Button
            label="Upgrade"
            onPress={() => openPaywall({ limit: "blocks", message: BLOCK_LIMIT_MESSAGE })}
          />
        </View>
      </View>
      {pageIds && <PageChoices {...props} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    gap: SPACE[10],
    padding: SPACE[12],
    borderRadius: RADIUS.card,
    backgroundColor: colors.mark,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE[8] },
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE[4] },
  title: { flex: 1 },
}));
