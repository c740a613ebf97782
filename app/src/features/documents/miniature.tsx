import { getCoverAssetId } from "@sheaf/core/assets";
import { getDisplayTitle, type DocumentSummary } from "@sheaf/core/blocks";
import { PAGE_STYLE_TOKENS, RADIUS, SPACE } from "@sheaf/core/tokens";
import { getCoverSvg } from "@sheaf/formats/covers";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { Text, type TextProps } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { CoverImage } from "../assets/cover-image";
import { usePageColors } from "./page-icon";

const MAX_TABLE_ROW_COUNT = 4;
const MAX_TABLE_COLUMN_COUNT = 3;

interface MiniatureProps {
  page: DocumentSummary & { id?: string };
  /** Draws the leaves that mark a page with sub-pages. */
  hasLeaves?: boolean;
}

/** A picture of the top of a page on its backdrop. */
export const Miniature = memo(function Miniature({ page, hasLeaves }: MiniatureProps) {
  const styles = useStyles();
  const { backdrop, paper } = usePageColors(page);
  const paperStyle = [styles.paper, { backgroundColor: paper }];
  const coverSvg = page.cover && getCoverSvg(page.cover);
  const coverAssetId = getCoverAssetId(page.cover);
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: backdrop }]}>
      {hasLeaves && <View style={[paperStyle, styles.backLeaf]} />}
      {hasLeaves && <View style={[paperStyle, styles.frontLeaf]} />}
      <View style={paperStyle}>
        {!!coverSvg && (
          <View style={styles.cover}>
            <SvgXml xml={coverSvg} width="100%" height="100%" />
          </View>
        )}
        {!!coverAssetId && !!page.id && (
          <View style={[styles.cover, { backgroundColor: backdrop }]}>
            <CoverImage documentId={page.id} assetId={coverAssetId} />
          </View>
        )}
        <View style={styles.content}>
          <MiniatureText page={page} variant="miniatureTitle" numberOfLines={2}>
            {getDisplayTitle(page.title)}
          </MiniatureText>
          {page.preview.map((block, index) => (
            <PreviewLine key={index} page={page} block={block} />
          ))}
        </View>
      </View>
    </View>
  );
});

function MiniatureText({ page, ...props }: TextProps & { page: DocumentSummary }): ReactNode {
  const { font } = PAGE_STYLE_TOKENS[page.style];
  return <Text variant="miniature" font={font} allowFontScaling={false} {...props} />;
}

interface PreviewLineProps {
  page: DocumentSummary;
  block: DocumentSummary["preview"][number];
}

/** `text` has one line per row, with tabs between its cells. */
function PreviewTable({ page, text }: { page: DocumentSummary; text: string }): ReactNode {
  const styles = useStyles();
  const headerStyle = { backgroundColor: usePageColors(page).tint, borderTopWidth: 0 };
  return (
    <View style={styles.table}>
      {text.split("\n", MAX_TABLE_ROW_COUNT).map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.line, styles.tableRow, rowIndex === 0 && headerStyle]}>
          {row.split("\t", MAX_TABLE_COLUMN_COUNT).map((cell, columnIndex) => (
            <MiniatureText
              key={columnIndex}
              page={page}
              color="ink2"
              numberOfLines={1}
              style={styles.lineText}
            >
              {cell}
            </MiniatureText>
          ))}
        </View>
      ))}
    </View>
  );
}

function PreviewLine({ page, block: { type, text, checked } }: PreviewLineProps): ReactNode {
  const styles = useStyles();
  const { accent } = usePageColors(page);
  if (type === "table") return <PreviewTable page={page} text={text} />;
  const filled = { backgroundColor: accent, borderColor: accent };
  return (
    <View style={styles.line}>
      {type === "checklist" && <View style={[styles.checkbox, checked && filled]} />}
      {(type === "bullet" || type === "numbered") && <View style={[styles.bullet, filled]} />}
      <MiniatureText
        page={page}
        weight={type === "heading" ? 600 : 400}
        color={type === "heading" ? "ink" : "ink2"}
        numberOfLines={type === "paragraph" ? 3 : 1}
        style={styles.lineText}
      >
        {text}
      </MiniatureText>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes }) => ({
  backdrop: { height: sizes.miniatureHeight, overflow: "hidden", borderRadius: RADIUS.card },
  paper: {
    position: "absolute",
    top: SPACE[16],
    left: SPACE[16],
    right: SPACE[16],
    bottom: -SPACE[16],
    overflow: "hidden",
    borderRadius: RADIUS.small,
    boxShadow: shadows.rest,
  },
  backLeaf: { opacity: 0.55, transform: [{ rotate: "-4deg" }] },
  frontLeaf: { opacity: 0.7, transform: [{ rotate: "3deg" }] },
  cover: { height: SPACE[44], marginBottom: -SPACE[4] },
  content: { gap: SPACE[2], paddingHorizontal: SPACE[10], paddingTop: SPACE[12] },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE[4], minHeight: SPACE[12] },
  lineText: { flex: 1 },
  table: {
    marginVertical: SPACE[2],
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SPACE[2],
  },
  tableRow: { paddingHorizontal: SPACE[4], borderTopWidth: 1, borderColor: colors.line },
  checkbox: {
    width: SPACE[8],
    height: SPACE[8],
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: SPACE[2],
  },
  bullet: {
    width: SPACE[2],
    height: SPACE[2],
    marginHorizontal: SPACE[2],
    borderRadius: RADIUS.full,
  },
}));
