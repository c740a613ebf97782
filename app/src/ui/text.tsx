import {
  TEXT_STYLES,
  type ColorName,
  type TextStyleTokens,
  type TextVariant,
} from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { getFontStyle } from "./fonts";
import { useTheme, type Theme } from "./theme";

interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
  weight?: TextStyleTokens["weight"];
  font?: TextStyleTokens["font"];
  isItalic?: boolean;
  align?: TextStyle["textAlign"];
}

export type TextProps = NativeTextProps & TextAppearance;

export function getTextStyle(theme: Theme, appearance: TextAppearance): TextStyle {
  const { variant = "body", color = "ink", weight, font, isItalic = false, align } = appearance;
  const tokens: TextStyleTokens = TEXT_STYLES[variant];
  const [fontSize, lineHeight] = tokens[theme.layout];
  return {
    ...getFontStyle(font ?? tokens.font, weight ?? tokens.weight, isItalic),
    fontSize,
    lineHeight,
    letterSpacing: tokens.tracking && tokens.tracking * fontSize,
    color: theme.colors[color],
    textAlign: align,
  };
}

export function Text(props: TextProps): ReactNode {
  const { variant, color, weight, font, isItalic, align, style, ...nativeProps } = props;
  return <NativeText {...nativeProps} style={[getTextStyle(useTheme(), props), style]} />;
}

/** Text that assistive technology lists as a heading. */
export function Heading({ level, ...props }: TextProps & { level: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} {...props} />;
}
