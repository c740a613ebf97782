import { useEffect } from "react";
import { matchKeyBindingPress, parseKeybinding } from "tinykeys";
import { runCommand } from "../../ui/toast";
import { useActionRegistry } from "./action-registry";

function matchesShortcut(event: KeyboardEvent, shortcut: string): boolean {
  // Option changes the character that a Mac reports, so such a letter is matched by its position.
  const binding = shortcut.replace("Mod", "$mod").replace(/(Alt\+.*)\b([A-Z])$/, "$1Key$2");
  return parseKeybinding(binding).some((press) => matchKeyBindingPress(event, press));
}

/** Runs the registered action whose shortcut is pressed, unless the editor or a dialog has the key. */
export function useKeyBindings(): void {
  const registry = useActionRegistry();
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const hasModifier = event.metaKey || event.ctrlKey || event.altKey;
      if (!hasModifier || event.defaultPrevented || event.repeat) return;
      // Windows reports AltGr, which types characters, as Ctrl+Alt.
      if (event.ctrlKey && event.getModifierState("AltGraph")) return;
      const action = registry
        .listActions()
        .filter(({ handlesOwnShortcut }) => !handlesOwnShortcut)
        .find(({ shortcut }) => shortcut && matchesShortcut(event, shortcut));
      if (!action || document.querySelector('[aria-modal="true"]')) return;
      event.preventDefault();
      void runCommand(action.run);
    }
    // react-native-web's text inputs stop key events from bubbling.
    function handleInputKeyDown(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement) handleKeyDown(event);
    }
    window.addEventListener("keydown", handleKeyDown);
    window.addEventListener("keydown", handleInputKeyDown, { capture: true });
    return () => {
      window.removeEventListener("keydown", handleKeyDown);
      window.removeEventListener("keydown", handleInputKeyDown, { capture: true });
    };
  }, [registry]);
}
