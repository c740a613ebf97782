import type { TaskAddress } from "@sheaf/client";
import { getDisplayName } from "@sheaf/core/accounts";
import type { AssigneeCandidate } from "@sheaf/core/editor-messages";
import type { TaskChanges, TaskProps } from "@sheaf/core/tasks";
import { WIDTHS } from "@sheaf/core/tokens";
import type { ReactNode } from "react";
import { Avatar } from "../../ui/avatar";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { ListGroup, ListRow } from "../../ui/list";
import { useOverlay } from "../../ui/overlay";
import { useClient } from "../session/client-context";
import { AccessOfferDialog } from "./access-offer-dialog";

interface AssigneePicker {
  /** The user, then everyone they share a page with. */
  listCandidates(documentId: string): Promise<AssigneeCandidate[]>;
  /** Asks who, unless `userId` says. Null if nothing is left to change on the task's page. */
  pickAssignee(
    address: TaskAddress,
    task: TaskProps,
    userId?: string | null,
  ): Promise<TaskChanges | null>;
}

export function useAssigneePicker(): AssigneePicker {
  const client = useClient();
  const showOverlay = useOverlay();

  async function listCandidates(
    documentId: string,
  ): Promise<[AssigneeCandidate, ...AssigneeCandidate[]]> {
    const user = await client.account.getUser();
    const self = { id: user.id, name: getDisplayName(user), email: user.email, canEdit: true };
    return [self, ...(await client.tasks.listCollaborators(documentId))];
  }

  return {
    listCandidates,
    async pickAssignee(address, task, userId) {
      const people = await listCandidates(address.documentId);
      const person =
        people.find(({ id }) => id === userId) ??
        (await showOverlay<AssigneeCandidate | "nobody">((close) => (
          <AssigneeDialog people={people} task={task} onClose={close} />
        )));
      if (!person) return null;
      if (person === "nobody") return { assignee: null };

      const changes = { assignee: { id: person.id, name: person.name, assignerId: people[0].id } };
      if (person.canEdit) return changes;
      const isInvited = await showOverlay<boolean>((close) => (
        <AccessOfferDialog address={address} person={person} changes={changes} onClose={close} />
      ));
      return isInvited ? changes : null;
    },
  };
}

interface AssigneeDialogProps {
  people: AssigneeCandidate[];
  task: TaskProps;
  onClose: (choice?: AssigneeCandidate | "nobody") => void;
}

function AssigneeDialog({ people, task: { assignee }, onClose }: AssigneeDialogProps): ReactNode {
  return (
    <Dialog
      title="Assign to"
      subtitle={assignee ? `Now assigned to ${assignee.name}` : undefined}
      width={WIDTHS.form}
      onClose={() => onClose()}
      footer={assignee && <Button label="Remove assignee" onPress={() => onClose("nobody")} />}
    >
      <ListGroup footer="People appear here once they have joined a page with you.">
        {people.map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            subtitle={person.canEdit ? person.email : "Can’t edit this page"}
            leading={<Avatar id={person.id} name={person.name} />}
            onPress={() => onClose(person)}
          />
        ))}
      </ListGroup>
    </Dialog>
  );
}
