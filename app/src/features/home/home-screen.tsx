import { SPACE } from "@sheaf/core/tokens";
import Feather from "lucide-react-native/icons/feather";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "../../shell/navigation";
import { Button } from "../../ui/button";
import { EmptyState, ErrorState, LoadingState } from "../../ui/states";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { useFavourites } from "../documents/use-document";
import { useDocumentMenu } from "../documents/use-document-actions";
import { useDocumentCommands } from "../documents/use-document-commands";
import { DropZone } from "../import/drop-zone";
import { useImportDialog } from "../import/import-dialog";
import { SharedLink } from "../sharing/shared-screen";
import { useSpaces } from "../spaces/use-spaces";
import { useSyncStatus } from "../sync/sync-status";
import { DocumentTree } from "../tree/document-tree";
import { useTree, type LoadedTree } from "../tree/use-tree";
import { CardRow, CardTreeRow } from "./card-row";
import { FromTemplateButton, Greeting, NewDocumentButton, PhoneTopBar } from "./home-header";
import { PeopleProvider } from "./people";
import { RecentPages } from "./recent-pages";
import { SectionTitle } from "./section-title";
import { TableHeader, TableRow } from "./table-row";

export function HomeScreen(): ReactNode {
  const { isPhone, sizes } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tree = useTree(useSpaces().currentSpace.id);
  const openImportDialog = useImportDialog();
  const hasRows = tree.rows.length > 0;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isPhone && <PhoneTopBar />}
      <PeopleProvider documentIds={isPhone ? [] : tree.nearbyRows.map(({ id }) => id)}>
        <DocumentTree
          label="All documents"
          tree={tree}
          Row={isPhone ? CardTreeRow : TableRow}
          rowHeight={sizes.listRow}
          contentStyle={styles.content}
          header={
            <>
              <Greeting />
              <RecentPages />
              {isPhone && <Favourites />}
              {isPhone && <SharedLink />}
              {isPhone ? (
                <SectionTitle title="Documents">
                  <FromTemplateButton />
                </SectionTitle>
              ) : (
                hasRows && <TableHeader />
              )}
            </>
          }
          footer={!hasRows && <EmptyTree tree={tree} />}
        />
      </PeopleProvider>
      {isPhone && <NewDocumentButton />}
      <DropZone onDrop={openImportDialog} />
    </View>
  );
}

function Favourites(): ReactNode {
  const favourites = useFavourites();
  const navigation = useAppNavigation();
  const openDocumentMenu = useDocumentMenu();
  if (favourites.length === 0) return null;
  return (
    <View role="group" aria-label="Favourites">
      <SectionTitle title="Favourites" />
      {favourites.map((page, index) => (
        <CardRow
          key={page.id}
          role="link"
          page={page}
          isFirst={index === 0}
          isLast={index === favourites.length - 1}
          onPress={() => navigation.openDocument(page.id)}
          onOpenMenu={(anchor) => openDocumentMenu(page.id, anchor)}
        />
      ))}
    </View>
  );
}

function EmptyTree({ tree }: { tree: LoadedTree }): ReactNode {
  const { createDocument } = useDocumentCommands();
  const { isPhone } = useTheme();
  const { state, syncedAt } = useSyncStatus();
  const openImportDialog = useImportDialog();
  if (tree.error) return <ErrorState error={tree.error} onRetry={tree.retry} />;
  // Until its first sync, a new device cannot tell that the account is empty.
  if (tree.isLoading || (state === "syncing" && syncedAt === null)) {
    return <LoadingState label="Loading your documents" />;
  }
  return (
    <EmptyState
      icon={Feather}
      title="Start with a blank page"
      message="Jot down a thought, a plan or a list. Pages can hold other pages, and all of them work offline."
    >
      {/* The phone's floating button does the same, and would cover this one. */}
      {!isPhone && (
        <Button label="Write your first page" onPress={() => runCommand(createDocument)} />
      )}
      <Button variant="link" label="Import notes" onPress={() => openImportDialog()} />
    </EmptyState>
  );
}

const useStyles = createStyles(({ sizes, isPhone }) => ({
  screen: { flex: 1 },
  content: {
    paddingHorizontal: sizes.screenPadding,
    // On the phone, the last row scrolls clear of the floating button.
    paddingBottom: isPhone ? sizes.button + SPACE[32] : SPACE[44],
  },
}));
