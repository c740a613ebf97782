import type { PublicLink } from "@sheaf/client";
import { getPublicPath } from "@sheaf/core/protocol";
import { RADIUS, SPACE } from "@sheaf/core/tokens";
import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { getErrorMessage } from "../../ui/error-message";
import { Icon } from "../../ui/icon";
import { ListGroup, ListRow } from "../../ui/list";
import { Switch } from "../../ui/switch";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { runCommand, showToast } from "../../ui/toast";
import { useClient } from "../session/client-context";
import { useSession } from "../session/session-context";
import { useLiveQuery } from "../session/use-live-query";

export function PublicLinkCard({ documentId }: { documentId: string }): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const { data: link } = useLiveQuery(
    ["publicLinks"],
    ({ sharing }) => sharing.getPublicLink(documentId),
    [documentId],
  );
  const change = useMutation({
    // Changes with one scope run in order.
    scope: { id: `public-link/${documentId}` },
    mutationFn: (options: Omit<PublicLink, "token"> | null) =>
      client.sharing.setPublicLink(documentId, options),
  });

  return (
    <ListGroup>
      <ListRow
        title="Public link"
        subtitle={link ? "Anyone with the link can read" : "Let anyone read, without an account"}
        leading={
          <View style={[styles.badge, link && styles.activeBadge]}>
            <Icon icon={Globe} color={link ? "accent" : "ink3"} />
          </View>
        }
        trailing={
          <Switch
            label="Public link"
            value={!!link}
            onChange={(isOn) => change.mutate(isOn ? { includesSubPages: false } : null)}
          />
        }
      />
      {link && <LinkRow token={link.token} />}
      {link && (
        <ListRow
          title="Include sub-pages"
          trailing={
            <Switch
              label="Include sub-pages"
              value={link.includesSubPages}
              onChange={(includesSubPages) => change.mutate({ includesSubPages })}
            />
          }
        />
      )}
      {change.isError && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {getErrorMessage(change.error)}
        </Text>
      )}
    </ListGroup>
  );
}

function LinkRow({ token }: { token: string }): ReactNode {
  const styles = useStyles();
  const url = useSession().session.serverUrl + getPublicPath(token);

  async function copyLink(): Promise<void> {
    await setStringAsync(url);
    showToast("Link copied");
  }

  return (
    <View style={styles.linkRow}>
      <Text selectable variant="small" color="ink2" numberOfLines={1} style={styles.url}>
        {url.replace(/^https?:\/\//, "")}
      </Text>
      <Button variant="link" icon={Copy} label="Copy link" onPress={() => runCommand(copyLink)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  badge: { padding: SPACE[8], borderRadius: RADIUS.full, backgroundColor: colors.fill },
  activeBadge: { backgroundColor: colors.accentSoft },
  linkRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE[8],
    minHeight: sizes.listRow,
    paddingLeft: SPACE[16],
    paddingRight: SPACE[8],
  },
  url: { flex: 1 },
  error: { paddingHorizontal: SPACE[16], paddingVertical: SPACE[10] },
}));
