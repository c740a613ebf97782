import bundledFlags from "./flags.json";

interface Flags {
  /** Whether new whiteboards can be inserted. Existing ones still show and open. */
  readonly whiteboard_enabled: boolean;
  readonly ai_enabled: boolean;
}

/** The feature flags that are bundled with the app. Reading them needs no network. */
export const FLAGS: Flags = bundledFlags;
