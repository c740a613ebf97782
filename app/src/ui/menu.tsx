import { RADIUS, SPACE, WIDTHS } from "@sheaf/core/tokens";
import Check from "lucide-react-native/icons/check";
import { Fragment, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { Anchor } from "./anchor";
import { moveFocusByArrowKey } from "./arrow-keys";
import { Dialog } from "./dialog";
import { Icon, type IconSource } from "./icon";
import { KeyHint } from "./key-hint";
import { useOverlay } from "./overlay";
import { Popover } from "./popover";
import { Text } from "./text";
import { createStyles, useTheme } from "./theme";
import { runCommand } from "./toast";
import { Touchable } from "./touchable";
import { useStableCallback } from "./use-stable-callback";

export interface MenuItem {
  label: string;
  icon?: IconSource;
  /** Such as "Mod+Shift+M". */
  shortcut?: string;
  /** A line is drawn between neighbours whose `section` differs. */
  section?: string;
  /** Makes the item one choice of several. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** Runs after the menu has closed. A failure is shown as a toast. */
  run: () => unknown;
}

interface MenuOptions {
  title: string;
  items: MenuItem[];
  /** From `getAnchor(event)`. Without it, the menu is centred. */
  anchor?: Anchor;
}

/** Returns a function that opens a popover menu on the desktop and a sheet on the phone. */
export function useMenu(): (options: MenuOptions) => void {
  const showOverlay = useOverlay();
  const { isPhone } = useTheme();
  return useStableCallback(({ title, items, anchor }) => {
    const selection = showOverlay<MenuItem>((close) => {
      const menu = <Menu title={title} items={items} onSelect={close} />;
      return anchor && !isPhone ? (
        <Popover label={title} anchor={anchor} width={WIDTHS.menu} onClose={() => close()}>
          {menu}
        </Popover>
      ) : (
        <Dialog hasOwnScrolling title={title} width={WIDTHS.form} onClose={() => close()}>
          {menu}
        </Dialog>
      );
    });
    void runCommand(async () => (await selection)?.run());
  });
}

interface MenuProps extends Omit<MenuOptions, "anchor"> {
  onSelect: (item: MenuItem) => void;
}

function Menu({ title, items, onSelect }: MenuProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  return (
    <ScrollView>
      <View
        role="menu"
        aria-label={title}
        onKeyDown={(event) => moveFocusByArrowKey(event, "menuitem", "vertical")}
        style={styles.menu}
      >
        {items.map((item, index) => (
          <Fragment key={index}>
            {index > 0 && item.section !== items[index - 1]?.section && (
              <View role="separator" style={styles.separator} />
            )}
            <Touchable
              role="menuitem"
              aria-label={item.isChecked ? `${item.label}, selected` : item.label}
              onPress={() => onSelect(item)}
              style={styles.item}
            >
              {item.icon && (
                <Icon icon={item.icon} color={item.isDestructive ? "danger" : "ink2"} />
              )}
              <Text
                color={item.isDestructive ? "danger" : "ink"}
                numberOfLines={1}
                style={styles.label}
              >
                {item.label}
              </Text>
              {item.isChecked && <Icon icon={Check} color="accent" />}
              {!!item.shortcut && !isPhone && <KeyHint shortcut={item.shortcut} />}
            </Touchable>
          </Fragment>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  menu: isPhone ? { paddingHorizontal: SPACE[8], paddingBottom: SPACE[12] } : { padding: SPACE[6] },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: isPhone ? SPACE[12] : SPACE[10],
    minHeight: sizes.button,
    paddingHorizontal: isPhone ? SPACE[12] : SPACE[10],
    borderRadius: RADIUS.row,
  },
  label: { flex: 1 },
  separator: {
    height: 1,
    marginVertical: SPACE[4],
    marginHorizontal: SPACE[10],
    backgroundColor: colors.line,
  },
}));
