import type { ReactNode } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import type { ModalLayerProps } from "./modal-layer-props";
import { ModalPortal } from "./modal-portal.native";

/** Draws its children above the app and clear of the keyboard. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  const content = (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onRequestClose}
          style={styles.fill}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
  if (Platform.OS === "ios") return <ModalPortal>{content}</ModalPortal>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
