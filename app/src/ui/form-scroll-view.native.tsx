import { SIZES } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

/** A ScrollView that keeps the focused field, and the button below it, above the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={SIZES.phone.button * 3} {...props} />;
}
