import type { ReactNode } from "react";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastProvider } from "./action-toast";
import { ErrorBoundary } from "./error-boundary";
import { InputRoot } from "./input-root";
import { OverlayProvider } from "./overlay";
import { createStyles } from "./theme";
import { ThemeProvider, type ThemePreference } from "./theme-provider";

interface UiProviderProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

/** Everything that the components in this directory need above them. */
export function UiProvider({ themePreference, children }: UiProviderProps): ReactNode {
  return (
    <InputRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider preference={themePreference}>
          <Canvas>
            <ToastProvider>
              <ErrorBoundary>
                <OverlayProvider>{children}</OverlayProvider>
              </ErrorBoundary>
            </ToastProvider>
          </Canvas>
        </ThemeProvider>
      </SafeAreaProvider>
    </InputRoot>
  );
}

function Canvas({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().canvas}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
}));
