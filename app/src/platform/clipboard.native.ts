import { setStringAsync, StringFormat } from "expo-clipboard";

/** The system derives the plain text of `html` by itself. */
export async function copyToClipboard(text: string, html?: string): Promise<void> {
  if (html) await setStringAsync(html, { inputFormat: StringFormat.HTML });
  else await setStringAsync(text);
}
