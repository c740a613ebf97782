// burnt's toasts cannot hold a button, so those that offer an action are drawn here.
import { MOTION, RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import X from "lucide-react-native/icons/x";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { AccessibilityInfo, Animated, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "./button";
import { IconButton } from "./icon-button";
import { useTransition } from "./motion";
import { createRequiredContext } from "./required-context";
import { Text } from "./text";
import { createStyles } from "./theme";
import { runCommand } from "./toast";
import { Toaster } from "./toaster";

const VISIBLE_MS = 8000;
const MAX_VISIBLE_COUNT = 3;

interface ActionToast {
  message: string;
  action?: { label: string; run: () => unknown };
  /** Stays until it is dismissed. */
  isPersistent?: boolean;
}

type VisibleToast = ActionToast & { id: number };

const [ActionToastContext, useActionToast] =
  createRequiredContext<(toast: ActionToast) => void>("ActionToastContext");
export { useActionToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nextId = useRef(0);
  const [toasts, setToasts] = useState<VisibleToast[]>([]);
  const addToast = useCallback((toast: ActionToast) => {
    const id = nextId.current++;
    setToasts((current) => [...current, { ...toast, id }]);
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, []);
  const removeToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);
  return (
    <ActionToastContext value={addToast}>
      {children}
      <View role="status" style={[styles.stack, { marginBottom: insets.bottom }]}>
        {toasts.slice(-MAX_VISIBLE_COUNT).map((toast) => (
          <ToastCard key={toast.id} toast={toast} onRemove={removeToast} />
        ))}
      </View>
      <Toaster />
    </ActionToastContext>
  );
}

interface ToastCardProps {
  toast: VisibleToast;
  onRemove: (id: number) => void;
}

function ToastCard({ toast, onRemove }: ToastCardProps): ReactNode {
  const { id, message, action, isPersistent } = toast;
  const styles = useStyles();
  const [isPaused, setIsPaused] = useState(false);
  const { progress, getOffset } = useTransition(true, { from: 0, duration: MOTION.menu });
  useEffect(() => {
    if (isPersistent || isPaused) return;
    const timer = setTimeout(() => onRemove(id), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [id, isPersistent, isPaused, onRemove]);
  return (
    <Animated.View
      onPointerEnter={() => setIsPaused(true)}
      onPointerLeave={() => setIsPaused(false)}
      onFocus={() => setIsPaused(true)}
      onBlur={() => setIsPaused(false)}
      style={[styles.card, { opacity: progress, transform: [{ translateY: getOffset(SPACE[6]) }] }]}
    >
      <Text variant="small" weight={500} numberOfLines={6} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            onRemove(id);
            void runCommand(action.run);
          }}
        />
      )}
      <IconButton isCompact icon={X} label="Dismiss" onPress={() => onRemove(id)} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows, isPhone }) => ({
  stack: {
    position: "absolute",
    left: SPACE[16],
    right: SPACE[16],
    // On the phone, clear of the bottom tabs and the floating button.
    bottom: isPhone ? SPACE[64] * 2 + SPACE[8] : SPACE[24],
    alignItems: "center",
    gap: SPACE[8],
    pointerEvents: "box-none",
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: WIDTHS.dialog,
    paddingLeft: SPACE[16],
    paddingRight: isPhone ? SPACE[2] : SPACE[8],
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.float,
  },
  message: { flex: 1, marginVertical: SPACE[12] },
}));
