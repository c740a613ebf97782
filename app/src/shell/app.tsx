import type { ReactNode } from "react";
import { Text } from "react-native";

export function App(): ReactNode {
  return <Text>Sheaf</Text>;
}
