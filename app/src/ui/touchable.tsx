import type { KeyboardEvent, MouseEvent, ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import type { Anchor } from "./anchor";
import { createStyles } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** How hover and press show. Use "opacity" for a control with a background of its own. */
  feedback?: "fill" | "opacity";
  /** A right click, the keyboard's menu key or, unless `onLongPress` is null, a long press. */
  onOpenMenu?: (anchor: Anchor) => void;
}

/** The base of every control: hover, pressed, disabled and keyboard states. */
export function Touchable(props: TouchableProps): ReactNode {
  const { feedback = "fill", role = "button", style, onKeyDown, onOpenMenu, ...rest } = props;
  const styles = useStyles();

  // react-native-web leaves Enter on a link, and Space on anything but a button, to the browser,
  // which acts only on its own elements.
  function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
    onKeyDown?.(event);
    const activationKey = role === "link" ? "Enter" : " ";
    if (role === "button" || event.key !== activationKey) return;
    event.preventDefault();
    event.currentTarget.click();
  }

  function openMenuAt({ pageX, pageY }: { pageX: number; pageY: number }): void {
    onOpenMenu?.({ x: pageX, y: pageY, width: 0, height: 0 });
  }

  function handleContextMenu(event: MouseEvent): void {
    // Pressable has prevented it if it comes from a long press, which is already handled.
    if (!event.defaultPrevented) openMenuAt(event);
    event.preventDefault();
  }

  return (
    <Pressable
      onContextMenu={onOpenMenu && handleContextMenu}
      onLongPress={onOpenMenu && (({ nativeEvent }) => openMenuAt(nativeEvent))}
      {...rest}
      role={role}
      dataSet={{ touchable: feedback, ...props.dataSet }}
      onKeyDown={handleKeyDown}
      style={({ hovered, pressed }) => [
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  fillHovered: { backgroundColor: colors.fill },
  fillPressed: { backgroundColor: colors.line },
  opacityHovered: { opacity: 0.92 },
  opacityPressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
}));
