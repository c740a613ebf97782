import { RADIUS, SPACE, type TextVariant } from "@sheaf/core/tokens";
import { useId, useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { Icon, type IconSource } from "./icon";
import { getTextStyle, Text } from "./text";
import { createStyles, useTheme } from "./theme";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A themed text input with no frame. */
export function Input({ variant, style, ...props }: InputProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  // On iOS a line height moves single-line text off centre.
  const { lineHeight, ...textStyle } = getTextStyle(theme, { variant });
  return (
    <TextInput
      dataSet={{ noOutline: true }}
      placeholderTextColor={theme.colors.ink3}
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.name}
      style={[
        textStyle,
        styles.input,
        props.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...props}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconSource;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, error, hint, icon, trailing, ...inputProps } = props;
  const styles = useStyles();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="ink2">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="ink3" />
          </View>
        )}
        <Input
          {...inputProps}
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={message ? messageId : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {!!message && (
        <Text
          id={messageId}
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "danger" : "ink3"}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  field: { gap: SPACE[6] },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: isPhone ? RADIUS.card : RADIUS.row,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { paddingLeft: SPACE[12] },
  input: { flex: 1, minWidth: 0, minHeight: sizes.field, paddingHorizontal: SPACE[12] },
  multiline: { minHeight: sizes.field * 2, paddingVertical: SPACE[8], textAlignVertical: "top" },
}));
