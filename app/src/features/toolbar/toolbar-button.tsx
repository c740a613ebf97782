import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { Icon, type IconSource } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { Text } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { setTooltip } from "../../ui/tooltip";
import { Touchable } from "../../ui/touchable";
import { useStableCallback } from "../../ui/use-stable-callback";
import { DOCUMENT_GROUP, useRegisterActions, type Action } from "../actions/action-registry";
import { useIsToolbarCompact } from "./use-is-toolbar-compact";

interface ToolbarButtonProps {
  action: Omit<Action, "group"> & { icon: IconSource };
  /** Shown beside the icon on the desktop, such as "AI" or a count. */
  text?: string;
  /** Its panel is open. */
  isActive?: boolean;
  /** Filled and labelled on the desktop. */
  isPrimary?: boolean;
  /** In a compact toolbar it moves to the overflow menu. */
  isSecondary?: boolean;
}

/** A button of the document toolbar. It also registers its action for the palette and the keys. */
export function ToolbarButton(props: ToolbarButtonProps): ReactNode {
  const { action, isSecondary, ...appearance } = props;
  const runAction = useStableCallback(() => runCommand(action.run));
  const isInMenu = useIsToolbarCompact() && isSecondary;
  useRegisterActions([{ section: "tools", ...action, group: isInMenu ? DOCUMENT_GROUP : "Tools" }]);
  if (isInMenu) return null;
  return <ButtonView {...appearance} icon={action.icon} label={action.label} onPress={runAction} />;
}

interface ButtonViewProps extends Omit<ToolbarButtonProps, "action" | "isSecondary"> {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

const ButtonView = memo(function ButtonView(props: ButtonViewProps): ReactNode {
  const { icon, label, text, isActive, isPrimary, onPress } = props;
  const { isPhone } = useTheme();
  const styles = useStyles();
  const buttonProps = { "aria-expanded": isActive, onPress };
  if (isPrimary && !isPhone)
    return <Button variant="primary" icon={icon} label={label} {...buttonProps} />;
  if (isPhone || !text)
    return <IconButton icon={icon} label={label} isActive={isActive} {...buttonProps} />;
  const color = isActive ? "accent" : "ink2";
  return (
    <Touchable
      ref={(view) => setTooltip(view, label)}
      aria-label={label}
      style={[styles.button, isActive && styles.active]}
      {...buttonProps}
    >
      <Icon icon={icon} color={color} />
      <Text variant="button" color={color}>
        {text}
      </Text>
    </Touchable>
  );
});

/** Drawn on the desktop only. */
export function ToolbarDivider(): ReactNode {
  const styles = useStyles();
  return !useTheme().isPhone && <View style={styles.divider} />;
}

const useStyles = createStyles(({ colors, sizes }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[6],
    height: sizes.button,
    paddingHorizontal: SPACE[10],
    borderRadius: RADIUS.row,
  },
  active: { backgroundColor: colors.accentSoft },
  divider: {
    width: 1,
    height: SPACE[20],
    marginHorizontal: SPACE[4],
    backgroundColor: colors.line,
  },
}));
