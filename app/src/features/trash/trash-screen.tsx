import type { TrashItem } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { LIMITS } from "@sheaf/core/limits";
import { isAllowed } from "@sheaf/core/permissions";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../shell/navigation";
import { useActionToast } from "../../ui/action-toast";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { formatCount } from "../../ui/format-count";
import { IconButton } from "../../ui/icon-button";
import { Screen, useColumnStyle } from "../../ui/screen";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand, showErrorToast, showToast } from "../../ui/toast";
import { Touchable } from "../../ui/touchable";
import { WindowedList } from "../../ui/windowed-list";
import { formatPath } from "../documents/format-path";
import { PageTile } from "../documents/page-icon";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";

export function TrashScreen(): ReactNode {
  const { sizes, isPhone } = useTheme();
  const columnStyle = useColumnStyle();
  const client = useClient();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {
    data: items,
    error,
    retry,
  } = useLiveQuery(["documents"], ({ lists }) => lists.getTrash());
  const ownItems = items?.filter(({ role }) => isAllowed(role, "purge")) ?? [];

  const purge = useMutation({
    async mutationFn(targets: TrashItem[]) {
      const ids = new Set(targets.map(({ id }) => id));
      // A page inside another target goes with it.
      const roots = targets.filter(({ path }) => !path.some(({ id }) => ids.has(id)));
      for (const { id } of roots) await client.documents.purge(id);
    },
    onSuccess: () => showToast("Deleted for good"),
    onError: showErrorToast,
  });

  async function confirmPurge(targets: TrashItem[], name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name} for good?`,
      message: "Sub-pages, history, comments and files go too, for everyone. This can’t be undone.",
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (isConfirmed) purge.mutate(targets);
  }

  return (
    <Screen
      hasOwnScrolling
      title="Trash"
      description={`Pages stay here for ${LIMITS.trashRetentionDays} days.`}
      onBack={navigation.goBack}
      accessory={
        ownItems.length > 0 && (
          <Button
            variant={isPhone ? "link" : "secondary"}
            label="Empty Trash"
            isBusy={purge.isPending}
            onPress={() => confirmPurge(ownItems, formatCount(ownItems.length, "page"))}
          />
        )
      }
    >
      {error ? <ErrorState error={error} onRetry={retry} /> : !items && <LoadingState />}
      {items?.length === 0 && (
        <EmptyState
          icon={Trash}
          title="Trash is empty"
          message="A page that you delete waits here with its sub-pages, in case you want it back."
        />
      )}
      {!!items?.length && (
        <WindowedList
          items={items}
          rowHeight={sizes.listRow + SPACE[16]}
          getKey={({ id }) => id}
          containerProps={{ role: "list", "aria-label": "Deleted pages" }}
          contentStyle={columnStyle}
          renderRow={(item) => (
            <TrashRow
              item={item}
              onPurge={() => confirmPurge([item], `“${getDisplayTitle(item.title)}”`)}
            />
          )}
        />
      )}
    </Screen>
  );
}

function describeItem(item: TrashItem): string {
  const details = [`${formatCount(item.daysLeft, "day")} left`];
  if (item.childCount > 0) details.push(formatCount(item.childCount, "sub-page"));
  if (item.path.length > 0) details.push(`from ${formatPath(item)}`);
  return details.join(" · ");
}

function TrashRow({ item, onPurge }: { item: TrashItem; onPurge: () => void }): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const navigation = useAppNavigation();
  const showActionToast = useActionToast();
  const title = getDisplayTitle(item.title);
  const openPage = (): void => navigation.openDocument(item.id);

  async function restorePage(): Promise<void> {
    await client.documents.restore(item.id);
    showActionToast({ message: `Restored “${title}”`, action: { label: "Open", run: openPage } });
  }

  return (
    <View role="listitem" style={styles.row}>
      <Touchable role="link" feedback="opacity" onPress={openPage} style={styles.page}>
        <PageTile isLarge page={item} />
        <View style={styles.texts}>
          <Text weight={500} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="ink3" numberOfLines={1}>
            {describeItem(item)}
          </Text>
        </View>
      </Touchable>
      <Button
        variant="link"
        label="Restore"
        aria-label={`Restore ${title}`}
        onPress={() => runCommand(restorePage)}
      />
      {isAllowed(item.role, "purge") && (
        <IconButton
          icon={Trash}
          color="danger"
          label={`Delete ${title} for good`}
          onPress={onPurge}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[4],
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[12],
    minHeight: SPACE[44],
    borderRadius: RADIUS.row,
  },
  texts: { flex: 1 },
}));
