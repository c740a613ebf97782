import type { Member } from "@sheaf/client";
import { getStrongestRole } from "@sheaf/core/permissions";
import { useLiveQuery } from "../session/use-live-query";

function getRank({ role, status }: Member): number {
  if (role === "owner") return 0;
  return status === "active" ? 1 : 2;
}

/** Keeps each direct member, and the strongest grant that each person inherits. */
function selectCollaborators(documentId: string, members: Member[]): Member[] {
  const direct = members.filter(
    (member) => member.documentId === documentId && member.role !== "owner",
  );
  const inheritedByEmail = new Map<string, Member>();
  for (const member of members) {
    if (direct.includes(member) || member.status !== "active") continue;
    const known = inheritedByEmail.get(member.email);
    if (!known || getStrongestRole(known.role, member.role) !== known.role)
      inheritedByEmail.set(member.email, member);
  }
  return [...direct, ...inheritedByEmail.values()].sort(
    (first, second) => getRank(first) - getRank(second) || first.email.localeCompare(second.email),
  );
}

/** The owner, then the members, then the invited. Empty for a page that is not shared. */
export function useCollaborators(documentId: string): Member[] {
  const { data } = useLiveQuery(
    ["members", "documents"],
    (client) => client.sharing.getMembers([documentId]),
    [documentId],
  );
  return selectCollaborators(documentId, data?.[documentId] ?? []);
}
