import { getBlockText } from "@sheaf/core/blocks";
import { createId } from "@sheaf/core/ids";

export function createParagraph(text) {
  return { type: "paragraph", props: {}, runs: [{ insert: text }] };
}

/** `blocks` may hold strings, which become paragraphs. Returns the page's id. */
export async function createPage(client, title, { blocks = [], ...destination } = {}) {
  const id = createId();
  const content = {
    title,
    blocks: blocks.map((block) => (typeof block === "string" ? createParagraph(block) : block)),
  };
  await client.documents.create({ id, content, ...destination });
  return id;
}

export async function readBlockTexts(client, documentId) {
  const { blocks } = await client.content.read(documentId);
  return blocks.map(getBlockText);
}

/** The whole tree as titles, indented two spaces per level. The default is the personal space. */
export async function readOutline(client, spaceId?) {
  const [personalSpace] = await client.spaces.list();
  const query = { spaceId: spaceId === undefined ? personalSpace.id : spaceId, limit: 1000 };
  let rows = [];
  do {
    ({ rows } = await client.lists.getTree({ ...query, expandedIds: rows.map(({ id }) => id) }));
  } while (rows.some((row) => row.childCount > 0 && !row.isExpanded));
  return rows.map(({ depth, title }) => "  ".repeat(depth) + title);
}
