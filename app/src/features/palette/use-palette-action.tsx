import { useOverlay } from "../../ui/overlay";
import { runCommand } from "../../ui/toast";
import { useActionRegistry, type Action } from "../actions/action-registry";
import { discardQueryKeys, runActionWithBufferedKeys } from "../type-ahead/key-buffer";
import { CommandPalette } from "./command-palette";
import { PALETTE_ACTION_ID, type PaletteEntry } from "./use-palette-entries";

export const PALETTE_SHORTCUT = "Mod+K";

export function usePaletteAction(): Omit<Action, "group"> {
  const showOverlay = useOverlay();
  const registry = useActionRegistry();
  async function openPalette(): Promise<void> {
    const entry = await showOverlay<PaletteEntry>((close) => <CommandPalette onClose={close} />);
    if (!entry) return discardQueryKeys();
    // The action may have been redefined, with newer data, while the palette was open.
    const action = registry.listActions().find(({ id }) => id === entry.id) ?? entry;
    await runActionWithBufferedKeys(() => action.run());
  }
  return {
    id: PALETTE_ACTION_ID,
    label: "Find a page or action",
    shortcut: PALETTE_SHORTCUT,
    run: () => runCommand(openPalette),
  };
}
