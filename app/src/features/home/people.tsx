import type { Member } from "@sheaf/client";
import { getDisplayName } from "@sheaf/core/accounts";
import { SPACE } from "@sheaf/core/tokens";
import { createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../ui/avatar";
import { Text } from "../../ui/text";
import { useLiveQuery } from "../session/use-live-query";

const MAX_AVATAR_COUNT = 3;
const NO_MEMBERS: Record<string, Member[]> = {};

const MembersContext = createContext(NO_MEMBERS);

interface PeopleProviderProps {
  documentIds: string[];
  children: ReactNode;
}

/** Loads the members of `documentIds` in one query, for every `People` inside. */
export function PeopleProvider({ documentIds, children }: PeopleProviderProps): ReactNode {
  const { data = NO_MEMBERS } = useLiveQuery(
    ["members", "documents"],
    (client) => client.sharing.getMembers(documentIds),
    documentIds,
  );
  return <MembersContext value={data}>{children}</MembersContext>;
}

interface PeopleProps {
  documentId: string;
  /** Shown for a page that nobody else has joined. */
  fallback?: ReactNode;
  omittedUserId?: string;
}

export function People({ documentId, fallback, omittedUserId }: PeopleProps): ReactNode {
  const members = use(MembersContext)[documentId];
  if (!members) return null;
  const names = new Map<string, string>();
  for (const member of members) {
    if (member.userId) names.set(member.userId, getDisplayName(member));
  }
  if (names.size < 2) return fallback;
  const people = [...names].filter(([userId]) => userId !== omittedUserId);
  return (
    <View style={styles.people}>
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
});
