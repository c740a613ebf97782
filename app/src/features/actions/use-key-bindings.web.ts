import { useEffect } from "react";
import { runCommand } from "../../ui/toast";
import { useActionRegistry } from "./action-registry";
import { readShortcutPress } from "./key-press";

/** Runs the registered action whose shortcut is pressed, unless the editor or a dialog has the key. */
export function useKeyBindings(): void {
  const registry = useActionRegistry();
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      const press = readShortcutPress(event);
      const action = press && registry.findBoundAction(press);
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
