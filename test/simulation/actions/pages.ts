import { createParagraph } from "../../support/pages";
import { pickPageId } from "./selection";

export async function createSimulatedPage(environment, device, destination) {
  const id = environment.createId();
  const word = environment.ledger.createWord(device.session.user.id, id);
  const content = { title: "Page", blocks: [createParagraph(`${word} `)] };
  try {
    await device.client.documents.create({ id, content, ...destination });
  } catch (error) {
    environment.ledger.markDeleted(word);
    throw error;
  }
  return id;
}

async function pickDestination(environment, device) {
  if (environment.random.getBoolean(0.75)) return { parentId: pickPageId(environment, device) };
  return { spaceId: environment.random.pickItem(await device.client.spaces.list()).id };
}

/** An action on a random page that matches an SQL condition. */
export function definePageAction(name, weight, condition, act) {
  async function run(environment, device) {
    const id = pickPageId(environment, device, condition);
    if (id)
      await act({ id, client: device.client, device, environment, random: environment.random });
  }
  return { name, weight, run };
}

export const PAGE_ACTIONS = [
  {
    name: "create page",
    weight: 6,
    run: async (environment, device) =>
      createSimulatedPage(environment, device, await pickDestination(environment, device)),
  },
  definePageAction(
    "move page",
    7,
    "role <> 'commenter'",
    async ({ id, client, device, environment }) =>
      client.documents.move({ id, ...(await pickDestination(environment, device)) }),
  ),
  definePageAction("trash", 3, "role <> 'commenter'", ({ id, client }) =>
    client.documents.trash(id),
  ),
  definePageAction("restore", 1, "deleted_at is not null", ({ id, client }) =>
    client.documents.restore(id),
  ),
  definePageAction("purge", 4, "deleted_at is not null and role = 'owner'", ({ id, client }) =>
    client.documents.purge(id),
  ),
  definePageAction("favourite", 2, "true", ({ id, client, random }) =>
    client.preferences.setFavourite(id, random.getBoolean()),
  ),
  {
    name: "create space",
    weight: 1,
    run: (environment, { client }) =>
      client.spaces.create({ id: environment.createId(), name: "Work" }),
  },
  {
    name: "delete space",
    weight: 1,
    run: async (_environment, { client }) =>
      client.spaces.delete((await client.spaces.list()).at(-1).id),
  },
];
