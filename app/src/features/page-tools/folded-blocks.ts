// Folding is per device, so it is a local preference and not part of the document.
import type { Client } from "@sheaf/client";

function getPreferenceKey(documentId: string): string {
  return `folded/${documentId}`;
}

export async function readFoldedBlockIds(client: Client, documentId: string): Promise<string[]> {
  const ids = await client.preferences.getLocal(getPreferenceKey(documentId));
  return Array.isArray(ids) ? ids.map(String) : [];
}

export function writeFoldedBlockIds(
  client: Client,
  documentId: string,
  ids: string[],
): Promise<void> {
  return client.preferences.setLocal(getPreferenceKey(documentId), ids);
}
