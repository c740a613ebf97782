import { RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Button } from "./button";
import { getErrorMessage } from "./error-message";
import { Icon, type IconSource } from "./icon";
import { Heading, Text } from "./text";
import { createStyles, useTheme } from "./theme";

/** Most loads finish sooner, and a spinner that flashes is worse than none. */
const SPINNER_DELAY_MS = 300;

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  isError?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isError,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={isError ? "alert" : undefined} style={styles.state}>
      <View style={[styles.badge, isError && styles.errorBadge]}>
        <Icon icon={icon} color={isError ? "danger" : "accent"} size={SPACE[24]} />
      </View>
      <Heading level={2} variant="heading" align="center">
        {title}
      </Heading>
      {!!message && (
        <Text color="ink3" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function LoadingState({ label = "Loading" }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.state}>
      {isVisible && <ActivityIndicator aria-label={label} color={colors.accent} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
  children?: ReactNode;
}

export function ErrorState(props: ErrorStateProps): ReactNode {
  const { error, title = "That didn’t load", onRetry, children } = props;
  return (
    <EmptyState isError icon={CircleAlert} title={title} message={getErrorMessage(error)}>
      {onRetry && <Button label="Try again" onPress={() => onRetry()} />}
      {children}
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE[8],
    padding: SPACE[32],
  },
  badge: {
    marginBottom: SPACE[8],
    padding: SPACE[16],
    borderRadius: RADIUS.page,
    backgroundColor: colors.accentSoft,
  },
  errorBadge: { backgroundColor: colors.dangerSoft },
  message: { maxWidth: WIDTHS.form, marginBottom: SPACE[8] },
}));
