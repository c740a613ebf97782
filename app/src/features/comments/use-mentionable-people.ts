import { getDisplayName } from "@sheaf/core/accounts";
import type { Mention } from "@sheaf/core/records";
import { useUser } from "../session/use-user";
import { useCollaborators } from "../sharing/use-collaborators";

/** The other members of a document. Two who share a name go by their addresses. */
export function useMentionablePeople(documentId: string): Mention[] {
  const user = useUser();
  const membersById = new Map(
    useCollaborators(documentId).flatMap((member) =>
      member.userId && member.userId !== user.id ? [[member.userId, member] as const] : [],
    ),
  );
  const names = [...membersById.values()].map((member) => getDisplayName(member).toLowerCase());
  return [...membersById].map(([userId, member]) => {
    const name = getDisplayName(member);
    const isAmbiguous = names.filter((other) => other === name.toLowerCase()).length > 1;
    return { userId, name: isAmbiguous ? member.email : name };
  });
}
