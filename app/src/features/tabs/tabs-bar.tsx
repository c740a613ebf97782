import { getDisplayTitle } from "@sheaf/core/blocks";
import { SPACE } from "@sheaf/core/tokens";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSnapshot } from "valtio";
import { useAppNavigation, useCurrentRoute } from "../../shell/navigation";
import type { Anchor } from "../../ui/anchor";
import { moveFocusByArrowKey } from "../../ui/arrow-keys";
import { DragArea } from "../../ui/drag-area";
import { IconButton } from "../../ui/icon-button";
import { useMenu } from "../../ui/menu";
import { createStyles } from "../../ui/theme";
import { useScrollIntoView } from "../../ui/use-scroll-into-view";
import { usePaletteAction } from "../palette/use-palette-action";
import { PageIcon } from "../documents/page-icon";
import { Tab } from "./tab";
import { useTabs } from "./tabs-context";
import { useActionsForTab } from "./use-tab-actions";
import { useTabDrag } from "./use-tab-drag";
import { useTabReferences } from "./use-tab-references";

export function TabsBar({ leading }: { leading?: ReactNode }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const route = useCurrentRoute();
  const openMenu = useMenu();
  const paletteAction = usePaletteAction();
  const getActionsForTab = useActionsForTab();
  const { documentIds, activeId } = useSnapshot(useTabs().state);
  const references = useTabReferences().data;
  const pages = documentIds.flatMap((id) => {
    const summary = references?.find((reference) => reference.id === id)?.summary;
    return summary ? [{ ...summary, id }] : [];
  });

  function openTabMenu(documentId: string, anchor: Anchor): void {
    const title = getDisplayTitle(pages.find(({ id }) => id === documentId)?.title ?? "");
    openMenu({ title, anchor, items: getActionsForTab(documentId) });
  }

  const [views] = useState(() => new Map<string, View>());
  const { handlers, draggedId, getOffset } = useTabDrag(views, openTabMenu);
  const { scrollProps, scrollIntoView } = useScrollIntoView("x");
  useEffect(() => {
    if (!activeId) return;
    // Measuring sooner would lay out the screen before its document has opened, and then again.
    const frameId = requestAnimationFrame(() => scrollIntoView(views.get(activeId)));
    return () => cancelAnimationFrame(frameId);
  }, [activeId, pages.length, views, scrollIntoView]);

  return (
    <View role="navigation" aria-label="Open documents" style={styles.bar}>
      {leading}
      {/* A tablist may hold only tabs, so it owns them by id and leaves out their close buttons. */}
      {pages.length > 0 && (
        <View role="tablist" aria-owns={pages.map(({ id }) => `tab-${id}`).join(" ")} />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        {...scrollProps}
      >
        <DragArea {...handlers}>
          <View
            onKeyDown={(event) => moveFocusByArrowKey(event, "tab", "horizontal")}
            style={styles.tabs}
          >
            {pages.map((page, index) => (
              <View
                key={page.id}
                ref={(view) => void (view ? views.set(page.id, view) : views.delete(page.id))}
                style={[
                  page.id === draggedId && styles.dragged,
                  { transform: [{ translateX: getOffset(index) }] },
                ]}
              >
                <Tab
                  id={`tab-${page.id}`}
                  role="tab"
                  aria-selected={page.id === activeId}
                  tabIndex={page.id === activeId ? 0 : -1}
                  label={getDisplayTitle(page.title)}
                  icon={<PageIcon page={page} isSmall />}
                  isCurrent={page.id === route.documentId}
                  onPress={() => navigation.openDocument(page.id)}
                  onClose={() => navigation.closeDocuments([page.id])}
                  onOpenMenu={(anchor) => openTabMenu(page.id, anchor)}
                  onLongPress={null}
                />
              </View>
            ))}
          </View>
        </DragArea>
      </ScrollView>
      <IconButton icon={Plus} label="Open a page" onPress={paletteAction.run} />
    </View>
  );
}

const useStyles = createStyles(({ sizes, isPhone }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.tabsBar,
    paddingRight: SPACE[8],
  },
  scroll: { flexGrow: 0 },
  tabs: {
    flexDirection: "row",
    paddingLeft: isPhone ? SPACE[10] : SPACE[2],
    paddingRight: SPACE[2],
  },
  dragged: { zIndex: 1, opacity: 0.85 },
}));
