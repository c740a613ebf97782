import { syncDevices } from "./test-device";

/** Invites the second device's user and accepts. Returns the member's id. */
export async function sharePage(ownerDevice, memberDevice, documentId, role) {
  await ownerDevice.client.sharing.invite({
    documentId,
    emails: [memberDevice.session.user.email],
    role,
  });
  await syncDevices(memberDevice);
  const invitations = await memberDevice.client.sharing.listInvitations();
  const { id } = invitations.find((invitation) => invitation.documentId === documentId);
  await memberDevice.client.sharing.acceptInvitation(id);
  await syncDevices(ownerDevice, memberDevice);
  return id;
}
