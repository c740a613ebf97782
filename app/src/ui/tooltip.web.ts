import type { View } from "react-native";

/** react-native-web does not forward the `title` attribute. */
export function setTooltip(view: View | null, text: string): void {
  if (view instanceof HTMLElement) view.title = text;
}
