import type { SearchResult, TextPart } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { memo, type ReactNode } from "react";
import { Text as NativeText, View } from "react-native";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { Touchable, type TouchableProps } from "../../ui/touchable";
import { formatPath } from "../documents/format-path";
import { PageTile } from "../documents/page-icon";

interface SearchResultRowProps extends Omit<TouchableProps, "children"> {
  result: SearchResult;
  trailing?: ReactNode;
}

export function SearchResultRow({
  result,
  trailing,
  style,
  ...props
}: SearchResultRowProps): ReactNode {
  return (
    <Touchable role="link" style={[useStyles().row, style]} {...props}>
      <ResultContent result={result} />
      {trailing}
    </Touchable>
  );
}

const ResultContent = memo(function ResultContent({ result }: { result: SearchResult }) {
  const styles = useStyles();
  const { document, title, snippet } = result;
  return (
    <>
      <PageTile isLarge page={document} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight={600} numberOfLines={1} style={styles.title}>
            {title.length > 0 ? <Highlighted parts={title} /> : getDisplayTitle(document.title)}
          </Text>
          <Text variant="caption" color="ink3" numberOfLines={1} style={styles.texts}>
            {formatPath(document)}
          </Text>
        </View>
        {snippet.length > 0 && (
          <Text variant="small" color="ink2" numberOfLines={2}>
            <Highlighted parts={snippet} />
          </Text>
        )}
      </View>
    </>
  );
});

function Highlighted({ parts }: { parts: TextPart[] }): ReactNode {
  const styles = useStyles();
  return parts.map(({ text, isMatch }, index) => (
    <NativeText key={index} style={isMatch && styles.match}>
      {text}
    </NativeText>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[12],
    paddingHorizontal: SPACE[10],
    paddingVertical: SPACE[8],
    borderRadius: RADIUS.row,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: SPACE[8] },
  title: { flexShrink: 1 },
  match: { color: colors.ink, backgroundColor: colors.mark, borderRadius: SPACE[2] },
}));
