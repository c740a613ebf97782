import type { VersionItem } from "@sheaf/client";
import { formatShortDate, getLocalDate } from "@sheaf/core/dates";
import type { VersionReason } from "@sheaf/core/records";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { getDisplayName } from "@sheaf/core/accounts";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { moveFocusByArrowKey } from "../../ui/arrow-keys";
import { Avatar } from "../../ui/avatar";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { getToday } from "../../ui/use-today";
import { useUser } from "../session/use-user";

const REASON_LABELS: Record<VersionReason, string | null> = {
  edit: null,
  original: "Before editing",
  merge: "Offline edits",
  restore: "Before a restore",
};

export function formatVersionTime({ createdAt }: VersionItem): string {
  return `${formatShortDate(getLocalDate(createdAt), getToday())}, ${format(createdAt, "HH:mm")}`;
}

interface VersionListProps {
  versions: VersionItem[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function VersionList({ versions, selectedId, onSelect }: VersionListProps): ReactNode {
  const styles = useStyles();
  const user = useUser();
  return (
    <FlatList
      role="radiogroup"
      aria-label="Versions"
      onKeyDown={(event) => moveFocusByArrowKey(event, "radio", "vertical")?.click()}
      data={versions}
      extraData={selectedId}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => {
        const isSelected = item.id === selectedId;
        const authorName = item.authorId === user.id ? getDisplayName(user) : item.authorName;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            tabIndex={isSelected || selectedId === undefined ? 0 : -1}
            feedback={isSelected ? "opacity" : "fill"}
            onPress={() => onSelect(item.id)}
            style={[styles.row, isSelected && styles.selected]}
          >
            <View aria-hidden>
              <Avatar id={item.authorId} name={authorName} />
            </View>
            <View style={styles.texts}>
              <Text weight={isSelected ? 600 : 500} color={isSelected ? "accent" : "ink"}>
                {formatVersionTime(item)}
              </Text>
              <Text variant="caption" color="ink3" numberOfLines={2}>
                {[authorName, REASON_LABELS[item.reason]].filter(Boolean).join(" · ")}
              </Text>
            </View>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStyles(({ colors, isPhone }) => ({
  list: { paddingHorizontal: SPACE[8], paddingBottom: SPACE[8] },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[10],
    paddingVertical: SPACE[8],
    paddingHorizontal: isPhone ? SPACE[12] : SPACE[8],
    borderRadius: RADIUS.row,
  },
  selected: { backgroundColor: colors.accentSoft },
  texts: { flex: 1 },
}));
