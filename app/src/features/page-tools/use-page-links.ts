// Tells the editor about other pages, and finds and creates pages for its menus.
import type { Client, DocumentItem, DocumentWithPath } from "@sheaf/client";
import type { PageRelations, PageSuggestion, RelatedPage } from "@sheaf/core/editor-messages";
import { useEffect, useState } from "react";
import { formatPath } from "../documents/format-path";
import { useEditor, useEditorMessage, useEditorState } from "../editor/editor-context";
import { useEditorRequest } from "../editor/use-editor-request";
import { useClient } from "../session/client-context";
import { useLiveQuery } from "../session/use-live-query";
import { bufferKeysDuring } from "../type-ahead/type-ahead";

const SUGGESTION_COUNT = 6;

async function findPagesByTitle(client: Client, query: string): Promise<DocumentWithPath[]> {
  const limit = SUGGESTION_COUNT + 1; // The open page is left out afterwards.
  if (!query) {
    const recentPages = await client.lists.getRecent(limit);
    return client.documents.getMany(recentPages.map(({ id }) => id));
  }
  const results = await client.search.find({ query, limit });
  return results.flatMap(({ title, document }) =>
    title.some((part) => part.isMatch) ? document : [],
  );
}

function createSuggestion(document: DocumentWithPath): PageSuggestion {
  const { id, title, icon, cover, style, blockCount, preview } = document;
  return {
    id,
    summary: { title, icon, cover, style, blockCount, preview },
    location: formatPath(document),
  };
}

function createRelatedPage({ id, title, icon }: DocumentItem): RelatedPage {
  return { id, title, icon };
}

async function readRelations(client: Client, documentId: string): Promise<PageRelations> {
  const [document, subPages, backlinks] = await Promise.all([
    client.documents.get(documentId),
    client.lists.getChildren(documentId),
    client.lists.getBacklinks(documentId),
  ]);
  return {
    hasLeaves: subPages.length > 0 || document?.kind === "daily",
    subPages: subPages.map(createRelatedPage),
    backlinks: backlinks.map((backlink) => ({
      ...createRelatedPage(backlink.document),
      block: { id: backlink.blockId, text: backlink.text },
    })),
  };
}

function usePageReferences(): void {
  const editor = useEditor();
  const [watch, setWatch] = useState({ ids: [] as string[], needsPreviews: false });
  useEditorMessage("watchPages", setWatch);
  const { data: references, isCurrent } = useLiveQuery(
    watch.needsPreviews ? ["documents", "blocks"] : ["documents"],
    async (client) => (watch.ids.length ? client.lists.getReferences(watch.ids) : null),
    [watch],
  );
  useEffect(() => {
    if (references && isCurrent) editor.sendMessage({ type: "pageReferences", references });
  }, [editor, references, isCurrent]);
}

function usePageRelations(): void {
  const editor = useEditor();
  const { documentId } = useEditorState();
  const [sessionId, setSessionId] = useState<string | null>(null);
  useEditorMessage("opened", (message) => setSessionId(message.sessionId));
  const { data: relations, isCurrent } = useLiveQuery(
    ["documents"],
    async (client) => (documentId ? readRelations(client, documentId) : null),
    [documentId],
  );
  // `sessionId` is a dependency because a restarted editor needs the relations again.
  useEffect(() => {
    if (relations && isCurrent) editor.sendMessage({ type: "pageRelations", relations });
  }, [editor, relations, isCurrent, sessionId]);
}

export function usePageLinks(): void {
  const client = useClient();
  const { documentId } = useEditorState();
  usePageReferences();
  usePageRelations();
  useEditorRequest("searchPages", async ({ query }) => {
    const pages = await findPagesByTitle(client, query);
    return pages
      .filter(({ id }) => id !== documentId)
      .slice(0, SUGGESTION_COUNT)
      .map(createSuggestion);
  });
  useEditorRequest("createPage", async ({ id, title, willOpen }) => {
    const creation = client.documents.create({ id, parentId: documentId, content: { title } });
    await (willOpen ? bufferKeysDuring(creation) : creation);
    return null;
  });
}
