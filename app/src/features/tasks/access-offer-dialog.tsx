import type { DocumentItem, TaskAddress } from "@sheaf/client";
import { getDisplayTitle } from "@sheaf/core/blocks";
import type { AssigneeCandidate } from "@sheaf/core/editor-messages";
import { isAllowed } from "@sheaf/core/permissions";
import type { TaskChanges } from "@sheaf/core/tasks";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { getErrorMessage } from "../../ui/error-message";
import { ListGroup, ListRow } from "../../ui/list";
import { Text } from "../../ui/text";
import { showToast } from "../../ui/toast";
import { PageTile } from "../documents/page-icon";
import { useDocument } from "../documents/use-document";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";

interface AccessOfferDialogProps {
  address: TaskAddress;
  person: AssigneeCandidate;
  /** What assigns the task to `person`. */
  changes: TaskChanges;
  onClose: (isInvited?: boolean) => void;
}

/** For an assignee who can't edit the task's page: invite them, or move the task to them. */
export function AccessOfferDialog({
  address,
  person,
  changes,
  onClose,
}: AccessOfferDialogProps): ReactNode {
  const { documentId } = address;
  const client = useClient();
  const document = useDocument(documentId);
  const { data: pages = [], isCurrent: arePagesLoaded } = useLiveQuery(
    ["documents", "members"],
    () => client.tasks.listPagesSharedWith(person.id),
  );
  const {
    mutate: runChoice,
    error,
    isPending,
  } = useMutation({ mutationFn: (run: () => Promise<void>) => run() });

  async function invitePerson(): Promise<void> {
    const members = (await client.sharing.getMembers([documentId]))[documentId];
    const member = members?.find(
      (each) => each.documentId === documentId && each.email === person.email,
    );
    if (member) await client.sharing.setRole(member.id, "editor");
    else await client.sharing.invite({ documentId, emails: [person.email], role: "editor" });
    onClose(true);
  }

  async function moveTask({ id, title }: DocumentItem): Promise<void> {
    await client.tasks.moveToPage(address, id, changes);
    onClose();
    showToast(`Moved to “${getDisplayTitle(title)}”`);
  }

  if (document === undefined || !arePagesLoaded) return null;
  const canInvite = isAllowed(document?.role ?? null, "share");
  return (
    <Dialog
      title={`${person.name} can’t edit this page`}
      onClose={() => onClose()}
      footer={
        canInvite && (
          <Button
            label={`Invite ${person.name} to this page`}
            isBusy={isPending}
            onPress={() => runChoice(invitePerson)}
          />
        )
      }
    >
      <Text color="ink2">
        {canInvite
          ? "Inviting them shares the whole page, with its sub-pages and history."
          : "Only the page’s owner can invite them."}
        {pages.length > 0 && " Moving the task shares only the task."}
      </Text>
      {pages.length > 0 && (
        <ListGroup title="Move the task to a shared page">
          {pages.map((page) => (
            <ListRow
              key={page.id}
              title={getDisplayTitle(page.title)}
              leading={<PageTile page={page} />}
              onPress={() => runChoice(() => moveTask(page))}
            />
          ))}
        </ListGroup>
      )}
      {error && (
        <Text role="alert" color="danger">
          {getErrorMessage(error)}
        </Text>
      )}
    </Dialog>
  );
}
