import { useEffect, useState } from "react";
import { Linking } from "react-native";

function parseInvitedEmail(url: string | null): string | null {
  const parameters = new URLSearchParams(url?.split("?")[1]);
  return parameters.has("invitation") ? parameters.get("email") : null;
}

/** The address in the invitation link that opened the app, if one did. */
export function useInvitedEmail(): string | null {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    void Linking.getInitialURL().then(setUrl);
    const subscription = Linking.addEventListener("url", (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);
  return parseInvitedEmail(url);
}
