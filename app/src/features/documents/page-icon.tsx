import type { PageProps } from "@sheaf/core/blocks";
import { isDailyNoteId } from "@sheaf/core/ids";
import { PAGE_STYLE_TOKENS, RADIUS, SIZES, SPACE, type PageColors } from "@sheaf/core/tokens";
import { getIconSvg, isEmojiIcon } from "@sheaf/formats/icons";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";

type PageAppearance = Pick<PageProps, "icon" | "style"> & { id?: string };

const DAILY_NOTE_APPEARANCE: PageAppearance = { icon: "icon:sun", style: "wheat" };

/** An emoji is drawn larger than its font size. */
const EMOJI_SIZE_RATIO = 0.85;

export function usePageColors({ style }: Pick<PageProps, "style">): PageColors {
  return PAGE_STYLE_TOKENS[style][useTheme().name];
}

export const PageIcon = memo(function PageIcon({
  page,
  isSmall,
}: {
  page: PageAppearance;
  isSmall?: boolean;
}): ReactNode {
  const appearance = isDailyNoteId(page.id ?? "") && !page.icon ? DAILY_NOTE_APPEARANCE : page;
  const { accent } = usePageColors(appearance);
  const size = isSmall ? SIZES.desktop.smallIcon : SIZES.desktop.icon;
  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      {isEmojiIcon(page.icon) ? (
        <Text
          allowFontScaling={false}
          align="center"
          style={{ width: size * 2, fontSize: size * EMOJI_SIZE_RATIO, lineHeight: size }}
        >
          {page.icon}
        </Text>
      ) : (
        <SvgXml xml={getIconSvg(appearance.icon)} color={accent} width={size} height={size} />
      )}
    </View>
  );
});

/** The icon on a square of the page's colour. */
export const PageTile = memo(function PageTile({
  page,
  isLarge,
}: {
  page: PageAppearance;
  isLarge?: boolean;
}): ReactNode {
  const { name, isPhone } = useTheme();
  const { backdrop, tint } = usePageColors(page);
  const backgroundColor = name === "dark" ? tint : backdrop;
  const size = (isLarge ? SPACE[32] : SPACE[24]) + (isPhone ? SPACE[4] : SPACE[2]);
  return (
    <View style={[styles.icon, styles.tile, { width: size, height: size, backgroundColor }]}>
      <PageIcon page={page} />
    </View>
  );
});

const styles = StyleSheet.create({
  icon: { alignItems: "center", justifyContent: "center" },
  tile: { borderRadius: RADIUS.row },
});
