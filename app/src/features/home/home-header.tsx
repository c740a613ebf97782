import { RADIUS, SPACE } from "@sheaf/core/tokens";
import LayoutTemplate from "lucide-react-native/icons/layout-template";
import Plus from "lucide-react-native/icons/plus";
import Zap from "lucide-react-native/icons/zap";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DESTINATIONS } from "../../shell/destinations";
import { useAppNavigation } from "../../shell/navigation";
import { Button } from "../../ui/button";
import { IconButton } from "../../ui/icon-button";
import { Heading } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { runCommand } from "../../ui/toast";
import { useQuickCapture } from "../daily/quick-capture";
import { useDocumentCommands } from "../documents/use-document-commands";
import { InboxButton } from "../inbox/unread-badge";
import { getFirstName, useUser } from "../session/use-user";
import { SpaceSwitcher } from "../spaces/space-switcher";
import { SyncIndicator } from "../sync/sync-indicator";

function getSalutation(hour: number): string {
  if (hour >= 5 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}

export function Greeting(): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const name = getFirstName(useUser());
  const salutation = getSalutation(new Date().getHours());
  return (
    <View style={styles.greetingRow}>
      <Heading level={1} variant="title" numberOfLines={2} style={styles.greeting}>
        {name ? `${salutation}, ${name}` : salutation}
      </Heading>
      {!isPhone && <FromTemplateButton />}
      {!isPhone && <NewDocumentButton />}
    </View>
  );
}

/** On the phone it is a link, whose target extends past its line. */
export function FromTemplateButton(): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const look = isPhone
    ? ({ variant: "link", style: styles.link } as const)
    : { icon: LayoutTemplate };
  return <Button {...look} label="From template" onPress={() => navigation.goTo("Templates")} />;
}

/** On the phone it floats above the bottom tabs. */
export function NewDocumentButton(): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const { createDocument } = useDocumentCommands();
  return (
    <Button
      variant="primary"
      icon={Plus}
      label="New document"
      onPress={() => runCommand(createDocument)}
      style={isPhone && styles.floatingButton}
    />
  );
}

/** What the sidebar holds on the desktop: the space, the destinations without a tab, and sync. */
export function PhoneTopBar(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openCapture = useQuickCapture();
  const items = DESTINATIONS.filter(({ phone }) => phone === "menu").map(
    ({ name, label, icon }) => ({
      label,
      icon,
      section: "destinations",
      run: () => navigation.goTo(name),
    }),
  );
  return (
    <View style={styles.topBar}>
      <SpaceSwitcher extraItems={items} />
      <View style={styles.spacer} />
      <IconButton icon={Zap} label="Quick capture" onPress={() => openCapture()} />
      <SyncIndicator />
      <InboxButton />
    </View>
  );
}

const useStyles = createStyles(({ sizes, shadows, isPhone }) => ({
  greetingRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    marginTop: isPhone ? SPACE[2] : SPACE[24],
  },
  // Newsreader sits high in its line.
  greeting: { flex: 1, paddingTop: SPACE[8], marginBottom: -SPACE[4] },
  link: { marginVertical: -SPACE[12], marginHorizontal: -SPACE[8] },
  floatingButton: {
    position: "absolute",
    right: sizes.screenPadding,
    bottom: SPACE[16],
    paddingRight: SPACE[20],
    borderRadius: RADIUS.full,
    boxShadow: shadows.paper,
  },
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACE[4],
    paddingLeft: sizes.screenPadding,
    paddingRight: SPACE[10],
  },
  spacer: { flexGrow: 1 },
}));
