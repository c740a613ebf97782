// Props that react-native-web adds. The phone ignores them.
import type { KeyboardEvent, MouseEvent } from "react";
import "react-native";

declare module "react-native" {
  interface AccessibilityProps {
    "aria-activedescendant"?: string;
    "aria-controls"?: string;
    "aria-current"?: "page";
    "aria-describedby"?: string;
    "aria-haspopup"?: "menu" | "dialog";
    "aria-invalid"?: boolean;
    "aria-level"?: number;
    "aria-owns"?: string;
    dataSet?: Record<string, string | boolean>;
  }

  interface ViewProps {
    onClick?: (event: MouseEvent<HTMLElement>) => void;
    onContextMenu?: (event: MouseEvent<HTMLElement>) => void;
    onKeyDown?: (event: KeyboardEvent<HTMLElement>) => void;
  }

  interface PressableStateCallbackType {
    readonly hovered?: boolean;
  }
}
