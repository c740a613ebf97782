import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PortalHost } from "react-native-teleport";

/** Covers the app. While `isActive`, VoiceOver ignores what lies under it. */
export function ModalHost({ name, isActive }: { name: string; isActive: boolean }): ReactNode {
  return (
    <View aria-modal={isActive} collapsable={false} style={styles.host}>
      <PortalHost name={name} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", inset: 0, pointerEvents: "box-none" },
});
