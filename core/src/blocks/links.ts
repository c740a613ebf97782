/** Collaborators and pasted HTML control link targets, so only these schemes ever open. */
export function isSafeHref(href: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)/i.test(href);
}

export interface DocumentTarget {
  documentId: string;
  blockId: string | null;
}

/** The app's own address of a document or block, relative to the server's origin. */
export function formatDocumentPath({ documentId, blockId }: DocumentTarget): string {
  const path = `/doc/${encodeURIComponent(documentId)}`;
  return blockId ? `${path}?block=${encodeURIComponent(blockId)}` : path;
}

/** The target of a URL that `formatDocumentPath` made under `origin`, or null. */
export function parseDocumentUrl(url: string, origin: string): DocumentTarget | null {
  if (!url.startsWith(origin)) return null;
  const match = /^\/doc\/([0-9a-f-]{36})(?:\?block=([\w-]+))?$/.exec(url.slice(origin.length));
  return match?.[1] ? { documentId: match[1], blockId: match[2] ?? null } : null;
}
