import { pickPageId } from "./selection";

async function addComment(environment, device, documentId, threadId?) {
  const { random, ledger, devices } = environment;
  const body = ledger.createWord(device.session.user.id, documentId);
  const mentions = [{ userId: random.pickItem(devices).session.user.id, name: "someone" }];
  try {
    await device.client.comments.add({
      id: environment.createId(),
      documentId,
      threadId,
      body,
      mentions,
    });
  } catch (error) {
    // The page has just left the device. The user sees the error, and their text stays a draft.
    ledger.markDeleted(body);
    throw error;
  }
}

function defineThreadAction(name, weight, act) {
  async function run(environment, device) {
    const thread = environment.random.pickItem(
      device.query(
        "select id, document_id as documentId from comments where parent_comment_id is null order by id",
      ),
    );
    if (thread) await act(environment, device, thread);
  }
  return { name, weight, run };
}

export const COMMENT_ACTIONS = [
  {
    name: "comment",
    weight: 4,
    async run(environment, device) {
      const documentId = pickPageId(environment, device);
      if (documentId) await addComment(environment, device, documentId);
    },
  },
  defineThreadAction("reply", 4, (environment, device, { id, documentId }) =>
    addComment(environment, device, documentId, id),
  ),
  defineThreadAction("react", 3, ({ random }, { client }, { id }) =>
    client.comments.setReaction(id, "👍", random.getBoolean(0.7)),
  ),
  defineThreadAction("resolve", 2, ({ random }, { client }, { id }) =>
    client.comments.setResolved(id, random.getBoolean()),
  ),
  {
    name: "read the inbox",
    weight: 1,
    run: (_environment, { client }) => client.inbox.markAllRead(),
  },
];
