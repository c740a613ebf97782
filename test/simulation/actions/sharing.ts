import { definePageAction } from "./pages";

const pickRole = (random) => random.pickItem(["editor", "editor", "commenter"]);

function defineMemberAction(name, weight, act) {
  async function run({ random }, device) {
    const member = random.pickItem(
      device.query("select id from members where role <> 'owner' order by document_id, email"),
    );
    if (member) await act(device.client.sharing, member.id, random);
  }
  return { name, weight, run };
}

export const SHARING_ACTIONS = [
  definePageAction("invite", 4, "role = 'owner'", ({ id, client, environment, random }) => {
    const { email } = random.pickItem(environment.devices).session.user;
    return client.sharing.invite({ documentId: id, emails: [email], role: pickRole(random) });
  }),
  {
    name: "accept invitations",
    weight: 5,
    async run(_environment, { client }) {
      for (const { id } of await client.sharing.listInvitations())
        await client.sharing.acceptInvitation(id);
    },
  },
  defineMemberAction("change role", 4, (sharing, id, random) =>
    sharing.setRole(id, random.pickItem(["editor", "commenter"])),
  ),
  defineMemberAction("revoke", 2, (sharing, id) => sharing.removeMember(id)),
];
