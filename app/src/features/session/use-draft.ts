import { useEffect, useState } from "react";
import { runCommand } from "../../ui/toast";
import { useClient } from "../session/client-context";

/** Text that survives closing its panel or the app, until it is set to null. `key` must not change. */
export function useDraft(
  key: string,
  initialText: string,
): [string, (text: string | null) => void] {
  const { preferences } = useClient();
  const storageKey = `draft/${key}`;
  const [storedText, setStoredText] = useState<string>();
  const [typedText, setTypedText] = useState<string>();

  useEffect(() => {
    void runCommand(async () => {
      const stored = await preferences.getLocal(storageKey);
      if (typeof stored === "string") setStoredText(stored);
    });
  }, [preferences, storageKey]);

  function setText(text: string | null): void {
    setTypedText(text ?? initialText);
    void runCommand(() => preferences.setLocal(storageKey, text));
  }

  return [typedText ?? storedText ?? initialText, setText];
}
