import { SPACE } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Dialog } from "../../ui/dialog";
import { KeyHint } from "../../ui/key-hint";
import { Heading, Text } from "../../ui/text";
import { useActionRegistry } from "./action-registry";

export function ShortcutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const entries = useActionRegistry()
    .listEntries()
    .flatMap(({ shortcut, ...entry }) => (shortcut ? [{ ...entry, shortcut }] : []));
  const groups = [...new Set(entries.map((entry) => entry.group))];
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      {groups.map((group) => (
        // Focusable, so that the keyboard can scroll a list that holds no controls.
        <View key={group} role="group" aria-label={group} tabIndex={0} style={styles.group}>
          <Heading level={3} variant="label" color="ink3">
            {group}
          </Heading>
          {entries
            .filter((entry) => entry.group === group)
            .map(({ id, label, shortcut }) => (
              <View key={id} style={styles.row}>
                <Text style={styles.label}>{label}</Text>
                <KeyHint shortcut={shortcut} />
              </View>
            ))}
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE[8] },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE[12] },
  label: { flex: 1 },
});
