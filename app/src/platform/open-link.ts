import { isSafeHref } from "@sheaf/core/blocks";
import { Linking } from "react-native";

/** Opens `url` in another app or browser tab. Rejects a scheme that could run code. */
export async function openLink(url: string): Promise<void> {
  if (!isSafeHref(url)) throw new Error("url must use the http, https, mailto or tel scheme");
  await Linking.openURL(url);
}
