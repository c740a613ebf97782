import type { Member } from "@sheaf/client";
import { getDisplayName } from "@sheaf/core/accounts";
import { SPACE } from "@sheaf/core/tokens";
import Globe from "lucide-react-native/icons/globe";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../ui/avatar";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { useLiveQuery } from "../session/use-live-query";

const MAX_AVATAR_COUNT = 3;

interface Readers {
  membersById: Record<string, Member[]>;
  publicIds: string[];
}

const NO_READERS: Readers = { membersById: {}, publicIds: [] };
const ReadersContext = createContext(NO_READERS);

interface PeopleProviderProps {
  documentIds: string[];
  children: ReactNode;
}

/** Loads who can read `documentIds`, for every `People` inside. */
export function PeopleProvider({ documentIds, children }: PeopleProviderProps): ReactNode {
  const { data = NO_READERS } = useLiveQuery(
    ["members", "publicLinks", "documents"],
    async ({ sharing }) => ({
      membersById: await sharing.getMembers(documentIds),
      publicIds: await sharing.listPublicIds(documentIds),
    }),
    documentIds,
  );
  return <ReadersContext value={data}>{children}</ReadersContext>;
}

interface PeopleProps {
  documentId: string;
  /** Shown for a page that nobody else can read. */
  fallback?: ReactNode;
  omittedUserId?: string;
}

export function People({ documentId, fallback, omittedUserId }: PeopleProps): ReactNode {
  const { membersById, publicIds } = use(ReadersContext);
  const members = membersById[documentId];
  if (!members) return null;
  const names = new Map<string, string>();
  for (const member of members) {
    if (member.userId) names.set(member.userId, getDisplayName(member));
  }
  const isPublic = publicIds.includes(documentId);
  const people = names.size < 2 ? [] : [...names].filter(([userId]) => userId !== omittedUserId);
  if (people.length === 0 && !isPublic) return fallback;
  return (
    <View style={styles.people}>
      {isPublic && (
        <View role="img" aria-label="Has a public link">
          <Icon icon={Globe} color="accent" size={SPACE[16]} />
        </View>
      )}
      {people.length === 0 && (
        <Text aria-hidden variant="caption" color="ink3" style={styles.publicLabel}>
          Public
        </Text>
      )}
      {people.slice(0, MAX_AVATAR_COUNT).map(([userId, name]) => (
        <Avatar key={userId} id={userId} name={name} size={SPACE[20]} />
      ))}
      {people.length > MAX_AVATAR_COUNT && (
        <Text variant="caption" color="ink3">
          +{people.length - MAX_AVATAR_COUNT}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: "row", alignItems: "center", gap: SPACE[2] },
  publicLabel: { marginLeft: SPACE[2] },
});
