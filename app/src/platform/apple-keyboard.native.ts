import { Platform } from "react-native";

export const HAS_APPLE_KEYBOARD = Platform.OS === "ios";
