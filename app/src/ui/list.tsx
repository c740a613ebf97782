import { RADIUS, SPACE } from "@sheaf/core/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { Icon, type IconSource } from "./icon";
import { Heading, Text } from "./text";
import { createStyles, useTheme } from "./theme";
import { Touchable } from "./touchable";

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <Heading level={2} variant="label" color="ink3">
          {title}
        </Heading>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            {index > 0 && <Divider />}
            {child}
          </>
        ))}
      </View>
      {!!footer && (
        <Text variant="caption" color="ink3">
          {footer}
        </Text>
      )}
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of the setting that the row changes. */
  value?: string;
  icon?: IconSource;
  leading?: ReactNode;
  /** May hold controls only if the row has no `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: (event: GestureResponderEvent) => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, icon, leading, trailing, isDestructive, onPress } = props;
  const { sizes } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? "danger" : "ink2"} />}
      {leading}
      <View style={styles.texts}>
        <Text weight={500} color={isDestructive ? "danger" : "ink"} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="ink3">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="ink3" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {!trailing && <Icon icon={ChevronRight} color="ink3" size={sizes.smallIcon} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, isPhone }) => ({
  divider: { height: 1, backgroundColor: colors.line },
  group: { gap: SPACE[8] },
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: isPhone ? colors.surface : colors.raised,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[12],
    minHeight: sizes.listRow + SPACE[6],
    paddingHorizontal: SPACE[16],
    paddingVertical: SPACE[8],
  },
  texts: { flex: 1 },
  value: { maxWidth: "50%" },
}));
