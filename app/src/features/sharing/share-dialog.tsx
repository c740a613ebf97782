import type { Member } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import { isAllowed } from "@sheaf/core/permissions";
import type { User } from "@sheaf/core/records";
import { SPACE } from "@sheaf/core/tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Dialog } from "../../ui/dialog";
import { Heading, Text } from "../../ui/text";
import { useDocument } from "../documents/use-document";
import { usePresentPeople } from "../presence/use-presence";
import { useLiveQuery } from "../session/use-live-query";
import { useUser } from "../session/use-user";
import { InviteForm } from "./invite-form";
import { MemberRow } from "./member-row";
import { PublicLinkCard } from "./public-link-card";
import { useCollaborators } from "./use-collaborators";

/** A page that is not shared has no member records, not even its owner's. */
function createSoleMember({ id, email, displayName }: User, documentId: string): Member {
  return { id, documentId, userId: id, email, displayName, role: "owner", status: "active" };
}

export function ShareDialog({
  documentId,
  onClose,
}: {
  documentId: string;
  onClose: () => void;
}): ReactNode {
  const user = useUser();
  const document = useDocument(documentId);
  const collaborators = useCollaborators(documentId);
  const presentPeople = usePresentPeople(documentId);
  const [emailText, setEmailText] = useState("");
  const { data: publicAncestor } = useLiveQuery(
    ["publicLinks", "documents"],
    ({ sharing }) => sharing.findPublicAncestor(documentId),
    [documentId],
  );
  if (!document) return null;

  const canShare = isAllowed(document.role, "share");
  const members =
    collaborators.length === 0 && canShare ? [createSoleMember(user, documentId)] : collaborators;
  const memberEmails = members
    .filter((member) => member.status === "active" && member.documentId === documentId)
    .map(({ email }) => email);

  return (
    <Dialog
      title="Share"
      subtitle={getDisplayTitle(document.title)}
      hasUnsavedInput={emailText !== ""}
      onClose={onClose}
    >
      {canShare && (
        <InviteForm
          documentId={documentId}
          memberEmails={memberEmails}
          text={emailText}
          onChangeText={setEmailText}
        />
      )}
      <View style={styles.people}>
        <Heading level={3} variant="label" color="ink3">
          People
        </Heading>
        <View role="list" aria-label="People">
          {members.map((member) => (
            <MemberRow
              key={member.id}
              document={document}
              member={member}
              isSelf={member.userId === user.id}
              presence={presentPeople.find(({ userId }) => userId === member.userId)}
            />
          ))}
        </View>
        <Text variant="caption" color="ink3">
          {canShare ? "Sub-pages are shared too." : "Only the owner can invite people."} Editors can
          see this page’s earlier history.
        </Text>
      </View>
      {isAllowed(document.role, "publish") && <PublicLinkCard documentId={documentId} />}
      {publicAncestor && (
        <Text variant="caption" color="gold">
          Anyone with the public link of “{getDisplayTitle(publicAncestor.title)}” can read this
          page.
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ people: { gap: SPACE[4] } });
