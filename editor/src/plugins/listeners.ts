import { Plugin, type PluginView } from "prosemirror-state";

/** For listeners outside the body's element. `signal` aborts when the document closes. */
export function createListenerPlugin(
  addListeners: (signal: AbortSignal) => void,
  onUpdate?: PluginView["update"],
): Plugin {
  return new Plugin({
    view() {
      const controller = new AbortController();
      addListeners(controller.signal);
      return { update: onUpdate, destroy: () => controller.abort() };
    },
  });
}
