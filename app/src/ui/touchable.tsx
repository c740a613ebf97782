import type { KeyboardEvent, ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { createStyles } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** How hover and press show. Use "opacity" for a control with a background of its own. */
  feedback?: "fill" | "opacity";
}

/** The base of every control: hover, pressed, disabled and keyboard states. */
export function Touchable(props: TouchableProps): ReactNode {
  const { feedback = "fill", role = "button", style, onKeyDown, ...pressableProps } = props;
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

  return (
    <Pressable
      {...pressableProps}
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
