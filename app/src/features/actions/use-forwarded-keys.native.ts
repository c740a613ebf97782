import type { KeyPress } from "@sheaf/core/shortcuts";
import { useHasModalPortal } from "../../ui/modal-portal.native";
import { runCommand } from "../../ui/toast";
import { useActionRegistry } from "./action-registry";

/** Returns the handler for the hardware keys that the editor's WebView has no use for. */
export function useForwardedKeys(): (press: KeyPress) => Promise<void> {
  const registry = useActionRegistry();
  // On Android a modal is a window of its own, which takes the keys from the WebView.
  const hasModal = useHasModalPortal();
  return async (press) => {
    const action = registry.findBoundAction(press);
    if (action && !hasModal) void runCommand(action.run);
  };
}
