import type { View } from "react-native";

/** A touch screen has no hover, so there is nothing to show a tooltip on. */
export const setTooltip: (view: View | null, text: string) => void = () => {};
