import type * as DocumentScreenModule from "./document-screen";

/** The bundle with the editor and the page renderer. */
export function importDocumentScreen(): Promise<typeof DocumentScreenModule> {
  return import("./document-screen");
}
